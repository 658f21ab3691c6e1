import cors from '@fastify/cors';
import type { Settings } from '../settings';
import type { Api } from './api';

const PREFLIGHT_CACHE_SECONDS = 7200;

/**
 * A page that loads anything sets its own content security policy. There is no
 * `Cross-Origin-Opener-Policy`: under it, the web app would see its approval window as closed at once.
 */
export function sendSecurityHeaders(api: Api, { publicUrl }: Settings): void {
  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers).header('x-request-id', request.id);
    done();
  });
}

/** Only a web build of the app on another origin needs CORS, and it is listed as a place to return to. */
export async function allowAppOrigins(api: Api, { appReturnUrls }: Settings): Promise<void> {
  const origin = appReturnUrls.filter((url) => /^https?:/i.test(url)).map((url) => new URL(url).origin);
  if (origin.length === 0) return;
  await api.register(cors, {
    origin,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'x-request-id'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
    strictPreflight: false,
  });
}
