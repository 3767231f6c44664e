import {
  DeleteObjectsCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import type { MediaStorage } from './types';

export interface S3Settings {
  bucket: string;
  region: string;
  /** For a service other than Amazon S3. */
  endpoint?: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3Client({ region, endpoint, credentials }: S3Settings): S3Client {
  return new S3Client({
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
}

/** Rejects when the bucket does not exist or the credentials are refused. */
export async function openS3Storage(settings: S3Settings): Promise<MediaStorage> {
  const client = createS3Client(settings);
  const { bucket } = settings;
  await client.send(new HeadBucketCommand({ Bucket: bucket })).catch((error: Error) => {
    throw new Error(`S3_BUCKET "${bucket}" is not accessible: ${error.name} ${error.message}`);
  });

  /** Yields at most 1,000 keys at a time, which is also the limit of one DeleteObjects call. */
  async function* listKeyPages(directory: string): AsyncGenerator<string[]> {
    const pages = paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${directory}/` });
    for await (const { Contents } of pages) {
      if (Contents?.length) yield Contents.flatMap((object) => object.Key ?? []);
    }
  }

  return {
    async writeFile(directory, fileName, bytes) {
      await client.send(
        new PutObjectCommand({ Bucket: bucket, Key: `${directory}/${fileName}`, Body: bytes }),
      );
    },

    async readFile(directory, fileName) {
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: `${directory}/${fileName}` }),
        );
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async listFileNames(directory) {
      const fileNames: string[] = [];
      for await (const keys of listKeyPages(directory)) {
        fileNames.push(...keys.map((key) => key.slice(directory.length + 1)));
      }
      return fileNames;
    },

    async deleteDirectory(directory) {
      for await (const keys of listKeyPages(directory)) {
        const { Errors } = await client.send(
          new DeleteObjectsCommand({
            Bucket: bucket,
            Delete: { Objects: keys.map((key) => ({ Key: key })), Quiet: true },
          }),
        );
        if (Errors?.length) {
          throw new Error(`DeleteObjects failed for ${Errors.length} keys: ${Errors[0]?.Code}`);
        }
      }
    },
  };
}
