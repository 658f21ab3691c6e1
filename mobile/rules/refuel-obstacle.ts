import { distanceM, formatEuros, REFUEL_RADIUS_M, type Session, type Station } from '@petrol/contract';
import type { Fix } from '@/services/position';
import { isOwing, stageOf } from './refuel-stage';
import type { Words } from './refuel-words';
import { formatDistance } from './stations';

export type WayOut =
  | 'SIGN_IN'
  | 'LINK_METHOD'
  | 'PAY_SALE'
  | 'OPEN_REFUEL'
  | 'ALLOW_POSITION'
  | 'LOCATE_AGAIN'
  | 'NAVIGATE'
  | 'RETRY'
  | 'OTHER_STATION';

/** Why the driver cannot start a refuel right now. */
export interface Obstacle extends Words {
  wayOut: WayOut | null;
}

export interface Circumstances {
  station: Station;
  online: boolean;
  signedIn: boolean;
  hasMethod: boolean;
  /** A refuel of this driver's that is at a pump or unpaid. */
  openRefuel: Session | undefined;
  fix: Fix;
  /** Why the latest request for the pumps failed. */
  pumpsError: string | undefined;
}

const obstacle = (
  icon: Words['icon'],
  title: string,
  message: string,
  wayOut: WayOut | null,
  tone: Words['tone'] = 'warning',
): Obstacle => ({ icon, title, message, wayOut, tone });

const FIX_OBSTACLES: Record<Exclude<Fix['status'], 'PRECISE'>, Obstacle> = {
  LOCATING: obstacle('locate-outline', 'Finding your position', 'This takes a few seconds.', null, 'neutral'),
  DENIED: obstacle(
    'location-outline',
    'Allow your location',
    'A pump opens only for someone who stands at the station. Your position is not stored. If no question appears, allow it in the settings.',
    'ALLOW_POSITION',
  ),
  APPROXIMATE: obstacle(
    'location-outline',
    'Allow your precise location',
    'An approximate position cannot show that you are at this station.',
    'ALLOW_POSITION',
  ),
  SWITCHED_OFF: obstacle(
    'location-outline',
    'Location is switched off',
    'Switch it on in the phone’s settings, so that the app can see that you are at the station.',
    'LOCATE_AGAIN',
  ),
  NO_FIX: obstacle(
    'locate-outline',
    'Your position was not found',
    'A roof can block the signal. Hold the phone near a window or step out from under it.',
    'LOCATE_AGAIN',
  ),
};

function positionObstacle({ status, position }: Fix, station: Station): Obstacle | null {
  if (status !== 'PRECISE') return FIX_OBSTACLES[status];
  const metres = position ? distanceM(position, station) : Infinity;
  if (metres <= REFUEL_RADIUS_M) return null;
  const message = `You are ${formatDistance(metres)} away. The pumps can be chosen within ${REFUEL_RADIUS_M} m.`;
  return obstacle('navigate-outline', 'Move closer to the station', message, 'NAVIGATE');
}

function openRefuelObstacle(session: Session): Obstacle {
  const where = `pump ${session.pumpNumber} at ${session.stationName}`;
  return isOwing(stageOf(session))
    ? obstacle(
        'alert-circle-outline',
        'Pay your last refuel first',
        `${formatEuros(session.dueCents)} is still to pay for ${where}.`,
        'PAY_SALE',
        'danger',
      )
    : obstacle(
        'water-outline',
        'You have a refuel running',
        `Finish or cancel ${where} first.`,
        'OPEN_REFUEL',
      );
}

/** The first thing in the way, starting with those that no effort at this station can mend. */
export function obstacleOf({
  station,
  online,
  signedIn,
  hasMethod,
  openRefuel,
  fix,
  pumpsError,
}: Circumstances): Obstacle | null {
  if (!station.acceptsAppPayment || pumpsError === 'NO_APP_PAYMENT') {
    return obstacle(
      'storefront-outline',
      'This station does not take app payment',
      'Refuel as usual and pay at the till.',
      'OTHER_STATION',
    );
  }
  if (!online || pumpsError === 'NO_REPLY') {
    return obstacle(
      'cloud-offline-outline',
      online ? 'No connection' : 'Your phone is offline',
      'Refuelling needs a connection. This screen carries on once there is one, or you can pay at the till.',
      'RETRY',
    );
  }
  if (!signedIn) {
    return obstacle(
      'person-outline',
      'Sign in to pay at the pump',
      'You come straight back to this station.',
      'SIGN_IN',
      'neutral',
    );
  }
  if (openRefuel) return openRefuelObstacle(openRefuel);
  const away = positionObstacle(fix, station);
  if (away) return away;
  if (pumpsError === 'STATION_OFFLINE') {
    return obstacle(
      'cloud-offline-outline',
      'The station is offline',
      'Its pumps cannot be released from the app just now. Pay at the till, or wait here: we keep trying.',
      'OTHER_STATION',
    );
  }
  if (pumpsError)
    return obstacle(
      'alert-circle-outline',
      'The pumps did not load',
      'We keep trying. You can also pay at the till.',
      'RETRY',
    );
  if (!hasMethod) {
    return obstacle(
      'card-outline',
      'Add a way to pay',
      'Link PayPal or Google Pay once. You come straight back to this station.',
      'LINK_METHOD',
      'neutral',
    );
  }
  return null;
}
