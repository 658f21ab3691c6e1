import { ApiError } from '@paypal/paypal-server-sdk';
import { z } from 'zod';

/** Why a call gave no result. */
export interface Failure {
  /** `REJECTED`: PayPal read the request and said no. `UNKNOWN`: it may yet succeed, or has already. */
  verdict: 'REJECTED' | 'UNKNOWN';
  /** Null without a reply. */
  status: number | null;
  /** PayPal's code for it, such as `INSTRUMENT_DECLINED`. Empty if the reply is not one of its errors. */
  issue: string;
  /** For the trail and the log, so free of tokens. */
  detail: string;
}

const errorBodySchema = z.object({
  name: z.string(),
  debug_id: z.string().optional(),
  details: z.array(z.object({ issue: z.string().optional() })).optional(),
});

const REJECTING_STATUSES = new Set([400, 404, 422]);

/** These come with a rejecting status, but mean "later". */
const ISSUES_FOR_LATER = new Set([
  'DUPLICATE_REQUEST_ID',
  'ORDER_COMPLETION_IN_PROGRESS',
  'PENDING_CAPTURE',
  'PREVIOUS_REQUEST_IN_PROGRESS',
]);

export function readFailure(error: unknown): Failure {
  if (!(error instanceof ApiError)) {
    // The SDK quotes an unreadable reply after its first line.
    const [cause] = (error instanceof Error ? error.message : String(error)).split('\n');
    return { verdict: 'UNKNOWN', status: null, issue: '', detail: `no usable reply (${cause})` };
  }
  const status = error.statusCode;
  const body = readErrorBody(error.body);
  const issue = body?.details?.[0]?.issue ?? body?.name ?? '';
  const rejected = body !== null && REJECTING_STATUSES.has(status) && !ISSUES_FOR_LATER.has(issue);
  const detail = [status, issue, body?.debug_id && `(debug id ${body.debug_id})`].filter(Boolean).join(' ');
  return { verdict: rejected ? 'REJECTED' : 'UNKNOWN', status, issue, detail };
}

/** PayPal's no. Any other failure is thrown on. */
export function rejectionIn(error: unknown): Failure {
  const failure = readFailure(error);
  if (failure.verdict === 'UNKNOWN') throw error;
  return failure;
}

/** The SDK types every field of a reply as optional. */
export function required(value: string | null | undefined, what: string): string {
  if (!value) throw new Error(`no ${what}`);
  return value;
}

function readErrorBody(body: unknown): z.infer<typeof errorBodySchema> | null {
  try {
    return errorBodySchema.parse(JSON.parse(String(body)));
  } catch {
    return null;
  }
}
