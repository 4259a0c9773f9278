import type { Case } from '@voter/contract';
import { canReleaseClaim } from '@voter/rules';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { changeRequest } from '../requests/change-request';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { presentCase } from './present-case';
import { toStaffContext, type StaffCall } from './staff-call';

export async function releaseCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
): Promise<Case | Refusal> {
  const result = await changeRequest(collaborators, call, requestId, ({ request }) => {
    if (!request.claim) return null;
    const { staff } = toStaffContext(call, request);
    if (!canReleaseClaim(request.claim, staff)) return refuse('claimed_by_other');
    return { updates: { claim: null }, auditAction: 'case_released', keepsVersion: true };
  });
  return isRefusal(result) ? result : presentCase(collaborators, call, result);
}
