import { type ImportResult, importResultSchema } from '@petrol/contract';
import { readFile } from 'node:fs/promises';
import type { OperatorApi } from './operator-api';
import { counted, printJson, printLine, Progress } from './terminal';

const REASONS_SHOWN = 20;
const LINES_SHOWN = 20;

function printSkipped(skipped: ImportResult['skipped']): void {
  const linesByReason = new Map<string, number[]>();
  for (const { line, reason } of skipped) {
    const lines = linesByReason.get(reason) ?? [];
    lines.push(line);
    linesByReason.set(reason, lines);
  }
  const commonestFirst = [...linesByReason].sort(([, a], [, b]) => b.length - a.length);

  let shown = 0;
  for (const [reason, lines] of commonestFirst.slice(0, REASONS_SHOWN)) {
    const more = lines.length > LINES_SHOWN ? ` and ${lines.length - LINES_SHOWN} more` : '';
    printLine(
      `  ${reason}: line${lines.length > 1 ? 's' : ''} ${lines.slice(0, LINES_SHOWN).join(', ')}${more}`,
    );
    shown += Math.min(lines.length, LINES_SHOWN);
  }
  if (shown < skipped.length) printLine('Add --json to list every skipped row. Importing again is safe.');
}

export async function importFile(
  api: OperatorApi,
  kind: 'stations' | 'prices',
  path: string,
  { json, charset, anywhere }: { json?: boolean; charset?: string; anywhere?: boolean },
): Promise<void> {
  const data = await readFile(path).catch((error: Error) => {
    throw new Error(`Cannot read ${path}: ${error.message}`);
  });

  const progress = new Progress();
  const startedAt = Date.now();
  let sent = 0;
  const showProgress = (): void => {
    if (sent < data.length) progress.show(`Sending ${path}…`, `${Math.floor((100 * sent) / data.length)}%`);
    else progress.show('Importing…', `${Math.round((Date.now() - startedAt) / 1000)} s`);
  };
  showProgress();
  const ticker = setInterval(showProgress, 200);

  const result = await api
    .json(importResultSchema, {
      method: 'POST',
      url: `/${kind}`,
      params: { anywhere },
      headers: { 'content-type': charset ? `text/csv; charset=${charset}` : 'text/csv' },
      data,
      onUploadProgress: ({ loaded }) => (sent = loaded),
    })
    .catch((error: Error) => {
      // The server's advice names an HTTP header.
      if (!charset && error.message.includes('charset'))
        error.message += '\nHere that is --charset windows-1252.';
      throw error;
    })
    .finally(() => {
      clearInterval(ticker);
      progress.clear();
    });

  if (json) printJson(result);
  else {
    printLine(
      `Imported ${counted(result.imported, 'row')} and skipped ${result.skipped.length.toLocaleString('en')}.`,
    );
    printSkipped(result.skipped);
  }
  if (result.imported === 0 && result.skipped.length > 0) process.exitCode = 1;
}
