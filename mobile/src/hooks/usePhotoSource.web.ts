import { api, type PhotoSize } from '@folds/contract';
import { useEffect, useReducer } from 'react';

import { call } from '@/services/api';
import { onSignOut } from '@/services/session';
import { useOnline } from '@/stores/connection';

import type { PhotoSource } from './usePhotoSource';

const maxPhotos = 300;

/** Photos by address, from the least to the most recently shown. */
const photos = new Map<string, { loading: Promise<void>; uri?: string }>();

function drop(key: string): void {
  URL.revokeObjectURL(photos.get(key)?.uri ?? '');
  photos.delete(key);
}

onSignOut(() => [...photos.keys()].forEach(drop));

async function download(path: string, size: PhotoSize): Promise<void> {
  const blob = await call(
    api.getPhoto,
    { params: { id: path.slice(path.lastIndexOf('/') + 1) }, query: { size } },
    // The browser's own cache is left out because signing out could not wipe it. The low priority
    // lets a list's next page overtake the photos of the last.
    { responseType: 'blob', adapter: 'fetch', fetchOptions: { cache: 'no-store', priority: 'low' } }
  );
  const photo = photos.get(path + size);
  if (photo) photo.uri ??= URL.createObjectURL(blob as Blob);
}

function load(path: string, size: PhotoSize): Promise<void> {
  const key = path + size;
  const photo = photos.get(key) ?? { loading: download(path, size).catch(() => drop(key)) };
  photos.delete(key);
  photos.set(key, photo);
  [...photos.keys()].slice(0, -maxPhotos).forEach(drop);
  return photo.loading;
}

/** An `<img>` cannot send a bearer token, so the photo is fetched and shown as a blob. */
export function usePhotoSource(path: string | undefined, size: PhotoSize): PhotoSource {
  const online = useOnline();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const uri = path && photos.get(path + size)?.uri;

  useEffect(() => {
    if (path && online) void load(path, size).then(uri ? undefined : redraw);
  }, [path, size, online, uri]);

  return uri ? { source: { uri } } : {};
}
