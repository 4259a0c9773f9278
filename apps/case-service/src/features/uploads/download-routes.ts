import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';
import { mimeTypes } from '@voter/rules';
import pLimit from 'p-limit';
import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { isRefusal, refuse } from '../../infra/refusal';
import { downloadFile } from './download-file';
import { createMemoryBudget, type MemoryBudget } from './memory-budget';

const DOWNLOAD_BUDGET_BYTES = 96 * 1024 * 1024;
// A file's size is unknown until it is read, so reads are limited by count.
const MAX_CONCURRENT_READ_COUNT = 8;

export function addDownloadRoutes(router: Router, collaborators: Collaborators): void {
  const budget = createMemoryBudget(DOWNLOAD_BUDGET_BYTES);
  const limitReads = pLimit(MAX_CONCURRENT_READ_COUNT);

  router.add(
    'GET /media/:id',
    { access: 'public', rateLimit: 'read' },
    async ({ params, query, reply }) => {
      const file = await limitReads(downloadFile, collaborators, params.id, query);
      if (isRefusal(file)) return file;
      if (!reserveUntilSent(budget, reply.raw, file.content.length)) return refuse('busy');

      // A PDF can hold scripts, so a browser must not open it on the service's origin.
      const disposition = file.format === 'pdf' ? 'attachment' : 'inline';
      reply.type(mimeTypes[file.format]).headers({
        'content-disposition': `${disposition}; filename="${params.id}.${file.format}"`,
        'cross-origin-resource-policy': 'cross-origin',
      });
      return file.content;
    },
  );
}

/** Gives false if `budget` has no room for `byteCount`. A later eviction closes the connection. */
function reserveUntilSent(
  budget: MemoryBudget,
  response: ServerResponse,
  byteCount: number,
): boolean {
  const { addBytes, evictionSignal, release } = budget.openReservation();
  addBytes(byteCount);
  if (evictionSignal.aborted) return false;
  evictionSignal.addEventListener('abort', () => response.destroy());
  finished(response, release);
  return true;
}
