import path from 'node:path';

import type { Config } from '../config';
import { HostError } from '../errors';

import { openDiskStore } from './disk-store';
import type { FileStore } from './file-store';
import { openS3Store, S3Error } from './s3-store';

const PROBE = '.probe';

/** Opens the host's store and writes to it once, so that a bad one fails the boot and no upload. */
export async function openFiles({ s3, dataDir }: Config): Promise<FileStore> {
  const files = s3 ? openS3Store(s3) : await openDiskStore(path.join(dataDir, 'photos'));
  try {
    await files.write(PROBE, Buffer.from('folds'));
    await files.remove(PROBE);
  } catch (error) {
    if (!(error instanceof S3Error)) throw error;
    throw new HostError(
      `Folds cannot write to the bucket "${s3?.bucket}" (${error.reason}): check the FOLDS_S3 settings.`
    );
  }
  return files;
}
