import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { DAY_MS, MINUTE_MS } from '../clock';
import type { Context } from '../context';
import type { Database } from '../database/database';
import { hashSecret, newSecret } from '../secrets';
import { tokens } from './tables';

export const TOKEN_LIFETIME_MS = 90 * DAY_MS;
/** Bounds the harm of a revocation whose message was lost with its process. */
const TRUSTED_FOR_MS = 5 * MINUTE_MS;
const CACHED_TOKENS = 50_000;
const REVOKED_CHANNEL = 'tokens_revoked';

type Orm = Database['orm'];

/** Bearer tokens, stored hashed. Known ones are answered from memory, so that a poll costs no query. */
export class SignInTokens {
  private readonly known = new LRUCache<string, { userId: string; until: number }>({ max: CACHED_TOKENS });
  /** Tells a lookup that a revocation overtook it, so that it is not cached. */
  private revocations = 0;

  private constructor(private readonly context: Context) {}

  static async open(context: Context): Promise<SignInTokens> {
    const opened = new SignInTokens(context);
    await context.database.subscribe(REVOKED_CHANNEL, {
      onMessage: (hash) => opened.forget(hash),
      onGap() {
        opened.revocations += 1;
        opened.known.clear();
      },
    });
    return opened;
  }

  async issue(orm: Orm, userId: string): Promise<string> {
    const token = newSecret();
    const expiresAt = this.context.clock.now() + TOKEN_LIFETIME_MS;
    await orm.insert(tokens).values({ hash: hashSecret(token), userId, expiresAt });
    return token;
  }

  async findUser(token: string): Promise<string | null> {
    const hash = hashSecret(token);
    const now = this.context.clock.now();
    const known = this.known.get(hash);
    if (known && now < known.until) return known.userId;

    const revocationsBefore = this.revocations;
    const [row] = await this.context.database.orm.select().from(tokens).where(eq(tokens.hash, hash));
    if (!row || row.expiresAt <= now) return null;
    if (this.revocations === revocationsBefore) {
      this.known.set(hash, { userId: row.userId, until: Math.min(row.expiresAt, now + TRUSTED_FOR_MS) });
    }
    return row.userId;
  }

  private forget(hash: string): void {
    this.revocations += 1;
    this.known.delete(hash);
  }
}
