import { expect, test } from 'vitest';
import { REFUELS_A_SEED, simulate } from './simulate';

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 68])('the money is right under seed %i', async (seed) => {
  const run = await simulate(seed);
  expect(run.violations, `Replay with: npm run simulate -- --seed ${seed} --refuels 1`).toEqual([]);
  expect(run.refuels).toBeGreaterThanOrEqual(REFUELS_A_SEED);
  expect(run.tally.get('FINISHED CAPTURED')).toBeGreaterThan(0);
});

test('a seed plays out the same way twice', async () => {
  const [first, second] = [await simulate(99), await simulate(99)];
  expect([...second.tally]).toEqual([...first.tally]);
  expect(second.crashes).toBe(first.crashes);
});
