// npm runs this when it makes the package, and also after each install in a checkout, which needs no build.
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { buildAll } from './build-all.js';
import { ROOT } from './project.js';

const { env } = process;
const isThisProject = (path) => existsSync(path) && realpathSync(path) === realpathSync(ROOT);

/**
 * For a git URL, npm first installs inside a temporary clone. It passes `--global` on to that install, which
 * then links the clone where the package belongs, and the package would be deleted along with the clone.
 */
function takeBackLinkToClone() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const place = join(env.npm_config_global_prefix, modules, env.npm_package_name);
  if (!isThisProject(place) || !lstatSync(place).isSymbolicLink()) return;
  unlinkSync(place);
  mkdirSync(place);
}

const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
const isPacking = ['pack', 'publish'].includes(env.npm_command);
const isInstallInClone = Boolean(env._PACOTE_NO_PREPARE_);

if (isInstallInClone && isGlobal) takeBackLinkToClone();
else if (isPacking || isGlobal || !isThisProject(env.npm_config_local_prefix ?? ROOT)) await buildAll();
