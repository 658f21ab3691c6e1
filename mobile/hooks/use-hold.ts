import { formatEuros, type PaymentMethod, type Position } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { fromMapTo } from '@/navigation/moves';
import { type Failure, failureOf, leavesOutcomeOpen } from '@/store/api/failure';
import { POLL_MS, useFindSessionByKeyQuery, useStartSessionMutation } from '@/store/api/sessions';
import { useAppDispatch, useDriver } from '@/store/hooks';
import { attemptAnswered } from '@/store/slices/attempts';
import { type Choice, choiceConfirmed, HOLD } from '@/store/slices/refuels';
import { usePayment } from './use-payment';

const NEVER_ARRIVED: Failure = {
  code: 'NOT_FOUND',
  message: 'Your confirmation did not reach us, so nothing is held. Confirm again.',
};

interface Hold {
  place: (choice: Choice, method: PaymentMethod, position: Position) => Promise<void>;
  busy: boolean;
  /** An earlier Confirm got no reply, and the server is being asked what became of it. */
  checking: boolean;
  refusal: Failure | null;
}

/** Places the hold and opens the refuel. A Confirm without a reply is only ever asked about, never sent again. */
export function useHold(): Hold {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [startSession] = useStartSessionMutation();
  const { pay, busy, failure, setFailure, unanswered } = usePayment(HOLD);
  const signedIn = useDriver() !== null;
  const { currentData: found, error } = useFindSessionByKeyQuery(unanswered?.key ?? '', {
    skip: !unanswered || !signedIn,
    pollingInterval: POLL_MS,
  });
  const open = (sessionId: string): void =>
    navigation.dispatch(fromMapTo({ name: 'Refuel', params: { sessionId } }));

  const conclude = useEffectEvent(() => {
    const refusal = error && failureOf(error);
    if (!unanswered || (!found && (!refusal || leavesOutcomeOpen(refusal)))) return;
    dispatch(attemptAnswered(HOLD));
    if (found) open(found.id);
    else if (refusal) setFailure(refusal.code === 'NOT_FOUND' ? NEVER_ARRIVED : refusal);
  });
  useEffect(() => conclude(), [found, error]);

  const place: Hold['place'] = async (choice, method, position) => {
    const session = await pay({
      kind: 'FUEL',
      amountCents: choice.prepayCents,
      method,
      reason: `Hold ${formatEuros(choice.prepayCents)} for pump ${choice.pump}`,
      onAgreed: () => dispatch(choiceConfirmed(choice)),
      send: ({ key, funding }) => startSession({ ...choice, ...position, ...funding, key }).unwrap(),
    });
    if (session) open(session.id);
  };

  const checking = signedIn && unanswered !== undefined;
  return { place, busy, checking, refusal: checking ? null : failure };
}
