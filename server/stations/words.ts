const WORD_OR_SIGN = /[\p{L}\p{N}]+|[^\s\p{L}\p{N}]/gu;
const PUNCTUATION = new Set(',.;:-–/()\'’"');

/**
 * The words and signs of a text, folded so that all spellings meet: `München`, `Muenchen` and `Munchen`
 * are `munchen`, and `Hauptstraße` is `hauptstr`.
 */
export function foldedWords(text: string): string[] {
  const folded = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replaceAll('ß', 'ss')
    .replace(/([aou])e+/g, '$1')
    .replace(/(?<=str)a(?:s(?:se?)?)?\b/g, '');
  return folded.match(WORD_OR_SIGN) ?? [];
}

/** Between words punctuation only separates. On its own it is searched for, like any other sign. */
export function significantWords(text: string): string[] {
  const all = foldedWords(text);
  const significant = all.filter((word) => !PUNCTUATION.has(word));
  return significant.length > 0 ? significant : all;
}
