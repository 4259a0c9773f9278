import { expect, onTestFinished, test, vi } from 'vitest';

import { renderCardPhotos } from '../../../../../dev/samples';
import { startCardReaderPool } from './card-reader-pool';

const { front, back, expected } = await renderCardPhotos({ seed: 3, tier: 'scan' });

function startPool() {
  const logger = { warn: vi.fn(), error: vi.fn() };
  const pool = startCardReaderPool({ logger, workerCount: 1, maxQueueLength: 0 });
  onTestFinished(pool.close);
  return { ...pool, logger };
}

test('a full pool answers busy, and still reads the card that it accepted', async () => {
  const { readCard } = startPool();

  const outcomes = await Promise.all([readCard(front, back), readCard(front, back)]);

  expect(outcomes).toMatchObject([
    { kind: 'read', reading: { fields: expected } },
    { kind: 'busy' },
  ]);
});

test('an image that cannot be decoded is logged and answered as unavailable', async () => {
  const { readCard, logger } = startPool();

  expect(await readCard(Buffer.from('not an image'), back)).toEqual({ kind: 'unavailable' });
  expect(logger.error).toHaveBeenCalledOnce();
});

test('without a runtime binary the pool starts, says so, and answers unavailable', async () => {
  vi.doMock('onnxruntime-node', () => {
    throw new Error('Cannot find module onnxruntime_binding.node');
  });
  onTestFinished(() => vi.doUnmock('onnxruntime-node'));
  const { readCard, logger } = startPool();

  expect(await readCard(front, back)).toEqual({ kind: 'unavailable' });
  expect(logger.warn).toHaveBeenCalledWith(
    expect.anything(),
    expect.stringContaining('Card reading is off'),
  );
});
