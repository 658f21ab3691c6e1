import { moneyStateSchema, tillStateSchema } from '@petrol/contract';
import { PAID, READY, SOLD } from '@/testing/refuel-samples';
import { stageOf } from './refuel-stage';
import { wordsFor } from './refuel-words';

test('"Paid. You can drive off" needs both the money and the station', () => {
  const saidPaid = moneyStateSchema.options.flatMap((state) =>
    tillStateSchema.options.flatMap((till) => {
      const payment = { ...SOLD.payment, state };
      const session = { ...SOLD, payment, till, stationConfirmed: till === 'CLEARED', secondsSinceSale: 60 };
      return wordsFor(session).title === 'Paid. You can drive off' ? [`${state} ${till}`] : [];
    }),
  );
  expect(saidPaid).toEqual(['CAPTURED CLEARED']);
});

const unconfirmed = { ...PAID, stationConfirmed: false, till: 'OPEN' };
const unpaid = (releasedCents) => ({
  ...SOLD,
  paymentPending: true,
  payment: { ...SOLD.payment, state: 'UNPAID', releasedCents },
});

test.each([
  ['captured, and the till has had 9 s', { ...unconfirmed, secondsSinceSale: 9 }, 'CHARGING'],
  ['captured, and the till has had 10 s', { ...unconfirmed, secondsSinceSale: 10 }, 'TILL_SILENT'],
  ['a slow capture that is just being cleared', { ...SOLD, secondsSinceSale: 10 }, 'CHARGING'],
  ['a slow capture and a silent till', { ...SOLD, secondsSinceSale: 14 }, 'TILL_SILENT'],
  [
    'a slow capture and an offline station',
    { ...SOLD, secondsSinceSale: 10, stationOnline: false },
    'TILL_SILENT',
  ],
  ['unpaid while its hold is being voided', unpaid(0), 'UNPAID'],
  ['unpaid while the driver is paying', unpaid(4000), 'PAYING'],
  [
    'out of time at an offline station',
    { ...READY, secondsLeft: 0, stationOnline: false },
    'CANCEL_WAITS_FOR_STATION',
  ],
])('%s', (_case, session, stage) => expect(stageOf(session)).toBe(stage));
