import type { Fuel, Position, SiteRequest } from '@petrol/contract';
import { Dice } from '../../dice';
import { moved } from './moved';
import { BERLIN, BRANDS, STREETS, type Town, TOWNS } from './places';

/** Days are a bit mask, with Monday as 1, as in the operator's station file. */
export interface OpeningRule {
  days: number;
  opens: string;
  closes: string;
}

export interface MadeUpStation extends Position {
  id: string;
  brand: string;
  name: string;
  street: string;
  houseNumber: string;
  postcode: string;
  city: string;
  hours: readonly OpeningRule[];
  pumpCount: number;
  priceMills: Record<Fuel, number>;
  site: SiteRequest;
}

const ALWAYS_OPEN: readonly OpeningRule[] = [{ days: 255, opens: '00:00', closes: '00:00' }];
const HOURS: readonly (readonly OpeningRule[])[] = [
  ALWAYS_OPEN,
  ALWAYS_OPEN,
  ALWAYS_OPEN,
  [{ days: 255, opens: '05:00', closes: '01:00' }],
  [
    { days: 31, opens: '06:00', closes: '22:00' },
    { days: 224, opens: '07:00', closes: '21:00' },
  ],
];

const WASHES = [
  { name: 'Quick wash', priceCents: 790, validityDays: 30 },
  { name: 'Wash and wax', priceCents: 1190, validityDays: 30 },
  { name: 'Full care with underbody', priceCents: 1690, validityDays: 90 },
];

const TYPICAL_E10_MILLS = 1789;
const TOWN_BY_SHARE = TOWNS.flatMap((town) => Array<Town>(Math.ceil(town.size / 50)).fill(town));

function pricesAround(e10Mills: number, dieselGapCents: number): Record<Fuel, number> {
  return { E5: e10Mills + 60, E10: e10Mills, DIESEL: e10Mills - dieselGapCents * 10 };
}

function makeStation(dice: Dice, town: Town, brand: string): MadeUpStation {
  const street = dice.pick(STREETS);
  const houseNumber = String(dice.between(1, 180));
  const reachM = Math.round(180 * Math.sqrt(town.size));
  return {
    id: dice.uuid(),
    brand,
    name: `${brand} ${street}`,
    street,
    houseNumber,
    postcode: town.postcode,
    city: town.name,
    // None is near the town's centre, so that the first station stands there alone.
    ...moved(town, dice.between(700, reachM), dice.between(0, 359)),
    hours: dice.pick(HOURS),
    pumpCount: 2 * dice.between(2, 6),
    priceMills: pricesAround(TYPICAL_E10_MILLS + 10 * dice.between(-7, 9), dice.between(8, 14)),
    site: {
      seller: {
        name: `${brand} Tankstellen GmbH`,
        address: `${street} ${houseNumber}, ${town.postcode} ${town.name}`,
      },
      washProgrammes: dice.between(1, 5) <= 2 ? WASHES.slice(0, dice.between(2, 3)) : [],
    },
  };
}

/** The same seed gives the same stations. The first is in the middle of Berlin, always open, and has a wash. */
export function generateNetwork({
  seed,
  count,
}: {
  seed: number;
  count: number;
}): [MadeUpStation, ...MadeUpStation[]] {
  const dice = new Dice(seed);
  const first = makeStation(dice, BERLIN, dice.pick(BRANDS));
  return [
    {
      ...first,
      lat: BERLIN.lat,
      lng: BERLIN.lng,
      hours: ALWAYS_OPEN,
      pumpCount: 6,
      priceMills: pricesAround(TYPICAL_E10_MILLS, 11),
      site: { ...first.site, washProgrammes: WASHES },
    },
    ...Array.from({ length: count - 1 }, () =>
      makeStation(dice, dice.pick(TOWN_BY_SHARE), dice.pick(BRANDS)),
    ),
  ];
}
