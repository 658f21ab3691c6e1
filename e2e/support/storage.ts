import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createDatabase } from './postgres';

// Below the engine's own folder, so that a new version of it gets a new template.
const CACHE = fileURLToPath(new URL('../../node_modules/@electric-sql/pglite/.cache', import.meta.url));
const TEMPLATE = join(CACHE, 'empty-database');

/** An empty place for a server's data, and the settings that belong to it. */
export interface Storage {
  settings: Record<string, string> & { OPERATOR_TOKEN: string };
  remove(): Promise<void>;
}

/** Making an embedded database takes seconds, and copying one a fraction of that. */
async function makeTemplateOnce(): Promise<void> {
  if (existsSync(TEMPLATE)) return;
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(join(CACHE, 'draft-'));
  const { PGlite } = await import('@electric-sql/pglite');
  await (await PGlite.create(draft)).close();
  // If this fails, another test file was quicker.
  await rename(draft, TEMPLATE).catch(() => rm(draft, { recursive: true }));
}

/** A new database on that PostgreSQL server or, without one, an embedded database in a temporary folder. */
export async function createStorage(postgresUrl: string | undefined): Promise<Storage> {
  const secrets = {
    SECRET_KEY: randomBytes(32).toString('hex'),
    OPERATOR_TOKEN: randomBytes(24).toString('hex'),
  };
  if (postgresUrl) {
    const { url, stop } = await createDatabase(postgresUrl);
    return { settings: { ...secrets, DATABASE_URL: url }, remove: stop };
  }
  await makeTemplateOnce();
  const folder = await mkdtemp(join(tmpdir(), 'petrol-data-'));
  await cp(TEMPLATE, join(folder, 'database'), { recursive: true });
  return { settings: { ...secrets, DATA_DIR: folder }, remove: () => rm(folder, { recursive: true }) };
}

export function listenSettings(port: number, publicUrl: string): Record<string, string> {
  const host = '127.0.0.1';
  const logLevel = process.env.LOG_LEVEL ?? 'error';
  return { HOST: host, PORT: String(port), PUBLIC_URL: publicUrl, TRUST_PROXY: host, LOG_LEVEL: logLevel };
}
