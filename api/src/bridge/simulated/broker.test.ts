import { tradesFromDeals } from '@risk-guardian/core/market';
import { HOUR_MS, sum } from '@risk-guardian/core/values';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ManualClock } from '../../time/manual-clock';
import { marketBuy } from '../testing/market-buy';
import { Broker } from './broker';

function open(terms = {}, now = '2027-01-12T10:00:00Z') {
  const clock = new ManualClock(Date.parse(now));
  const account = new Broker(clock).openAccount({
    login: '1',
    password: 'a',
    investorPassword: 'b',
    ...terms,
  });
  const order = (fields = {}, parts = undefined) => account.execute(marketBuy(fields), parts);
  const price = (bid, symbol = 'EURUSD', ask = bid) => account.market.setPrices([{ symbol, bid, ask }]);
  const trades = () => tradesFromDeals(account.dealsFrom(0));
  return { clock, account, order, price, trades };
}

test('a trade pays the spread at once and its commission on entry', () => {
  const { account, order } = open();
  order({ volume: '2' });
  expect(account.positions()).toMatchObject([
    { openPrice: '1.10003', currentPrice: '1.10000', profit: '-6' },
  ]);
  expect([account.record.balance, account.equity(), account.margin()]).toEqual(['99990', '99984', '2200.06']);
});

test('profit in yen and pounds is turned into dollars', () => {
  const { account, order, price } = open();
  price('159', 'USDJPY');
  order({ symbol: 'USDJPY' });
  price('160', 'USDJPY');
  price('0.87', 'EURGBP');
  order({ symbol: 'EURGBP', side: 'sell' });
  price('0.86', 'EURGBP');
  expect(account.positions().map(({ profit }) => profit)).toEqual(['625', '1270']);
});

test('orders, stops and targets fill at the quote that reaches them, and never at zero', () => {
  const { account, order, price, trades } = open();
  order({ orderType: 'limit', price: '1.09', sl: '1.08' });
  order({ orderType: 'stop', side: 'sell', price: '1.085', tp: '1.075' });
  price('0');
  price('1.08995', 'EURUSD', '1.09001');
  expect(account.positions()).toEqual([]);
  for (const bid of ['1.089', '1.085', '1.07']) price(bid);
  expect(trades()).toMatchObject([
    { openPrice: '1.089', closePrice: '1.07', profit: '-1900' },
    { openPrice: '1.085', closePrice: '1.07', profit: '1500' },
  ]);
});

test('a netting account adds, reduces and reverses', () => {
  const { account, order, price, trades } = open({ isNetting: true });
  for (const [bid, side, volume] of [
    ['1.1', 'buy', '1'],
    ['1.13', 'buy', '2'],
    ['1.14', 'sell', '1'],
    ['1.11', 'sell', '5'],
  ]) {
    price(bid);
    order({ side, volume });
  }
  expect(account.positions()).toMatchObject([{ side: 'sell', volume: '3', openPrice: '1.11' }]);
  expect(trades()).toMatchObject([
    { volume: '3', openPrice: '1.12', profit: '0' },
    { volume: '3', closeAt: null },
  ]);
});

test('swap is charged each night, three times on Wednesday, and booked at the close', async () => {
  const { clock, account, order, price } = open();
  order();
  await clock.advanceBy(48 * HOUR_MS);
  price('1.10003');
  expect(account.positions()).toMatchObject([{ costs: '-26', profit: '-26' }]);
  account.execute({ type: 'close', positionId: account.positions()[0].id, volume: '0.25' });
  expect([account.record.balance, account.equity()]).toEqual(['99988.5', '99969']);
});

test('margin limits the size, and the broker stops out below half of it', () => {
  const { account, order, price } = open({ deposit: '1500' });
  expect(order({ volume: '2' })).toEqual({ status: 'refused', reason: 'noMoney' });
  order();
  price('1.0906');
  expect(account.positions()).toHaveLength(1);
  price('1.0905');
  expect(account.positions()).toEqual([]);
});

test('at the weekend only crypto trades', () => {
  const { order } = open({}, '2027-01-16T12:00:00Z');
  expect(order()).toEqual({ status: 'refused', reason: 'marketClosed' });
  expect(order({ symbol: 'BTCUSD' }).status).toBe('done');
});

test.each([
  [{ symbol: 'NOPE' }, 'unknownSymbol'],
  [{ volume: '0.015' }, 'invalidVolume'],
  [{ sl: '1.09995' }, 'invalidStops'],
  [{ tp: '1.200001' }, 'invalidStops'],
  [{ orderType: 'limit', price: '1.2' }, 'invalidPrice'],
])('%o is refused', (fields, reason) => {
  expect(open().order(fields)).toEqual({ status: 'refused', reason });
});

test('whatever is traded, the trades add up to the balance and match the open positions', () => {
  const step = fc.record({
    side: fc.constantFrom('buy', 'sell'),
    lots: fc.integer({ min: 1, max: 4 }),
    isClose: fc.boolean(),
    pips: fc.nat(50),
  });
  const terms = fc.constantFrom(
    {},
    { isNetting: true },
    { platform: 'MT4' },
    { platform: 'MT4', booksRemainders: false },
  );
  fc.assert(
    fc.property(terms, fc.array(step, { maxLength: 25 }), (kind, steps) => {
      const { account, order, price, trades } = open(kind);
      for (const { side, lots, isClose, pips } of steps) {
        price((1.1 + pips / 10_000).toFixed(4));
        const held = account.positions().at(pips % 2 ? 0 : -1);
        if (isClose && held) account.execute({ type: 'close', positionId: held.id, volume: `0.${lots}` });
        else order({ side, volume: `0.${lots * 2}` }, [`0.${lots}`, `0.${lots}`]);
      }
      expect(
        sum(trades().map(({ net }) => net))
          .plus(100_000)
          .toFixed(),
      ).toBe(account.record.balance);
      expect(trades().filter(({ closeAt }) => closeAt === null)).toHaveLength(account.positions().length);
    }),
    { seed: 1, numRuns: 150 },
  );
});
