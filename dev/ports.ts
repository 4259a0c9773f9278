import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { SetupError } from './setup-error';

const POLL_INTERVAL_MS = 200;

export type Ports = Record<'service' | 'console' | 'app' | 'backOffice', number>;

export function getPorts(offset: number): Ports {
  return {
    service: 4000 + offset,
    console: 4001 + offset,
    app: 8081 + offset,
    backOffice: 5173 + offset,
  };
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isListening(port)) {
      throw new SetupError(
        `Port ${port} is in use. Stop the program that holds it (see: lsof -i :${port}), ` +
          'or use other ports:\n  npm run dev -- --port-offset 100',
      );
    }
  }
}

/** Holds a loopback port, by default a free one, for a server that needs its URL before it listens. */
export async function reservePort(
  requestedPort = 0,
): Promise<{ port: number; release: () => Promise<unknown> }> {
  const placeholder = createServer((socket) => socket.destroy()).unref();
  await once(placeholder.listen(requestedPort, '127.0.0.1'), 'listening');
  // A listening TCP server always reports an AddressInfo.
  const { port } = placeholder.address() as AddressInfo;
  return { port, release: () => once(placeholder.close(), 'close') };
}

/** Stays below the ephemeral ports, one of which another socket could get while a process starts. */
export async function findUnusedPort(): Promise<number> {
  const reservation = await reservePort(randomInt(10_000, 32_000)).catch(() => null);
  if (!reservation) return findUnusedPort();
  await reservation.release();
  return reservation.port;
}

export async function waitUntilListening(port: number): Promise<void> {
  while (!(await isListening(port))) await delay(POLL_INTERVAL_MS);
}

// Connects instead of binding: macOS lets a loopback listener share its port with a wildcard one.
async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
