import { randomUUID } from 'node:crypto';

import { S3 } from '@aws-sdk/client-s3';
import { onTestFinished, vi } from 'vitest';

import { createS3MediaStore } from '../../apps/case-service/src/infra/media/s3-media-store';

/** The endpoint and credentials are always explicit, so that the SDK never looks for its own. */
function readS3Settings() {
  const {
    TEST_S3_ENDPOINT: endpoint,
    TEST_S3_ACCESS_KEY_ID: accessKeyId,
    TEST_S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = process.env;
  if (!endpoint || !accessKeyId || !secretAccessKey) {
    throw new Error(
      'Set TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY to an S3 server on which the tests may create buckets. docs/uploads.md shows how to start one.',
    );
  }
  return { endpoint, credentials: { accessKeyId, secretAccessKey } };
}

/** Creates a store on a new bucket, which is removed when the current test finishes. */
export async function createS3Fixture() {
  const { endpoint, credentials } = readS3Settings();
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const bucket = `voter-test-${randomUUID()}`;
  // The server may still be starting.
  await vi.waitFor(() => client.listBuckets(), { timeout: 90_000, interval: 500 });
  await client.createBucket({ Bucket: bucket });
  let isRemoved = false;

  async function listKeys() {
    const { Contents: objects = [] } = await client.listObjectsV2({ Bucket: bucket });
    return objects.map((object) => object.Key);
  }

  async function removeStorage() {
    if (isRemoved) return;
    isRemoved = true;
    for (const key of await listKeys()) await client.deleteObject({ Bucket: bucket, Key: key });
    await client.deleteBucket({ Bucket: bucket });
  }

  onTestFinished(removeStorage);
  const mediaUrl = new URL(`s3://${bucket}/media?${new URLSearchParams({ endpoint })}`);
  return { store: createS3MediaStore(mediaUrl, credentials), listKeys, removeStorage };
}
