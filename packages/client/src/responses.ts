import type { Problem, ProblemCode } from '@voter/contract';
import { succeed, type Failed, type Result } from './result';

/** The part of a Fetch API response that an upload transport must also provide. */
export type HttpResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'text'>;

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  headers: Headers;
}

/** A body that is not JSON, such as a captive portal's page, rejects and so counts as no answer. */
export async function readJson<Value>(response: HttpResponse): Promise<Result<Value>> {
  if (!response.ok) return readFailure(response);
  const value: unknown = response.status === 204 ? undefined : JSON.parse(await response.text());
  // The contract types the service's responses, so clients ship no schema.
  return succeed(value as Value);
}

export async function readFile(
  response: Response,
  onProgress: () => void,
): Promise<Result<DownloadedFile>> {
  if (!response.ok || !response.body) return readFailure(response);

  const reader: ReadableStreamDefaultReader<Uint8Array> = response.body.getReader();
  const chunks: Uint8Array[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
    onProgress();
  }
  return succeed({ bytes: concatenateChunks(chunks), headers: response.headers });
}

// React Native's Blob cannot be built from bytes.
function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** For errors from a proxy, which sends no problem document. */
const codesByStatus: Partial<Record<number, ProblemCode>> = {
  401: 'unauthenticated',
  413: 'file_too_large',
  429: 'rate_limited',
  503: 'busy',
};

async function readFailure(response: HttpResponse): Promise<Failed> {
  const isProblem = response.headers.get('content-type')?.includes('problem+json');
  // The content type implies the shape, so the body is not validated.
  const problem = isProblem ? (JSON.parse(await response.text()) as Problem) : null;
  const retryAfterSeconds = Number(response.headers.get('retry-after'));
  return {
    ok: false,
    failure: {
      code: problem?.code ?? codesByStatus[response.status] ?? 'internal_error',
      errors: problem?.errors ?? [],
      ...(retryAfterSeconds > 0 && { retryAfterMs: retryAfterSeconds * 1000 }),
    },
  };
}
