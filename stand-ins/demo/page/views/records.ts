import { formatEuros } from '@petrol/contract';
import { html, nothing, type TemplateResult } from 'lit-html';
import { ref } from 'lit-html/directives/ref.js';
import type { PayPalEvent } from '../../../paypal/model';
import type { Letter } from '../../panel-messages';
import { ask, complain, update, type View } from '../store';
import { clockTime } from './parts';

const EVENT_WORDS: Record<PayPalEvent['kind'], string> = {
  hold: 'Held',
  'hold-pending': 'Hold pending',
  'hold-declined': 'Hold declined',
  capture: 'Charged',
  'capture-pending': 'Charge pending',
  'capture-declined': 'Charge declined',
  refund: 'Refunded',
  'refund-pending': 'Refund pending',
  'refund-declined': 'Refund declined',
  void: 'Hold voided',
};

function record(title: string, kind: string, rows: TemplateResult[], whenEmpty: string): TemplateResult {
  return html`<section class="card record ${kind}" aria-label=${title}>
    <h2>${title}</h2>
    ${
      rows.length > 0
        ? html`<ol tabindex="0">
            ${rows}
          </ol>`
        : html`<p class="empty">${whenEmpty}</p>`
    }
  </section>`;
}

export function ledger({ panel }: View): TemplateResult {
  const rows = panel.ledger.map(
    ({ kind, cents, releasedCents, at, payer }) =>
      html`<li class=${kind}>
        <strong>${EVENT_WORDS[kind]}</strong>
        <b>${formatEuros(cents)}</b>
        <small>${clockTime(at)} · ${releasedCents ? `${formatEuros(releasedCents)} released` : payer}</small>
      </li>`,
  );
  return record(
    'PayPal ledger',
    'ledger',
    rows,
    'No money has moved. Create an account on the phone, link PayPal and tap “Refuel here”.',
  );
}

export function inbox({ panel }: View): TemplateResult {
  const open = (id: number): unknown =>
    ask<Letter>(`/demo/letters/${id}`).then((openLetter) => update({ openLetter }), complain);
  const rows = panel.letters.map(
    ({ id, subject, to, at }) =>
      html`<li>
        <button @click=${() => open(id)}>
          <strong>${subject}</strong><small>${clockTime(at)} · ${to}</small>
        </button>
      </li>`,
  );
  return record('Inbox', 'inbox', rows, 'Receipts and reset codes arrive here, whatever their address.');
}

export function stationLink({ panel }: View): TemplateResult {
  const shortIds = (text: string): string => text.replace(/\b([\da-f]{4})[\da-f]{4}(-[\da-f]+){4}/g, '$1…');
  const rows = panel.link.map(
    ({ fromStation, text }) =>
      html`<li class=${fromStation ? 'from-station' : 'from-server'}>
        <span>${fromStation ? 'till' : 'server'}</span><code>${shortIds(text)}</code>
      </li>`,
  );
  return record(
    'Station link',
    'link',
    rows,
    'What the server and the till say during a refuel, in OpenFSC.',
  );
}

const showModal = (dialog: Element | undefined): void =>
  queueMicrotask(() => (dialog as HTMLDialogElement | undefined)?.showModal());

export function letterDialog({ openLetter: letter }: View): TemplateResult | typeof nothing {
  if (!letter) return nothing;
  return html`<dialog
    ${ref(showModal)}
    closedby="any"
    aria-label="Mail"
    @close=${() => update({ openLetter: null })}
  >
    <form method="dialog">
      <div><strong>${letter.subject}</strong><small>To ${letter.to}</small></div>
      <button class="plain">Close</button>
    </form>
    ${letter.html ? html`<iframe title="The mail’s text" sandbox srcdoc=${letter.html}></iframe>` : html`<pre>${letter.text}</pre>`}
  </dialog>`;
}
