import { Till } from '@petrol/stand-ins';
import type { Stage } from './stage';

/** A line's longest way to a station: the slowest save before it, and the slowest wire. */
export const LINE_DELAY_MS = 31_000;
export const PUMPS = 6;
const PUMP_TIMEOUT_MS = 290_000;

/** A till and its wire, on which lines are lost, repeated and late, but never out of order. */
export class SimulatedStation {
  readonly till: Till;
  /** Sales that the till has reported with two amounts. If the true one is lost, no one can bill it. */
  readonly misreported = new Set<string>();
  private hangUp: (() => void) | null = null;
  private offlineUntil = 0;
  private readonly unlockingUntil = new Map<string, number>();
  /** The protocol's channel is reliable, so a listing that is answered is whole. Anything else may be lost. */
  private isListing = false;

  constructor(
    readonly id: string,
    private readonly stage: Stage,
  ) {
    const key = { accessKey: id, secret: 'secret' };
    this.till = new Till({
      stationId: id,
      key,
      clock: stage.time,
      pumpCount: PUMPS,
      standardOnly: stage.dice.chance(40),
    });
    this.dial();
  }

  goOffline(ms: number): void {
    this.offlineUntil = this.stage.time.now() + ms;
    this.hangUp?.();
  }

  private mayLose(line: string): boolean {
    const [, pump, id = ''] = /^\* TRANSACTION (\d+) (\S+)/.exec(line) ?? [];
    if (pump && this.till.forecourt.behaviourOf(Number(pump)).sale === 'differing') this.misreported.add(id);
    return this.till.online && !this.isListing && !this.misreported.has(id);
  }

  private hear(line: string): void {
    const [tag, method = '', pump, , , sessionId = ''] = line.split(' ');
    if (method === 'UNLOCKPUMP') {
      // A slow till does not queue one session's unlock twice.
      const now = this.stage.time.now();
      if (now < (this.unlockingUntil.get(sessionId) ?? 0))
        return this.till.say(`${tag} ERR 412 Already unlocking`);
      if (this.unlockingUntil.has(sessionId)) this.till.forecourt.behave({ releaseDelayMs: 0 }, Number(pump));
      const { releaseDelayMs } = this.till.forecourt.behaviourOf(Number(pump));
      this.unlockingUntil.set(sessionId, now + 1 + releaseDelayMs);
      if (releaseDelayMs > 0) this.timeOutLater(Number(pump), sessionId);
    }
    this.isListing = ['PRODUCTS', 'PRICES', 'PUMPS', 'PUMPSTATUS', 'TRANSACTIONS'].includes(method);
    this.till.receive(line);
    this.isListing = false;
  }

  /** If a late release's confirmation is lost too, nothing tells the server whose it is. Only the pump's timeout ends it. */
  private timeOutLater(pump: number, sessionId: string): void {
    const { forecourt } = this.till;
    this.stage.time.after(PUMP_TIMEOUT_MS, () => {
      if (forecourt.pumps[pump - 1]?.release?.sessionId === sessionId) forecourt.abort(pump);
    });
  }

  private dial(): void {
    const { time, dice, weather, processes } = this.stage;
    const redial = () =>
      time.after(Math.max(dice.between(10, 2000), this.offlineUntil - time.now()), () => this.dial());
    if (processes.length === 0 || time.now() < this.offlineUntil) return void redial();

    const process = dice.pick(processes);
    let isUp = true;
    const hangUp = (): void => {
      if (!isUp) return;
      isUp = false;
      forget();
      this.till.disconnect();
      // Sometimes the server never hears that the socket has gone.
      if (!weather.strikes('link', 15))
        time.after(dice.between(1, 50), () => process.isAlive && channel.close());
      redial();
    };
    const forget = process.whenDead(() => time.after(dice.between(0, 50), hangUp));
    const wire = (deliver: (line: string) => void) => {
      let lastAt = 0;
      return (line: string): void => {
        if (!isUp || (this.mayLose(line) && weather.strikes('line', 0.4))) return;
        if (weather.strikes('link', 0.1))
          return this.goOffline(dice.pick([0, 0, 0, 20_000, 90_000, 700_000]));
        lastAt = Math.max(lastAt, time.now() + weather.latencyMs('line'));
        // A second sign-in or unlock under one tag would be refused, which makes the till contradict itself.
        const times = weather.strikes('line', 0.5) && !/PLAINAUTH|UNLOCKPUMP/.test(line) ? 2 : 1;
        time.after(lastAt - time.now(), () => {
          for (let count = 0; count < times; count += 1) if (isUp) deliver(line);
        });
      };
    };

    const toTill = wire((line) => this.hear(line));
    const channel = process.forecourt.accept({
      send: (text) => {
        if (!process.survives()) return;
        if (isUp) this.stage.witnessCommand(this.id, text);
        toTill(text.trimEnd());
      },
      close: () => void time.after(dice.between(1, 50), hangUp),
    });
    this.hangUp = hangUp;
    this.till.connect(wire((line) => process.isAlive && channel.receive(Buffer.from(`${line}\r\n`), true)));
  }
}
