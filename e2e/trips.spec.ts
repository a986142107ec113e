import { button, expect, test, title } from './support';
import { dayIn, drillAmong, on } from './support/lending';

const camping = { name: 'Camping', startDate: dayIn(10), endDate: dayIn(12) };

const entry = (page, name: string) => page.getByRole('checkbox', { name });

test('what is packed stays packed after a restart', async ({ newPerson, newAccount }) => {
  const [ada, ben] = await Promise.all([newAccount('Ada'), newPerson('Ben')]);
  const { fold, lendTo } = await drillAmong(ada, ben);
  await lendTo(ben);
  const photoPath = await ada.uploadPhoto('tent');
  const tent = await ada.call('createItem', {
    body: { name: 'Tent', photoPath, foldIds: [fold.id] },
  });
  const body = { itemId: tent.id, foldId: fold.id, fromDate: dayIn(1), untilDate: dayIn(12) };
  await ada.call('acceptLoan', on(await ben.call('requestLoan', { body })));
  const { page } = ben;

  await ben.open();
  await button(page, /Trips/).click();
  await button(page, 'Plan a trip').click();
  await page.getByLabel('Name').fill(camping.name);
  await page.getByLabel('Start date').fill(camping.startDate);
  await expect(page.getByLabel('End date')).toHaveValue(camping.startDate);
  await button(page, 'Create trip').click();
  await expect(title(page)).toHaveText('Camping');

  await button(page, 'Add item').click();
  await button(page, 'Add Drill').click();
  await button(page, 'Add Tent').click();
  await button(page, 'Done').click();
  await entry(page, 'Tent').click();
  await expect(page.getByRole('heading', { name: '1 of 2 packed' })).toBeVisible();

  await ben.open('/trips');
  await expect(button(page, /Camping.*1 of 2 packed/)).toBeVisible();
  await button(page, /Camping/).click();
  await expect(entry(page, 'Tent')).toBeChecked();
  await expect(entry(page, 'Drill')).not.toBeChecked();
});

test('a request made for a trip takes its dates and joins it', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = await Promise.all([newAccount('Ada'), newPerson('Ben')]);
  await drillAmong(ada, ben);
  const trip = await ben.call('createTrip', { body: camping });
  const { page } = ben;

  await ben.open(`/trips/${trip.id}`);
  await button(page, 'Add item').click();
  await button(page, 'Find something').click();
  await button(page, /^Drill/).click();
  await button(page, 'Send request').click();
  await expect(entry(page, 'Drill')).toContainText('From Ada · Requested');
  expect((await ada.call('listLoans')).data).toMatchObject([
    { fromDate: camping.startDate, untilDate: camping.endDate },
  ]);

  await button(page, 'More for Drill').click();
  await button(page, /^Take off this trip/).click();
  await expect(page.getByRole('heading', { name: 'Nothing to pack yet' })).toBeVisible();

  await button(page, 'Edit trip').click();
  await page.getByLabel('Name').fill('Lake week');
  await button(page, 'Save').click();
  await expect(title(page)).toHaveText('Lake week');
  await button(page, 'Delete trip').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
});

test('ticks show before the server answers, and the last one wins', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = await Promise.all([newAccount('Ada'), newPerson('Ben')]);
  const loan = await (await drillAmong(ada, ben)).lendTo(ben);
  const trip = await ben.call('createTrip', { body: camping });
  await ben.call('putTripItem', { params: { id: trip.id, loanId: loan.id } });
  const { page } = ben;
  await ben.open(`/trips/${trip.id}`);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  let answers = 0;
  await page.route('**/trips/*/items/*', (route) => held.then(() => route.continue()));
  page.on('response', (response) => (answers += Number(response.request().method() === 'PUT')));
  for (const checked of [true, false, true]) {
    await entry(page, 'Drill').click();
    await expect(entry(page, 'Drill')).toBeChecked({ checked });
  }

  release();
  await expect.poll(() => answers).toBe(3);
  await expect(entry(page, 'Drill')).toBeChecked();
  expect((await ben.call('getTrip', on(trip))).packedCount).toBe(1);
});
