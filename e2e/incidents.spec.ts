import { button, choosePhoto, expect, makePhoto, tapThrough, test, title } from './support';
import { drillAmong, on } from './support/lending';

const shown = (page, words: string) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

const report = { type: 'damaged', description: 'The chuck is bent.', proposal: 'repair' } as const;

test('an incident that both accept shows agreed, then closed', async ({ newPerson }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const loan = await (await drillAmong(ada, ben)).lendTo(ben);

  await ben.open(`/loans/${loan.id}`);
  await button(ben.page, /^Open incident/).click();
  await expect(title(ben.page)).toHaveText('Open an incident');
  await button(ben.page, 'Open incident').click();
  await expect(shown(ben.page, 'Say what happened.')).toBeVisible();

  await ben.page.getByRole('radio', { name: 'Damaged' }).click();
  await ben.page.getByLabel('What happened?').fill(report.description);
  await choosePhoto(ben.page);
  await choosePhoto(ben.page, await makePhoto('chuck', 600, 800));
  await expect(shown(ben.page, 'Check what you propose.')).toBeInViewport();
  await ben.page.getByRole('radio', { name: 'Repair' }).click();
  await button(ben.page, 'Open incident').click();
  await expect(title(ben.page)).toHaveText('Damaged: Drill');

  await ada.open(`/loans/${loan.id}`);
  await expect(ada.page.getByText('This loan has an open incident.')).toBeVisible();
  await button(ada.page, 'See the incident').click();
  await button(ada.page, 'See photo 2').click();
  await expect(ada.page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
  await button(ada.page, 'Close').click();
  await ada.page.getByLabel('Add a comment').fill('The shop on the corner mends them.');
  await button(ada.page, 'Send comment').click();
  await expect(ada.page.getByLabel('Add a comment')).toBeEmpty();
  await button(ada.page, 'Accept proposal').click();

  await expect(shown(ben.page, 'Ada accepted')).toBeVisible();
  await expect(shown(ben.page, 'The shop on the corner mends them.')).toBeVisible();
  await tapThrough(button(ben.page, 'Accept proposal'), 'Close now');
  for (const { page } of [ben, ada]) await expect(shown(page, 'Agreed')).toBeVisible();

  await button(ada.page, 'Close now').click();
  for (const { page } of [ada, ben]) await expect(shown(page, 'Closed')).toBeVisible();
  await expect(ben.page.getByLabel('Add a comment')).toBeHidden();
  const alerts = async () =>
    (await ben.call('listNotifications')).data.filter(
      ({ incidentId, readAt }) => incidentId && !readAt
    );
  await expect.poll(alerts, 'Watching it happen has read its alerts').toEqual([]);
});

test('a new proposal resets both accepts', async ({ newPerson, newAccount }) => {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newAccount('Ben')]);
  const loan = await (await drillAmong(ada, ben)).lendTo(ben);
  const incident = await ben.call('openIncident', { ...on(loan), body: report });
  await ben.call('acceptResolution', { ...on(incident), body: { proposalVersion: 1 } });
  const { page } = ada;

  await ada.open();
  await button(page, /Incident/).click();
  await button(page, 'Accept proposal').click();
  await expect(shown(page, 'Agreed')).toBeVisible();

  await button(page, 'Propose something else').click();
  await page.getByRole('radio', { name: 'Replace' }).click();
  await button(page, 'Send proposal').click();

  await expect(page.getByRole('heading', { name: 'Replace' })).toBeVisible();
  for (const words of ['Open', 'You: not yet', 'Ben: not yet']) {
    await expect(shown(page, words)).toBeVisible();
  }
});
