import type { User } from '@petrol/contract';
import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { MINUTE_MS } from '../clock';
import type { Context } from '../context';
import { rowCodec } from '../database/columns';
import type { Database } from '../database/database';
import { paymentMethods, payments } from '../payments/tables';
import { receipts } from '../receipts/tables';
import { claimDueRows } from '../work/claim';
import { startWorker, type Worker } from '../work/worker';
import type { SignInTokens } from './sign-in-tokens';
import { feedback, passwordResets, users } from './tables';
import { lockUser, toUser, type UserRow } from './users';

/** Longer than any request that was under way at the deletion takes to write its last row. */
const PASS_EVERY_MS = 5 * MINUTE_MS;

const userCodec = rowCodec(users);

/** The row stays, with nothing of the person in it, for the sales that name its id. */
const NO_PROFILE = {
  email: null,
  passwordHash: null,
  displayName: null,
  defaultPaymentMethodId: null,
  biometricRequired: true,
  preferredFuel: 'E10',
} satisfies Partial<UserRow>;

async function eraseBelongings(transaction: Database['orm'], userId: string, now: number): Promise<void> {
  await transaction.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await transaction.delete(feedback).where(eq(feedback.userId, userId));
  await transaction
    .update(receipts)
    .set({ userId: null, mileageKm: null, vehicle: null, note: null, emailDueAt: null })
    .where(eq(receipts.userId, userId));
  await transaction
    .update(paymentMethods)
    .set({ eraseDueAt: now })
    .where(and(eq(paymentMethods.userId, userId), isNull(paymentMethods.eraseDueAt)));
}

/** Erases an account at once, then again until its payments have settled, for what was still being written. */
export class AccountDeletion {
  private readonly erasing: Worker;

  constructor(
    private readonly context: Context,
    private readonly tokens: SignInTokens,
    private readonly onMethodsRemoved: () => void,
  ) {
    this.erasing = startWorker(context, {
      name: 'account erasure',
      pollMs: MINUTE_MS,
      capacity: 2,
      claim: claimDueRows(context.database, users.eraseDueAt, PASS_EVERY_MS),
      run: (row) => this.eraseAgain(userCodec.decode(row).id),
    });
  }

  /** Returns the user as they were, for the last time. */
  async delete(userId: string): Promise<User> {
    const now = this.context.clock.now();
    const user = await this.tokens.revokeAll(userId, async (transaction) => {
      const locked = await lockUser(transaction, userId);
      await transaction
        .update(users)
        .set({ ...NO_PROFILE, deletionRequestedAt: now, eraseDueAt: now + PASS_EVERY_MS })
        .where(eq(users.id, userId));
      await eraseBelongings(transaction, userId, now);
      return locked;
    });
    this.onMethodsRemoved();
    return toUser({ ...user, defaultPaymentMethodId: null, deletionRequestedAt: now });
  }

  stop(): Promise<void> {
    return this.erasing.stop();
  }

  private async eraseAgain(userId: string): Promise<void> {
    const { database, clock } = this.context;
    await database.orm.transaction(async (transaction) => {
      // Counted first: a payment that has settled by now has written all that it ever will.
      const isUnsettled = or(isNotNull(payments.call), inArray(payments.state, ['REQUESTED', 'HELD']));
      const unsettled = await transaction.$count(payments, and(eq(payments.userId, userId), isUnsettled));
      await transaction
        .update(users)
        .set({ ...NO_PROFILE, ...(unsettled === 0 && { eraseDueAt: null }) })
        .where(eq(users.id, userId));
      await eraseBelongings(transaction, userId, clock.now());
    });
    this.onMethodsRemoved();
  }
}
