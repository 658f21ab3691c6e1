import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { until } from '../support/wait';
import { ON_POSTGRES, startWorld, type World } from '../support/world';

describe.runIf(ON_POSTGRES)('when PostgreSQL drops its connections', () => {
  let world: World;
  let admin: pg.Client;
  beforeAll(async () => {
    world = await startWorld({ settings: { LOG_LEVEL: 'silent', RATE_LIMIT_PER_MINUTE: '1000000' } });
    admin = new pg.Client(world.settings.DATABASE_URL);
    await admin.connect();
  });
  afterAll(() => admin.end().then(world.stop));

  const dropConnections = () =>
    admin.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);

  test('transactions under way fail, and the server carries on with its whole pool', async () => {
    const { api } = await world.signUp();
    const rename = async () => (await api.call('PATCH', '/me', { displayName: 'Anna' })).status;
    const statuses = new Set<number>();
    let dropping = true;
    const callers = Array.from({ length: 8 }, async () => {
      while (dropping) statuses.add(await rename());
    });
    for (let round = 0; round < 40; round++) await dropConnections().then(() => sleep(30));
    dropping = false;
    await Promise.all(callers);

    expect([...statuses].filter((status) => status !== 200)).toEqual([500]);
    await until(async () => (await rename()) === 200);
    // A stop waits for every connection that was borrowed.
    await world.server.restart();
  });

  test('a sign-out that went unheard still takes effect', async () => {
    const { api, user } = await world.signUp();
    await api.ok('GET', '/me');
    await admin.query('delete from tokens where user_id = $1', [user.id]);
    expect((await api.call('GET', '/me')).status).toBe(200);
    await dropConnections();
    await until(async () => (await api.call('GET', '/me')).status === 401);
  });
});
