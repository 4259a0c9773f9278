import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AccountScope } from '../account-scope';
import { useAccountScope, useIsOnline } from '../scope-context';
import { useWork } from '../work/use-work';
import { dispatchAttachmentEvent, readAttachedFile } from './attach-file';
import { isResumable, type Attachment, type UploadOutcome } from './attachment-reducer';

const RESUME_DELAY_MS = 30_000;
/** Progress counts bytes handed to the socket, which a weak link takes long to drain. */
const RESPONSE_TIMEOUT_MS = 60_000;

/** Uploads waiting files one at a time, so that on a weak link each one finishes early. */
export function useUploadQueue(): void {
  const scope = useAccountScope();
  const isConsentSent = useStore(scope.deviceState, (state) => !state.unsentConsentVersion);
  const isRunning = useIsOnline() && isConsentSent;
  const nextUploadKey = useWork(
    ({ attachments }) => attachments.find(({ state }) => state === 'waiting')?.uploadKey,
  );

  useEffect(() => {
    if (!isRunning) return;
    scope.uploadQueue.setState({ isPaused: false });
    dispatchAttachmentEvent(scope, { type: 'resumed' });
    return () => scope.uploadQueue.setState({ isPaused: true });
  }, [scope, isRunning]);

  // A link can be dead while the device reports a connection, and then no event marks its return.
  const hasResumable = useWork(({ attachments }) => attachments.some(isResumable));
  useEffect(() => {
    if (!isRunning || !hasResumable) return;
    const resumeUploads = (): void => dispatchAttachmentEvent(scope, { type: 'resumed' });
    const timer = setTimeout(resumeUploads, RESUME_DELAY_MS);
    const unsubscribe = scope.device.isForeground.subscribe(resumeUploads);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [scope, isRunning, hasResumable]);

  // Replacing or deleting the file changes the key, which aborts its upload.
  useEffect(() => {
    if (!isRunning || !nextUploadKey) return;
    const controller = new AbortController();
    void scope.device.runExclusive('upload', () =>
      processUpload(scope, nextUploadKey, controller.signal),
    );
    return () => controller.abort();
  }, [scope, isRunning, nextUploadKey]);
}

async function processUpload(
  scope: AccountScope,
  uploadKey: string,
  signal: AbortSignal,
): Promise<void> {
  // Another tab may have uploaded the file while this one waited for the lock.
  await scope.work.sync();
  const attachment = scope.work.getState().attachments.find((file) => file.uploadKey === uploadKey);
  if (attachment?.state !== 'waiting') return;

  const outcome = await uploadAttachment(scope, attachment, signal);
  if (!signal.aborted) dispatchAttachmentEvent(scope, { type: 'finished', uploadKey, outcome });
  scope.uploadQueue.setState({ activeUpload: null });
  await scope.work.sync();
}

async function uploadAttachment(
  scope: AccountScope,
  { id, requestId, kind, format, uploadKey }: Attachment,
  signal: AbortSignal,
): Promise<UploadOutcome> {
  const bytes = await readAttachedFile(scope, id);
  if (!bytes) return { state: 'failed', code: 'file_missing' };

  const reportProgress = (progress: number): void =>
    scope.uploadQueue.setState({ activeUpload: { uploadKey, progress } });
  reportProgress(0);

  const result = await scope.client.upload(
    (url, headers, watchdog) =>
      scope.device.uploadFile({
        url,
        headers,
        fields: { requestId, kind },
        file: { bytes, format },
        signal: watchdog.signal,
        onProgress(progress) {
          watchdog.reset(progress < 1 ? undefined : RESPONSE_TIMEOUT_MS);
          reportProgress(progress);
        },
      }),
    { idempotencyKey: uploadKey, signal },
  );
  return result.ok
    ? { state: 'uploaded', mediaId: result.value.mediaId, warnings: result.value.warnings }
    : { state: 'failed', code: result.failure.code, detail: result.failure.errors[0]?.code };
}
