import { NoSuchKey, S3, type S3ClientConfig } from '@aws-sdk/client-s3';

import type { MediaStore } from './media-store';

// The SDK sets no timeout by default, so a silent server would hold an upload forever.
const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 30_000;

/**
 * Takes `s3://bucket/prefix?endpoint=https://host&region=name`, where only the bucket is required.
 * Without `credentials`, the SDK finds its own: `AWS_ACCESS_KEY_ID`, a profile or an instance role.
 */
export function createS3MediaStore(
  mediaUrl: URL,
  credentials?: S3ClientConfig['credentials'],
): MediaStore {
  const endpoint = mediaUrl.searchParams.get('endpoint') ?? undefined;
  const client = new S3({
    endpoint,
    credentials,
    region: mediaUrl.searchParams.get('region') ?? (endpoint && 'us-east-1'),
    // Self-hosted servers rarely have a DNS name for each bucket.
    forcePathStyle: endpoint !== undefined,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
  const bucket = mediaUrl.hostname;
  const prefixSegments = decodeURIComponent(mediaUrl.pathname).split('/').filter(Boolean);
  const getKey = (mediaId: string): string => [...prefixSegments, mediaId].join('/');

  return {
    checkReadiness: async () => {
      await client.headBucket({ Bucket: bucket });
    },
    writeFile: async (mediaId, content) => {
      await client.putObject({ Bucket: bucket, Key: getKey(mediaId), Body: content });
    },
    readFile: async (mediaId) => {
      try {
        const { Body: body } = await client.getObject({ Bucket: bucket, Key: getKey(mediaId) });
        return body ? Buffer.from(await body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    deleteFile: async (mediaId) => {
      await client.deleteObject({ Bucket: bucket, Key: getKey(mediaId) });
    },
  };
}
