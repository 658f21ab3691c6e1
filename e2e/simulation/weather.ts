import { type Behaviour, type Call, type Dice, type Effect, LIFELIKE } from '@petrol/stand-ins';

/** How often things go wrong. Each seed has its own mix, and in the calm that follows nothing does. */
export class Weather {
  isCalm = false;
  private readonly severity: Record<'line' | 'link' | 'paypal' | 'crash' | 'database' | 'pump', number>;

  constructor(private readonly dice: Dice) {
    const level = () => dice.pick([0, 0.3, 1, 1, 3]);
    this.severity = {
      line: level(),
      link: level(),
      paypal: level(),
      crash: level(),
      database: level(),
      pump: level(),
    };
  }

  strikes(what: keyof Weather['severity'], percent: number): boolean {
    return !this.isCalm && this.dice.chance(percent * this.severity[what]);
  }

  latencyMs(what: 'line' | 'paypal' | 'database'): number {
    return this.strikes(what, 0.005) ? this.dice.between(1000, 15_000) : this.dice.between(1, 40);
  }

  paypalFault({ operation }: Call): Effect | null {
    const { dice } = this;
    if (!this.strikes('paypal', 8)) return null;
    const applied = dice.chance(50);
    const mishap = dice.pick<Effect>([
      { effect: 'hang', applied },
      { effect: 'reset', applied },
      { effect: 'status', status: dice.pick([409, 429, 500, 503]), applied },
    ]);
    if (!['hold', 'charge', 'capture', 'refund'].includes(operation) || dice.chance(50)) return mishap;
    return dice.pick<Effect>([
      { effect: 'refuse' },
      { effect: 'deny' },
      { effect: 'only-created' },
      { effect: 'pending', forMs: dice.between(100, 60_000), thenDeclined: dice.chance(40) },
    ]);
  }

  pumpBehaviour(): Behaviour {
    const { dice } = this;
    const odd = <const Value>(usual: Value, ...others: Value[]): Value =>
      this.strikes('pump', 5) ? dice.pick(others) : usual;
    return {
      ...LIFELIKE,
      release: odd('confirm', 'refuse', 'ignore', 'mute'),
      releaseDelayMs: odd(0, dice.between(1, 10_000), dice.between(55_000, 90_000)),
      liftAfterMs: odd<number | null>(dice.between(0, 8000), null, dice.between(179_000, 181_000)),
      fill: odd({ cents: dice.between(1, 9000) }, { cents: 0 }),
      millilitresPerSecond: dice.pick([8000, 20_000, Infinity]),
      showsInUse: odd(true, false),
      flow: odd('steady', 'erratic', 'none'),
      lock: dice.chance(30) ? 'race' : odd('obey', 'ignore'),
      lateLock: dice.pick(['refuse', 'lenient']),
      noFuel: dice.pick(['lockedpump', 'lockedpump', 'zero-sale', 'zero-sale', 'nothing']),
      sale: odd('once', 'twice', 'differing'),
      saleDelayMs: odd(0, dice.between(1, 1500), dice.between(1500, 30_000)),
      overrunCents: odd(0, dice.between(1, 300)),
      clear: odd('accept', 'reject', 'paid-at-till', 'forget', 'ignore', 'mute'),
    };
  }
}
