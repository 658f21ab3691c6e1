import { METHOD_NAMES, type MethodType } from '@petrol/contract';
import type { Refusal } from '../payment';

const TRY_ANOTHER = 'Try another payment method.';

export const RELINK: Refusal = {
  code: 'RELINK_REQUIRED',
  message: 'Your PayPal account is no longer linked. Link it again, or use another payment method.',
};

export const NOT_APPROVED: Refusal = {
  code: 'NOT_APPROVED',
  message: 'The payment was not approved in Google Pay. Please try again.',
};

const refused = (message: string): Refusal => ({ code: 'PAYMENT_REFUSED', message });

export const NOT_VERIFIED = refused(`Your bank could not confirm that it is you. ${TRY_ANOTHER}`);
export const REFUND_REFUSED = refused('PayPal refused the refund.');
export const VOID_REFUSED = refused('The money has been taken, so there is no hold to release.');

const RELINK_ISSUES = new Set([
  'AGREEMENT_ALREADY_CANCELLED',
  'BILLING_AGREEMENT_NOT_FOUND',
  'INVALID_RESOURCE_ID',
  'INVALID_VAULT_ID',
  'MISMATCHED_VAULT_ID_TO_PAYMENT_SOURCE',
  'TOKEN_EXPIRED',
  'TOKEN_ID_NOT_FOUND',
]);

const NOT_APPROVED_ISSUES = new Set([
  'INVALID_RESOURCE_ID',
  'ORDER_EXPIRED',
  'ORDER_NOT_APPROVED',
  'PAYER_ACTION_REQUIRED',
]);

const ACCOUNT_BLOCKED = 'Your PayPal account is restricted or closed.';
const CARD_EXPIRED = 'Your card has expired.';
const HOLD_GONE = 'The hold on your money ended before the payment could be taken.';

const REASONS: Record<string, string> = {
  AUTHORIZATION_EXPIRED: HOLD_GONE,
  AUTHORIZATION_VOIDED: HOLD_GONE,
  CARD_BRAND_NOT_SUPPORTED: 'Only Visa and Mastercard are accepted.',
  CARD_EXPIRED,
  INSTRUMENT_DECLINED: 'Your bank or card declined the payment.',
  MAX_NUMBER_OF_PAYMENT_ATTEMPTS_EXCEEDED: 'There were too many attempts to pay.',
  PAYER_ACCOUNT_LOCKED_OR_CLOSED: ACCOUNT_BLOCKED,
  PAYER_ACCOUNT_RESTRICTED: ACCOUNT_BLOCKED,
  PAYER_ACTION_REQUIRED: 'PayPal needs you to check your account first.',
  REFERENCED_CARD_EXPIRED: CARD_EXPIRED,
  TRANSACTION_LIMIT_EXCEEDED: 'The amount is over your payment limit.',
};

/** What a driver is told when a payment is declined, with or without an issue from PayPal. */
export function declineOf(method: MethodType, issue = ''): Refusal {
  return refused(`${REASONS[issue] ?? `${METHOD_NAMES[method]} declined the payment.`} ${TRY_ANOTHER}`);
}

/** A new payment can also fail for want of a link or an approval. */
export function openingRefusalOf(method: MethodType, issue: string): Refusal {
  if (method === 'PAYPAL' && RELINK_ISSUES.has(issue)) return RELINK;
  if (method === 'GOOGLE_PAY' && NOT_APPROVED_ISSUES.has(issue)) return NOT_APPROVED;
  return declineOf(method, issue);
}
