import { setTimeout as sleep } from 'node:timers/promises';

export interface WaitOptions {
  timeoutMs?: number;
  /** Runs after each failed try. */
  between?: () => void;
}

/** Tries `check` until it neither throws nor gives false, null or undefined, and returns what it gave. */
export async function until<Result>(
  check: () => Result | Promise<Result>,
  { timeoutMs = 20_000, between }: WaitOptions = {},
): Promise<Exclude<NonNullable<Result>, false>> {
  const deadline = Date.now() + timeoutMs;
  for (let pauseMs = 10; ; pauseMs = Math.min(200, pauseMs * 1.5)) {
    let failure: unknown;
    try {
      const result = await check();
      if (result !== false && result !== null && result !== undefined) {
        return result as Exclude<NonNullable<Result>, false>;
      }
      failure = new Error(`Never came true: ${check.toString()}`);
    } catch (error) {
      failure = error;
    }
    if (Date.now() > deadline) throw failure;
    between?.();
    await sleep(pauseMs);
  }
}
