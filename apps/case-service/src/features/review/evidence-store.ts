import type { PhotoWarningCode } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';

/** Bounds the work when one code or file was used many times. A search finds the rest. */
const MAX_MATCHES = sql.lit(10);

export interface UploadEvidence {
  mediaId: string;
  warnings: PhotoWarningCode[];
  /** Requests of another account or voter that hold an identical file. */
  otherRequestIds: string[];
}

/** Lists the other active requests of the same election with the same voter key or CURP. */
export async function listDuplicateIds(database: Database, requestId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select other.id
    from requests as own join requests as other
      on other.voter_key_hash = own.voter_key_hash
      or other.population_code_hash = own.population_code_hash
    where own.id = ${requestId} and other.id <> own.id and other.active_election_id = own.election_id
    order by other.decided_at, other.submitted_at
    limit ${MAX_MATCHES}
  `.execute(database);
  return rows.map(({ id }) => id);
}

export async function listUploadEvidence(
  database: Database,
  requestId: string,
): Promise<UploadEvidence[]> {
  const { rows } = await sql<UploadEvidence>`
    select upload.id as "mediaId", upload.warnings, array(
      select other.id
      from uploads as copy join requests as other on other.id = copy.request_id
      where copy.fingerprint = upload.fingerprint and copy.is_attached
        and (other.account_id <> own.account_id or other.voter_key_hash <> own.voter_key_hash)
      limit ${MAX_MATCHES}
    ) as "otherRequestIds"
    from requests as own join uploads as upload on upload.request_id = own.id
    where own.id = ${requestId} and upload.is_attached
  `.execute(database);
  return rows;
}
