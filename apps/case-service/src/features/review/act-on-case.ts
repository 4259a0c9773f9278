import type { Case } from '@voter/contract';
import { checkStaffAction, type StaffAction } from '@voter/rules';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { changeRequest, type ChangeContext, type Decision } from '../requests/change-request';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { presentCase } from './present-case';
import { toStaffContext, type StaffCall } from './staff-call';

interface CaseAction {
  requestId: string;
  action: StaffAction;
  /** The version that the caller saw. Claiming has none. */
  version?: number;
}

/** Guards an action by the status table, the claim and the version, then applies `decide`. */
export async function actOnCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  { requestId, action, version }: CaseAction,
  decide: (context: ChangeContext) => Decision,
): Promise<Case | Refusal> {
  const result = await changeRequest(collaborators, call, requestId, (context) => {
    const { request } = context;
    const refusalCode = checkStaffAction(action, toStaffContext(call, request));
    if (refusalCode) return refuse(refusalCode);
    if (version !== undefined && version !== request.version) return refuse('version_conflict');
    return decide(context);
  });
  return isRefusal(result) ? result : presentCase(collaborators, call, result);
}
