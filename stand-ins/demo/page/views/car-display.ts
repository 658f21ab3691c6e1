import { html, type TemplateResult } from 'lit-html';
import { fitSensors } from '../sensors';

export function carDisplay(): TemplateResult {
  return html`<section class="card" aria-label="Car display">
    <div class="head-unit"><iframe title="The car display" src="/app/car" @boot=${fitSensors}></iframe></div>
    <h2>In the car</h2>
    <p>
      The screens that the app describes for Android Auto, drawn in the browser: a map, the six nearest
      stations and Navigate. There is no payment and no typing while driving.
    </p>
  </section>`;
}
