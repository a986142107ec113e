import { api, type NotificationPrefs } from '@folds/contract';

import { useChange } from '@/hooks/useChange';
import { useRead } from '@/hooks/useRead';

/** The toggles as the person last set them. One that the server refuses flips back. */
export function useAlertPrefs() {
  const { data, error, refetch } = useRead(api.getNotificationPrefs);
  const save = useChange(api.putNotificationPrefs, {
    updates: api.getNotificationPrefs,
    inTurn: true,
  });
  return {
    query: { data: save.isPending ? save.variables.body : data, error, refetch },
    save: (body: NotificationPrefs) => save.mutate({ body }),
  };
}
