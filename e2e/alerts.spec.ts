import { button, expect, openTab, signIn, test, title, toast } from './support';
import { drillAmong, on } from './support/lending';
import { expectStanding } from './support/standing';

/** Opens the app with its timers in the test's hands, and gives a way to bring the next poll on. */
async function openListening({ page, open }) {
  await page.clock.install();
  const polled = () => page.waitForResponse(/\/alerts(\?|$)/).then((answer) => answer.finished());
  await Promise.all([polled(), open()]);
  return () => Promise.all([polled(), page.clock.fastForward(15_000)]);
}

test('an alert rings once, lights the bell and opens its loan', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const { ask } = await drillAmong(ada, ben);
  const nextPoll = await openListening(ada);

  await ask(ben);
  await nextPoll();
  await expect(toast(ada.page)).toContainText('Ben asked to borrow Drill.');
  await expect(button(ada.page, 'Inbox, 2 unread')).toBeVisible();
  await nextPoll();
  await expect(toast(ada.page)).toBeEmpty();

  await button(ada.page, 'Inbox, 2 unread').click();
  await expect(ada.page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await button(ada.page, /Ben asked to borrow Drill/).click();
  await expectStanding(ada.page, 'Ben would like to borrow Drill.');
  await ada.page.goBack();
  await expect(ada.page.getByRole('img', { name: 'Unread' })).toHaveCount(1);

  await button(ada.page, 'Mark all read').click();
  await expect(ada.page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await button(ada.page, /Ben joined Maple Street/).click();
  await expect(title(ada.page)).toHaveText('Maple Street');
});

test('an alert’s toast goes once its loan is opened, and a tap on one loses nothing typed', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben, cleo, dan] = await Promise.all([
    newPerson('Ada'),
    ...['Ben', 'Cleo', 'Dan'].map((name) => newAccount(name)),
  ]);
  const { fold, ask } = await drillAmong(ada, ben, cleo);
  const nextPoll = await openListening(ada);
  const { page } = ada;

  await ask(ben);
  await nextPoll();
  await expect(toast(page)).toContainText('Ben asked');
  await button(page, /Ben asks to borrow it/).click();
  await expect(toast(page)).toBeEmpty({ timeout: 3000 });

  await button(page, 'Add a note').click();
  await page.getByRole('textbox').fill('Side gate');
  await ask(cleo);
  await nextPoll();
  await toast(page).getByRole('button').click();
  await expectStanding(page, 'Cleo would like to borrow Drill.');

  const reason = page.getByRole('dialog').getByRole('textbox');
  await button(page, 'Decline').click();
  await reason.fill('Sorry, not this week');
  await dan.call('joinFold', { body: { code: fold.code } });
  await nextPoll();
  await toast(page).getByRole('button').click();
  await button(page, 'Keep editing').click();
  await expect(reason).toHaveValue('Sorry, not this week');

  await page.goBack();
  await button(page, 'Discard').click();
  await expectStanding(page, 'Ben would like to borrow Drill.');
  await expect(page.getByRole('textbox')).toHaveValue('Side gate');
});

test('a silenced alert still reaches the bell', async ({ newPerson, newAccount }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const { ask } = await drillAmong(ada, ben);
  const body = { requests: false, returns: true, incidents: true };
  await ada.call('putNotificationPrefs', { body });
  const nextPoll = await openListening(ada);

  await ask(ben);
  await nextPoll();
  await expect(button(ada.page, 'Inbox, 2 unread')).toBeVisible();
  expect(await toast(ada.page).textContent()).toBe('');
});

test('a device that the server has forgotten registers again', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const { ask } = await drillAmong(ada, ben);
  const registered = ada.page.waitForResponse(/\/me\/devices$/);
  const nextPoll = await openListening(ada);

  await ada.call('unregisterDevice', on(await (await registered).json()));
  await nextPoll();
  await nextPoll();
  await ask(ben);
  await nextPoll();
  await expect(toast(ada.page)).toContainText('Ben asked to borrow Drill.');
});

test('nothing of one person rings for the next on the same device', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben, cleo] = await Promise.all([
    newPerson('Ada'),
    newAccount('Ben'),
    newAccount('Cleo'),
  ]);
  const { ask } = await drillAmong(ada, ben);
  const nextPoll = await openListening(ada);
  const { page } = ada;

  await openTab(page, 'Settings');
  await ask(ben);
  await button(page, 'Sign out').click();
  await Promise.all([page.waitForResponse(/\/alerts/), signIn(page, cleo)]);
  await nextPoll();

  await button(page, 'Inbox').click();
  await expect(page.getByText('Nothing new')).toBeVisible();
  await expect(page.getByText(/Drill/)).toHaveCount(0);
});
