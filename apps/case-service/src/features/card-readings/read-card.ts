import { idSchema } from '@voter/contract';
import type { CardReading } from '@voter/rules';
import type { Collaborators } from '../../collaborators';
import type { Database } from '../../infra/database/database';
import type { ApplicantPrincipal, Call } from '../../infra/http/principal';
import { isRefusal, refuse, type Refusal } from '../../infra/refusal';
import { readSealedFile, type FileCollaborators } from '../uploads/sealed-files';
import { findAccountUpload, type StoredUpload } from '../uploads/upload-store';
import { findCardReading, insertCardReading, type CardImageIds } from './card-reading-store';

/** With no field read, the applicant types them all. */
const EMPTY_READING: CardReading = { fields: {}, unsure: [], advice: [] };
const BUSY = refuse('busy', { retryAfterSeconds: 3 });

type ReadingCollaborators = FileCollaborators & Pick<Collaborators, 'cardReader'>;

export async function readCard(
  collaborators: ReadingCollaborators,
  { actor, now }: Call<ApplicantPrincipal>,
  requestedIds: CardImageIds,
): Promise<CardReading | Refusal> {
  const { database, sealer, cardReader } = collaborators;
  if (cardReader.isFull()) return BUSY;

  const front = await findImage(database, actor, requestedIds, 'frontImageId');
  if (isRefusal(front)) return front;
  const back = await findImage(database, actor, requestedIds, 'backImageId');
  if (isRefusal(back)) return back;
  if (front.format === 'pdf' || back.format === 'pdf') return EMPTY_READING;

  const imageIds = { frontImageId: front.mediaId, backImageId: back.mediaId };
  const keptReading = await findCardReading(database, sealer, imageIds);
  return keptReading ?? createReading(collaborators, imageIds, now);
}

async function findImage(
  database: Database,
  { accountId }: ApplicantPrincipal,
  imageIds: CardImageIds,
  path: keyof CardImageIds,
): Promise<StoredUpload | Refusal> {
  const id = idSchema.safeParse(imageIds[path]).data;
  const upload = id ? await findAccountUpload(database, accountId, id) : undefined;
  return upload ?? refuse('media_not_found', { errors: [{ path, code: 'media_not_found' }] });
}

async function createReading(
  collaborators: ReadingCollaborators,
  imageIds: CardImageIds,
  now: Date,
): Promise<CardReading | Refusal> {
  const { database, sealer, cardReader } = collaborators;
  const [frontImage, backImage] = await Promise.all([
    readSealedFile(collaborators, imageIds.frontImageId),
    readSealedFile(collaborators, imageIds.backImageId),
  ]);
  if (isRefusal(frontImage) || isRefusal(backImage)) return BUSY;
  if (!frontImage || !backImage) return refuse('media_not_found');

  const outcome = await cardReader.readCard(frontImage, backImage);
  if (outcome.kind === 'busy') return BUSY;
  if (outcome.kind === 'unavailable') return EMPTY_READING;

  await insertCardReading(database, sealer, { ...imageIds, reading: outcome.reading, readAt: now });
  return outcome.reading;
}
