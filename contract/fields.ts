import { z } from 'zod';

/** Text that a database can store: PostgreSQL refuses NUL and half a surrogate pair. */
export const textSchema = z
  .string()
  .refine((text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text), 'Contains an unreadable character');

export const idSchema = textSchema.min(1).max(100);
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();
export const centsSchema = z.int().min(0);

export const FUELS = ['E5', 'E10', 'DIESEL'] as const;
export const fuelSchema = z.enum(FUELS);
export type Fuel = z.infer<typeof fuelSchema>;
export const FUEL_NAMES: Record<Fuel, string> = { E5: 'Super E5', E10: 'Super E10', DIESEL: 'Diesel' };

export const sellerSchema = z.object({
  name: textSchema.trim().min(1).max(200),
  address: textSchema.trim().min(1).max(400),
});
export type Seller = z.infer<typeof sellerSchema>;
