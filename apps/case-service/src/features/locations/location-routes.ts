import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { refuse } from '../../infra/refusal';

export function addLocationRoutes(router: Router, { geocoder }: Collaborators): void {
  router.add(
    'POST /locations/reverse-geocode',
    { access: 'applicant', rateLimit: 'write' },
    async ({ body }) => (await geocoder.findLocality(body)) ?? refuse('busy'),
  );
}
