import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Makes `http.close()` end each connection once it has no call in progress, and the rest after
 * `timeoutMs`. Node alone ends only those that are idle at that moment and have been used.
 */
export function drainConnectionsOnClose(http: FastifyInstance, timeoutMs: number): void {
  const { server } = http;
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleConnections(): void {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  http.addHook('preClose', (done) => {
    const idleTimer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS).unref();
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs).unref();
    server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    });
    done();
  });
}
