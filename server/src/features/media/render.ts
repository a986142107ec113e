import fastq from 'fastq';
import sharp from 'sharp';
import type { Metadata, Raw, Sharp } from 'sharp';

import { limits } from '@folds/contract';
import type { PhotoSize } from '@folds/contract';

import { heicToJpeg } from './heic';
import { inspect } from './inspect';
import { refusals } from './refusals';

export type Renditions = Record<PhotoSize, Buffer>;

/** Node has four threads for images, files and password hashes, and decoding may take half. */
const DECODES_AT_ONCE = 2;

/** The shorter edge, which has to fill a square of a two-column grid on a dense screen. */
const THUMB_EDGE = 400;
/** A thumbnail keeps its photo's shape up to this. A panorama is cropped to it. */
const THUMB_MAX_RATIO = 2;
const THUMB_BYTES = 25_000;
const THUMB_QUALITY = { usual: 72, busy: 45 };

// No upload is decoded twice, so the cache would only hold memory.
sharp.cache(false);

/** Bare pixels, upright and in sRGB. Nothing else of the upload goes any further. */
async function decode(file: Buffer, header: Metadata) {
  const readable = header.compression === 'hevc' ? await heicToJpeg(file, header) : file;
  // Many cameras write harmless oddities, so a mere warning is no reason to refuse.
  return sharp(readable, { autoOrient: true, failOn: 'error' })
    .resize(limits.photoEdge, limits.photoEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

async function thumbnail(photo: Sharp, { width, height }: Raw) {
  const shorter = Math.min(width, height);
  const scale = Math.min(1, THUMB_EDGE / shorter);
  const scaled = (edge: number) => Math.round(Math.min(edge, shorter * THUMB_MAX_RATIO) * scale);
  const encode = (quality: number) =>
    photo.resize(scaled(width), scaled(height)).webp({ quality }).toBuffer();

  const usual = await encode(THUMB_QUALITY.usual);
  // Fine detail is what makes a file large, and it also hides the lower quality.
  return usual.length <= THUMB_BYTES ? usual : encode(THUMB_QUALITY.busy);
}

const queue = fastq.promise(async ([file, header]: [Buffer, Metadata]): Promise<Renditions> => {
  const { data, info } = await decode(file, header).catch(() => Promise.reject(refusals.damaged()));
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return {
    full: await sharp(data, { raw }).jpeg({ quality: 82, progressive: true }).toBuffer(),
    thumb: await thumbnail(sharp(data, { raw }), raw),
  };
}, DECODES_AT_ONCE);

/** The two files that are stored for an upload. Anything but a whole photo is refused. */
export const render = async (file: Buffer): Promise<Renditions> =>
  queue.push([file, await inspect(file)]);
