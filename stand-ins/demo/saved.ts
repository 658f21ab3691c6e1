import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** A value that the demo keeps between runs, as a JSON file that only its owner can read. */
export class Saved<Value> {
  readonly path: string;

  constructor(folder: string, name: string) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    this.path = join(folder, `${name}.json`);
  }

  read(): Value | undefined {
    if (!existsSync(this.path)) return undefined;
    try {
      return JSON.parse(readFileSync(this.path, 'utf8')) as Value;
    } catch (error) {
      throw new Error(`Cannot read ${this.path} (${String(error)}). Delete its folder to start afresh.`);
    }
  }

  /** Moved into place, so that a stop at any moment leaves the old value or the new one. */
  write(value: Value): Value {
    const draft = `${this.path}.new`;
    writeFileSync(draft, JSON.stringify(value), { mode: 0o600 });
    renameSync(draft, this.path);
    return value;
  }
}
