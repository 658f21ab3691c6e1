import { counted, type ImportResult, importResultSchema } from '@petrol/contract';
import { readFile } from 'node:fs/promises';
import type { OperatorApi } from './operator-api';
import { printJson, printLine, printQuoted, Progress } from './terminal';

const KINDS_SHOWN = 20;
const LINES_SHOWN = 20;

/** Reasons that differ only in an id or a figure are one kind, shown by its first row. */
function printSkipped(skipped: ImportResult['skipped']): void {
  const kinds = new Map<string, { reason: string; lines: number[] }>();
  for (const { line, reason } of skipped) {
    const pattern = reason.replace(/\S*\d\S*/g, '');
    const kind = kinds.get(pattern) ?? { reason, lines: [] };
    kind.lines.push(line);
    kinds.set(pattern, kind);
  }
  const commonestFirst = [...kinds.values()].sort((a, b) => b.lines.length - a.lines.length);

  let shown = 0;
  for (const { reason, lines } of commonestFirst.slice(0, KINDS_SHOWN)) {
    const listed = lines.slice(0, LINES_SHOWN);
    const more = lines.length > listed.length ? ` and ${lines.length - listed.length} more` : '';
    printLine(`  Line ${listed[0]}: ${reason}`);
    if (lines.length > 1) printQuoted(`Likewise: ${listed.slice(1).join(', ')}${more}`);
    shown += listed.length;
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
