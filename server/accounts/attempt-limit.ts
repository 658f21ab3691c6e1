import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { TooOftenError } from '../http/api-error';
import { keyedHash } from '../secrets';
import { attempts } from './tables';

export interface AttemptRule {
  /** Names the counter, and completes "Too many …". */
  what: string;
  max: number;
  windowMs: number;
}

/** A limit that holds across processes. A try is counted before it is judged, so parallel guesses gain nothing. */
export class AttemptLimit {
  constructor(
    private readonly context: Context,
    private readonly rule: AttemptRule,
  ) {}

  /** Throws once the window's tries are used up. Refused tries do not lengthen the wait. */
  async count(...subject: string[]): Promise<void> {
    const { what, max, windowMs } = this.rule;
    const now = this.context.clock.now();
    const isOver = sql`${attempts.expiresAt} <= ${sql.param(now, attempts.expiresAt)}`;
    const [row] = await this.context.database.orm
      .insert(attempts)
      .values({ id: this.idOf(subject), count: 1, expiresAt: now + windowMs })
      .onConflictDoUpdate({
        target: attempts.id,
        set: {
          count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
          expiresAt: sql`case when ${isOver} then excluded.expires_at else ${attempts.expiresAt} end`,
        },
      })
      .returning();
    if (row && row.count > max) throw new TooOftenError(row.expiresAt - now, what);
  }

  async clear(...subject: string[]): Promise<void> {
    await this.context.database.orm.delete(attempts).where(eq(attempts.id, this.idOf(subject)));
  }

  private idOf(subject: string[]): string {
    return keyedHash(this.context.settings.secretKey, 'attempts', this.rule.what, ...subject);
  }
}
