import * as LocalAuthentication from 'expo-local-authentication';
import { Button } from '@/components/button';
import { useAsk } from '@/components/prompts';
import { Sheet } from '@/components/sheet';

const NO_LOCK = {
  title: 'Set a screen lock first',
  message:
    'Payments are confirmed by face, fingerprint or device code, and this phone has none. Set one in the phone’s settings and try again. Until then, pay at the till.',
};
const FAILED = {
  title: 'The phone could not check that it is you',
  message: 'Nothing was sent. Lock the phone, unlock it with its code and try again.',
};
const CANCELS: LocalAuthentication.LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

/** Face or fingerprint, falling back to the device code. Resolves to whether the driver passed. */
export function useSecondCheck(): (reason: string) => Promise<boolean> {
  const ask = useAsk();
  const explain = (words: typeof NO_LOCK): Promise<false> =>
    ask<false>((answer) => (
      <Sheet {...words} onClose={() => answer(false)}>
        <Button label="OK" onPress={() => answer(false)} />
      </Sheet>
    ));

  return async (reason) => {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return explain(NO_LOCK);
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: reason,
      disableDeviceFallback: false,
    });
    if (result.success) return true;
    return CANCELS.includes(result.error) ? false : explain(FAILED);
  };
}
