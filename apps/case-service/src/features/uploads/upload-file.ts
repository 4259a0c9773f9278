import type { Upload } from '@voter/contract';
import { addMilliseconds, DAY_MS, isActive, type DocumentKind } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Database } from '../../infra/database/database';
import { createRowId } from '../../infra/database/row-id';
import { runTransaction } from '../../infra/database/transaction';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import type { Sealer } from '../../infra/sealing/sealer';
import { lockAccount } from '../accounts/account-store';
import { toAuditRow } from '../audit/audit-store';
import { findAdmissionFacts } from './admission-store';
import { cancelOrphanDeletion } from './deletion-store';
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
  const upload =
    (await findRepeatOrRefusal(collaborators.database, attempt)) ??
    (await storeFile(collaborators, attempt, form.file));
  if (isRefusal(upload)) return upload;

  const { mediaId, bytes, format, warnings } = upload;
  return { mediaId, bytes, format, warnings, url: signMediaUrl(collaborators, mediaId) };
}

/** The router's key does not cover a multipart body. With another file, it is another write. */
function hashKeyWithForm(sealer: Sealer, idempotencyKey: Buffer, form: UploadForm): Buffer {
  const domain = ['upload', idempotencyKey.toString('hex'), form.requestId, form.kind].join(':');
  return sealer.hash(domain, form.file);
}

async function findRepeatOrRefusal(
  database: Database,
  attempt: UploadAttempt,
): Promise<StoredUpload | Refusal | null> {
  const { accountId, uploadedAt } = attempt;
  const facts = await findAdmissionFacts(database, attempt, addMilliseconds(uploadedAt, -DAY_MS));
  const repeated =
    facts.repeatedMediaId && (await findAccountUpload(database, accountId, facts.repeatedMediaId));
  if (repeated) return repeated;

  const status = getOwnStatus(facts.owner, accountId);
  if (!status) return refuse('not_found');
  if (!isActive(status)) return refuse('wrong_status');

  if (facts.uploadCount < MAX_UPLOADS_PER_ACCOUNT) return null;
  return refuse('rate_limited', {
    errors: [{ path: 'file', code: 'too_many_uploads', count: MAX_UPLOADS_PER_ACCOUNT }],
    retryAfterSeconds: LIMIT_RETRY_AFTER_SECONDS,
  });
}

async function storeFile(
  collaborators: UploadCollaborators,
  attempt: UploadAttempt,
  file: Buffer,
): Promise<StoredUpload | Refusal> {
  const { database, fileProcessor, sealer } = collaborators;
  const outcome = await fileProcessor.processFile(file, attempt.kind);
  if (outcome.kind === 'busy') return refuse('busy');
  if (outcome.kind === 'refused') return refuseFile(outcome.defect);

  const { content, format, warnings } = outcome.file;
  const mediaId = createRowId();
  const outage = await writeSealedFile(collaborators, mediaId, content);
  if (outage) return outage;

  return recordUpload(database, {
    ...attempt,
    mediaId,
    format,
    warnings,
    bytes: content.length,
    fingerprint: sealer.hash('file', content),
    cleanupDueAt: addMilliseconds(attempt.uploadedAt, UNATTACHED_LIFETIME_MS),
  });
}

/** Checks again under the account's lock, since a repeat or an erasure may have run meanwhile. */
function recordUpload(database: Database, upload: NewUpload): Promise<StoredUpload | Refusal> {
  const { accountId, requestId, mediaId } = upload;
  return runTransaction(database, async (transaction) => {
    if (!(await lockAccount(transaction, accountId))) return refuse('unauthenticated');
    const repeatOrRefusal = await findRepeatOrRefusal(transaction, upload);
    if (repeatOrRefusal) return repeatOrRefusal;

    if (!(await cancelOrphanDeletion(transaction, mediaId))) return refuse('busy');
    const auditRow = toAuditRow(
      { actor: { kind: 'applicant', accountId }, now: upload.uploadedAt },
      { action: 'file_uploaded', requestId, subjectId: mediaId },
    );
    await insertUpload(transaction, upload, auditRow);
    return upload;
  });
}
