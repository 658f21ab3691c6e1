import { randomUUID } from 'node:crypto';
import type { Position, Pump, SiteRequest, StationKey } from '@petrol/contract';
import type { Api } from './api';
import { fromNewAddress } from './driver';
import { until } from './wait';

export interface SiteOptions extends Partial<Position> {
  name?: string;
  brand?: string;
  street?: string;
  postcode?: string;
  city?: string;
  /** Changes to the site's set-up. Null leaves app payment off. */
  site?: Partial<SiteRequest> | null;
}

/** A station as the operator set it up. */
export interface Site extends Position {
  id: string;
  name: string;
  key: StationKey;
}

export const SELLER = { name: 'Nordlicht Tank GmbH', address: 'Hafenweg 1, 10115 Berlin' };

let siteCount = 0;

const csvRow = (cells: (string | number)[]): string =>
  cells.map((cell) => `"${String(cell).replaceAll('"', '""')}"`).join(',');

/** Imports a made-up station, by default about 1 km north of the last one, and sets it up. */
export async function setUpSite(operator: Api, options: SiteOptions = {}): Promise<Site> {
  const index = siteCount++;
  const {
    name = `Nordlicht ${index + 1}`,
    brand = 'Nordlicht',
    lat = 52.52 + index / 100,
    lng = 13.405,
  } = options;
  const { street = 'Hafenweg', postcode = '10115', city = 'Berlin', site } = options;
  const id = randomUUID();
  const row = csvRow([id, name, brand, street, 1, postcode, city, lat.toFixed(6), lng.toFixed(6)]);
  const header = 'uuid,name,brand,street,house_number,post_code,city,latitude,longitude';
  await operator.ok('POST', '/operator/stations', `${header}\n${row}\n`);
  if (site !== null) await operator.ok('PUT', `/operator/stations/${id}/site`, { seller: SELLER, ...site });
  return { id, name, lat, lng, key: await operator.ok('POST', `/operator/stations/${id}/key`) };
}

/** Waits until the server shows the station's pumps. */
export async function untilListed(api: Api, site: Site): Promise<void> {
  const caller = fromNewAddress(api);
  await until(async () => (await caller.ok<Pump[]>('GET', `/stations/${site.id}/pumps`)).length > 0);
}
