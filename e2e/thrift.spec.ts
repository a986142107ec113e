import { button, expect, test } from './support';
import { scrollThroughFold } from './support/grid';
import { drillAmong, on } from './support/lending';
import { roundsOf, roundsOfLink } from './support/rounds';

test('screens ask for little, and all at once', async ({ newPerson, newAccount }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const { fold, item } = await drillAmong(ada, ben);
  const { page } = ada;

  await test.step('a long Fold pages to its end, with few tiles and small photos', async () => {
    const photoPath = await ben.uploadPhoto();
    // The last page is long enough that no view of its end reaches back into the one before.
    for (let number = 1; number <= 147; number++) {
      const body = { name: `Thing ${number}`, photoPath, foldIds: [fold.id] };
      await ben.call('createItem', { body });
    }
    const scrolled = await scrollThroughFold(page, fold.id, 'Thing 147', 'Drill');
    expect(scrolled).toMatchObject({ pages: 3, photoSizes: ['thumb'] });
    expect(scrolled.mostTiles).toBeLessThan(60);
  });

  await test.step('coming back to its end refreshes only the page in view', async () => {
    await button(page, /^Drill,/).click();
    await expect(page.getByText('Loan history')).toBeVisible();
    await ada.call('updateItem', { ...on(item), body: { name: 'Hammer drill' } });
    expect(await roundsOf(page, () => button(page, 'Back').click())).toHaveLength(1);
    await expect(button(page, /^Hammer drill,/)).toBeInViewport();
  });

  await test.step('a link to a screen that has several reads takes one round', async () => {
    const shown = () => page.getByRole('main').getByText('2 people').first().waitFor();
    expect(await roundsOfLink(page, `/items/${item.id}`, shown)).toHaveLength(1);
  });
});
