import { lte } from 'drizzle-orm';
import { HOUR_MS } from '../clock';
import type { Context } from '../context';
import { startWorker, type Worker } from '../work/worker';
import { attempts, passwordResets, tokens } from './tables';

/** Expired rows count for nothing already. This only keeps them from piling up. */
export function startPurge(context: Context): Worker {
  return startWorker<never>(context, {
    name: 'purge of expired tokens',
    pollMs: HOUR_MS,
    capacity: 1,
    async claim(now) {
      for (const table of [tokens, passwordResets, attempts]) {
        await context.database.orm.delete(table).where(lte(table.expiresAt, now));
      }
      return [];
    },
    run: () => Promise.resolve(),
  });
}
