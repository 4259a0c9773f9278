import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@voter/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { listStoredMediaIds, runWithoutMediaStore } from '../../../../../test/support/upload';
import { writeSealedFile } from './sealed-files';

const service = useTestService();
let applicant;
beforeEach(async () => {
  applicant = await service.createApplicant();
});

const deleteDraft = (id, caller = applicant) =>
  caller.call('DELETE /requests/:id', { params: { id } });

describe('deleting a draft', () => {
  test("removes its files, and no other draft's", async () => {
    const id = randomUUID();
    const deletedId = await applicant.uploadFile(id, 'signature');
    const keptId = await applicant.uploadFile(randomUUID(), 'signature');
    expect((await deleteDraft(id)).status).toBe(204);
    expect(await listStoredMediaIds(service)).not.toContain(deletedId);
    expect(await listStoredMediaIds(service)).toContain(keptId);
  });

  test('keeps a later upload when it is repeated', async () => {
    const options = { params: { id: randomUUID() }, idempotencyKey: 'key' };
    await applicant.call('DELETE /requests/:id', options);
    const laterId = await applicant.uploadFile(options.params.id, 'signature');
    expect((await applicant.call('DELETE /requests/:id', options)).status).toBe(204);
    expect(await listStoredMediaIds(service)).toContain(laterId);
  });

  test('succeeds for an id that has no uploads', async () => {
    expect((await deleteDraft(randomUUID())).status).toBe(204);
  });

  test('is refused once it is submitted, and keeps a pending replacement', async () => {
    const { id } = await applicant.submitRequest();
    const replacementId = await applicant.uploadFile(id, 'signature');
    expect((await deleteDraft(id)).body.code).toBe('wrong_status');
    await service.runDueJobs();
    expect(await listStoredMediaIds(service)).toContain(replacementId);
  });

  test('is refused for another account', async () => {
    const id = randomUUID();
    const mediaId = await applicant.uploadFile(id, 'signature');
    expect((await deleteDraft(id, await service.createApplicant())).status).toBe(404);
    expect(await listStoredMediaIds(service)).toContain(mediaId);
  });

  test('during an outage of the media store leaves the file to the clean-up', async () => {
    const id = randomUUID();
    const mediaId = await applicant.uploadFile(id, 'signature');
    expect((await runWithoutMediaStore(service, () => deleteDraft(id))).status).toBe(204);
    await service.runDueJobs();
    expect(await listStoredMediaIds(service)).not.toContain(mediaId);
  });

  test('and submitting it at once have one winner', async () => {
    for (let round = 0; round < 5; round++) {
      const racer = await service.createApplicant();
      const body = await racer.prepareSubmission();
      const responses = await Promise.all([
        racer.call('POST /requests', { body }),
        deleteDraft(body.id, racer),
      ]);
      expect(responses.map(({ status }) => status).join()).toBeOneOf(['201,409', '422,204']);
    }
  });
});

describe('the clean-up', () => {
  async function listFilesAfterDays(dayCount) {
    service.clock.moveTo(new Date(Date.now() + dayCount * DAY_MS));
    await service.runDueJobs();
    return listStoredMediaIds(service);
  }

  test('deletes an unattached upload after 30 days', async () => {
    const mediaId = await applicant.uploadFile(randomUUID(), 'signature');
    expect(await listFilesAfterDays(29.9)).toContain(mediaId);
    expect(await listFilesAfterDays(30.1)).not.toContain(mediaId);
  });

  test('makes a late submission ask for its files again', async () => {
    const body = await applicant.prepareSubmission();
    await listFilesAfterDays(31);
    expect((await applicant.call('POST /requests', { body })).body.code).toBe('media_not_found');
  });

  test("keeps a submitted request's files", async () => {
    const { documents } = await applicant.submitRequest();
    const mediaIds = documents.map(({ mediaId }) => mediaId);
    expect(await listFilesAfterDays(31)).toEqual(expect.arrayContaining(mediaIds));
  });

  test('deletes a file whose upload was never recorded, once its grace period ends', async () => {
    const mediaId = randomUUID();
    await writeSealedFile(service.collaborators, mediaId, Buffer.from('written before a crash'));
    expect(await listFilesAfterDays(31)).toContain(mediaId);

    const dueAt = new Date(0);
    await service.database.updateTable('file_deletions').set({ due_at: dueAt }).execute();
    expect(await listFilesAfterDays(0)).not.toContain(mediaId);
  });
});
