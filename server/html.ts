import escapeHtml from 'escape-html';

/** Markup that is safe to send. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = string | Html | Html[];

function toMarkup(part: Part): string {
  if (Array.isArray(part)) return part.map(toMarkup).join('');
  return part instanceof Html ? part.markup : escapeHtml(part);
}

/** A template in which text stays text: each string is escaped. */
export const html = (literals: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: literals }, ...parts.map(toMarkup)));
