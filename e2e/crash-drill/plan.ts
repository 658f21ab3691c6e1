import type { MoneyState, SessionStatus } from '@petrol/contract';
import { LIFELIKE, type Behaviour, type Dice, type Fault } from '@petrol/stand-ins';

/** What is to happen in one refuel, apart from the kills. */
export interface Plan {
  story: string;
  prepayCents: number;
  behaviour: Behaviour;
  faults: Fault[];
  cancels: boolean;
  /** How it ends when nothing is killed. */
  ending: `${SessionStatus} ${MoneyState}`;
}

type Twist = Pick<Plan, 'story' | 'ending'> & {
  behaviour?: Partial<Behaviour>;
  faults?: Fault[];
  cancels?: true;
};

const PAID = 'FINISHED CAPTURED';
const TWISTS: Twist[] = [
  { story: 'cancel', ending: 'CANCELLED VOIDED', cancels: true, behaviour: { liftAfterMs: null } },
  { story: 'cancel too late', ending: PAID, cancels: true, behaviour: { liftAfterMs: null, lock: 'race' } },
  { story: 'no fuel', ending: 'CANCELLED VOIDED', behaviour: { fill: { cents: 0 } } },
  { story: 'release refused', ending: 'FAILED VOIDED', behaviour: { release: 'refuse' } },
  { story: 'sale twice', ending: PAID, behaviour: { sale: 'twice' } },
  { story: 'sale over the hold', ending: PAID, behaviour: { overrunCents: 50 } },
  { story: 'paid at the till', ending: 'FINISHED REFUNDED', behaviour: { clear: 'paid-at-till' } },
  { story: 'capture declined', ending: PAID, faults: [{ operation: 'capture', effect: 'refuse' }] },
  {
    story: 'capture pending',
    ending: PAID,
    faults: [{ operation: 'capture', effect: 'pending', forMs: 1500 }],
  },
  {
    story: 'hold reply lost',
    ending: PAID,
    faults: [{ operation: 'hold', effect: 'reset', applied: true, times: 1 }],
  },
  {
    story: 'capture reply lost',
    ending: PAID,
    faults: [{ operation: 'capture', effect: 'reset', applied: true, times: 1 }],
  },
];

export function drawPlan(dice: Dice): Plan {
  const twist: Twist = dice.chance(45) ? dice.pick(TWISTS) : { story: 'plain', ending: PAID };
  return {
    faults: [],
    cancels: false,
    ...twist,
    prepayCents: dice.between(5, 150) * 100,
    behaviour: {
      ...LIFELIKE,
      releaseDelayMs: dice.between(0, 200),
      liftAfterMs: dice.between(0, 500),
      fill: { millilitres: dice.between(100, 7000) * 10 },
      millilitresPerSecond: dice.pick([60_000, Infinity]),
      saleDelayMs: dice.between(0, 100),
      ...twist.behaviour,
    },
  };
}
