import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock';
import type { Payment, ProviderAnswer, ProviderCall, ProviderOperation } from './payment';

/** A call that has not answered by then is sent again: it may hang, or its process may be dead. */
const ASK_AGAIN_AFTER_MS = 4 * SECOND_MS;
const FIRST_BACK_OFF_MS = 250;
const LONGEST_BACK_OFF_MS = 5 * MINUTE_MS;
/** PayPal remembers an order's request id for 6 hours. A replay after that would be a second payment. */
const OVERDUE_AFTER_MS = 5 * HOUR_MS;
/** By then an authorisation has expired by itself. */
const GIVE_UP_AFTER_MS = 30 * DAY_MS;

export type PaymentOrder = Pick<
  Payment,
  | 'id'
  | 'purchaseId'
  | 'userId'
  | 'methodId'
  | 'methodType'
  | 'approvalId'
  | 'orderId'
  | 'idempotencyKey'
  | 'fingerprint'
  | 'intent'
  | 'amountCents'
>;

export function newPayment(order: PaymentOrder, attempt: number, now: number): Payment {
  const payment: Payment = {
    attempt,
    state: 'REQUESTED',
    capturedCents: 0,
    authorisationId: null,
    captureId: null,
    refundId: null,
    refusal: null,
    call: null,
    createdAt: now,
    capturedAt: null,
    refundedAt: null,
    ...order,
  };
  ask(payment, 'OPEN', order.amountCents, now);
  return payment;
}

export function ask(payment: Payment, operation: ProviderOperation, cents: number, now: number): void {
  // A refund that failed may be ordered again, and is then a new request.
  const requestId = `${payment.id}-${operation.toLowerCase()}${operation === 'REFUND' ? `-${now}` : ''}`;
  payment.refundId = null;
  payment.call = { operation, cents, requestId, since: now, tries: 0, nextTryAt: now, overdue: false };
}

/** A hold that stands and that may still be captured. */
export const isUsableHold = (payment: Payment): boolean =>
  payment.state === 'HELD' && !payment.refusal && payment.call?.operation !== 'VOID';

/** True once a call, when it has been out for too long. */
export function markOverdue({ call }: Payment, now: number): boolean {
  if (!call || call.overdue || now - call.since < OVERDUE_AFTER_MS) return false;
  call.overdue = true;
  return true;
}

const backOffMs = (tries: number): number =>
  Math.min(FIRST_BACK_OFF_MS * 2 ** (tries - 1), LONGEST_BACK_OFF_MS);

/** Counts a try if one is due. The caller sends it once that is stored. */
export function takeDueTry(payment: Payment, now: number): boolean {
  const { call } = payment;
  if (!call) return false;
  if (now - call.since >= (call.operation === 'OPEN' ? OVERDUE_AFTER_MS : GIVE_UP_AFTER_MS)) {
    payment.state = 'LOST';
    payment.call = null;
    return false;
  }
  if (now < call.nextTryAt) return false;
  call.tries += 1;
  call.nextTryAt = now + Math.max(ASK_AGAIN_AFTER_MS, backOffMs(call.tries));
  return true;
}

function recordCapture(payment: Payment, cents: number, now: number): void {
  Object.assign(payment, { state: 'CAPTURED', capturedCents: cents, capturedAt: now });
}

function recordSuccess(payment: Payment, operation: ProviderOperation, cents: number, now: number): void {
  payment.call = null;
  if (operation === 'VOID') payment.state = 'VOIDED';
  else if (operation === 'REFUND') Object.assign(payment, { state: 'REFUNDED', refundedAt: now });
  else if (operation === 'OPEN' && payment.intent === 'HOLD') payment.state = 'HELD';
  else recordCapture(payment, cents, now);
}

/** The states that an operation's success moves a payment out of. */
const STATES_BEFORE: Record<ProviderOperation, Payment['state'][]> = {
  OPEN: ['REQUESTED', 'REFUSED', 'LOST'],
  CAPTURE: ['HELD'],
  VOID: ['HELD'],
  REFUND: ['CAPTURED'],
};

export function recordAnswer(
  payment: Payment,
  call: ProviderCall,
  answer: ProviderAnswer,
  now: number,
): void {
  const { operation } = call;
  const awaited = payment.call?.requestId === call.requestId ? payment.call : null;
  // Tries overlap, so one may succeed after another was refused or all were given up. Money that moved counts.
  const moved = answer.outcome === 'DONE' && STATES_BEFORE[operation].includes(payment.state);
  if (!awaited && !moved) return;
  if (!awaited) payment.refusal = null;

  payment.orderId = answer.ids?.orderId ?? payment.orderId;
  payment.authorisationId = answer.ids?.authorisationId ?? payment.authorisationId;
  payment.captureId = answer.ids?.captureId ?? payment.captureId;
  payment.refundId = answer.ids?.refundId ?? payment.refundId;

  if (answer.outcome === 'DONE') {
    recordSuccess(payment, operation, call.cents, now);
  } else if (answer.outcome === 'REFUSED' && operation !== 'VOID') {
    payment.call = null;
    payment.refusal = answer.refusal;
    if (operation === 'OPEN') payment.state = 'REFUSED';
  } else if (answer.outcome === 'PENDING' && operation === 'OPEN' && payment.authorisationId) {
    // A hold under review is no promise of money, but it must be given back like one.
    recordSuccess(payment, operation, call.cents, now);
    payment.refusal = {
      code: 'PAYMENT_REFUSED',
      message: 'PayPal could not approve this payment right away',
    };
  } else if (awaited) {
    awaited.nextTryAt = now + backOffMs(awaited.tries);
  }
}
