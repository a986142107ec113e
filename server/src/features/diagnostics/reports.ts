import type { Api, InputOf } from '@folds/contract';

import { DAY, later } from '../../platform/clock';
import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { EVERY_HOUR } from '../../platform/scheduler';
import type { Job } from '../../platform/scheduler';

const KEPT_FOR = 30 * DAY;

export async function storeReport({ db }: Caller, report: InputOf<Api['sendReport']>['body']) {
  await db.insertInto('diagnostics').values(report).execute();
}

/** Every stored report, newest first. Only the host's own handle can read them. */
export const listReports = (db: Db) =>
  db
    .selectFrom('diagnostics')
    .select(['at', 'kind', 'platform', 'appVersion', 'screen'])
    .select(['errorType', 'timed', 'endpoint', 'durationMs'])
    .orderBy('seq', 'desc')
    .execute();

export const forgetOldReports: Job = {
  name: 'forget old diagnostics',
  schedule: EVERY_HOUR,
  run: ({ system, clock }) =>
    system.db
      .deleteFrom('diagnostics')
      .where('at', '<=', later(clock.now(), -KEPT_FOR).toISOString())
      .execute(),
};
