import { html, svg, type TemplateResult } from 'lit-html';
import { fitSensors } from '../sensors';
import type { View } from '../store';
import { clockTime } from './parts';

const SIGNAL = svg`${[4, 6, 9, 12].map((height, bar) => svg`<rect x=${bar * 4.5} y=${12 - height} width="3" height=${height} rx="1" />`)}`;

export function phone({ phoneOnline }: View): TemplateResult {
  return html`<section class="phone" aria-label="The driver’s phone">
    <div class="status-bar" aria-hidden="true">
      <span>${clockTime(Date.now()).slice(0, 5)}</span>
      <span class="island"></span>
      <span
        >${phoneOnline ? html`<svg viewBox="0 0 17 12" width="17">${SIGNAL}</svg> 5G` : 'No service'}</span
      >
    </div>
    <iframe title="The app" src="/app/" @boot=${fitSensors}></iframe>
  </section>`;
}
