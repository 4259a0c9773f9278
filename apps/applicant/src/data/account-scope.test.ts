import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../test/test-device';
import { followAccountScope } from './account-scope';
import { openDeviceScope } from './device-scope';

test("a user's scope opens only after the session is saved", async () => {
  const device = createTestDevice();
  const deviceScope = await openDeviceScope(device);
  const accountScope = await followAccountScope(deviceScope);
  const events = [];
  const { write } = device.storage;
  device.storage.write = async (key, bytes) => {
    await setImmediate();
    await write(key, bytes);
    events.push('saved');
  };
  accountScope.subscribe(() => events.push('opened'));

  deviceScope.session.update(() => ({ status: 'signed_in', userId: 'ana', tokens: {} }));

  await expect.poll(() => events).toHaveLength(2);
  expect(events).toEqual(['saved', 'opened']);
});
