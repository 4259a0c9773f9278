import { insertCardReading } from '../../apps/case-service/src/features/card-readings/card-reading-store';
import type { TestService } from './service';

/** Stores a reading of the request's card images, without the cost of running the reader. */
export async function storeCardReading({ collaborators }: TestService, { card }) {
  const { frontImageId, backImageId, voterKey } = card;
  const reading = { fields: { voterKey }, unsure: [], advice: [] };
  await insertCardReading(collaborators.database, collaborators.sealer, {
    frontImageId,
    backImageId,
    reading,
    readAt: new Date(),
  });
}
