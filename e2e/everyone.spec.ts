import { readdirSync, readFileSync } from 'node:fs';

import { expect } from './support';
import { setTextSize, settle, test } from './tour';
import { axeFaults, layoutFaults } from './tour/audit';

function screensInNavigators() {
  const folder = new URL('../mobile/src/app/', import.meta.url);
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.tsx'))
    .map((name) => readFileSync(new URL(name, folder), 'utf8'));
  const names = [...sources.join().matchAll(/\.Screen\s+name="(\w+)"/g)].map(([, name]) => name);
  return names.filter((name) => name !== 'Tabs');
}

test.use({ viewport: { width: 320, height: 568 } });

test('every screen and sheet is accessible and fits a small phone', async ({ tour }) => {
  test.setTimeout(300_000);
  expect(new Set(tour.screens), 'Each screen has a stop').toEqual(new Set(screensInNavigators()));

  const faults: string[] = [];
  await tour.walk(async (page, name) => {
    const note = (mode: string, found: string[]) =>
      faults.push(...found.map((fault) => `${name} (${mode}): ${fault}`));

    note('light', [...(await axeFaults(page)), ...(await layoutFaults(page))]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await settle(page);
    note('dark', await axeFaults(page, 'color-contrast'));
    await setTextSize(page, 200);
    note('large text', await layoutFaults(page));

    await setTextSize(page, 100);
    await page.emulateMedia({ colorScheme: 'light' });
  });
  expect(faults).toEqual([]);
});
