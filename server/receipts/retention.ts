import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { fromGermanWallTime, toGermanWallTime } from '../german-time';
import { startChore } from '../work/chore';
import type { Worker } from '../work/worker';
import { receipts } from './tables';

/** §14b UStG: eight years, counted from the end of the year of issue. */
const RETENTION_YEARS = 8;

/** Receipts issued before this have been kept for as long as the law asks. */
function retentionStart(now: number): number {
  const year = new Date(toGermanWallTime(now)).getUTCFullYear();
  return fromGermanWallTime(Date.UTC(year - RETENTION_YEARS, 0, 1));
}

export const startReceiptPurge = (context: Context): Worker =>
  startChore(context, 'purge of receipts', (now) =>
    context.database.orm.delete(receipts).where(lt(receipts.issuedAt, retentionStart(now))),
  );
