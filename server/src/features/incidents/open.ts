import { sql } from 'kysely';

import type { Api, Incident, InputOf } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { conflict } from '../../platform/errors';
import { lockLoan } from '../loans/detail';
import { requireLoanAction } from '../loans/rules';

import { getIncident } from './detail';

export async function openIncident(
  caller: Caller,
  loanId: string,
  { photoPaths, ...report }: InputOf<Api['openIncident']>['body']
): Promise<Incident> {
  const { db, now } = caller;
  requireLoanAction('incidents', await lockLoan(caller, loanId), now);

  const opened = await db
    .insertInto('incidents')
    .values({ ...report, loanId })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  // A proposal made in the last instant of the previous incident has opened that one again.
  if (!opened) throw conflict('This loan already has an open incident.');

  await sql`
    insert into incident_photos (incident_id, path, position)
    select ${opened.id}, * from unnest(${[...new Set(photoPaths)]}::text[]) with ordinality`.execute(
    db
  );
  return getIncident(caller, opened.id);
}
