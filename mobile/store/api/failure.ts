import type { ApiErrorBody, ErrorCode } from '@petrol/contract';

export interface Failure extends Omit<ApiErrorBody, 'code'> {
  /** `NO_REPLY`: the request may or may not have arrived. `DRIVER_CHANGED`: the reply was for another sign-in. */
  code: ErrorCode | 'NO_REPLY' | 'DRIVER_CHANGED';
}

export const NO_REPLY: Failure = {
  code: 'NO_REPLY',
  message: 'No connection. Check your signal and try again.',
};
export const DRIVER_CHANGED: Failure = { code: 'DRIVER_CHANGED', message: 'Sign in and try again.' };
const UNEXPECTED: Failure = { code: 'INTERNAL', message: 'Something went wrong. Try again.' };

/** What to tell the driver about anything that a query or mutation failed with. */
export function failureOf(error: unknown): Failure {
  const isFailure = typeof error === 'object' && error !== null && 'code' in error && !('stack' in error);
  return isFailure ? (error as Failure) : UNEXPECTED;
}

const OPEN_OUTCOMES: Failure['code'][] = [
  'NO_REPLY',
  'DRIVER_CHANGED',
  'INTERNAL',
  'PAYMENT_PENDING',
  // These two say nothing about an earlier request with the same key.
  'UNAUTHORISED',
  'TOO_OFTEN',
];

/** Whether money may have moved despite the failure. */
export const leavesOutcomeOpen = ({ code }: Failure): boolean => OPEN_OUTCOMES.includes(code);
