import type { Session } from '@petrol/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import type { News } from '@/components/banner';
import { type Action, Button } from '@/components/button';
import { AtPump } from '@/components/refuel/at-pump';
import { MoneyCard } from '@/components/refuel/money-card';
import { RefuelFrame } from '@/components/refuel/refuel-frame';
import { UnpaidSale } from '@/components/refuel/unpaid-sale';
import { WaysOut } from '@/components/refuel/ways-out';
import { Screen } from '@/components/screen';
import { ErrorState, LoadingState, SignInPrompt } from '@/components/states';
import { useOnline } from '@/hooks/use-online';
import { fromMapTo } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { canStillChange, isAtPump, isCancellable, isOwing, needsProof, stageOf } from '@/rules/refuel-stage';
import { POLL_MS, useCancelSessionMutation, useGetSessionQuery } from '@/store/api/sessions';
import { useAppDispatch, useAppSelector, useDriver } from '@/store/hooks';
import { type Followed, stageSeen } from '@/store/slices/refuels';

function pumpNews(session: Session, cancelFailed: boolean): News | null {
  const stage = stageOf(session);
  if (stage === 'FUELLING' && session.stationOnline && (session.cancelTooLate || cancelFailed)) {
    return {
      title: 'Too late to cancel',
      message: 'Fuel had begun to flow. You pay only for what you take.',
    };
  }
  if (isCancellable(stage) && cancelFailed) {
    return {
      tone: 'danger',
      title: 'Not cancelled yet',
      message: 'Try again. If you take no fuel, the refuel ends by itself and nothing is charged.',
    };
  }
  if (!session.stationOnline && isAtPump(stage)) {
    return {
      tone: 'warning',
      icon: 'cloud-offline-outline',
      title: 'The station has lost its connection',
      message:
        'Go by the pump’s own display. If this lasts once you have fuelled, show this screen at the till.',
    };
  }
  return null;
}

function Refuel({ refuel, reconnecting }: { refuel: Followed; reconnecting: boolean }): ReactElement {
  const { session } = refuel;
  const stage = stageOf(session);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [cancel, { isLoading: cancelling, isError: cancelFailed }] = useCancelSessionMutation();

  const focused = useIsFocused();
  const inFront = useAppSelector(({ device }) => device.inFront);
  useEffect(() => {
    if (focused && inFront) dispatch(stageSeen({ id: session.id, stage }));
  }, [dispatch, focused, inFront, session.id, stage]);

  const frame = { session, reconnecting };
  if (isOwing(stage)) return <UnpaidSale {...frame} />;
  if ((isAtPump(stage) && stage !== 'CANCEL_WAITS_FOR_STATION') || stage === 'CHARGING') {
    return (
      <RefuelFrame
        {...frame}
        news={pumpNews(session, cancelFailed)}
        footer={
          isCancellable(stage) && (
            <Button
              variant="secondary"
              label="Cancel refuel"
              busy={cancelling}
              onPress={() => void cancel(session.id)}
            />
          )
        }
      >
        {needsProof(session) ? <MoneyCard session={session} /> : <AtPump refuel={refuel} />}
      </RefuelFrame>
    );
  }

  const { receiptId, stationId } = session;
  const next: Action[] = [];
  if (receiptId)
    next.push({ label: 'View receipt', onPress: () => navigation.navigate('Receipt', { receiptId }) });
  if (stage === 'NO_SALE' && session.endReason !== 'STATION_SILENT') {
    next.push({
      label: 'Choose a pump',
      onPress: () => navigation.dispatch(fromMapTo({ name: 'PickPump', params: { stationId } })),
    });
  }
  next.push({ label: 'Done', onPress: () => navigation.dispatch(fromMapTo()) });
  return (
    <RefuelFrame {...frame} footer={<WaysOut actions={next} />}>
      <MoneyCard session={session} />
    </RefuelFrame>
  );
}

export function RefuelScreen({ route }: ScreenProps<'Refuel'>): ReactElement {
  const { sessionId } = route.params;
  const signedIn = useDriver() !== null;
  const online = useOnline();
  const refuel = useAppSelector(({ refuels }) => refuels.followed[sessionId]);
  const live = !refuel || canStillChange(refuel.session);
  const { error, refetch } = useGetSessionQuery(sessionId, {
    skip: !signedIn,
    pollingInterval: refuel && live ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
  });

  if (signedIn && refuel)
    return <Refuel refuel={refuel} reconnecting={live && (!online || error !== undefined)} />;
  return (
    <Screen title="Your refuel">
      {!signedIn ? (
        <SignInPrompt message="Your refuel carries on. Sign in to see it." />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
