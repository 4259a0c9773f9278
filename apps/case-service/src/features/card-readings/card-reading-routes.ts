import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { readCard } from './read-card';

export function addCardReadingRoutes(router: Router, collaborators: Collaborators): void {
  router.add('POST /card-readings', { access: 'applicant', rateLimit: 'write' }, ({ call, body }) =>
    readCard(collaborators, call, body),
  );
}
