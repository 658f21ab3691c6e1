import { distanceM, type Position, type Station } from '@petrol/contract';
import { inNamedTown, nearestFirst } from './stations';

/** What a map shows: its centre, and the distance from there to its nearer edge. */
export interface Area {
  centre: Position;
  radiusM: number;
}

export interface Size {
  width: number;
  height: number;
}

export const METRES_PER_DEGREE = 111_195;
export const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export const GERMANY: Area = { centre: { lat: 51.16, lng: 10.45 }, radiusM: 350_000 };
const SMALLEST_RADIUS_M = 1500;
const FRAMED_WITHIN_M = 40_000;
const FRAMED_STATIONS = 6;

/** Centred on a place, and wide enough for its nearest stations, in a city as in the country. */
export function frameAround(centre: Position, stations: Station[], count = FRAMED_STATIONS): Area {
  const distances = nearestFirst(stations, centre)
    .slice(0, count)
    .map((station) => distanceM(centre, station))
    .filter((metres) => metres <= FRAMED_WITHIN_M);
  return { centre, radiusM: Math.max(SMALLEST_RADIUS_M, (distances.at(-1) ?? 0) * 1.3) };
}

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** Where a search leads: to the town that it names, or else to its nearest match. */
export function frameMatches(matches: Station[]): Area | null {
  const [first] = matches;
  if (!first) return null;
  const town = inNamedTown(matches);
  if (town.length === 0) return frameAround({ lat: first.lat, lng: first.lng }, matches, 3);
  const centre = { lat: median(town.map(({ lat }) => lat)), lng: median(town.map(({ lng }) => lng)) };
  return frameAround(centre, town, Math.max(FRAMED_STATIONS, town.length * 0.8));
}

export const metresPerPoint = ({ radiusM }: Area, { width, height }: Size): number =>
  (2 * radiusM) / Math.min(width, height);

/** Where a position lies on a map of that size, in points from its top left. */
export function project({ lat, lng }: Position, area: Area, size: Size): { x: number; y: number } {
  const scale = metresPerPoint(area, size);
  return {
    x: size.width / 2 + ((lng - area.centre.lng) * metresPerDegreeEast(area.centre.lat)) / scale,
    y: size.height / 2 - ((lat - area.centre.lat) * METRES_PER_DEGREE) / scale,
  };
}

const RING_RADII_M = [100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000];

/** Round distances that suit the area, for a map without roads to give a sense of scale. */
export const ringsFor = ({ radiusM }: Area): number[] =>
  RING_RADII_M.filter((ring) => ring > radiusM / 4 && ring < radiusM * 3);
