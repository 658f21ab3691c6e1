import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const MOBILE_DIR = fileURLToPath(new URL('../../../mobile', import.meta.url));

export const WEB_BUILD_DIR = resolve(process.env.WEB_BUILD_DIR ?? `${MOBILE_DIR}/dist/web`);

/** Exports the app for the browser, unless `WEB_BUILD_DIR` names a finished build. Vitest runs it once. */
export function setup(): void {
  if (process.env.WEB_BUILD_DIR) return;
  execFileSync('npm', ['run', '--silent', 'export:web'], {
    cwd: MOBILE_DIR,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    shell: process.platform === 'win32',
  });
}
