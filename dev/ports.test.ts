import { expect, onTestFinished, test } from 'vitest';
import { checkPortsAreFree, reservePort } from './ports';

test('a port in use is reported by its number', async () => {
  const { port, release } = await reservePort();
  onTestFinished(release);

  await expect(checkPortsAreFree([port])).rejects.toThrow(`Port ${port} is in use`);
});
