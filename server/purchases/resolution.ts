import type { IncidentKind, PurchaseKind, Resolution } from '@petrol/contract';
import { ApiError } from '../http/api-error';
import { paidWith, type PaymentEvent, type Purchase } from './purchase';

/** What resolving an incident needs of a kind of purchase. */
export interface IncidentDesk {
  send(id: string, ...events: PaymentEvent[]): Promise<Purchase | null>;
  /** Resolves to false while a payment or the refuel itself is under way. */
  writeOff?(id: string): Promise<boolean>;
}

interface IncidentSubject {
  kind: IncidentKind;
  purchaseKind: PurchaseKind;
  purchaseId: string;
}

/** Does to the money what the operator has decided. Throws if that does not fit the purchase. */
export async function settleIncident(
  desks: Record<PurchaseKind, IncidentDesk>,
  { kind, purchaseKind, purchaseId }: IncidentSubject,
  action: Resolution['action'],
): Promise<void> {
  const desk = desks[purchaseKind];
  if (action === 'REFUND') {
    const purchase = await desk.send(purchaseId);
    if (!purchase || !paidWith(purchase))
      throw new ApiError('CONFLICT', 'Nothing was captured, so nothing can be refunded');
    await desk.send(purchaseId, { type: 'REFUND_ORDERED' });
  }
  if (action === 'WRITE_OFF' && !(await desk.writeOff?.(purchaseId))) {
    throw new ApiError('CONFLICT', 'Only a fuel sale with no payment under way can be written off');
  }
  if (kind === 'PAYMENT_UNKNOWN') await desk.send(purchaseId, { type: 'LOST_PAYMENT_DISMISSED' });
}
