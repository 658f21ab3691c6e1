import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The app as `npm run build` exported it, unless `WEB_BUILD_DIR` names another folder. */
export const WEB_BUILD_DIR = resolve(
  process.env.WEB_BUILD_DIR ?? fileURLToPath(new URL('../../../mobile/dist/web', import.meta.url)),
);
