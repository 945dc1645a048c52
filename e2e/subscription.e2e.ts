import { runCommand } from '../api/src/testing/server-process';
import { expect, test } from './support';
import { startServer } from './support/server';
import { World } from './support/world';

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

// Local billing never lapses, so this runs on a sandbox of its own, where the operator ends a grant.
test('a trader whose access lapses can still close a position', async ({ page }, testInfo) => {
  const settings = { TRG_DATA_DIR: testInfo.outputPath('data') };
  const sandbox = await startServer(settings);
  try {
    const world = new World(sandbox.url, page);
    const { email, token } = await sandbox.signUp({ entitled: false });
    world.token = token;
    await runCommand(['users', 'grant', email], settings);
    await expect.poll(async () => (await world.request('GET', '/me')).entitlementActive).toBe(true);
    const { platform, server, login, password } = await world.request('POST', '/simulated-accounts', {});
    world.accountId = (await world.request('POST', '/accounts', { platform, server, login, password })).id;
    await expect
      .poll(async () => (await world.order({ symbol: 'BTCUSD', volume: '0.1' })).result)
      .toBe('placed');
    await world.open('/journal');

    await runCommand(['users', 'revoke', email], settings);
    await expect(page.getByText('An account stays protected only until')).toBeVisible();
    await page.getByRole('button', { name: /^Close/ }).tap();
    await page.getByRole('button', { name: 'Close 0.10 lots' }).tap();
    await expect.poll(async () => (await world.account()).positions).toEqual([]);
  } finally {
    await sandbox.stop();
  }
});
