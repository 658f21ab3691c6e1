import { readSettings } from '@petrol/server';
import { openDatabase } from '../../server/database/open';
import { createLog } from '../../server/log';
import type { World } from './world';

export type Tables = Record<string, Record<string, unknown>[]>;

/** Every row of every table. The server is stopped meanwhile: the embedded database admits one process. */
export async function readTables(world: World): Promise<Tables> {
  await world.server.stop();
  const database = await openDatabase(readSettings(world.settings).database, createLog('silent'));
  const select = async <Value>(text: string): Promise<Value[]> =>
    (await database.query<{ value: Value }>({ name: '', text }, [])).map(({ value }) => value);
  try {
    const tables: Tables = {};
    for (const name of await select<string>(
      `select tablename as value from pg_tables where schemaname = 'public'`,
    )) {
      tables[name] = await select(`select to_jsonb(t) as value from ${name} t order by 1`);
    }
    return tables;
  } finally {
    await database.close();
    await world.server.start();
  }
}
