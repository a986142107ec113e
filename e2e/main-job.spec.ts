import { button, choosePhoto, expect, openTab, signUp, test, title } from './support';
import { byNextPoll, expectStanding } from './support/standing';

async function createFold(page, name: string) {
  await button(page, 'Create a Fold').click();
  await page.getByRole('radio', { name: 'Neighbors' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page, 'Create Fold').click();
  await expect(title(page)).toHaveText(name);
}

test('two people lend a drill from sign-up to return, and it outlasts a restart', async ({
  newVisitor,
  server,
}) => {
  test.slow();
  const [ada, ben, cleo] = await Promise.all([newVisitor(), newVisitor(), newVisitor()]);
  await Promise.all([signUp(ada, 'Ada'), signUp(ben, 'Ben'), signUp(cleo, 'Cleo')]);
  await createFold(cleo, 'Oak Lane');

  const code = await test.step('Ada makes a Fold and an invite, and lists her drill', async () => {
    await createFold(ada, 'Maple Street');
    await button(ada, 'Invite').click();
    await button(ada, 'Create invite code').click();
    const shown = await ada.getByText(/^[A-Z\d]{4}\W[A-Z\d]{4}$/).innerText();
    await button(ada, 'Back').click();

    await button(ada, 'Add an item').click();
    await choosePhoto(ada);
    await ada.getByRole('textbox', { name: 'Name' }).fill('Drill');
    await ada.getByRole('checkbox', { name: /Maple Street/ }).click();
    await button(ada, 'Save').click();
    await expect(button(ada, /^Drill, Available/)).toBeVisible();
    await button(ada, 'Back').click();
    return shown;
  });

  const itemAddress = await test.step('Ben joins and asks for it', async () => {
    await button(ben, 'Join a Fold').click();
    await ben.getByRole('textbox', { name: 'Invite code' }).fill(code);
    await button(ben, 'Join Fold').click();
    await button(ben, /^Drill, Available/).click();
    await button(ben, 'Ask to borrow').click();
    const address = ben.url();
    await button(ben, 'Send request').click();
    await expectStanding(ben, 'You asked Ada for Drill.');
    return address;
  });

  await test.step('Ada accepts, and both confirm the handoff', async () => {
    await button(ada, /Drill.*Ben/).click(byNextPoll);
    await button(ada, 'Accept').click();
    await button(ada, 'Confirm handoff').click();
    await expectStanding(ben, 'Ada says you now have Drill.');
    await button(ben, 'Confirm handoff').click();
    await expectStanding(ada, /^Ben has Drill/);
  });

  await test.step('Ben brings it back, and Ada confirms', async () => {
    await button(ben, 'On its way back').click();
    await button(ada, 'Confirm return').click(byNextPoll);
    await expectStanding(ben, 'Drill is back with Ada.');
  });

  await test.step('after a restart it is all still there', async () => {
    await server.restart();
    // Without the browser's cache, only the server can be the source of what is shown.
    for (const page of [ada, ben]) {
      await page.addInitScript(() => localStorage.removeItem('folds.cache'));
    }
    await ada.goto('/app');
    await openTab(ada, 'Loans');
    await ada.getByRole('tab', { name: 'History' }).click();
    await expect(button(ada, /Drill.*To Ben.*Returned/)).toBeVisible();

    await ben.goto(itemAddress);
    await expect(button(ben, 'Ask to borrow')).toBeVisible();
    await expect(button(ben, 'See the whole photo').locator('img').last()).toHaveJSProperty(
      'naturalWidth',
      800
    );
  });

  await test.step('Cleo, in another Fold, cannot see the drill even by its address', async () => {
    await cleo.reload();
    await expect(button(cleo, /List something to lend/)).toBeVisible();
    await expect(button(cleo, /^Drill,/)).toHaveCount(0);
    await cleo.goto(itemAddress);
    await expect(cleo.getByText('Not here any more')).toBeVisible();
  });
});
