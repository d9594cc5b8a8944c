import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStorage } from './fileStorage';
import type { S3Config } from './storageConfig';

/** Each download holds a socket until the phone has received it, so the SDK's 50 are too few. */
const agentOptions = { maxSockets: 512 };

function createS3Client(config: S3Config): S3Client {
  // The warning is about later SDK releases; the pinned one supports Node 20.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  return new S3Client({
    endpoint: config.S3_URL,
    forcePathStyle: true,
    // With these three set, the SDK never queries an instance metadata service.
    region: config.S3_REGION,
    defaultsMode: 'standard',
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    // Not every S3-compatible store implements the optional checksum headers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

/** Rejects if the bucket is missing or the credentials are wrong. */
export async function createS3Storage(config: S3Config): Promise<FileStorage> {
  const client = createS3Client(config);
  const Bucket = config.S3_BUCKET;
  await client.send(new HeadBucketCommand({ Bucket })).catch(error => {
    const status = error.$metadata?.httpStatusCode;
    throw status ? new Error(`HeadBucket failed with status=${status}`) : error;
  });

  async function openStream(key: string): Promise<Readable> {
    const { Body } = await client.send(
      new GetObjectCommand({ Bucket, Key: key }),
    );
    return Body as Readable;
  }

  return {
    openStream,
    readFile: async key => buffer(await openStream(key)),
    async writeFile(key, bytes) {
      await client.send(
        new PutObjectCommand({ Bucket, Key: key, Body: bytes }),
      );
    },
    async deleteFile(key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key: key }));
    },
    async *listFiles(siteId) {
      const pages = paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${siteId}/` },
      );
      for await (const { Contents = [] } of pages) {
        yield* Contents.map(object => ({
          key: object.Key!,
          modifiedAt: object.LastModified!,
          byteCount: object.Size!,
        }));
      }
    },
  };
}
