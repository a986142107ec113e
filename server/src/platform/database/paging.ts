import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { id } from '@folds/contract';
import type { Page, PageQuery } from '@folds/contract';

import { invalidField } from '../errors';

import type { Param } from './statement';

export const writeCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** The sort key at which the last page ended, or undefined for the first page. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'This cursor is not one that this list gave out.');
  }
}

/** The usual sort key: a time, then an id to break ties. */
const timeAndId = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[1-9]/), id]);

/** Where a newest-first list starts: after every real key. */
const NEWEST = ['9999-01-01T00:00:00.000Z', '00000000-0000-0000-0000-000000000000'] as const;

/** Which part of a newest-first list to fetch. */
export interface Span {
  beforeTime: Param<string>;
  beforeId: Param<string>;
  limit: Param<number>;
}

export function spanOf({ cursor, limit }: PageQuery, key: z.ZodType<[string, string]> = timeAndId) {
  const [beforeTime, beforeId] = readCursor(cursor, key) ?? NEWEST;
  return { beforeTime, beforeId, limit };
}

/** A limit with one row to spare, which shows whether more follow. */
export const withSpare = (limit: Param<number>) => sql<number>`${limit}::int + 1`;

/** Keeps a query to one span, in the order of its time column and then its id column. */
export const newestFirst =
  ({ beforeTime, beforeId, limit }: Span, timeColumn: string, idColumn = 'id') =>
  <Tables, From extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, From, Row>) => {
    const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
    return query
      .where(sql<boolean>`(${time}, ${id}) < (${beforeTime}, ${beforeId})`)
      .orderBy(time, 'desc')
      .orderBy(id, 'desc')
      .limit(withSpare(limit));
  };

/** Makes a page from rows that were fetched with one to spare. */
export function toPage<Row, Shown>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  show: (row: Row) => Shown
): Page<Shown> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { data: rows.slice(0, limit).map(show), next: last ? writeCursor(keyOf(last)) : null };
}

/** Pages a list that a limit keeps short, such as a Fold's members, from all of its rows. */
export function sliceToPage<Row>(rows: Row[], { cursor, limit }: PageQuery): Page<Row> {
  const start = readCursor(cursor, z.int().nonnegative()) ?? 0;
  return toPage(
    rows.slice(start),
    limit,
    () => start + limit,
    (row) => row
  );
}
