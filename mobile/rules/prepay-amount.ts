import {
  affordableMillilitres,
  fromDecimal,
  FUEL_NAMES,
  type FuelPrice,
  prepayCentsSchema,
  toThousandths,
} from '@petrol/contract';
import { z } from 'zod';

/** At most two decimals: `40.000` could as well mean forty thousand. */
const TYPED_EUROS = /^(?:€|eur)?\s*(-?\d{1,9})(?:[.,](\d{0,2}|-))?\s*(?:€|eur|euros?)?$/i;

const typedPrepaySchema = z
  .string()
  .trim()
  .min(1, 'Enter an amount')
  .regex(TYPED_EUROS, 'Enter whole euros, such as 40')
  .transform((text) => {
    const [, whole, fraction = ''] = TYPED_EUROS.exec(text) ?? [];
    return fromDecimal(`${whole}.${fraction.replace('-', '')}0`, 2) ?? Number.NaN;
  })
  .pipe(prepayCentsSchema);

export type PrepayAmount = { cents: number; error?: never } | { cents?: never; error: string };

export function parsePrepay(text: string): PrepayAmount {
  const { data, error } = typedPrepaySchema.safeParse(text);
  return error ? { error: error.issues[0]?.message ?? error.message } : { cents: data };
}

export const formatWholeEuros = (cents: number): string => `€${cents / 100}`;

export function estimateWords(cents: number, { fuel, priceEurPerLitre }: FuelPrice): string {
  const litres = Math.round(affordableMillilitres(cents, toThousandths(priceEurPerLitre)) / 1000);
  return `About ${litres} litres of ${FUEL_NAMES[fuel]}`;
}
