import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { currentFix, type Fix, subscribeToFix } from '@/services/position';

const unsubscribed = () => (): void => undefined;

/** Where the phone is. The first use asks for permission, and the receiver runs only for a screen in view. */
export function usePosition(): Fix {
  return useSyncExternalStore(useIsFocused() ? subscribeToFix : unsubscribed, currentFix);
}
