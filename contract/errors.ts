import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  INVALID_INPUT: 400,
  UNAUTHORISED: 401,
  WRONG_CREDENTIALS: 401,
  PAYMENT_REFUSED: 402,
  RELINK_REQUIRED: 402,
  WRONG_PASSWORD: 403,
  NOT_FOUND: 404,
  EMAIL_TAKEN: 409,
  TOO_FAR: 409,
  NO_APP_PAYMENT: 409,
  NO_PAYMENT_METHOD: 409,
  NOT_APPROVED: 409,
  APPROVAL_USED: 409,
  PUMP_NOT_FREE: 409,
  REFUEL_RUNNING: 409,
  UNPAID_SALE: 409,
  ALREADY_FUELLING: 409,
  NOTHING_TO_PAY: 409,
  PAYMENT_UNDER_WAY: 409,
  KEY_REUSED: 409,
  TICKET_USED: 409,
  TICKET_EXPIRED: 409,
  CONFLICT: 409,
  TOO_LARGE: 413,
  TOO_OFTEN: 429,
  INTERNAL: 500,
  STATION_OFFLINE: 503,
  /** The provider did not answer in time. Nothing will be charged, and a hold that turns up is voided. */
  PAYMENT_UNAVAILABLE: 503,
  /** A charge may still turn up, so the driver must not pay again. Asking with the same key is safe. */
  PAYMENT_PENDING: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** For invalid input: what is wrong, by field name. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
