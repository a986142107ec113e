import { button, expect, signUp, test, title, toast } from './support';
import { foldOf, itemIn } from './support/lending';

const confirmIn = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
const openMembers = (page) => page.getByRole('tab', { name: 'Members' }).click();
const shownCode = (page) => page.getByText(/^\w{4}-\w{4}$/);

const mapleStreet = (admin, ...members) => foldOf(admin, 'Maple Street', ...members);

async function join(page, text) {
  await page.getByLabel('Invite code').fill(text);
  await button(page, 'Join Fold').click();
}

test('an admin makes a code, and whoever enters it appears under Members', async ({
  newPerson,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page, open } = await newPerson('Ada', { permissions });
  await open();
  await button(page, 'Create a Fold').click();
  await button(page, 'Create Fold').click();
  await expect(page.getByText('Give the Fold a name.')).toBeVisible();
  await page.getByRole('radio', { name: 'Family' }).click();
  await page.getByLabel('Name', { exact: true }).fill('TREE-FARM');
  await button(page, 'Create Fold').click();
  await expect(page.getByText('travel cot')).toBeVisible();

  await button(page, /^Invite someone/).click();
  await button(page, 'Create invite code').click();
  await button(page, 'Share invite').click();
  await expect(toast(page)).toContainText('Invite copied.');
  const message = await page.evaluate(() => navigator.clipboard.readText());

  const ben = await newPerson('Ben', { permissions });
  await ben.open('/items/new');
  await button(ben.page, 'Join a Fold').click();
  await ben.page.evaluate((text) => navigator.clipboard.writeText(text), message);
  await button(ben.page, 'Paste').click();
  await expect(ben.page.getByLabel('Invite code')).toHaveValue(message.slice(-8));
  await button(ben.page, 'Join Fold').click();
  await expect(title(ben.page)).toHaveText('TREE-FARM');
  await button(ben.page, 'Back').click();
  await expect(title(ben.page)).toHaveText('Hello, Ben');

  await button(page, 'Back').click();
  await openMembers(page);
  await expect(button(page, 'Manage Ben')).toBeVisible();
});

test('Join says what is wrong with a code that is unknown, replaced or guessed', async ({
  newPerson,
}) => {
  const [ada, ben] = [await newPerson('Ada'), await newPerson('Ben')];
  const fold = await mapleStreet(ada);
  await ada.open(`/folds/${fold.id}/invite`);
  const old = await shownCode(ada.page).innerText();
  await button(ada.page, 'Replace').click();
  await confirmIn(ada.page, 'Replace code').click();
  await expect(shownCode(ada.page)).not.toHaveText(old);
  await button(ada.page, 'Revoke').click();
  await confirmIn(ada.page, 'Revoke code').click();
  await expect(button(ada.page, 'Create invite code')).toBeVisible();

  const { page } = ben;
  await ben.open('/join');
  await page.getByLabel('Invite code').pressSequentially('aaaa-2222');
  await page.keyboard.press('Enter');
  await expect(page.getByText('We don’t know that code.')).toBeVisible();
  await join(page, old);
  await expect(page.getByText('That code has expired.')).toBeVisible();
  for (let guesses = 0; guesses < 8; guesses++) {
    await expect(ben.call('joinFold', { body: { code: 'AAAA2222' } })).rejects.toThrow('404');
  }
  await button(page, 'Join Fold').click();
  await expect(page.getByText('Too many tries.')).toBeVisible();
});

test('a link takes a newcomer through signing up and into the Fold, and later back to the app', async ({
  newAccount,
  newVisitor,
}) => {
  const { code } = await mapleStreet(await newAccount('Ada'));
  const page = await newVisitor(`/join#${code}`);
  await signUp(page, 'Ben');
  await expect(page.getByLabel('Invite code')).toHaveValue(code);
  await expect(page.getByText('Maple Street')).toHaveCount(0);
  await button(page, 'Join Fold').click();
  await expect(title(page)).toHaveText('Maple Street');

  await page.goto(`/app/join#${code}`);
  await button(page, /^Already joined/).click();
  await expect(button(page, /^Maple Street/)).toBeVisible();
});

test('someone who is removed while looking lands on Home, and the Fold is forgotten', async ({
  newPerson,
}) => {
  const [ada, ben] = [await newPerson('Ada'), await newPerson('Ben')];
  const fold = await mapleStreet(ada, ben);
  await itemIn(ada, 'Ladder', fold);
  await itemIn(ben, 'Tent', fold);
  const stored = () => ben.page.evaluate(() => localStorage.getItem('folds.cache'));
  await ben.open(`/folds/${fold.id}`);
  await expect.poll(stored).toContain('Ladder');

  await ada.open(`/folds/${fold.id}`);
  await openMembers(ada.page);
  await button(ada.page, 'Manage Ben').click();
  await button(ada.page, 'Remove from Fold').click();
  await expect(ada.page.getByText('1 item of theirs stops being shared here.')).toBeVisible();
  await confirmIn(ada.page, 'Remove').click();
  await expect(button(ada.page, 'Manage Ben')).toBeHidden();

  await expect(ben.page.getByText('You’re no longer in Maple Street')).toBeVisible({
    timeout: 30_000,
  });
  await expect(button(ben.page, 'Create a Fold')).toBeVisible();
  await expect.poll(stored).not.toContain('Ladder');
});

test('an admin hands over and leaves, and the last member is told that leaving deletes', async ({
  newPerson,
}) => {
  const [ada, ben] = [await newPerson('Ada'), await newPerson('Ben')];
  const fold = await mapleStreet(ada, ben);
  await itemIn(ada, 'Ladder', fold);
  const { page } = ada;
  await ada.open(`/folds/${fold.id}`);
  await openMembers(page);
  await button(page, 'Manage Ben').click();
  await button(page, 'Hand over the admin role').click();
  await confirmIn(page, 'Make admin').click();
  await expect(button(page, 'Invite')).toBeHidden();
  await button(page, 'Fold settings').click();
  await button(page, 'Leave this Fold').click();
  await expect(page.getByText('1 item is in no other Fold')).toBeVisible();
  await confirmIn(page, 'Leave Fold').click();
  await expect(toast(page)).toContainText('You left Maple Street.');
  await expect(button(page, 'Create a Fold')).toBeVisible();
  await expect(page.getByText('You’re no longer in')).toBeHidden();

  await ben.open(`/folds/${fold.id}/settings`);
  await button(ben.page, 'Leave this Fold').click();
  await expect(ben.page.getByText('leaving deletes this Fold')).toBeVisible();
  await confirmIn(ben.page, 'Leave and delete').click();
  await expect(button(ben.page, 'Create a Fold')).toBeVisible();
});

test('an admin renames a Fold, then deletes it knowing what follows', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = [await newPerson('Ada'), await newAccount('Ben')];
  const fold = await mapleStreet(ada, ben);
  await itemIn(ben, 'Tent', fold);
  const { page } = ada;
  await ada.open(`/folds/${fold.id}/settings`);
  await button(page, 'Edit name and kind').click();
  await page.getByLabel('Name', { exact: true }).fill('Oak Lane');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Oak Lane' })).toBeVisible();

  await button(page, 'Delete this Fold').click();
  await expect(page.getByText('1 other member loses this Fold')).toBeVisible();
  await confirmIn(page, 'Delete Fold').click();
  await expect(button(page, 'Create a Fold')).toBeVisible();
  expect((await ben.call('listFolds')).data).toEqual([]);
});
