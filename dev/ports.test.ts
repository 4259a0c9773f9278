import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { checkPortsAreFree } from './ports';

test('a port in use is reported by its number', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await expect(checkPortsAreFree([port])).rejects.toThrow(`Port ${port} is in use`);
});
