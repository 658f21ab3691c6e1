import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain. Its storage is at least private to this origin.
const KEY = 'sign-in-token';

export const readToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);
export const writeToken = (token: string): Promise<void> => AsyncStorage.setItem(KEY, token);
export const eraseToken = (): Promise<void> => AsyncStorage.removeItem(KEY);
