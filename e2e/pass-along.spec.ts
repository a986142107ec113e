import { button, expect, openTab, tapThrough, test, toast } from './support';
import { drillAmong, on } from './support/lending';

const heading = (page, name: string) => page.getByRole('heading', { name });

test('a tent that is passed along changes owner', async ({ newPerson, newAccount }) => {
  const [ada, ben, cy] = await Promise.all([newPerson('Ada'), newPerson('Ben'), newAccount('Cy')]);
  const { item, ask } = await drillAmong(ada, ben, cy);
  await ada.call('updateItem', { ...on(item), body: { name: 'Tent' } });
  const home = await ben.call('createFold', { body: { name: 'Our house', kind: 'household' } });

  await ada.open(`/items/${item.id}`);
  await button(ada.page, /^Pass along/).click();
  await ask(cy);
  await button(ada.page, 'Start passing along').click();
  await expect(ada.page.getByText('Cy’s request will be declined.')).toBeVisible();
  await button(ada.page, 'Pass it along').click();
  await expect(heading(ada.page, 'On offer in Maple Street')).toBeVisible();

  await cy.call('claimItem', on(item));
  await ben.open(`/items/${item.id}`);
  await tapThrough(button(ben.page, 'I’d like it'), 'I no longer want it');
  await expect(heading(ben.page, 'You’d like it')).toBeVisible();
  await expect(ben.page.getByText('Cy', { exact: true })).toBeHidden();

  await ada.open();
  await button(ada.page, /Tent/).click();
  await button(ada.page, 'Choose Ben').click();
  await button(ada.page, 'Confirm handoff').click();
  await button(ada.page, 'Yes, handed over').click();
  await expect(heading(ada.page, 'Waiting for Ben')).toBeVisible();
  expect((await ada.call('listNotifications')).data[0]).toMatchObject({
    kind: 'pass_claimed',
    readAt: expect.any(String),
  });

  await ben.open();
  await button(ben.page, /Tent/).click();
  await button(ben.page, 'Confirm handoff').click();
  await button(ben.page, 'I have it').click();
  await expect(ben.page.getByText('Tick at least one Fold.')).toBeVisible();
  await ben.page.getByRole('checkbox', { name: 'Our house' }).click();
  await button(ben.page, 'I have it').click();
  await expect(toast(ben.page)).toContainText('Tent is yours now.');

  await ben.open('/items');
  await expect(button(ben.page, /^Tent/)).toBeVisible();
  expect(await ben.call('getItem', on(item))).toMatchObject({
    ownerId: ben.id,
    foldIds: [home.id],
  });
  await ada.open();
  await openTab(ada.page, 'Items');
  await expect(heading(ada.page, 'Nothing listed yet')).toBeVisible();
});

test('either side can withdraw', async ({ newPerson }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const { item, fold } = await drillAmong(ada, ben);
  await ada.call('startPassAlong', { ...on(item), body: { foldId: fold.id } });
  await ben.call('claimItem', on(item));

  await ben.open(`/items/${item.id}`);
  await button(ben.page, 'I no longer want it').click();
  await expect(button(ben.page, 'I’d like it')).toBeVisible();

  await ada.open(`/items/${item.id}`);
  await button(ada.page, 'Withdraw the offer').click();
  await button(ada.page, 'End the offer').click();
  await expect(button(ada.page, /^Pass along/)).toBeEnabled();
});
