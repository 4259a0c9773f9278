import { expect, onTestFinished, test } from 'vitest';

import { testMediaStoreContract } from '../support/media-store-contract';
import { startTestService } from '../support/service';
import { sendUpload } from '../support/upload';
import { createS3Fixture } from './s3-bucket';

testMediaStoreContract(createS3Fixture);

test('the service keeps an upload under the prefix of MEDIA_URL, and serves it', async () => {
  const { store, listKeys } = await createS3Fixture();
  const service = await startTestService({ media: store });
  onTestFinished(service.stop);
  const { body } = await sendUpload(await service.createApplicant());
  expect(await listKeys()).toEqual([`media/${body.mediaId}`]);
  expect((await (await fetch(body.url)).arrayBuffer()).byteLength).toBe(body.bytes);
});
