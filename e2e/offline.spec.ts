import { expect, screenshot, test, toast } from './support';
import { dayIn, drillAmong, on } from './support/lending';

const shown = (page, text: string) => page.getByText(text).filter({ visible: true }).first();

interface Visit {
  path: string;
  /** A tab of the screen to open first. */
  tab?: string;
  /** A part of the stored cache that shows that the screen's read has reached it. */
  stored: string;
  shows: string;
  /** A control that would change something. */
  change?: [role: 'button' | 'checkbox' | 'switch', name: string | RegExp];
}

/** Ben borrows Ada's drill for a trip and has damaged it, and Ada has had his ladder. */
async function busyStreet(ada, ben): Promise<Visit[]> {
  const { fold, item, ask, lendTo } = await drillAmong(ada, ben);
  await ada.call('declineLoan', on(await ask(ben)));
  const loan = await lendTo(ben);
  const incident = await ben.call('openIncident', {
    ...on(loan),
    body: { type: 'damaged', description: 'The chuck is bent.', proposal: 'repair' },
  });
  const dates = { startDate: dayIn(1), endDate: dayIn(3) };
  const trip = await ben.call('createTrip', { body: { name: 'Lake weekend', ...dates } });
  await ben.call('putTripItem', { params: { id: trip.id, loanId: loan.id } });
  const ladder = await ben.call('createItem', {
    body: { name: 'Ladder', photoPath: await ben.uploadPhoto('ladder'), foldIds: [fold.id] },
  });
  await ada.call('requestLoan', {
    body: { itemId: ladder.id, foldId: fold.id, fromDate: dayIn(1), untilDate: dayIn(2) },
  });

  return [
    { path: '', stored: '"/home"', shows: 'Maple Street' },
    { path: '/inbox', stored: '"/notifications"', shows: 'Ada asked to borrow Ladder' },
    {
      path: `/folds/${fold.id}`,
      stored: '"/folds/:id/items"',
      shows: 'Drill',
      change: ['button', 'Add an item'],
    },
    { path: `/folds/${fold.id}`, tab: 'Members', stored: '"/folds/:id/members"', shows: 'Ada' },
    {
      path: '/items',
      stored: '"/items",{"query":{"archived"',
      shows: 'Ladder',
      change: ['button', 'Add an item'],
    },
    {
      path: `/items/${item.id}`,
      stored: '"/items/:id"',
      shows: 'Charge it',
      change: ['button', /^Ask /],
    },
    { path: `/items/${ladder.id}`, stored: '"/items/:id/loans"', shows: 'Ada' },
    { path: '/loans', tab: 'Lending', stored: '"tab":"lending"', shows: 'Ladder' },
    { path: '/loans', tab: 'Borrowing', stored: '"tab":"borrowing"', shows: 'Drill' },
    { path: '/loans', tab: 'History', stored: '"tab":"history"', shows: 'Declined' },
    {
      path: `/loans/${loan.id}`,
      stored: '"/loans/:id"',
      shows: 'Drill',
      change: ['button', 'On its way back'],
    },
    {
      path: `/incidents/${incident.id}`,
      stored: '"/incidents/:id"',
      shows: 'The chuck is bent.',
      change: ['button', 'Accept proposal'],
    },
    { path: '/trips', stored: '"/trips"', shows: 'Lake weekend', change: ['button', 'New trip'] },
    {
      path: `/trips/${trip.id}`,
      stored: '"/trips/:id"',
      shows: 'Drill',
      change: ['checkbox', /Drill/],
    },
    {
      path: '/settings',
      stored: '"/me/notification-prefs"',
      shows: 'Due dates',
      change: ['switch', /Returns/],
    },
  ];
}

test('with the API out of reach, every list already seen reads after a restart and nothing changes', async ({
  newPerson,
  newAccount,
}) => {
  test.slow();
  const ben = await newPerson('Ben');
  const { page } = ben;
  const visits = await busyStreet(await newAccount('Ada'), ben);

  async function look({ path, tab, shows }: Visit) {
    await ben.open(path);
    if (tab) await page.getByRole('tab', { name: tab }).click();
    await expect(shown(page, shows), `${path} shows ${shows}`).toBeVisible();
  }

  for (const visit of visits) {
    await look(visit);
    await expect
      .poll(() => page.evaluate(() => localStorage['folds.cache'] ?? ''))
      .toContain(visit.stored);
  }

  const attempted: string[] = [];
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => {
      const request = route.request();
      // The app does these by itself, before it has learnt that it is offline.
      const isChore = /\/(me\/devices|notifications\/read|diagnostics)/.test(request.url());
      if (request.method() !== 'GET' && !isChore) attempted.push(request.url());
      return route.abort();
    }
  );

  for (const visit of visits) {
    await look(visit);
    await expect(shown(page, 'You’re offline. Showing')).toBeVisible();
    await expect(toast(page)).toBeEmpty({ timeout: 1000 });
    if (!visit.change) continue;
    const [role, name] = visit.change;
    await page.getByRole(role, { name }).click();
    await expect(toast(page), `${visit.path} refuses ${name}`).toContainText(
      'Reconnect to make changes'
    );
  }
  await screenshot(page, 'offline-settings');
  expect(attempted).toEqual([]);
});
