import type { Upload } from '@voter/contract';
import { addMilliseconds, DAY_MS, isActive, type DocumentKind } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Database } from '../../infra/database/database';
import { createRowId } from '../../infra/database/row-id';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import type { Sealer } from '../../infra/sealing/sealer';
import { toAuditRow } from '../audit/audit-store';
import { findAdmissionFacts, type RequestOwner } from './admission-store';
import { refuseFile } from './file-refusal';
import { signMediaUrl } from './media-url';
import { getOwnStatus } from './own-status';
import { writeSealedFile, type FileCollaborators } from './sealed-files';
import { findAccountUpload, insertUpload, type NewUpload, type StoredUpload } from './upload-store';

export const MAX_UPLOADS_PER_ACCOUNT = 200;
const LIMIT_RETRY_AFTER_SECONDS = 3600;
const UNATTACHED_LIFETIME_MS = 30 * DAY_MS;

type UploadCollaborators = FileCollaborators & Pick<Collaborators, 'fileProcessor' | 'settings'>;

export interface UploadForm {
  requestId: string;
  kind: DocumentKind;
  file: Buffer;
}

type UploadAttempt = Pick<
  NewUpload,
  'accountId' | 'requestId' | 'kind' | 'idempotencyHash' | 'uploadedAt'
>;

type Admission =
  | { kind: 'admitted'; maxLifetimeCount: number }
  | { kind: 'answered'; result: StoredUpload | Refusal };

export async function uploadFile(
  collaborators: UploadCollaborators,
  { actor, now, idempotencyKey }: Call<ApplicantPrincipal>,
  form: UploadForm,
): Promise<Upload | Refusal> {
  const attempt: UploadAttempt = {
    accountId: actor.accountId,
    requestId: form.requestId,
    kind: form.kind,
    idempotencyHash: idempotencyKey && hashKeyWithForm(collaborators.sealer, idempotencyKey, form),
    uploadedAt: now,
  };
  const upload = await admitAndStoreFile(collaborators, attempt, form.file);
  if (isRefusal(upload)) return upload;

  const { mediaId, bytes, format, warnings } = upload;
  return { mediaId, bytes, format, warnings, url: signMediaUrl(collaborators, mediaId) };
}

/** The router's key does not cover a multipart body. With another file, it is another write. */
function hashKeyWithForm(sealer: Sealer, idempotencyKey: Buffer, form: UploadForm): Buffer {
  const domain = ['upload', idempotencyKey.toString('hex'), form.requestId, form.kind].join(':');
  return sealer.hash(domain, form.file);
}

async function admitAndStoreFile(
  collaborators: UploadCollaborators,
  attempt: UploadAttempt,
  file: Buffer,
): Promise<StoredUpload | Refusal> {
  const { database } = collaborators;
  const admission = await checkAdmission(database, attempt);
  if (admission.kind === 'answered') return admission.result;

  const upload = await storeFile(collaborators, attempt, file);
  if (isRefusal(upload)) return upload;
  if (await recordUpload(database, upload, admission.maxLifetimeCount)) return upload;

  // A precondition of the insert failed. Checking admission again tells which.
  const readmission = await checkAdmission(database, attempt);
  return readmission.kind === 'answered' ? readmission.result : refuse('busy');
}

/** A repeat is answered with the upload that it repeats. */
async function checkAdmission(database: Database, attempt: UploadAttempt): Promise<Admission> {
  const { accountId, uploadedAt } = attempt;
  const facts = await findAdmissionFacts(database, attempt, addMilliseconds(uploadedAt, -DAY_MS));
  if (!facts) return { kind: 'answered', result: refuse('unauthenticated') };

  const repeated =
    facts.repeatedMediaId && (await findAccountUpload(database, accountId, facts.repeatedMediaId));
  if (repeated) return { kind: 'answered', result: repeated };

  const remainingUploadCount = MAX_UPLOADS_PER_ACCOUNT - facts.uploadCount;
  const refusal = checkOwnerAndStatus(facts.owner, accountId) ?? checkQuota(remainingUploadCount);
  if (refusal) return { kind: 'answered', result: refusal };
  return { kind: 'admitted', maxLifetimeCount: facts.lifetimeCount + remainingUploadCount };
}

function checkOwnerAndStatus(owner: RequestOwner | null, accountId: string): Refusal | null {
  const status = getOwnStatus(owner, accountId);
  if (!status) return refuse('not_found');
  return isActive(status) ? null : refuse('wrong_status');
}

function checkQuota(remainingUploadCount: number): Refusal | null {
  if (remainingUploadCount > 0) return null;
  return refuse('rate_limited', {
    errors: [{ path: 'file', code: 'too_many_uploads', count: MAX_UPLOADS_PER_ACCOUNT }],
    retryAfterSeconds: LIMIT_RETRY_AFTER_SECONDS,
  });
}

async function storeFile(
  collaborators: UploadCollaborators,
  attempt: UploadAttempt,
  file: Buffer,
): Promise<NewUpload | Refusal> {
  const { fileProcessor, sealer } = collaborators;
  const outcome = await fileProcessor.processFile(file, attempt.kind);
  if (outcome.kind === 'busy') return refuse('busy');
  if (outcome.kind === 'refused') return refuseFile(outcome.defect);

  const { content, format, warnings } = outcome.file;
  const mediaId = createRowId();
  const outage = await writeSealedFile(collaborators, mediaId, content);
  if (outage) return outage;

  return {
    ...attempt,
    mediaId,
    format,
    warnings,
    bytes: content.length,
    fingerprint: sealer.hash('file', content),
    cleanupDueAt: addMilliseconds(attempt.uploadedAt, UNATTACHED_LIFETIME_MS),
  };
}

function recordUpload(
  database: Database,
  upload: NewUpload,
  maxLifetimeCount: number,
): Promise<boolean> {
  const { accountId, requestId, mediaId } = upload;
  const auditRow = toAuditRow(
    { actor: { kind: 'applicant', accountId }, now: upload.uploadedAt },
    { action: 'file_uploaded', requestId, subjectId: mediaId },
  );
  return insertUpload(database, upload, auditRow, maxLifetimeCount);
}
