import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { TestPerson } from './world';

export const RED = [200, 60, 50];
export const BLUE = [50, 110, 170];

/** A picture whose left half is red and right half blue, so that any turn of it shows. */
export function picture(width = 90, height = 60) {
  const halves = Buffer.from([...RED, ...BLUE]);
  const raw = { width: 2, height: 1, channels: 3 } as const;
  return sharp(halves, { raw }).resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

/** Each gives the bytes of `picture()` as some device would save it. */
export const photos = {
  jpeg: () => picture().jpeg().toBuffer(),
  png: () => picture().png().toBuffer(),
  webp: () => picture().webp().toBuffer(),
  avif: () => picture().avif({ effort: 0 }).toBuffer(),
  /** `picture(96, 64)` in Display P3, as phones save it, put through libheif's `heif-enc`. */
  heic: () => readFile(new URL('fixtures/wide-gamut.heic', import.meta.url)),
  /** `picture(96, 64)` on its side. Like a phone's, it states the turn twice: in a box and in Exif. */
  sidewaysHeic: () => readFile(new URL('fixtures/sideways.heic', import.meta.url)),
  cmyk: () => picture().toColourspace('cmyk').withIccProfile('cmyk').jpeg().toBuffer(),
  wideGamut: () => picture().withIccProfile('p3').jpeg().toBuffer(),
  sixteenBit: () => picture().toColourspace('rgb16').png().toBuffer(),
  sideways: async () =>
    sharp(await photos.png())
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  located: () =>
    picture()
      .withExif({
        IFD0: { Artist: 'Maple Street' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
      })
      .jpeg()
      .toBuffer(),
};

/** `POST /media` with any bytes, answering `{ status, body }`. */
export async function sendFile(person: TestPerson, file: Buffer, headers = {}, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  const encoded = new Response(form);
  return person.attempt('uploadPhoto', {
    body: Buffer.from(await encoded.arrayBuffer()),
    headers: { 'content-type': encoded.headers.get('content-type')!, ...headers },
  });
}

/** Uploads a photo as `person`, and gives its path. */
export async function uploadPhoto(person: TestPerson, file?: Buffer): Promise<string> {
  const { status, body } = await sendFile(person, file ?? (await photos.jpeg()));
  if (status !== 201) throw new Error(`The upload answered ${status}: ${JSON.stringify(body)}`);
  return body.path;
}

/** `GET` of a photo's path as `person`, answering `{ status, body }`. */
export const fetchPhoto = (person: TestPerson, path: string, size: 'full' | 'thumb' = 'full') =>
  person.attempt('getPhoto', { params: { id: path.split('/').at(-1)! }, query: { size } });
