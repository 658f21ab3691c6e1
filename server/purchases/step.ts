import { formatEuros } from '@petrol/contract';
import rfdc from 'rfdc';
import type { CallingPayment } from '../payments/payment';
import { ask, markOverdue, recordAnswer, takeDueTry } from '../payments/payment-rules';
import { paidWith, type PaymentEvent, type Purchase, type PurchaseRules, type TrailLine } from './purchase';

export interface Step<P> {
  after: P;
  /** To be sent to the provider once `after` is stored. */
  calls: CallingPayment[];
  trail: TrailLine[];
}

/** Several times as fast as `structuredClone`. */
const copy = rfdc();

const PAYMENT_EVENTS: readonly string[] = ['PROVIDER_ANSWERED', 'REFUND_ORDERED', 'LOST_PAYMENT_DISMISSED'];
const isPaymentEvent = (event: { type: string }): event is PaymentEvent =>
  PAYMENT_EVENTS.includes(event.type);

function takePaymentEvent(draft: Purchase, event: PaymentEvent, now: number): TrailLine {
  switch (event.type) {
    case 'PROVIDER_ANSWERED': {
      const payment = draft.payments.find(({ id }) => id === event.paymentId);
      const wasRefused = Boolean(payment?.refusal);
      if (payment) recordAnswer(payment, event.call, event.answer, now);
      if (event.call.operation === 'REFUND' && payment?.refusal && !wasRefused)
        draft.incidents.push('REFUND_REFUSED');
      return {
        source: 'PAYMENT',
        text: `${event.call.operation} ${event.answer.outcome}: ${event.answer.detail}`,
      };
    }
    case 'REFUND_ORDERED':
      draft.refundOrdered = true;
      for (const payment of draft.payments) if (payment.state === 'CAPTURED') payment.refusal = null;
      return { source: 'OPERATOR', text: 'Refund ordered' };
    case 'LOST_PAYMENT_DISMISSED':
      for (const payment of draft.payments) if (payment.state === 'LOST') payment.state = 'REFUSED';
      return { source: 'OPERATOR', text: 'Lost payment looked up and dismissed' };
  }
}

/** Gives back what was ordered back, and any charge after the first: nobody pays twice. */
function planRefunds(draft: Purchase, now: number): void {
  const first = paidWith(draft);
  for (const payment of draft.payments) {
    if (payment.state !== 'CAPTURED' || payment.call || payment.refusal) continue;
    if (draft.refundOrdered || payment !== first) ask(payment, 'REFUND', payment.capturedCents, now);
  }
}

function takeDueCalls(draft: Purchase, now: number): CallingPayment[] {
  for (const payment of draft.payments)
    if (markOverdue(payment, now)) draft.incidents.push('PAYMENT_UNKNOWN');
  return draft.payments.filter((payment): payment is CallingPayment => takeDueTry(payment, now));
}

const describeCall = ({ call }: CallingPayment): TrailLine => ({
  source: 'PAYMENT',
  text: `${call.operation} ${formatEuros(call.cents)} asked, try ${call.tries} of request ${call.requestId}`,
});

/** One step in the life of a purchase, as a pure function: take in the events, then plan. */
export function step<P extends Purchase, Event extends { type: string }>(
  rules: PurchaseRules<P, Event>,
  before: P,
  events: (Event | PaymentEvent)[],
  now: number,
): Step<P> {
  const after = copy(before);
  const trail: TrailLine[] = [];
  let summary = before.version === 0 ? '' : rules.summarise(before);
  const noteState = (): void => {
    const text = rules.summarise(after);
    if (text !== summary) trail.push({ source: 'STATE', text });
    summary = text;
  };

  noteState();
  for (const event of events) {
    if (isPaymentEvent(event)) {
      trail.push(takePaymentEvent(after, event, now));
    } else if (rules.accepts?.(after, event) ?? true) {
      rules.react(after, event, now);
      trail.push(rules.describe(event));
      noteState();
    }
  }
  const planned = rules.plan(after, now);
  planRefunds(after, now);
  const calls = takeDueCalls(after, now);

  noteState();
  for (const kind of after.incidents.slice(before.incidents.length)) {
    trail.push({ source: 'STATE', text: `Incident ${kind}` });
  }
  trail.push(...planned, ...calls.map(describeCall));
  return { after, calls, trail };
}
