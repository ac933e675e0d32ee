import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { SECOND } from './clock.ts';
import type { S3Settings } from './config.ts';
import { OperatorError } from './operator-error.ts';
import type { Storage } from './storage.ts';

/** The bucket stays private: every read goes through the API, which checks the owner. */
export async function openS3Storage({ bucket: Bucket, endpoint, region, credentials }: S3Settings): Promise<Storage> {
  // On Node 20 the SDK would break into the JSON log with a notice about its later versions.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // The SDK's own checksums come in a chunked form that many S3 servers misread.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A video keeps its connection for as long as a player takes to read it.
    requestHandler: {
      connectionTimeout: 10 * SECOND,
      socketTimeout: 120 * SECOND,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  await client
    .send(new HeadBucketCommand({ Bucket }))
    .catch((error: Error & { $metadata?: { httpStatusCode?: number } }) => {
      const status = error.$metadata?.httpStatusCode;
      const cause = status ? `the server answered ${status}` : error.message;
      throw new OperatorError(`Cannot open the bucket "${Bucket}": ${cause}. Check the S3_ settings.`);
    });

  return {
    async put(Key, localPath) {
      const { size } = await stat(localPath);
      const Body = createReadStream(localPath);
      // A success can arrive before the stream has seen its end, and destroying it then would strand the connection.
      await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentLength: size })).catch((error: unknown) => {
        Body.destroy();
        throw error;
      });
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.send(new GetObjectCommand({ Bucket, Key, Range }))).Body as Readable;
    },
    remove: async (Key) => void (await client.send(new DeleteObjectCommand({ Bucket, Key }))),
  };
}
