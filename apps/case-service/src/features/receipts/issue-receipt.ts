import type { Collaborators } from '../../collaborators';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { refuse, type Refusal } from '../../infra/refusal';
import { findOwnRequest } from '../requests/request-store';
import { receiptTexts } from './receipt-texts';

export async function issueReceipt(
  collaborators: Pick<Collaborators, 'database' | 'elections' | 'receiptRenderer' | 'sealer'>,
  { actor, now }: Call<ApplicantPrincipal>,
  requestId: string,
): Promise<{ fileName: string; content: Buffer } | Refusal> {
  const { database, elections, receiptRenderer, sealer } = collaborators;
  const found = await findOwnRequest(database, sealer, actor.accountId, requestId);
  if (!found) return refuse('not_found');

  const { request, locale } = found;
  const election = await elections.getElection(request.electionId);
  const content = await receiptRenderer.renderReceipt({ request, election, locale, issuedAt: now });
  if (!content) return refuse('busy');
  return { fileName: `${receiptTexts[locale].fileName}-${request.folio}.pdf`, content };
}
