import type { Collaborators } from '../../collaborators';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { refuse, type Refusal } from '../../infra/refusal';
import { findOwnRequest } from '../requests/request-store';
import { receiptTexts } from './receipt-texts';
import { renderReceipt } from './render-receipt';

export async function issueReceipt(
  { database, elections, sealer }: Pick<Collaborators, 'database' | 'elections' | 'sealer'>,
  { actor, now }: Call<ApplicantPrincipal>,
  requestId: string,
): Promise<{ fileName: string; content: Buffer } | Refusal> {
  const found = await findOwnRequest(database, sealer, actor.accountId, requestId);
  if (!found) return refuse('not_found');

  const { request, locale } = found;
  const election = await elections.getElection(request.electionId);
  return {
    fileName: `${receiptTexts[locale].fileName}-${request.folio}.pdf`,
    content: await renderReceipt({ request, election, locale, issuedAt: now }),
  };
}
