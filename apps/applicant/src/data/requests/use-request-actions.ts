import type { Result } from '@voter/client';
import type { BodyOf, RequestDocument, VoterRequest } from '@voter/contract';
import { mimeTypes } from '@voter/rules';
import { useApplyWriteResult } from '../queries/use-requests';
import { useAccountScope } from '../scope-context';
import { shareFile, type ShareResult } from '../share-file';
import { downloadDocument } from './download-document';

interface RequestActions {
  cancelRequest: (body: BodyOf<'POST /requests/:id/cancel'>) => Promise<Result<VoterRequest>>;
  shareReceipt: () => Promise<ShareResult>;
  shareDocument: (document: RequestDocument) => Promise<ShareResult>;
}

export function useRequestActions({
  id,
  folio,
}: Pick<VoterRequest, 'id' | 'folio'>): RequestActions {
  const { client, device, getIdempotencyKey } = useAccountScope();
  const applyWriteResult = useApplyWriteResult();

  return {
    async cancelRequest(body) {
      const write = { params: { id }, body };
      const idempotencyKey = getIdempotencyKey(write);
      const result = await client.call('POST /requests/:id/cancel', { ...write, idempotencyKey });
      await applyWriteResult(result);
      return result;
    },
    async shareReceipt() {
      const result = await client.download('GET /requests/:id/receipt.pdf', { params: { id } });
      if (!result.ok) return result;
      const { bytes } = result.value;
      return shareFile(device, { name: `${folio}.pdf`, mimeType: mimeTypes.pdf, bytes });
    },
    async shareDocument(document) {
      const result = await downloadDocument(client, document);
      if (!result.ok) return result;
      const extension = document.mime.replace(/.*\//, '');
      const name = `${folio}-${document.kind}.${extension}`;
      return shareFile(device, { name, mimeType: document.mime, bytes: result.value });
    },
  };
}
