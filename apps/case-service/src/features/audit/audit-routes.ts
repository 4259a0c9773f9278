import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { readAuditTrail } from './read-audit-trail';

export function addAuditRoutes(router: Router, collaborators: Collaborators): void {
  router.add('GET /review/audit', { access: 'supervisor', rateLimit: 'staff' }, ({ call, query }) =>
    readAuditTrail(collaborators, call, query),
  );
}
