import type { Page } from '@playwright/test';

import { BROKER, doubleTap, expect, INVESTOR_PASSWORD, test, testEachLaunch } from './support';
import { button } from './support/ticket';

async function chooseFirm(page: Page, name: string) {
  await page.getByRole('button', { name: /^Firm: / }).tap();
  await button(page, name).tap();
}

async function connectWith(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(value);
  await button(page, 'Connect').tap();
}

test('check 1: a subscriber without an account sees an empty Dashboard with "Connect account"', async ({
  page,
  world,
}) => {
  await world.signUp();
  await world.open();
  await expect(page.getByRole('heading', { name: 'No account yet' })).toBeVisible();
  await button(page, 'Connect account').tap();
  await expect(page.getByText('Step 1 of 2: your firm')).toBeVisible();
});

test('a firm’s ban is acknowledged before any password, and each failure leads to its fix', async ({
  page,
  world,
}) => {
  await world.signUp();
  await world.openBrokerAccount();
  await world.open('/connect');

  await chooseFirm(page, 'FundingPips');
  await expect(page.getByText('FundingPips forbids hosted access')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('checkbox', { name: /I have read this rule/ }).tap();
  await button(page, 'Continue').tap();

  await connectWith(page, { Server: 'Sandbx', Login: 'abc', Password: 'wrong' });
  await expect(page.getByText('A login is the account’s number, in digits only')).toBeVisible();
  await connectWith(page, { Login: BROKER.login });

  await expect(page.getByRole('heading', { name: 'Did you mean' })).toBeVisible();
  await page.reload();
  await button(page, 'Sandbox').tap();
  await expect(page.getByLabel('Server')).toHaveValue('Sandbox');
  await connectWith(page, { Password: 'wrong' });

  await expect(page.getByRole('alert')).toContainText(/password/);
  await button(page, 'Check the details and retry').tap();
  // The socket says Connected before this answer says Deploying.
  await page.route(
    '**/accounts',
    async (route) => {
      const response = await route.fetch();
      await page.waitForTimeout(500);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await connectWith(page, { Password: BROKER.password });

  await expect(button(page, 'Choose your rules')).toBeVisible();
  const { accounts } = await world.request('GET', '/accounts');
  expect(accounts).toMatchObject([{ status: 'connected', firm: { name: 'FundingPips' } }]);
});

test('an investor password only monitors, until the master password is entered', async ({ page, world }) => {
  await world.trader({ password: INVESTOR_PASSWORD, rules: { dailyLossLimit: '500' } });
  await world.open();
  await expect(page.getByRole('heading', { name: 'Monitor only' })).toBeVisible();

  await button(page, 'Enter the master password').tap();
  await page.getByLabel('MetaTrader password').fill(INVESTOR_PASSWORD);
  await button(page, 'Save and reconnect').tap();
  await expect(page.getByText(/That is the investor password, or/)).toBeVisible();
  await button(page, 'Try again').tap();
  await page.getByLabel('MetaTrader password').fill(BROKER.password);
  await button(page, 'Save and reconnect').tap();
  await expect(page.getByText('Full', { exact: true })).toBeVisible();

  await button(page, 'Back').tap();
  await expect(page.getByRole('heading', { name: 'Protected', exact: true })).toBeVisible();
  await expect(page.getByTestId('left-today')).toHaveText('$475.00');
});

testEachLaunch('a typo in a new password leaves the account protected', async ({ page, world }) => {
  await world.trader({ rules: { dailyLossLimit: '500' } });
  await world.open('/connection');
  await button(page, 'Enter a new password').tap();
  await expect(page.getByText('Your current password still works')).toBeVisible();
  await page.getByLabel('MetaTrader password').fill('typo');
  await doubleTap(button(page, 'Replace password'));
  await expect(page.getByText('Your password was not changed')).toBeVisible();
  expect(await world.account()).toMatchObject({ status: 'connected', protection: 'protected' });
});

test('an account is renamed, and moved to a firm whose rule is acknowledged first', async ({
  page,
  world,
}) => {
  await world.trader();
  await world.open('/connection');
  await page.getByRole('button', { name: /^Name/ }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Swing');
  await button(page, 'Save').tap();
  await expect(page.getByRole('button', { name: 'Name Swing' })).toBeVisible();

  await page.getByRole('button', { name: /^Firm/ }).tap();
  await chooseFirm(page, 'FundingPips');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('checkbox', { name: /I have read this rule/ }).tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('button', { name: 'Firm FundingPips' })).toBeVisible();
  expect(await world.account()).toMatchObject({ name: 'Swing', firm: { name: 'FundingPips' } });
});

test('a second account is added, switched from and removed', async ({ page, world }) => {
  await world.trader();
  await world.open();
  const switcher = page.getByRole('button', { name: /^Switch account/ });

  await switcher.tap();
  await button(page, 'Connect another account').tap();
  await button(page, 'Use a simulated account').tap();
  await expect(button(page, 'Choose your rules')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByTestId('equity')).toHaveText('$100,000.00');

  await switcher.tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`MT5 ${BROKER.login}`) })
    .tap();
  await expect(page.getByTestId('equity')).toHaveText('$10,000.00');

  await page.getByRole('button', { name: /^Broker link/ }).tap();
  await button(page, 'Remove account').tap();
  await button(page, 'Remove').tap();
  await expect(page.getByTestId('equity')).toHaveText('$100,000.00');
  expect((await world.request('GET', '/accounts')).accounts).toHaveLength(1);
});
