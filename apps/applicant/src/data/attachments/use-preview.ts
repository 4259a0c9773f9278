import { unwrapResult } from '@voter/client';
import type { RequestDocument } from '@voter/contract';
import { mimeTypes } from '@voter/rules';
import { fromByteArray } from 'base64-js';
import useSWRImmutable from 'swr/immutable';
import { downloadDocument } from '../requests/download-document';
import { useAccountScope } from '../scope-context';
import { readAttachedFile } from './attach-file';
import type { AttachedFile } from './attachment-reducer';

// Both hooks give a data URI, because a phone's image loader copies any other source to disk.

export function useAttachmentPreview(
  attachment: Pick<AttachedFile, 'id' | 'format'> | null,
): string | null {
  const scope = useAccountScope();
  const isImage = attachment !== null && attachment.format !== 'pdf';
  const { data } = useSWRImmutable(
    isImage ? (['attachment-preview', attachment.id, attachment.format] as const) : null,
    async ([, id, format]) => {
      const bytes = await readAttachedFile(scope, id);
      return bytes && createDataUri(mimeTypes[format], bytes);
    },
  );
  return data ?? null;
}

export function useDocumentPreview(document: RequestDocument | null | undefined): string | null {
  const { client } = useAccountScope();
  const image = document?.mime === mimeTypes.pdf ? null : document;
  // A stored file never changes, so it is downloaded again only after a failure.
  const { data } = useSWRImmutable(
    image && ['document-preview', image.mediaId],
    async () =>
      image && createDataUri(image.mime, unwrapResult(await downloadDocument(client, image))),
  );
  return data ?? null;
}

function createDataUri(mimeType: string, bytes: Uint8Array): string {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}
