import type { BodyOf, ResponseOf, StaffMember, StaffSession } from '@voter/contract';
import { checkPassword, hasPassed, tidyPassword } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { hashPassword } from '../../infra/credentials/password-hash';
import { runTransaction } from '../../infra/database/transaction';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { buildAuthenticatorUri, findCodeStep } from './authenticator';
import { consumeCodeStep, findCredentials, saveCredentials } from './credential-store';
import { readStaffMember } from './read-staff';
import { startStaffSession } from './staff-session';

export async function openInvitation(
  collaborators: Pick<Collaborators, 'database' | 'sealer'>,
  token: string,
): Promise<ResponseOf<'POST /staff/invitation/open'> | Refusal> {
  const invitation = await readInvitation(collaborators, token);
  if (isRefusal(invitation)) return invitation;
  const { member, authenticatorSecret } = invitation;
  const authenticatorUri = buildAuthenticatorUri(authenticatorSecret, member.email);
  return { name: member.name, email: member.email, authenticatorSecret, authenticatorUri };
}

export function acceptInvitation(
  collaborators: Pick<Collaborators, 'clock' | 'database' | 'sealer' | 'settings'>,
  body: BodyOf<'POST /staff/invitation/accept'>,
): Promise<StaffSession | Refusal> {
  const { database, sealer } = collaborators;
  return runTransaction(database, async (transaction) => {
    const invitation = await readInvitation({ database: transaction, sealer }, body.token);
    if (isRefusal(invitation)) return invitation;
    const { member, authenticatorSecret } = invitation;

    const password = tidyPassword(body.password);
    const passwordError = checkPassword(password);
    if (passwordError)
      return refuse('invalid', { errors: [{ path: 'password', ...passwordError }] });
    const codeStep = findCodeStep(authenticatorSecret, body.code);
    if (codeStep === null)
      return refuse('invalid', { errors: [{ path: 'code', code: 'wrong_code' }] });

    const passwordHash = await hashPassword(password);
    await saveCredentials(transaction, sealer, member, {
      authenticatorSecret,
      passwordHash,
      invitation: null,
    });
    await consumeCodeStep(transaction, member.id, codeStep);
    return startStaffSession(
      collaborators,
      transaction,
      { ...member, state: 'active' },
      'staff_joined',
    );
  });
}

async function readInvitation(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  invitationToken: string,
): Promise<{ member: StaffMember; authenticatorSecret: string } | Refusal> {
  const credentials = await findCredentials(database, sealer, { invitationToken });
  if (!credentials?.invitation || credentials.isDisabled) return refuse('not_found');
  const { authenticatorSecret, invitation, staffId } = credentials;
  if (hasPassed(invitation.expiresAt, new Date())) return refuse('not_found');
  const member = await readStaffMember({ database, sealer }, staffId);
  return isRefusal(member) ? member : { member, authenticatorSecret };
}
