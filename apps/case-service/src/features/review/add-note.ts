import type { BodyOf, Case } from '@voter/contract';
import { tidyNote } from '@voter/rules';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { changeRequest } from '../requests/change-request';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { insertNote } from './note-store';
import { presentCase } from './present-case';
import type { StaffCall } from './staff-call';

/** A note keeps the version, so the applicant cannot tell that one was written. */
export async function addNote(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
  body: BodyOf<'POST /review/requests/:id/notes'>,
): Promise<Case | Refusal> {
  const text = tidyNote(body.text);
  if (!text) return refuse('invalid', { errors: [{ path: 'text', code: 'required' }] });
  const note = { staffId: call.actor.staffId, createdAt: call.now, text };

  const result = await changeRequest(collaborators, call, requestId, async ({ transaction }) => {
    await insertNote(transaction, collaborators.sealer, requestId, note);
    return { updates: {}, auditAction: 'note_added', keepsVersion: true };
  });
  return isRefusal(result) ? result : presentCase(collaborators, call, result);
}
