import type { z } from 'zod';

import type { Page } from '@folds/contract';

import { invalidField } from '../errors';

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
