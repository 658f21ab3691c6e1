import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { installIfNeeded } from './install.js';
import { npm, ROOT, say } from './project.js';
import { makeIfStale } from './stale.js';

const WEB_BUILD = 'mobile/dist/web';
const SHARED = ['contract', 'package-lock.json'];

/** Installs and builds what is missing or stale. `dist/` then holds all that the package ships. */
export async function buildAll() {
  installIfNeeded();

  await makeIfStale(WEB_BUILD, ['mobile', ...SHARED], () => {
    say('Building the app for the browser…');
    const env = { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    // With no address of its own, the app calls the origin that serves it.
    npm(['run', 'export:web', '-w', 'mobile'], {
      env: { ...env, EXPO_PUBLIC_API_URL: '', EXPO_NO_DOTENV: '1' },
    });
  });

  const sources = [
    'cli',
    'server',
    'stand-ins',
    'scripts',
    'package.json',
    `${WEB_BUILD}/.made-from`,
    ...SHARED,
  ];
  await makeIfStale('dist', sources, async (dist) => {
    say('Building the server and the demo…');
    const { bundleCommand, bundleDemoPage } = await import('./bundle.js');
    rmSync(dist, { recursive: true, force: true });
    await Promise.all([bundleCommand(dist), bundleDemoPage(join(dist, 'page'))]);
    cpSync(join(ROOT, WEB_BUILD), join(dist, 'app'), { recursive: true });
  });
}
