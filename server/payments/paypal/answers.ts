import type { Money, Order, PaymentCollection } from '@paypal/paypal-server-sdk';
import type { CallingPayment, ProviderAnswer, ProviderIds, Refusal } from '../payment';
import { isAmount, ORDER_INTENTS, paymentsOf } from './orders';
import { declineOf, NOT_APPROVED, NOT_VERIFIED, REFUND_REFUSED } from './refusals';

/** An authorisation, a capture or a refund. */
interface Movement {
  id?: string;
  status?: string;
  amount?: Money;
}

interface Reading {
  idName: keyof ProviderIds;
  yes: string;
  no: string[];
}

/** Any other status says nothing that we can act on. */
const READINGS = {
  authorisation: { idName: 'authorisationId', yes: 'CREATED', no: ['DENIED', 'EXPIRED', 'VOIDED'] },
  capture: { idName: 'captureId', yes: 'COMPLETED', no: ['DECLINED', 'FAILED'] },
  refund: { idName: 'refundId', yes: 'COMPLETED', no: ['CANCELLED', 'FAILED'] },
} satisfies Record<string, Reading>;
export type MovementKind = keyof typeof READINGS;

export const unknown = (detail: string): ProviderAnswer => ({ outcome: 'UNKNOWN', detail });
export const refuse = (refusal: Refusal, detail: string): ProviderAnswer => ({
  outcome: 'REFUSED',
  refusal,
  detail,
});

const cameToNothing = (kind: MovementKind, { status = '' }: Movement): boolean =>
  READINGS[kind].no.includes(status);

export function readMovement(
  kind: MovementKind,
  movement: Movement,
  payment: CallingPayment,
): ProviderAnswer {
  const { id, status, amount } = movement;
  const detail = `${kind} ${id} ${status}`;
  if (!id) return unknown(`${kind} without an id`);
  if (amount && !isAmount(amount, payment.call.cents)) {
    return unknown(`${detail}, but for ${amount.value} ${amount.currencyCode}`);
  }
  const ids = { [READINGS[kind].idName]: id };
  if (status === READINGS[kind].yes) return { outcome: 'DONE', ids, detail };
  if (status === 'PENDING') return { outcome: 'PENDING', ids, detail };
  if (!cameToNothing(kind, movement)) return { outcome: 'UNKNOWN', ids, detail };
  return { ...refuse(kind === 'refund' ? REFUND_REFUSED : declineOf(payment.methodType), detail), ids };
}

/** What an order shows of one kind, or null if nothing. One that stands counts before one that failed. */
export function readListed(
  kind: MovementKind,
  { authorizations, captures, refunds }: PaymentCollection,
  payment: CallingPayment,
): ProviderAnswer | null {
  const listed: Movement[] =
    { authorisation: authorizations, capture: captures, refund: refunds }[kind] ?? [];
  const movement = listed.find((one) => !cameToNothing(kind, one)) ?? listed[0];
  return movement ? readMovement(kind, movement, payment) : null;
}

/** What has become of an order's hold. Null while it stands. */
export function fateOfHold(order: Order, now: number): 'GONE' | 'TAKEN' | null {
  const { authorizations: [hold] = [], captures = [] } = paymentsOf(order);
  if (!hold) return null;
  if (captures.some((capture) => !cameToNothing('capture', capture))) return 'TAKEN';
  // A final capture that failed leaves the hold marked as captured, with nothing held.
  const spent = hold.status === 'CAPTURED' && captures.length > 0;
  const expired = hold.expirationTime !== undefined && Date.parse(hold.expirationTime) <= now;
  return cameToNothing('authorisation', hold) || spent || expired ? 'GONE' : null;
}

/** Why a Google Pay order may not be used for this payment, or null if it may. */
export function objectionTo(order: Order, payment: CallingPayment): ProviderAnswer | null {
  if (failedThreeDSecure(order)) return refuse(NOT_VERIFIED, '3-D Secure failed');
  if (order.status !== 'APPROVED') return refuse(NOT_APPROVED, `order ${order.status}`);
  const [unit, ...others] = order.purchaseUnits ?? [];
  const fits = isAmount(unit?.amount, payment.call.cents) && order.intent === ORDER_INTENTS[payment.intent];
  return fits && others.length === 0 ? null : refuse(NOT_APPROVED, 'order approved for something else');
}

/** Not enrolled, system unavailable or bypassed: there was no check to pass. */
const NO_CHECK_POSSIBLE = ['N', 'U', 'B'];

function failedThreeDSecure(order: Order): boolean {
  const { liabilityShift, threeDSecure } = order.paymentSource?.googlePay?.card?.authenticationResult ?? {};
  if (liabilityShift === 'UNKNOWN') return true;
  return liabilityShift === 'NO' && !NO_CHECK_POSSIBLE.includes(threeDSecure?.enrollmentStatus ?? '');
}
