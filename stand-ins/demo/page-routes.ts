import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { LOOPBACK } from '../listen';
import type { Mailbox } from './mailbox';
import type { Panel } from './panel';
import { actionSchema } from './panel-messages';

export const OWN_HOSTS = ['localhost', LOOPBACK];

const PAGE_POLICY =
  "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; frame-ancestors 'none'";
/** Lets the page fit a frame with the phone's sensors before the app's first line runs. */
const ANNOUNCE_BOOT = "<script>frameElement?.dispatchEvent(new Event('boot'))</script>";

export interface PageParts {
  panel: Panel;
  mailbox: Mailbox;
  pageDir: string;
  appDir: string;
}

export async function addPage(
  front: FastifyInstance,
  { panel, mailbox, pageDir, appDir }: PageParts,
): Promise<void> {
  const appPage = readFileSync(join(appDir, 'index.html'), 'utf8').replace(
    '</head>',
    `${ANNOUNCE_BOOT}</head>`,
  );
  front.addHook('onRequest', async ({ url, headers }, reply) => {
    if (!url.startsWith('/app/') || !headers.accept?.startsWith('text/html')) return;
    return reply.type('text/html').header('cache-control', 'no-store').send(appPage);
  });

  await front.register(async (page) => {
    // The inbox holds password reset codes, so a foreign name that resolves to this machine gets nothing.
    page.addHook('onRequest', async ({ hostname }, reply) => {
      reply.header('content-security-policy', PAGE_POLICY).header('cache-control', 'no-store');
      if (!OWN_HOSTS.includes(hostname))
        return reply.code(403).send({ message: 'Open the demo as localhost' });
    });
    await page.register(serveStatic, {
      root: pageDir,
      prefix: '/demo/',
      wildcard: false,
      cacheControl: false,
    });
    page.get('/', (_request, reply) => reply.sendFile('index.html'));
    page.get('/demo/state', () => panel.state());

    page.get<{ Params: { id: string } }>('/demo/letters/:id', ({ params }, reply) => {
      const letter = mailbox.letters.find(({ id }) => String(id) === params.id);
      return reply.code(letter ? 200 : 404).send(letter ?? { message: 'No such mail' });
    });

    page.post('/demo/actions', async ({ body }, reply) => {
      const { data: action, error } = actionSchema.safeParse(body);
      if (error) return reply.code(400).send({ message: z.prettifyError(error) });
      return panel.act(action).then(
        () => panel.state(),
        ({ message }: Error) => reply.code(409).send({ message }),
      );
    });
  });
}
