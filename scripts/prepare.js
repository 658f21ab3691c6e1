import { realpathSync } from 'node:fs';
import { buildAll } from './build-all.js';
import { ROOT } from './project.js';

// npm runs this when it makes the package, also from a git URL, and after each install in a checkout.
// Only the package needs the build.
const {
  npm_command: command,
  npm_config_global: isGlobal,
  npm_config_local_prefix: project = ROOT,
} = process.env;
const isOwnInstall =
  !['pack', 'publish'].includes(command) && !isGlobal && realpathSync(project) === realpathSync(ROOT);
if (!isOwnInstall) await buildAll();
