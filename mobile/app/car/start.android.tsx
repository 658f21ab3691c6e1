import { requireOptionalNativeModule } from 'expo';
import { geoUri } from '@/services/guidance';

/** The car library throws as it loads where its native code is missing, as in Expo Go. Ours is linked with it. */
export function startCarDisplay(): undefined {
  const guidance = requireOptionalNativeModule<{ start: (geoUri: string) => Promise<void> }>('CarGuidance');
  if (!guidance) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its background task must be registered before the first tick ends.
  const { bindAndroidAuto } = require('./android-auto') as typeof import('./android-auto');
  bindAndroidAuto((destination) => guidance.start(geoUri(destination)));
}
