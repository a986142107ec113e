import type { Locator, Page } from '@playwright/test';

import { button, expect, test, title } from './support';

/** Presses Tab until `control` has the focus. Every stop on the way must be in view and outlined. */
async function tabTo(page: Page, control: Locator) {
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    const stop = await control.evaluate((wanted) => {
      const focused = document.activeElement!;
      const { x, y, width, height } = focused.getBoundingClientRect();
      const inFront = focused.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      const outlined = getComputedStyle(focused).outlineStyle !== 'none';
      const seen = focused === document.body || (inFront && outlined);
      return { seen, name: focused.ariaLabel ?? focused.textContent, reached: focused === wanted };
    });
    expect(stop.seen, `The focus shows on “${stop.name}”`).toBe(true);
    if (stop.reached) return;
  }
  throw new Error(`Tab never reached ${control}`);
}

test('the app works by keyboard alone', async ({ newPerson }) => {
  const ada = await newPerson('Ada');
  await ada.call('createFold', { body: { name: 'Maple Street', kind: 'neighbors' } });
  const { page } = ada;
  const use = async (control: Locator, key: 'Enter' | 'Space') => {
    await tabTo(page, control);
    await page.keyboard.press(key);
  };
  await ada.open();

  await test.step('a sheet and a dialog hold the focus, and give it back', async () => {
    await use(button(page, 'New Fold'), 'Enter');
    await expect(button(page, 'Close')).toBeFocused();
    await expect(button(page, 'Create Fold')).toBeInViewport({ ratio: 1 });
    await tabTo(page, button(page, 'Close'));
    const family = page.getByRole('radio', { name: 'Family' });
    await use(family, 'Space');
    await expect(family).toBeChecked();
    await tabTo(page, page.getByLabel('Name', { exact: true }));
    await page.keyboard.type('The Okafors');

    await page.keyboard.press('Escape');
    await expect(button(page, 'Keep editing')).toBeFocused();
    await use(button(page, 'Discard'), 'Space');
    await expect(button(page, 'New Fold')).toBeFocused();
  });

  await test.step('a new screen takes the focus, and Back returns it', async () => {
    await use(button(page, /^Maple Street/), 'Enter');
    await expect(title(page)).toHaveText('Maple Street');
    await expect(title(page)).toBeFocused();
    await use(button(page, 'Back'), 'Space');
    await expect(button(page, /^Maple Street/)).toBeFocused();
  });

  await test.step('tabs and switches answer, and the tab beneath is out of reach', async () => {
    await use(page.getByRole('tab', { name: 'Settings' }), 'Enter');
    const returns = page.getByRole('switch', { name: /^Returns/ });
    await use(returns, 'Space');
    await expect(returns).not.toBeChecked();
  });
});
