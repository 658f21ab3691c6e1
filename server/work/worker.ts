import type { Logger } from 'pino';
import type { Clock } from '../clock';

export interface DueWork<Item> {
  name: string;
  /** How often to look without being woken: for deadlines, and for what a dead process left. */
  pollMs: number;
  /** How many items may be under way at once. */
  capacity: number;
  /** Leases up to `limit` rows whose time has come. An unfinished one is due again when its lease ends. */
  claim(now: number, limit: number): Promise<Item[]>;
  run(item: Item): Promise<void>;
}

export interface Worker {
  /** Call after committing a row that is due now. */
  wake(): void;
  /** Claims nothing more, and waits for what is under way. */
  stop(): Promise<void>;
}

/** Carries out rows that have a due time, so that work outlives a crash. */
export function startWorker<Item>(
  { clock, log }: { clock: Clock; log: Logger },
  work: DueWork<Item>,
): Worker {
  const running = new Set<Promise<void>>();
  let claiming: Promise<void> | null = null;
  let moreIsDue = false;
  let stopped = false;
  let cancelPoll = (): void => {};

  const report = (err: unknown): void => log.error({ err, work: work.name }, 'Due work failed');

  function start(item: Item): void {
    const run = work
      .run(item)
      .catch(report)
      .finally(() => {
        running.delete(run);
        if (moreIsDue) wake();
      });
    running.add(run);
  }

  async function claim(room: number): Promise<void> {
    const items = await work.claim(clock.now(), room);
    if (items.length === room) moreIsDue = true;
    items.forEach(start);
  }

  function wake(): void {
    moreIsDue = true;
    const room = work.capacity - running.size;
    if (stopped || claiming || room === 0) return;
    moreIsDue = false;
    cancelPoll();
    cancelPoll = clock.after(work.pollMs, wake);
    claiming = claim(room)
      .catch(report)
      .finally(() => {
        claiming = null;
        if (moreIsDue) wake();
      });
  }

  wake();
  return {
    wake,
    async stop() {
      stopped = true;
      cancelPoll();
      await claiming;
      await Promise.all(running);
    },
  };
}
