import type { Logger } from 'pino';
import { inBatches } from './station-store';

const GATHER_MS = 100;
const RETRY_MS = 2000;

/** Gathers the latest value of each key, and writes them in batches a moment later. */
export class WriteBehind<Value> {
  private readonly unwritten = new Map<string, Value>();
  private timer: NodeJS.Timeout | undefined;
  private writing = Promise.resolve();
  private closed = false;

  constructor(
    private readonly write: (batch: [string, Value][]) => Promise<void>,
    private readonly log: Logger,
  ) {}

  set(key: string, value: Value): void {
    this.unwritten.set(key, value);
    this.flushIn(GATHER_MS);
  }

  /** The value that the database does not have yet, if any. */
  get(key: string): Value | undefined {
    return this.unwritten.get(key);
  }

  close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    return this.flush();
  }

  private flushIn(ms: number): void {
    if (!this.closed) this.timer ??= setTimeout(() => void this.flush(), ms);
  }

  private flush(): Promise<void> {
    this.timer = undefined;
    this.writing = this.writing.then(async () => {
      try {
        for (const batch of inBatches([...this.unwritten])) {
          await this.write(batch);
          for (const [key, value] of batch) if (this.unwritten.get(key) === value) this.unwritten.delete(key);
        }
      } catch (err) {
        this.log.warn({ err }, 'Cannot store what stations reported');
        this.flushIn(RETRY_MS);
      }
    });
    return this.writing;
  }
}
