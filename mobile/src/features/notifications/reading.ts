import { api, type RequestOf } from '@folds/contract';

import { call } from '@/services/api';
import { keyOf, queryClient } from '@/services/cache';
import { navigationRef } from '@/services/routes';

import type { Subject } from './subject';

/** Marks alerts read as a side effect of looking, so a failure is not worth an interruption. */
export async function noteSeen(body: RequestOf<typeof api.readNotifications>['body']) {
  await call(api.readNotifications, { body }).catch(() => {});
  for (const counting of [api.getHome, api.listNotifications]) {
    void queryClient.invalidateQueries({ queryKey: keyOf(counting) });
  }
}

/** Goes to what an alert is about, or else to the inbox. */
export function openAlert(alertId: string, subject: Subject | null): void {
  void noteSeen({ ids: [alertId] });
  if (subject) navigationRef.navigate(subject.screen, { id: subject.id });
  else navigationRef.navigate('Inbox');
}
