import { photoPath } from '@folds/contract';
import type { PhotoSize } from '@folds/contract';

const PATH_PREFIX = '/media/';

export const photoSizes = ['full', 'thumb'] as const satisfies PhotoSize[];

export const photoFormats = {
  full: { ending: '.jpg', contentType: 'image/jpeg' },
  thumb: { ending: '.thumb.webp', contentType: 'image/webp' },
} satisfies Record<PhotoSize, unknown>;

export const photoPathOf = (id: string) => PATH_PREFIX + id;

/** Whether `key` is one that `photoKey` could have made. */
export function isPhotoKey(key: string): boolean {
  const path = photoPathOf(/^..\/([^.]*)/.exec(key)?.[1] ?? '');
  return (
    photoPath.safeParse(path).success && photoSizes.some((size) => photoKey(path, size) === key)
  );
}

/** Where one size of a photo is stored. The first two digits spread the files over 256 folders. */
export function photoKey(path: string, size: PhotoSize): string {
  const id = path.slice(PATH_PREFIX.length);
  return `${id.slice(0, 2)}/${id}${photoFormats[size].ending}`;
}
