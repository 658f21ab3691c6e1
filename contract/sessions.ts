import { z } from 'zod';
import { centsSchema, idSchema, timeSchema } from './fields';
import { positionSchema } from './geo';
import { PREPAY_MAX_CENTS, PREPAY_MIN_CENTS, PUMP_MAX_NUMBER } from './limits';
import { fundingSchema, methodTypeSchema } from './payments';

const PREPAY_RANGE = `Choose an amount from €${PREPAY_MIN_CENTS / 100} to €${PREPAY_MAX_CENTS / 100}`;
export const prepayCentsSchema = z
  .int(PREPAY_RANGE)
  .min(PREPAY_MIN_CENTS, PREPAY_RANGE)
  .max(PREPAY_MAX_CENTS, PREPAY_RANGE)
  .multipleOf(100, 'Use whole euros');

export const newSessionSchema = z.object({
  stationId: idSchema,
  pump: z.int().min(1).max(PUMP_MAX_NUMBER),
  prepayCents: prepayCentsSchema,
  ...positionSchema.shape,
  ...fundingSchema.shape,
});
export type NewSession = z.infer<typeof newSessionSchema>;

export const sessionQuerySchema = z.object({ open: z.stringbool().optional() });

export const sessionStatusSchema = z.enum([
  'CREATED',
  'AUTHORISED',
  'RELEASED',
  'FUELLING',
  'FINISHED',
  'CANCELLED',
  'FAILED',
]);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

/** Why a session is `CANCELLED` or `FAILED`. */
export const endReasonSchema = z.enum([
  'DRIVER_CANCELLED',
  'NOZZLE_TIMEOUT',
  'NO_FUEL_TAKEN',
  'RELEASE_REFUSED',
  'RELEASE_TIMEOUT',
  'STATION_SILENT',
]);
export type EndReason = z.infer<typeof endReasonSchema>;

/** What the station's till has said about a sale. */
export const tillStateSchema = z.enum([
  /** It has not accepted the payment yet. */
  'OPEN',
  'CLEARED',
  /** It does not accept app payment for this sale: the driver shows the receipt there. */
  'REJECTED',
  /** The sale was paid in the shop, so the app takes nothing or refunds. */
  'PAID_AT_TILL',
  /** It no longer knows the sale. The operator settles with the station. */
  'FORGOTTEN',
]);
export type TillState = z.infer<typeof tillStateSchema>;

export const moneyStateSchema = z.enum(['HELD', 'CAPTURED', 'VOIDED', 'UNPAID', 'REFUNDED']);
export type MoneyState = z.infer<typeof moneyStateSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  stationId: z.string(),
  stationName: z.string(),
  pumpNumber: z.int(),
  prepayCents: centsSchema,
  authId: z.string(),
  status: sessionStatusSchema,
  /** Live while fuelling, if the station sends figures; then the pump's final ones. */
  litres: z.number().nullable(),
  amountCents: centsSchema.nullable(),
  productName: z.string().nullable(),
  unitPrice: z.number().nullable(),
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  endReason: endReasonSchema.nullable(),
  failureReason: z.string().nullable(),
  payment: z.object({
    state: moneyStateSchema,
    heldCents: centsSchema,
    capturedCents: centsSchema,
    releasedCents: centsSchema,
  }),
  paymentMethodType: methodTypeSchema,
  /** What is still to be charged or paid: the lesser of sale and prepay, while `HELD` or `UNPAID`. */
  dueCents: centsSchema,
  /** A capture, void, refund or payment of an unpaid sale has been asked for and is not answered yet. */
  paymentPending: z.boolean(),
  cancelRequested: z.boolean(),
  /** Fuel began to flow before a cancel reached the pump. */
  cancelTooLate: z.boolean(),
  stationOnline: z.boolean(),
  stationConfirmed: z.boolean(),
  /** Nothing was heard of this refuel for 10 minutes: the hold stays, and the driver may refuel elsewhere. */
  stationSilent: z.boolean(),
  /** Null until there is a sale. */
  till: tillStateSchema.nullable(),
  secondsLeft: z.int().nullable(),
  secondsSinceSale: z.int().nullable(),
  /** Nothing more will happen that the driver needs to see, so polling can stop. */
  settled: z.boolean(),
  receiptId: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;
