import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { fromMapTo } from '@/navigation/moves';
import type { RootParams } from '@/navigation/routes';
import { canStillChange, isAtPump, stageOf } from '@/rules/refuel-stage';
import { wordsFor } from '@/rules/refuel-words';
import { buzz } from '@/services/haptics';
import { api } from '@/store/api/base';
import { POLL_MS, SLOW_POLL_MS, useGetSessionQuery, useListOpenSessionsQuery } from '@/store/api/sessions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type Followed, selectRefuels, selectUnansweredChoice, wantsAttention } from '@/store/slices/refuels';

/** Polls one refuel whichever screen is open, and tells hand and ear when it moves on. */
function Follower({ session, receivedAtMs }: Followed): null {
  const dispatch = useAppDispatch();
  const stage = stageOf(session);
  useGetSessionQuery(session.id, {
    skip: !canStillChange(session),
    pollingInterval: isAtPump(stage) || stage === 'CHARGING' ? POLL_MS : SLOW_POLL_MS,
    skipPollingIfUnfocused: true,
  });

  // What the phone merely remembers from its last run is no news.
  const isNews = useEffectEvent(() => Date.now() - receivedAtMs < POLL_MS);
  const tell = useEffectEvent(() => {
    const { title, message, tone } = wordsFor(session);
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    if (stage === 'READY' || !isAtPump(stage)) buzz(tone === 'warning' || tone === 'danger' ? 'bad' : 'good');
  });
  useEffect(() => {
    if (isNews()) tell();
  }, [stage]);
  useEffect(() => {
    if (session.receiptId && isNews()) dispatch(api.util.invalidateTags(['Receipts']));
  }, [dispatch, session.receiptId, session.payment.state]);
  return null;
}

/** Mounted for as long as a driver is signed in. At first it reopens what they left unfinished or have not seen. */
export function RefuelWatch({
  navigation,
}: {
  navigation: NavigationContainerRef<RootParams>;
}): ReactElement {
  const refuels = useAppSelector(selectRefuels);
  const unanswered = useAppSelector(selectUnansweredChoice);
  const { isLoading } = useListOpenSessionsQuery();

  const reopened = useRef(false);
  const reopen = useEffectEvent(() => {
    const screen = navigation.getCurrentRoute()?.name;
    const sessionId = refuels.find(wantsAttention)?.session.id;
    if (reopened.current || (!unanswered && !sessionId)) return;
    reopened.current = true;
    if (screen === 'Refuel' || (unanswered && screen === 'Prepay')) return;
    if (unanswered) {
      navigation.dispatch(
        CommonActions.navigate('Prepay', { stationId: unanswered.stationId, pump: unanswered.pump }),
      );
    } else if (sessionId) navigation.dispatch(fromMapTo({ name: 'Refuel', params: { sessionId } }));
  });
  // Once from what the phone remembers, and once more from the server's first answer.
  useEffect(() => reopen(), [isLoading]);

  return (
    <>
      {refuels.map((refuel) => (
        <Follower key={refuel.session.id} {...refuel} />
      ))}
    </>
  );
}
