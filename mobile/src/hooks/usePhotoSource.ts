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
}

/** What expo-image needs to show a stored photo, which only a signed request can fetch. */
export function usePhotoSource(path: string | undefined, size: PhotoSize): PhotoSource {
  const session = useSession((state) => state.session);
  const online = useOnline();
  // A photo that failed gets another go with each new token, and on coming back online.
  const attempt = [path, session?.accessToken, online].join();
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (!path || !session || failedAttempt === attempt) return {};

  const uri = `${serverUrl()}${path}?size=${size}`;
  return {
    source: { uri, cacheKey: uri, headers: bearer(session) },
    onError() {
      setFailedAttempt(attempt);
      if (online && hasExpired(session)) renewSession(session).catch(() => {});
    },
  };
}
