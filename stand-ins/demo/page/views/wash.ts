import { html, nothing, svg, type TemplateResult } from 'lit-html';
import { act, type View } from '../store';
import { CAR } from './car';
import { withTyped } from './parts';

const WASH_MS = 12_000;
const FOAM = [-70, -48, -30, -8, 14, 34, 56, 76];

function washHall(isRunning: boolean): TemplateResult {
  return html`<svg class="scene hall ${isRunning ? 'running' : ''}" viewBox="0 0 640 240" aria-hidden="true">
    <rect width="640" height="240" fill="#0F1417" />
    <rect y="206" width="640" height="34" fill="#232323" />
    <path d="M190 206V50h260v156" fill="#182024" stroke="#3A3A3A" stroke-width="10" />
    <rect x="172" y="22" width="296" height="36" rx="8" fill="#C8F000" />
    <text x="320" y="47" text-anchor="middle" class="brand">Car wash</text>
    <circle cx="490" cy="96" r="11" fill=${isRunning ? '#C8F000' : '#F87171'} />
    <path d="M490 108v98" stroke="#3A3A3A" stroke-width="5" />
    ${FOAM.map((x) => svg`<path class="water" d="M${318 + x * 1.3} 62v130" />`)}
    <g class="car" style="transform: translate(${isRunning ? 320 : 92}px, 222px) scale(1.25)">${CAR}</g>
    ${[222, 418].map((x) => svg`<path class="brush" d="M${x} 76v128" />`)}
    ${FOAM.map(
      (x, index) =>
        svg`<circle class="foam" cx=${318 + x} cy=${168 + ((index * 7) % 4) * 8} r=${10 + (index % 3) * 3} style="animation-delay: ${1 + index * 0.17}s" />`,
    )}
  </svg>`;
}

export function wash({ panel: { station, wash: visit } }: View): TemplateResult {
  const isRunning = Boolean(visit?.accepted && Date.now() - visit.at < WASH_MS);
  const outcome = visit?.accepted ? `Ticket accepted: ${visit.text}.` : visit?.text;
  return html`<section class="card flush" aria-label="Car wash">
    ${washHall(isRunning)}
    <div class="inside">
      <h2>The wash terminal at ${station.name}</h2>
      <p>
        ${station.hasWash ? 'Open this station in the app, buy a wash, and type the ticket’s code here.' : 'This station sells no washes.'}
        A ticket works once, and only at its own station.
      </p>
      <form @submit=${withTyped((shown) => act({ type: 'wash', shown }))}>
        <label
          >Six-digit code, or the QR code’s text <input required autocomplete="off" maxlength="200"
        /></label>
        <button class="main">Start the wash</button>
      </form>
      ${visit ? html`<p class="outlook ${visit.accepted ? 'good' : 'armed'}" role="status">${outcome}</p>` : nothing}
    </div>
  </section>`;
}
