import { doubleTap, EURUSD, expect, test, testEachLaunch } from './support';
import { button, field, fillTicket } from './support/ticket';

const RULES = { armed: true, dailyLossLimit: '500', riskPerTradePct: '3' };
const PENDING = { type: 'pend', orderType: 'limit', symbol: 'EURUSD', side: 'buy', volume: '0.1' };

testEachLaunch('a stop is tightened freely and widened only within the rules', async ({ page, world }) => {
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
  await expect(sheet.getByText('Not changed · Risk per trade')).toBeVisible();
  expect(Number((await world.brokerView()).positions[0].sl)).toBe(1.098);

  await button(sheet, 'Stop to entry price').tap();
  await field(sheet, 'Take-profit').fill('1,105');
  await button(sheet, 'Save').tap();
  await expect(page.getByRole('group', { name: 'Buy 1.00 EURUSD' })).toContainText(
    'SL 1.10000 · set by youTP 1.10500',
  );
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
  await doubleTap(button(page, 'Close 0.25 lots'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Buy 0.75 EURUSD' })).toBeVisible();

  await world.atBroker({ type: 'open', symbol: 'EURUSD', side: 'sell', volume: '0.1' });
  await expect(page.getByRole('group', { name: 'Sell 0.10 EURUSD' })).toContainText('No stop-loss');
  await world.atBroker({ ...PENDING, price: '1.09000' });
  await doubleTap(button(page, 'Close all'));
  await button(page.getByRole('dialog'), 'Dismiss').tap();
  expect((await world.brokerView()).positions).toHaveLength(2);

  await button(page, 'Close all').tap();
  await button(page, 'Close 2 positions, cancel 1 order').tap();
  await expect(page.getByText('Nothing is open')).toBeVisible();
  expect(await world.brokerView()).toMatchObject({ positions: [], orders: [] });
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
  await expect(page.getByText('Nothing was open when last seen')).toBeVisible();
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
  await expect(sheet.getByText('Not changed · Risk per trade')).toBeVisible();
  await field(sheet, 'Entry price').fill('1.0940');
  await button(sheet, 'Save').tap();
  await expect(page.getByRole('group', { name: 'Buy limit 1.00 EURUSD' })).toContainText('1.09400');

  await button(page, 'Cancel order').tap();
  await expect(page.getByText('Nothing is open')).toBeVisible();
  expect((await world.brokerView()).orders).toEqual([]);
});

test('a double tap cancels one pending order, not the one that takes its place', async ({ page, world }) => {
  await world.trader();
  for (const price of ['1.09000', '1.08000', '1.07000']) await world.atBroker({ ...PENDING, price });
  await world.open('/trade');
  await doubleTap(button(page, 'Cancel order').first(), 250);
  await expect(button(page, 'Cancel order')).toHaveCount(2);
  await button(page, 'Edit').first().tap();
  expect((await world.brokerView()).orders).toHaveLength(2);
});

test('a missing stop counts down, and one tap sets the stop that the guard would', async ({
  page,
  world,
}) => {
  await world.trader({ rules: { dailyLossLimit: '500', autoProtectBufferPct: '10', protectiveStops: true } });
  const open = { type: 'open', symbol: 'EURUSD', side: 'buy', volume: '1' };
  const { id } = await world.atBroker(open);
  await world.open('/trade');
  const position = page.getByRole('group', { name: 'Buy 1.00 EURUSD' });
  await expect(position).toContainText(/The guard sets a stop in 00:[23]\d/);
  await button(position, 'Set the stop at 1.09550').tap();
  await expect(position).toContainText('SL 1.09550 · set by you');

  await world.atBroker({ type: 'modify', id, sl: null });
  await expect(position).toContainText('No stop-loss');
  await world.setClock('2026-03-04T10:00:20.000Z');
  await world.quote('1.10000');
  await world.setClock('2026-03-04T10:00:31.000Z');
  await expect(position).toContainText('SL 1.09550 · set by the guard');
});

test('a tap on a position shows its own chart, and its sheet says when it closes', async ({
  page,
  world,
}) => {
  const gbp = { ...EURUSD, name: 'GBPUSD', baseCurrency: 'GBP', bid: '1.27000', ask: '1.27000' };
  await world.trader({ broker: { symbols: [EURUSD, gbp] } });
  await world.order({ symbol: 'GBPUSD', sl: '1.26800' });
  await world.quote('1.27010', 'GBPUSD');
  await world.open('/trade');
  await page.getByRole('group', { name: 'Buy 1.00 GBPUSD' }).getByText('GBPUSD').tap();
  const sheet = page.getByRole('dialog', { name: 'Position' });
  await expect(sheet.getByRole('img', { name: /chart/ })).toHaveAccessibleName(
    'GBPUSD chart, Buy 1.00 @ 1.27000, SL 1.26800',
  );
  await world.quote('1.26800', 'GBPUSD');
  await expect(sheet.getByText('This position has closed')).toBeVisible();
});

test('a close inside a news blackout is warned of first, and passes', async ({ page, world }) => {
  await world.trader({ rules: { armed: true, newsBlackoutMinutes: 15 } });
  await world.order();
  await world.request('POST', '/sandbox/news', {
    events: [{ currency: 'USD', title: 'CPI', impact: 'high', at: '2026-03-04T10:05:00.000Z' }],
  });
  await world.open('/trade');
  await button(page, 'Close').tap();
  await expect(page.getByRole('dialog').getByText(/inside the news blackout for CPI/)).toBeVisible();
  await button(page, 'Close 1.00 lots').tap();
  await expect(page.getByText('Nothing is open. Trades')).toBeVisible();
});

test('with the link down a close says that it did not arrive, and the chart returns with the link', async ({
  page,
  world,
}) => {
  await world.trader();
  await world.quote('1.10000');
  await world.order();
  await world.atBroker({ type: 'link', up: false });
  await world.open('/trade');
  await button(page, 'Close').tap();
  await button(page, 'Close 1.00 lots').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('the link to your broker is down');
  await button(page, 'Dismiss').tap();
  await expect(page.getByText('Candles cannot be read').first()).toBeVisible();

  await world.atBroker({ type: 'link', up: true });
  await expect(page.getByRole('img', { name: 'EURUSD chart' })).toBeVisible();
});
