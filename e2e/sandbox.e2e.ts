import { expect, test } from './support';
import { button } from './support/ticket';

test('a newcomer trades as in MetaTrader, and sees auto-protect close it', async ({ page, world }) => {
  await world.trader({ rules: { dailyLossLimit: '500', autoProtectBufferPct: '10' } });
  await world.open('/');
  await button(page, /^Try the guard/).tap();
  await button(page, 'Buy').tap();
  await button(page, 'Lose about $226').tap();
  await expect(page.getByText('-$226.00')).toBeVisible();
  await button(page, 'Move it to auto-protect').tap();
  await expect(page.getByText('Nothing is open at the broker')).toBeVisible();
  const { balance } = await world.brokerView();
  expect(Number(balance)).toBeGreaterThan(9500);
  expect(Number(balance)).toBeLessThanOrEqual(9550);
  await button(page, 'Go on with a new account').tap();
  await expect(page).toHaveURL('/connect');
});

test('with the link cut, the stop at the broker still closes the trade', async ({ page, world }) => {
  await world.trader({ rules: { dailyLossLimit: '500', autoProtectBufferPct: '10', protectiveStops: true } });
  await world.open('/sandbox');
  await button(page, 'Sell').tap();
  await button(page, 'Set the stop at 1.10450').tap();
  await button(page, 'Cut the link').tap();
  await expect(page.getByText('Not protected', { exact: true })).toBeVisible();

  await world.relaunch();
  await button(page, 'Move it to the stop').tap();
  await expect(page.getByText('Nothing is open at the broker')).toBeVisible();
  expect(Number((await world.brokerView()).balance)).toBeGreaterThan(9500);
  await button(page, 'Restore the link').tap();
  await expect.poll(async () => (await world.account()).isLive).toBe(true);
});
