import { sql } from 'kysely';

import { api } from '@folds/contract';
import type { Home } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { statement } from '../../platform/database/statement';
import { found } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { myFolds } from '../folds/folds';
import { myRole } from '../loans/detail';
import { unreadCount } from '../notifications/inbox';

import { actionNeeded } from './action-needed';

const isOut = sql`state in ('handed_off', 'returning')`;

const counts = sql<Home['counts']>`(
  select json_build_object(
    'lentOut', count(*) filter (where ${isOut} and ${myRole} = 'owner'),
    'borrowed', count(*) filter (where ${isOut} and ${myRole} = 'borrower'),
    'waiting', count(*) filter (where not ${isOut}),
    'waitingToLend', count(*) filter (where not ${isOut} and ${myRole} = 'owner'),
    'unread', ${unreadCount})
  from loans where is_open)`;

const wholeHome = statement((db) =>
  db.selectNoFrom([myFolds(db).as('folds'), actionNeeded.as('actionNeeded'), counts.as('counts')])
);

async function getHome(caller: Caller): Promise<Home> {
  const [row] = await wholeHome(caller, {});
  return found(row);
}

export const home: Feature = {
  routes: ({ handle }) => handle(api.getHome, getHome),
};
