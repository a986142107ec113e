import type { Page, Request } from '@playwright/test';

import type { PageElement, PageWindow } from './in-page';

declare const window: PageWindow;

/** Runs in the page: scrolls down to the tile called `last`, and counts the most tiles mounted. */
async function scrollTo(tile: PageElement, last: string) {
  let list: PageElement | null = tile;
  while (list && window.getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  if (!list) throw new Error('The grid does not scroll.');

  let mostTiles = 0;
  const deadline = performance.now() + 180_000;
  while (!list.querySelector(`[aria-label^="${last},"]`)) {
    if (performance.now() > deadline) throw new Error('The end of the grid never came.');
    list.scrollTop += list.clientHeight * 2;
    await new Promise((done) => setTimeout(done, 30));
    mostTiles = Math.max(mostTiles, list.querySelectorAll('button[aria-label*=", "]').length);
  }
  return mostTiles;
}

/** Opens a Fold, scrolls from the item called `first` to `last`, and says what that took. */
export async function scrollThroughFold(page: Page, id: string, first: string, last: string) {
  const asked: URL[] = [];
  const note = (request: Request) => asked.push(new URL(request.url()));
  page.on('request', note);
  await page.goto(`/app/folds/${id}`);
  const mostTiles = await page.getByRole('button', { name: `${first},` }).evaluate(scrollTo, last);
  page.off('request', note);

  const photos = asked.filter(({ pathname }) => pathname.startsWith('/media/'));
  return {
    mostTiles,
    pages: asked.filter(({ pathname }) => pathname === `/folds/${id}/items`).length,
    photoSizes: [...new Set(photos.map(({ searchParams }) => searchParams.get('size')))],
  };
}
