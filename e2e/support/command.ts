import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './wait';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const FROM_SOURCE = ['--import', 'tsx', 'cli/main.ts'];
export const AS_BUILT = ['dist/petrol-pay.js'];

/** `petrol-pay` as a process of its own, with no settings but those given. */
export function startCommand(entry: string[], args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, [...entry, ...args], { cwd: ROOT, env });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return {
    ended,
    /** Waits until it has printed a match. */
    async printed(pattern: RegExp, timeoutMs = 100_000) {
      const find = () => pattern.exec(output.stdout + output.stderr);
      await until(() => find() ?? child.exitCode !== null, { timeoutMs });
      const match = find();
      if (!match) throw new Error(`It ended without printing ${pattern}:\n${output.stdout}${output.stderr}`);
      return match;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
