import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { isRefusal } from '../../infra/refusal';
import { exportList } from './export-list';
import { readExports } from './read-exports';

export function addListRoutes(router: Router, collaborators: Collaborators): void {
  router.add(
    'GET /review/elections/:id/accepted.csv',
    { access: 'supervisor', rateLimit: 'write' },
    async ({ call, params, query, reply }) => {
      const result = await exportList(collaborators, call, params.id, query);
      if (isRefusal(result)) return result;

      const suffix = query.since ? `-since-${query.since}` : '';
      reply.headers({
        'content-type': 'text/csv; charset=utf-8',
        'content-disposition': `attachment; filename="${query.modality}-${result.number}${suffix}.csv"`,
        'export-number': result.number,
      });
      return result.csv;
    },
  );

  router.add(
    'GET /review/elections/:id/exports',
    { access: 'supervisor', rateLimit: 'staff' },
    ({ params }) => readExports(collaborators, params.id),
  );
}
