import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './project.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|.*\.test\.tsx?)$/;

function filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(`${path}/${name}`));
}

/** Calls `make` unless the folder `output` was made from these very `sources`. Both are relative to the project. */
export async function makeIfStale(output, sources, make) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder))
    hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  const fingerprint = hash.digest('hex');

  const stamp = join(ROOT, output, '.made-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  await make(join(ROOT, output));
  writeFileSync(stamp, fingerprint);
}
