import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { readDashboard } from './read-dashboard';

export function addDashboardRoutes(router: Router, collaborators: Collaborators): void {
  router.add(
    'GET /review/elections/:id/dashboard',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params }) => readDashboard(collaborators, params.id, call.now),
  );
}
