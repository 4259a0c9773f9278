import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

const POSTGRES_PORT = 5432;

/**
 * Starts a loopback TCP proxy to `targetUrl`. It keeps its port during an outage, so that no other
 * test can take it.
 */
export async function startFaultProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'refusing' | 'silent' = 'forwarding';
  let refusedCount = 0;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => state === 'forwarding' && destination.write(chunk));
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      if (state !== 'silent') destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'refusing') {
      refusedCount += 1;
      return client.destroy();
    }
    const target = connect({ host: hostname, port: port || POSTGRES_PORT, noDelay: true });
    forwardData(client, target);
    forwardData(target, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  const cutConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: url.href.replace(/\/$/, ''),
    cutConnections,
    getRefusedCount: () => refusedCount,
    refuseConnections() {
      state = 'refusing';
      cutConnections();
    },
    /** Discards all data and hides every close, as a broken network does. */
    dropPackets() {
      state = 'silent';
    },
    resumeForwarding() {
      cutConnections();
      state = 'forwarding';
    },
    async stop() {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}
