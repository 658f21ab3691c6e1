import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT, say } from './project.js';

/** npm writes this last, so an interrupted install has none. */
const INSTALLED = join(ROOT, 'node_modules/.package-lock.json');

const packagesIn = (lockFile) => JSON.parse(readFileSync(lockFile, 'utf8')).packages;

function isUpToDate() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json'))).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') ||
      optional ||
      devOptional ||
      (installed[path] && installed[path].version === version),
  );
}

export function installIfNeeded() {
  const isFresh = !existsSync(INSTALLED);
  if (!isFresh && isUpToDate()) return;
  say('Installing the packages…');
  npm([isFresh ? 'ci' : 'install', '--no-save', '--include=dev', '--no-audit', '--no-fund']);
}
