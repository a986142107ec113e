import path from 'node:path';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { newAccount, newSession, type Account } from './accounts';
import { startServer, type Server } from './server';

export interface Person extends Account {
  /** A page in a browser of the person's own, signed in. It is blank until `open`. */
  page: Page;
  /** Loads a screen by its path under /app, such as `/loans`. */
  open(path?: string): Promise<void>;
}

interface Fixtures {
  /** Fails the test if a page reaches past our server, throws or logs an error. */
  watch: (context: BrowserContext) => void;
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

  async watch({ server }, use) {
    const faults: string[] = [];
    await use((context) => {
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== server.url && protocol !== 'data:') faults.push(`Reached ${request.url()}`);
      });
      context.on('weberror', (thrown) => faults.push(`Threw ${thrown.error().stack}`));
      context.on('console', (message) => {
        // The browser itself logs each refused or failed request, and tests cause those on purpose.
        if (message.type() !== 'error' || message.text().startsWith('Failed to load resource'))
          return;
        faults.push(`Logged ${message.text()}`);
      });
    });
    expect(faults).toEqual([]);
  },

  async context({ context, watch }, use) {
    watch(context);
    await use(context);
  },

  async newPage({ browser, watch }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context);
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
