import { findTransition } from '@voter/rules';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { useTestService } from '../support/service';
import { actions, callAction } from './actions';

const service = useTestService();
let staff;

beforeAll(async () => {
  staff = {
    holder: await service.createStaff('reviewer'),
    reviewer: await service.createStaff('reviewer'),
    supervisor: await service.createStaff('supervisor'),
    admin: await service.createStaff('admin'),
  };
});

const supervisors = ['supervisor', 'admin'];

/** Written out independently of the rules: action, who may take it, and the resulting status. */
const expectedFlow = {
  submitted: {
    path: [],
    allowed: [
      ['edit', ['applicant'], 'submitted'],
      ['cancel', ['applicant'], 'cancelled'],
      ['claim', ['holder', 'reviewer', ...supervisors], 'in_review'],
    ],
  },
  in_review: {
    path: ['claim'],
    allowed: [
      ['edit', ['applicant'], 'in_review'],
      ['cancel', ['applicant'], 'cancelled'],
      ['claim', ['holder'], 'in_review'],
      ['observe', ['holder'], 'observed'],
      ['unlock', ['holder'], 'in_review'],
      ['accept', ['holder'], 'accepted'],
      ['reject', ['holder'], 'rejected'],
    ],
  },
  observed: {
    path: ['claim', 'observe'],
    allowed: [
      ['respond', ['applicant'], 'in_review'],
      ['cancel', ['applicant'], 'cancelled'],
      ['extend', supervisors, 'observed'],
      ['withdraw', supervisors, 'in_review'],
    ],
  },
  accepted: {
    path: ['claim', 'accept'],
    allowed: [
      ['edit', ['applicant'], 'accepted'],
      ['cancel', ['applicant'], 'cancelled'],
      ['unlock', supervisors, 'accepted'],
      ['revoke', supervisors, 'rejected'],
    ],
  },
  rejected: { path: ['claim', 'reject'], allowed: [] },
  cancelled: { path: ['cancel'], allowed: [] },
};

async function createCase(path) {
  const applicant = await service.createApplicant();
  let request = await applicant.submitRequest();
  for (const action of path) {
    await callAction(action === 'cancel' ? applicant : staff.holder, action, request);
    request = await applicant.readRequest(request.id);
  }
  return { callers: { applicant, ...staff }, request };
}

describe.each(Object.entries(expectedFlow))('a request that is %s', (status, { path, allowed }) => {
  const allowedCalls = allowed.flatMap(([action, roles, nextStatus]) =>
    roles.map((role) => ({ action, role, nextStatus })),
  );

  test.each(allowedCalls)(
    'becomes $nextStatus on $action by the $role',
    async ({ action, role, nextStatus }) => {
      const { callers, request } = await createCase(path);
      expect(await callAction(callers[role], action, request)).toMatchObject({
        status: 200,
        body: { status: nextStatus },
      });
    },
  );

  test('refuses every other action of every role, and stays unchanged', async () => {
    const { callers, request } = await createCase(path);
    const stranger = await service.createApplicant();

    for (const [role, caller] of Object.entries({ ...callers, stranger })) {
      for (const action of actions) {
        if (allowedCalls.some((call) => call.action === action && call.role === role)) continue;
        const response = await callAction(caller, action, request);
        expect(response.status, `${action} by the ${role}`).toBeOneOf([403, 404, 409]);
      }
    }
    expect(await callers.applicant.readRequest(request.id)).toMatchObject({
      status,
      version: request.version,
    });
  });
});

test('a random walk over HTTP always agrees with the status table', async () => {
  // Terminal actions are rare, so that walks are long.
  const weights = { cancel: 1, reject: 1, revoke: 1, accept: 2 };
  const anyAction = fc.oneof(
    ...actions.map((action) => ({ arbitrary: fc.constant(action), weight: weights[action] ?? 8 })),
  );

  const property = fc.asyncProperty(
    fc.array(anyAction, { minLength: 25, maxLength: 25 }),
    async (walk) => {
      const { callers, request: submitted } = await createCase([]);
      let request = submitted;
      for (const action of walk) {
        const transition = findTransition(request.status, action);
        const caller = ['edit', 'respond', 'cancel'].includes(action)
          ? callers.applicant
          : staff.supervisor;
        const response = await callAction(caller, action, request);

        expect(response.body).toMatchObject(
          transition ? { status: transition.to } : { code: 'wrong_status' },
        );
        if (transition) request = response.body;
        expect(request.statusEvents.at(-1).to).toBe(request.status);
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 20 });
});
