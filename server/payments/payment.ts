import type { MethodType } from '@petrol/contract';

export interface Refusal {
  code: 'PAYMENT_REFUSED' | 'RELINK_REQUIRED' | 'NOT_APPROVED';
  /** For the driver. */
  message: string;
}

/** `OPEN` places the hold, or makes the charge. */
export type ProviderOperation = 'OPEN' | 'CAPTURE' | 'VOID' | 'REFUND';

/** A call to the provider whose outcome is not known. It is stored before it is sent. */
export interface ProviderCall {
  operation: ProviderOperation;
  cents: number;
  /** Sent as `PayPal-Request-Id`, the same on every try. */
  requestId: string;
  since: number;
  tries: number;
  nextTryAt: number;
  /** It has been out for so long that the operator was told. */
  overdue: boolean;
}

export interface ProviderIds {
  orderId: string | null;
  authorisationId: string | null;
  captureId: string | null;
  refundId: string | null;
}

/** One attempt to pay for a refuel or a wash. */
export interface Payment extends ProviderIds {
  id: string;
  /** The session's or the ticket's id. */
  purchaseId: string;
  /** Counts from 0 within its purchase. */
  attempt: number;
  userId: string;
  methodId: string;
  methodType: MethodType;
  approvalId: string | null;
  idempotencyKey: string;
  /** Tells a repeated request from another one with the same key. */
  fingerprint: string;
  intent: 'HOLD' | 'CHARGE';
  /** `LOST`: the provider never said, and may no longer be asked. */
  state: 'REQUESTED' | 'HELD' | 'CAPTURED' | 'VOIDED' | 'REFUNDED' | 'REFUSED' | 'LOST';
  amountCents: number;
  capturedCents: number;
  /** Why it was refused. On a hold: why it cannot be captured. On a capture: why it cannot be refunded. */
  refusal: Refusal | null;
  call: ProviderCall | null;
  createdAt: number;
  capturedAt: number | null;
  refundedAt: number | null;
}

export type ProviderAnswer = { ids?: Partial<ProviderIds>; /** For the trail. */ detail: string } & (
  | { outcome: 'DONE' }
  /** The provider has taken the call on and not finished it. */
  | { outcome: 'PENDING' }
  /** A timeout, a lost reply or "later". Unknown is not refused. */
  | { outcome: 'UNKNOWN' }
  | { outcome: 'REFUSED'; refusal: Refusal }
);

export type CallingPayment = Payment & { call: ProviderCall };

export interface PaymentProvider {
  /** Carries out `payment.call`, or looks it up if its id is known. Safe to repeat, and never rejects. */
  perform(payment: CallingPayment): Promise<ProviderAnswer>;
}
