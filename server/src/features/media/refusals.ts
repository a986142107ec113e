import { limits } from '@folds/contract';

import { ApiError, invalidField } from '../../platform/errors';

export const MEGABYTE = 1024 * 1024;

const notAPhoto = (cause: string) =>
  new ApiError('unsupported_type', `${cause} Choose a JPEG, PNG, WebP, AVIF or HEIC photo.`);

export const refusals = {
  noFile: () => invalidField('file', 'Send the photo as the multipart field "file".'),
  interrupted: () => invalidField('file', 'The upload did not arrive whole. Try again.'),
  empty: () => notAPhoto('This file is empty.'),
  wrongFormat: (name?: string) =>
    notAPhoto(name ? `Folds does not take ${name} files.` : 'This file is not a photo.'),
  damaged: () =>
    new ApiError('unsupported_type', 'This photo is damaged or cut short. Choose another.'),
  tooManyBytes: () =>
    new ApiError('too_large', `This photo is over ${limits.photoBytes / MEGABYTE} MB.`),
  tooManyPixels: () =>
    new ApiError('too_large', `This photo is over ${limits.photoPixels / 1e6} megapixels.`),
  tooManyAtOnce: () =>
    new ApiError('too_often', 'You are sending too many photos at once. Let some finish first.'),
  busy: () => new ApiError('unavailable', 'The server is busy with photos. Try again shortly.'),
  noRoom: () =>
    new ApiError(
      'limit_reached',
      `Your photos have reached the limit of ${limits.photoBytesPerAccount / 1024 / MEGABYTE} GB. ` +
        'Delete some items to make room.'
    ),
};
