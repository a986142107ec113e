import type { NotificationPrefs } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';

export async function getPrefs({ db, userId }: Caller): Promise<NotificationPrefs> {
  const saved = await db
    .selectFrom('notificationPrefs')
    .select(['requests', 'returns', 'incidents'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return saved ?? { requests: true, returns: true, incidents: true };
}

export async function putPrefs({ db }: Caller, prefs: NotificationPrefs) {
  await db
    .insertInto('notificationPrefs')
    .values(prefs)
    .onConflict((existing) => existing.column('userId').doUpdateSet(prefs))
    .execute();
  return prefs;
}
