import { expect, test } from '@playwright/test';

import { EMAIL, PASSWORD } from './support';
import { startServer } from './support/server';
import { button, field, fillTicket } from './support/ticket';

// This one runs the sandbox as a new user gets it: a database on disk, the real clock and moving prices.
test('a new trader signs up, connects, arms, is refused, trades the largest size, and keeps it all over a restart', async ({
  page,
}, info) => {
  test.slow();
  const TRG_DATA_DIR = info.outputPath('data');
  let server = await startServer({ TRG_DATA_DIR });
  const tab = (name: string) => page.getByRole('tab', { name });
  const position = page.getByRole('group', { name: /^Buy [\d.]+ BTCUSD$/ });
  const profit = position.getByText(/^[+-]?\$[\d,.]+$/).first();

  try {
    await test.step('sign up and start the trial', async () => {
      await page.goto(server.url);
      await button(page, 'Sign up').tap();
      await field(page, 'E-mail').fill(EMAIL);
      await field(page, 'Password').fill(PASSWORD);
      await button(page, 'Create account').tap();
      await expect(page.getByText(/printed in the terminal/)).toBeVisible();
      await expect.poll(() => server.output).toMatch(/code is \d{6}/);
      await page.getByLabel('Code').fill(/code is (\d{6})/.exec(server.output)![1]);
      await button(page, 'Start free trial').tap();
    });

    await test.step('connect from the empty Dashboard', async () => {
      await expect(button(page, 'Use a simulated account')).toBeVisible();
      await button(page, 'Back').tap();
      await button(page, 'Connect account').tap();
      await button(page, 'Use a simulated account').tap();
    });

    await test.step('apply FTMO 100k and arm', async () => {
      await button(page, 'Choose your rules').tap();
      await button(page, /^FTMO/).tap();
      await expect(field(page, 'Account size')).toHaveValue('100000');
      await button(page, 'Apply preset').tap();
      await expect(page.getByText('$95,000.00', { exact: true })).toBeVisible();
      await button(page, 'They match: arm the guard').tap();
      await button(page, 'Back').tap();
      await expect(page.getByTestId('left-today')).toHaveText('$4,500.00');
      await expect(page.getByRole('switch', { name: 'Guard armed' })).toBeChecked();
    });

    await test.step('an oversized order is refused, and the largest size is placed', async () => {
      await tab('Trade').tap();
      // Crypto trades at the weekend too.
      await button(page, /^Symbol/).tap();
      await button(page, /^BTCUSD/).tap();
      const ticket = await fillTicket(page, { 'Stop-loss': '1000', Volume: '2' });
      await button(ticket, 'Buy 2.00 BTCUSD').tap();
      await expect(ticket.getByText('Order refused')).toBeVisible();
      await expect(ticket.getByRole('alert')).toContainText(/The largest size allowed is 0\.\d+ lots/);
      await button(ticket, /^Buy 0\.\d+ lots instead$/).tap();
      await expect(position).toBeVisible();
      await expect(profit).not.toHaveText(await profit.innerText());
    });

    await test.step('restart the server', async () => {
      await server.stop();
      await expect(page.getByTestId('stale-banner')).toBeVisible();
      server = await startServer({ TRG_DATA_DIR, TRG_PORT: new URL(server.url).port });
      await expect(page.getByTestId('stale-banner')).toBeHidden();
      await expect(profit).not.toHaveText(await profit.innerText());

      await page.evaluate(() => localStorage.removeItem('risk-guardian\\REACT_QUERY_OFFLINE_CACHE'));
      await page.reload();
      await expect(position).toBeVisible();
      await tab('Dashboard').tap();
      await expect(page.getByRole('heading', { name: 'Protected', exact: true })).toBeVisible();
      await expect(page.getByRole('switch', { name: 'Guard armed' })).toBeChecked();
      await expect(page.getByText('Floor $95,000.00')).toBeVisible();
      await button(page, 'Activity').tap();
      await expect(button(page, /^Order blocked/)).toBeVisible();
    });
  } finally {
    await server.stop();
  }
});
