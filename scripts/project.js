// These scripts run before anything is installed, so they import nothing but Node itself.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** They hold native code or WebAssembly, or a thread loads them. Every other library is bundled. */
export const RUN_TIME_DEPENDENCIES = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8'),
).dependencies;

/** Standard output stays free for the command that asked for a build, such as `npm pack --json`. */
export function say(text) {
  console.error(text);
}

/** Runs npm in a folder, also from inside a global install. Its output is shown only if it fails. */
export function npm(args, { cwd = ROOT, env } = {}) {
  const outer = /^npm_config_(global|location|prefix|local_prefix|dry_run|json|workspaces?)$/i;
  const inherited = Object.entries(process.env).filter(([name]) => !outer.test(name));
  const { status, stdout, stderr, error } = spawnSync('npm', args, {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
    shell: process.platform === 'win32',
  });
  if (status === 0) return;
  say(error?.message ?? stdout + stderr);
  say(`\`npm ${args.join(' ')}\` failed.`);
  process.exit(1);
}
