import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { Busboy, type BusboyInstance } from '@fastify/busboy';
import { endpoints } from '@voter/contract';
import { MAX_FILE_BYTES } from '@voter/rules';
import { refuseInvalidInput } from '../../infra/http/input';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { createFileBuffer, type FileBuffer } from './file-buffer';
import { refuseFile } from './file-refusal';
import type { Reservation } from './memory-budget';
import type { UploadForm } from './upload-file';

const MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024;
const IDLE_TIMEOUT_MS = 30_000;
const DRAIN_TIMEOUT_MS = 2_000;

const fieldsSchema = endpoints['POST /uploads'].body.omit({ file: true });

/** Reads a multipart body into memory, never to disk. Its parts may come in any order. */
export async function receiveUploadForm(
  request: IncomingMessage,
  reservation: Reservation,
): Promise<UploadForm | Refusal> {
  const parser = createParser(request);
  const form = isRefusal(parser) ? parser : await collectParts(request, parser, reservation);
  if (isRefusal(form)) {
    reservation.release();
    await drainBody(request);
  } else {
    reservation.markComplete();
  }
  return form;
}

function createParser({ headers }: IncomingMessage): BusboyInstance | Refusal {
  const contentType = headers['content-type'] ?? '';
  if (!/^multipart\/form-data/i.test(contentType)) return refuse('unsupported_media_type');
  if (Number(headers['content-length']) > MAX_BODY_BYTES) return refuseFile('too_large');
  try {
    return new Busboy({
      headers: { 'content-type': contentType },
      // Some clients send the file without a file name.
      isPartAFile: (fieldName) => fieldName === 'file',
      limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 20, fieldSize: 200 },
    });
  } catch {
    return refuse('malformed_request');
  }
}

function collectParts(
  request: IncomingMessage,
  parser: BusboyInstance,
  reservation: Reservation,
): Promise<UploadForm | Refusal> {
  return new Promise((resolve) => {
    const fields = new Map<string, string>();
    let fileBuffer: FileBuffer | null = null;
    let bodyByteCount = 0;

    function settle(result: UploadForm | Refusal): void {
      clearTimeout(idleTimer);
      request.off('data', recordProgress).unpipe(parser);
      fileBuffer = null;
      resolve(result);
    }

    function recordProgress(chunk: Buffer): void {
      idleTimer.refresh();
      reservation.addBytes(chunk.length);
      bodyByteCount += chunk.length;
      if (bodyByteCount > MAX_BODY_BYTES) settle(refuseFile('too_large'));
    }

    const refuseMalformed = (): void => settle(refuse('malformed_request'));
    // Clients retry after `busy`, which is what a stalled or evicted transfer needs.
    const refuseBusy = (): void => settle(refuse('busy'));
    const idleTimer = setTimeout(refuseBusy, IDLE_TIMEOUT_MS);
    reservation.evictionSignal.addEventListener('abort', refuseBusy);
    finished(request).catch(refuseMalformed);

    parser.on('field', (name, value) => fields.set(name, value));
    parser.on('file', (_name, stream) => {
      fileBuffer = createFileBuffer();
      reservation.onRelease(fileBuffer.freeMemory);
      stream.on('data', (chunk: Buffer) => fileBuffer?.appendChunk(chunk));
      stream.on('limit', () => settle(refuseFile('too_large')));
      stream.on('error', refuseMalformed);
    });
    parser.on('filesLimit', () =>
      settle(refuse('invalid', { errors: [{ path: 'file', code: 'too_many_files' }] })),
    );
    parser.on('error', refuseMalformed);
    parser.on('finish', () => settle(parseForm(fields, fileBuffer)));
    request.on('data', recordProgress).pipe(parser);
  });
}

function parseForm(
  fields: Map<string, string>,
  fileBuffer: FileBuffer | null,
): UploadForm | Refusal {
  const { data, error } = fieldsSchema.safeParse(Object.fromEntries(fields), { reportInput: true });
  if (error) return refuseInvalidInput(error);
  if (!fileBuffer) return refuse('invalid', { errors: [{ path: 'file', code: 'required' }] });
  return { ...data, file: fileBuffer.getContent() };
}

/** Many clients report a broken connection, not the refusal, if it comes while they are sending. */
async function drainBody(request: IncomingMessage): Promise<void> {
  const signal = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
  await finished(request.resume(), { signal }).catch(() => undefined);
}
