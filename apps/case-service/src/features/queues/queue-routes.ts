import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { claimNextCase } from './claim-next-case';
import { countQueues } from './count-queues';
import { readQueue } from './read-queue';
import { reserveNextCase } from './reserve-next-case';
import { searchCases } from './search-cases';

export function addQueueRoutes(router: Router, collaborators: Collaborators): void {
  router.add('GET /review/queues', { access: 'reviewer', rateLimit: 'staff' }, ({ call }) =>
    countQueues(collaborators, call),
  );

  router.add(
    'GET /review/queues/:queue',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params, query }) => readQueue(collaborators, call, params.queue, query.cursor),
  );

  router.add(
    'POST /review/next-case',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, body }) => claimNextCase(collaborators, call, body),
  );

  router.add(
    'POST /review/reservation',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, body }) => reserveNextCase(collaborators, call, body),
  );

  router.add('POST /review/search', { access: 'reviewer', rateLimit: 'staff' }, ({ call, body }) =>
    searchCases(collaborators, call, body),
  );
}
