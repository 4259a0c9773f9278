import { randomUUID } from 'node:crypto';
import { endpoints } from '@voter/contract';
import { expect, test } from 'vitest';
import { useTestService } from '../support/service';

const service = useTestService();

const staffEndpoints = Object.keys(endpoints).filter((name) =>
  / \/(review|admin)\/|^(GET|DELETE) \/staff\//.test(name),
);

const supervisorPaths = /\/(revoke|extend|withdraw|audit|staff|exports|accepted\.csv)$/;

/** Written independently of the routes' own policies. */
function listAllowedRoles(name) {
  if (name.includes(' /admin/')) return ['admin'];
  return supervisorPaths.test(name) ? ['supervisor', 'admin'] : ['reviewer', 'supervisor', 'admin'];
}

async function getAccessOutcome(caller, name) {
  const { body } = await caller.call(name, {
    params: { id: randomUUID(), queue: 'new' },
    body: endpoints[name].body ? {} : undefined,
  });
  return ['unauthenticated', 'forbidden', 'internal_error'].includes(body.code)
    ? body.code
    : 'admitted';
}

test('every endpoint of the contract has a route with an access policy', () => {
  expect([...service.routePolicies.keys()].sort()).toEqual(Object.keys(endpoints).sort());
});

test.each(staffEndpoints)('%s admits only its roles', async (name) => {
  expect(await getAccessOutcome(service, name)).toBe('unauthenticated');
  expect(await getAccessOutcome(await service.createApplicant(), name)).toBe('forbidden');
  for (const role of ['reviewer', 'supervisor', 'admin']) {
    const expected = listAllowedRoles(name).includes(role) ? 'admitted' : 'forbidden';
    expect(await getAccessOutcome(await service.createStaff(role), name), role).toBe(expected);
  }
});
