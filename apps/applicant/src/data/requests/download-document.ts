import { fail, isTransient, succeed, type Client, type Result } from '@voter/client';
import type { RequestDocument } from '@voter/contract';
import type { Bytes } from '../../device/device';

/** Asks for a new signed URL if the document's own has expired. */
export async function downloadDocument(
  client: Client,
  document: RequestDocument,
): Promise<Result<Bytes>> {
  const result = await downloadBytes(client, document.url);
  if (result.ok || isTransient(result.failure.code)) return result;

  const request = await client.call('GET /requests/:id', { params: { id: document.requestId } });
  if (!request.ok) return request;
  const url = request.value.documents.find(({ mediaId }) => mediaId === document.mediaId)?.url;
  return url ? downloadBytes(client, url) : fail('not_found');
}

async function downloadBytes(client: Client, url: string): Promise<Result<Bytes>> {
  const result = await client.downloadSignedUrl(url);
  return result.ok ? succeed(result.value.bytes) : result;
}
