import * as Location from 'expo-location';
import { type Reading, readingOf } from './position-reading';

async function watch(
  mayAsk: boolean,
  report: (reading: Reading) => void,
): Promise<Location.LocationSubscription | void> {
  const permission = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return report({ status: 'DENIED', position: null });
  if (!(await Location.hasServicesEnabledAsync())) return report({ status: 'SWITCHED_OFF', position: null });
  const precisionGranted =
    permission.android?.accuracy !== 'coarse' && permission.ios?.accuracy !== 'reduced';
  return Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 },
    ({ coords }) => report(readingOf(coords, precisionGranted)),
  );
}

/** Reports readings until the returned function is called. A receiver that fails just stays silent. */
export function startReceiver(mayAsk: boolean, report: (reading: Reading) => void): () => void {
  let stopped = false;
  const started = watch(mayAsk, (reading) => stopped || report(reading)).catch(() => undefined);
  return () => {
    stopped = true;
    void started.then((subscription) => subscription?.remove());
  };
}
