import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WebStorage } from 'redux-persist';

/** Android writes a value of any size, but cannot read one over 2 MB. A character takes up to three bytes. */
const PART_LENGTH = 500_000;

function split(value: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + PART_LENGTH;
    // Half an emoji would not survive being stored.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

const partKey = (key: string, index: number): string => `${key}#${index}`;

async function partKeys(key: string): Promise<string[]> {
  const count = Number(await AsyncStorage.getItem(key));
  return Array.from({ length: count }, (_, index) => partKey(key, index));
}

/** Keeps each value in parts, with their count under its own key. One transaction writes them all. */
export const disk: WebStorage = {
  async getItem(key) {
    const keys = await partKeys(key);
    if (keys.length === 0) return null;
    return (await AsyncStorage.multiGet(keys)).map(([, part]) => part).join('');
  },
  async setItem(key, value) {
    const parts = split(value);
    const emptied = (await partKeys(key)).slice(parts.length);
    await AsyncStorage.multiSet([
      [key, String(parts.length)],
      ...parts.map((part, index): [string, string] => [partKey(key, index), part]),
      ...emptied.map((surplus): [string, string] => [surplus, '']),
    ]);
  },
  async removeItem(key) {
    await AsyncStorage.multiRemove([key, ...(await partKeys(key))]);
  },
};
