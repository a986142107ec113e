import { expect, type Page } from '@playwright/test';

/** Long enough for the app's next poll for alerts. */
export const byNextPoll = { timeout: 30_000 };

/** Waits for the sentence at the top of a loan, which may have to arrive by itself. */
export const expectStanding = (page: Page, sentence: string | RegExp) =>
  expect(page.getByRole('heading', { name: sentence })).toBeVisible(byNextPoll);
