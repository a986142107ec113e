import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { afterAll, describe, expect, test } from 'vitest';

import { hasS3, makeBucket } from '../../../test/bucket';
import { readConfig } from '../config';

import { openFiles } from './open-files';

const dataDir = await mkdtemp(path.join(tmpdir(), 'folds-files-'));
afterAll(() => rm(dataDir, { recursive: true }));

const open = (settings = {}) => openFiles(readConfig({ FOLDS_DATA_DIR: dataDir, ...settings }));

function behavesAsAStore(settings) {
  test('gives back what was written, until it is removed', async () => {
    const files = await open(await settings());
    const content = randomBytes(300_000);
    await files.write('ab/one', content);
    const { bytes, stream } = (await files.read('ab/one'))!;
    expect(bytes).toBe(content.length);
    expect(content.equals(await buffer(stream))).toBe(true);

    await files.remove('ab/one');
    await files.remove('ab/one');
    expect(await files.read('ab/one')).toBeUndefined();
  });

  test('keeps one whole version of a file that is written twice at once', async () => {
    const files = await open(await settings());
    const versions = [randomBytes(500_000), randomBytes(400_000)];
    await Promise.all(versions.map((version) => files.write('ab/two', version)));
    const kept = await buffer((await files.read('ab/two'))!.stream);
    expect(versions.some((version) => version.equals(kept))).toBe(true);
  });
}

describe('the disk', () => {
  behavesAsAStore(() => ({}));

  test('is cleared at boot of what a killed server was writing', async () => {
    const drafts = path.join(dataDir, 'photos', '.drafts');
    await open();
    await writeFile(path.join(drafts, 'half'), 'half a photo');
    await open();
    expect(await readdir(drafts)).toEqual([]);
  });
});

describe.runIf(hasS3)('an S3 store', () => {
  behavesAsAStore(makeBucket);

  test('that refuses the key stops the boot', async () => {
    const settings = { ...(await makeBucket()), FOLDS_S3_SECRET_ACCESS_KEY: 'mistyped' };
    await expect(open(settings)).rejects.toThrow(
      /cannot write to the bucket.+SignatureDoesNotMatch/
    );
  });
});

test('half of the S3 settings are refused, and do not fall back on the disk', () => {
  expect(() => open({ FOLDS_S3_BUCKET: 'photos' })).toThrow('FOLDS_S3_ENDPOINT must be set');
});
