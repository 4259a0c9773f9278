import type { Collaborators } from '../../collaborators';
import type { Router } from '../../infra/http/router';
import { acceptInvitation, openInvitation } from './accept-invitation';
import { resetStaffMember, updateStaffMember } from './change-staff';
import { inviteStaff } from './invite-staff';
import { listStaff, readStaffMember } from './read-staff';
import { signInStaff } from './sign-in-staff';
import { endStaffSession } from './staff-session';

export function addStaffRoutes(router: Router, collaborators: Collaborators): void {
  router.add('POST /staff/invitation/open', { access: 'public', rateLimit: 'staff' }, ({ body }) =>
    openInvitation(collaborators, body.token),
  );

  router.add(
    'POST /staff/invitation/accept',
    { access: 'public', rateLimit: 'staff' },
    ({ body }) => acceptInvitation(collaborators, body),
  );

  router.add('POST /staff/session', { access: 'public', rateLimit: 'staff' }, ({ body, request }) =>
    signInStaff(collaborators, request.ip, body),
  );

  router.add('GET /staff/session', { access: 'reviewer', rateLimit: 'staff' }, ({ call }) =>
    readStaffMember(collaborators, call.actor.staffId),
  );

  router.add('DELETE /staff/session', { access: 'reviewer', rateLimit: 'staff' }, ({ call }) =>
    endStaffSession(collaborators, call),
  );

  router.add('GET /review/staff', { access: 'supervisor', rateLimit: 'staff' }, () =>
    listStaff(collaborators),
  );

  router.add('POST /admin/staff', { access: 'admin', rateLimit: 'write' }, ({ call, body }) =>
    inviteStaff(collaborators, call, body),
  );

  router.add(
    'PATCH /admin/staff/:id',
    { access: 'admin', rateLimit: 'write' },
    ({ call, params, body }) => updateStaffMember(collaborators, call, params.id, body),
  );

  router.add(
    'POST /admin/staff/:id/reset',
    { access: 'admin', rateLimit: 'write' },
    ({ call, params }) => resetStaffMember(collaborators, call, params.id),
  );
}
