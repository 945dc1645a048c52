import { expect, test, testEachLaunch } from './support';

test('check 11: without an entitlement, Journal opens the Paywall', async ({ page, world }) => {
  await world.signUp({ entitled: false });
  await world.open('/settings');
  await expect(page.getByText('Not active')).toBeVisible();

  await page.getByRole('tab', { name: 'Journal' }).tap();
  await expect(page).toHaveURL('/paywall');
  await expect(page.getByRole('radio', { name: /Monthly/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();

  await page.getByRole('button', { name: 'Watch demo' }).tap();
  await expect(page.getByText('The guard is armed')).toBeVisible();
  await page.goto('/discipline');
  await expect(page).toHaveURL('/paywall');
});

test('Restore finds nothing, and the trial then opens the app', async ({ page, world }) => {
  await world.signUp({ entitled: false });
  await world.open();
  await page.getByRole('button', { name: 'Restore purchases' }).tap();
  await expect(page.getByText('No active subscription was found')).toBeVisible();

  await page.getByRole('radio', { name: /Monthly/ }).tap();
  await page.getByRole('button', { name: 'Start free trial' }).tap();
  await expect(page).toHaveURL('/connect');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: 'Connect account' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('Monthly plan')).toBeVisible();
  await expect(page.getByText('Free trial until 11 Mar 2026')).toBeVisible();
});

testEachLaunch(
  'a trader whose trial has ended can close a position, and is told when the guard has left',
  async ({ page, world }) => {
    await world.trader({ rules: { armed: true, dailyLossLimit: '2000' } });
    await world.order({ volume: '0.1' });
    await world.open('/settings');
    await page.getByRole('button', { name: /End the trial now/ }).tap();
    await page.getByRole('button', { name: 'End now' }).tap();
    await expect(page.getByText('The guard leaves each account at')).toBeVisible();
    await expect(page.getByRole('heading', { name: /^Open on / })).toBeVisible();

    await page.getByRole('button', { name: 'Close', exact: true }).tap();
    await page.getByRole('button', { name: 'Close 0.10 lots' }).tap();
    await expect.poll(async () => (await world.account()).positions).toEqual([]);

    await world.setClock('2026-03-05T10:00:00.000Z');
    await expect(page.getByText('Your accounts are not protected.')).toBeVisible();
    const accounts = page.getByRole('heading', { name: 'Your accounts' }).locator('..');
    await expect(accounts.getByText('Not protected', { exact: true })).toBeVisible();
    await expect(page.getByText(/link is down/)).toBeHidden();
  },
);
