import { mimeTypes } from '@voter/rules';
import type { UploadFile } from './device';

// `fetch` reports no upload progress.
export const uploadFile: UploadFile = ({ url, headers, fields, file, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([file.bytes], { type: mimeTypes[file.format] }));

    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve(createResponse(request));
    request.onerror = request.onabort = () => reject(new Error('The upload got no response'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });

function createResponse(request: XMLHttpRequest): Response {
  const headers = new Headers();
  for (const name of ['content-type', 'retry-after']) {
    headers.set(name, request.getResponseHeader(name) ?? '');
  }
  return new Response(request.responseText, { status: request.status, headers });
}
