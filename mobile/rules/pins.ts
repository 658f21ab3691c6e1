import { type Fuel, FUEL_NAMES, type Station, toThousandths } from '@petrol/contract';
import { type Area, project, type Size } from './map-area';
import { formatPrice, isStale, nearestFirst, priceOf, sortStations } from './stations';

export type PriceBand = 'LOW' | 'MIDDLE' | 'HIGH' | 'NONE';

export interface Pin {
  station: Station;
  band: PriceBand;
  /** Null for a dot, which stands in where a label has no room. */
  label: string | null;
  stale: boolean;
  /** For a screen reader. */
  description: string;
  x: number;
  y: number;
}

const LABEL_SIZE: Size = { width: 68, height: 44 };
const DOT_SIZE: Size = { width: 24, height: 24 };
/** Each pin is a native view, and a phone's map stutters with many hundreds. */
const MOST_LABELS = 40;
const MOST_PINS = 150;

export const sizeOf = ({ label }: Pick<Pin, 'label'>): Size => (label === null ? DOT_SIZE : LABEL_SIZE);

const fitsOn = ({ width, height }: Size, { x, y }: Pin): boolean =>
  Math.min(x, width - x) >= LABEL_SIZE.width / 2 && Math.min(y, height - y) >= LABEL_SIZE.height / 2;

function overlaps(a: Pin, b: Pin): boolean {
  const [one, other] = [sizeOf(a), sizeOf(b)];
  return (
    Math.abs(a.x - b.x) < (one.width + other.width) / 2 &&
    Math.abs(a.y - b.y) < (one.height + other.height) / 2
  );
}

/** By rank, so that one motorway price does not turn all others green. Equal prices share a band. */
function bandOf(mills: number, ascendingMills: number[]): PriceBand {
  const rank = ascendingMills.indexOf(mills) / ascendingMills.length;
  return rank < 1 / 3 ? 'LOW' : rank < 2 / 3 ? 'MIDDLE' : 'HIGH';
}

interface View {
  area: Area;
  size: Size;
  fuel: Fuel;
  nowMs: number;
}

/** The pins of the stations in view, none covering another. Labels go to the central one, then to the cheapest. */
export function layOutPins(stations: Station[], { area, size, fuel, nowMs }: View): Pin[] {
  const central = nearestFirst(stations, area.centre).slice(0, 1);
  const inView = [...new Set([...central, ...sortStations(stations, 'price', fuel, area.centre)])]
    .map((station) => ({ station, price: priceOf(station, fuel), ...project(station, area, size) }))
    .filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);
  const ascendingMills = inView
    .flatMap(({ price }) => (price ? [toThousandths(price.priceEurPerLitre)] : []))
    .sort((a, b) => a - b);

  const pins: Pin[] = [];
  const crowdedOut: Pin[] = [];
  const hasRoom = (pin: Pin): boolean => !pins.some((placed) => overlaps(pin, placed));
  for (const { price, ...place } of inView) {
    const label = formatPrice(price);
    const stale = price !== undefined && isStale(price, nowMs);
    const pin: Pin = {
      ...place,
      label,
      stale,
      band: price ? bandOf(toThousandths(price.priceEurPerLitre), ascendingMills) : 'NONE',
      description: `${place.station.name}, ${FUEL_NAMES[fuel]}: ${label}${stale ? ', stale' : ''}`,
    };
    if (pins.length < MOST_LABELS && fitsOn(size, pin) && hasRoom(pin)) pins.push(pin);
    else crowdedOut.push({ ...pin, label: null });
  }
  for (const dot of crowdedOut) if (pins.length < MOST_PINS && hasRoom(dot)) pins.push(dot);
  return pins;
}
