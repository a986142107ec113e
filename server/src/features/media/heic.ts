import { Piscina } from 'piscina';
import type { Metadata } from 'sharp';

import { limits } from '@folds/contract';

export interface HeicTask {
  file: Uint8Array;
  page: number;
  edge: number;
}

// The decoder holds its thread for about a second a photo, and its memory until the thread ends.
const decoder = new Piscina<HeicTask, Uint8Array>({
  filename: new URL('./heic.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
});

const MAX_SEGMENT_BYTES = 0xffff;

/** Labels a JPEG with a colour profile. sharp can only convert to one, which changes the pixels. */
function withProfile(jpeg: Uint8Array, profile: Buffer): Uint8Array {
  const segment = Buffer.concat([
    Buffer.from('\xff\xe2..ICC_PROFILE\0\x01\x01', 'latin1'),
    profile,
  ]);
  if (segment.length - 2 > MAX_SEGMENT_BYTES) return jpeg;
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

/** sharp cannot decode HEIC, so it is handed this: upright, shrunk, and in the same colours. */
export async function heicToJpeg(file: Buffer, { pagePrimary = 0, icc }: Metadata) {
  const jpeg = await decoder.run({ file, page: pagePrimary, edge: limits.photoEdge });
  return icc ? withProfile(jpeg, icc) : jpeg;
}
