import { z } from 'zod';
import { centsSchema, fuelSchema, textSchema, timeSchema } from './fields';
import { STATIONS_DEFAULT_LIMIT, STATIONS_MAX_LIMIT } from './limits';

/** German local time; Monday is 1. `closes` is `24:00` at midnight, and before `opens` when it runs into the next day. */
export const openingSlotSchema = z.object({
  weekday: z.int().min(1).max(7),
  opens: z.string(),
  closes: z.string(),
});
export type OpeningSlot = z.infer<typeof openingSlotSchema>;

export const fuelPriceSchema = z.object({
  stationId: z.string(),
  fuel: fuelSchema,
  priceEurPerLitre: z.number(),
  updatedAt: timeSchema,
});
export type FuelPrice = z.infer<typeof fuelPriceSchema>;

export const stationSchema = z.object({
  id: z.string(),
  brand: z.string(),
  name: z.string(),
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Empty when the hours are not known. */
  openingHours: z.array(openingSlotSchema),
  isOpen: z.boolean(),
  hasWash: z.boolean(),
  acceptsAppPayment: z.boolean(),
  /** Null until the station's till has connected once. */
  pumpCount: z.int().nullable(),
  prices: z.array(fuelPriceSchema),
  distanceM: z.number().optional(),
});
export type Station = z.infer<typeof stationSchema>;

const degreesSchema = (bound: number): z.ZodOptional<z.ZodType<number, string>> =>
  z.string().trim().min(1).transform(Number).pipe(z.number().min(-bound).max(bound)).optional();

export const stationSortSchema = z.enum(['distance', 'price']);
export type StationSort = z.infer<typeof stationSortSchema>;

export const stationQuerySchema = z
  .object({
    lat: degreesSchema(90),
    lng: degreesSchema(180),
    fuel: fuelSchema.optional(),
    q: textSchema.max(100).optional(),
    sort: stationSortSchema.default('distance'),
    limit: z.coerce.number().int().min(1).max(STATIONS_MAX_LIMIT).default(STATIONS_DEFAULT_LIMIT),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
    path: ['lat'],
    error: 'Needed with lng',
  })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
    path: ['lng'],
    error: 'Needed with lat',
  });
export type StationQuery = z.infer<typeof stationQuerySchema>;

export const pumpSchema = z.object({
  stationId: z.string(),
  number: z.int(),
  fuels: z.array(fuelSchema),
  status: z.enum(['FREE', 'IN_USE', 'OUT_OF_ORDER']),
  /** The pump is not set up for prepay. Its status is then `IN_USE`. */
  payAtTill: z.boolean(),
});
export type Pump = z.infer<typeof pumpSchema>;

export const washProgrammeSchema = z.object({
  id: z.string(),
  stationId: z.string(),
  name: z.string(),
  priceCents: centsSchema,
  validityDays: z.int(),
});
export type WashProgramme = z.infer<typeof washProgrammeSchema>;
