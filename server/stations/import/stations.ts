import type { ImportResult, Position } from '@petrol/contract';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/database';
import type { StationDirectory } from '../directory';
import type { Hours } from '../hours';
import { shared } from '../listing';
import { inBatches, type StationRow, writeStations } from '../station-store';
import { readDegrees, readId, readPostcode, readText } from './cells';
import type { Upload } from './csv';
import { readOpeningTimes } from './opening-times';
import { BadRow, readTable, type Row, type TableFormat } from './table';

const REQUIRED = ['uuid', 'name', 'brand', 'street', 'post_code', 'city', 'latitude', 'longitude'] as const;
const OPTIONAL = ['house_number', 'openingtimes_json'] as const;
type Column = (typeof REQUIRED | typeof OPTIONAL)[number];

const FORMAT: TableFormat<Column> = {
  required: [...REQUIRED],
  optional: [...OPTIONAL],
  aliases: { stationuuid: 'uuid', plz: 'post_code', lat: 'latitude', lng: 'longitude', lon: 'longitude' },
  rowsMayEndEarly: true,
};

export interface StationImportOptions {
  /** Takes stations outside Germany too. Without it they are taken for mistakes, which they nearly always are. */
  anywhere?: boolean;
}

const isNearGermany = ({ lat, lng }: Position): boolean => lat > 46.5 && lat < 55.5 && lng > 5 && lng < 16;

function readPlace(row: Row<Column>, { anywhere }: StationImportOptions): Omit<StationRow, 'hours'> {
  const text = (column: Column): string => readText(column, row(column));
  const id = readId('uuid', row('uuid'));
  const lat = readDegrees('latitude', row('latitude'), 90);
  const lng = readDegrees('longitude', row('longitude'), 180);
  if (lat === 0 && lng === 0) throw new BadRow('The position is missing: latitude and longitude are 0');
  if (!anywhere && !isNearGermany({ lat, lng }))
    throw new BadRow(`The position ${lat}, ${lng} is outside Germany`);
  const brand = shared(text('brand'));
  const name = text('name') || brand;
  if (name === '') throw new BadRow('name and brand are empty');
  const street = [text('street'), text('house_number')].join(' ').trim();
  return {
    id,
    brand,
    name,
    street,
    postcode: shared(readPostcode('post_code', row('post_code'))),
    city: shared(text('city')),
    lat,
    lng,
  };
}

/** Reads the whole file first, so that one that cannot be read changes nothing. */
export async function importStations(
  database: Database,
  directory: StationDirectory,
  upload: Upload,
  options: StationImportOptions = {},
): Promise<ImportResult> {
  const readHours = new LRUCache<string, { hours: Hours | null }>({
    max: 10_000,
    memoMethod: (cell) => ({ hours: readOpeningTimes(cell) }),
  });
  const stations = new Map<string, StationRow & { line: number }>();
  const replaced: ImportResult['skipped'] = [];

  const skipped = await readTable(upload, FORMAT, (row, line) => {
    const place = readPlace(row, options);
    const hoursCell = row('openingtimes_json');
    const hours = hoursCell === undefined ? undefined : readHours.memo(hoursCell).hours;
    const earlier = stations.get(place.id);
    if (earlier)
      replaced.push({ line: earlier.line, reason: `Line ${line} has the same uuid, and replaces this row` });
    stations.set(place.id, { line, hours, ...place });
  });

  const imported = stations.size;
  try {
    for (const batch of inBatches(stations.values())) {
      const ids = batch.map(({ id }) => id);
      await writeStations(database, batch);
      await directory.changed(ids);
      // The directory's copy takes the place of this one in memory.
      for (const id of ids) stations.delete(id);
    }
  } finally {
    await directory.placesChanged();
  }
  return { imported, skipped: skipped.concat(replaced).sort((a, b) => a.line - b.line) };
}
