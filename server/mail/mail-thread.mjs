// @ts-check
// Node loads a thread's file itself, so it cannot be TypeScript.
import { createTransport } from 'nodemailer';
import { workerData } from 'piscina';

const transport = createTransport(workerData.smtp, workerData.defaults);

/** @param {import('nodemailer').SendMailOptions} mail */
export default async function send(mail) {
  await transport.sendMail(mail);
}
