import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { limits } from '@folds/contract';

import {
  BLUE,
  fetchPhoto,
  photos,
  picture,
  RED,
  sendFile,
  uploadPhoto,
} from '../../../test/photos';
import { startWorld } from '../../../test/world';

const world = await startWorld();
const ada = await world.person();

async function stored(file) {
  const path = await uploadPhoto(ada, file);
  const { body: full } = await fetchPhoto(ada, path);
  const { body: thumb } = await fetchPhoto(ada, path, 'thumb');
  return { full, thumb };
}

async function sizeOf(image) {
  const { width, height } = await sharp(image).metadata();
  return [width, height];
}

/** The furthest that any channel is from `colour`, at a point `across` the picture's upper half. */
async function colourError(image, across, colour) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const at = (Math.floor(info.height / 4) * info.width + Math.floor(info.width * across)) * 3;
  return Math.max(...colour.map((value, channel) => Math.abs(data[at + channel] - value)));
}

describe('a photo', () => {
  test.each(Object.keys(photos))('saved as %s is stored upright, true and bare', async (kind) => {
    // Inks only come close to a screen's colours.
    const tolerance = kind === 'cmyk' ? 25 : 8;
    for (const image of Object.values(await stored(await photos[kind]()))) {
      const { width, height, space, exif, icc, xmp, iptc } = await sharp(image).metadata();
      expect(width / height).toBe(3 / 2);
      expect({ space, exif, icc, xmp, iptc }).toEqual({ space: 'srgb' });
      expect(await colourError(image, 0.25, RED)).toBeLessThan(tolerance);
      expect(await colourError(image, 0.75, BLUE)).toBeLessThan(tolerance);
    }
  });

  test.each([
    { sent: [3000, 2000], full: [1600, 1067], thumb: [600, 400] },
    { sent: [1500, 2000], full: [1200, 1600], thumb: [400, 533] },
    { sent: [4000, 1000], full: [1600, 400], thumb: [800, 400] },
    { sent: [1, 1], full: [1, 1], thumb: [1, 1] },
    { sent: [5000, 1], full: [1600, 1], thumb: [2, 1] },
  ])('of $sent is stored at $full and $thumb', async ({ sent, ...expected }) => {
    const { full, thumb } = await stored(
      await picture(...sent)
        .jpeg()
        .toBuffer()
    );
    expect({ full: await sizeOf(full), thumb: await sizeOf(thumb) }).toEqual(expected);
  });

  test('that is see-through, and grey, is put on white', async () => {
    const clear = await picture().ensureAlpha(0).png().toBuffer();
    const { full } = await stored(await sharp(clear).toColourspace('b-w').png().toBuffer());
    expect(await colourError(full, 0.5, [255, 255, 255])).toBe(0);
  });

  test('of exactly the largest size is taken, and one byte more is not', async () => {
    const padded = async (bytes) => Buffer.concat([await photos.jpeg()], bytes);
    expect((await sendFile(ada, await padded(limits.photoBytes))).status).toBe(201);
    for (const bytes of [limits.photoBytes + 1, limits.photoBytes + 1e6]) {
      expect(await sendFile(ada, await padded(bytes))).toMatchObject({
        status: 413,
        body: { message: 'This photo is over 25 MB.' },
      });
    }
  });

  test('with too many pixels is refused on its header alone', async () => {
    const file = await photos.jpeg();
    const frame = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(10_000, frame + 5);
    file.writeUInt16BE(10_001, frame + 7);
    expect(await sendFile(ada, file)).toMatchObject({
      status: 413,
      body: { message: 'This photo is over 100 megapixels.' },
    });
  });

  test.each(['jpeg', 'png', 'webp', 'avif', 'heic'])('cut short as %s is refused', async (kind) => {
    const file = await photos[kind]();
    for (const length of [24, file.length >> 1, file.length - 24]) {
      expect(await sendFile(ada, file.subarray(0, length))).toMatchObject({
        status: 415,
        body: { message: expect.stringContaining('cut short') },
      });
    }
  });
});

test.each([
  ['empty', () => ''],
  ['SVG', () => '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" width="9"/>'],
  ['GIF', () => picture().gif().toBuffer()],
  ['TIFF', () => picture().tiff().toBuffer()],
  ['PDF', () => '%PDF-1.7\n'],
  ['not a photo', () => 'A shopping list'],
])('a file named photo.jpg is refused as %s', async (cause, make) => {
  expect(await sendFile(ada, Buffer.from(await make()))).toMatchObject({
    status: 415,
    body: { message: expect.stringContaining(cause) },
  });
});

describe('a request', () => {
  const headers = { 'content-type': 'multipart/form-data; boundary=edge' };
  const opening = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

  test('with no file in it is told which field to use', async () => {
    for (const { status, body } of [
      await ada.attempt('uploadPhoto'),
      await ada.attempt('uploadPhoto', { body: { file: 'photo.jpg' } }),
      await sendFile(ada, await photos.jpeg(), {}, 'picture'),
    ]) {
      expect([status, Object.keys(body.fields)]).toEqual([400, ['file']]);
    }
  });

  test('whose form is broken is refused', async () => {
    const unfinished = Buffer.concat([Buffer.from(opening), await photos.jpeg()]);
    for (const request of [
      { headers, body: unfinished },
      { headers, body: randomBytes(100) },
      { headers, body: '' },
      { headers: { 'content-type': 'multipart/form-data' }, body: unfinished },
    ]) {
      expect((await ada.attempt('uploadPhoto', request)).status).toBe(400);
    }
  });

  test('that states no length is still held to the limit', async () => {
    const megabytes = Array(26).fill(Buffer.alloc(1024 * 1024));
    const body = Readable.from([Buffer.from(opening), ...megabytes, Buffer.from('\r\n--edge--')]);
    expect((await ada.attempt('uploadPhoto', { headers, body })).status).toBe(413);
  });

  test('to any other route may not be a form', async () => {
    expect((await ada.attempt('updateMe', { headers, body: opening })).status).toBe(415);
  });
});
