import type { Context } from '../context';
import type { Api } from '../http/api';
import type { Mailer } from '../mail/mailer';
import type { Worker } from '../work/worker';
import { startReceiptMail } from './mail-worker';
import { startReceiptPurge } from './retention';
import { receiptRoutes } from './routes';

/** Purchases write the receipts. `wake` says that one is due to be mailed. */
export function startReceipts(api: Api, context: Context, mailer: Mailer): Worker {
  const mail = startReceiptMail(context, mailer);
  const purge = startReceiptPurge(context);
  receiptRoutes(api, context, mail.wake);
  return {
    wake: mail.wake,
    async stop() {
      await Promise.all([mail.stop(), purge.stop()]);
    },
  };
}
