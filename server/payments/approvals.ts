import type { Approval, ApprovalRequest, PurchaseKind } from '@petrol/contract';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../clock';
import { ApiError } from '../http/api-error';
import type { PaymentsContext } from './context';
import { findMethod } from './methods';
import { withPatience } from './patience';
import type { Payment } from './payment';
import { createOrderToApprove } from './paypal/orders';
import { checkReturnUrl } from './return-url';
import { approvals } from './tables';

export const APPROVAL_LASTS_MS = 30 * MINUTE_MS;

/** The intent is part of the order that the payer approves. */
export const APPROVAL_INTENTS: Record<PurchaseKind, Payment['intent']> = { FUEL: 'HOLD', WASH: 'CHARGE' };

/** Makes the order for one Google Pay purchase. No money moves until a purchase names the approval. */
export async function startApproval(
  context: PaymentsContext,
  userId: string,
  methodId: string,
  { kind, amountCents, returnUrl: askedReturnUrl }: ApprovalRequest,
): Promise<Approval> {
  const { settings, database, clock, paypal } = context;
  const returnUrl = checkReturnUrl(settings, askedReturnUrl);
  const method = await findMethod(database.orm, userId, methodId);
  if (method.type !== 'GOOGLE_PAY') throw new ApiError('CONFLICT', 'Only Google Pay needs an approval');

  const id = randomUUID();
  const orderId = await withPatience(
    context,
    createOrderToApprove(paypal, id, APPROVAL_INTENTS[kind], amountCents),
  );
  await database.orm
    .insert(approvals)
    .values({ id, userId, methodId, kind, amountCents, orderId, returnUrl, createdAt: clock.now() });
  return { approvalId: id, approveUrl: `${settings.publicUrl}/pay/approvals/${id}` };
}
