import { button, expect, openTab, test, title, toast } from './support';
import { dayIn, drillAmong, on } from './support/lending';
import { byNextPoll, expectStanding } from './support/standing';

const steps = (page) => page.getByRole('list', { name: 'Steps' });

test('once both confirm the handoff, the drill is on loan', async ({ newPerson }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const { item } = await drillAmong(ada, ben);

  await ben.open(`/items/${item.id}`);
  await button(ben.page, 'Ask to borrow').click();
  await ben.page.getByRole('radio', { name: 'This weekend' }).click();
  await ben.page.getByLabel('Message (optional)').fill('For some shelves');
  await button(ben.page, 'Send request').click();
  await expectStanding(ben.page, 'You asked Ada for Drill.');

  await ada.open('/loans');
  await button(ada.page, /Drill.*To Ben.*Requested.*Your turn/).click();
  await expect(steps(ada.page)).toContainText('For some shelves');
  await button(ada.page, 'Add a note').click();
  await ada.page.getByLabel('Note for Ben').fill('Side gate, after six');
  await button(ada.page, 'Accept').click();
  await button(ada.page, 'Confirm handoff').click();
  await expectStanding(ada.page, 'You confirmed the handoff, and Ben needs to as well.');

  await expectStanding(ben.page, 'Ada says you now have Drill.');
  await expect(steps(ben.page)).toContainText('Side gate, after six');
  await button(ben.page, 'Confirm handoff').click();
  await expectStanding(ben.page, /^You have Drill/);
  await expectStanding(ada.page, /^Ben has Drill/);

  await ben.page.goBack();
  await expect(button(ben.page, 'See your loan')).toBeVisible();
  await expect(ben.page.getByText('On loan', { exact: true })).toBeVisible();
  expect((await ada.call('getItem', on(item))).status).toBe('on_loan');
  expect((await ada.call('listLoans')).data).toMatchObject([{ state: 'handed_off' }]);
});

test('the owner hears that it is on its way back, and confirms', async ({ newPerson }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const loan = await (await drillAmong(ada, ben)).lendTo(ben);
  const listening = ada.page.waitForResponse(/\/alerts/);
  await ada.open();
  await listening;

  await ben.open('/loans');
  await button(ben.page, /From Ada/).click();
  await button(ben.page, 'On its way back').click();
  await expectStanding(ben.page, 'Drill is on its way back to Ada.');

  await expect(toast(ada.page)).toContainText('Drill is on its way back from Ben.', byNextPoll);
  await toast(ada.page).getByRole('button').click();
  await expectStanding(ada.page, 'Ben is bringing Drill back.');
  await button(ada.page, 'Confirm return').click();
  await expectStanding(ada.page, 'Drill is back with you.');

  await expectStanding(ben.page, 'Drill is back with Ada.');
  expect((await ben.call('getLoan', on(loan))).state).toBe('returned');
  await button(ben.page, 'Back').click();
  await expect(ben.page.getByRole('heading', { name: 'Nothing borrowed' })).toBeVisible();
});

test('a second request waits until the drill is back', async ({ newPerson, newAccount }) => {
  const [ada, ben, dev] = await Promise.all([
    newPerson('Ada'),
    newAccount('Ben'),
    newPerson('Dev'),
  ]);
  const { item, lendTo } = await drillAmong(ada, ben, dev);
  const loan = await lendTo(ben);

  await dev.open(`/items/${item.id}`);
  await button(dev.page, 'Ask to borrow').click();
  await expect(dev.page.getByText(/It is on loan and is due back on/)).toBeVisible();
  await expect(dev.page.getByLabel('From')).toHaveValue(dayIn(5));
  await button(dev.page, 'Send request').click();
  await expectStanding(dev.page, 'You asked Ada for Drill.');

  await ben.call('startReturn', on(loan));
  await ada.open('/loans');
  await button(ada.page, /To Dev.*Requested/).click();
  await expect(button(ada.page, 'Accept')).toBeDisabled();
  await expect(ada.page.getByText('You can accept once that loan is over.')).toBeVisible();

  await ada.page.goBack();
  await button(ada.page, /To Ben/).click();
  await button(ada.page, 'Confirm return').click();
  await expectStanding(ada.page, 'Drill is back with you.');
  await ada.page.goBack();
  await button(ada.page, /To Dev/).click();
  await button(ada.page, 'Accept').click();
  await expectStanding(ada.page, 'Hand Drill to Dev.');
});

test('a note that is typed before declining goes with the answer', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const loan = await (await drillAmong(ada, ben)).ask(ben);

  await ada.open(`/items/${loan.itemId}`);
  await button(ada.page, /Ben.*Asks to borrow it/).click();
  await button(ada.page, 'Add a note').click();
  await ada.page.getByLabel('Note for Ben').fill('I need it myself');
  await button(ada.page, 'Back').click();
  await button(ada.page, 'Keep editing').click();
  await button(ada.page, 'Decline').click();
  await button(ada.page, 'Decline request').click();
  await expectStanding(ada.page, 'You declined this request.');
  await expect(steps(ada.page)).toContainText('I need it myself');
});

test('a day picked in Auckland is the same day in Los Angeles', async ({ newPerson }) => {
  const ada = await newPerson('Ada', { timezoneId: 'America/Los_Angeles' });
  const ben = await newPerson('Ben', { timezoneId: 'Pacific/Auckland' });
  const { item } = await drillAmong(ada, ben);

  await ben.open(`/items/${item.id}`);
  await button(ben.page, 'Ask to borrow').click();
  await ben.page.getByLabel('From').fill('2020-04-17');
  await button(ben.page, 'Send request').click();
  await expect(ben.page.getByText('The first day cannot be in the past.')).toBeVisible();
  await ben.page.getByLabel('From').fill('2077-04-17');
  await expect(ben.page.getByLabel('Until')).toHaveValue('2077-04-17');
  await button(ben.page, 'Send request').click();
  await expect(ben.page.getByText('For Sat 17 Apr 2077.')).toBeVisible();

  await ada.open('/loans');
  await expect(button(ada.page, /To Ben · Sat 17 Apr 2077/)).toBeVisible();
});

test('the borrower asks to keep it longer, and the owner agrees', async ({ newPerson }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const loan = await (await drillAmong(ada, ben)).lendTo(ben);

  await ben.open(`/loans/${loan.id}`);
  await button(ben.page, 'Ask to keep it longer').click();
  await ben.page.getByRole('radio', { name: 'A week' }).click();
  await expect(ben.page.getByLabel('Keep it until')).toHaveValue(dayIn(11));
  await ben.page.getByLabel('Keep it until').fill(dayIn(2));
  await button(ben.page, 'Send request').click();
  await expect(ben.page.getByText('Pick a day after the agreed one.')).toBeVisible();
  await ben.page.getByLabel('Keep it until').fill('2077-04-17');
  await button(ben.page, 'Send request').click();
  await expect(ben.page.getByText('Waiting for Ada', { exact: true })).toBeVisible();

  await ada.open(`/loans/${loan.id}`);
  await button(ada.page, 'Agree to Sat 17 Apr 2077').click();
  await expectStanding(ada.page, 'Ben has Drill, due back on Sat 17 Apr 2077.');
  await expect(steps(ada.page)).toContainText('You agreed to Sat 17 Apr 2077');
});

test('the owner asks for it back, closes the loan, and the borrower asks again', async ({
  newPerson,
}) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const loan = await (await drillAmong(ada, ben)).lendTo(ben);

  await ada.open(`/loans/${loan.id}`);
  await button(ada.page, 'Ask for it back').click();
  await button(ada.page, 'Ask Ben').click();
  await expect(steps(ada.page)).toContainText('You asked for it back');
  await expect(button(ada.page, 'Ask for it back')).toBeHidden();

  await button(ada.page, 'I already have it back').click();
  await ada.page.getByLabel('Note for Ben').fill('Found it on the porch');
  await button(ada.page, 'Close the loan').click();
  await expectStanding(ada.page, 'Drill is back with you.');

  await ben.open();
  await openTab(ben.page, 'Loans');
  await ben.page.getByRole('tab', { name: 'History' }).click();
  await button(ben.page, /From Ada.*Returned/).click();
  await expect(steps(ben.page)).toContainText('Ada already had it back and closed the loan');
  await button(ben.page, 'Ask again').click();
  await button(ben.page, 'Send request').click();
  await expectStanding(ben.page, 'You asked Ada for Drill.');
});

test('a lost item’s loan can be closed as lost', async ({ newPerson, newAccount }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const loan = await (await drillAmong(ada, ben)).lendTo(ben);
  const body = { type: 'lost', description: 'Left on the bus.', proposal: 'replace' } as const;
  await ben.call('openIncident', { ...on(loan), body });

  await ada.open(`/loans/${loan.id}`);
  await button(ada.page, 'Close as lost').click();
  await button(ada.page, 'Close the loan as lost').click();
  await expectStanding(ada.page, 'You closed this loan, with Drill lost.');
});

test('a step that comes too late is explained, and the loan catches up', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const loan = await (await drillAmong(ada, ben)).ask(ben);
  // Without alerts, nothing but the refusal can bring the news.
  await ada.page.route(/\/alerts/, (route) => route.abort());
  await ada.open(`/loans/${loan.id}`);
  await expect(title(ada.page)).toHaveText('Drill');

  await ben.call('cancelLoan', on(loan));
  await button(ada.page, 'Accept').click();
  await expect(toast(ada.page)).toContainText('This loan was cancelled.');
  await expectStanding(ada.page, 'Ben cancelled this request.');
});
