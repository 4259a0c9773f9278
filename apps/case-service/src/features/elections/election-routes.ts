import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { refuse } from '../../infra/refusal';
import { makeElectionCurrent } from './make-election-current';
import { saveElection } from './save-election';

export function addElectionRoutes(router: Router, collaborators: Collaborators): void {
  const { elections } = collaborators;

  router.add(
    'GET /elections/current',
    { access: 'public', rateLimit: 'read' },
    async ({ call }) => {
      const current = await elections.findCurrentElection();
      if (!current) return refuse('not_found');
      const { isCurrent, ...election } = current;
      return { ...election, serverTime: call.now.toISOString() };
    },
  );

  router.add('GET /review/elections', { access: 'reviewer', rateLimit: 'staff' }, () =>
    elections.listElections(),
  );

  router.add(
    'PUT /admin/elections/:id',
    { access: 'admin', rateLimit: 'staff' },
    ({ call, params, body }) => saveElection(collaborators, call, params.id, body),
  );

  router.add(
    'POST /admin/elections/:id/make-current',
    { access: 'admin', rateLimit: 'staff' },
    ({ call, params }) => makeElectionCurrent(collaborators, call, params.id),
  );
}
