import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Page, Request } from '@playwright/test';

import { button, expect, test as base } from '../support';

import { setScene } from './scene';
import { appStops, otherStops, type Stop } from './stops';

const nextPaint = (page: Page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));

const pending = new WeakMap<Page, Set<Request>>();

function requestsOf(page: Page): Set<Request> {
  if (!pending.has(page)) {
    const requests = new Set<Request>();
    page.on('request', (request) => requests.add(request));
    page.on('requestfinished', (request) => requests.delete(request));
    page.on('requestfailed', (request) => requests.delete(request));
    page.on('domcontentloaded', () => requests.clear());
    pending.set(page, requests);
  }
  return pending.get(page)!;
}

function snapshot() {
  const spinning = document.querySelector('[role=progressbar]:not([aria-valuenow])');
  if (spinning?.checkVisibility() || !document.querySelector('h1')) return undefined;
  return document.fonts.status === 'loaded' ? document.body.innerHTML : undefined;
}

/** Waits until nothing is loading, and a frame has passed in which nothing changed. */
export async function settle(page: Page) {
  const requests = requestsOf(page);
  const look = () => nextPaint(page).then(() => page.evaluate(snapshot));
  let before: string | undefined;
  await expect(async () => {
    const now = requests.size === 0 ? await look() : undefined;
    const still = now !== undefined && now === before;
    before = now;
    expect(still, 'The page has come to rest').toBe(true);
  }).toPass({ intervals: [20], timeout: 20_000 });
}

/** Follows a link as the browser's Forward button would, which is far quicker than loading it. */
function travel(path: string) {
  if (!location.pathname.startsWith('/app')) return false;
  history.pushState(null, '', path);
  return dispatchEvent(new PopStateEvent('popstate'));
}

async function reach({ page, path, steps }: Stop) {
  requestsOf(page);
  if (path !== undefined) {
    if (!(await page.evaluate(travel, `/app${path}`))) await page.goto(`/app${path}`);
    await settle(page);
  }
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : button(page, step).click());
  }
  if (steps.length > 0) await settle(page);
}

async function closeLayers(page: Page) {
  if ((await page.getByRole('dialog').count()) === 0) return;
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

interface Tour {
  /** The navigator's names for the screens that the tour stops at. */
  screens: string[];
  /** Goes to every stop in turn, or to those whose names match FOLDS_STOPS. */
  walk(visit: (page: Page, name: string) => Promise<void>): Promise<void>;
}

export const test = base.extend<{ tour: Tour }>({
  async tour({ server, newPerson, newAccount, newPage }, use) {
    const [scene, visitor] = await Promise.all([setScene({ newPerson, newAccount }), newPage()]);
    const reset = await promisify(execFile)(
      process.execPath,
      [`${process.env.FOLDS_BUILD_DIR ?? 'dist'}/folds.js`, 'reset-password', scene.me.username],
      { env: { FOLDS_DATA_DIR: server.dataDir } }
    );
    const resetLink = reset.stdout.trim().replace(/^http:\/\/[^/]+/, '');
    const inApp = appStops(scene, visitor);
    const stops = Object.entries({ ...inApp, ...otherStops(scene, visitor, resetLink) })
      .flatMap(([screen, states]) =>
        Object.entries(states).map(([state, stop]) => ({ name: `${screen}: ${state}`, ...stop }))
      )
      .filter(({ name }) => new RegExp(process.env.FOLDS_STOPS ?? '').test(name));

    await use({
      screens: Object.keys(inApp),
      async walk(visit) {
        for (const stop of stops) {
          await test.step(stop.name, async () => {
            await reach(stop);
            await visit(stop.page, stop.name);
            await closeLayers(stop.page);
          });
        }
      },
    });
  },
});

/** As a browser's own setting does, which scales every size that is given in rem. */
export const setTextSize = (page: Page, percent: number) =>
  page.evaluate((size) => (document.documentElement.style.fontSize = `${size}%`), percent);
