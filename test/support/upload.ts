import { randomUUID } from 'node:crypto';
import { readdir, rename } from 'node:fs/promises';
import { buildUploadForm } from '../../dev/demo/demo-client';
import { createPageImage } from './files';

/** Sends an upload and gives the response, whatever its status. Each part has a valid default. */
export async function sendUpload(applicant, { idempotencyKey, ...parts } = {}) {
  const body = buildUploadForm(
    parts.requestId ?? randomUUID(),
    parts.kind ?? 'address_proof',
    await (parts.file ?? createPageImage().jpeg().toBuffer()),
  );
  return applicant.call('POST /uploads', { body, idempotencyKey });
}

export async function listStoredMediaIds({ mediaDirectory }) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

export async function runWithoutMediaStore({ mediaDirectory }, task) {
  await rename(mediaDirectory, `${mediaDirectory}-away`);
  return task().finally(() => rename(`${mediaDirectory}-away`, mediaDirectory));
}
