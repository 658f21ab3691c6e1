import { affordableMillilitres, fuelCostCents } from '@petrol/contract';
import type { Fill } from './behaviour';
import type { Meter, Product } from './model';

/** What the display shows after this fill, from a pump that stops at `limitCents`. */
export function meterAt(product: Product, fill: Fill, limitCents: number): Meter {
  const { id: productId, priceMills } = product;
  const wantedCents = 'cents' in fill ? fill.cents : fuelCostCents(fill.millilitres, priceMills);
  if ('millilitres' in fill && wantedCents <= limitCents) {
    return { productId, priceMills, millilitres: fill.millilitres, cents: wantedCents };
  }
  const cents = Math.min(wantedCents, limitCents);
  const millilitres = Math.round(affordableMillilitres(cents, priceMills) / 10) * 10;
  return { productId, priceMills, millilitres, cents };
}
