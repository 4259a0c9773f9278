import type { BodyOf, Case } from '@voter/contract';
import { getDefaultDueAt, relocationTargets, targets } from '@voter/rules';
import { refuse, type Refusal } from '../../infra/refusal';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { actOnCase } from './act-on-case';
import type { StaffCall } from './staff-call';

/** `fields` replaces the editable fields, so an empty list locks the request again. */
export function unlockFields(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
  { version, fields }: BodyOf<'POST /review/requests/:id/unlock'>,
): Promise<Case | Refusal> {
  const editableFields = [...new Set(fields)];
  const isUnlocking = editableFields.length > 0;

  return actOnCase(collaborators, call, { requestId, action: 'unlock', version }, ({ request }) => {
    const allowedTargets = request.status === 'accepted' ? relocationTargets : targets;
    const errors = editableFields
      .filter((target) => !allowedTargets.includes(target))
      .map((path) => ({ path, code: 'field_locked' }));
    if (errors.length > 0) return refuse('field_locked', { errors });

    // An edit has no deadline, but the case returns to a queue if none comes.
    const awaitedUntil = isUnlocking ? getDefaultDueAt(call.now).toISOString() : null;
    return {
      updates: { editableFields, awaitedUntil },
      auditAction: 'case_unlocked',
      notice: isUnlocking ? 'unlocked' : undefined,
    };
  });
}
