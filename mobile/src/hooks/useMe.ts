import { api } from '@folds/contract';

import { useSession } from '@/stores/session';

import { useRead } from './useRead';

/** The signed-in person. Past Profile setup, `data` is always there. */
export function useMe() {
  const enabled = useSession(({ session }) => session !== null);
  return useRead(api.getMe, {}, { enabled, staleTime: 60_000 });
}
