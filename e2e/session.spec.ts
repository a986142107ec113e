import { button, createAccount, expect, openTab, signIn, test, toast } from './support';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Spoils the stored tokens, as time does to the one and a sign-out elsewhere to the other. */
const spoil = (page, tokens: object) =>
  page.evaluate((changes) => {
    const session = JSON.parse(localStorage['folds.session']);
    localStorage['folds.session'] = JSON.stringify({ ...session, ...changes });
  }, tokens);

async function openWith(page, tokens: object) {
  await page.goto('/health');
  await spoil(page, tokens);
  await page.goto('/app');
}

async function signOut(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
}

test('signing out leaves nothing for the next person', async ({ newPerson, newAccount }) => {
  const { page, open, id } = await newPerson('Adalheid');
  await open();
  await expect.poll(() => stored(page)).toContain('Adalheid');

  const revoked = page.waitForResponse('/auth/revoke');
  await signOut(page);
  expect((await revoked).status()).toBe(204);
  await expect.poll(() => stored(page)).not.toMatch(/Adalheid|Token/);

  await signIn(page, await newAccount('Benedikt'));
  await expect(page).toHaveTitle('Home · Folds');
  await expect.poll(() => stored(page)).toContain('Benedikt');
  expect(await stored(page)).not.toContain(id);
});

test('with the server away the app opens from its cache, says so, and recovers', async ({
  newPerson,
}) => {
  const { page, open } = await newPerson('Adalheid');
  await open();
  await expect.poll(() => stored(page)).toContain('Adalheid');

  const api = (url: URL) => !url.pathname.startsWith('/app');
  await page.route(api, (route) => route.abort());
  await page.reload();
  const banner = page.getByText('You’re offline. Showing').filter({ visible: true });
  await expect(banner).toBeVisible();
  await expect(page).toHaveTitle('Home · Folds');

  await page.unroute(api);
  await expect(banner).toBeHidden();
});

test('offline, a change is refused with a toast and signing out still works', async ({
  newVisitor,
}) => {
  const page = await newVisitor();
  await createAccount(page);
  await page.getByLabel('Your name').fill('Ada');
  const banner = page.getByText('You’re offline. Showing');

  await page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await button(page, 'Continue').click();
  await expect(toast(page)).toContainText('You’re offline.');
  await page.context().setOffline(false);
  await expect(banner).toBeHidden();

  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/username|Token/);
});

test('a refresh whose answer is lost signs nobody out', async ({ newPerson }) => {
  const { page } = await newPerson('Ada');
  await page.route('/auth/session', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await openWith(page, { accessToken: 'expired' });
  await expect(page).toHaveTitle('Home · Folds');
});

test('a refused refresh returns to Sign in', async ({ newPerson }) => {
  const { page } = await newPerson('Ada');
  await openWith(page, { accessToken: 'expired', refreshToken: 'revoked' });
  await expect(button(page, 'Create account')).toBeVisible();
  expect(await stored(page)).not.toContain('Token');
});

test('two tabs share one refresh, and sign out together', async ({ newPerson }) => {
  const { page } = await newPerson('Ada');
  const tabs = [page, await page.context().newPage()];
  await page.goto('/health');
  await spoil(page, { accessToken: 'expired' });

  // The refresh waits until both tabs have been refused, so that they really do compete.
  const refused = Promise.all(
    tabs.map((tab) => tab.waitForResponse((response) => response.status() === 401))
  );
  let refreshes = 0;
  await page.context().route('/auth/session', async (route) => {
    if (route.request().method() === 'POST') refreshes++;
    await refused;
    await route.continue();
  });
  await Promise.all(tabs.map((tab) => tab.goto('/app')));
  for (const tab of tabs) await expect(tab).toHaveTitle('Home · Folds');
  expect(refreshes).toBe(1);

  await signOut(page);
  await expect(button(tabs[1], 'Create account')).toBeVisible();
});
