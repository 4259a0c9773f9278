import { DAY_MS } from '@voter/rules';

let callCount = 0;

/** A valid call for each action. `callCount` makes each extension later than the last. */
const routes = {
  edit: () => ['PATCH /requests/:id', { changes: {} }],
  respond: (request) => [
    'POST /requests/:id/responses',
    {
      replies: request.observations
        .filter(({ state }) => state === 'open')
        .map(({ id }) => ({ observationId: id, reply: 'It is correct.' })),
    },
  ],
  cancel: () => ['POST /requests/:id/cancel', { reason: 'other' }],
  claim: () => ['POST /review/requests/:id/claim', {}],
  observe: () => [
    'POST /review/requests/:id/observations',
    { observations: [{ target: 'address_proof', reasonCode: 'too_old' }] },
  ],
  unlock: () => ['POST /review/requests/:id/unlock', { fields: ['address.unit'] }],
  accept: () => ['POST /review/requests/:id/accept', {}],
  reject: () => ['POST /review/requests/:id/reject', { reasonCode: 'not_eligible' }],
  revoke: () => ['POST /review/requests/:id/revoke', { reasonCode: 'duplicate' }],
  extend: () => [
    'POST /review/requests/:id/extend',
    { dueAt: new Date(Date.now() + (11 + callCount) * DAY_MS).toISOString() },
  ],
  withdraw: () => ['POST /review/requests/:id/withdraw', {}],
};

export const actions = Object.keys(routes);

export function callAction(caller, action, request) {
  callCount += 1;
  const [endpoint, body] = routes[action](request);
  return caller.call(endpoint, {
    params: { id: request.id },
    idempotencyKey: `call-${callCount}`,
    body: { version: request.version, ...body },
  });
}
