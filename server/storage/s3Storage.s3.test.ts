import { randomUUID } from 'node:crypto';

import {
  CreateBucketCommand,
  DeleteBucketCommand,
  paginateListObjectsV2,
} from '@aws-sdk/client-s3';

import { defineStorageContract } from '../../test/server/storageContract';
import { createS3Client, openS3Storage, type S3Settings } from './s3Storage';

const settings: S3Settings = {
  bucket: `sameframe-test-${randomUUID()}`,
  region: 'us-east-1',
  endpoint: process.env.TEST_S3_ENDPOINT || 'http://127.0.0.1:8333',
  credentials: {
    accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID || 'sameframe',
    secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY || 'sameframe',
  },
};

describe('S3 storage', () => {
  const client = createS3Client(settings);
  const bucketInput = { Bucket: settings.bucket };

  beforeAll(async () => {
    await client.send(new CreateBucketCommand(bucketInput)).catch((error: Error) => {
      throw new Error(
        `This test needs an S3 server, and cannot create a bucket at ${settings.endpoint} ` +
          `(${error.message}). Start one as docs/server.md describes, or set TEST_S3_ENDPOINT.`,
      );
    });
  });

  afterAll(async () => {
    const storage = await openS3Storage(settings);
    for await (const page of paginateListObjectsV2(
      { client },
      { ...bucketInput, Delimiter: '/' },
    )) {
      for (const { Prefix = '' } of page.CommonPrefixes ?? []) {
        await storage.deleteDirectory(Prefix.slice(0, -1));
      }
    }
    await client.send(new DeleteBucketCommand(bucketInput));
  });

  defineStorageContract(() => openS3Storage(settings));

  it('refuses to open a missing bucket', async () => {
    await expect(openS3Storage({ ...settings, bucket: 'missing' })).rejects.toThrow(
      'S3_BUCKET "missing" is not accessible',
    );
  });
});
