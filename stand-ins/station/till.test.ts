import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { wallClock } from '../clock';
import { INSTANT, MANUAL } from './behaviour';
import { Till } from './till';

const SESSION = 'e2f74ef5-f427-4ae6-bdd3-70a96709992f';
const UNLOCK = `S1 UNLOCKPUMP 3 EUR 40.00 ${SESSION} app`;
const CLEAR = `S2 CLEAR 3 ${SESSION} ${SESSION} app`;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function signedInTill(options) {
  const clock = { ...wallClock, now: () => Date.now() };
  const till = new Till({ stationId: 'st', key: { accessKey: 'k', secret: 's' }, clock, ...options });
  const said = [];
  /** What the till has said since the last call, after hearing this line. */
  function hear(line) {
    if (line) till.receive(line);
    return said.splice(0);
  }
  function connect() {
    till.connect((line) => said.push(line));
    hear('* CAPABILITY FLOW');
    return hear('C0 OK');
  }
  connect();
  return { till, hear, connect };
}

test('a refuel is released, flows, is sold and is cleared once', () => {
  const { hear } = signedInTill({ behaviour: INSTANT });
  expect(hear(UNLOCK)).toEqual([
    'S1 OK',
    '* PUMP 3 free',
    '* PUMP 3 in-use',
    `* FLOW 3 ${SESSION} 18.17 32.50`,
    '* PUMP 3 locked',
    `* TRANSACTION 3 ${SESSION} open 0200 EUR 32.50 27.31 19.0 5.19 LTR 18.17 1.789`,
  ]);
  expect(hear(UNLOCK)[0]).toMatch(/^S1 ERR 412/);
  expect(hear(CLEAR)).toEqual(['S2 OK']);
  expect(hear(CLEAR)[0]).toMatch(/^S2 ERR 410/);
});

test.each([
  [15_000, 2684],
  [90_000, 4000],
])('a driver who wants %i ml pays %i cents, and the display never passes that', (millilitres, cents) => {
  const shown = [];
  const onChange = ({ meter }) => shown.push(meter?.cents ?? 0);
  const { till, hear } = signedInTill({ behaviour: { fill: { millilitres } }, onChange });
  hear(UNLOCK);
  vi.runAllTimers();
  expect(till.forecourt.listedSales()).toMatchObject([{ cents }]);
  expect(shown.length).toBeGreaterThan(10);
  expect(shown).toEqual(shown.toSorted((a, b) => a - b));
  expect(shown.at(-1)).toBe(cents);
});

test('a standard till pushes only while a subscription lasts', () => {
  const { till, hear } = signedInTill({ behaviour: MANUAL, standardOnly: true });
  expect(hear(UNLOCK)).toEqual(['S1 OK']);
  expect(hear('S2 PUMPSTATUS 3 301')[0]).toMatch(/^S2 ERR 416/);
  expect(hear('S3 PUMPSTATUS 3 30')).toEqual(['* PUMP 3 free', 'S3 OK']);
  till.forecourt.liftNozzle(3);
  expect(hear()).toEqual(['* PUMP 3 in-use']);
  vi.advanceTimersByTime(30_000);
  till.forecourt.returnNozzle(3);
  expect(hear()).toEqual([]);
});

test('LOCKEDPUMP is repeated on each connection until it is answered', () => {
  const { till, hear, connect } = signedInTill({ behaviour: MANUAL });
  hear(UNLOCK);
  till.disconnect();
  till.forecourt.abort(3);
  expect(connect()).toEqual([`C1 LOCKEDPUMP 3 ${SESSION} timeout`]);
  expect(connect()).toHaveLength(1);
  hear('C1 OK');
  expect(connect()).toEqual([]);
});

test.each([
  [UNLOCK.replace('40.00', '40,00'), 400],
  [UNLOCK.replace('app', 'dkv'), 403],
  [UNLOCK.replace('EUR', 'CHF'), 422],
  ['S1 LOCKPUMP 9', 404],
  ['S1 LOCKPUMP 3', 423],
  ['S1 DANCE', 405],
])('%s gets ERR %i', (line, code) => {
  expect(signedInTill().hear(line)).toEqual([expect.stringMatching(`^S1 ERR ${code} `)]);
});
