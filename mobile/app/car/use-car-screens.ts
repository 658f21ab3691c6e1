import { STATIONS_DEFAULT_LIMIT } from '@petrol/contract';
import { useSyncExternalStore } from 'react';
import { useFuel } from '@/hooks/use-fuel';
import { useNow } from '@/hooks/use-now';
import { useStationsNear } from '@/hooks/use-stations';
import { currentFix, subscribeToFix } from '@/services/position';
import { useAppSelector } from '@/store/hooks';
import { CAR_STATIONS, type CarScreens, describeCarScreens } from './screens';

/** The car's screens, from the same position, data calls and stored stations as the phone's. */
export function useCarScreens(): CarScreens {
  const { status, position } = useSyncExternalStore(subscribeToFix, currentFix);
  const lastPlace = useAppSelector((state) => state.browsing.lastPlace);
  const centre = position ?? lastPlace?.centre ?? null;
  // The server is asked from a rounded position, so its nearest six need not be the car's.
  const { stations, loading, offline, error } = useStationsNear(centre, STATIONS_DEFAULT_LIMIT);
  const waiting = loading || (!centre && status === 'LOCATING');
  return describeCarScreens({
    stations: stations.slice(0, CAR_STATIONS),
    centre,
    driver: position,
    fuel: useFuel(),
    nowMs: useNow(30_000),
    state: offline || error ? 'OFFLINE' : waiting ? 'LOADING' : 'LIVE',
  });
}
