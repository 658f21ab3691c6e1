import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Subscriber } from './database';

const RECONNECT_PAUSE_MS = 500;

/** The one PostgreSQL connection that hears `NOTIFY`. It comes back by itself. */
export class Listener {
  private readonly subscriptions: { channel: string; subscriber: Subscriber }[] = [];
  private client: Promise<pg.Client | null>;
  private closed = false;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly log: Logger,
  ) {
    this.client = this.connect();
  }

  async subscribe(channel: string, subscriber: Subscriber): Promise<void> {
    this.subscriptions.push({ channel, subscriber });
    const client = await this.client;
    await client?.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  async close(): Promise<void> {
    this.closed = true;
    await (await this.client)?.end();
  }

  private async connect(): Promise<pg.Client | null> {
    while (!this.closed) {
      const client = new pg.Client(this.config);
      client.on('error', (err) => this.log.warn({ err }, 'The listening database connection broke'));
      client.on('notification', (heard) => {
        for (const { channel, subscriber } of this.subscriptions) {
          if (channel === heard.channel) subscriber.onMessage(heard.payload ?? '');
        }
      });
      try {
        await client.connect();
        for (const { channel } of [...this.subscriptions]) {
          await client.query(`listen ${pg.escapeIdentifier(channel)}`);
        }
        return client.once('end', () => void this.reconnect());
      } catch (err) {
        this.log.warn({ err }, 'Cannot listen to the database');
        await sleep(RECONNECT_PAUSE_MS);
      }
    }
    return null;
  }

  private async reconnect(): Promise<void> {
    this.client = this.connect();
    if (await this.client) for (const { subscriber } of this.subscriptions) subscriber.onGap?.();
  }
}
