import { foldName, getQueue, isActive } from '@voter/rules';
import type { RequestRow } from '../../infra/database/tables/requests';
import type { Sealer } from '../../infra/sealing/sealer';
import type { StoredRequest } from './stored-request';

/** When the sealed shape changes, raise this and make `openRequest` upgrade the older ones. */
const SEALED_FORMAT = 1;

/** The claim is kept in columns alone, so that a statement can change it without the key. */
interface SealedRequest {
  format: number;
  request: Omit<StoredRequest, 'claim'>;
}

export interface OpenableRow extends Pick<
  RequestRow,
  'id' | 'claim_staff_id' | 'claim_expires_at'
> {
  sealed: Buffer;
}

/** The values that a request can be found by. Each takes tidy text. */
export const lookupHashes = {
  voterKey: (sealer: Sealer, voterKey: string) => sealer.hash('voter-key', voterKey),
  populationCode: (sealer: Sealer, code: string) => sealer.hash('population-code', code),
  email: (sealer: Sealer, email: string) => sealer.hash('contact-email', email),
  name: (sealer: Sealer, fullName: string) => sealer.hash('name', foldName(fullName)),
};

/** The one place where plain columns are derived. They exist only to be queried. */
export function toRequestRow(sealer: Sealer, { claim, ...request }: StoredRequest): RequestRow {
  const { card, person, observations, rejection } = request;
  const decision = request.statusEvents.find(({ to }) => to === 'accepted' || to === 'rejected');
  const reasons = rejection ? [...observations, rejection] : observations;
  const sealedRequest: SealedRequest = { format: SEALED_FORMAT, request };
  return {
    id: request.id,
    folio: request.folio,
    account_id: request.accountId,
    election_id: request.electionId,
    active_election_id: isActive(request.status) ? request.electionId : null,
    modality: request.modality,
    status: request.status,
    country: person.residenceCountry,
    version: request.version,
    submitted_at: new Date(request.submittedAt),
    updated_at: new Date(request.updatedAt),
    decided_at: toOptionalDate(decision?.at),
    queue: getQueue(request),
    awaited_until: toOptionalDate(request.awaitedUntil),
    reason_codes: [...new Set(reasons.map(({ reasonCode }) => reasonCode))],
    claim_staff_id: claim?.staffId ?? null,
    claim_expires_at: toOptionalDate(claim?.expiresAt),
    voter_key_hash: lookupHashes.voterKey(sealer, card.voterKey),
    population_code_hash: lookupHashes.populationCode(sealer, person.populationCode),
    email_hash: lookupHashes.email(sealer, person.email),
    name_hash: lookupHashes.name(sealer, card.fullName),
    sealed: sealer.sealJson(`request:${request.id}`, sealedRequest),
  };
}

export async function openRequest(sealer: Sealer, row: OpenableRow): Promise<StoredRequest> {
  const { id, sealed, claim_staff_id: staffId, claim_expires_at: expiresAt } = row;
  const { format, request } = await sealer.openJson<SealedRequest>(`request:${id}`, sealed);
  if (format !== SEALED_FORMAT) throw new Error(`Request ${id} has unknown format ${format}`);
  const claim = staffId && expiresAt ? { staffId, expiresAt: expiresAt.toISOString() } : null;
  return { claim, ...request };
}

function toOptionalDate(instant: string | null | undefined): Date | null {
  return instant ? new Date(instant) : null;
}
