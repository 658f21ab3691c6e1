import { moved } from '../network/moved';
import { state, subscribe } from './store';

type AppWindow = Window & typeof globalThis;

const PERMISSION_DENIED = 1;
const ACCURACY_M = { precise: 8, approximate: 2000 };
/** A request for it fails as one does with no network, and goes nowhere. */
const NOWHERE = 'blob:offline';

function report(onPosition: PositionCallback, onError?: PositionErrorCallback | null): void {
  const { panel, locating, distanceM } = state;
  if (locating === 'denied') return onError?.({ code: PERMISSION_DENIED } as GeolocationPositionError);
  if (locating === 'none' || !panel) return;
  const { lat, lng } = moved(panel.station, distanceM, 250);
  const coords = { latitude: lat, longitude: lng, accuracy: ACCURACY_M[locating] };
  onPosition({ coords, timestamp: Date.now() } as GeolocationPosition);
}

/** Calls `react` whenever `read` gives something new, until the app is unloaded. */
function onChange(app: AppWindow, read: () => unknown, react: () => void): void {
  let last = JSON.stringify(read());
  const unsubscribe = subscribe(() => {
    const now = JSON.stringify(read());
    if (now !== last) react();
    last = now;
  });
  app.addEventListener('pagehide', unsubscribe);
}

function fitReceiver(app: AppWindow): void {
  const watches = new Map<number, () => void>();
  let lastId = 0;
  const geolocation: Geolocation = {
    getCurrentPosition: (onPosition, onError) => void app.setTimeout(() => report(onPosition, onError)),
    watchPosition(onPosition, onError) {
      const id = ++lastId;
      watches.set(id, () => report(onPosition, onError));
      app.setTimeout(() => watches.get(id)?.());
      return id;
    },
    clearWatch: (id) => void watches.delete(id),
  };
  Object.defineProperty(app.navigator, 'geolocation', { value: geolocation });
  onChange(
    app,
    () => [state.panel?.station.lat, state.panel?.station.lng, state.distanceM, state.locating],
    // A receiver that loses its signal just falls silent, so the app must start without one to notice.
    () => (state.locating === 'none' ? app.location.reload() : watches.forEach((watch) => watch())),
  );
}

function fitRadio(app: AppWindow): void {
  Object.defineProperty(app.navigator, 'onLine', { get: () => state.phoneOnline });
  const { prototype } = app.XMLHttpRequest;
  const { open } = prototype;
  prototype.open = function (this: XMLHttpRequest, method: string, url: string | URL): void {
    open.call(this, method, state.phoneOnline ? url : NOWHERE, true);
  };
  onChange(
    app,
    () => state.phoneOnline,
    () => app.dispatchEvent(new Event(state.phoneOnline ? 'online' : 'offline')),
  );
}

/** Gives a framed app the position and the network that the panel shows. The app cannot tell. */
export function fitSensors({ target }: Event): void {
  const app = (target as HTMLIFrameElement).contentWindow as AppWindow;
  fitReceiver(app);
  fitRadio(app);
}
