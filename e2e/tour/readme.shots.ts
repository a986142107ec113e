import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { buildStreet } from '../../server/demo/street';
import { PASSWORD } from '../../server/test/remote';
import { button, signIn, test } from '../support';

import { settle } from '.';

const phone = { width: 390, height: 844 };
const [scale, gap, bezel, corner] = [1.25, 28, 7, 28];

test.use({ viewport: phone, deviceScaleFactor: 2 });

/** The screens side by side, each in a phone's outline, on nothing so that any page suits them. */
function strip(screens: Buffer[]) {
  const step = phone.width + 2 * bezel + gap;
  const box = (margin: number) =>
    `x="${-margin}" y="${-margin}" rx="${corner + margin}"
     width="${phone.width + 2 * margin}" height="${phone.height + 2 * margin}"`;
  const phones = screens.map(
    (screen, index) => `<g transform="translate(${bezel + index * step} ${bezel})">
      <rect ${box(bezel)} fill="#334155"/>
      <image ${box(0)} clip-path="url(#glass)" href="data:image/png;base64,${screen.toString('base64')}"/>
    </g>`
  );
  const [width, height] = [screens.length * step - gap, phone.height + 2 * bezel];
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <clipPath id="glass"><rect ${box(0)}/></clipPath>${phones.join('')}</svg>`;
  return sharp(Buffer.from(drawing), { density: 72 * scale });
}

async function shoot(page: Page) {
  await page.mouse.move(0, 0);
  await settle(page);
  return page.screenshot();
}

test('the picture in the README', async ({ server, newVisitor }) => {
  const [username] = await buildStreet(server.url);
  const page = await newVisitor();
  await signIn(page, { username, password: PASSWORD });
  const home = await shoot(page);

  await button(page, /^Maple Street/).click();
  const fold = await shoot(page);

  await button(page, /tent/).click();
  const item = await shoot(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/app/loans?tab=borrowing');
  await button(page, /ladder/).click();
  const loan = await shoot(page);

  await strip([home, fold, item, loan])
    .png({ palette: true, effort: 10 })
    .toFile('docs/screens.png');
});
