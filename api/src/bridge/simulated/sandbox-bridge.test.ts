import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { timeframe } from '@risk-guardian/core/market';
import { MINUTE_MS, big } from '@risk-guardian/core/values';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../testing/scratch-folder';
import { ManualClock, nextTurn } from '../../time/manual-clock';
import { marketBuy } from '../testing/market-buy';
import { RecordingListener } from '../testing/recording-listener';
import { openSandboxBridge } from './sandbox-bridge';

const MONDAY = Date.parse('2027-01-11T10:00:20Z');

async function start(dataDir, now, replay) {
  const clock = new ManualClock(now);
  const bridge = await openSandboxBridge(clock, { dataDir, replay });
  onTestFinished(() => bridge.close());
  const { market } = bridge.broker;
  const soon = async (work) => (await Promise.all([work, clock.advanceBy(1000)]))[0];
  return { clock, bridge, market, soon, bid: (symbol) => market.listing(symbol).quote.bid };
}

test('accounts, terminals and prices are there after a stop without warning', async () => {
  const dataDir = scratchFolder();
  const first = await start(dataDir, MONDAY);
  const credentials = { platform: 'MT5', server: 'Sandbox', login: '7', password: 'a' };
  const account = first.bridge.broker.openAccount({ ...credentials, investorPassword: 'b' });
  const { terminalId } = await first.soon(first.bridge.provision('t', credentials));
  await first.soon(first.bridge.deploy(terminalId));
  account.execute(marketBuy({ symbol: 'XAUUSD' }));

  const listener = new RecordingListener();
  (await start(dataDir, first.clock.now())).bridge.connect(terminalId, listener);
  await nextTurn();
  expect(listener.latest).toMatchObject({
    equity: account.equity(),
    positions: account.positions(),
    deals: account.dealsFrom(0),
  });
  expect(listener.latest.positions).toHaveLength(1);
});

test.each(timeframe.options)('%s candles skip the weekend and end at the price now', async (frame) => {
  const { clock, market, bid } = await start(scratchFolder(), MONDAY);
  await clock.advanceBy(2 * MINUTE_MS);
  const candles = market.candles('EURUSD', frame, clock.now() + 1, 1000);
  expect(new Set(candles.map(({ at }) => at)).size).toBe(1000);
  expect(candles.at(-1).close).toBe(bid('EURUSD'));
  expect(candles.filter(({ at }) => new Date(at).getUTCDay() === 6)).toEqual([]);
  expect(
    candles.filter(
      ({ open, high, low, close }) => +low > Math.min(open, close) || +high < Math.max(open, close),
    ),
  ).toEqual([]);
  expect(market.candles('EURUSD', frame, candles[500].at, 3)).toEqual(candles.slice(497, 500));
});

test('a recording plays at its own pace, skips long pauses, and goes on after a restart', async () => {
  const dataDir = scratchFolder();
  const file = join(dataDir, 'prices.csv');
  const rows = [
    '2013-02-01 00:00:00,91.1,91.2',
    '2013-02-01 00:00:10,92.1,92.2',
    '2013-02-04 00:00:00,93.1,93.2',
  ];
  writeFileSync(file, ['time,bid,ask', ...rows].join('\n'));
  const { clock, bid, market } = await start(dataDir, MONDAY, `usdjpy=${file}`);
  await clock.advanceBy(9500);
  expect(market.listing('USDJPY').quote).toMatchObject({ bid: '91.1', at: clock.now() });
  await clock.advanceBy(500);
  expect(bid('USDJPY')).toBe('92.1');
  expect((await start(dataDir, MONDAY + 70_000, `usdjpy=${file}`)).bid('USDJPY')).toBe('93.1');
  await expect(start(dataDir, MONDAY, `NOPE=${file}`)).rejects.toThrow('offers EURUSD');
  await expect(start(dataDir, MONDAY, file)).rejects.toThrow('SYMBOL=FILE');
});

test('a price moved for one account follows the market at that distance, for it alone and after a restart', async () => {
  const dataDir = scratchFolder();
  const first = await start(dataDir, MONDAY);
  const open = (login) => first.bridge.broker.openAccount({ login, password: 'a', investorPassword: 'b' });
  const [moved, other] = [open('1'), open('2')];
  const gap = ({ bid }, account) =>
    big(account.market.listing('EURUSD').quote.bid).minus(bid('EURUSD')).toFixed();
  const before = first.bid('EURUSD');
  moved.shiftPrice('EURUSD', '-0.003');
  moved.shiftPrice('EURUSD', '-0.001');
  await first.clock.advanceBy(MINUTE_MS);
  expect(first.bid('EURUSD')).not.toBe(before);
  expect([gap(first, moved), gap(first, other)]).toEqual(['-0.004', '0']);

  const second = await start(dataDir, first.clock.now());
  await second.clock.advanceBy(1000);
  expect(gap(second, second.bridge.broker.account('1'))).toBe('-0.004');
});
