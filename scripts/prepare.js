// npm runs this when it makes the package, and also after each install in a checkout, which needs no build.
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildAll } from './build-all.js';
import { npm, ROOT, RUN_TIME_DEPENDENCIES } from './project.js';

const { env } = process;
const isThisProject = (path) => existsSync(path) && realpathSync(path) === realpathSync(ROOT);

/**
 * For a git URL, npm first installs inside a temporary clone. It passes `--global` on to that install, which
 * then puts a link to the clone in place of the package's folder, with the dependencies already unpacked there.
 */
function restorePackageFolder() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const place = join(env.npm_config_global_prefix, modules, env.npm_package_name);
  if (!isThisProject(place) || !lstatSync(place).isSymbolicLink()) return;
  unlinkSync(place);
  mkdirSync(place);
  writeFileSync(join(place, 'package.json'), JSON.stringify({ dependencies: RUN_TIME_DEPENDENCIES }));
  npm(['install', '--no-package-lock'], { cwd: place });
}

const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
const isPacking = ['pack', 'publish'].includes(env.npm_command);
const isInstallInClone = Boolean(env._PACOTE_NO_PREPARE_);

if (isInstallInClone && isGlobal) restorePackageFolder();
else if (isPacking || isGlobal || !isThisProject(env.npm_config_local_prefix ?? ROOT)) await buildAll();
