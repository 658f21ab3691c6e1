import { expect, test } from 'vitest';
import { audit } from './auditor';

const pump = (kind, facts = {}) => ({ kind, at: 20, stationId: 'st', pump: 1, sessionId: 's', ...facts });
const money = (kind, cents, facts = {}) => ({ kind, cents, at: 10, orderId: 'o1', customId: 's', ...facts });
const incident = (kind) => [{ kind, sessionId: 's', washId: null }];

const unlock = pump('unlock', { creditCents: 4000, heardAt: 20 });
const sale = (cents = 3250) => pump('sale', { cents, foreign: false });
const hold = money('hold', 4000);
const capture = (cents = 3250) =>
  money('capture', cents, { at: 30, releasedCents: Math.max(0, 4000 - cents) });
const voided = money('void', 4000, { at: 30 });
const receipt = { number: '1', sourceId: 's' };

const PAID = {
  stations: [unlock, sale(), pump('cleared')],
  paypal: [hold, capture()],
  receipts: [receipt],
  incidents: [],
};
const CANCELLED = { ...PAID, stations: [unlock, pump('lock')], paypal: [hold, voided], receipts: [] };
const UNPAID = { ...CANCELLED, stations: [unlock, sale()] };
const AT_TILL = { ...PAID, stations: [unlock, sale(), pump('paid-at-till')] };
const OVER_HOLD = { ...PAID, stations: [unlock, sale(4100), pump('cleared')], paypal: [hold, capture(4000)] };

test.each([
  ['a paid refuel', PAID],
  ['a cancel', CANCELLED],
  ['a mail sent twice', { ...PAID, receipts: [receipt, receipt] }],
  ['an unpaid sale that is an incident', { ...UNPAID, incidents: incident('CAPTURE_DECLINED') }],
  ['a refund of what the till took', { ...AT_TILL, paypal: [hold, capture(), money('refund', 3250)] }],
  ['a reported shortfall', { ...OVER_HOLD, incidents: incident('SALE_OVER_HOLD') }],
  ['a wash', { ...PAID, stations: [], paypal: [money('capture', 900)] }],
])('the auditor accepts %s', (_name, evidence) => {
  expect(audit(evidence)).toEqual([]);
});

test.each([
  ['HOLD_LEFT_BEHIND', { ...CANCELLED, paypal: [hold] }],
  ['HOLD_LEFT_BEHIND', { ...PAID, paypal: [hold, money('capture', 3250)] }],
  [
    'HOLD_LEFT_BEHIND',
    { ...PAID, paypal: [hold, money('hold-pending', 4000, { orderId: 'o2' }), capture()] },
  ],
  ['HOLD_ENDED_TWICE', { ...CANCELLED, paypal: [hold, voided, voided] }],
  ['CAPTURE_OVER_HOLD', { ...OVER_HOLD, paypal: [hold, capture(4100)] }],
  ['CHARGE_WITHOUT_SALE', { ...PAID, stations: CANCELLED.stations }],
  ['WRONG_AMOUNT', { ...PAID, paypal: [hold, capture(3251)] }],
  ['WRONG_AMOUNT', { ...PAID, paypal: [hold, capture(3249)] }],
  ['CHARGED_TWICE', { ...PAID, paypal: [hold, capture(), money('capture', 3250, { orderId: 'o2' })] }],
  ['KEPT_AFTER_TILL', AT_TILL],
  ['SALE_UNPAID', { ...UNPAID, incidents: incident('STATION_SILENT') }],
  ['SHORTFALL_UNREPORTED', OVER_HOLD],
  ['SALE_NOT_CLEARED', { ...PAID, stations: [unlock, sale()] }],
  ['FOREIGN_SALE_CLEARED', { ...CANCELLED, stations: [{ ...sale(), foreign: true }, pump('cleared')] }],
  ['RELEASE_WITHOUT_HOLD', { ...CANCELLED, paypal: [] }],
  ['RELEASE_WITHOUT_HOLD', { ...CANCELLED, paypal: [hold, { ...voided, at: 15 }] }],
  ['RELEASE_WITHOUT_HOLD', { ...CANCELLED, paypal: [money('hold', 2000), voided] }],
  ['FUELLED_TWICE', { ...PAID, stations: [...PAID.stations, unlock, sale(), pump('cleared')] }],
  ['PUMP_LEFT_OPEN', { ...CANCELLED, stations: [unlock] }],
  ['RECEIPT_COUNT', { ...PAID, receipts: [] }],
  ['RECEIPT_COUNT', { ...PAID, receipts: [receipt, { ...receipt, number: '2' }] }],
  ['RECEIPT_COUNT', { ...CANCELLED, receipts: [receipt] }],
  ['RECEIPT_NUMBER_REUSED', { ...PAID, receipts: [receipt, { ...receipt, sourceId: 'other' }] }],
])('the auditor finds %s (%#)', (rule, evidence) => {
  expect(audit(evidence).map((violation) => violation.rule)).toContain(rule);
});
