import { Readable } from 'node:stream';

import { AwsClient } from 'aws4fetch';

import type { Config } from '../config';
import { ApiError, codeOf } from '../errors';

import type { FileStore } from './file-store';

const TIME_OUT_MS = 30_000;

/** People are told to try again, and `reason` is for the host. */
export class S3Error extends ApiError {
  constructor(readonly reason: string) {
    super('unavailable', 'The server cannot reach its storage. Try again shortly.');
  }
}

/** Keeps files in a bucket, addressed by path as every self-hosted store allows. */
export function openS3Store(settings: NonNullable<Config['s3']>): FileStore {
  const { endpoint, bucket, ...credentials } = settings;
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** The store's answer, or undefined if it has no such file. */
  async function send(method: 'PUT' | 'GET' | 'DELETE', key: string, body?: Buffer) {
    const signal = AbortSignal.timeout(TIME_OUT_MS);
    const response = await client
      .fetch(`${endpoint}/${bucket}/${key}`, { method, body, signal })
      .catch((error: Error) => {
        throw new S3Error(codeOf(error.cause) ?? error.message);
      });
    if (response.ok) return response;
    const code = /<Code>(\w+)</.exec(await response.text())?.[1];
    if (code === 'NoSuchKey') return undefined;
    throw new S3Error(code ?? `status ${response.status}`);
  }

  return {
    async write(key, content) {
      const response = await send('PUT', key, content);
      if (!response) throw new S3Error('NoSuchKey');
      await response.body?.cancel();
    },

    async read(key) {
      const response = await send('GET', key);
      if (!response?.body) return undefined;
      const bytes = Number(response.headers.get('content-length'));
      return { bytes, stream: Readable.fromWeb(response.body) };
    },

    async remove(key) {
      await (await send('DELETE', key))?.body?.cancel();
    },
  };
}
