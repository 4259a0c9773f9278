import type { Account, Election } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import { refuse, type Refusal } from '../../infra/refusal';
import { findConsent } from './account-store';

export async function checkAccount(
  { database, elections }: Pick<Collaborators, 'database' | 'elections'>,
  accountId: string,
  check: 'exists' | 'consent',
): Promise<Refusal | null> {
  const account = await findConsent(database, accountId);
  if (!account) return refuse('unauthenticated');
  return check === 'consent' ? checkConsent(account, await elections.findCurrentElection()) : null;
}

/** Consent covers one version of the privacy notice, so a new version needs it again. */
export function checkConsent(
  { consentVersion }: Pick<Account, 'consentVersion'>,
  currentElection: Election | undefined,
): Refusal | null {
  return consentVersion === currentElection?.privacyNotice.version
    ? null
    : refuse('consent_required');
}
