import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { acceptCase } from './accept-case';
import { addNote } from './add-note';
import { claimCase } from './claim-case';
import { extendObservations } from './extend-observations';
import { raiseObservations } from './raise-observations';
import { readCase } from './read-case';
import { rejectCase } from './reject-case';
import { releaseCase } from './release-case';
import { resendCaseNotice } from './resend-case-notice';
import { unlockFields } from './unlock-fields';
import { withdrawObservations } from './withdraw-observations';

/** `access` is the lowest role that may call. The status table may also require the claim. */
export function addReviewRoutes(router: Router, collaborators: Collaborators): void {
  router.add(
    'GET /review/requests/:id',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params }) => readCase(collaborators, call, params.id),
  );

  router.add(
    'POST /review/requests/:id/claim',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params }) => claimCase(collaborators, call, params.id),
  );

  router.add(
    'POST /review/requests/:id/release',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params }) => releaseCase(collaborators, call, params.id),
  );

  router.add(
    'POST /review/requests/:id/observations',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params, body }) => raiseObservations(collaborators, call, params.id, body),
  );

  router.add(
    'POST /review/requests/:id/unlock',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params, body }) => unlockFields(collaborators, call, params.id, body),
  );

  router.add(
    'POST /review/requests/:id/accept',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params, body }) => acceptCase(collaborators, call, params.id, body),
  );

  router.add(
    'POST /review/requests/:id/reject',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params, body }) => rejectCase(collaborators, call, params.id, 'reject', body),
  );

  router.add(
    'POST /review/requests/:id/revoke',
    { access: 'supervisor', rateLimit: 'staff' },
    ({ call, params, body }) => rejectCase(collaborators, call, params.id, 'revoke', body),
  );

  router.add(
    'POST /review/requests/:id/extend',
    { access: 'supervisor', rateLimit: 'staff' },
    ({ call, params, body }) => extendObservations(collaborators, call, params.id, body),
  );

  router.add(
    'POST /review/requests/:id/withdraw',
    { access: 'supervisor', rateLimit: 'staff' },
    ({ call, params, body }) => withdrawObservations(collaborators, call, params.id, body),
  );

  router.add(
    'POST /review/requests/:id/notes',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params, body }) => addNote(collaborators, call, params.id, body),
  );

  router.add(
    'POST /review/requests/:id/resend',
    { access: 'reviewer', rateLimit: 'staff' },
    ({ call, params, body }) => resendCaseNotice(collaborators, call, params.id, body),
  );
}
