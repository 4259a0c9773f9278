import type { Case } from '@voter/contract';
import { refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import type { RequestCollaborators } from '../requests/request-collaborators';
import { findRequest } from '../requests/request-store';
import { presentCase } from './present-case';
import type { StaffCall } from './staff-call';

export async function readCase(
  collaborators: RequestCollaborators,
  call: StaffCall,
  requestId: string,
): Promise<Case | Refusal> {
  const { database, sealer } = collaborators;
  const request = await findRequest(database, sealer, requestId);
  if (!request) return refuse('not_found');
  await recordAudit(database, call, { action: 'case_read', requestId });
  return presentCase(collaborators, call, request);
}
