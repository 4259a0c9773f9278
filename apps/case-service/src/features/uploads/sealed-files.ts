import type { Collaborators } from '../../collaborators';
import type { Logger } from '../../infra/logger';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { scheduleOrphanDeletion } from './deletion-store';

export type FileCollaborators = Pick<Collaborators, 'database' | 'logger' | 'media' | 'sealer'>;

const getSealingContext = (mediaId: string): string => `file:${mediaId}`;

/** The file is deleted later unless `insertUpload` records it. */
export async function writeSealedFile(
  { database, media, sealer, logger }: FileCollaborators,
  mediaId: string,
  content: Uint8Array,
): Promise<Refusal | null> {
  await scheduleOrphanDeletion(database, mediaId);
  return media.writeFile(mediaId, sealer.seal(getSealingContext(mediaId), content)).then(
    () => null,
    (error: unknown) => reportOutage(logger, error),
  );
}

export async function readSealedFile(
  { media, sealer, logger }: FileCollaborators,
  mediaId: string,
): Promise<Buffer | null | Refusal> {
  const sealed = await media
    .readFile(mediaId)
    .catch((error: unknown) => reportOutage(logger, error));
  if (!sealed || isRefusal(sealed)) return sealed;
  return sealer.open(getSealingContext(mediaId), sealed);
}

function reportOutage(logger: Logger, error: unknown): Refusal {
  logger.error({ err: error }, 'The media store is unavailable');
  return refuse('busy');
}
