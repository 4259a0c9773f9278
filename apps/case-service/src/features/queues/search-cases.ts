import type { BodyOf, CasePage } from '@voter/contract';
import { tidyEmail, tidyFolio, tidyIdentityCode, tidyOptionalText } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Refusal } from '../../infra/refusal';
import { recordAudit } from '../audit/audit-store';
import type { StaffCall } from '../review/staff-call';
import { findAccountId, findIdentity } from '../sign-in/identity-store';
import { readCasePage } from './read-case-page';
import { listFilteredRequests, listMatchingRequests, type SearchTerms } from './search-store';

export async function searchCases(
  collaborators: Pick<Collaborators, 'database' | 'sealer'>,
  call: StaffCall,
  { text: typedText, cursor, ...filters }: BodyOf<'POST /review/search'>,
): Promise<CasePage | Refusal> {
  const { database, sealer } = collaborators;
  const text = tidyOptionalText(typedText);
  await recordAudit(database, call, { action: 'cases_searched' });

  return readCasePage(collaborators, { cursor, now: call.now }, async (page) => {
    if (!text) return listFilteredRequests(database, sealer, { ...filters, ...page });
    const email = tidyEmail(text);
    const identity = await findIdentity(database, sealer, email);
    const terms: SearchTerms = {
      folio: tidyFolio(text),
      identityCode: tidyIdentityCode(text),
      email,
      fullName: text,
      accountId: identity && (await findAccountId(database, identity.authUserId)),
    };
    return listMatchingRequests(database, sealer, terms, { ...filters, ...page });
  });
}
