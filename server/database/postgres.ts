import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { type Database, MIGRATIONS, type Statement } from './database';
import { Listener } from './listener';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK = 7_381_001;

/** Processes that start together take turns, so that only the first migrates. */
async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

/** Drizzle's own transaction never gives its connection back if `begin` fails. */
function ormOn(pool: pg.Pool): Database['orm'] {
  const orm = drizzle(pool);
  orm.transaction = async (run, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(run, config);
    } finally {
      client.release();
    }
  };
  return orm;
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const connection = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new pg.Pool({ ...connection, max: POOL_SIZE, idleTimeoutMillis: 0 });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection broke'));
  // A borrowed connection that breaks fails its query. With no listener it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  await migrateAlone(pool);
  const listener = new Listener(connection, log);

  return {
    orm: ormOn(pool),
    query: async <Row>({ name, text }: Statement, values: unknown[]) =>
      (await pool.query({ name, text, values })).rows as Row[],
    async publish(channel, payload) {
      await pool.query('select pg_notify($1, $2)', [channel, payload]);
    },
    subscribe: (channel, subscriber) => listener.subscribe(channel, subscriber),
    async close() {
      await Promise.all([listener.close(), pool.end()]);
    },
  };
}
