import { mimeTypes } from '@voter/rules';
import { randomUUID } from 'expo-crypto';
import { UploadType } from 'expo-file-system';
import type { UploadFile } from './device';
import { withTemporaryFile } from './temporary-files';

// `fetch` reports no upload progress.
export const uploadFile: UploadFile = ({ url, headers, fields, file, signal, onProgress }) =>
  withTemporaryFile(`${randomUUID()}.${file.format}`, file.bytes, async (temporaryFile) => {
    const response = await temporaryFile.upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: mimeTypes[file.format],
      parameters: fields,
      headers,
      signal,
      // An iOS background session hides a lost connection, and outlives the temporary file.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return new Response(response.body, { status: response.status, headers: response.headers });
  });
