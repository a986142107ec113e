import { button, choosePhoto, expect, screenshot, signIn, test, title, toast } from './support';
import { newSession } from './support/accounts';
import { drillAmong, on } from './support/lending';

const toggle = (page, name: string) => page.getByRole('switch', { name: new RegExp(name) });

test('deletion is refused until the loan is back, then leaves a fresh start', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = [await newAccount('Ada'), await newPerson('Ben')];
  const loan = await (await drillAmong(ada, ben)).lendTo(ben);
  const { page } = ben;

  await ben.open('/settings');
  await button(page, /Delete account/).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await screenshot(page, 'delete-blocked');
  await button(page, 'Delete account').click();
  await expect(toast(page)).toContainText('can’t be deleted while something is on loan');

  await button(page, /Drill/).click();
  await expect(page).toHaveURL(new RegExp(`/loans/${loan.id}`));
  await ben.call('startReturn', on(loan));
  await ada.call('confirmReturn', on(loan));
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText('Delete account');
  await expect(page.getByText('Finish these loans first')).toBeHidden();

  await button(page, 'Delete account').click();
  await expect(toast(page)).toContainText('Your account has been deleted.');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Drill');

  await button(page, 'Sign in').click();
  await page.getByLabel('Username').fill(ben.username);
  await page.getByLabel('Password', { exact: true }).fill(ben.password);
  await button(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Create account' }).click();
  await expect(page.getByLabel('Username')).toHaveValue(ben.username);
  await page.getByLabel('Password', { exact: true }).fill(ben.password);
  await button(page, 'Create account').click();
  await page.getByLabel('Your name').fill('Ben again');
  await button(page, 'Continue').click();
  await expect(page.getByText('Create your first Fold or join one')).toBeVisible();
});

test('nothing is deleted until the word is typed', async ({ newPerson }) => {
  const ada = await newPerson('Ada');
  await ada.open('/settings/delete-account');
  await ada.page.getByLabel('Type DELETE to confirm').fill('DELET');
  await button(ada.page, 'Delete account').click();
  await expect(ada.page.getByText('Type the word DELETE')).toBeVisible();
  await screenshot(ada.page, 'delete');
  expect(await ada.call('getMe')).toMatchObject({ displayName: 'Ada' });
});

test('a new name and photo show in Settings, and unsaved ones are not lost', async ({
  newPerson,
}) => {
  const { page, open, call, username } = await newPerson('Ada');
  await open('/settings');
  await expect(page.getByText(`Signed in as ${username}`)).toBeVisible();
  await screenshot(page, 'settings');

  await button(page, 'Edit profile').click();
  await page.getByLabel('Your name').fill('Ada Lovelace');
  await choosePhoto(page);
  await screenshot(page, 'edit-profile');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Ada Lovelace' })).toBeVisible();
  expect((await call('getMe')).avatarPath).not.toBeNull();
  await page.getByText(/^Folds \d/).scrollIntoViewIfNeeded();
  await screenshot(page, 'settings-end');
});

test('toggles answer before the server does, and a refused one flips back', async ({
  newPerson,
}) => {
  const { page, open, call } = await newPerson('Ada');
  await open('/settings');
  await expect(toggle(page, 'Requests')).toBeChecked();

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('/me/notification-prefs', (route) => held.then(() => route.continue()));
  await toggle(page, 'Requests').click();
  await expect(toggle(page, 'Requests')).not.toBeChecked();
  await toggle(page, 'Incidents').click();
  await expect(toggle(page, 'Incidents')).not.toBeChecked();
  release();
  await expect
    .poll(() => call('getNotificationPrefs'))
    .toEqual({ requests: false, returns: true, incidents: false });

  const json = { code: 'storage_full', message: 'The server is out of space.' };
  await page.route('/me/notification-prefs', (route) => route.fulfill({ status: 507, json }));
  await toggle(page, 'Returns').click();
  await expect(toast(page)).toContainText(json.message);
  await expect(toggle(page, 'Returns')).toBeChecked();
});

test('changing the password keeps this device and signs out the others', async ({
  newPerson,
  server,
}) => {
  const ada = await newPerson('Ada');
  const { page } = ada;
  await ada.open('/settings');
  await button(page, /Change password/).click();
  await expect(page.getByLabel('Username')).toHaveValue(ada.username);
  await page.getByLabel('Current password').fill(ada.password);
  await page.getByLabel('New password').fill('a whole new secret');
  await button(page, 'Change password').click();

  await expect(toast(page)).toContainText('Password changed');
  await expect(title(page)).toHaveText('Settings');
  await toggle(page, 'Returns').click();
  await expect(toggle(page, 'Returns')).not.toBeChecked();
  await expect(ada.call('getMe')).rejects.toThrow('401');
  await expect(newSession(server.url, ada)).rejects.toThrow('do not match');

  await button(page, /Sign out/).click();
  await signIn(page, { ...ada, password: 'a whole new secret' });
});

test('the privacy policy reads signed out and offline', async ({ newVisitor }) => {
  const page = await newVisitor();
  await expect(button(page, 'Create account')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByText(/privacy policy/i).click();
  await expect(page.getByRole('heading', { name: 'The host can read it' })).toBeVisible();
  await expect(page.getByRole('main').last()).not.toContainText('**');
  await screenshot(page, 'privacy');
});
