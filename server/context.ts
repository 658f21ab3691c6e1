import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Settings } from './settings';

/** What every subject of the server is built from. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Logger;
  database: Database;
}
