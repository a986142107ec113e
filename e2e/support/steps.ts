import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { newLogin, type Login } from './accounts';
import { makePhoto } from './photos';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** The title of the screen in front. */
export const title = (page: Page) => page.getByRole('heading', { level: 1 });

export const toast = (page: Page) => page.locator('#toasts');

export const openTab = (page: Page, name: 'Home' | 'Loans' | 'Items' | 'Settings') =>
  page.getByRole('tab', { name }).click();

/** A double tap whose second half lands just as the button called `next` takes the first's place. */
export async function tapThrough(first: Locator, next: string) {
  const page = first.page();
  const second = page.waitForFunction((label) => {
    const found = [...document.querySelectorAll('button')].find((b) => b.textContent === label);
    if (!found || found.ariaBusy === 'true') return false;
    found.click();
    return true;
  }, next);
  await Promise.all([second, first.click()]);
}

async function completeServerPage(page: Page, action: string, { username, password }: Login) {
  await button(page, action).click();
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, action).click();
  await expect(page).toHaveTitle(/^(?!Sign in|Create account).+ · Folds$/);
}

/** From the Sign in screen, through the server's page and back into the app. */
export const signIn = (page: Page, login: Login) => completeServerPage(page, 'Sign in', login);

/** From the Sign in screen as far as Profile setup. */
export async function createAccount(page: Page): Promise<Login> {
  const login = newLogin();
  await completeServerPage(page, 'Create account', login);
  await expect(title(page)).toHaveText('Set up your profile');
  return login;
}

/** From the Sign in screen to the end of Profile setup. */
export async function signUp(page: Page, name: string): Promise<Login> {
  const login = await createAccount(page);
  await page.getByLabel('Your name').fill(name);
  await button(page, 'Continue').click();
  await expect(button(page, 'Continue')).toBeHidden();
  return login;
}

/** Taps "Choose photo" and picks a file, which is a generated JPEG unless one is given. */
export async function choosePhoto(page: Page, buffer?: Buffer, name = 'photo.jpg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles({ name, mimeType: '', buffer: buffer ?? (await makePhoto()) });
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

/** If FOLDS_SHOTS_DIR is set, saves NAME-light.png and NAME-dark.png there, for looking at. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.FOLDS_SHOTS_DIR;
  if (!folder) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    await page.screenshot({ path: path.join(folder, `${name}-${colorScheme}.png`) });
  }
}
