import { api } from '@folds/contract';

import { useChange } from '@/hooks/useChange';
import { usePages } from '@/hooks/usePages';

import { tray } from '../tray';

export function useInbox() {
  const alerts = usePages(api.listNotifications, { query: {} });
  const read = useChange(api.readNotifications);
  return {
    alerts,
    marking: read.isPending,
    markAllRead: () => read.mutate({ body: {} }, { onSuccess: () => void tray.clear() }),
  };
}
