import { mimeTypes } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { isRefusal } from '../../infra/refusal';
import { issueReceipt } from './issue-receipt';

export function addReceiptRoutes(router: Router, collaborators: Collaborators): void {
  router.add(
    'GET /requests/:id/receipt.pdf',
    { access: 'applicant', rateLimit: 'document' },
    async ({ call, params, reply }) => {
      const receipt = await issueReceipt(collaborators, call, params.id);
      if (isRefusal(receipt)) return receipt;
      reply
        .type(mimeTypes.pdf)
        .header('content-disposition', `attachment; filename="${receipt.fileName}"`);
      return receipt.content;
    },
  );
}
