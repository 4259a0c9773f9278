import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Holds a free loopback port until `release`, so that no parallel test takes it meanwhile. */
export async function reservePort() {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { port, release: () => once(server.close(), 'close') };
}
