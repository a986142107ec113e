import { sql } from 'kysely';

import { limits } from '@folds/contract';
import type { Alert, Api, InputOf, NotificationPrefs } from '@folds/contract';

import { DAY, later } from '../../platform/clock';
import type { Caller } from '../../platform/database/gateway';
import { lockQuotas } from '../../platform/database/quotas';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';
import { found } from '../../platform/errors';
import { EVERY_HOUR } from '../../platform/scheduler';
import type { Job } from '../../platform/scheduler';

import { selectNotifications, toNotification } from './inbox';
import { wording } from './wording';

export async function registerDevice(
  caller: Caller,
  { token, platform }: InputOf<Api['registerDevice']>['body']
) {
  const { db, userId, sessionId, now } = caller;
  await lockQuotas(caller);
  const device = await db
    .insertInto('deviceTokens')
    .values({ sessionId, token, platform })
    .onConflict((existing) =>
      existing.columns(['userId', 'token']).doUpdateSet({ sessionId, platform, updatedAt: now })
    )
    .returning('id')
    .executeTakeFirstOrThrow();

  const longestIdle = db
    .selectFrom('deviceTokens')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '<>', device.id)
    .orderBy('updatedAt', 'desc')
    .offset(limits.devicesPerAccount - 1);
  await db.deleteFrom('deviceTokens').where('id', 'in', longestIdle).execute();
  return device;
}

export async function unregisterDevice({ db }: Caller, id: string) {
  found(
    await db.deleteFrom('deviceTokens').where('id', '=', id).returning('id').executeTakeFirst()
  );
}

const queue = sql<
  string[]
>`array(select notification_id from deliveries where device_id = device_tokens.id)`;

const deviceQueue = statement((db, { id }: { id: Param<string> }) =>
  db.selectFrom('deviceTokens').select(queue.as('queued')).where('id', '=', id)
);

async function queuedFor(caller: Caller, id: string): Promise<string[]> {
  const [device] = await deviceQueue(caller, { id });
  return found(device).queued;
}

/** "Please confirm it too" must not ring for someone who already has. */
const overtaken = sql<boolean>`(incident_id is null and exists (select from loan_events step
  where step.loan_id = notifications.loan_id and step.actor_id = (select me()) and step.at > notifications.at))`;

/** Null for someone who has never changed a toggle, and so has them all on. */
const toggles = sql<NotificationPrefs | null>`(select to_json(saved) from notification_prefs saved)`;

const queuedAlerts = statement((db, { ids }: { ids: Param<string[]> }) =>
  selectNotifications(db)
    .select([overtaken.as('overtaken'), toggles.as('toggles')])
    .where(sql<boolean>`id = any (${ids})`)
    .orderBy('seq')
    .limit(limits.maxPageSize)
);

/** Nearly every poll finds nothing, and then costs two index probes. */
export async function pollAlerts(caller: Caller, deviceId: string): Promise<{ alerts: Alert[] }> {
  const ids = await queuedFor(caller, deviceId);
  const rows = ids.length > 0 ? await queuedAlerts(caller, { ids }) : [];
  const alerts = rows.map((row) => {
    const [toggle] = wording[row.kind];
    const silent = row.readAt !== null || row.overtaken || row.toggles?.[toggle] === false;
    return Object.assign(toNotification(row), { silent });
  });
  return { alerts };
}

export async function acknowledgeAlerts(caller: Caller, deviceId: string, ids: string[]) {
  await queuedFor(caller, deviceId);
  const taken = await caller.db
    .deleteFrom('deliveries')
    .where('deviceId', '=', deviceId)
    .where(sql<boolean>`notification_id = any (${ids})`)
    .returning('notificationId')
    .execute();
  return { ids: taken.map((delivery) => delivery.notificationId) };
}

/** Week-old news should not ring, and an abandoned device should not pile it up. */
export const dropStaleDeliveries: Job = {
  name: 'drop stale deliveries',
  schedule: EVERY_HOUR,
  run: ({ system, clock }) =>
    system.db
      .deleteFrom('deliveries')
      .where('queuedAt', '<', later(clock.now(), -7 * DAY).toISOString())
      .execute(),
};
