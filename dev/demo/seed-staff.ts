import { staffRoles, type StaffRole } from '@voter/rules';
import {
  findCredentials,
  saveCredentials,
} from '../../apps/case-service/src/features/staff/credential-store';
import { hashPassword } from '../../apps/case-service/src/infra/credentials/password-hash';
import { deriveStaffId, issueToken, type IssuerCollaborators } from '../stand-ins/token-issuer';
import { DEMO_STAFF } from './staff';

const getSubject = (role: StaffRole): string => `demo-${role}`;

/** Creates the demo member with `role`, if missing, and returns an access token. */
export function issueDemoStaffToken(
  collaborators: IssuerCollaborators,
  role: StaffRole,
): Promise<string> {
  const { name, email } = DEMO_STAFF[role];
  return issueToken(collaborators, { sub: getSubject(role), name, email, role });
}

/** Lets every demo member sign in to the back office with the details in `DEMO_STAFF`. */
export async function saveDemoCredentials(collaborators: IssuerCollaborators): Promise<void> {
  const { database, sealer } = collaborators;
  for (const role of staffRoles) {
    await issueDemoStaffToken(collaborators, role);
    const { email, password, authenticatorSecret } = DEMO_STAFF[role];
    const secrets = {
      authenticatorSecret,
      passwordHash: await hashPassword(password),
      invitation: null,
    };
    await saveCredentials(
      database,
      sealer,
      { id: deriveStaffId(getSubject(role)), email },
      secrets,
    );
  }
}

export async function hasDemoCredentials({
  database,
  sealer,
}: IssuerCollaborators): Promise<boolean> {
  const staffId = deriveStaffId(getSubject('admin'));
  return (await findCredentials(database, sealer, { staffId })) !== null;
}
