import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../clock';
import type { Context } from '../context';
import { isLoopback } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Rejects if the mail server does not take the mail. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

export const MAIL_CONNECTIONS = 8;

export function createMailer({ settings }: Pick<Context, 'settings'>): Mailer {
  const transport = createTransport(
    {
      url: settings.smtpUrl,
      // Otherwise smtp:// only tries STARTTLS, and sends passwords and codes in the clear without it.
      requireTLS: !isLoopback(new URL(settings.smtpUrl).hostname),
      pool: true,
      maxConnections: MAIL_CONNECTIONS,
      maxMessages: 1000,
      maxRequeues: 1,
      connectionTimeout: 10 * SECOND_MS,
      greetingTimeout: 10 * SECOND_MS,
      socketTimeout: 30 * SECOND_MS,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    { from: settings.mailFrom },
  );
  return {
    async send({ to, ...mail }) {
      // As an object the address is one recipient, whatever characters it holds.
      await transport.sendMail({ ...mail, to: { name: '', address: to } });
    },
    close: () => transport.close(),
  };
}
