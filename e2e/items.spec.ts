import { button, choosePhoto, expect, test, title, toast } from './support';

const on = ({ id }) => ({ params: { id } });
const tile = (page, name) => page.getByRole('button', { name: `${name}, Available` });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const nameField = (page) => page.getByRole('textbox', { name: 'Name', exact: true });
const itemsOf = async (person) => (await person.call('listMyItems')).data;

async function foldOf(admin, name, ...members) {
  const fold = await admin.call('createFold', { body: { name, kind: 'neighbors' } });
  const { code } = await admin.call('createInvite', on(fold));
  for (const member of members) await member.call('joinFold', { body: { code } });
  return fold;
}

async function itemIn(owner, name, ...folds) {
  const photoPath = await owner.uploadPhoto(name);
  return owner.call('createItem', {
    body: { name, photoPath, foldIds: folds.map(({ id }) => id) },
  });
}

test('check 3: an item listed in one Fold is absent for someone in another', async ({
  newPerson,
}) => {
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

test('check 4: an item without a photo or a Fold is not saved', async ({ newPerson }) => {
  const ada = await newPerson('Ada');
  const { page } = ada;
  await foldOf(ada, 'Maple Street');
  await ada.open('/items/new');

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
});

test('a failed upload keeps the form, and a name like markup stays text', async ({ newPerson }) => {
  const name = '12" saw & <b>case</b>';
  const ada = await newPerson('Ada');
  const { page } = ada;
  const street = await foldOf(ada, 'Maple Street');
  let uploads = 0;
  await page.route('**/media', (route) => (++uploads <= 4 ? route.abort() : route.continue()));

  await ada.open('/items/new');
  await choosePhoto(page);
  await nameField(page).fill(name);
  await checkbox(page, 'Maple Street').click();
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('The photo didn’t upload.', { timeout: 20_000 });
  expect([uploads, await itemsOf(ada)]).toEqual([4, []]);

  await button(page, 'Save').click();
  await expect(toast(page)).toContainText(`${name} is listed.`);
  await ada.open(`/folds/${street.id}`);
  await tile(page, name).click();
  await button(page, 'Edit').click();
  await expect(nameField(page)).toHaveValue(name);
});

test('the owner is told whose request unticking cancels', async ({ newPerson, newAccount }) => {
  const [ada, ben] = [await newPerson('Ada'), await newAccount('Ben')];
  const { page } = ada;
  const street = await foldOf(ada, 'Maple Street', ben);
  const drill = await itemIn(ada, 'Drill', street, await foldOf(ada, 'Book club'));
  const dates = { fromDate: '2099-01-01', untilDate: '2099-01-02' };
  const loan = await ben.call('requestLoan', {
    body: { itemId: drill.id, foldId: street.id, ...dates },
  });

  await ada.open('/items');
  await expect(page.getByText('1 request')).toBeVisible();
  await page.getByText('Book club and Maple Street').click();
  await button(page, 'Edit').click();
  await checkbox(page, 'Maple Street').click();
  await expect(page.getByText('Ben’s request will be cancelled.')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(title(page)).toHaveText('Your item');
  expect((await ben.call('getLoan', on(loan))).state).toBe('cancelled');
});

test('an item is shared with a new Fold, archived, restored and deleted', async ({ newPerson }) => {
  const ada = await newPerson('Ada');
  const { page } = ada;
  await itemIn(ada, 'Drill', await foldOf(ada, 'Maple Street'));
  const club = await foldOf(ada, 'Book club');

  await ada.open(`/folds/${club.id}/share`);
  await checkbox(page, 'Drill').check();
  await button(page, 'Share 1 item').click();
  await expect(tile(page, 'Drill')).toBeVisible();

  async function choose(option) {
    await button(page, 'Options for Drill').click();
    await button(page, option).click();
  }
  await ada.open('/items');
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
