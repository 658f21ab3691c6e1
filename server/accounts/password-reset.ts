import type { ResetConfirm } from '@petrol/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '../clock';
import type { Context } from '../context';
import { rowCodec } from '../database/columns';
import { type ApiError, invalidField } from '../http/api-error';
import type { Mail, Mailer } from '../mail/mailer';
import { hashSecret, keyedHash, matchesHash, newSecret } from '../secrets';
import { claimDueRows } from '../work/claim';
import { startWorker, type Worker } from '../work/worker';
import { AttemptLimit } from './attempt-limit';
import { hashPassword } from './passwords';
import type { SignInTokens } from './sign-in-tokens';
import { passwordResets, users } from './tables';
import { lockUser } from './users';

const CODE_DIGITS = 8;
const CODE_LIFETIME_MINUTES = 30;
const GUESSES_A_CODE = 5;
const MAIL_RETRY_MS = MINUTE_MS;

type ResetRow = typeof passwordResets.$inferSelect;
const resetCodec = rowCodec(passwordResets);

const wrongCode = (): ApiError => invalidField('code', 'This code is wrong or has expired');

const resetMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Your code to reset your password',
  text: [
    `Enter this code in the app to choose a new password: ${code}`,
    `It works for ${CODE_LIFETIME_MINUTES} minutes and replaces any earlier code.`,
    'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
  ].join('\n\n'),
});

/** A known and an unknown address take the same path until the reply; only the mail afterwards differs. */
export class PasswordReset {
  private readonly requests: AttemptLimit;
  private readonly mailing: Worker;

  constructor(
    private readonly context: Context,
    private readonly tokens: SignInTokens,
    private readonly mailer: Mailer,
  ) {
    this.requests = new AttemptLimit(context, { what: 'codes were asked for', max: 5, windowMs: HOUR_MS });
    this.mailing = startWorker(context, {
      name: 'reset mail',
      pollMs: MAIL_RETRY_MS,
      capacity: 4,
      claim: claimDueRows(context.database, passwordResets.mailDueAt, MAIL_RETRY_MS),
      run: (row) => this.sendCode(resetCodec.decode(row)),
    });
  }

  async request(email: string): Promise<void> {
    await this.requests.count(email);
    const now = this.context.clock.now();
    const reset = {
      userId: sql`(select id from ${users} where email = ${email})`,
      seed: newSecret(),
      guesses: 0,
      expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      mailDueAt: now,
    };
    await this.context.database.orm
      .insert(passwordResets)
      .values({ id: this.idOf(email), ...reset })
      .onConflictDoUpdate({ target: passwordResets.id, set: reset });
    this.mailing.wake();
  }

  /** Sets the password, signs out every device and returns the user's id. */
  async confirm({ email, code, password }: ResetConfirm): Promise<string> {
    const { id, guesses, expiresAt, seed } = passwordResets;
    const [reset] = await this.context.database.orm
      .update(passwordResets)
      .set({ guesses: sql`${guesses} + 1` })
      .where(
        and(eq(id, this.idOf(email)), lt(guesses, GUESSES_A_CODE), gt(expiresAt, this.context.clock.now())),
      )
      .returning();
    const isRight = reset && matchesHash(code.replace(/[\s.-]/g, ''), hashSecret(this.codeOf(reset)));
    if (!isRight || !reset.userId) throw wrongCode();

    const { userId } = reset;
    const passwordHash = await hashPassword(password);
    await this.tokens.revokeAll(userId, async (transaction) => {
      await lockUser(transaction, userId);
      const used = await transaction
        .delete(passwordResets)
        .where(and(eq(id, reset.id), eq(seed, reset.seed)))
        .returning();
      if (used.length === 0) throw wrongCode();
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    });
    return userId;
  }

  stop(): Promise<void> {
    return this.mailing.stop();
  }

  private async sendCode(reset: ResetRow): Promise<void> {
    const { database, clock } = this.context;
    if (reset.userId && reset.expiresAt > clock.now()) {
      const [user] = await database.orm.select().from(users).where(eq(users.id, reset.userId));
      if (user?.email) await this.mailer.send(resetMail(user.email, this.codeOf(reset)));
    }
    await database.orm
      .update(passwordResets)
      .set({ mailDueAt: null })
      .where(and(eq(passwordResets.id, reset.id), eq(passwordResets.seed, reset.seed)));
  }

  private idOf(email: string): string {
    return keyedHash(this.context.settings.secretKey, 'reset', email);
  }

  private codeOf({ seed }: ResetRow): string {
    const derived = BigInt(`0x${keyedHash(this.context.settings.secretKey, 'reset code', seed)}`);
    return derived.toString().slice(-CODE_DIGITS);
  }
}
