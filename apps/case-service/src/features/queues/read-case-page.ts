import type { CasePage, CaseSummary } from '@voter/contract';
import { getAnswerDeadline, isClaimLive } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import { refuse, type Refusal } from '../../infra/refusal';
import type { StoredRequest } from '../requests/stored-request';
import { findStaffNames } from '../staff/find-staff-names';
import { formatCursor, parseCursor, type PageQuery } from './cursor';

const PAGE_SIZE = 25;

export async function readCasePage(
  { database, sealer }: Pick<Collaborators, 'database' | 'sealer'>,
  { cursor, now }: { cursor: string | undefined; now: Date },
  loadRequests: (page: PageQuery) => Promise<StoredRequest[]>,
): Promise<CasePage | Refusal> {
  const position = cursor ? parseCursor(cursor) : null;
  if (cursor && !position) {
    return refuse('invalid', { errors: [{ path: 'cursor', code: 'invalid_format' }] });
  }

  // The extra row shows whether another page follows.
  const loaded = await loadRequests({ position, limit: PAGE_SIZE + 1 });
  const requests = loaded.slice(0, PAGE_SIZE);
  const lastRequest = requests.at(-1);
  const holderIds = requests.flatMap(({ claim }) => (claim ? [claim.staffId] : []));
  const staffNames = await findStaffNames(database, sealer, holderIds);
  return {
    items: requests.map((request) => summarizeCase(request, staffNames, now)),
    nextCursor: lastRequest && loaded.length > PAGE_SIZE ? formatCursor(lastRequest) : null,
  };
}

function summarizeCase(
  request: StoredRequest,
  staffNames: Map<string, string>,
  now: Date,
): CaseSummary {
  const { id, folio, modality, status, submittedAt, updatedAt, claim } = request;
  const holderName = claim && isClaimLive(claim, now) ? staffNames.get(claim.staffId) : null;
  return {
    id,
    folio,
    modality,
    status,
    submittedAt,
    updatedAt,
    fullName: request.card.fullName,
    country: request.person.residenceCountry,
    dueAt: status === 'observed' ? getAnswerDeadline(request.observations) : null,
    holderName: holderName ?? null,
  };
}
