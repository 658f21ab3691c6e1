import { randomUUID } from 'node:crypto';
import type { Position } from '@petrol/contract';
import type { World } from '../../support/world';

export interface PricedStation extends Position {
  name: string;
  city?: string;
  street?: string;
  /** As in the operator's file. */
  e10?: string;
  diesel?: string;
  ageMinutes?: number;
  /** Daily, such as `['05:00', '01:00']`. Left out, the station is always open. */
  hours?: [string, string];
}

const csv = (header: string, rows: (string | number)[][]): string =>
  [
    header,
    ...rows.map((cells) => cells.map((cell) => `"${String(cell).replaceAll('"', '""')}"`).join(',')),
  ].join('\n');

/** Imports made-up stations with prices and hours, and returns their ids. */
export async function importPriced({ operator, clock }: World, stations: PricedStation[]): Promise<string[]> {
  const rows = stations.map((station) => ({ id: randomUUID(), ...station }));
  const stationRows = rows.map(
    ({ id, name, street = 'Hafenweg', city = 'Berlin', lat, lng, hours = ['00:00', '24:00'] }) => {
      const openingTimes = [{ applicable_days: 127, periods: [{ startp: hours[0], endp: hours[1] }] }];
      return [id, name, 'Nordlicht', street, 1, '10115', city, lat, lng, JSON.stringify({ openingTimes })];
    },
  );
  const priceRows = rows.map(({ id, diesel = '1.659', e10 = '1.789', ageMinutes = 5 }) => [
    new Date(clock.now() - ageMinutes * 60_000).toISOString(),
    id,
    diesel,
    '1.849',
    e10,
  ]);
  const stationHeader =
    'uuid,name,brand,street,house_number,post_code,city,latitude,longitude,openingtimes_json';
  await operator.ok('POST', '/operator/stations', csv(stationHeader, stationRows));
  await operator.ok('POST', '/operator/prices', csv('date,station_uuid,diesel,e5,e10', priceRows));
  return rows.map(({ id }) => id);
}
