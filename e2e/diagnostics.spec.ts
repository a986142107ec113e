import { button, expect, openTab, screenshot, test, toast } from './support';
import { drillAmong } from './support/lending';

const itemName = 'Drill';
const source = { platform: 'web', appVersion: expect.any(String) };

const nextReport = (page, kind: string) =>
  page.waitForRequest((request) => request.postData()?.includes(`"kind":"${kind}"`));

test('a crash that quotes an item is reported without it, and there is a way back', async ({
  guard,
  newPerson,
  newAccount,
}) => {
  const ada = await newPerson('Ada');
  const ben = await newAccount('Ben');
  await (await drillAmong(ada, ben)).lendTo(ben);
  guard.expectErrors(new RegExp(itemName));
  const { page } = ada;
  const logged: string[] = [];
  page.on('console', (message) => logged.push(message.text()));
  await page.goto('/app');

  // React cannot draw an object, and names its keys in the error.
  const isLoanList = (url: URL) => url.pathname === '/loans';
  await page.route(isLoanList, async (route) => {
    const list = await (await route.fetch()).json();
    for (const loan of list.data) loan.itemName = { [itemName]: true };
    await route.fulfill({ json: list });
  });
  const drawn = nextReport(page, 'crash');
  await openTab(page, 'Loans');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await screenshot(page, 'crash');
  expect(logged.join()).toContain(itemName);
  const crash = { ...source, kind: 'crash', screen: 'Loans' };
  expect((await drawn).postDataJSON()).toEqual({ ...crash, errorType: 'Error' });
  expect((await (await drawn).response())?.status()).toBe(204);

  await page.unroute(isLoanList);
  await button(page, 'Back to Home').click();
  await openTab(page, 'Loans');
  await expect(button(page, new RegExp(itemName))).toBeVisible();

  const uncaught = nextReport(page, 'crash');
  await page.evaluate((name) => {
    void Promise.reject(Object.assign(new Error(name), { name }));
  }, itemName);
  expect((await uncaught).postDataJSON()).toEqual({ ...crash, errorType: 'other' });
});

test('a slow call is reported by its route, and a refused report raises no toast', async ({
  newPerson,
}) => {
  const { page, open } = await newPerson('Ada');
  await page.route('/diagnostics', (route) => route.fulfill({ status: 500 }));
  await page.route('/me/notification-prefs', async (route) => {
    await page.waitForTimeout(3000);
    await route.continue();
  });
  const slow = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('getNotificationPrefs'))
  );
  await open('/settings');

  expect((await slow).request().postDataJSON()).toEqual({
    ...source,
    kind: 'timing',
    timed: 'call',
    endpoint: 'getNotificationPrefs',
    durationMs: expect.any(Number),
  });
  await expect(page.getByRole('switch')).toHaveCount(3);
  await expect(toast(page)).toBeEmpty();
});
