import { api, type RequestOf } from '@folds/contract';

import { call } from '@/services/api';
import { keyOf, queryClient } from '@/services/cache';

/** Marks alerts read as a side effect of looking, so a failure is not worth an interruption. */
export async function noteSeen(body: RequestOf<typeof api.readNotifications>['body']) {
  await call(api.readNotifications, { body }).catch(() => {});
  for (const counting of [api.getHome, api.listNotifications]) {
    void queryClient.invalidateQueries({ queryKey: keyOf(counting) });
  }
}
