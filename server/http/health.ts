import { z } from 'zod';
import type { Api } from './api';

/** Touches nothing, so it needs no limit: load balancers and every phone's network check call it. */
export function healthRoute(api: Api): void {
  api.get(
    '/health',
    {
      config: { access: 'guest', rateLimit: false },
      schema: {
        summary: 'Answers once the server is ready',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => ({ status: 'ok' as const }),
  );
}
