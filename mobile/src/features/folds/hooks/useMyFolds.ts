import { api } from '@folds/contract';

import { useRead } from '@/hooks/useRead';

/** All of my Folds. They come with Home, so they are nearly always cached already. */
export function useMyFolds(enabled = true) {
  const { data, error, refetch } = useRead(api.getHome, {}, { enabled });
  return { data: data?.folds, error, refetch };
}
