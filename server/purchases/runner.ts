import { isDeepStrictEqual } from 'node:util';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { brokenConstraint } from '../database/database';
import type { CallingPayment, PaymentProvider } from '../payments/payment';
import type { PaymentEvent, Purchase, PurchaseRules, PurchaseStore } from './purchase';
import { step } from './step';

const MOST_SAVE_TRIES = 20;
const MOST_REMEMBERED = 5000;
/** A waiting request hears of this process's saves at once, and looks this often for another's. */
const LOOK_AGAIN_MS = 200;

export interface RunnerParts<P extends Purchase, Event> {
  clock: Clock;
  log: Logger;
  provider: PaymentProvider;
  store: PurchaseStore<P>;
  rules: PurchaseRules<P, Event>;
  /** Carries out what a stored step asks for, other than provider calls. */
  afterSave?(before: P, after: P): void;
  /** Turns a constraint that forbade a save into news for the rules. */
  explainConstraint?(name: string): Event | undefined;
}

/** The events that wait for one purchase's next step. They are saved together. */
interface Batch<P, Event> {
  events: Event[];
  saved: Promise<P | null>;
}

/**
 * Runs purchases step by step: apply the rules, store the result, and only then call the outside world.
 * No lock is held across a call, and any process can take up any purchase from its stored state.
 */
export class PurchaseRunner<P extends Purchase, Event extends { type: string }> {
  private readonly waiting = new Map<string, Batch<P, Event | PaymentEvent>>();
  private readonly newest = new Map<string, Promise<unknown>>();
  /** Saves a read per step. An outdated entry costs one refused save. */
  private readonly remembered = new Map<string, P>();
  private readonly watchers = new Map<string, Set<(purchase: P) => void>>();
  private stopped = false;

  constructor(private readonly parts: RunnerParts<P, Event>) {}

  /** Stores a new purchase, of version 0, and sets it going. Throws if a constraint forbids it. */
  async begin(purchase: P): Promise<P> {
    const saved = await this.commit(purchase, []);
    if (!saved) throw new Error(`Purchase ${purchase.id} exists already`);
    return saved;
  }

  /** Resolves, once the events are stored, to the purchase, or to null if there is none. With no events it only plans. */
  send(id: string, ...events: (Event | PaymentEvent)[]): Promise<P | null> {
    const batch = this.waiting.get(id) ?? this.enqueue(id);
    batch.events.push(...events);
    return batch.saved;
  }

  /** Like `send`, for a caller that does not wait. What is lost here is asked for again when the purchase is due. */
  post(id: string, ...events: (Event | PaymentEvent)[]): void {
    this.send(id, ...events).catch((err: unknown) => {
      if (!this.stopped) this.parts.log.error({ err, sessionId: id }, 'A step was not stored');
    });
  }

  /** The purchase as it is stored now. */
  read(id: string): Promise<P | null> {
    return this.parts.store.load(id, this.remembered.get(id));
  }

  /** Waits until `isReached` holds or `deadline` has passed, and resolves to the purchase as it is then. */
  async until(purchase: P, isReached: (purchase: P) => boolean, deadline: number): Promise<P> {
    let current = this.remembered.get(purchase.id) ?? purchase;
    while (!isReached(current)) {
      const left = deadline - this.parts.clock.now();
      const saved = left > 0 && (await this.nextSave(purchase.id, Math.min(left, LOOK_AGAIN_MS)));
      current = saved || ((await this.send(purchase.id)) ?? current);
      if (left <= 0) break;
    }
    return current;
  }

  /** Finishes the steps under way. Calls still out are asked again by whoever runs next. */
  async stop(): Promise<void> {
    this.stopped = true;
    await Promise.all(this.newest.values());
  }

  private nextSave(id: string, withinMs: number): Promise<P | null> {
    return new Promise((resolve) => {
      const watchers = this.watchers.get(id) ?? new Set();
      const finish = (purchase: P | null): void => {
        cancel();
        watchers.delete(finish);
        if (watchers.size === 0) this.watchers.delete(id);
        resolve(purchase);
      };
      const cancel = this.parts.clock.after(withinMs, () => finish(null));
      this.watchers.set(id, watchers.add(finish));
    });
  }

  private enqueue(id: string): Batch<P, Event | PaymentEvent> {
    const events: (Event | PaymentEvent)[] = [];
    const saved = Promise.resolve(this.newest.get(id)).then(() => {
      this.waiting.delete(id);
      return this.advance(id, events);
    });
    const forget = (): void => void (this.newest.get(id) === finished && this.newest.delete(id));
    const finished = saved.then(forget, forget);
    this.newest.set(id, finished);
    this.waiting.set(id, { events, saved });
    return { events, saved };
  }

  private async advance(id: string, events: (Event | PaymentEvent)[]): Promise<P | null> {
    if (this.stopped) throw new Error('The server is stopping');
    let known = events.length > 0 ? this.remembered.get(id) : undefined;
    for (let tries = 0; tries < MOST_SAVE_TRIES; tries += 1) {
      const before = known ?? (await this.parts.store.load(id));
      const wasRead = !known;
      known = undefined;
      this.remembered.delete(id);
      if (!before) return null;
      try {
        const after = await this.commit(before, events);
        // Only a save proves that what we remembered was current.
        if (after && (wasRead || after !== before)) return after;
      } catch (error) {
        const news = this.parts.explainConstraint?.(brokenConstraint(error) ?? '');
        if (!news) throw error;
        events.push(news);
      }
    }
    throw new Error(`Purchase ${id} keeps changing`);
  }

  /** Null if another process saved first. */
  private async commit(before: P, events: (Event | PaymentEvent)[]): Promise<P | null> {
    const { clock, rules, store } = this.parts;
    const at = clock.now();
    const { after, calls, trail } = step(rules, before, events, at);
    if (trail.length === 0 && isDeepStrictEqual(before, after)) return before;

    after.version += 1;
    if (!(await store.save({ before: before.version === 0 ? null : before, after, trail, at }))) return null;
    this.remember(after);
    if (!this.stopped) for (const payment of calls) void this.call(payment);
    this.parts.afterSave?.(before, after);
    for (const watcher of [...(this.watchers.get(after.id) ?? [])]) watcher(after);
    return after;
  }

  private remember(purchase: P): void {
    this.remembered.set(purchase.id, purchase);
    if (this.remembered.size > MOST_REMEMBERED)
      this.remembered.delete(this.remembered.keys().next().value ?? '');
  }

  private async call(payment: CallingPayment): Promise<void> {
    const answer = await this.parts.provider.perform(payment);
    this.post(payment.purchaseId, {
      type: 'PROVIDER_ANSWERED',
      paymentId: payment.id,
      call: payment.call,
      answer,
    });
  }
}
