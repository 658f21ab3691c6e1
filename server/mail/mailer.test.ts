import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createMailer } from './mailer';

const MAIL = { to: 'anna@example.org', subject: 'Your code', text: '12345678' };

/** A mail server on loopback that offers no TLS, and a mailer that knows it by `host`. */
async function plainServerAt(host) {
  const recipients = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      recipients.push(envelope.rcptTo.map(({ address }) => address));
      stream.on('end', done).resume();
    },
  }).on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://${host}:${server.server.address().port}`;
  const mailer = createMailer({ settings: { smtpUrl, mailFrom: 'receipts@example.org' } });
  onTestFinished(() => mailer.close().then(() => server.close()));
  return { mailer, recipients };
}

test('more mails than the thread takes at once all arrive', async () => {
  const { mailer, recipients } = await plainServerAt('127.0.0.1');
  await Promise.all(Array.from({ length: 50 }, () => mailer.send(MAIL)));
  expect(recipients).toEqual(Array(50).fill([MAIL.to]));
});

test('a host that is not known as loopback gets no mail without TLS', async () => {
  // Loopback in fact, in a spelling that the mailer takes for another machine.
  const { mailer, recipients } = await plainServerAt('LOCALHOST');
  await expect(mailer.send(MAIL)).rejects.toThrow(/STARTTLS/);
  expect(recipients).toEqual([]);
});
