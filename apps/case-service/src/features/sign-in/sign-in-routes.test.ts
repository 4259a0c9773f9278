import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { rateLimits } from '../../infra/http/limits';

const service = useTestService();

test('one address cannot start sign-ins without limit', async () => {
  const { max } = rateLimits.signInStart;
  let response;
  // Twice the limit, because the time window may restart during the loop.
  for (let count = 0; count <= 2 * max && response?.status !== 429; count++) {
    response = await fetch(`${service.url}/auth/authorize`);
    await response.arrayBuffer();
  }

  expect(response.status).toBe(429);
  expect(response.headers.has('retry-after')).toBe(true);
});
