import { isTransient, type Result } from '@voter/client';
import type { AccountScope } from '../account-scope';

/** Has the service delete a deleted draft's uploads, and takes `id` off `deletedDraftIds`. */
export async function deleteDraftUploads(
  { client, work }: AccountScope,
  id: string,
): Promise<Result<unknown>> {
  const result = await client.call('DELETE /requests/:id', { params: { id } });
  const isRetryable =
    !result.ok && (isTransient(result.failure.code) || result.failure.code === 'unauthenticated');
  if (isRetryable) return result;

  work.update((state) => ({
    ...state,
    deletedDraftIds: state.deletedDraftIds.filter((draftId) => draftId !== id),
  }));
  return result;
}
