import {
  CheckoutPaymentIntent,
  type Money,
  type Order,
  type OrderRequest,
  type Patch,
  PatchOp,
  type PaymentCollection,
} from '@paypal/paypal-server-sdk';
import { fromDecimal, toDecimal } from '@petrol/contract';
import type { Payment } from '../payment';
import type { PayPalApi } from './client';
import { required } from './failure';

export const CURRENCY = 'EUR';

/** Without it PayPal leaves out the nested status, which is the one that counts. */
export const prefer = 'return=representation';

export const ORDER_INTENTS: Record<Payment['intent'], CheckoutPaymentIntent> = {
  HOLD: CheckoutPaymentIntent.Authorize,
  CHARGE: CheckoutPaymentIntent.Capture,
};

export const toMoney = (cents: number): Money => ({ currencyCode: CURRENCY, value: toDecimal(cents, 2) });

export const isAmount = (money: Money | undefined, cents: number): boolean =>
  money?.currencyCode === CURRENCY && fromDecimal(money.value, 2) === cents;

/** An order of ours has one purchase unit. */
export const paymentsOf = (order: Pick<Order, 'purchaseUnits'>): PaymentCollection =>
  order.purchaseUnits?.[0]?.payments ?? {};

export function vaultedOrder(payment: Payment, cents: number, vaultId: string): OrderRequest {
  return {
    intent: ORDER_INTENTS[payment.intent],
    purchaseUnits: [{ amount: toMoney(cents), customId: payment.purchaseId, invoiceId: payment.id }],
    paymentSource: { paypal: { vaultId } },
  };
}

/** Resolves to the order's id. The approval page adds the card. */
export async function createOrderToApprove(
  { orders }: PayPalApi,
  paypalRequestId: string,
  intent: Payment['intent'],
  cents: number,
): Promise<string> {
  const body = { intent: ORDER_INTENTS[intent], purchaseUnits: [{ amount: toMoney(cents) }] };
  return required((await orders.createOrder({ body, paypalRequestId })).result.id, 'id of the order');
}

/** Names the purchase in an order that was made before it. */
export function referencesOf(payment: Payment): Patch[] {
  const unit = "/purchase_units/@reference_id=='default'";
  return [
    { op: PatchOp.Add, path: `${unit}/custom_id`, value: payment.purchaseId },
    { op: PatchOp.Add, path: `${unit}/invoice_id`, value: payment.id },
  ];
}
