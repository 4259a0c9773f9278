import { sql } from 'kysely';
import { buildIdArray, createBatchedQuery } from '../../infra/database/batching';
import type { Database } from '../../infra/database/database';
import { uploadFactColumns, type UploadFacts } from './attachment-store';

interface DraftKey {
  accountId: string;
  requestId: string;
  electionId: string;
}

/** All that the database knows that decides a submission. */
export interface SubmissionFacts {
  consentVersion: string | null;
  isIdTaken: boolean;
  hasActiveRequest: boolean;
  /** Every upload that the account made for the request. */
  uploads: UploadFacts[];
}

interface FactsRow extends Omit<SubmissionFacts, 'uploads'> {
  hasAccount: true | null;
  uploads: (Omit<UploadFacts, 'uploaded_at'> & { uploaded_at: string })[];
}

/** Gives null after the account's erasure. */
export const findSubmissionFacts = createBatchedQuery(listSubmissionFacts, {
  delaysUnderLoad: true,
});

async function listSubmissionFacts(
  database: Database,
  drafts: readonly DraftKey[],
): Promise<(SubmissionFacts | null)[]> {
  // The limit keeps the planner from joining by a scan of the accounts while they are few.
  const { rows } = await sql<FactsRow>`
    select
      account.*,
      exists (select from requests where id = draft.request_id) as "isIdTaken",
      exists (
        select from requests
        where account_id = draft.account_id and active_election_id = draft.election_id
      ) as "hasActiveRequest",
      to_json(array(
        select upload from (
          select ${uploadFactColumns} from uploads
          where request_id = draft.request_id and account_id = draft.account_id
        ) as upload
      )) as uploads
    from unnest(
      ${buildIdArray(drafts.map(({ accountId }) => accountId))},
      ${buildIdArray(drafts.map(({ requestId }) => requestId))},
      ${buildIdArray(drafts.map(({ electionId }) => electionId))}
    ) with ordinality as draft (account_id, request_id, election_id)
    left join lateral (
      select true as "hasAccount", consent_version as "consentVersion"
      from accounts where id = draft.account_id limit 1
    ) as account on true
    order by ordinality
  `.execute(database);
  return rows.map(toSubmissionFacts);
}

function toSubmissionFacts({ hasAccount, uploads, ...facts }: FactsRow): SubmissionFacts | null {
  return (
    hasAccount && {
      uploads: uploads.map((upload) => ({ ...upload, uploaded_at: new Date(upload.uploaded_at) })),
      ...facts,
    }
  );
}
