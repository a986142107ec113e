import type { Page } from '@folds/contract';
import type { InfiniteData } from '@tanstack/react-query';

export interface PageParam {
  index: number;
  cursor?: string;
}

/** A refresh reads only the pages in view. The others keep their rows, and are marked `stale`. */
export type HeldPage<Row> = Page<Row> & { stale?: boolean };

export type Pages<Row = { id?: string }> = InfiniteData<HeldPage<Row>, PageParam>;

/** The first and last rows on screen, by their places in the whole list. */
export interface RowsInView {
  first: number;
  last: number;
}

export const idOf = (row: { id: string } | { userId: string }) =>
  'id' in row ? row.id : row.userId;

/** Every row once, though one that has moved may still be on a stale page as well. */
export function rowsOf<Row>({ pages }: Pages<Row>): Row[] {
  const rows = pages.flatMap((page) => page.data) as (Row & { id: string })[];
  const byId = new Map(rows.map((row) => [idOf(row), row]));
  for (const page of pages.filter(({ stale }) => !stale)) {
    for (const row of page.data as typeof rows) byId.set(idOf(row), row);
  }
  return [...byId.values()];
}

function pageAt(pages: Page<unknown>[], row: number): number {
  let rows = 0;
  const index = pages.findIndex((page) => (rows += page.data.length) > row);
  return index === -1 ? pages.length - 1 : index;
}

export const pagesInView = <Held extends Page<unknown>>(pages: Held[], view: RowsInView): Held[] =>
  pages.slice(pageAt(pages, view.first), pageAt(pages, view.last) + 1);
