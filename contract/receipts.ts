import { z } from 'zod';
import { centsSchema, fuelSchema, sellerSchema, textSchema, timeSchema } from './fields';
import { MILEAGE_MAX_KM, NOTE_MAX_LENGTH, VEHICLE_MAX_LENGTH } from './limits';
import { methodTypeSchema, purchaseKindSchema } from './payments';

const MILEAGE_RANGE = 'Enter whole kilometres from 0 to 2,000,000';
export const mileageKmSchema = z.int(MILEAGE_RANGE).min(0, MILEAGE_RANGE).max(MILEAGE_MAX_KM, MILEAGE_RANGE);

/** A field that is left out stays as it is; null empties it. */
export const receiptNotesSchema = z
  .object({
    mileageKm: mileageKmSchema.nullable(),
    vehicle: textSchema.max(VEHICLE_MAX_LENGTH, `Use at most ${VEHICLE_MAX_LENGTH} characters`).nullable(),
    note: textSchema.max(NOTE_MAX_LENGTH, `Use at most ${NOTE_MAX_LENGTH} characters`).nullable(),
  })
  .partial();
export type ReceiptNotes = z.infer<typeof receiptNotesSchema>;

export const emailStatusSchema = z.enum(['PENDING', 'SENT', 'FAILED']);
export type EmailStatus = z.infer<typeof emailStatusSchema>;

export const receiptSchema = z.object({
  id: z.string(),
  number: z.string(),
  userId: z.string(),
  kind: purchaseKindSchema,
  /** The session's or the ticket's id. */
  sourceId: z.string(),
  stationId: z.string(),
  stationName: z.string(),
  seller: sellerSchema,
  productName: z.string(),
  pumpNumber: z.int().nullable(),
  fuel: fuelSchema.nullable(),
  litres: z.number().nullable(),
  unitPrice: z.number().nullable(),
  netCents: centsSchema,
  vatCents: centsSchema,
  grossCents: centsSchema,
  /** In percent. */
  vatRate: z.number(),
  paymentMethodType: methodTypeSchema,
  issuedAt: timeSchema,
  refundedAt: timeSchema.nullable(),
  emailStatus: emailStatusSchema,
  ...receiptNotesSchema.required().shape,
});
export type Receipt = z.infer<typeof receiptSchema>;
