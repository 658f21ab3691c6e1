import { tryLock } from 'fs-native-extensions';
import { open } from 'node:fs/promises';
import { join } from 'node:path';

/** The operating system holds the lock, so it ends with the process, even after `kill -9`. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const file = await open(join(folder, 'lock'), 'a');
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new Error(`DATA_DIR: ${folder} is in use by another process. To run several, set DATABASE_URL.`);
}
