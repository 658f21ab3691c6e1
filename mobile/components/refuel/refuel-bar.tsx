import { formatEuros } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { needsProof } from '@/rules/refuel-stage';
import { wordsFor } from '@/rules/refuel-words';
import { useAppSelector } from '@/store/hooks';
import { selectRefuels, selectUnansweredChoice, wantsAttention } from '@/store/slices/refuels';
import { ActionBar } from './action-bar';

/** Leads back to a refuel that is running, unpaid, unconfirmed or has a result not yet seen. */
export function RefuelBar(): ReactElement | null {
  const navigation = useNavigation();
  const unanswered = useAppSelector(selectUnansweredChoice);
  const session = useAppSelector(selectRefuels).find(
    (refuel) => wantsAttention(refuel) || (needsProof(refuel.session) && !refuel.session.settled),
  )?.session;

  if (unanswered) {
    const { stationId, pump } = unanswered;
    return (
      <ActionBar
        tone="warning"
        icon="hourglass-outline"
        title="Check your hold"
        detail={`Pump ${pump} is waiting for an answer`}
        onPress={() => navigation.navigate('Prepay', { stationId, pump })}
      />
    );
  }
  if (!session) return null;
  const { tone, icon, title } = wordsFor(session);
  const soFar =
    session.status === 'FUELLING' && session.amountCents ? ` · ${formatEuros(session.amountCents)}` : '';
  return (
    <ActionBar
      tone={tone === 'neutral' ? 'accent' : tone}
      icon={icon}
      title={title + soFar}
      detail={`Pump ${session.pumpNumber} · ${session.stationName}`}
      onPress={() => navigation.navigate('Refuel', { sessionId: session.id })}
    />
  );
}
