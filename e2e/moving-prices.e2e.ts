import { expect, test } from '@playwright/test';

import { startServer } from './support/server';
import { button, fillTicket } from './support/ticket';

const ORDERS = 10;
/** To play a recorded file instead of the sandbox's own prices: TRG_SANDBOX_REPLAY=EURUSD=ticks.csv */
const { TRG_SANDBOX_REPLAY } = process.env;
/** Crypto trades at the weekend too. */
const SYMBOL = TRG_SANDBOX_REPLAY?.split('=')[0] ?? 'BTCUSD';
/** Near enough that every tick changes the largest size, and far enough not to be hit. */
const STOP_SHARE = TRG_SANDBOX_REPLAY ? 0.0015 : 0.01;
/** A real network's delay, in which the price moves on. */
const TRAVEL_MS = 600;

test('after a relaunch, on moving prices, each oversized order is refused once and placed by one tap', async ({
  page,
}, info) => {
  test.slow();
  const server = await startServer({ TRG_DATA_DIR: info.outputPath('data'), TRG_SANDBOX_REPLAY });
  const tab = (name: string) => page.getByRole('tab', { name });
  const lookAtLists = async (rows: number) => {
    await tab('Journal').tap();
    if (rows === 0) await expect(page.getByText('No closed trades yet')).toBeVisible();
    else await expect(page.getByText(`${rows} trades`).first()).toBeVisible();
    await tab('Dashboard').tap();
    await button(page, 'Activity').tap();
    await button(page, 'Back').waitFor();
    await expect(button(page, /^Order blocked/)).toHaveCount(rows);
    await button(page, 'Back').tap();
  };

  try {
    const trader = await server.signUp();
    const account = `/accounts/${await trader.connectTo(await trader.ok('POST', '/simulated-accounts', {}))}`;
    // Ten trades in a few minutes would otherwise earn a cool-off.
    const rules = { armed: true, riskPerTradePct: '0.25', dailyLossLimit: '5000', coolOffs: false };
    await trader.ok('PATCH', `${account}/rules`, rules);
    await page.setViewportSize({ width: 390, height: 1400 });
    await page.goto(`${server.url}/healthz`);
    await page.evaluate((token) => localStorage.setItem('risk-guardian\\session-token', token), trader.token);
    await page.goto(server.url);
    await lookAtLists(0);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('/events');
    await page.reload();

    await page.route('**/orders', (route) => page.waitForTimeout(TRAVEL_MS).then(() => route.continue()));
    await tab('Trade').tap();
    await button(page, /^Symbol/).tap();
    await button(page, new RegExp(`^${SYMBOL}`))
      .last()
      .tap();
    for (let placed = 1; placed <= ORDERS; placed++) {
      const { quote, symbol } = await trader.ok('GET', `${account}/order-context?symbol=${SYMBOL}`);
      const stop = (Number(quote.bid) * (1 - STOP_SHARE)).toFixed(symbol.digits);
      const ticket = await fillTicket(page, { 'Stop-loss': stop, Volume: '5' });
      await button(ticket, `Buy 5.00 ${SYMBOL}`).tap();
      await button(ticket, /^Buy [\d.]+ lots instead$/).tap();
      await expect(ticket).toBeHidden();
      await expect(page.getByRole('group', { name: /^Buy [\d.]+ \w+$/ })).toHaveCount(1);
      await trader.ok('POST', `${account}/positions/close`, {});
      await expect(page.getByText('Nothing is open')).toBeVisible();
    }

    const { events } = await trader.ok('GET', `${account}/events?kind=blocked`);
    expect(events.map(({ reason }) => reason)).toEqual(Array(ORDERS).fill('risk'));
    await lookAtLists(ORDERS);
  } finally {
    await server.stop();
  }
});
