import {
  distanceM,
  formatUnitPrice,
  type Fuel,
  type FuelPrice,
  type Position,
  PRICE_STALE_AFTER_MS,
  type Station,
  type StationSort,
} from '@petrol/contract';

export const priceOf = (station: Station, fuel: Fuel): FuelPrice | undefined =>
  station.prices.find((price) => price.fuel === fuel);

export const formatPrice = (price: FuelPrice | undefined): string =>
  price ? formatUnitPrice(price.priceEurPerLitre) : 'No price';

export const brandOf = ({ brand }: Station): string => brand || 'Independent';

export const addressOf = ({ street, postcode, city }: Station): string =>
  [street, `${postcode} ${city}`.trim()].filter(Boolean).join(', ');

export function formatDistance(metres: number): string {
  if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
  return `${(metres / 1000).toFixed(metres < 99_950 ? 1 : 0)} km`;
}

export const isStale = (price: FuelPrice, nowMs: number): boolean =>
  nowMs - Date.parse(price.updatedAt) > PRICE_STALE_AFTER_MS;

/** A phone's clock may run behind the server's, so a time in the future is "Just now". */
export function formatAge(time: string, nowMs: number): string {
  const minutes = Math.floor((nowMs - Date.parse(time)) / 60_000);
  if (minutes < 1) return 'Just now';
  if (minutes < 120) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}

/** A small move then asks nothing new, and the server learns no exact position. Two places are about a kilometre. */
export const roughly = ({ lat, lng }: Position, places = 2): Position => ({
  lat: Number(lat.toFixed(places)),
  lng: Number(lng.toFixed(places)),
});

export function nearestFirst(stations: Station[], from: Position): Station[] {
  return stations
    .map((station) => ({ station, metres: distanceM(from, station) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ station }) => station);
}

/** By price, the nearer of two equals comes first, and a station without the fuel comes last. */
export function sortStations(stations: Station[], sort: StationSort, fuel: Fuel, from: Position): Station[] {
  const byDistance = nearestFirst(stations, from);
  const price = (station: Station): number => priceOf(station, fuel)?.priceEurPerLitre ?? Number.MAX_VALUE;
  return sort === 'price' ? byDistance.sort((a, b) => price(a) - price(b)) : byDistance;
}

/**
 * The server lists a named town's stations before those in a street of that name, so they are the first
 * matches, and a good part of all. A brand's matches are spread over many towns, and give none.
 */
export function inNamedTown(matches: Station[]): Station[] {
  const town = matches.filter(({ city }) => city.toLowerCase() === matches[0]?.city.toLowerCase());
  return town.length * 4 >= matches.length ? town : [];
}

/** Keeps a named town ahead of the other matches, in either order. */
export function sortMatches(matches: Station[], sort: StationSort, fuel: Fuel, from: Position): Station[] {
  const town = new Set(inNamedTown(matches));
  return sortStations(matches, sort, fuel, from).sort((a, b) => Number(town.has(b)) - Number(town.has(a)));
}

/** Without its hours, a station is neither called open nor closed. */
export function openStatusOf({ isOpen, openingHours }: Station): 'Open' | 'Closed' | 'Hours unknown' {
  if (openingHours.length === 0) return 'Hours unknown';
  return isOpen ? 'Open' : 'Closed';
}
