import { positionSchema, type Station } from '@petrol/contract';
import { html, nothing, type TemplateResult } from 'lit-html';
import type { Action } from '../../panel-messages';
import { act, ask, complain, update, type View } from '../store';
import { withTyped } from './parts';

const TWO_NUMBERS = /^(-?\d+(?:[.,]\d+)?)(?:\s*;\s*|,?\s+|,)(-?\d+(?:[.,]\d+)?)$/;

async function arrive(action: Action): Promise<void> {
  if (await act(action)) update({ tab: 'forecourt', distanceM: 10, found: null });
}

function search(q: string): unknown {
  const query = new URLSearchParams({ q, limit: '6' });
  return ask<Station[]>(`/stations?${query}`).then((found) => update({ found }), complain);
}

function placeAtTyped(text: string): unknown {
  const [lat, lng] =
    TWO_NUMBERS.exec(text)
      ?.slice(1)
      .map((number) => Number(number.replace(',', '.'))) ?? [];
  const { data: position } = positionSchema.safeParse({ lat, lng });
  if (position) return arrive({ type: 'place', position });
  return complain({ message: 'Type a latitude and a longitude, such as 48.137, 11.575' });
}

function placeHere(): void {
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => arrive({ type: 'place', position: { lat: coords.latitude, lng: coords.longitude } }),
    () => complain({ message: 'This browser gave no position. Type it instead.' }),
    { enableHighAccuracy: true, timeout: 15_000 },
  );
}

const stationRow = ({ id, name, street, city, hasWash }: Station): TemplateResult =>
  html`<li>
    <button @click=${() => arrive({ type: 'travel', stationId: id })}>
      <strong>${name}</strong><small>${street}, ${city}${hasWash ? ' · car wash' : ''}</small>
    </button>
  </li>`;

export function elsewhere({ found, panel: { phoneSteps } }: View): TemplateResult {
  return html`<section class="card">
      <h2>Drive to another station</h2>
      <form @submit=${withTyped(search)}>
        <label>Town, brand or street <input required maxlength="100" placeholder="Hamburg" /></label>
        <button class="main">Search</button>
      </form>
      ${found?.length === 0 ? html`<p role="status">No station matches. Try a large German town.</p>` : nothing}
      <ol class="found">
        ${found?.map(stationRow)}
      </ol>
    </section>
    <section class="card">
      <h2>Put a station anywhere</h2>
      <p>A spare station moves to this position, such as your phone’s, and the panel goes with it.</p>
      <form @submit=${withTyped(placeAtTyped)}>
        <label>Latitude and longitude <input required placeholder="48.137, 11.575" /></label>
        <button class="main">Put it there</button>
        <button class="plain" type="button" @click=${placeHere}>Use my position</button>
      </form>
    </section>
    <section class="card">
      <h2>On your own phone</h2>
      ${
        phoneSteps.length > 0
          ? html`<ol class="steps">
              ${phoneSteps.map((step) => html`<li>${step}</li>`)}
            </ol>`
          : html`<p>Start the demo with <code>npm start -- --phone</code>, and the steps appear here.</p>`
      }
    </section>`;
}
