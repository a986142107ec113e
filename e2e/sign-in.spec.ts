import sharp from 'sharp';

import {
  button,
  choosePhoto,
  createAccount,
  expect,
  makePhoto,
  openTab,
  signIn,
  signUp,
  test,
  title,
} from './support';

const tabs = (page) => page.getByRole('tablist');

test('a newcomer creates an account, sets up a profile and stays signed in', async ({
  newVisitor,
}) => {
  const page = await newVisitor('', { timezoneId: 'Pacific/Auckland' });
  await expect(page).toHaveTitle('Sign in · Folds');
  await createAccount(page);

  await button(page, 'Continue').click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await choosePhoto(page, Buffer.from('Dear diary'), 'notes.jpg');
  await expect(page.getByText('That file isn’t a photo.')).toBeVisible();

  await page.getByLabel('Your name').fill('  Ada ');
  await choosePhoto(page, await makePhoto('Ada', 4000, 3000));
  const preview = await page
    .locator('img[src^="blob:"]')
    .evaluate((img) => img.decode().then(() => img.naturalWidth));
  expect(preview).toBe(1600);
  const saved = page.waitForResponse((response) =>
    /avatarPath/.test(response.request().postData() ?? '')
  );
  await button(page, 'Continue').click();
  expect(await (await saved).json()).toMatchObject({
    displayName: 'Ada',
    avatarPath: expect.stringMatching(/^\/media\//),
    timeZone: 'Pacific/Auckland',
  });
  await expect(tabs(page)).toBeVisible();

  await page.reload();
  await expect(page).toHaveTitle('Home · Folds');
});

test('Back after signing in meets neither the form nor the code', async ({
  newVisitor,
  newAccount,
}) => {
  const page = await newVisitor();
  await signIn(page, await newAccount('Ada'));
  await expect(tabs(page)).toBeVisible();

  const addresses = await page.evaluate(() => navigation.entries().map(({ url }) => url));
  expect(addresses.join()).not.toContain('code=');
  await page.goBack();
  expect(page.url()).toBe('about:blank');
});

test('an invite link survives a reload, signing up and profile setup', async ({ newVisitor }) => {
  const page = await newVisitor('/join#AB23CD45');
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url().split('#')[0]));

  await page.reload();
  await expect(page.getByText('You’ve been invited to a Fold.')).toBeVisible();
  await signUp(page, 'Ben');
  await expect(page).toHaveURL('/app/join#AB23CD45');
  await page.reload();
  await expect(page).toHaveTitle('Join a Fold · Folds');
  await expect(page).toHaveURL('/app/join#AB23CD45');

  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/?$/);
  expect(sent.join()).not.toContain('AB23CD45');
});

test('a return link that this browser did not ask for signs nobody in', async ({ newVisitor }) => {
  const page = await newVisitor('/auth?code=abc&state=def');
  await expect(page.getByRole('alert')).toContainText('Signing in didn’t finish.');
  await expect(page).toHaveURL('/app/sign-in');
});

test('Sign in says when the server cannot be reached, and works once it can', async ({
  newVisitor,
  server,
}) => {
  const page = await newVisitor();
  await button(page, 'Sign in').waitFor();
  await server.stop();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server.');

  await server.start();
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Username')).toBeVisible();
});

test('over plain HTTP, Sign in says that it needs HTTPS', async ({ newVisitor }) => {
  const page = await newVisitor();
  await page.evaluate(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('needs an https:// address');
});

test('the privacy policy can be read without signing in', async ({ newVisitor }) => {
  const page = await newVisitor();
  await button(page, 'Privacy policy').click();
  await expect(page).toHaveURL('/app/privacy');
  await page.reload();
  await expect(title(page)).toHaveText('Privacy policy');
  await button(page, 'Back').click();
  await expect(button(page, 'Create account')).toBeVisible();
});

test('tabs and links have addresses, so Back and reload keep the place', async ({ newPerson }) => {
  const { page, open } = await newPerson('Ada');
  await open();
  await openTab(page, 'Loans');
  await expect(page).toHaveURL('/app/loans');
  await page.goBack();
  await expect(page).toHaveTitle('Home · Folds');
  await page.goForward();
  await page.reload();
  await expect(page).toHaveTitle('Loans · Folds');

  await open('/trips');
  await button(page, 'Back').click();
  await expect(tabs(page)).toBeVisible();
  await open('/no-such-screen');
  await expect(page).toHaveTitle('Home · Folds');
});

test('a photo that fails to upload is tried four times, and the form keeps its input', async ({
  newVisitor,
}) => {
  const page = await newVisitor();
  await createAccount(page);
  await page.getByLabel('Your name').fill('Ada');
  const sideways = sharp(await makePhoto()).withMetadata({ orientation: 6 });
  await choosePhoto(page, await sideways.toBuffer());
  const preview = page.locator('img[src^="blob:"]');
  await expect.poll(() => preview.evaluate((img) => img.naturalHeight)).toBe(800);

  let attempts = 0;
  await page.route('/media', (route) => (attempts++, route.abort()));
  await button(page, 'Continue').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await expect(page.getByText('The photo didn’t upload.')).toBeVisible();
  expect(attempts).toBe(4);
  await expect(page.getByLabel('Your name')).toHaveValue('Ada');

  await page.unroute('/media');
  await button(page, 'Continue').click();
  await expect(tabs(page)).toBeVisible();
});
