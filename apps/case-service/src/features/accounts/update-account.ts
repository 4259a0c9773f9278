import type { Account, BodyOf } from '@voter/contract';
import type { Collaborators } from '../../collaborators';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { writeOnce } from '../../infra/idempotency/write-once';
import { refuse, type Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import { saveConsent, saveLocale } from './account-store';
import { checkConsent } from './check-account';
import { assignPushToken, clearPushToken } from './push-token-store';
import { readAccount } from './read-account';

export async function updateAccount(
  { database, elections, sealer }: Pick<Collaborators, 'database' | 'elections' | 'sealer'>,
  call: Call<ApplicantPrincipal>,
  { consentVersion, locale, pushToken }: BodyOf<'PATCH /account'>,
): Promise<Account | Refusal> {
  const { accountId } = call.actor;
  const election = await elections.findCurrentElection();

  const refusal = await writeOnce(database, call.idempotencyKey, async (transaction) => {
    if (consentVersion && checkConsent({ consentVersion }, election)) {
      return refuse('invalid', { errors: [{ path: 'consentVersion', code: 'invalid_choice' }] });
    }
    if (pushToken) await assignPushToken(transaction, sealer, accountId, pushToken);
    else if (pushToken !== undefined) await clearPushToken(transaction, accountId);
    if (locale) await saveLocale(transaction, accountId, locale);
    if (locale || pushToken !== undefined) {
      await recordAudit(transaction, call, { action: 'account_updated' });
    }
    if (consentVersion && (await saveConsent(transaction, accountId, consentVersion, call.now))) {
      await recordAudit(transaction, call, { action: 'consent_given', subjectId: consentVersion });
    }
    return null;
  });
  return refusal ?? readAccount({ database, sealer }, accountId);
}
