import { createReadStream, createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';

import tar from 'tar-stream';

import { HostError, reasonOf } from '../platform/errors';
import { syncFolder } from '../platform/files/disk-store';

/** One file of a tar. Tables are cut into many, so each is small enough to hold in memory. */
export interface Entry {
  name: string;
  content: Buffer;
}
export type Entries = AsyncIterable<Entry>;

const LARGEST_ENTRY = 256 * 1024 * 1024;

/** A failed pipeline also fails the stream that is being awaited, which is where it is reported. */
const ignore = () => {};

/** Takes an entry only when `streams` have room for it. */
export async function pack(entries: Entries, ...streams: Writable[]) {
  const packed = tar.pack();
  const add = ({ name, content }: Entry) =>
    new Promise<void>((resolve, reject) => {
      packed.entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve()));
    });
  const piped = pipeline([packed as unknown as Readable, ...streams]);
  piped.catch(ignore);
  try {
    for await (const entry of entries) await add(entry);
    packed.finalize();
  } catch (error) {
    packed.destroy(error as Error);
  }
  await piped;
}

export async function* unpack(...streams: Readable[]): Entries {
  const extracted = tar.extract();
  pipeline([...streams, extracted]).catch(ignore);
  for await (const entry of extracted) {
    const { name, size = 0 } = entry.header;
    if (size > LARGEST_ENTRY) throw new RangeError('An entry is too large.');
    yield { name, content: await buffer(entry) };
  }
}

/** Photos barely shrink, so the quickest level will do. Its checksum covers the whole archive. */
export const compressor = () => createGzip({ level: constants.Z_BEST_SPEED });

export const damaged = (file: string) =>
  new HostError(`${file} is cut short, damaged or not a Folds backup.`);

/** The file appears whole and flushed or not at all. It holds secrets, so only its owner reads it. */
export async function writeArchive(file: string, entries: Entries) {
  const draft = `${file}.partial`;
  await rm(draft, { force: true });
  await (await open(draft, 'wx', 0o600)).close();
  try {
    await pack(entries, compressor(), createWriteStream(draft, { flags: 'r+', flush: true }));
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  await syncFolder(path.dirname(file));
}

/** Damage may show only at the very end, so trust nothing until the last entry has been read. */
export async function* readArchive(file: string): Entries {
  try {
    yield* unpack(createReadStream(file), createGunzip());
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw damaged(file);
    throw new HostError(`Folds cannot read ${file}: ${reasonOf(error)}.`);
  }
}
