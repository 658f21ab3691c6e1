import { distanceM, REFUEL_RADIUS_M, siteRequestSchema } from '@petrol/contract';
import { expect, test } from 'vitest';
import { generateNetwork } from './generate';

const network = generateNetwork({ seed: 1, count: 1560 });

test('a seed always gives the same network, and another seed another', () => {
  expect(generateNetwork({ seed: 1, count: 1560 })).toEqual(network);
  expect(generateNetwork({ seed: 2, count: 1560 })[1]).not.toEqual(network[1]);
});

test('it has 29 brands, and every station has its own id and a valid site', () => {
  expect(new Set(network.map(({ brand }) => brand)).size).toBe(29);
  expect(new Set(network.map(({ id }) => id)).size).toBe(1560);
  expect(network.filter(({ site }) => !siteRequestSchema.safeParse(site).success)).toEqual([]);
});

test('the first station has a wash and no neighbour within reach of a refuel', () => {
  const [first, ...others] = network;
  expect(first.site.washProgrammes).toHaveLength(3);
  expect(Math.min(...others.map((other) => distanceM(first, other)))).toBeGreaterThan(2 * REFUEL_RADIUS_M);
});
