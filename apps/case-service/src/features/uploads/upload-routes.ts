import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { isRefusal } from '../../infra/refusal';
import { deleteDraft } from './delete-draft';
import { createMemoryBudget } from './memory-budget';
import { receiveUploadForm } from './receive-upload-form';
import { uploadFile } from './upload-file';

export const UPLOAD_BUDGET_BYTES = 64 * 1024 * 1024;

export function addUploadRoutes(router: Router, collaborators: Collaborators): void {
  const budget = createMemoryBudget(UPLOAD_BUDGET_BYTES);

  router.add(
    'POST /uploads',
    { access: 'applicant', accountCheck: 'consent', rateLimit: 'write' },
    async ({ call, request }) => {
      const reservation = budget.openReservation();
      try {
        const form = await receiveUploadForm(request.raw, reservation);
        return isRefusal(form) ? form : await uploadFile(collaborators, call, form);
      } finally {
        reservation.release();
      }
    },
  );

  router.add(
    'DELETE /requests/:id',
    { access: 'applicant', rateLimit: 'write' },
    ({ call, params }) => deleteDraft(collaborators, call, params.id),
  );
}
