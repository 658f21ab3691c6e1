import type { Funding, PurchaseKind } from '@petrol/contract';
import { createHash, randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { type JsonRow, rowCodec } from '../database/columns';
import { brokenConstraint, type Statement } from '../database/database';
import { ApiError, invalidField, notFound } from '../http/api-error';
import { APPROVAL_INTENTS, APPROVAL_LASTS_MS } from '../payments/approvals';
import type { Payment, Refusal } from '../payments/payment';
import type { PaymentOrder } from '../payments/payment-rules';
import { approvals } from '../payments/tables';
import { paymentCodec } from './store';

export interface CheckoutRequest {
  userId: string;
  idempotencyKey: string | undefined;
  funding: Funding;
  /** What is being bought. With the funding, it tells a repeat from another request under the same key. */
  subject: unknown[];
}

export interface Terms {
  purchaseId: string;
  kind: PurchaseKind;
  intent: Payment['intent'];
  amountCents: number;
}

export interface Checkout<Result> {
  /** Handles a new request. `order` checks the method and the approval, and throws if they will not do. */
  fresh(order: (terms: Terms) => PaymentOrder): Promise<Result>;
  /** Handles a request whose key has started a payment before. */
  repeated(payment: Payment): Promise<Result>;
}

interface Wallet {
  earlier: JsonRow | null;
  method: { id: string; type: Payment['methodType'] } | null;
  approval: JsonRow | null;
}

const WALLET: Statement = {
  name: 'checkout-wallet',
  text: `
    select
      (select to_json(p) from payments p where user_id = $1 and idempotency_key = $2) as earlier,
      (select json_build_object('id', id, 'type', type) from payment_methods
        where user_id = $1 and erase_due_at is null and id = coalesce(
          $3,
          (select method_id from approvals where id = $4 and user_id = $1),
          (select default_payment_method_id from users where id = $1))) as method,
      (select to_json(a) from approvals a where id = $4 and user_id = $1) as approval`,
};
const BY_KEY: Statement = {
  name: 'payment-by-key',
  text: 'select to_json(p) as row from payments p where user_id = $1 and idempotency_key = $2',
};
const approvalCodec = rowCodec(approvals);

export async function findPaymentByKey(
  { database }: Context,
  userId: string,
  key: string,
): Promise<Payment | null> {
  const [found] = await database.query<{ row: JsonRow }>(BY_KEY, [userId, key]);
  return found ? paymentCodec.decode(found.row) : null;
}

export const refusalError = ({ code, message }: Refusal): ApiError => new ApiError(code, message);

type Source = Pick<PaymentOrder, 'methodId' | 'methodType' | 'approvalId' | 'orderId' | 'intent'>;

function chooseSource(wallet: Wallet, funding: Funding, terms: Terms, now: number): Source {
  const { method } = wallet;
  if (funding.approvalId && !wallet.approval) throw notFound('approval');
  if (!method && (funding.paymentMethodId ?? funding.approvalId)) throw notFound('payment method');
  if (!method) throw new ApiError('NO_PAYMENT_METHOD', 'Link a payment method first');
  const chosen = { methodId: method.id, methodType: method.type };

  if (!wallet.approval) {
    if (method.type === 'GOOGLE_PAY') throw invalidField('approvalId', 'Google Pay needs an approval');
    return { ...chosen, approvalId: null, orderId: null, intent: terms.intent };
  }
  const approval = approvalCodec.decode(wallet.approval);
  if (approval.methodId !== method.id) throw invalidField('approvalId', 'Belongs to another payment method');
  if (approval.kind !== terms.kind || approval.amountCents !== terms.amountCents) {
    throw new ApiError('NOT_APPROVED', 'The approval is for another purchase or amount');
  }
  if (now - approval.createdAt > APPROVAL_LASTS_MS) {
    throw new ApiError('NOT_APPROVED', 'The approval has expired. Approve the payment again');
  }
  // The payer approved an order whose intent is fixed.
  const intent = APPROVAL_INTENTS[approval.kind];
  return { ...chosen, approvalId: approval.id, orderId: approval.orderId, intent };
}

/** Starts at most one payment for a user's idempotency key, however often and wherever the request arrives. */
export async function checkOut<Result>(
  context: Context,
  { userId, idempotencyKey = randomUUID(), funding, subject }: CheckoutRequest,
  checkout: Checkout<Result>,
): Promise<Result> {
  const { paymentMethodId = null, approvalId = null } = funding;
  const asked = JSON.stringify([subject, paymentMethodId, approvalId]);
  const fingerprint = createHash('sha256').update(asked).digest('base64url');
  const repeat = (payment: Payment): Promise<Result> => {
    if (payment.fingerprint === fingerprint) return checkout.repeated(payment);
    throw new ApiError('KEY_REUSED', 'This Idempotency-Key was used for another request');
  };

  const values = [userId, idempotencyKey, paymentMethodId, approvalId];
  const [wallet] = (await context.database.query<Wallet>(WALLET, values)) as [Wallet];
  if (wallet.earlier) return repeat(paymentCodec.decode(wallet.earlier));

  const id = randomUUID();
  try {
    return await checkout.fresh((terms) => ({
      id,
      purchaseId: terms.purchaseId,
      amountCents: terms.amountCents,
      userId,
      idempotencyKey,
      fingerprint,
      ...chooseSource(wallet, funding, terms, context.clock.now()),
    }));
  } catch (error) {
    // A twin of this request may have got in first, and be the very reason for the refusal.
    const twin = await findPaymentByKey(context, userId, idempotencyKey);
    if (twin && twin.id !== id) return repeat(twin);
    if (brokenConstraint(error) !== 'payments_one_an_approval') throw error;
    throw new ApiError('APPROVAL_USED', 'This approval has been used. Approve the payment again');
  }
}
