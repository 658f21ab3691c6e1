import { z } from 'zod';
import { idSchema, sellerSchema, textSchema, timeSchema } from './fields';
import { PREPAY_MAX_CENTS } from './limits';

export const importResultSchema = z.object({
  imported: z.int(),
  skipped: z.array(z.object({ line: z.int(), reason: z.string() })),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const siteRequestSchema = z.object({
  seller: sellerSchema,
  tillMethod: z
    .string()
    .regex(/^[!-~]{1,40}$/, 'One word of ASCII characters')
    .optional(),
  washProgrammes: z
    .array(
      z.object({
        name: textSchema.trim().min(1).max(80),
        priceCents: z.int().min(1).max(PREPAY_MAX_CENTS),
        validityDays: z.int().min(1).max(3650),
      }),
    )
    .max(20)
    .optional(),
});
export type SiteRequest = z.infer<typeof siteRequestSchema>;

export const stationKeySchema = z.object({ accessKey: z.string(), secret: z.string() });
export type StationKey = z.infer<typeof stationKeySchema>;

const dayOrTimeSchema = z.union(
  [z.iso.date(), z.iso.datetime({ offset: true })],
  'A day or an ISO 8601 time',
);
export const salesQuerySchema = z.object({
  stationId: idSchema.optional(),
  from: dayOrTimeSchema.optional(),
  to: dayOrTimeSchema.optional(),
});
export type SalesQuery = z.infer<typeof salesQuerySchema>;

/** Every kind of incident, with what it means to the operator. */
export const INCIDENT_MEANINGS = {
  PAYMENT_UNKNOWN: 'PayPal has not said for 5 hours what became of a call. Look the payment up there.',
  REFUND_REFUSED: 'PayPal refused a refund. The money is still captured.',
  STATION_SILENT: 'The station has said nothing about a running refuel for 10 minutes.',
  PUMP_LEFT_OPEN: 'A pump may have opened for a refuel whose hold is gone, and could not be locked.',
  SALE_MISMATCH: 'The station reported one sale twice, with differing figures. The first was billed.',
  SALE_OVER_HOLD: 'The sale exceeds the hold. Only the hold was charged.',
  SALE_AFTER_VOID: 'A sale arrived after its hold was voided. The driver has been asked to pay.',
  CAPTURE_DECLINED: 'PayPal declined the capture. The driver has been asked to pay.',
  TILL_REJECTED: 'The till does not accept our payment method. The driver has paid in the app.',
  TILL_FORGOT: 'The till never confirmed the payment and no longer knows the sale.',
} as const;
export type IncidentKind = keyof typeof INCIDENT_MEANINGS;

export const resolutionSchema = z.object({
  action: z.enum(['REFUND', 'WRITE_OFF', 'NOTE']),
  note: textSchema.trim().max(1000).optional(),
});
export type Resolution = z.infer<typeof resolutionSchema>;

export const incidentQuerySchema = z.object({ all: z.stringbool().optional() });
export const incidentSchema = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(INCIDENT_MEANINGS) as IncidentKind[]),
  message: z.string(),
  /** Null for a wash. */
  sessionId: z.string().nullable(),
  washId: z.string().nullable(),
  stationId: z.string(),
  openedAt: timeSchema,
  resolvedAt: timeSchema.nullable(),
  resolution: resolutionSchema.nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

export const trailEntrySchema = z.object({
  at: timeSchema,
  source: z.enum(['DRIVER', 'OPERATOR', 'PUMP', 'PAYMENT', 'STATE']),
  text: z.string(),
});
export type TrailEntry = z.infer<typeof trailEntrySchema>;
