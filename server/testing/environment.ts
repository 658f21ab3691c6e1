import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

/** The least that `readSettings` accepts. Nothing listens at these addresses. */
export const ENVIRONMENT = {
  PORT: '0',
  DATA_DIR: 'data',
  SECRET_KEY: 'c0ffee00'.repeat(8),
  OPERATOR_TOKEN: 'an-operator-token-of-32-characters',
  PAYPAL_API_URL: 'http://127.0.0.1:9',
  PAYPAL_CLIENT_ID: 'client',
  PAYPAL_CLIENT_SECRET: 'secret',
  SMTP_URL: 'smtp://127.0.0.1:9',
  MAIL_FROM: 'Petrol Pay <receipts@example.org>',
};

/** Removed when the test ends. */
function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'petrol-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A self-signed certificate for 127.0.0.1, as the two settings that name its files. */
export async function makeCertificate(): Promise<{ TLS_CERT: string; TLS_KEY: string }> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const folder = temporaryFolder();
  const files = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  writeFileSync(files.TLS_CERT, cert);
  writeFileSync(files.TLS_KEY, key);
  return files;
}
