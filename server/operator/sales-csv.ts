import { toDecimal } from '@petrol/contract';
import { stringify } from 'csv-stringify';
import { pipeline, type Readable } from 'node:stream';
import { toIso } from '../clock';
import { toGermanWallTime } from '../german-time';
import type { SalesEntry } from './sales';

/** The one kind of cell that may begin with a minus sign and not be guarded as a formula. */
type Figure = { decimal: string };

const figure = (units: number | null, places: number): Figure | null =>
  units === null ? null : { decimal: toDecimal(units, places) };

const COLUMNS: Record<string, (entry: SalesEntry) => string | number | Figure | null> = {
  type: ({ type }) => type,
  day: ({ at }) => toIso(toGermanWallTime(at)).slice(0, 10),
  time: ({ at }) => toIso(at),
  station_id: ({ stationId }) => stationId,
  station_name: ({ stationName }) => stationName,
  seller: ({ sellerName }) => sellerName,
  kind: ({ kind }) => kind,
  purchase_id: ({ purchaseId }) => purchaseId,
  receipt_number: ({ receiptNumber }) => receiptNumber,
  product: ({ productName }) => productName,
  pump: ({ pumpNumber }) => pumpNumber,
  litres: ({ millilitres }) => figure(millilitres, 3),
  unit_price_eur: ({ priceMills }) => figure(priceMills, 3),
  gross_eur: ({ grossCents }) => figure(grossCents, 2),
  vat_eur: ({ vatCents }) => figure(vatCents, 2),
  net_eur: ({ grossCents, vatCents }) => figure(grossCents - vatCents, 2),
  method: ({ methodType }) => methodType,
  paypal_id: ({ providerId }) => providerId,
};

async function* toRows(entries: AsyncIterable<SalesEntry>): AsyncGenerator<unknown[]> {
  const cells = Object.values(COLUMNS);
  for await (const entry of entries) yield cells.map((cell) => cell(entry));
}

/** With a byte-order mark, without which Excel garbles umlauts. A failure destroys the stream. */
export function salesCsv(entries: AsyncIterable<SalesEntry>): Readable {
  const csv = stringify({
    bom: true,
    header: true,
    columns: Object.keys(COLUMNS),
    escape_formulas: true,
    quoted_match: /[;\t\r]/,
    cast: { object: (cell) => ({ value: (cell as Figure).decimal, escape_formulas: false }) },
  });
  return pipeline(toRows(entries), csv, () => {});
}
