import { type Ticket, type TicketStatus, ticketStatusAt } from '@petrol/contract';
import type { ReactElement } from 'react';
import { Tag } from '../tag';

const STATUS_NAMES: Record<TicketStatus, string> = {
  ACTIVE: 'Active',
  REDEEMED: 'Redeemed',
  EXPIRED: 'Expired',
  REFUNDED: 'Refunded',
};

export function TicketStatusTag({ ticket, nowMs }: { ticket: Ticket; nowMs: number }): ReactElement {
  const status = ticketStatusAt(ticket, nowMs);
  return <Tag label={STATUS_NAMES[status]} tone={status === 'ACTIVE' ? 'success' : 'neutral'} />;
}
