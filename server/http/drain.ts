import { PATIENCE_MS } from '@petrol/contract';
import type { Socket } from 'node:net';
import { SECOND_MS } from '../clock';
import type { Api } from './api';

/** Long enough for a driver who waits on PayPal to get an answer. */
const GRACE_MS = PATIENCE_MS + 2 * SECOND_MS;
const SWEEP_MS = 25;

/** Node's own `close` waits on connections that are kept alive after their answer, or were never used. */
export function drainOnClose(api: Api): void {
  const sockets = new Set<Socket>();
  let sweeper: NodeJS.Timeout | undefined;

  api.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  api.addHook('preClose', (done) => {
    const deadline = performance.now() + GRACE_MS;
    sweeper = setInterval(() => {
      api.server.closeIdleConnections();
      const isOverdue = performance.now() > deadline;
      for (const socket of sockets) if (isOverdue || socket.bytesRead === 0) socket.destroy();
    }, SWEEP_MS);
    done();
  });
  api.addHook('onClose', (_api, done) => {
    clearInterval(sweeper);
    done();
  });
}
