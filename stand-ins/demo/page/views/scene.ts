import { REFUEL_RADIUS_M, toDecimal } from '@petrol/contract';
import { html, nothing, svg, type TemplateResult } from 'lit-html';
import type { PanelPump } from '../../panel-messages';
import { act, type View } from '../store';
import { CAR } from './car';
import { pumpWords } from './pump-display';

const CANOPY = { left: 132, width: 492 };
const SKYLINE = [46, 70, 38, 88, 56, 34, 76, 50, 96, 42, 64, 82, 36, 58, 72, 44];

const placeOf = (pump: number, count: number): number =>
  CANOPY.left + 26 + ((pump - 0.5) * (CANOPY.width - 52)) / count;

function pumpAt(x: number, pump: PanelPump, watched: boolean): TemplateResult {
  const watch = (): unknown => act({ type: 'watch', pump: pump.number });
  return svg`<g class="pump ${pump.status} ${watched ? 'watched' : ''}" transform="translate(${x} 0)"
      role="button" tabindex="0" aria-pressed=${watched} aria-label="Pump ${pump.number}: ${pumpWords(pump)}"
      @click=${watch} @keydown=${({ key }: KeyboardEvent) => (key === 'Enter' || key === ' ') && watch()}>
    <path class="beam" d="M-9 52h18l30 116h-78z" fill="url(#beam)" />
    <rect x="-9" y="51" width="18" height="3" rx="1.5" fill="#FFF" opacity=".8" />
    <rect class="body" x="-14" y="86" width="28" height="78" rx="5" />
    <rect x="-10" y="112" width="20" height="13" rx="2" fill="#0B0B0B" />
    <path d="M14 124q6 0 5 16t-5 12" stroke="#0B0B0B" stroke-width="2" fill="none" />
    <rect x="-18" y="162" width="36" height="6" rx="2" fill="#4A4A4A" />
    <circle class="lamp" cy="98" r="9" />
    <text y="102" text-anchor="middle">${pump.number}</text>
  </g>`;
}

function priceSign({ panel: { products, online } }: View): TemplateResult {
  return svg`<rect x="56" y="130" width="8" height="38" fill="#3A3A3A" />
    <rect x="14" y="40" width="92" height="96" rx="9" fill="#0B0B0B" stroke="#3A3A3A" />
    <path d="M14 58v-9q0-9 9-9h74q9 0 9 9v9z" fill=${online ? '#C8F000' : '#FCA5A5'} />
    <text x="60" y="53" text-anchor="middle" class="sign-state">${online ? 'PAY BY APP' : 'OFFLINE'}</text>
    ${products.slice(0, 3).map(
      ({ name, priceMills }, row) => svg`
        <text x="21" y=${79 + row * 23} class="sign-fuel">${name.replace('Super ', '')}</text>
        <text x="100" y=${80 + row * 23} text-anchor="end" class="sign-price">${toDecimal(priceMills, 3)}</text>`,
    )}`;
}

export function scene(view: View): TemplateResult {
  const { station, pumps, watchedPump } = view.panel;
  const pumpX = placeOf(watchedPump, pumps.length);
  const isAway = view.distanceM > REFUEL_RADIUS_M;
  const carX = isAway ? -90 : Math.min(pumpX + 26, 570);
  const isFuelling = pumps[watchedPump - 1]?.status === 'in-use' && !isAway;
  return html`<svg class="scene" viewBox="0 0 640 206" role="group" aria-label="The pumps of ${station.name}">
    <defs>
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="#0C1016" />
        <stop offset="1" stop-color="#27301C" />
      </linearGradient>
      <linearGradient id="beam" x2="0" y2="1">
        <stop stop-color="#F1FBC4" stop-opacity=".5" />
        <stop offset="1" stop-color="#F1FBC4" stop-opacity="0" />
      </linearGradient>
    </defs>
    <rect width="640" height="170" fill="url(#sky)" />
    ${SKYLINE.map((height, block) => svg`<rect x=${block * 40} y=${168 - height} width="37" height=${height} fill="#14181A" />`)}
    <rect y="168" width="640" height="38" fill="#232323" />
    ${priceSign(view)}
    ${[CANOPY.left + 10, CANOPY.left + CANOPY.width - 18].map((x) => svg`<rect x=${x} y="50" width="8" height="118" fill="#3A3A3A" />`)}
    <rect x=${CANOPY.left} y="16" width=${CANOPY.width} height="35" rx="8" fill="#C8F000" />
    <text x=${CANOPY.left + 16} y="40" class="brand">${(station.brand || station.name).slice(0, 20)}</text>
    <text x=${CANOPY.left + CANOPY.width - 16} y="38" text-anchor="end" class="address">
      ${`${station.street}, ${station.city}`.slice(0, 42)}
    </text>
    ${pumps.map((pump) => pumpAt(placeOf(pump.number, pumps.length), pump, pump.number === watchedPump))}
    <g class="car" style="transform: translate(${carX}px, 196px)">${CAR}</g>
    ${isFuelling ? svg`<path class="hose" d="M${pumpX - 14} 122C${pumpX - 52} 124 ${carX - 84} 176 ${carX - 50} 168" />` : nothing}
    ${isAway ? svg`<text x="14" y="192" class="away">← The driver is ${view.distanceM / 1000} km away</text>` : nothing}
  </svg>`;
}
