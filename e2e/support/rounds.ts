import type { Page, Route } from '@playwright/test';

import type { PageWindow } from './in-page';

declare const window: PageWindow;

/** What a screen does not wait for: the app's files, photos, and the checks that run on timers. */
const background = /^\/(app|media|health|me\/devices|diagnostics|notifications\/read)\b/;
const isData = ({ pathname }: URL) => !background.test(pathname);

/** Until the page has gone this long without asking for more, a round is still being made. */
const quietMs = 200;

/**
 * The paths that `open` has the page ask for, round by round. Answers are held until a round is
 * complete, so whatever is asked for next needed one of them, however slow the machine is.
 */
export async function roundsOf(page: Page, open: () => Promise<unknown>): Promise<string[][]> {
  const held: Route[] = [];
  const hold = (route: Route) => void held.push(route);
  await page.route(isData, hold);

  const rounds: string[][] = [];
  let opened = false;
  const opening = open().finally(() => (opened = true));
  opening.catch(() => {});

  for (;;) {
    const [wasOpen, heldBefore] = [opened, held.length];
    // The page's own timer, because a page that is busy has not gone quiet.
    await page.evaluate(`new Promise((done) => setTimeout(done, ${quietMs}))`).catch(() => {});
    if (held.length > heldBefore) continue;
    if (held.length === 0 && wasOpen) break;

    const round = held.splice(0);
    if (round.length > 0)
      rounds.push(round.map((route) => new URL(route.request().url()).pathname));
    await Promise.all(round.map((route) => route.continue()));
  }
  await page.unroute(isData, hold);
  await opening;
  return rounds;
}

/** Runs in the page: leaves only the profile in the stored cache, as signing in does. */
function forgetAllButProfile() {
  const stored = JSON.parse(window.localStorage['folds.cache'] ?? '') as {
    clientState: { queries: { queryKey: [string] }[] };
  };
  const { clientState } = stored;
  clientState.queries = clientState.queries.filter(({ queryKey }) => queryKey[0] === '/me');
  window.localStorage['folds.cache'] = JSON.stringify(stored);
}

/** The rounds that a link to a screen takes when none of its data is cached. */
export async function roundsOfLink(page: Page, path: string, shown: () => Promise<unknown>) {
  await page.waitForFunction(() => window.localStorage['folds.cache']?.includes('"/me"'));
  // A page of the same origin in which the app is not running, so that it cannot store again.
  await page.goto('/health');
  await page.evaluate(forgetAllButProfile);
  return roundsOf(page, () => page.goto(`/app${path}`).then(shown));
}
