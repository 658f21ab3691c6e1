// Control characters move the cursor or retitle the window, and the others reorder or break a line.
const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Writes out, as `\u001b`, whatever a terminal would act on rather than show. */
export function printable(text: string, { lines = false } = {}): string {
  return (lines ? text.replaceAll('\r\n', '\n') : text).replace(UNPRINTABLE, (character) =>
    lines && character === '\n' ? character : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function printLine(text: string): void {
  console.log(printable(text));
}

/** Indented, so that no line of someone's text can pass for a line of ours. */
export function printQuoted(text: string): void {
  console.log(printable(text, { lines: true }).replace(/^/gm, '    '));
}

export function printJson(value: unknown): void {
  console.log(printable(JSON.stringify(value, null, 2), { lines: true }));
}

/** One line that rewrites itself in a terminal. Elsewhere each stage gets a line. */
export class Progress {
  #stage = '';

  show(stage: string, detail = ''): void {
    if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${printable(stage)} ${detail}`);
    else if (stage !== this.#stage) console.error(printable(stage));
    this.#stage = stage;
  }

  clear(): void {
    if (process.stderr.isTTY) process.stderr.write('\r\x1b[K');
  }
}
