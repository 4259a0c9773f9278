import type { StaffContext } from '@voter/rules';
import type { Call, StaffPrincipal } from '../../infra/http/principal';
import type { StoredRequest } from '../requests/stored-request';

export type StaffCall = Call<StaffPrincipal>;

export function toStaffContext({ actor, now }: StaffCall, request: StoredRequest): StaffContext {
  return { request, staff: { id: actor.staffId, role: actor.role }, now };
}
