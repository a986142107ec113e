import { sql } from 'kysely';
import { z } from 'zod';

import { calendarDate, id } from '@folds/contract';
import type { Page, PageQuery, Trip, TripSummary } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { NEWEST, readCursor, toPage } from '../../platform/database/paging';
import { found } from '../../platform/errors';
import { selectLoans, toLoanSummary } from '../loans/detail';

const dateAndId = z.tuple([calendarDate, id]);

const selectTrips = (db: Db) =>
  db.selectFrom('trips').select(['id', 'userId', 'name', 'startDate', 'endDate']);

export async function listTrips(
  { db }: Caller,
  { cursor, limit }: PageQuery
): Promise<Page<TripSummary>> {
  const [date, id] = readCursor(cursor, dateAndId) ?? NEWEST;
  const rows = await selectTrips(db)
    .select([
      sql<number>`(select count(*) from trip_items where trip_id = trips.id)`.as('itemCount'),
      sql<number>`(select count(*) from trip_items where trip_id = trips.id and packed)`.as(
        'packedCount'
      ),
    ])
    .where(sql<boolean>`(start_date, id) < (${date}, ${id})`)
    .orderBy('startDate', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.startDate, row.id],
    (row) => row
  );
}

export async function getTrip({ db, now }: Caller, id: string): Promise<Trip> {
  const [trip, rows] = await Promise.all([
    selectTrips(db).where('id', '=', id).executeTakeFirst(),
    selectLoans(db)
      .innerJoin('tripItems', 'tripItems.loanId', 'loans.id')
      .select('packed')
      .where('tripId', '=', id)
      .orderBy('tripItems.seq')
      .execute(),
  ]);
  return {
    ...found(trip),
    itemCount: rows.length,
    packedCount: rows.filter((row) => row.packed).length,
    items: rows.map(({ packed, ...loan }) => ({
      loanId: loan.id,
      packed,
      loan: toLoanSummary(loan, now),
    })),
  };
}

export const lockTrip = async ({ db }: Caller, id: string) =>
  found(await selectTrips(db).where('id', '=', id).forNoKeyUpdate().executeTakeFirst());
