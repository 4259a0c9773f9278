import { hash, randomInt, randomUUID } from 'node:crypto';
import type { ManagedElection, ProblemError, Submission, SubmissionResult } from '@voter/contract';
import {
  createFolio,
  documentKinds,
  findRequestErrors,
  getWindowState,
  tidyRequestFields,
  type Modality,
  type RequestContent,
} from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { checkConsent } from '../accounts/check-account';
import { matchDocuments } from './match-documents';
import { findOwnRequest } from './request-store';
import type { StoredDocument, StoredRequest } from './stored-request';
import { findSubmissionFacts, type SubmissionFacts } from './submission-facts-store';
import { insertSubmission } from './submission-store';

const FIRST_VERSION = 1;
const MAX_ATTEMPTS = 3;

interface Draft {
  id: string;
  election: ManagedElection;
  modality: Modality;
  content: RequestContent;
}

type SubmissionCollaborators = Pick<Collaborators, 'database' | 'elections' | 'sealer'>;

/** The request's id serves as the idempotency key, so a repeat needs no header. */
export async function submitRequest(
  collaborators: SubmissionCollaborators,
  call: Call<ApplicantPrincipal>,
  submission: Submission,
): Promise<SubmissionResult | Refusal> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    const result = await attemptSubmission(collaborators, call, submission);
    if (result) return result;
  }
  return refuse('busy');
}

/** Gives null if the insert lost a race. The next attempt's facts then say what happened. */
async function attemptSubmission(
  { database, elections, sealer }: SubmissionCollaborators,
  call: Call<ApplicantPrincipal>,
  submission: Submission,
): Promise<SubmissionResult | Refusal | null> {
  const { accountId } = call.actor;
  const { id: requestId, electionId } = submission;
  const election = await elections.findElection(electionId);
  if (!election) {
    return refuse('invalid', { errors: [{ path: 'electionId', code: 'invalid_choice' }] });
  }
  const currentElection = await elections.findCurrentElection();
  const facts = await findSubmissionFacts(database, { accountId, requestId, electionId });
  if (!facts) return refuse('unauthenticated');

  // No `await` separates this from `checkDraft`, which can therefore reuse the parsed phone number.
  const draft = parseDraft(submission, election);
  if (isRefusal(draft)) return draft;
  if (facts.isIdTaken) {
    const existing = await findOwnRequest(database, sealer, accountId, requestId);
    return existing ? answerRepeat(existing.request, draft) : refuse('not_found');
  }

  const refusal = checkConsent(facts, currentElection) ?? checkDraft(draft, facts, call.now);
  if (refusal) return refusal;
  const documents = matchDocuments(draft.content.mediaIds, facts.uploads);
  if (isRefusal(documents)) return documents;

  const request = createRequest(draft, documents, call);
  return (await insertSubmission(database, sealer, call, request)) ? toResult(request) : null;
}

function parseDraft(submission: Submission, election: ManagedElection): Draft | Refusal {
  const { id, modality, documents } = submission;
  const mediaIds = Object.fromEntries(documents.map(({ kind, mediaId }) => [kind, mediaId]));
  const errors: ProblemError[] = documents
    .filter(({ kind, mediaId }) => mediaIds[kind] !== mediaId)
    .map(({ kind }) => ({ path: kind, code: 'repeated' }));
  if (errors.length > 0) return refuse('invalid', { errors });

  return { id, election, modality, content: { mediaIds, ...tidyRequestFields(submission) } };
}

function checkDraft(
  { election, modality, content }: Draft,
  facts: SubmissionFacts,
  now: Date,
): Refusal | null {
  if (!election.isCurrent || getWindowState(election, modality, now) !== 'open') {
    return refuse('registration_closed');
  }
  const errors = findRequestErrors(content, { modality, election });
  if (errors.length > 0) return refuse('invalid', { errors });
  return facts.hasActiveRequest ? refuse('active_request_exists') : null;
}

function answerRepeat(existing: StoredRequest, draft: Draft): SubmissionResult | Refusal {
  return existing.submissionHash === hashDraft(draft)
    ? toResult(existing)
    : refuse('already_submitted');
}

function hashDraft({ election, modality, content: { mediaIds, ...fields } }: Draft): string {
  const orderedMediaIds = documentKinds.map((kind) => mediaIds[kind]);
  return hash('sha256', JSON.stringify([election.id, modality, fields, orderedMediaIds]), 'base64');
}

export function createRequest(
  draft: Draft,
  documents: StoredDocument[],
  { actor, now }: Call<ApplicantPrincipal>,
): StoredRequest {
  const { card, person, address } = draft.content;
  const at = now.toISOString();
  return {
    id: draft.id,
    folio: createFolio(randomInt),
    accountId: actor.accountId,
    electionId: draft.election.id,
    modality: draft.modality,
    status: 'submitted',
    version: FIRST_VERSION,
    submittedAt: at,
    updatedAt: at,
    submissionHash: hashDraft(draft),
    card,
    person,
    address,
    documents,
    earlierDocuments: [],
    observations: [],
    statusEvents: [{ id: randomUUID(), from: 'draft', to: 'submitted', at, note: null }],
    revisions: [],
    editableFields: [],
    awaitedUntil: null,
    rejection: null,
    cancellation: null,
    claim: null,
  };
}

/** A repeat gets the first answer, whatever has happened to the request since. */
function toResult({ id, folio }: StoredRequest): SubmissionResult {
  return { id, folio, status: 'submitted', version: FIRST_VERSION };
}
