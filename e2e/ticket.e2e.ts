import { doubleTap, EURUSD, expect, INVESTOR_PASSWORD, START, test, testEachLaunch } from './support';
import { button, chooseUnit, field, fillTicket } from './support/ticket';

const blocks = async (world) => {
  const { events } = await world.request('GET', `/accounts/${world.accountId}/events?kind=blocked`);
  return events.map(({ reason }) => reason);
};
const volumes = async (world) => (await world.brokerView()).positions.map(({ volume }) => Number(volume));
const ORDERS = '**/accounts/*/orders';

testEachLaunch(
  'check 2: an order too large for the room left is refused, with the largest size',
  async ({ page, world }) => {
    await world.trader({ rules: { armed: true, dailyLossLimit: '500' } });
    const { id } = await world.atBroker({ type: 'open', symbol: 'EURUSD', side: 'buy', volume: '1' });
    await world.quote('1.09550');
    await world.atBroker({ type: 'close', id });
    await world.setClock('2026-03-04T11:00:00.000Z');
    await world.open('/trade');

    const ticket = await fillTicket(page, { 'Stop-loss': '1.09350', Volume: '0.5' });
    await expect(ticket.getByText('Would be refused · Loss limit')).toBeVisible();
    expect(await blocks(world)).toEqual([]);

    await doubleTap(button(ticket, 'Buy 0.50 EURUSD'));
    await expect(ticket.getByText('Order refused')).toBeVisible();
    await expect(ticket.getByRole('alert')).toContainText('The largest size allowed is 0.25 lots');
    expect(await blocks(world)).toEqual(['drawdown']);
    expect(await volumes(world)).toEqual([]);

    await expect(ticket.getByText('Follows the price, and risks $50.00.')).toBeVisible();
    await doubleTap(button(ticket, 'Buy 0.25 lots instead'));
    await expect(page.getByRole('group', { name: 'Buy 0.25 EURUSD' })).toBeVisible();
    expect(await volumes(world)).toEqual([0.25]);
  },
);

test('check 3: a market order without a stop-loss is refused, and the plan for that is shown', async ({
  page,
  world,
}) => {
  await world.trader({ rules: { armed: true, requireSL: true } });
  await world.request('POST', '/plans', {
    trigger: 'stopLoss',
    action: 'Find the level that proves me wrong',
  });
  await world.open('/trade');

  const ticket = await fillTicket(page);
  await button(ticket, 'Buy 0.01 EURUSD').tap();
  await expect(ticket.getByText('Order refused')).toBeVisible();
  await expect(ticket.getByText('Stop-loss required')).toBeVisible();
  await expect(ticket.getByText('Find the level that proves me wrong')).toBeVisible();
  expect(await blocks(world)).toEqual(['stopLoss']);
});

test('check 4: a reward-to-risk of 1.5 is refused under a minimum of 2', async ({ page, world }) => {
  await world.trader({ rules: { armed: true, minRR: '2' } });
  await world.open('/trade');

  const ticket = await fillTicket(page, { 'Stop-loss': '1.0980', 'Take-profit': '1.1030' });
  await button(ticket, 'Buy 0.01 EURUSD').tap();
  await expect(ticket.getByText('Order refused')).toBeVisible();
  await expect(ticket.getByText('Reward-to-risk is 1.5; your minimum is 2.')).toBeVisible();
  expect(await blocks(world)).toEqual(['rr']);

  await button(ticket, 'Change the order').tap();
  await field(ticket, 'Take-profit').fill('1.1040');
  await expect(ticket.getByText('Within your rules.')).toBeVisible();
});

test('check 7: an order ten minutes before high-impact news is refused', async ({ page, world }) => {
  await world.trader({ rules: { armed: true, newsBlackoutMinutes: 15 } });
  const at = new Date(Date.parse(START) + 10 * 60_000).toISOString();
  await world.request('POST', '/sandbox/news', {
    events: [{ currency: 'USD', title: 'Non-Farm Payrolls', impact: 'high', at }],
  });
  await world.open('/trade');

  const ticket = await fillTicket(page);
  await button(ticket, 'Buy 0.01 EURUSD').tap();
  await expect(ticket.getByText('Order refused')).toBeVisible();
  await expect(ticket.getByRole('alert')).toContainText('Non-Farm Payrolls (USD)');
  await expect(ticket.getByText('Until Wed 4 Mar, 10:25')).toBeVisible();
  expect(await blocks(world)).toEqual(['news']);
});

test('check 9: after closing a loser, a new order is refused with a countdown', async ({ page, world }) => {
  await world.trader({ rules: { armed: true, cooldownMinutes: 30 } });
  await world.order();
  await world.quote('1.09900');
  await world.open('/trade');

  await button(page, 'Close').tap();
  await button(page, 'Close 1.00 lots').tap();
  await expect(page.getByText('Nothing is open')).toBeVisible();

  const ticket = await fillTicket(page);
  await button(ticket, 'Buy 0.01 EURUSD').tap();
  await expect(ticket.getByText('Order refused')).toBeVisible();
  await expect(ticket.getByText('You are in a cooldown after a losing trade.')).toBeVisible();
  await expect(ticket.getByRole('timer')).toHaveText(/^(30:00|29:\d\d)$/);
  expect(await blocks(world)).toEqual(['lockout']);
});

test('a last slot that only a pending order holds is refused without a countdown', async ({
  page,
  world,
}) => {
  await world.trader({ rules: { armed: true, maxTradesPerDay: 1 } });
  await world.order({ type: 'limit', price: '1.09' });
  await world.open('/trade');
  const ticket = await fillTicket(page);
  await button(ticket, 'Buy 0.01 EURUSD').tap();
  await expect(ticket.getByText('Order refused')).toBeVisible();
  await expect(ticket.getByRole('alert')).toContainText(/pending/i);
  await expect(ticket.getByRole('timer')).toHaveCount(0);
});

test('a decimal comma is a decimal point, and a double tap is one order', async ({ page, world }) => {
  await world.trader({ rules: { armed: true } });
  await world.open('/trade');

  const ticket = await fillTicket(page, { Volume: '1,000' });
  await expect(ticket.getByText('can be read two ways')).toBeVisible();
  await expect(button(ticket, 'Buy EURUSD')).toBeDisabled();

  await field(ticket, 'Volume').fill('1,5');
  await doubleTap(button(ticket, 'Buy 1.50 EURUSD'));
  await expect(ticket).toBeHidden();
  expect(await volumes(world)).toEqual([1.5]);
});

test('the size follows a risk or the slider, and the draft is drawn on the chart', async ({
  page,
  world,
}) => {
  await world.trader({ rules: { armed: true, dailyLossLimit: '500', autoProtectBufferPct: '10' } });
  await world.quote('1.10000');
  await world.open('/trade');

  const ticket = await fillTicket(page, { 'Stop-loss': '1.0980', 'Or size by risk': '0,5' });
  await expect(field(ticket, 'Volume')).toHaveValue('0.25');
  await world.quote('1.10050');
  await expect(field(ticket, 'Volume')).toHaveValue('0.20');

  await ticket.getByRole('slider').click();
  await expect(field(ticket, 'Or size by risk')).toHaveValue('');
  expect(Number(await field(ticket, 'Volume').inputValue())).toBeGreaterThan(2);

  await field(ticket, 'Volume').fill('1');
  await button(ticket, 'Dismiss').tap();
  await expect(ticket).toBeHidden();
  const chart = page.getByRole('img', { name: 'EURUSD chart' });
  await expect(chart).toHaveAccessibleName('EURUSD chart, Entry 1.10050, SL 1.09800, Auto-protect 1.09600');
  await button(page, 'Discard the draft').tap();
  await expect(chart).toHaveAccessibleName('EURUSD chart');
});

test('an answer that is lost is asked for again, and the order is not doubled', async ({ page, world }) => {
  await world.trader({ rules: { armed: true } });
  await world.open('/trade');
  const ids: string[] = [];
  let losesAnswers = true;
  await page.route(ORDERS, async (route) => {
    ids.push(route.request().postDataJSON().id);
    const response = await route.fetch();
    await (losesAnswers ? route.abort() : route.fulfill({ response }));
  });

  const ticket = await fillTicket(page, { Volume: '0.3' });
  await button(ticket, 'Buy 0.30 EURUSD').tap();
  await expect(ticket.getByText('No answer yet')).toBeVisible();

  await page.reload();
  losesAnswers = false;
  await button(page, 'Find out what happened').tap();
  await button(ticket, 'Ask again').tap();
  await expect(page.getByText('Order placed')).toBeVisible();
  expect(ids.length).toBeGreaterThan(1);
  expect(new Set(ids).size).toBe(1);
  expect(await volumes(world)).toEqual([0.3]);
});

test('a price that moves while the order travels costs no block', async ({ page, world }) => {
  await world.trader({ rules: { armed: true, riskPerTradePct: '1', minRR: '2' } });
  await world.open('/trade');
  const moves = ['1.10050', '1.10090'];
  await page.route(ORDERS, (route) => world.quote(moves.shift()).then(() => route.continue()));

  const ticket = await fillTicket(page, { 'Stop-loss': '1.0980', 'Take-profit': '1.11' });
  await ticket.getByRole('checkbox', { name: 'Largest' }).tap();
  await button(ticket, 'Buy 0.50 EURUSD').tap();
  await expect(page.getByText('Cut from 0.50 lots, as the price had moved.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Buy 0.40 EURUSD' })).toBeVisible();

  await fillTicket(page, { Volume: '0.5' });
  await chooseUnit(page, 'Stop-loss', 'Pips');
  await chooseUnit(page, 'Take-profit', 'Money');
  await field(ticket, 'Stop-loss').fill('20');
  await field(ticket, 'Take-profit').fill('200');
  await expect(ticket.getByText('1.09850 · -$100.00')).toBeVisible();
  await button(ticket, 'Buy 0.50 EURUSD').tap();
  await expect(page.getByRole('group', { name: 'Buy 0.50 EURUSD' })).toContainText(/SL 1.09890.*TP 1.10490/);
  expect(await blocks(world)).toEqual([]);
});

test('an order that never arrived is not sent two days later', async ({ page, world }) => {
  await world.trader({ rules: { armed: true } });
  await world.open('/trade');
  await page.route(ORDERS, (route) => route.abort());
  const ticket = await fillTicket(page, { Volume: '0.3' });
  await button(ticket, 'Buy 0.30 EURUSD').tap();
  await expect(ticket.getByText('No answer yet')).toBeVisible();

  await world.relaunch(async () => {
    await page.unroute(ORDERS);
    await world.setClock('2026-03-06T10:00:00.000Z');
    await world.quote('1.10000');
  });
  await button(page, 'Find out what happened').tap();
  await expect(ticket.getByText(/too old to be sent now/)).toBeVisible();
  await button(ticket, 'Ask again').tap();
  await expect(ticket.getByText('Too late to send')).toBeVisible();
  expect(await volumes(world)).toEqual([]);
});

test('the ticket is disabled in monitor mode', async ({ page, world }) => {
  await world.trader({ password: INVESTOR_PASSWORD });
  await world.open('/trade');
  const ticket = await fillTicket(page);
  await expect(ticket.getByText('The ticket is disabled in monitor mode')).toBeVisible();
  await expect(button(ticket, 'Buy 0.01 EURUSD')).toBeDisabled();
});

test('a symbol is found by search, remembered, and starts with a clean ticket', async ({ page, world }) => {
  const gbp = { ...EURUSD, name: 'GBPUSD.r', baseCurrency: 'GBP', bid: '1.27000', ask: '1.27000' };
  await world.trader({ broker: { symbols: [EURUSD, gbp] } });
  await world.open('/trade');
  const ticket = await fillTicket(page, { 'Stop-loss': '1.09', Volume: '3' });
  await button(ticket, 'Dismiss').tap();

  await button(page, 'Symbol: EURUSD').tap();
  await field(page, 'Search').fill('gbp/usd');
  await page.getByRole('button', { name: 'GBPUSD.r' }).tap();
  await fillTicket(page);
  await expect(field(ticket, 'Stop-loss')).toHaveValue('');
  await expect(button(ticket, 'Buy 0.01 GBPUSD.r')).toBeEnabled();

  await page.reload();
  await button(page, 'Symbol: GBPUSD.r').tap();
  await expect(page.getByText('Recent')).toBeVisible();
});

test('a chart that is dragged into the past stays there as new candles begin', async ({ page, world }) => {
  await world.trader();
  await world.quote('1.10000');
  await world.open('/trade');
  const hour = page.getByRole('img', { name: 'EURUSD chart' }).getByText('07:00');
  await expect(hour).toBeVisible();
  await expect(async () => {
    await page.mouse.move(100, 250);
    await page.mouse.down();
    await page.mouse.move(160, 250, { steps: 6 });
    await page.mouse.up();
    await expect(button(page, 'Back to now')).toBeVisible({ timeout: 3000 });
  }).toPass();
  const dragged = await hour.boundingBox();

  await world.setClock('2026-03-04T10:05:01.000Z');
  await world.quote('1.10020');
  await expect(button(page, 'Buy 1.10020')).toBeVisible();
  expect((await hour.boundingBox()).x).toBeCloseTo(dragged.x);
});
