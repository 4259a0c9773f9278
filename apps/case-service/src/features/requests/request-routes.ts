import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { answerObservations } from './answer-observations';
import { cancelRequest } from './cancel-request';
import { editRequest } from './edit-request';
import { readRequest, readRequests } from './read-requests';
import { submitRequest } from './submit-request';

export function addRequestRoutes(router: Router, collaborators: Collaborators): void {
  router.add(
    'POST /requests',
    {
      access: 'applicant',
      accountCheck: 'in-use-case',
      rateLimit: 'write',
      ignoresIdempotencyKey: true,
    },
    ({ call, body }) => submitRequest(collaborators, call, body),
  );

  router.add('GET /requests', { access: 'applicant', rateLimit: 'read' }, ({ call }) =>
    readRequests(collaborators, call.actor.accountId),
  );

  router.add(
    'GET /requests/:id',
    { access: 'applicant', accountCheck: 'in-use-case', rateLimit: 'read' },
    ({ call, params }) => readRequest(collaborators, call.actor.accountId, params.id),
  );

  router.add(
    'PATCH /requests/:id',
    { access: 'applicant', rateLimit: 'write' },
    ({ call, params, body }) => editRequest(collaborators, call, params.id, body),
  );

  router.add(
    'POST /requests/:id/responses',
    { access: 'applicant', rateLimit: 'write' },
    ({ call, params, body }) => answerObservations(collaborators, call, params.id, body),
  );

  router.add(
    'POST /requests/:id/cancel',
    { access: 'applicant', rateLimit: 'write' },
    ({ call, params, body }) => cancelRequest(collaborators, call, params.id, body),
  );
}
