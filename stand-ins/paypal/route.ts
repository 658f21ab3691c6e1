import type { Books } from './books';
import type { Call, Verdict } from './faults';
import type { View } from './views';

export const HOUR_MS = 3_600_000;

export interface RouteInput {
  books: Books;
  /** The id in the path, if it has one. */
  id: string;
  body: unknown;
  hasRequestId: boolean;
  pagesUrl: string;
}

/** A call that has been read and checked, and has changed nothing yet. */
export interface Plan {
  call: Call;
  /** Carries the call out, and returns the id of the resource to show. */
  apply: (verdict: Verdict | undefined) => string;
}

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: RegExp;
  /** How long a `PayPal-Request-Id` is remembered. */
  remembersMs?: number;
  /** The reply without `Prefer: return=representation`. By default it is the same. */
  minimal?: 'status' | 'empty';
  plan: (input: RouteInput) => Plan;
  /** Left out, the reply is 204. */
  show?: (input: RouteInput, resourceId: string) => View;
}

export function lookUp(path: RegExp, show: NonNullable<Route['show']>): Route {
  return {
    method: 'GET',
    path,
    show,
    plan: ({ id }) => ({ call: { operation: 'lookup' }, apply: () => id }),
  };
}
