import type { Incident, IncidentKind } from '@petrol/contract';
import type { MailedReceipt } from './mail/inbox';
import type { PayPalEvent } from './paypal/model';
import type { StationEvent } from './station/model';

/** What the outside world saw, taken once nothing is under way. Nothing in it comes from the server's database. */
export interface Evidence {
  stations: readonly StationEvent[];
  paypal: readonly PayPalEvent[];
  receipts: readonly MailedReceipt[];
  /** Resolved ones too. */
  incidents: readonly Pick<Incident, 'kind' | 'sessionId' | 'washId'>[];
  /** The longest that a line can be on its way to a station. */
  lineDelayMs?: number;
}

export type Rule =
  | 'HOLD_LEFT_BEHIND'
  | 'HOLD_ENDED_TWICE'
  | 'CAPTURE_OVER_HOLD'
  | 'CHARGE_WITHOUT_SALE'
  | 'WRONG_AMOUNT'
  | 'CHARGED_TWICE'
  | 'KEPT_AFTER_TILL'
  | 'SALE_UNPAID'
  | 'SHORTFALL_UNREPORTED'
  | 'SALE_NOT_CLEARED'
  | 'FOREIGN_SALE_CLEARED'
  | 'RELEASE_WITHOUT_HOLD'
  | 'FUELLED_TWICE'
  | 'PUMP_LEFT_OPEN'
  | 'RECEIPT_COUNT'
  | 'RECEIPT_NUMBER_REUSED';

export interface Violation {
  rule: Rule;
  /** The session's or the wash's id. */
  id: string;
  detail: string;
}

/** All the evidence about one session or wash. */
interface Story {
  station: StationEvent[];
  paypal: PayPalEvent[];
  receiptNumbers: Set<string>;
  incidents: Set<IncidentKind>;
}
type Finding = [rule: Rule, detail: string];

const UNPAID_INCIDENTS: IncidentKind[] = ['CAPTURE_DECLINED', 'SALE_AFTER_VOID', 'PAYMENT_UNKNOWN'];

const isHold = ({ kind }: PayPalEvent): boolean => kind === 'hold' || kind === 'hold-pending';
const endsHold = ({ kind, releasedCents }: PayPalEvent): boolean =>
  kind === 'void' || (kind === 'capture' && releasedCents !== undefined);
const sum = (events: PayPalEvent[], kind: PayPalEvent['kind']): number =>
  events.reduce((cents, event) => cents + (event.kind === kind ? event.cents : 0), 0);
const keptCents = (events: PayPalEvent[]): number => sum(events, 'capture') - sum(events, 'refund');

function byOrder(events: PayPalEvent[]): PayPalEvent[][] {
  const orderIds = new Set(events.map(({ orderId }) => orderId));
  return [...orderIds].map((id) => events.filter(({ orderId }) => orderId === id));
}

function* auditHolds({ paypal, incidents }: Story): Iterable<Finding> {
  for (const events of byOrder(paypal)) {
    const hold = events.find(isHold);
    if (!hold) continue;
    const since = events.slice(events.indexOf(hold));
    const endings = since.filter((event) => endsHold(event) || event.kind === 'hold-declined').length;
    if (endings === 0 && !incidents.has('PAYMENT_UNKNOWN'))
      yield ['HOLD_LEFT_BEHIND', `order ${hold.orderId}`];
    if (endings > 1) yield ['HOLD_ENDED_TWICE', `order ${hold.orderId}`];
    const captured = sum(events, 'capture');
    if (captured > hold.cents) yield ['CAPTURE_OVER_HOLD', `${captured} cents of a hold of ${hold.cents}`];
  }
}

function* auditReleases({ station, paypal, incidents }: Story, lineDelayMs: number): Iterable<Finding> {
  for (const unlock of station) {
    if (unlock.kind !== 'unlock') continue;
    const covered = paypal.some(
      ({ kind, at, cents, orderId }) =>
        kind === 'hold' &&
        at <= unlock.heardAt &&
        cents >= unlock.creditCents &&
        !paypal.some(
          (end) => end.orderId === orderId && endsHold(end) && end.at + lineDelayMs < unlock.heardAt,
        ),
    );
    if (!covered)
      yield ['RELEASE_WITHOUT_HOLD', `pump ${unlock.pump} opened for ${unlock.creditCents} cents`];
  }
  const last = station.at(-1);
  if ((last?.kind === 'unlock' || last?.kind === 'lift') && !incidents.has('PUMP_LEFT_OPEN')) {
    yield ['PUMP_LEFT_OPEN', `pump ${last.pump} of ${last.stationId}`];
  }
}

function* auditSale({ station, paypal, incidents }: Story): Iterable<Finding> {
  const happened = (kind: StationEvent['kind']): boolean => station.some((event) => event.kind === kind);
  const [sale, secondSale] = station.filter((event) => event.kind === 'sale');
  const unlock = station.find((event) => event.kind === 'unlock');
  const captures = paypal.filter(({ kind }) => kind === 'capture');
  if (!sale) {
    const isRefuel = unlock !== undefined || paypal.some(isHold);
    if (isRefuel && captures.length > 0) yield ['CHARGE_WITHOUT_SALE', `${sum(paypal, 'capture')} cents`];
    return;
  }
  if (sale.foreign) {
    if (happened('cleared')) yield ['FOREIGN_SALE_CLEARED', `pump ${sale.pump} of ${sale.stationId}`];
    return;
  }
  if (secondSale) yield ['FUELLED_TWICE', `${sale.cents} cents, then ${secondSale.cents}`];

  const dueCents = Math.min(sale.cents, unlock?.creditCents ?? 0);
  for (const { cents } of captures) {
    if (cents !== dueCents) yield ['WRONG_AMOUNT', `${cents} cents charged where ${dueCents} were due`];
  }
  const kept = keptCents(paypal);
  if (happened('paid-at-till')) {
    const reported = incidents.has('REFUND_REFUSED') || incidents.has('PAYMENT_UNKNOWN');
    if (kept > 0 && !reported) yield ['KEPT_AFTER_TILL', `${kept} cents`];
    return;
  }
  // Only an operator refunds a sale that the till was not paid for, and only through an incident.
  const reported =
    captures.length > 0 ? incidents.size > 0 : UNPAID_INCIDENTS.some((kind) => incidents.has(kind));
  if (kept === 0 && dueCents > 0 && !reported) yield ['SALE_UNPAID', `${dueCents} cents`];
  if (kept > 0 && sale.cents > dueCents && !incidents.has('SALE_OVER_HOLD')) {
    yield ['SHORTFALL_UNREPORTED', `${sale.cents - dueCents} cents`];
  }
  const tillReported = incidents.has('TILL_REJECTED') || incidents.has('TILL_FORGOT');
  if (kept > 0 && !happened('cleared') && !tillReported) {
    yield ['SALE_NOT_CLEARED', `pump ${sale.pump} of ${sale.stationId}`];
  }
}

function* auditCharges({ paypal, receiptNumbers, incidents }: Story): Iterable<Finding> {
  const standing = byOrder(paypal).filter((events) => keptCents(events) > 0).length;
  if (standing > 1) yield ['CHARGED_TWICE', `${standing} standing charges`];
  const fewest =
    standing > 0 && !incidents.has('PAYMENT_UNKNOWN') && !incidents.has('REFUND_REFUSED') ? 1 : 0;
  const most = sum(paypal, 'capture') > 0 ? 1 : 0;
  if (receiptNumbers.size < fewest || receiptNumbers.size > most) {
    yield ['RECEIPT_COUNT', `${receiptNumbers.size} receipts for ${standing} standing charges`];
  }
}

/** Every breach of the promise to the driver and the station. An empty list means that the money is right. */
export function audit(evidence: Evidence): Violation[] {
  const stories = new Map<string, Story>();
  const storyOf = (id: string): Story => {
    const story = stories.get(id) ?? {
      station: [],
      paypal: [],
      receiptNumbers: new Set(),
      incidents: new Set(),
    };
    stories.set(id, story);
    return story;
  };
  for (const event of evidence.stations) storyOf(event.sessionId).station.push(event);
  for (const event of evidence.paypal) storyOf(event.customId ?? event.orderId).paypal.push(event);
  for (const { kind, sessionId, washId } of evidence.incidents)
    storyOf(sessionId ?? washId ?? '').incidents.add(kind);

  const violations: Violation[] = [];
  const sourceByNumber = new Map<string, string>();
  for (const { number, sourceId } of evidence.receipts) {
    storyOf(sourceId).receiptNumbers.add(number);
    if ((sourceByNumber.get(number) ?? sourceId) !== sourceId) {
      violations.push({ rule: 'RECEIPT_NUMBER_REUSED', id: sourceId, detail: number });
    }
    sourceByNumber.set(number, sourceId);
  }
  for (const [id, story] of stories) {
    const findings = [
      ...auditHolds(story),
      ...auditReleases(story, evidence.lineDelayMs ?? 0),
      ...auditSale(story),
      ...auditCharges(story),
    ];
    violations.push(...findings.map(([rule, detail]) => ({ rule, id, detail })));
  }
  return violations;
}
