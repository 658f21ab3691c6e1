import { PATIENCE_MS, type Session, type SessionStatus } from '@petrol/contract';

/** What a refuel means for the driver right now. Each stage has a screen of its own. */
export type Stage =
  | 'RELEASING'
  | 'READY'
  | 'CANCELLING'
  | 'CANCEL_WAITS_FOR_STATION'
  | 'FUELLING'
  | 'CHARGING'
  | 'STATION_SILENT'
  | 'PAID'
  | 'CHARGE_FOLLOWS'
  | 'TILL_SILENT'
  | 'TILL_REJECTED'
  | 'UNPAID'
  | 'PAYING'
  | 'PAID_AT_TILL'
  | 'WRITTEN_OFF'
  | 'REFUNDED'
  | 'NO_SALE';

const PATIENCE_S = PATIENCE_MS / 1000;
/** A slow capture's sale is cleared only when patience runs out, so the till gets a moment more to answer. */
const TILL_GRACE_S = 4;

function stageOfSale(session: Session): Stage {
  const { payment, till, stationConfirmed, stationOnline } = session;
  if (till === 'PAID_AT_TILL') return 'PAID_AT_TILL';
  if (payment.state === 'REFUNDED') return 'REFUNDED';
  if (payment.state === 'VOIDED' || (payment.state === 'HELD' && session.dueCents === 0))
    return 'WRITTEN_OFF';
  // Until the hold is released, what is pending is its void and not the driver's payment.
  if (payment.state === 'UNPAID')
    return session.paymentPending && payment.releasedCents > 0 ? 'PAYING' : 'UNPAID';
  if (stationConfirmed) return payment.state === 'CAPTURED' ? 'PAID' : 'CHARGE_FOLLOWS';
  if (till === 'REJECTED') return 'TILL_REJECTED';
  const patienceS = PATIENCE_S + (payment.state === 'HELD' && stationOnline ? TILL_GRACE_S : 0);
  return till === 'FORGOTTEN' || (session.secondsSinceSale ?? 0) >= patienceS ? 'TILL_SILENT' : 'CHARGING';
}

export function stageOf(session: Session): Stage {
  const { status } = session;
  if (status === 'FINISHED') return stageOfSale(session);
  if (status === 'CANCELLED' || status === 'FAILED') return 'NO_SALE';
  if (session.stationSilent) return 'STATION_SILENT';
  if (status === 'FUELLING') return 'FUELLING';
  if (session.cancelRequested || (status === 'RELEASED' && session.secondsLeft === 0)) {
    return session.stationOnline ? 'CANCELLING' : 'CANCEL_WAITS_FOR_STATION';
  }
  return status === 'RELEASED' ? 'READY' : 'RELEASING';
}

const AT_THE_PUMP: Stage[] = ['RELEASING', 'READY', 'CANCELLING', 'CANCEL_WAITS_FOR_STATION', 'FUELLING'];

export const isAtPump = (stage: Stage): boolean => AT_THE_PUMP.includes(stage);
export const isOwing = (stage: Stage): boolean => stage === 'UNPAID' || stage === 'PAYING';
export const isCancellable = (stage: Stage): boolean => stage === 'RELEASING' || stage === 'READY';
/** The station cannot vouch for the payment, so the driver shows the phone at the till. */
export function needsProof(session: Session): boolean {
  const stage = stageOf(session);
  if (stage === 'FUELLING') return !session.stationOnline;
  return stage === 'TILL_SILENT' || stage === 'TILL_REJECTED' || stage === 'STATION_SILENT';
}
/** The driver should not drive off or forget about it yet. */
export const needsDriver = (stage: Stage): boolean =>
  isAtPump(stage) || isOwing(stage) || stage === 'CHARGING';
export const canStillChange = (session: Session): boolean =>
  !session.settled || needsDriver(stageOf(session));

/** A sale can arrive after a refuel was called off, so `FINISHED` comes last. */
const ORDER: SessionStatus[] = [
  'CREATED',
  'AUTHORISED',
  'RELEASED',
  'FUELLING',
  'CANCELLED',
  'FAILED',
  'FINISHED',
];

/** Replies can overtake each other on a weak signal, and the display must never go backwards. */
export function isOlderThan(reply: Session, shown: Session): boolean {
  if (reply.status !== shown.status) return ORDER.indexOf(reply.status) < ORDER.indexOf(shown.status);
  return reply.status === 'FUELLING' && (reply.amountCents ?? 0) < (shown.amountCents ?? 0);
}
