import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { readAccount } from './read-account';
import { updateAccount } from './update-account';

export function addAccountRoutes(router: Router, collaborators: Collaborators): void {
  router.add('GET /account', { access: 'applicant', rateLimit: 'read' }, ({ call }) =>
    readAccount(collaborators, call.actor.accountId),
  );

  router.add('PATCH /account', { access: 'applicant', rateLimit: 'write' }, ({ call, body }) =>
    updateAccount(collaborators, call, body),
  );
}
