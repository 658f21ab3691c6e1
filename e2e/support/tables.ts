import { readSettings } from '@petrol/server';
import type { Database } from '../../server/database/database';
import { openDatabase } from '../../server/database/open';
import { createLog } from '../../server/log';
import type { World } from './world';

export type Tables = Record<string, Record<string, unknown>[]>;

/** The server is stopped meanwhile: the embedded database admits one process. */
export async function withDatabase<Result>(world: World, use: (database: Database) => Promise<Result>) {
  await world.server.stop();
  const database = await openDatabase(readSettings(world.settings).database, createLog('silent'));
  try {
    return await use(database);
  } finally {
    await database.close();
    await world.server.start();
  }
}

/** Every row of every table. */
export const readTables = (world: World): Promise<Tables> =>
  withDatabase(world, async (database) => {
    const select = async <Value>(text: string): Promise<Value[]> =>
      (await database.query<{ value: Value }>({ name: '', text }, [])).map(({ value }) => value);
    const names = await select<string>(
      `select tablename as value from pg_tables where schemaname = 'public'`,
    );
    const tables: Tables = {};
    for (const name of names)
      tables[name] = await select(`select to_jsonb(t) as value from ${name} t order by 1`);
    return tables;
  });
