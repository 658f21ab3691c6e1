import { counted, type Ticket } from '@petrol/contract';
import { isUsable } from './tickets';

export function signOutWarning(receiptsWithUnsentNotes: number): string {
  if (receiptsWithUnsentNotes === 0)
    return 'Your receipts and tickets are removed from this phone, and return when you sign in again.';
  return `Your notes on ${counted(receiptsWithUnsentNotes, 'receipt')} have not been synced and will be lost. To keep them, stay signed in until you are online.`;
}

export function deletionWarning(tickets: Ticket[], nowMs: number): string {
  const unused = tickets
    .filter((ticket) => isUsable(ticket, nowMs))
    .map(({ programmeName, stationName }) => `• ${programmeName} at ${stationName}`);
  const erased =
    'Your profile, notes, feedback and payment methods are erased, and you are signed out everywhere. Receipts are kept only for as long as tax law requires. This cannot be undone.';
  return unused.length === 0
    ? erased
    : `${erased}\n\nYou lose ${counted(unused.length, 'unused wash ticket')}:\n${unused.join('\n')}`;
}
