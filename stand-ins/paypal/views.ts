import { toDecimal } from '@petrol/contract';
import type { Books } from './books';
import { found } from './errors';
import type { Authorization, Capture, Order, Refund } from './model';

/** A resource as PayPal's API shows it. */
export interface View {
  id: string;
  status?: string;
  links: { href: string; rel: string; method: string }[];
  [field: string]: unknown;
}

export const selfLink = (path: string): View['links'][number] => ({
  href: `https://paypal.invalid${path}`,
  rel: 'self',
  method: 'GET',
});

const amountOf = (cents: number): object => ({ currency_code: 'EUR', value: toDecimal(cents, 2) });

export function movementView(
  books: Books,
  collection: 'authorizations' | 'captures' | 'refunds',
  movement: Authorization | Capture | Refund,
): View {
  const { id, status, cents, createdAt, orderId } = movement;
  const order = books.order(orderId);
  const reason = collection === 'refunds' ? 'ECHECK' : 'PENDING_REVIEW';
  return {
    id,
    status,
    status_details: status === 'PENDING' ? { reason } : undefined,
    amount: amountOf(cents),
    final_capture: 'final' in movement ? movement.final : undefined,
    custom_id: order.customId,
    invoice_id: order.invoiceId,
    supplementary_data: { related_ids: { order_id: orderId, authorization_id: order.authorizationId } },
    create_time: new Date(createdAt).toISOString().replace(/\.\d+/, ''),
    links: [selfLink(`/v2/payments/${collection}/${id}`)],
  };
}

function paymentSourceOf({ card, challenge, vaultId, payer }: Order): object | undefined {
  if (vaultId) return { paypal: { email_address: payer, account_status: 'VERIFIED' } };
  if (!card) return undefined;
  const passed = challenge === 'passed';
  const result = challenge && {
    liability_shift: passed ? 'POSSIBLE' : 'NO',
    three_d_secure: { enrollment_status: 'Y', authentication_status: passed ? 'Y' : 'N' },
  };
  const shown = {
    brand: card.brand,
    last_digits: card.lastDigits,
    type: 'CREDIT',
    authentication_result: result,
  };
  return { google_pay: { card: shown } };
}

export function orderView(books: Books, order: Order): View {
  const listed = (
    collection: 'authorizations' | 'captures' | 'refunds',
    ids: string[],
  ): View[] | undefined =>
    ids.length === 0
      ? undefined
      : ids.map((id) => movementView(books, collection, found(books.tables[collection].get(id))));
  const payments = {
    authorizations: listed('authorizations', order.authorizationId ? [order.authorizationId] : []),
    captures: listed('captures', order.captureIds),
    refunds: listed('refunds', order.refundIds),
  };
  return {
    id: order.id,
    intent: order.intent,
    status: order.status,
    payment_source: paymentSourceOf(order),
    purchase_units: [
      {
        reference_id: 'default',
        amount: amountOf(order.cents),
        custom_id: order.customId,
        invoice_id: order.invoiceId,
        payments: order.status === 'COMPLETED' ? payments : undefined,
      },
    ],
    links: [selfLink(`/v2/checkout/orders/${order.id}`)],
  };
}
