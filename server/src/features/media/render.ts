import fastq from 'fastq';
import sharp from 'sharp';
import type { Metadata, WebpOptions } from 'sharp';

import { limits } from '@folds/contract';
import type { PhotoSize } from '@folds/contract';

import { heicToJpeg } from './heic';
import { inspect } from './inspect';
import { refusals } from './refusals';

export type Renditions = Record<PhotoSize, Buffer>;

/** The shorter edge, which has to fill a square of a two-column grid on a dense screen. */
export const THUMB_EDGE = 400;
/** A thumbnail keeps its photo's shape up to this. A panorama is cropped to it. */
const THUMB_MAX_RATIO = 2;
const THUMB_BYTES = 25_000;
/** This effort takes half the time of the default, for a file that is 5% larger. */
export const THUMB_WEBP = { quality: 72, effort: 2 };
const BUSY_THUMB_WEBP = { ...THUMB_WEBP, quality: 45 };
/** Optimised or progressive coding saves 5%, but holds the whole picture in memory to do it. */
export const FULL_JPEG = { quality: 82, optimiseCoding: false };

// No result is asked for twice, so the cache would only hold memory.
sharp.cache(false);

/** Upright and in sRGB. Only pixels come out of it, so nothing else of the upload is stored. */
const open = (file: Buffer) =>
  // Many cameras write harmless oddities, so a mere warning is no reason to refuse.
  sharp(file, { autoOrient: true, failOn: 'error' })
    .flatten({ background: 'white' })
    .toColourspace('srgb');

const fullSize = (file: Buffer) =>
  open(file)
    .resize(limits.photoEdge, limits.photoEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg(FULL_JPEG)
    .toBuffer();

async function thumbnail(file: Buffer, { autoOrient: { width, height } }: Metadata) {
  const shorter = Math.min(width, height);
  const scale = Math.min(1, THUMB_EDGE / shorter);
  const scaled = (edge: number) => Math.round(Math.min(edge, shorter * THUMB_MAX_RATIO) * scale);
  const { data, info } = await open(file)
    .resize(scaled(width), scaled(height))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const encode = (options: WebpOptions) => sharp(data, { raw }).webp(options).toBuffer();

  const usual = await encode(THUMB_WEBP);
  // Fine detail is what makes a file large, and it also hides the lower quality.
  return usual.length <= THUMB_BYTES ? usual : encode(BUSY_THUMB_WEBP);
}

/** Other kinds hold the whole picture in memory to decode it, so they are decoded only once. */
const streams = ({ format, isProgressive }: Metadata) => format === 'jpeg' && !isProgressive;

async function bothSizes([file, header]: [Buffer, Metadata]): Promise<Renditions> {
  const full = fullSize(file);
  const thumb = streams(header)
    ? thumbnail(file, header)
    : full.then(async (jpeg) => thumbnail(jpeg, await sharp(jpeg).metadata()));
  // The next photo's turn waits for both, even if one has failed.
  await Promise.allSettled([full, thumb]);
  return { full: await full, thumb: await thumb };
}

/** Node has four threads for images, files and password hashes, so photos go one at a time. */
const queue = fastq.promise(bothSizes, 1);

const refuseAsDamaged = () => Promise.reject(refusals.damaged());

/** The two files that are stored for an upload. Anything but a whole photo is refused. */
export async function render(file: Buffer): Promise<Renditions> {
  const header = await inspect(file);
  if (header.compression !== 'hevc') return queue.push([file, header]).catch(refuseAsDamaged);
  return render(Buffer.from(await heicToJpeg(file, header).catch(refuseAsDamaged)));
}
