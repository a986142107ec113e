import { createHash, randomUUID } from 'node:crypto';

import type { PhotoSize } from '@folds/contract';

import { notFound } from '../../platform/errors';
import type { FileStore } from '../../platform/files/file-store';
import type { Steps } from '../../platform/http/router';

import { photoFormats, photoKey, photoPathOf, photoSizes } from './photo-files';
import { canSeePhoto, recordPhoto, requireRoom } from './photos';
import { expectedBytes, receiveFile } from './receive';
import { render } from './render';
import type { WaitingRoom } from './waiting-room';

/**
 * The row comes before the files, so the sweep finds whatever a crash leaves behind. The answer
 * comes after them, so nobody learns the path of a photo that is not stored.
 */
export async function uploadPhoto(
  { request, read, change }: Steps,
  files: FileStore,
  room: WaitingRoom
) {
  // This also turns away a session that has ended, before any work is done for it.
  await read((caller) => requireRoom(caller, 0));
  const renditions = await room(request.signedIn.userId, expectedBytes(request), async () => {
    const file = await receiveFile(request);
    // An Idempotency-Key is bound to the request's body, and the file's hash stands for that.
    request.body = createHash('sha256').update(file).digest('base64url');
    return render(file);
  });

  const newPath = photoPathOf(randomUUID());
  const bytes = renditions.full.length + renditions.thumb.length;
  const { path } = await change((caller) => recordPhoto(caller, newPath, bytes));

  // A repeat writes too, as the first try may have failed here, unless the photo has since gone.
  if (path === newPath || (await read((caller) => canSeePhoto(caller, path)))) {
    for (const size of photoSizes) await files.write(photoKey(path, size), renditions[size]);
  }
  return { path };
}

export async function sendPhoto(
  { reply, read }: Steps,
  files: FileStore,
  id: string,
  size: PhotoSize
) {
  const path = photoPathOf(id);
  const isVisible = await read((caller) => canSeePhoto(caller, path));
  const file = isVisible && (await files.read(photoKey(path, size)));
  if (!file) throw notFound();
  reply.headers({
    'content-type': photoFormats[size].contentType,
    'content-length': file.bytes,
    // A browser's copy would outlast signing out. The app keeps its own, and wipes it then.
    'cache-control': 'private, no-store',
  });
  return file.stream;
}
