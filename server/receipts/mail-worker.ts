import type { EmailStatus } from '@petrol/contract';
import { MINUTE_MS, SECOND_MS, toIso } from '../clock';
import type { Context } from '../context';
import { rowCodec } from '../database/columns';
import type { Statement } from '../database/database';
import { MAIL_CONNECTIONS, type Mailer } from '../mail/mailer';
import { claimDueRows } from '../work/claim';
import { startWorker, type Worker } from '../work/worker';
import type { ReceiptRow } from './receipt';
import { receiptMail } from './receipt-mail';
import { receipts } from './tables';

const LEASE_MS = MINUTE_MS;

const ADDRESSES: Statement = {
  name: 'receipt-addresses',
  text: 'select id, email from users where id = any ($1)',
};
// A refund or a resend during the sending moves the due time, and so gets a mail of its own.
const FINISH: Statement = {
  name: 'receipt-mailed',
  text: 'update receipts set email_status = $2, email_due_at = null where id = $1 and email_due_at = $3',
};

const receiptCodec = rowCodec(receipts);

interface DueMail {
  row: ReceiptRow;
  /** None once the account is deleted. */
  to: string | null | undefined;
}

export function startReceiptMail(context: Context, mailer: Mailer): Worker {
  const { database, log } = context;
  const claimRows = claimDueRows(database, receipts.emailDueAt, LEASE_MS);

  async function claim(now: number, limit: number): Promise<DueMail[]> {
    const rows = (await claimRows(now, limit)).map(receiptCodec.decode);
    if (rows.length === 0) return [];
    const users = await database.query<{ id: string; email: string | null }>(ADDRESSES, [
      rows.map(({ userId }) => userId),
    ]);
    return rows.map((row) => ({ row, to: users.find(({ id }) => id === row.userId)?.email }));
  }

  async function send(row: ReceiptRow, to: string): Promise<EmailStatus> {
    try {
      await mailer.send(receiptMail(row, to));
      return 'SENT';
    } catch (err) {
      log.warn({ err, receiptId: row.id }, 'A receipt was not mailed');
      return 'FAILED';
    }
  }

  return startWorker(context, {
    name: 'receipt mail',
    pollMs: 5 * SECOND_MS,
    capacity: 2 * MAIL_CONNECTIONS,
    claim,
    async run({ row, to }) {
      const status = to ? await send(row, to) : row.emailStatus;
      await database.query(FINISH, [row.id, status, toIso(row.emailDueAt)]);
    },
  });
}
