import { formatEuros, formatLitres, formatUnitPrice, METHOD_NAMES, type Receipt } from '@petrol/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '@/rules/german-time';
import { SPACE } from '@/theme';
import { AppText } from '../app-text';
import { TicketCard } from '../card';
import { DetailRow } from '../rows';

export function ReceiptBill({ receipt }: { receipt: Receipt }): ReactElement {
  const { pumpNumber, litres, unitPrice, seller } = receipt;
  const head = (
    <View style={styles.head}>
      <AppText variant="label" colour="muted">
        {receipt.refundedAt ? 'Refunded' : 'Paid'}
      </AppText>
      <AppText variant="amount">{formatEuros(receipt.grossCents)}</AppText>
      <AppText variant="strong" centred>
        {receipt.stationName}
      </AppText>
      <AppText variant="small" colour="muted" centred>
        {formatDateTime(receipt.issuedAt)}
      </AppText>
    </View>
  );
  return (
    <TicketCard head={head}>
      {pumpNumber !== null && <DetailRow label="Pump" value={String(pumpNumber)} />}
      <DetailRow label={receipt.kind === 'FUEL' ? 'Fuel' : 'Car wash'} value={receipt.productName} />
      {litres !== null && <DetailRow label="Litres" value={formatLitres(litres)} />}
      {unitPrice !== null && <DetailRow label="Price per litre" value={formatUnitPrice(unitPrice)} />}
      <DetailRow label="Net" value={formatEuros(receipt.netCents)} />
      <DetailRow label={`VAT ${receipt.vatRate}%`} value={formatEuros(receipt.vatCents)} />
      <DetailRow label="Gross" value={formatEuros(receipt.grossCents)} strong />
      <DetailRow label="Paid with" value={METHOD_NAMES[receipt.paymentMethodType]} />
      <DetailRow label="Receipt number" value={receipt.number} />
      <AppText variant="caption" colour="muted">
        Sold by {seller.name}, {seller.address}
      </AppText>
    </TicketCard>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center', gap: SPACE.xs } });
