import { BROKER, doubleTap, EMAIL, expect, PASSWORD, test } from './support';

test('alerts and the reset timezone are saved', async ({ page, world }) => {
  await world.trader();
  await world.open('/settings');
  await page.getByRole('switch', { name: 'E-mail alerts' }).tap();
  await page.getByRole('button', { name: /Time zone/ }).tap();
  await page.getByLabel('Search').fill('new york');
  await page.getByRole('button', { name: 'America/New York' }).tap();
  await expect(page.getByRole('dialog', { name: 'Check this change' })).toContainText(
    'Thu 00:00 → Thu 05:00',
  );
  await page.getByRole('button', { name: 'Save the change' }).tap();
  await expect(page.getByRole('button', { name: /Time zone.*America\/New York/ })).toBeVisible();

  expect(await world.request('GET', '/me')).toMatchObject({
    notifyByEmail: false,
    resetTimezone: 'America/New_York',
  });
  expect((await world.account()).resetsAt).toBe('2026-03-05T05:00:00.000Z');
});

test('a broker account is removed from Settings', async ({ page, world }) => {
  await world.trader();
  await world.open('/settings');
  const row = page.getByRole('button', { name: `MT5 ${BROKER.login} No limits set` });
  await row.tap();
  await page.getByRole('button', { name: /^Remove/ }).tap();
  await page.getByRole('button', { name: 'Remove', exact: true }).tap();
  await expect(page.getByRole('button', { name: 'Add an account' })).toBeVisible();
  await expect(row).toHaveCount(0);
});

test('signing out ends the session and clears the phone', async ({ page, world }) => {
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  const personal = new RegExp([EMAIL, BROKER.login, 'session-token'].join('|'));
  await world.trader();
  await world.open('/settings');
  await expect.poll(stored).toContain(EMAIL);

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
  await expect.poll(stored).not.toMatch(personal);
  await expect(() => expect(world.request('GET', '/me')).rejects.toThrow('401')).toPass();
});

test('deleting the account needs the password', async ({ page, world }) => {
  await world.trader();
  await world.open('/settings');
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByLabel('Password', { exact: true }).fill('not my password');
  await page.getByRole('button', { name: 'Delete everything' }).tap();
  await expect(page.getByRole('alert')).toContainText('password');
  expect((await world.account()).status).toBe('connected');

  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Delete everything' }).tap();
  await expect(page.getByRole('button', { name: 'Watch demo' })).toBeVisible();
  await expect(world.request('POST', '/auth/login', { email: EMAIL, password: PASSWORD })).rejects.toThrow(
    '403',
  );
});

test('signing out offline reaches the server later, even after a relaunch', async ({
  page,
  context,
  world,
}) => {
  await world.trader();
  await world.open('/settings');
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await context.setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
  await page.goto('about:blank');
  await world.request('GET', '/me');

  await context.setOffline(false);
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(world.token);
  await expect(world.request('GET', '/me')).rejects.toThrow('401');
});

test('the second tap of two neither answers a question nor shuts a sheet', async ({ page, world }) => {
  await world.trader();
  await world.open('/settings');
  await doubleTap(page.getByRole('button', { name: 'Sign out' }));
  await page.getByRole('dialog', { name: 'Sign out?' }).getByRole('button', { name: 'Cancel' }).tap();

  await doubleTap(page.getByRole('button', { name: /Time zone/ }));
  await page.getByRole('button', { name: 'Dismiss' }).tap();
  expect((await world.request('GET', '/me')).resetTimezone).toBe('UTC');

  await doubleTap(page.getByRole('switch', { name: 'Hide amounts' }));
  await expect(page.getByRole('switch', { name: 'Hide amounts' })).toBeChecked();
});

test('a dark theme and hidden amounts outlast a relaunch, and cover the server’s sentences', async ({
  page,
  world,
}) => {
  await world.trader({ rules: { armed: true, dailyLossLimit: '500' } });
  await world.order({ volume: '5', sl: '1.09000' });
  await world.open('/settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await page.getByRole('switch', { name: 'Hide amounts' }).tap();

  for (const path of ['/', '/activity']) {
    await page.goto(path);
    await expect(page.getByText('••••').first()).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/\$\d/);
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(18, 18, 20)');
  }
});
