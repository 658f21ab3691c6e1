import { join } from 'node:path';
import { buildAll } from './build-all.js';
import { ROOT } from './project.js';

await buildAll();

process.env.DATA_DIR ||= join(ROOT, '.data');
process.argv.splice(2, 0, 'demo');
await import('../dist/petrol-pay.js');
