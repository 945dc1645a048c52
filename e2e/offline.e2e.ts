import { expect, test, testEachLaunch } from './support';
import { button, fillTicket } from './support/ticket';

const rules = { armed: true, dailyLossLimit: '500', autoProtectBufferPct: '10' };

test('check 10: offline, the ticket is disabled and the stale banner is shown', async ({
  page,
  context,
  world,
}) => {
  await world.trader({ rules });
  await world.open('/trade');
  await expect(button(page, /^Buy [\d.]+$/)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByTestId('stale-banner')).toContainText(/stale data from \d+ s ago/);
  const ticket = await fillTicket(page);
  await expect(ticket.getByText('The ticket is disabled while offline')).toBeVisible();
  await expect(button(ticket, 'Buy 0.01 EURUSD')).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByTestId('stale-banner')).toBeHidden();
  await expect(button(ticket, 'Buy 0.01 EURUSD')).toBeEnabled();
});

testEachLaunch(
  'the server closes while the phone is offline, and the app catches up',
  async ({ page, context, world }) => {
    await world.trader({ rules });
    await world.order();
    await world.open();
    await expect(page.getByTestId('left-today')).toHaveText('$450.00');

    await context.setOffline(true);
    await expect(page.getByRole('heading', { name: 'Status unknown' })).toBeVisible();
    await world.quote('1.09549');
    expect((await world.brokerView()).positions).toEqual([]);

    await context.setOffline(false);
    await expect(page.getByRole('dialog', { name: 'While you were away' })).toBeVisible();
    await expect(page.getByTestId('left-today')).toHaveText('$0.00');
    await expect(page.getByTestId('equity')).toHaveText('$9,549.00');
  },
);

test('opened with no server in reach, the app shows the last figures as stale', async ({ page, world }) => {
  await world.trader({ rules });
  await world.open();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('remainingDD');

  await world.silenceServer();
  await page.reload();
  await expect(page.getByTestId('stale-banner')).toBeVisible();
  await expect(page.getByTestId('left-today')).toHaveText('$450.00');
});
