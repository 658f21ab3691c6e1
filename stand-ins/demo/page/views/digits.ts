import { html, nothing, svg, type TemplateResult } from 'lit-html';

const DIGIT_WIDTH = 33;
const across = (y: number): string => `M3.5 ${y}l2.5-2.5h12l2.5 2.5-2.5 2.5h-12z`;
const down = (x: number, y: number): string => `M${x} ${y}l2.5 2.5v12.5l-2.5 2.5-2.5-2.5v-12.5z`;
/** Clockwise from the top, then the middle one. */
const SEGMENTS = [
  across(2.5),
  down(21.5, 3.5),
  down(21.5, 23),
  across(41.5),
  down(2.5, 23),
  down(2.5, 3.5),
  across(22),
];
/** For each digit, a bit for each segment. */
const LIT = [0x3f, 0x06, 0x5b, 0x4f, 0x66, 0x6d, 0x7d, 0x07, 0x7f, 0x6f];

/** A decimal number on a seven-segment display of `width` digits. */
export function digits(label: string, decimal: string, width: number): TemplateResult {
  const places = decimal.length - decimal.indexOf('.') - 1;
  const shown = [...decimal.replace('.', '').padStart(width, '-')];
  return html`<svg
    class="digits"
    viewBox="-4 0 ${shown.length * DIGIT_WIDTH + 2} 44"
    role="img"
    aria-label="${label}: ${decimal}"
  >
    ${shown.map(
      (digit, place) => svg`<g transform="translate(${place * DIGIT_WIDTH + 2} 0) skewX(-6)">
        ${SEGMENTS.map((path, bit) => svg`<path d=${path} class=${((LIT[Number(digit)] ?? 0) >> bit) & 1 ? 'lit' : ''} />`)}
        ${place === shown.length - places - 1 ? svg`<circle class="lit" cx="28.3" cy="41" r="3" />` : nothing}
      </g>`,
    )}
  </svg>`;
}
