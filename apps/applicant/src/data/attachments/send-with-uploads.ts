import { fail, succeed, type FailureCode, type Result } from '@voter/client';
import type { MediaIds } from '@voter/rules';
import type { AccountScope } from '../account-scope';
import { listAttachments } from '../work/unsent-work';
import { dispatchAttachmentEvent } from './attach-file';

export type SendResult<Value> = Result<Value, FailureCode | 'upload_failed'>;

/** Calls `send` once the request's files are uploaded, and again if the service had lost them. */
export async function sendWithUploads<Value>(
  scope: AccountScope,
  requestId: string,
  send: (mediaIds: MediaIds) => Promise<Result<Value>>,
): Promise<SendResult<Value>> {
  async function attemptSend(): Promise<SendResult<Value>> {
    const uploads = await waitForUploads(scope, requestId);
    return uploads.ok ? send(uploads.value) : uploads;
  }

  dispatchAttachmentEvent(scope, { type: 'resumed' });
  const result = await attemptSend();
  if (result.ok || result.failure.code !== 'media_not_found') return result;

  for (const { uploadKey } of listAttachments(scope.work.getState(), requestId)) {
    const newUploadKey = scope.device.createId();
    dispatchAttachmentEvent(scope, { type: 'media_lost', uploadKey, newUploadKey });
  }
  return attemptSend();
}

function waitForUploads(scope: AccountScope, requestId: string): Promise<SendResult<MediaIds>> {
  return new Promise((resolve) => {
    const unsubscribers = [scope.work, scope.uploadQueue].map((store) =>
      store.subscribe(resolveIfFinished),
    );
    resolveIfFinished();

    function resolveIfFinished(): void {
      const result = getUploadResult(scope, requestId);
      if (!result) return;
      for (const unsubscribe of unsubscribers) unsubscribe();
      resolve(result);
    }
  });
}

/** Null while a file is still uploading. */
function getUploadResult(scope: AccountScope, requestId: string): SendResult<MediaIds> | null {
  const attachments = listAttachments(scope.work.getState(), requestId);
  if (attachments.some(({ state }) => state === 'failed')) return fail('upload_failed');

  const mediaIds: MediaIds = {};
  for (const attachment of attachments) {
    if (attachment.state !== 'uploaded') {
      return scope.uploadQueue.getState().isPaused ? fail('network') : null;
    }
    mediaIds[attachment.kind] = attachment.mediaId;
  }
  return succeed(mediaIds);
}
