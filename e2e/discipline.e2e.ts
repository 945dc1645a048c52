import { readFile } from 'node:fs/promises';

import { BROKER, expect, test } from './support';

const PARTNER = 'partner@example.com';

test('a clean day starts the streak, and its certificate downloads as a picture', async ({ page, world }) => {
  await world.trader({ rules: { armed: true, dailyLossLimit: '500' } });
  await world.order({ sl: '1.09900', tp: '1.10100' });
  await world.quote('1.10100');
  await world.open();
  await page.getByRole('button', { name: /Discipline/ }).tap();
  await expect(page.getByRole('button', { name: '4 March: Clean so far' })).toBeVisible();
  await world.relaunch(() => world.setClock('2026-03-05T10:00:00Z'));
  await expect(page.getByRole('button', { name: '4 March: Clean', exact: true })).toBeVisible();
  await expect(page.getByLabel('Grade A')).toBeVisible();

  await page.getByRole('button', { name: 'Share certificate' }).tap();
  await expect(page.getByTestId('certificate')).toContainText('1 clean day');
  await expect(page.getByTestId('certificate')).not.toContainText(new RegExp(`[$@]|${BROKER.login}`));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share picture' }).tap(),
  ]);
  expect(download.suggestedFilename()).toBe('discipline-certificate-2026-03-05.png');
  const picture = await readFile(await download.path());
  expect(picture.toString('latin1', 1, 4)).toBe('PNG');
  expect(picture.length).toBeGreaterThan(5000);
});

test('a partner is invited, accepts on their page, and loses the link when removed', async ({
  page,
  context,
  world,
}) => {
  await world.trader();
  await world.open('/discipline');
  await page.getByLabel('Partner’s e-mail').fill(PARTNER);
  await page.getByRole('button', { name: 'Send invitation' }).tap();
  await expect(page.getByText('Check-ins start once they accept')).toBeVisible();

  const { messages } = await world.request('GET', `/sandbox/mail?to=${PARTNER}`);
  const theirs = await context.newPage();
  await theirs.goto(messages[0].text.match(/\/check-in\/[\w-]+/)[0]);
  await theirs.getByRole('button', { name: 'Accept' }).tap();
  await expect(theirs.getByRole('heading', { name: 'Discipline summary' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Remove partner' }).tap();
  await page.getByRole('button', { name: 'Remove', exact: true }).tap();
  await expect(page.getByLabel('Partner’s e-mail')).toBeEmpty();
  await theirs.reload();
  await expect(theirs.getByRole('heading', { name: 'This link does not work' })).toBeVisible();
});
