import { splitVat, toDecimal } from '@petrol/contract';
import type { Meter, Product, Sale } from './model';

const euros = (cents: number): string => toDecimal(cents, 2);
const litres = (millilitres: number): string => toDecimal(millilitres, 3).replace(/0$/, '');

export const productLine = ({ id, category }: Product): string => `* PRODUCT ${id} ${category} 19.0`;

export const priceLine = ({ id, priceMills, name }: Product): string =>
  `* PRICE ${id} LTR EUR ${toDecimal(priceMills, 3)} ${name}`;

export const flowLine = (
  pump: number,
  sessionId: string,
  meter: Pick<Meter, 'millilitres' | 'cents'>,
): string => `* FLOW ${pump} ${sessionId} ${litres(meter.millilitres)} ${euros(meter.cents)}`;

export function saleLine(sale: Sale): string {
  const { netCents, vatCents } = splitVat(sale.cents);
  const money = `EUR ${euros(sale.cents)} ${euros(netCents)} 19.0 ${euros(vatCents)}`;
  const volume = `LTR ${litres(sale.millilitres)} ${toDecimal(sale.priceMills, 3)}`;
  return `* TRANSACTION ${sale.pump} ${sale.id} ${sale.state} ${sale.productId} ${money} ${volume}`;
}
