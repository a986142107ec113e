import type { PhotoSize } from '@folds/contract';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';

import { bearer, hasExpired, renewSession } from '@/services/session';
import { useOnline } from '@/stores/connection';
import { serverUrl } from '@/stores/server';
import { useSession } from '@/stores/session';

export interface PhotoSource {
  source?: ImageSource;
  onError?: () => void;
  /** As a `key`, this makes the picture load again after a failure. */
  failures?: number;
}

/** An error does not say which request failed, and it may be one that the last token signed. */
const triesPerToken = 2;

/** What expo-image needs to show a stored photo, which only a signed request can fetch. */
export function usePhotoSource(path: string | undefined, size: PhotoSize): PhotoSource {
  const session = useSession((state) => state.session);
  const online = useOnline();
  // A photo that failed starts afresh with each new token, and on coming back online.
  const attempt = [path, session?.accessToken, online].join();
  const [failed, setFailed] = useState({ attempt, times: 0 });
  const failures = failed.attempt === attempt ? failed.times : 0;
  if (!path || !session || failures === triesPerToken) return {};

  const uri = `${serverUrl()}${path}?size=${size}`;
  return {
    source: { uri, cacheKey: uri, headers: bearer(session) },
    failures,
    onError() {
      setFailed({ attempt, times: failures + 1 });
      if (online && hasExpired(session)) renewSession(session).catch(() => {});
    },
  };
}
