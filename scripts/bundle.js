import { build } from 'esbuild';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT, RUN_TIME_DEPENDENCIES } from './project.js';

const FILE_BESIDE_MODULE = /new URL\(\s*'(\.\/[^']+)',\s*import\.meta\.url,?\s*\)/g;

/** Bundled CommonJS libraries still `require` Node's own modules. */
const PROVIDE_REQUIRE =
  "import { createRequire as requireFor } from 'node:module'; const require = requireFor(import.meta.url);";

/** A module finds its migrations or scripts beside itself, so they go beside the bundle. */
function copyFilesReadAtRunTime(sources, folder) {
  for (const source of sources.filter((path) => path.endsWith('.ts') && !path.includes('node_modules'))) {
    for (const [, name] of readFileSync(join(ROOT, source), 'utf8').matchAll(FILE_BESIDE_MODULE)) {
      if (existsSync(join(folder, name))) throw new Error(`${source}: the bundle already has a ${name}`);
      cpSync(join(ROOT, dirname(source), name), join(folder, name), { recursive: true });
    }
  }
}

export async function bundleCommand(folder) {
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: { 'petrol-pay': 'cli/main.ts' },
    outdir: folder,
    bundle: true,
    splitting: true,
    metafile: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(RUN_TIME_DEPENDENCIES),
    banner: { js: PROVIDE_REQUIRE },
  });
  copyFilesReadAtRunTime(Object.keys(metafile.inputs), folder);
}

export async function bundleDemoPage(folder) {
  await build({
    absWorkingDir: join(ROOT, 'stand-ins/demo/page'),
    entryPoints: ['index.html', 'main.ts', 'main.css'],
    loader: { '.html': 'copy' },
    outdir: folder,
    bundle: true,
    minify: true,
    format: 'esm',
  });
}
