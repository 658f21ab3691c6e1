import proxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

export interface FrontOptions {
  /** Gets every request that nothing else takes, with the caller's address in `X-Forwarded-For`. */
  serverUrl: string;
  /** A web build of the app, served under `/app/`. */
  appDir?: string;
  /** Further servers by path prefix, which is taken off: `{ '/paypal': url }`. */
  mounts?: Record<string, string>;
}

/** Puts the app, the server and the stand-ins' pages on one origin. Add any routes, `/` included, then listen. */
export async function createFront({
  serverUrl,
  appDir,
  mounts = {},
}: FrontOptions): Promise<FastifyInstance> {
  const front = Fastify({ forceCloseConnections: true });
  if (appDir) {
    await front.register(
      async (app) => {
        await app.register(serveStatic, { root: appDir, wildcard: false, index: false });
        app.get('/', (_request, reply) => reply.sendFile('index.html'));
        app.get('/*', (_request, reply) => reply.sendFile('index.html'));
      },
      { prefix: '/app' },
    );
  }
  for (const [prefix, upstream] of Object.entries(mounts)) await front.register(proxy, { prefix, upstream });
  await front.register(proxy, {
    upstream: serverUrl,
    routes: ['/*'],
    websocket: true,
    replyOptions: {
      rewriteRequestHeaders: (request, headers) => ({ ...headers, 'x-forwarded-for': request.ip }),
    },
  });
  return front;
}
