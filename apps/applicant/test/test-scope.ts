import { followAccountScope } from '../src/data/account-scope';
import { openDeviceScope } from '../src/data/device-scope';
import { createTestDevice } from './test-device';

/** The scope of a signed-in user on a test device. `client` stands in for the service. */
export async function openTestScope(client) {
  const deviceScope = await openDeviceScope(createTestDevice());
  deviceScope.session.update(() => ({ status: 'signed_in', userId: 'ana' }));
  const accountScope = await followAccountScope(deviceScope);
  return { ...accountScope.getState(), client };
}
