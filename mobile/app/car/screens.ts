import { distanceM, type Fuel, FUEL_NAMES, FUELS, type Position, type Station } from '@petrol/contract';
import {
  addressOf,
  formatAge,
  formatDistance,
  formatPrice,
  isStale,
  openStatusOf,
  priceOf,
} from '@/rules/stations';

// The car's three screens as data. Android Auto's templates and the browser both draw from this, and it has
// no way to express a payment or a text field.

export const CAR_STATIONS = 6;

export interface CarData {
  /** Nearest first, and at most `CAR_STATIONS`. */
  stations: Station[];
  /** What they are near to: the car, or else the place last searched on the phone. */
  centre: Position | null;
  driver: Position | null;
  fuel: Fuel;
  nowMs: number;
  state: 'LOADING' | 'LIVE' | 'OFFLINE';
}

export const NOTHING_YET: CarData = {
  stations: [],
  centre: null,
  driver: null,
  fuel: 'E10',
  nowMs: 0,
  state: 'LOADING',
};

export interface CarRow {
  title: string;
  detail: string;
}

export interface CarStationScreen {
  title: string;
  rows: [CarRow, CarRow, CarRow, CarRow];
  action: { label: string; destination: Position };
}

export interface CarScreens {
  map: { heading: string; listLabel: string; data: CarData };
  list: { title: string; rows: (CarRow & { opens: CarStationScreen })[] };
  /** Why there are no stations, or that they may be out of date. */
  notice: string | null;
}

const joined = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

function priceText(station: Station, fuel: Fuel, nowMs: number): string {
  const price = priceOf(station, fuel);
  return `${formatPrice(price)}${price && isStale(price, nowMs) ? ' (stale)' : ''}`;
}

const whereabouts = (station: Station, { driver, state }: CarData): string =>
  joined(
    driver && formatDistance(distanceM(driver, station)),
    state === 'OFFLINE' ? 'Offline' : openStatusOf(station),
  );

function stationScreen(station: Station, data: CarData): CarStationScreen {
  const priceRow = (fuel: Fuel): CarRow => {
    const price = priceOf(station, fuel);
    return {
      title: FUEL_NAMES[fuel],
      detail: joined(priceText(station, fuel, data.nowMs), price && formatAge(price.updatedAt, data.nowMs)),
    };
  };
  const [e5, e10, diesel] = FUELS;
  return {
    title: station.name,
    rows: [
      { title: addressOf(station) || station.name, detail: whereabouts(station, data) },
      priceRow(e5),
      priceRow(e10),
      priceRow(diesel),
    ],
    action: { label: 'Navigate', destination: { lat: station.lat, lng: station.lng } },
  };
}

function noticeOf({ stations, centre, state }: CarData): string | null {
  if (stations.length > 0) return state === 'OFFLINE' ? 'Offline: prices as last seen' : null;
  if (state === 'LOADING') return 'Looking for stations…';
  if (!centre) return 'No position. When parked, allow location in Petrol Pay on your phone.';
  return state === 'OFFLINE' ? 'Offline: no stations to show' : 'No stations nearby';
}

export function describeCarScreens(data: CarData): CarScreens {
  return {
    map: { heading: FUEL_NAMES[data.fuel], listLabel: 'List', data },
    list: {
      title: 'Stations nearby',
      rows: data.stations.map((station) => ({
        title: station.name,
        detail: joined(
          `${FUEL_NAMES[data.fuel]} ${priceText(station, data.fuel, data.nowMs)}`,
          whereabouts(station, data),
        ),
        opens: stationScreen(station, data),
      })),
    },
    notice: noticeOf(data),
  };
}
