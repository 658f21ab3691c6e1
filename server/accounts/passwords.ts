import { hash, verify } from '@node-rs/argon2';

/** OWASP's minimum for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose a letter such as ä. */
const asTyped = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(asTyped(password), COST);

/** Takes as long without a stored hash, so that time does not tell which accounts exist. */
export async function isPassword(password: string, stored: string | null | undefined): Promise<boolean> {
  if (stored) return verify(stored, asTyped(password));
  await hashPassword(password);
  return false;
}
