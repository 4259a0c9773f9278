import { expect, test, vi } from 'vitest';
import { createTestDevice } from '../../test/test-device';
import { startDataLayer } from './start-data-layer';

test('a recreated view does not remove the temporary files again', async () => {
  const device = createTestDevice({ sharing: { removeTemporaryFiles: vi.fn() } });

  await startDataLayer(device);
  await startDataLayer(device);

  expect(device.sharing.removeTemporaryFiles).toHaveBeenCalledOnce();
});
