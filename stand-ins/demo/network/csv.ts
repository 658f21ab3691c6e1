import { toDecimal } from '@petrol/contract';
import { stringify } from 'csv-stringify/sync';
import type { MadeUpStation } from './generate';

/** The file that an operator would import. */
export function stationsCsv(stations: readonly MadeUpStation[]): string {
  const rows = stations.map((station) => ({
    uuid: station.id,
    name: station.name,
    brand: station.brand,
    street: station.street,
    house_number: station.houseNumber,
    post_code: station.postcode,
    city: station.city,
    latitude: station.lat,
    longitude: station.lng,
    openingtimes_json: JSON.stringify({
      openingTimes: station.hours.map(({ days, opens, closes }) => ({
        applicable_days: days,
        periods: [{ startp: opens, endp: closes }],
      })),
    }),
  }));
  return stringify(rows, { header: true });
}

export function pricesCsv(stations: readonly MadeUpStation[], at: Date): string {
  const date = `${at.toISOString().slice(0, 19).replace('T', ' ')}+00`;
  const rows = stations.map(({ id, priceMills }) => ({
    date,
    station_uuid: id,
    diesel: toDecimal(priceMills.DIESEL, 3),
    e5: toDecimal(priceMills.E5, 3),
    e10: toDecimal(priceMills.E10, 3),
  }));
  return stringify(rows, { header: true });
}
