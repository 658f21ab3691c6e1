import type { Logger } from 'pino';
import { type Clock, HOUR_MS } from '../clock';
import { startWorker, type Worker } from './worker';

/** Runs at the start and then hourly, in every process. For clearing out rows that have had their time. */
export function startChore(
  context: { clock: Clock; log: Logger },
  name: string,
  chore: (now: number) => Promise<unknown>,
): Worker {
  const claim = (now: number): Promise<never[]> => chore(now).then(() => []);
  return startWorker(context, { name, pollMs: HOUR_MS, capacity: 1, claim, run: () => Promise.resolve() });
}
