import { detectFileFormat, type FileFormat } from '@voter/rules';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { isMediaUrlValid, type MediaUrlQuery } from './media-url';
import { readSealedFile, type FileCollaborators } from './sealed-files';

export async function downloadFile(
  collaborators: FileCollaborators,
  mediaId: string,
  query: MediaUrlQuery,
): Promise<{ content: Buffer; format: FileFormat } | Refusal> {
  if (!isMediaUrlValid(collaborators.sealer, mediaId, query)) return refuse('forbidden');

  const content = await readSealedFile(collaborators, mediaId);
  if (!content) return refuse('not_found');
  if (isRefusal(content)) return content;

  const format = detectFileFormat(content);
  if (!format) throw new Error(`File ${mediaId} has an unknown format`);
  return { content, format };
}
