import type { ServerProcess } from '../support/server-process';

const LONGEST_WAIT_MS = 3000;

/** Kills a server just as something happens outside it, which is when it has work half done. */
export class Killer {
  private countdown = 0;
  private strike: (() => void) | undefined;

  /** Call at each PayPal call, station command and mail. */
  readonly notice = (): void => {
    if (--this.countdown === 0) this.strike?.();
  };

  /** Kills the victim at the `events`-th event from now, or after a while if it stays quiet, and starts it again. */
  async killAndRestart(victim: ServerProcess, events: number): Promise<void> {
    await new Promise<void>((resolve, reject) => {
      const strike = (): void => {
        clearTimeout(timer);
        this.strike = undefined;
        if (victim.running) resolve(victim.kill());
        else reject(new Error(`The server at ${victim.url} ended by itself`));
      };
      const timer = setTimeout(strike, LONGEST_WAIT_MS);
      this.countdown = events;
      this.strike = strike;
    });
    await victim.start();
  }
}
