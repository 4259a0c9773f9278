import { locales, staffRoles } from '@voter/rules';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { emptySchema, idParamsSchema, idSchema, labelSchema, typedTextSchema } from './primitives';

const staffMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  role: z.enum(staffRoles),
  state: z.enum(['invited', 'active', 'disabled']),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

const staffSessionSchema = z.object({
  accessToken: z.string(),
  idleTimeoutSeconds: z.int(),
  staff: staffMemberSchema,
});
export type StaffSession = z.infer<typeof staffSessionSchema>;

const invitationTokenSchema = z.string().max(200);
const credentialsSchema = z.object({ password: typedTextSchema, code: typedTextSchema });

export const staffEndpoints = {
  'POST /staff/invitation/open': {
    summary: 'Read an invitation and its authenticator secret',
    body: z.object({ token: invitationTokenSchema }),
    response: z.object({
      name: z.string(),
      email: z.string(),
      authenticatorSecret: z.string(),
      authenticatorUri: z.string(),
    }),
  },
  'POST /staff/invitation/accept': {
    summary: 'Set a password, prove the authenticator and sign in',
    body: credentialsSchema.extend({ token: invitationTokenSchema }),
    response: staffSessionSchema,
  },
  'POST /staff/session': {
    summary: 'Sign in with a password and an authenticator code',
    body: credentialsSchema.extend({ email: typedTextSchema }),
    response: staffSessionSchema,
  },
  'GET /staff/session': {
    summary: 'Read the signed-in member of staff',
    response: staffMemberSchema,
  },
  'DELETE /staff/session': { summary: 'Sign out', status: 204 },
  'GET /review/staff': { summary: 'List staff', response: z.array(staffMemberSchema) },
  'POST /admin/staff': {
    summary: 'Invite a member of staff by e-mail',
    body: z.object({
      name: labelSchema,
      email: typedTextSchema,
      role: z.enum(staffRoles),
      locale: z.enum(locales).default('es'),
    }),
    status: 201,
    response: staffMemberSchema,
  },
  'PATCH /admin/staff/:id': {
    summary: "Change a member's role, or disable or enable them",
    params: idParamsSchema,
    body: z.object({ role: z.enum(staffRoles).optional(), isDisabled: z.boolean().optional() }),
    response: staffMemberSchema,
  },
  'POST /admin/staff/:id/reset': {
    summary: "Clear a member's credentials and sessions, and invite them again",
    params: idParamsSchema,
    body: emptySchema,
    response: staffMemberSchema,
  },
} as const satisfies EndpointTable;
