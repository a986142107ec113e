import { randomUUID } from 'node:crypto';

import { AwsClient } from 'aws4fetch';

const {
  TEST_S3_ENDPOINT: endpoint,
  TEST_S3_ACCESS_KEY_ID: accessKeyId = '',
  TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = '',
} = process.env;

/** Set the three settings above, for a throwaway store, to run the tests that need one. */
export const hasS3 = Boolean(endpoint);

/** A new bucket, as the server's settings. */
export async function makeBucket() {
  const bucket = `folds-${randomUUID()}`;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3' });
  const response = await client.fetch(`${endpoint}/${bucket}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`The store made no bucket: ${await response.text()}`);
  return {
    FOLDS_S3_ENDPOINT: endpoint!,
    FOLDS_S3_BUCKET: bucket,
    FOLDS_S3_ACCESS_KEY_ID: accessKeyId,
    FOLDS_S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
}
