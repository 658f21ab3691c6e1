import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from './embedded';

// One folder for all: making a database takes seconds.
const folder = fs.mkdtempSync(join(tmpdir(), 'petrol-embedded-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

const sql = (text: string) => ({ name: text, text });

/** Another process that commits 1, 2, 3, … and prints each number once it is committed. */
async function startWriter() {
  const script = `
    import { openEmbedded } from ${JSON.stringify(new URL('./embedded.ts', import.meta.url).href)};
    const database = await openEmbedded(process.argv[1]);
    await database.query({ text: 'create table numbers (n int)' }, []);
    for (let n = 1; ; n++) {
      await database.query({ text: 'insert into numbers values ($1)' }, [n]);
      console.log(n);
    }`;
  const child = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script, folder], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const writer = { child, committed: 0 };
  createInterface(child.stdout).on('line', (line) => (writer.committed = Number(line)));
  await vi.waitUntil(() => writer.committed >= 20, { timeout: 100_000 });
  return writer;
}

test(
  'a second process is refused, and after kill -9 the next start has every commit',
  { timeout: 120_000 },
  async () => {
    const writer = await startWriter();
    await expect(openEmbedded(folder)).rejects.toThrow(/^DATA_DIR: .* is in use by another process/);

    writer.child.kill('SIGKILL');
    await once(writer.child, 'close');
    const database = await openEmbedded(folder);
    onTestFinished(() => database.close());
    const kept = await database.query(sql('select n from numbers where n <= $1'), [writer.committed]);
    expect(kept).toHaveLength(writer.committed);
  },
);

test('a commit syncs the write-ahead log before it returns', async () => {
  const database = await openEmbedded(folder);
  onTestFinished(() => database.close());
  await database.query(sql('create table synced (n int)'), []);

  const syncedFiles: number[] = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
    syncedFiles.push(fs.fstatSync(fd).ino);
    fsyncSync(fd);
  });
  onTestFinished(() => spy.mockRestore());
  await database.query(sql('insert into synced values (1)'), []);

  const [log] = await database.query<{ file: string }>(
    sql('select pg_walfile_name(pg_current_wal_lsn()) as file'),
    [],
  );
  expect(syncedFiles).toContain(fs.statSync(join(folder, 'database', 'pg_wal', log.file)).ino);
});
