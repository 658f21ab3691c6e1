import { formatEuros, formatLitres, type Receipt } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { CardButton, CardList } from '@/components/card-list';
import { layout } from '@/components/layout';
import { FigureRow } from '@/components/rows';
import { EmptyState } from '@/components/states';
import { StoredListScreen, useWhileInView } from '@/components/stored-list-screen';
import { Tag } from '@/components/tag';
import { formatDate } from '@/rules/german-time';
import { type MonthHeading, withMonthHeadings } from '@/rules/receipts';
import { useListReceiptsQuery } from '@/store/api/receipts';
import { useAppSelector } from '@/store/hooks';
import { SPACE } from '@/theme';

function MonthRow({ month, totalCents }: MonthHeading): ReactElement {
  return (
    <View accessible role="heading" aria-level={2} style={[layout.flow, styles.month]}>
      <AppText variant="title">{month}</AppText>
      <AppText variant="title">{formatEuros(totalCents)}</AppText>
    </View>
  );
}

function ReceiptRow({ receipt }: { receipt: Receipt }): ReactElement {
  const navigation = useNavigation();
  const unsent = useAppSelector((state) =>
    state.unsentNotes.queue.some(({ receiptId }) => receiptId === receipt.id),
  );
  const { kind, litres, productName, refundedAt } = receipt;
  const bought =
    kind === 'WASH'
      ? `Car wash: ${productName}`
      : [litres !== null && formatLitres(litres), productName].filter(Boolean).join(' ');
  const mailFailed = receipt.emailStatus === 'FAILED';
  return (
    <CardButton onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}>
      <FigureRow
        figure={
          <AppText variant="strong" style={refundedAt !== null && styles.refunded}>
            {formatEuros(receipt.grossCents)}
          </AppText>
        }
      >
        <AppText variant="strong" numberOfLines={2}>
          {receipt.stationName}
        </AppText>
        <AppText variant="small" colour="muted">
          {formatDate(receipt.issuedAt)} · {bought}
        </AppText>
      </FigureRow>
      {(refundedAt !== null || mailFailed || unsent) && (
        <View style={layout.flow}>
          {refundedAt !== null && <Tag label="Refunded" tone="success" />}
          {mailFailed && <Tag label="E-mail failed" tone="danger" />}
          {unsent && <Tag label="Notes not synced" tone="warning" />}
        </View>
      )}
    </CardButton>
  );
}

export function ReceiptsScreen(): ReactElement {
  const query = useListReceiptsQuery(undefined, useWhileInView());
  const { list, complete } = useAppSelector((state) => state.receipts);
  return (
    <StoredListScreen
      title="Receipts"
      guestMessage="Sign in to see the receipts of your refuels and washes."
      offlineMessage="These receipts are stored on this phone."
      stored={complete || list.length > 0}
      query={query}
    >
      <CardList
        items={withMonthHeadings(list)}
        keyExtractor={(row) => ('month' in row ? row.month : row.id)}
        getItemType={(row) => ('month' in row ? 'month' : 'receipt')}
        render={(row) => ('month' in row ? <MonthRow {...row} /> : <ReceiptRow receipt={row} />)}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No receipts yet"
            message="Pay for fuel or a wash, and the receipt appears here and in your e-mail."
          />
        }
      />
    </StoredListScreen>
  );
}

const styles = StyleSheet.create({
  month: { justifyContent: 'space-between', paddingTop: SPACE.s, paddingHorizontal: SPACE.xs },
  refunded: { textDecorationLine: 'line-through' },
});
