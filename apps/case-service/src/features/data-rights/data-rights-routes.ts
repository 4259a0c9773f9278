import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { eraseAccount } from './erase-account';
import { exportAccount } from './export-account';

export function addDataRightsRoutes(router: Router, collaborators: Collaborators): void {
  router.add('GET /account/export', { access: 'applicant', rateLimit: 'document' }, ({ call }) =>
    exportAccount(collaborators, call),
  );

  // The guard must not require the account, or a repeat after a lost reply would be refused.
  router.add(
    'DELETE /account',
    { access: 'applicant', accountCheck: 'in-use-case', rateLimit: 'write' },
    ({ call }) => eraseAccount(collaborators, call),
  );
}
