import { fail, isTransient, type Result } from '@voter/client';
import type { CardReading, ReadableField } from '@voter/rules';
import type { AccountScope } from '../account-scope';
import { useBackgroundTask } from '../queries/use-background-task';
import { useAccountScope, useIsOnline } from '../scope-context';
import { useSessionStatus } from '../session/use-session';
import { useWork } from '../work/use-work';
import { findCardPhotos, type CardPhotos } from './card-photos';
import { applyCardReading, listUnsureFields } from './draft';
import { editDraft } from './update-draft';

export interface CardReadingStatus {
  /** While `delayed`, the person may type, and the reading is tried again. */
  state: 'idle' | 'reading' | 'delayed' | 'read' | 'unavailable';
  unsure: ReadableField[];
  advice: CardReading['advice'];
}

/** Has the service read the draft's card photos, and fills in the draft. */
export function useCardReading(): CardReadingStatus {
  const scope = useAccountScope();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStatus() === 'signed_in';
  const photos = useWork(findCardPhotos);
  const reading = useWork(({ draft }) => draft?.reading);
  const unsure = useWork(({ draft }) => (draft ? listUnsureFields(draft) : []));

  const sides = photos ? [photos.front, photos.back] : [];
  const isRead = !!reading && reading.photoIds === photos?.photoIds;
  const isReadable = sides.every(({ format }) => format !== 'pdf');
  const isDue = photos && !isRead && isReadable && sides.every(({ state }) => state === 'uploaded');
  const failure = useBackgroundTask(isDue ? ['card-reading', photos.photoIds] : null, () =>
    readCard(scope, photos),
  );

  function getState(): CardReadingStatus['state'] {
    if (!photos) return 'idle';
    if (isRead) return 'read';
    if (!isReadable || (failure && !isTransient(failure.code))) return 'unavailable';
    const hasFailed = failure !== null || sides.some(({ state }) => state === 'failed');
    return isOnline && isSignedIn && !hasFailed ? 'reading' : 'delayed';
  }

  return { state: getState(), unsure, advice: isRead ? reading.advice : [] };
}

async function readCard(scope: AccountScope, photos: CardPhotos | null): Promise<Result<unknown>> {
  if (photos?.front.state !== 'uploaded' || photos.back.state !== 'uploaded') {
    return fail('media_not_found');
  }
  const result = await scope.client.call('POST /card-readings', {
    body: { frontImageId: photos.front.mediaId, backImageId: photos.back.mediaId },
    // The person may start typing after the first `busy`; the background task retries.
    retry: false,
  });
  const isCurrent = findCardPhotos(scope.work.getState())?.photoIds === photos.photoIds;
  if (result.ok && isCurrent) {
    editDraft(scope, (draft) => applyCardReading(draft, photos.photoIds, result.value));
  }
  return result;
}
