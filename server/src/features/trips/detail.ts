import { sql } from 'kysely';
import { z } from 'zod';

import { calendarDate, id } from '@folds/contract';
import type { Page, PageQuery, Trip, TripSummary } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { newestFirst, spanOf, toPage } from '../../platform/database/paging';
import type { Span } from '../../platform/database/paging';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';
import { found } from '../../platform/errors';
import { selectLoans, toLoanSummary } from '../loans/detail';

const dateAndId = z.tuple([calendarDate, id]);

const selectTrips = (db: Db) =>
  db.selectFrom('trips').select(['id', 'userId', 'name', 'startDate', 'endDate']);

const myTrips = statement((db, span: Span) =>
  selectTrips(db)
    .select([
      sql<number>`(select count(*) from trip_items where trip_id = trips.id)`.as('itemCount'),
      sql<number>`(select count(*) from trip_items where trip_id = trips.id and packed)`.as(
        'packedCount'
      ),
    ])
    .$call(newestFirst(span, 'startDate'))
);

export async function listTrips(caller: Caller, page: PageQuery): Promise<Page<TripSummary>> {
  return toPage(
    await myTrips(caller, spanOf(page, dateAndId)),
    page.limit,
    (row) => [row.startDate, row.id],
    (row) => row
  );
}

const checklist = statement((db, { id }: { id: Param<string> }) =>
  selectLoans(db)
    .innerJoin('tripItems', 'tripItems.loanId', 'loans.id')
    .select('packed')
    .where('tripId', '=', id)
    .orderBy('tripItems.seq')
);

export async function getTrip(caller: Caller, id: string): Promise<Trip> {
  const [trip, rows] = await Promise.all([
    selectTrips(caller.db).where('id', '=', id).executeTakeFirst(),
    checklist(caller, { id }),
  ]);
  return {
    ...found(trip),
    itemCount: rows.length,
    packedCount: rows.filter((row) => row.packed).length,
    items: rows.map(({ packed, ...loan }) => ({
      tripId: id,
      loanId: loan.id,
      packed,
      loan: toLoanSummary(loan, caller.now),
    })),
  };
}

export const lockTrip = async ({ db }: Caller, id: string) =>
  found(await selectTrips(db).where('id', '=', id).forNoKeyUpdate().executeTakeFirst());
