import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from './disk.android';

const storedParts = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, part]) => part ?? '');

test('on Android a large value is stored in readable parts, and leaves nothing behind when it shrinks', async () => {
  const value = `x${'🚗'.repeat(400_000)}${'€'.repeat(900_000)}`;
  expect(await disk.getItem('receipts')).toBeNull();
  await disk.setItem('receipts', value);
  expect((await disk.getItem('receipts')) === value).toBe(true);
  for (const part of await storedParts()) {
    expect(Buffer.byteLength(part)).toBeLessThan(2_000_000);
    expect(part.isWellFormed()).toBe(true);
  }

  await disk.setItem('receipts', '{}');
  expect(await disk.getItem('receipts')).toBe('{}');
  expect((await storedParts()).join('')).toBe('1{}');
});
