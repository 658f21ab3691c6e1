import type { Position, Pump, Station } from '@petrol/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import type { Action } from '@/components/button';
import { fromMapTo } from '@/navigation/moves';
import { type Obstacle, obstacleOf, type WayOut } from '@/rules/refuel-obstacle';
import { isAtPump, isOwing, stageOf } from '@/rules/refuel-stage';
import { startGuidance } from '@/services/guidance';
import { locateAgain } from '@/services/position';
import { failureOf } from '@/store/api/failure';
import { POLL_MS, SLOW_POLL_MS, useListOpenSessionsQuery, useListPumpsQuery } from '@/store/api/sessions';
import { useAppSelector, useDriver } from '@/store/hooks';
import { selectRefuels } from '@/store/slices/refuels';
import { useOnline } from './use-online';
import { usePosition } from './use-position';

const ASK: Action = { label: 'Allow location', onPress: locateAgain };
const SETTINGS: Action = { label: 'Open settings', onPress: () => void Linking.openSettings() };
/** iOS asks only once, Android until it was refused twice, and a page cannot open a browser's settings. */
const ALLOW_POSITION = Platform.select({ ios: [SETTINGS], android: [ASK, SETTINGS], default: [ASK] });

interface Gate {
  /** Missing whenever their status may be out of date. */
  pumps: Pump[] | undefined;
  position: Position | null;
  obstacle: Obstacle | null;
  /** What the driver can do about the obstacle, best first. */
  waysOut: Action[];
}

/** Whether a refuel can start at this station. It opens by itself as soon as nothing is in the way. */
export function useRefuelGate(station: Station): Gate {
  const navigation = useNavigation();
  const signedIn = useDriver() !== null;
  const online = useOnline();
  const fix = usePosition();
  const hasMethod = useAppSelector(({ driver }) => driver.methods.length > 0);
  const openRefuel = useAppSelector(selectRefuels)
    .map(({ session }) => session)
    .find((session) => isAtPump(stageOf(session)) || isOwing(stageOf(session)));
  const focused = useIsFocused();
  useListOpenSessionsQuery(undefined, {
    skip: !signedIn,
    pollingInterval: focused ? SLOW_POLL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: 5,
  });
  const askable = signedIn && station.acceptsAppPayment;
  const { data, error, refetch } = useListPumpsQuery(station.id, {
    skip: !askable,
    pollingInterval: focused ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
  });
  const pumps = online && !error ? data : undefined;
  const pumpsError = error && failureOf(error).code;
  const obstacle = obstacleOf({ station, online, signedIn, hasMethod, openRefuel, fix, pumpsError });

  const showRefuel = (): void =>
    openRefuel && navigation.dispatch(fromMapTo({ name: 'Refuel', params: { sessionId: openRefuel.id } }));
  const waysOut: Record<WayOut, Action[]> = {
    SIGN_IN: [{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }],
    LINK_METHOD: [{ label: 'Add a payment method', onPress: () => navigation.navigate('PaymentSetup') }],
    PAY_SALE: [{ label: 'Pay it now', onPress: showRefuel }],
    OPEN_REFUEL: [{ label: 'Back to that refuel', onPress: showRefuel }],
    ALLOW_POSITION,
    LOCATE_AGAIN: [{ label: 'Try again', onPress: locateAgain }],
    NAVIGATE: [{ label: 'Navigate there', onPress: () => void startGuidance(station) }],
    RETRY: askable ? [{ label: 'Try again', onPress: () => void refetch() }] : [],
    OTHER_STATION: [{ label: 'Find another station', onPress: () => navigation.dispatch(fromMapTo()) }],
  };
  return {
    pumps,
    position: fix.position,
    obstacle,
    waysOut: obstacle?.wayOut ? waysOut[obstacle.wayOut] : [],
  };
}
