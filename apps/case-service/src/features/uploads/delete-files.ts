import { MINUTE_MS } from '@voter/rules';
import pLimit from 'p-limit';
import type { Collaborators } from '../../collaborators';
import { runTransaction } from '../../infra/database/transaction';
import type { Sweep } from '../../infra/jobs/job';
import { completeFileDeletions, expireUploadBatch, listDueFileDeletions } from './deletion-store';

const CONCURRENT_DELETION_COUNT = 8;

export type DeletionCollaborators = Pick<Collaborators, 'database' | 'media' | 'logger'>;

/** For files already queued for deletion. Whatever fails here is left to `uploadCleanup`. */
export async function tryDeleteFiles(
  collaborators: DeletionCollaborators,
  mediaIds: string[],
): Promise<void> {
  await deleteFiles(collaborators, mediaIds).catch((error: unknown) => {
    collaborators.logger.warn({ err: error }, 'File deletion was deferred');
  });
}

export async function deleteDueFiles(
  collaborators: DeletionCollaborators,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const mediaIds = await listDueFileDeletions(collaborators.database);
    if (mediaIds.length === 0) return;
    await deleteFiles(collaborators, mediaIds);
  }
}

/** Needs no lock: deleting a file twice is harmless. */
async function deleteFiles(
  { database, media }: DeletionCollaborators,
  mediaIds: string[],
): Promise<void> {
  await pLimit(CONCURRENT_DELETION_COUNT).map(mediaIds, (mediaId) => media.deleteFile(mediaId));
  await completeFileDeletions(database, mediaIds);
}

export const uploadCleanup: Sweep<DeletionCollaborators & Pick<Collaborators, 'clock'>> = {
  name: 'clean-up-uploads',
  intervalMs: MINUTE_MS,
  async run(collaborators, signal) {
    const { database, clock } = collaborators;
    while (!signal.aborted) {
      const batchSize = await runTransaction(database, (transaction) =>
        expireUploadBatch(transaction, clock.now()),
      );
      if (batchSize === 0) break;
    }
    await deleteDueFiles(collaborators, signal);
  },
};
