import { expect, test } from './support';
import { button, field, fillTicket } from './support/ticket';

const RULES = { armed: true, dailyLossLimit: '500', riskPerTradePct: '3' };

test('a stop is tightened freely and widened only within the rules', async ({ page, world }) => {
  await world.trader({ rules: RULES });
  await world.order({ sl: '1.09800' });
  await world.open('/trade');
  await expect(page.getByText('$9,800.00')).toBeVisible();
  await world.quote('1.10120');
  await expect(page.getByRole('group', { name: 'Buy 1.00 EURUSD' })).toContainText('+$120.00');

  await button(page, 'Move SL/TP').tap();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Stop-loss').fill('1.0950');
  await expect(sheet.getByText('Would be refused · Risk per trade')).toBeVisible();
  await button(sheet, 'Save').tap();
  await expect(sheet.getByText('Risk per trade', { exact: true })).toBeVisible();
  expect(Number((await world.brokerView()).positions[0].sl)).toBe(1.098);

  await button(sheet, 'Stop to entry price').tap();
  await field(sheet, 'Take-profit').fill('1,105');
  await button(sheet, 'Save').tap();
  await expect(page.getByRole('group', { name: 'Buy 1.00 EURUSD' })).toContainText('SL 1.10000TP 1.10500');
  await expect(page.getByText('$10,000.00')).toBeVisible();
});

test('part of a position is closed, then everything, a desktop trade included', async ({ page, world }) => {
  await world.trader({ rules: RULES });
  await world.order({ sl: '1.09800' });
  await world.open('/trade');

  await button(page, 'Close').tap();
  await field(page, 'Volume to close').fill('2');
  await expect(page.getByText('Only 1.00 lots are open.')).toBeVisible();
  await page.getByRole('checkbox', { name: '25%' }).tap();
  await button(page, 'Close 0.25 lots').dblclick({ delay: 60 });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Buy 0.75 EURUSD' })).toBeVisible();

  await world.atBroker({ type: 'open', symbol: 'EURUSD', side: 'sell', volume: '0.1' });
  await expect(page.getByRole('group', { name: 'Sell 0.10 EURUSD' })).toContainText('No stop-loss');
  await button(page, 'Close all').tap();
  await button(page.getByRole('dialog'), 'Cancel').tap();
  expect((await world.brokerView()).positions).toHaveLength(2);

  await button(page, 'Close all').tap();
  await button(page.getByRole('dialog'), 'Close all').tap();
  await expect(page.getByText('Nothing is open')).toBeVisible();
  expect((await world.brokerView()).positions).toEqual([]);
});

test('a partial close whose answer is lost is not made twice', async ({ page, world }) => {
  await world.trader();
  await world.order();
  await world.open('/trade');
  await page.route('**/close', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await button(page, 'Close').tap();
  await field(page, 'Volume to close').fill('0.5');
  await button(page, 'Close 0.50 lots').tap();
  await button(page, 'Ask again').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await world.brokerView()).positions.map(({ volume }) => Number(volume))).toEqual([0.5]);
});

test('a position is closed while the socket is down', async ({ page, world }) => {
  await world.trader();
  await world.order();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await world.open('/trade');
  await expect(page.getByTestId('stale-banner')).toBeVisible();

  await button(page, 'Close').tap();
  await button(page, 'Close 1.00 lots').tap();
  await expect(page.getByText('Nothing is open')).toBeVisible();
  expect((await world.brokerView()).positions).toEqual([]);
});

test('a pending order is placed, judged again when edited, and cancelled', async ({ page, world }) => {
  await world.trader({ rules: { ...RULES, dailyLossLimit: '400', maxTradesPerDay: 1 } });
  await world.open('/trade');
  const ticket = await fillTicket(page, { 'Stop-loss': '1.0930', Volume: '1' });
  await ticket.getByRole('radio', { name: 'Limit' }).tap();
  await field(ticket, 'Entry price').fill('1.0950');
  await button(ticket, 'Buy limit 1.00 EURUSD').tap();
  await expect(ticket).toBeHidden();

  await button(page, 'Edit').tap();
  const sheet = page.getByRole('dialog');
  const figures = sheet.getByRole('group', { name: 'Order figures' });
  await expect(figures).toContainText('$200.00');
  // With its old self counted as well, this would break the daily limit and the count of trades.
  await field(sheet, 'Entry price').fill('1.0960');
  await expect(figures).toContainText('$300.00');
  await expect(sheet.getByText('Within your rules.')).toBeVisible();
  await field(sheet, 'Entry price').fill('1.0990');
  await expect(sheet.getByText('Would be refused · Risk per trade')).toBeVisible();
  await button(sheet, 'Save').tap();
  await expect(sheet.getByText('Risk per trade', { exact: true })).toBeVisible();
  await field(sheet, 'Entry price').fill('1.0940');
  await button(sheet, 'Save').tap();
  await expect(page.getByRole('group', { name: 'Buy limit 1.00 EURUSD' })).toContainText('1.09400');

  await button(page, 'Cancel order').tap();
  await expect(page.getByText('Nothing is open')).toBeVisible();
  expect((await world.brokerView()).orders).toEqual([]);
});
