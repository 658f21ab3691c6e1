import { type Ticket, ticketStatusAt } from '@petrol/contract';

export const isUsable = (ticket: Ticket, nowMs: number): boolean =>
  ticketStatusAt(ticket, nowMs) === 'ACTIVE';

/** Usable tickets come first, and the newest first within each kind. */
export const sortTickets = (tickets: Ticket[], nowMs: number): Ticket[] =>
  [...tickets].sort(
    (a, b) =>
      Number(isUsable(b, nowMs)) - Number(isUsable(a, nowMs)) ||
      Date.parse(b.purchasedAt) - Date.parse(a.purchasedAt),
  );

export const formatCode = (code: string): string => `${code.slice(0, 3)} ${code.slice(3)}`;
