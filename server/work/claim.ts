import { getTableName } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { toIso } from '../clock';
import type { JsonRow } from '../database/columns';
import type { Database } from '../database/database';
import type { DueWork } from './worker';

/** Claims the rows of a table with an `id` by moving their due time to the end of a lease. */
export function claimDueRows(
  database: Database,
  dueAt: PgColumn,
  leaseMs: number,
): DueWork<JsonRow>['claim'] {
  const table = getTableName(dueAt.table);
  const statement = {
    name: `claim-${table}-${dueAt.name}`,
    text: `
      update ${table} set ${dueAt.name} = $2
      where id = any (array(
        select id from ${table} where ${dueAt.name} <= $1 order by ${dueAt.name} limit $3 for update skip locked))
      returning to_json(${table}) as row`,
  };
  return async (now, limit) => {
    const claimed = await database.query<{ row: JsonRow }>(statement, [
      toIso(now),
      toIso(now + leaseMs),
      limit,
    ]);
    return claimed.map(({ row }) => row);
  };
}
