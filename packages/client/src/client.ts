import type { EndpointName, ResponseOf, Upload } from '@voter/contract';
import { createAuthorizer, type TokenSource } from './authorization';
import {
  resolveEndpoint,
  type CallArguments,
  type CallOptions,
  type UntypedInput,
} from './endpoint-call';
import { readFile, readJson, type DownloadedFile, type HttpResponse } from './responses';
import type { Result } from './result';
import { retryTransientFailures } from './retry';
import { runWithWatchdog, type Watchdog } from './watchdog';

interface ClientOptions extends TokenSource {
  /** Without a trailing slash; empty for the page's own origin. */
  baseUrl: string;
  /** Makes idempotency keys. It is handed in because Hermes has no global `crypto`. */
  createId: () => string;
}

/** Sends the multipart body, which each platform does in its own way to observe progress. */
type UploadTransport = (
  url: string,
  headers: Record<string, string>,
  watchdog: Watchdog,
) => Promise<HttpResponse>;

/** No method rejects: every failure is a value. */
export interface Client {
  call: <Name extends EndpointName>(
    name: Name,
    ...input: CallArguments<Name>
  ) => Promise<Result<ResponseOf<Name>>>;
  download: <Name extends EndpointName>(
    name: Name,
    ...input: CallArguments<Name>
  ) => Promise<Result<DownloadedFile>>;
  downloadSignedUrl: (url: string, signal?: AbortSignal) => Promise<Result<DownloadedFile>>;
  upload: (transport: UploadTransport, options: CallOptions) => Promise<Result<Upload>>;
}

export function createClient({ baseUrl, createId, ...tokenSource }: ClientOptions): Client {
  const sendAuthorized = createAuthorizer(tokenSource);

  function sendRequest<Value>(
    method: string,
    { idempotencyKey, retry = true, signal }: CallOptions,
    transfer: (headers: Record<string, string>, watchdog: Watchdog) => Promise<Result<Value>>,
  ): Promise<Result<Value>> {
    const writeHeaders = method !== 'GET' && { 'Idempotency-Key': idempotencyKey ?? createId() };
    const attempt = (): Promise<Result<Value>> =>
      sendAuthorized((headers) =>
        runWithWatchdog((watchdog) => transfer({ ...headers, ...writeHeaders }, watchdog), signal),
      );
    return retry ? retryTransientFailures(attempt) : attempt();
  }

  function fetchEndpoint<Value>(
    name: EndpointName,
    readBody: (response: Response, onProgress: () => void) => Promise<Result<Value>>,
    input: UntypedInput = {},
  ): Promise<Result<Value>> {
    const { method, path } = resolveEndpoint(name, input);
    const body = input.body === undefined ? undefined : JSON.stringify(input.body);
    return sendRequest(method, input, async (headers, { signal, reset }) => {
      const response = await fetch(baseUrl + path, {
        method,
        headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
        body,
        signal,
      });
      return readBody(response, reset);
    });
  }

  return {
    call: (name, ...[input]) => fetchEndpoint(name, readJson<ResponseOf<typeof name>>, input),
    download: (name, ...[input]) => fetchEndpoint(name, readFile, input),
    downloadSignedUrl: (url, callerSignal) =>
      retryTransientFailures(() =>
        runWithWatchdog(
          async ({ signal, reset }) => readFile(await fetch(url, { signal }), reset),
          callerSignal,
        ),
      ),
    upload: (transport, options) =>
      sendRequest('POST', options, async (headers, watchdog) =>
        readJson<Upload>(await transport(`${baseUrl}/uploads`, headers, watchdog)),
      ),
  };
}
