import { button, expect, test, title } from './support';

test('a new account’s Home says how to begin', async ({ newPerson }) => {
  const { page, open } = await newPerson('Ada');
  await open();
  await expect(title(page)).toHaveText('Hello, Ada');
  await expect(
    page.getByText('Create your first Fold or join one with an invite code.')
  ).toBeVisible();
  await expect(button(page, 'Create a Fold')).toBeVisible();
  await expect(button(page, 'Join a Fold')).toBeVisible();
});

test('Home leads to what waits, and its Folds open without the server', async ({
  newPerson,
  newAccount,
}) => {
  const [ada, ben] = [await newPerson('Ada'), await newAccount('Ben')];
  const { id } = await ada.call('createFold', {
    body: { name: 'Maple Street', kind: 'neighbors' },
  });
  await ben.call('joinFold', { body: await ada.call('createInvite', { params: { id } }) });
  const dates = { fromDate: '2099-05-01', untilDate: '2099-05-03' };
  const loanIds: string[] = [];
  for (const name of ['Ladder', 'Drill']) {
    const body = { name, photoPath: await ada.uploadPhoto(name), foldIds: [id] };
    const item = await ada.call('createItem', { body });
    const loan = await ben.call('requestLoan', { body: { itemId: item.id, foldId: id, ...dates } });
    loanIds.push(loan.id);
  }

  const { page } = ada;
  await ada.open();
  await expect(page.getByRole('heading', { name: 'Action needed (2)' })).toBeVisible();
  await button(page, /Drill.*Ben asks to borrow it/).click();
  await expect(page).toHaveURL(`/app/loans/${loanIds[1]}`);
  await button(page, 'Back').click();
  await button(page, /2\s*Waiting/).click();
  await expect(page.getByRole('tab', { name: 'Lending', selected: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.route('/folds/**', (route) => route.abort());
  await button(page, /Maple Street.*2 members · 2 items/).click();
  await expect(title(page)).toHaveText('Maple Street');
});
