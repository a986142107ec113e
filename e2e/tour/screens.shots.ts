import { setTextSize, settle, test } from '.';

const windows = {
  '320': { width: 320, height: 568, text: 100 },
  '390': { width: 390, height: 844, text: 100 },
  desktop: { width: 1280, height: 800, text: 100 },
  'large-text': { width: 390, height: 844, text: 200 },
};

/** How much taller the window must be for the front layer to need no scrolling. */
function hiddenHeight() {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const scrollers = [...front.querySelectorAll('html, div')].filter(
    (element) => element.localName === 'html' || getComputedStyle(element).overflowY === 'auto'
  );
  return Math.max(0, ...scrollers.map((each) => each.scrollHeight - each.clientHeight));
}

for (const [folder, { width, height, text }] of Object.entries(windows)) {
  test.describe(folder, () => {
    test.use({ viewport: { width, height } });

    test('every stop of the tour', async ({ tour }) => {
      await tour.walk(async (page, name) => {
        await setTextSize(page, text);
        await settle(page);
        await page.setViewportSize({ width, height: height + (await page.evaluate(hiddenHeight)) });
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await settle(page);
          const file = name.replace(/\W+/g, '-');
          await page.screenshot({ path: `screenshots/${folder}-${colorScheme}/${file}.png` });
        }
        await page.setViewportSize({ width, height });
      });
    });
  });
}
