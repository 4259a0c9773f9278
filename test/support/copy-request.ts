import { randomInt, randomUUID } from 'node:crypto';
import { createFolio } from '@voter/rules';
import { toRequestRow } from '../../apps/case-service/src/features/requests/request-row';
import { findRequest } from '../../apps/case-service/src/features/requests/request-store';

/** Stores `count` later copies of a request for other voters, which is quicker than submitting. */
export async function copyRequest({ collaborators: { database, sealer } }, requestId, count) {
  const original = await findRequest(database, sealer, requestId);
  const copies = Array.from({ length: count }, (_, index) => ({
    ...original,
    id: randomUUID(),
    accountId: randomUUID(),
    folio: createFolio(randomInt),
    submittedAt: new Date(Date.parse(original.submittedAt) + index + 1).toISOString(),
    card: { ...original.card, voterKey: `COPIAS${String(index).padStart(8, '0')}M100` },
  }));
  await database
    .insertInto('requests')
    .values(copies.map((copy) => toRequestRow(sealer, copy)))
    .execute();
  return copies.map(({ id }) => id);
}
