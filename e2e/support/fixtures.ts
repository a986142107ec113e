import path from 'node:path';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { newAccount, newSession, type Account } from './accounts';
import { createGuard, type Guard } from './guard';
import { startServer, type Server } from './server';

export interface Person extends Account {
  /** A page in a browser of the person's own, signed in. It is blank until `open`. */
  page: Page;
  /** Loads a screen by its path under /app, such as `/loans`. */
  open(path?: string): Promise<void>;
}

interface Fixtures {
  /** Fails the test if any page of it reaches past our server, throws or logs an error. */
  guard: Guard;
  /** A signed-out browser, on the Sign in screen or wherever `path` leads. */
  newVisitor: (path?: string, options?: BrowserContextOptions) => Promise<Page>;
  newPerson: (name: string, options?: BrowserContextOptions) => Promise<Person>;
  /** Someone who acts only through the API, which is quicker. */
  newAccount: (name: string) => Promise<Account>;
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
    async ({}, use) => {
      const server = await startServer(path.resolve(import.meta.dirname, '../..'));
      await use(server);
      await server.discard();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  async baseURL({ server }, use) {
    // An earlier test may have left it stopped.
    await server.start();
    await use(server.url);
  },

  guard: [
    async ({ browser, server }, use) => {
      const guard = createGuard(server.url);
      browser.on('context', guard.watch);
      await use(guard);
      browser.off('context', guard.watch);
      expect(guard.faults()).toEqual([]);
    },
    { auto: true },
  ],

  async newPage({ browser }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  newVisitor: ({ newPage }, use) =>
    use(async (path = '', options) => {
      const page = await newPage(options);
      await page.goto(`/app${path}`);
      return page;
    }),

  newAccount: ({ server }, use) => use((name) => newAccount(server.url, name)),

  newPerson: ({ server, newPage }, use) =>
    use(async (name, options) => {
      const account = await newAccount(server.url, name, options?.timezoneId);
      const session = JSON.stringify(await newSession(server.url, account));
      const localStorage = [{ name: 'folds.session', value: session }];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const page = await newPage({ storageState, ...options });

      async function open(path = '') {
        await page.goto(`/app${path}`);
        await page.getByRole('heading', { level: 1 }).waitFor();
      }
      return { ...account, page, open };
    }),
});
