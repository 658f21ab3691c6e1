import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from './geo';
import { formatLitres, formatUnitPrice, fromDecimal, fuelCostCents, splitVat, toDecimal } from './money';

test('€32.50 gross holds €5.19 of VAT', () => {
  expect(splitVat(3250)).toEqual({ vatCents: 519, netCents: 2731 });
});

test('15.00 l at €1.789 cost €26.84', () => {
  expect(fuelCostCents(15_000, 1789)).toBe(2684);
});

test('a unit price keeps all three decimals', () => {
  expect([1.079, 1.72].map(formatUnitPrice)).toEqual(['€1.079', '€1.720']);
});

test('litres show a third decimal only if the pump gave one', () => {
  expect([15, 18.17, 18.175].map(formatLitres)).toEqual(['15.00 l', '18.17 l', '18.175 l']);
});

test.each([
  ['26.835', 2684],
  ['32.5', 3250],
  ['40', 4000],
  ['32,50', null],
  ['1e3', null],
  ['', null],
])('"%s" is %s cents', (text, cents) => {
  expect(fromDecimal(text, 2)).toBe(cents);
});

test('a decimal reads back as the units that it was written from', () => {
  const units = fc.integer({ min: -99_999_999, max: 99_999_999 });
  const roundTrips = (count: number, places: number) =>
    fromDecimal(toDecimal(count, places), places) === count;
  fc.assert(fc.property(units, fc.constantFrom(2, 3), roundTrips), { seed: 1 });
});

test('a hundredth of a degree north is 1,112 m', () => {
  expect(distanceM({ lat: 52.52, lng: 13.405 }, { lat: 52.53, lng: 13.405 })).toBe(1112);
});
