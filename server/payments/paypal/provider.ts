import type { Order } from '@paypal/paypal-server-sdk';
import type { Clock } from '../../clock';
import type { CallingPayment, PaymentProvider, ProviderAnswer, Refusal } from '../payment';
import {
  fateOfHold,
  type MovementKind,
  objectionTo,
  readListed,
  readMovement,
  refuse,
  unknown,
} from './answers';
import type { PayPalApi } from './client';
import { type Failure, readFailure, rejectionIn, required } from './failure';
import { paymentsOf, prefer, referencesOf, toMoney, vaultedOrder } from './orders';
import { declineOf, openingRefusalOf, REFUND_REFUSED, RELINK, VOID_REFUSED } from './refusals';

export interface PayPalProviderParts {
  api: PayPalApi;
  clock: Clock;
  /** Null if the method has no usable token. */
  vaultTokenOf(methodId: string): Promise<string | null>;
}

/** These say that an earlier try got through. Only finding it settles the call. */
const ISSUES_TO_LOOK_UP = new Set([
  'AUTHORIZATION_ALREADY_CAPTURED',
  'DUPLICATE_INVOICE_ID',
  'MAX_AUTHORIZATION_COUNT_EXCEEDED',
  'MAX_CAPTURE_COUNT_EXCEEDED',
  'ORDER_ALREADY_AUTHORIZED',
  'ORDER_ALREADY_CAPTURED',
  'ORDER_COMPLETED_OR_VOIDED',
]);

const HOLD_GONE_ISSUES = new Set(['AUTHORIZATION_EXPIRED', 'AUTHORIZATION_VOIDED', 'PREVIOUSLY_VOIDED']);

const openedBy = ({ intent }: CallingPayment): MovementKind =>
  intent === 'HOLD' ? 'authorisation' : 'capture';

export function createPayPalProvider({ api, clock, vaultTokenOf }: PayPalProviderParts): PaymentProvider {
  const readOrder = async (id: string | null): Promise<Order> =>
    (await api.orders.getOrder({ id: required(id, 'id of the order') })).result;

  /** A no may be due to an earlier try that succeeded unseen, so the order is read before it is believed. */
  async function checkRejection(
    payment: CallingPayment,
    kind: MovementKind,
    { issue, detail }: Failure,
    refusal: Refusal,
  ): Promise<ProviderAnswer> {
    const found = readListed(kind, paymentsOf(await readOrder(payment.orderId)), payment);
    if (!found) return ISSUES_TO_LOOK_UP.has(issue) ? unknown(detail) : refuse(refusal, detail);
    const answer = { ...found, detail: `${detail}; found ${found.detail}` };
    return answer.outcome === 'REFUSED' ? { ...answer, refusal } : answer;
  }

  async function open(payment: CallingPayment): Promise<ProviderAnswer> {
    if (payment.captureId) return pollCapture(payment, payment.captureId);
    let order: Order;
    try {
      const found = payment.orderId ? await readOrder(payment.orderId) : await createOrder(payment);
      // Whether an earlier try still had the token, and what came of it, cannot be asked without it.
      if (!found)
        return payment.call.tries > 1 ? unknown('no vault token') : refuse(RELINK, 'no vault token');
      order = found;
    } catch (error) {
      const { issue, detail } = rejectionIn(error);
      if (ISSUES_TO_LOOK_UP.has(issue)) return unknown(detail);
      return refuse(openingRefusalOf(payment.methodType, issue), detail);
    }
    const orderId = required(order.id, 'id of the order');
    const answer = await orUnknown(completeOrder({ ...payment, orderId }, order));
    return { ...answer, ids: { ...answer.ids, orderId } };
  }

  async function createOrder(payment: CallingPayment): Promise<Order | null> {
    const vaultId = await vaultTokenOf(payment.methodId);
    if (vaultId === null) return null;
    const body = vaultedOrder(payment, payment.call.cents, vaultId);
    return (await api.orders.createOrder({ body, prefer, paypalRequestId: payment.call.requestId })).result;
  }

  async function completeOrder(
    payment: CallingPayment & { orderId: string },
    order: Order,
  ): Promise<ProviderAnswer> {
    const { methodType, orderId: id } = payment;
    const kind = openedBy(payment);
    const alreadyThere = readListed(kind, paymentsOf(order), payment);
    if (alreadyThere) return alreadyThere;
    if (!order.status || order.status === 'COMPLETED') return unknown(`order ${id} shows no ${kind}`);

    if (methodType === 'GOOGLE_PAY') {
      const objection = objectionTo(order, payment);
      if (objection) return objection;
      // If PayPal rejects the references, the payment goes ahead without them.
      await api.orders.patchOrder({ id, body: referencesOf(payment) }).catch(rejectionIn);
    } else if (order.status !== 'CREATED' && order.status !== 'APPROVED') {
      return refuse(declineOf(methodType, order.status), `order ${id} ${order.status}`);
    }

    const request = { id, prefer, body: {}, paypalRequestId: `${payment.call.requestId}-${kind}` };
    try {
      const { result } = await (kind === 'capture'
        ? api.orders.captureOrder(request)
        : api.orders.authorizeOrder(request));
      return readListed(kind, paymentsOf(result), payment) ?? unknown(`order ${id} shows no ${kind}`);
    } catch (error) {
      const failure = rejectionIn(error);
      return checkRejection(payment, kind, failure, openingRefusalOf(methodType, failure.issue));
    }
  }

  async function pollCapture(payment: CallingPayment, captureId: string): Promise<ProviderAnswer> {
    return readMovement('capture', (await api.payments.getCapturedPayment({ captureId })).result, payment);
  }

  async function capture(payment: CallingPayment): Promise<ProviderAnswer> {
    if (payment.captureId) return pollCapture(payment, payment.captureId);
    try {
      const { result } = await api.payments.captureAuthorizedPayment({
        authorizationId: required(payment.authorisationId, 'id of the authorisation'),
        body: { amount: toMoney(payment.call.cents), finalCapture: true },
        prefer,
        paypalRequestId: payment.call.requestId,
      });
      return readMovement('capture', result, payment);
    } catch (error) {
      const failure = rejectionIn(error);
      return checkRejection(payment, 'capture', failure, declineOf(payment.methodType, failure.issue));
    }
  }

  async function voidHold(payment: CallingPayment): Promise<ProviderAnswer> {
    const authorizationId = required(payment.authorisationId, 'id of the authorisation');
    try {
      await api.payments.voidPayment({ authorizationId, prefer, paypalRequestId: payment.call.requestId });
      return { outcome: 'DONE', detail: `authorisation ${authorizationId} VOIDED` };
    } catch (error) {
      const { issue, detail } = rejectionIn(error);
      const fate = HOLD_GONE_ISSUES.has(issue)
        ? 'GONE'
        : fateOfHold(await readOrder(payment.orderId), clock.now());
      if (fate === 'GONE') return { outcome: 'DONE', detail: `${detail}; nothing is held` };
      return fate === 'TAKEN' ? refuse(VOID_REFUSED, detail) : unknown(detail);
    }
  }

  async function refund(payment: CallingPayment): Promise<ProviderAnswer> {
    const { refundId } = payment;
    if (refundId) return readMovement('refund', (await api.payments.getRefund({ refundId })).result, payment);
    try {
      const { result } = await api.payments.refundCapturedPayment({
        captureId: required(payment.captureId, 'id of the capture'),
        body: { amount: toMoney(payment.call.cents) },
        prefer,
        paypalRequestId: payment.call.requestId,
      });
      return readMovement('refund', result, payment);
    } catch (error) {
      const failure = rejectionIn(error);
      // Refunded in parts, or by hand at PayPal: either way the driver has the money back.
      if (failure.issue === 'CAPTURE_FULLY_REFUNDED') return { outcome: 'DONE', detail: failure.detail };
      return checkRejection(payment, 'refund', failure, REFUND_REFUSED);
    }
  }

  const operations = { OPEN: open, CAPTURE: capture, VOID: voidHold, REFUND: refund };
  return { perform: (payment) => orUnknown(operations[payment.call.operation](payment)) };
}

const orUnknown = (answer: Promise<ProviderAnswer>): Promise<ProviderAnswer> =>
  answer.catch((error: unknown) => unknown(readFailure(error).detail));
