import { formatEuros, formatUnitPrice, METHOD_NAMES, type Session } from '@petrol/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '@/rules/german-time';
import { moneyLines, moneyNotes } from '@/rules/refuel-money';
import { needsProof } from '@/rules/refuel-stage';
import { litresWords } from '@/rules/refuel-words';
import { SPACE } from '@/theme';
import { AppText } from '../app-text';
import { TicketCard } from '../card';
import { DetailRow } from '../rows';

function fuelWords({ litres, productName, unitPrice }: Session): string | null {
  if (!litres) return null;
  return `${litresWords(litres)} of ${productName ?? 'fuel'}${unitPrice ? ` at ${formatUnitPrice(unitPrice)}` : ''}`;
}

/** What became of the money. As a proof, it adds what the cashier needs to find the sale. */
export function MoneyCard({ session }: { session: Session }): ReactElement {
  const proof = needsProof(session);
  const sold = session.status === 'FINISHED';
  const proofLabel = session.payment.state === 'CAPTURED' ? 'Proof of payment' : 'Proof of your hold';
  const head = (
    <View style={styles.head}>
      {proof && (
        <AppText variant="label" colour="success" centred>
          {proofLabel}
        </AppText>
      )}
      {sold && (
        <>
          <AppText variant="amount">
            {formatEuros(Math.min(session.amountCents ?? 0, session.prepayCents))}
          </AppText>
          <AppText variant="smallStrong" centred>
            {fuelWords(session)}
          </AppText>
        </>
      )}
      <AppText
        variant={proof || !sold ? 'strong' : 'small'}
        colour={proof || !sold ? 'text' : 'muted'}
        centred
      >
        Pump {session.pumpNumber} · {session.stationName}
      </AppText>
      {proof && (
        <AppText variant="small" colour="muted" centred selectable>
          {formatDateTime(session.endedAt ?? session.startedAt)} · {METHOD_NAMES[session.paymentMethodType]}
          {'\n'}Reference {session.id}
        </AppText>
      )}
    </View>
  );
  return (
    <TicketCard head={head}>
      {moneyLines(session).map(({ label, cents }) => (
        <DetailRow
          key={label}
          label={label}
          value={formatEuros(cents)}
          strong={label === 'Charged' || label === 'Still to pay'}
        />
      ))}
      {moneyNotes(session).map((note) => (
        <AppText key={note} variant="small" colour="muted">
          {note}
        </AppText>
      ))}
    </TicketCard>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center', gap: SPACE.xs } });
