import type { BodyOf, VoterRequest } from '@voter/contract';
import { checkApplicantAction, listCancelReasons, tidyNote } from '@voter/rules';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { changeRequest } from './change-request';
import { readRequest } from './read-requests';
import type { RequestCollaborators } from './request-collaborators';
import { getNextStatus } from './stored-request';

export async function cancelRequest(
  collaborators: RequestCollaborators,
  call: Call<ApplicantPrincipal>,
  requestId: string,
  { reason, details }: BodyOf<'POST /requests/:id/cancel'>,
): Promise<VoterRequest | Refusal> {
  const result = await changeRequest(collaborators, call, requestId, (context) => {
    const { request } = context;
    const refusalCode = checkApplicantAction('cancel', context);
    if (refusalCode) return refuse(refusalCode);
    if (!listCancelReasons(request.modality).includes(reason)) {
      return refuse('invalid', { errors: [{ path: 'reason', code: 'invalid_choice' }] });
    }

    return {
      updates: {
        status: getNextStatus(request, 'cancel'),
        cancellation: { reason, details: tidyNote(details) },
        editableFields: [],
        awaitedUntil: null,
        claim: null,
      },
      auditAction: 'request_cancelled',
      notice: 'cancelled',
    };
  });
  return isRefusal(result) ? result : readRequest(collaborators, call.actor.accountId, requestId);
}
