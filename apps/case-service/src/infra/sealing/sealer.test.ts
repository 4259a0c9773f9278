import { createSecretKey } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSealer } from './sealer';

const sealer = await createSealer(async () => [
  { purpose: 'sealing', generation: 1, key: createSecretKey(Buffer.alloc(32, 1)) },
  { purpose: 'lookup', generation: 1, key: createSecretKey(Buffer.alloc(32, 2)) },
]);

test('any bytes open as they were sealed', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string(), fc.uint8Array(), async (context, bytes) => {
      expect(await sealer.open(context, sealer.seal(context, bytes))).toEqual(Buffer.from(bytes));
    }),
    { seed: 1 },
  );
});

test('equal values seal differently', () => {
  const sealed = Array.from({ length: 1000 }, () => sealer.sealJson('row:1', 'Belén'));
  expect(new Set(sealed.map((bytes) => bytes.toString('hex'))).size).toBe(1000);
});

test('a value does not open under another context', async () => {
  await expect(sealer.openJson('row:2', sealer.sealJson('row:1', 'Belén'))).rejects.toThrow();
});

test('a value with any byte changed does not open', async () => {
  const sealed = sealer.sealJson('row:1', 'Belén');
  for (const index of sealed.keys()) {
    const altered = Buffer.from(sealed.with(index, sealed[index] ^ 1));
    await expect(sealer.open('row:1', altered)).rejects.toThrow();
  }
});

test('a value cut at any length does not open', async () => {
  const sealed = sealer.sealJson('row:1', 'Belén');
  for (const length of sealed.keys()) {
    await expect(sealer.open('row:1', sealed.subarray(0, length))).rejects.toThrow();
  }
});

test('equal values hash differently in different domains', () => {
  expect(sealer.hash('name', 'A')).not.toEqual(sealer.hash('email', 'A'));
});

test('a value stored in format 1 still opens', async () => {
  const stored = Buffer.from('AQAAAAEDAwMDAwMDAwMDAwPaI3H2PC1ZS0DN8797GBPZpHyKVMYrVVE=', 'base64');
  expect(await sealer.openJson('row:1', stored)).toBe('Belén');
});

test('a stored hash still matches', () => {
  expect(sealer.hash('name', 'Belén').toString('hex')).toBe('6e08bdab86f8545fecbea322f35967b6');
});
