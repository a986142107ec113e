import { z } from 'zod';

import { id } from '@folds/contract';
import type { Page, PageQuery } from '@folds/contract';

import { invalidField } from '../errors';

/** The usual sort key: a time, then an id to break ties. */
export const timeAndId = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[1-9]/), id]);

/** Where a newest-first list starts: after every real key. */
export const NEWEST = ['9999-01-01T00:00:00.000Z', '00000000-0000-0000-0000-000000000000'] as const;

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

/** Makes a page from rows fetched with `limit + 1`: the spare row shows that more follow. */
export function toPage<Row, Shown>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  show: (row: Row) => Shown
): Page<Shown> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    data: rows.slice(0, limit).map(show),
    next: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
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
