import { randomUUID } from 'node:crypto';
import type { StaffRole } from '@voter/rules';
import { issueToken } from '../../dev/stand-ins/token-issuer';
import { createCaller } from './caller';

export async function createStaff({ url, collaborators }, role: StaffRole = 'reviewer') {
  const sub = randomUUID();
  const token = await issueToken(collaborators, { sub, email: `${sub}@example.org`, role });
  const call = createCaller(url, token);
  const { body: member } = await call('GET /staff/session');
  return { staffId: member.id, name: member.name, email: member.email, token, call };
}
