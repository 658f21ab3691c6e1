import { Dice, PayPal } from '@petrol/stand-ins';
import type { PayPalTransport } from '../../server/payments/paypal/transport';
import { MemoryStore } from './memory-store';
import { DatabaseOutage, SimulatedProcess } from './process';
import { SimulatedStation } from './station';
import { SimulatedTime } from './time';
import { Weather } from './weather';

const PAYPAL_TIMEOUT_MS = 30_000;

/** One seed's world: one or two server processes, their database, three stations and PayPal. */
export class Stage {
  readonly time = new SimulatedTime();
  readonly store = new MemoryStore();
  readonly credentials = { clientId: 'simulation', clientSecret: 'simulation' };
  readonly dice: Dice;
  readonly weather: Weather;
  readonly paypal: PayPal;
  readonly processes: SimulatedProcess[] = [];
  readonly stations: SimulatedStation[];
  /** What went wrong that no ledger shows. */
  readonly faults: string[] = [];
  crashes = 0;
  pollMs = 250;
  paypalDownUntil = 0;
  private isSpared = false;

  constructor(seed: number) {
    this.dice = new Dice(seed);
    this.weather = new Weather(this.dice);
    this.paypal = new PayPal({
      ...this.credentials,
      clock: this.time,
      onCall: (call) => {
        const isDown = this.time.now() < this.paypalDownUntil;
        const fault = isDown
          ? { effect: 'hang' as const, applied: this.dice.chance(30) }
          : this.weather.paypalFault(call);
        this.paypal.faults.clear();
        if (fault && !this.isSpared) this.paypal.faults.add(fault);
      },
    });
    for (let count = this.dice.between(1, 2); count > 0; count -= 1)
      this.processes.push(new SimulatedProcess(this));
    this.stations = ['north', 'south', 'west'].map((id) => new SimulatedStation(id, this));
  }

  paypalTransport(carry: <Result>(call: () => Result) => Promise<Result>): PayPalTransport {
    return async ({ body, ...request }) => {
      const parsed: unknown = body && /^[[{]/.test(body) ? JSON.parse(body) : body;
      const reply = await carry(() => this.paypal.handle({ ...request, body: parsed }));
      if (reply.lost === 'hang') await this.time.sleep(PAYPAL_TIMEOUT_MS);
      if (reply.lost) throw new Error('No reply');
      return { status: reply.status, body: reply.body === undefined ? '' : JSON.stringify(reply.body) };
    };
  }

  /** For the calls that only set the scene. */
  withoutFaults<Result>(call: () => Result): Result {
    this.isSpared = true;
    const result = call();
    this.isSpared = false;
    return result;
  }

  socketHolder(stationId: string): SimulatedProcess | undefined {
    return this.processes.find((process) => process.forecourt.link(stationId));
  }

  replace(dead: SimulatedProcess): void {
    this.crashes += 1;
    this.processes.splice(this.processes.indexOf(dead), 1);
    this.time.after(this.dice.pick([200, 1000, 5000, 70_000]), () =>
      this.processes.push(new SimulatedProcess(this)),
    );
  }

  noteError(error: Error): void {
    if (!(error instanceof DatabaseOutage)) this.faults.push(`The server logged ${error.stack}`);
  }

  /** `LOCKPUMP` names no session, so no ledger can tell whose lock it was. */
  witnessCommand(stationId: string, text: string): void {
    const pump = /^\S+ LOCKPUMP (\d+)/.exec(text)?.[1];
    const holder = pump && this.store.holderOf(stationId, Number(pump));
    if (holder && holder.endedAt === null && !holder.cancel && !holder.dialogue.fuelSeen) {
      this.faults.push(`LOCKPUMP was sent to the pump of ${holder.id}, which had not asked for it`);
    }
  }
}
