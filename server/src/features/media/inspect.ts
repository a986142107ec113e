import sharp from 'sharp';
import type { Metadata } from 'sharp';

import { limits } from '@folds/contract';

import { refusals } from './refusals';

// Formats are told by their first bytes, so that no decoder but these five ever reads an upload.
const PHOTO = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(avi[fs]|hei[cx]|hev[cx]|m[is]f1))/s;

/** What people pick by mistake, so that the refusal can name it. */
const OTHER_FORMATS = {
  GIF: /^GIF8/,
  TIFF: /^(II[*+]\0|MM\0[*+])/,
  PDF: /^%PDF/,
  BMP: /^BM.{4}\0{4}/s,
  SVG: /<svg[\s>]/,
  video: /^.{4}ftyp(qt|mp4|iso|M4V|3gp)/s,
};

/**
 * Whether a HEIC or AVIF file ends before its pixels do, which the decoder would hide by painting
 * the rest black. Such a file is a row of boxes, each headed by its length and its kind.
 */
function endsEarly(file: Buffer): boolean {
  for (let at = 0; at + 16 <= file.length;) {
    const stated = file.readUInt32BE(at);
    const length = stated === 1 ? Number(file.readBigUInt64BE(at + 8)) : stated;
    if (file.toString('latin1', at + 4, at + 8) === 'mdat') return at + length > file.length;
    if (length < 8) break;
    at += length;
  }
  return true;
}

/** Reads a photo's header and none of its pixels, so that whatever is refused is refused quickly. */
export async function inspect(file: Buffer): Promise<Metadata> {
  if (file.length === 0) throw refusals.empty();
  const start = file.toString('latin1', 0, 1024);
  if (!PHOTO.test(start)) {
    const known = Object.entries(OTHER_FORMATS).find(([, signature]) => signature.test(start));
    throw refusals.wrongFormat(known?.[0]);
  }
  const header = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(refusals.damaged()));
  if (header.width * header.height > limits.photoPixels) throw refusals.tooManyPixels();
  if (header.format === 'heif' && endsEarly(file)) throw refusals.damaged();
  return header;
}
