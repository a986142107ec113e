import { limits } from '@folds/contract';

import { photos, picture } from '../server/test/photos';

import { button, choosePhoto, expect, test, title, toast } from './support';
import { drillAmong, foldOf, itemIn, on } from './support/lending';

const tile = (page, name) => page.getByRole('button', { name: `${name}, Available` });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const nameField = (page) => page.getByRole('textbox', { name: 'Name', exact: true });
const itemsOf = async (person) => (await person.call('listMyItems')).data;

/** Opens the item's whole photo, and checks its width and height. */
async function expectWholePhoto(page, size) {
  await button(page, 'See the whole photo').click();
  const photo = page.getByRole('img', { name: /^Photo of/ }).locator('img');
  await expect
    .poll(() => photo.evaluate((img) => [img.naturalWidth, img.naturalHeight]))
    .toEqual(size);
  await button(page, 'Close').click();
}

test('an item listed in one Fold is absent for someone in another', async ({ newPerson }) => {
  const [ada, cleo] = [await newPerson('Ada'), await newPerson('Cleo')];
  const street = await foldOf(ada, 'Maple Street');
  const club = await foldOf(ada, 'Book club', cleo);
  for (const name of ['Échelle', 'Reading lamp', 'Folding table']) await itemIn(ada, name, club);

  await ada.open(`/folds/${street.id}`);
  await button(ada.page, 'Add an item').last().click();
  await choosePhoto(ada.page);
  await button(ada.page, 'Drill').click();
  await expect(ada.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await checkbox(ada.page, 'Maple Street, 1 person').click();
  await expect(ada.page.getByText('until someone joins Maple Street')).toBeVisible();
  await button(ada.page, 'Save').click();
  await expect(tile(ada.page, 'Drill')).toBeVisible();

  await cleo.open(`/folds/${club.id}`);
  await expect(tile(cleo.page, 'Reading lamp')).toBeVisible();
  await expect(tile(cleo.page, 'Drill')).toBeHidden();
  await cleo.page.getByRole('searchbox').fill('drill');
  await expect(cleo.page.getByText('No matches')).toBeVisible();
  await cleo.page.getByRole('searchbox').fill('echelle');
  await tile(cleo.page, 'Échelle').click();
  await expect(button(cleo.page, 'Ask to borrow')).toBeVisible();

  const [drill] = await itemsOf(ada);
  await cleo.open(`/items/${drill.id}`);
  await expect(cleo.page.getByText('Not here any more')).toBeVisible();
});

test('an item without a photo or a Fold is not saved', async ({ newPerson }) => {
  const ada = await newPerson('Ada');
  const { page } = ada;
  await ada.open('/items/new');
  await button(page, 'Create a Fold').click();
  await page.getByRole('radio', { name: 'Neighbors' }).click();
  await nameField(page).fill('Maple Street');
  await button(page, 'Create Fold').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await nameField(page).fill('Drill');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Add a photo.', 'Tick at least one Fold.']);
  await choosePhoto(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Tick at least one Fold.']);
  expect(await itemsOf(ada)).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(nameField(page)).toHaveValue('Drill');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(title(page)).toHaveText('Hello, Ada');
});

test('a failed upload keeps the form, markup stays text, and photos end up upright', async ({
  newPerson,
}) => {
  const name = '12" saw & <b>case</b>';
  const ada = await newPerson('Ada');
  const { page } = ada;
  const street = await foldOf(ada, 'Maple Street');
  let uploads = 0;
  await page.route('**/media', (route) => (++uploads <= 4 ? route.abort() : route.continue()));

  await ada.open('/items/new');
  const sideways48Megapixels = picture(6000, 8000).withMetadata({ orientation: 6 }).jpeg();
  await choosePhoto(page, await sideways48Megapixels.toBuffer());
  await nameField(page).fill(name);
  await checkbox(page, 'Maple Street').click();
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('The photo didn’t upload.', { timeout: 20_000 });
  expect([uploads, await itemsOf(ada)]).toEqual([4, []]);
  // The form shows the very file that it sends.
  const kept = page.locator('img[src^="blob:"]').last();
  await expect(kept).toHaveJSProperty('naturalWidth', limits.photoEdge);

  await button(page, 'Save').click();
  await expect(toast(page)).toContainText(`${name} is listed.`);
  await ada.open(`/folds/${street.id}`);
  await tile(page, name).click();
  await expectWholePhoto(page, [1600, 1200]);
  await button(page, 'Edit').click();
  await expect(nameField(page)).toHaveValue(name);

  await choosePhoto(page, await photos.sidewaysHeic(), 'IMG_0001.HEIC');
  await expect(page.getByText('Photo added.')).toBeVisible();
  await button(page, 'Save').click();
  await expectWholePhoto(page, [96, 64]);
});

test('the grid pages as it scrolls, and can keep to what is available', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const { page } = ada;
  const { fold, item, lendTo } = await drillAmong(ada, ben);
  await lendTo(ben);
  for (let number = 1; number <= limits.pageSize; number++) {
    const body = { name: `Thing ${number}`, photoPath: item.photoPath, foldIds: [fold.id] };
    await ada.call('createItem', { body });
  }
  // As in a browser that is too busy ever to be idle.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));

  await ada.open(`/folds/${fold.id}`);
  await tile(page, `Thing ${limits.pageSize}`).hover();
  const drill = button(page, /^Drill, Due back .+, On loan/);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await drill.count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 30_000 });

  await page.getByRole('searchbox').fill('drill');
  await expect(button(page, /^Thing/)).toHaveCount(0);
  await expect(drill).toBeVisible();
  await page.getByRole('radio', { name: 'Available now' }).click();
  await expect(page.getByText('Nothing available now is called “drill”.')).toBeVisible();
});

test('each warning names a request that the app has yet to hear of', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben, cy] = await Promise.all([newPerson('Ada'), newAccount('Ben'), newAccount('Cy')]);
  const { page } = ada;
  const { item, ask } = await drillAmong(ada, ben, cy);
  await foldOf(ada, 'Book club');
  const question = page.getByRole('dialog');
  // Without alerts, only asking the server can bring the news.
  await page.route(/\/alerts/, (route) => route.abort());
  await ada.open(`/items/${item.id}`);
  await expect(page.getByText('Nobody has asked to borrow it yet.')).toBeVisible();

  const loan = await ask(ben);
  for (const row of [/^Archive/, 'Delete']) {
    await button(page, row).click();
    await expect(question).toContainText('Ben’s request will be cancelled.');
    await button(page, 'Cancel').click();
  }

  await button(page, 'Edit').click();
  await checkbox(page, 'Book club').click();
  await checkbox(page, 'Maple Street').click();
  await ask(cy);
  await button(page, 'Save').click();
  await expect(question).toContainText('Requests from Ben and Cy will be cancelled.');
  await button(page, 'Save anyway').click();
  await expect(title(page)).toHaveText('Your item');
  expect((await ben.call('getLoan', on(loan))).state).toBe('cancelled');
});

test('an item is shared on joining a Fold, archived, restored and deleted', async ({
  newPerson,
  newAccount,
}) => {
  const ada = await newPerson('Ada');
  const { page } = ada;
  await itemIn(ada, 'Drill', await foldOf(ada, 'Maple Street'));
  const ben = await newAccount('Ben');
  const { code } = await ben.call('createInvite', on(await foldOf(ben, 'Book club')));

  await ada.open(`/join#${code}`);
  await button(page, 'Join Fold').click();
  await expect(checkbox(page, 'Drill')).not.toBeChecked();
  await checkbox(page, 'Drill').check();
  await button(page, 'Share 1 item').click();
  await expect(tile(page, 'Drill')).toBeVisible();

  async function choose(option) {
    await button(page, 'Options for Drill').click();
    await button(page, option).click();
  }
  await ada.open('/items');
  await expect(page.getByText('Book club and Maple Street')).toBeVisible();
  await choose(/^Archive/);
  await expect(page.getByText('Nothing listed yet')).toBeVisible();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await choose(/^Restore/);
  await expect(page.getByText('Nothing archived')).toBeVisible();
  await page.getByRole('radio', { name: 'Listed' }).click();
  await choose('Delete');
  await page.getByLabel('Delete Drill?').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Nothing listed yet')).toBeVisible();
  expect(await itemsOf(ada)).toEqual([]);
});
