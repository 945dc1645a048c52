import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sessionsShape } from '../testing/provider-shapes';
import { toAccountState, toPendingOrder, toPosition, toQuote } from './account';
import { toDeal } from './deals';
import { toSymbolSpec, tradingHours, utcOffsetMinutes } from './symbols';
import { toProviderTrade, toTradeOutcome } from './trades';
import { decimalOf, ourClientId, providerClientId } from './values';

const time = '2027-01-12T10:00:00.000Z';

describe('numbers', () => {
  test.each([
    [0.1 + 0.2, '0.3'],
    [10234.559999999998, '10234.56'],
    [100005.1 - 100000, '5.1'],
    [1e-7, '0.0000001'],
    [-1e-15, '0'],
    [-0, '0'],
    [123456789012.34, '123456789012.34'],
    [1234567890123.45, '1234567890123.45'],
  ])('%d is %s', (value, text) => expect(decimalOf(value)).toBe(text));

  test('any price comes back as the broker wrote it', () => {
    const price = fc.tuple(fc.integer({ min: 1, max: 1e13 }), fc.integer({ min: 0, max: 8 }));
    const property = fc.property(price, ([digits, places]) => {
      const value = Number(`${digits}e-${places}`);
      expect(decimalOf(value)).toMatch(/^\d+(\.\d+)?$/);
      expect(Number(decimalOf(value))).toBe(value);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([NaN, undefined, null])('%s is refused', (value) =>
    expect(() => decimalOf(value)).toThrow('number'),
  );
});

describe('trading hours', () => {
  const week = Object.fromEntries(
    ['MONDAY', 'TUESDAY', 'WEDNESDAY', 'THURSDAY', 'FRIDAY'].map((day) => [
      day,
      [{ from: '00:00:00.000', to: '23:59:59.999' }],
    ]),
  );

  test('Monday to Friday on a GMT+2 server is Sunday 22:00 to Friday 22:00 UTC', () => {
    expect(utcOffsetMinutes({ time, brokerTime: '2027-01-12 12:00:00.412' })).toBe(120);
    expect(tradingHours(week, 120)).toEqual([
      { from: 0, to: 4 * 1440 + 22 * 60 },
      { from: 6 * 1440 + 22 * 60, to: 7 * 1440 },
    ]);
  });

  test('times written with dots are read, west of UTC too', () => {
    const sessions = { SUNDAY: [{ from: '18.30.00.000', to: '24.00.00.000' }] };
    expect(tradingHours(sessions, -300)).toEqual([
      { from: 0, to: 300 },
      { from: 6 * 1440 + 23 * 60 + 30, to: 7 * 1440 },
    ]);
  });

  test('any hours survive the trip to any broker clock and back', () => {
    const edges = fc.uniqueArray(fc.integer({ min: 1, max: 10_079 }), { minLength: 2, maxLength: 12 });
    const property = fc.property(edges, fc.integer({ min: -48, max: 56 }), (minutes, quarters) => {
      const sorted = minutes.sort((first, second) => first - second);
      const hours = sorted.flatMap((to, index) => (index % 2 ? [{ from: sorted[index - 1], to }] : []));
      expect(tradingHours(sessionsShape(hours, quarters * 15), quarters * 15)).toEqual(hours);
    });
    fc.assert(property, { seed: 1 });
  });

  test('with no known offset there are no hours, and a tick size of 0 is one point', () => {
    const sizes = { contractSize: 1, minVolume: 1, maxVolume: 1, volumeStep: 1 };
    const symbol = {
      symbol: 'US30.cash',
      digits: 5,
      tickSize: 0,
      stopsLevel: 30,
      tradeSessions: week,
      ...sizes,
    };
    expect(toSymbolSpec(symbol, null)).toMatchObject({
      name: 'US30.cash',
      tradingHours: null,
      tickSize: '0.00001',
      minDistance: '0.0003',
    });
  });
});

describe('positions and orders', () => {
  const partlyClosed = {
    id: 46_214_692,
    type: 'POSITION_TYPE_SELL',
    symbol: 'EURUSD',
    time,
    volume: 0.6,
    openPrice: 1.1,
    stopLoss: 0,
    profit: -25,
    unrealizedProfit: -60.1,
    swap: -5,
    unrealizedSwap: -3.2,
    commission: -7,
    unrealizedCommission: -4.2,
  };

  test("a position's profit leaves out what the balance already has", () => {
    expect(toPosition(partlyClosed, false)).toMatchObject({
      id: '46214692',
      side: 'sell',
      sl: null,
      costs: '-3.2',
      profit: '-63.3',
    });
    expect(toPosition(partlyClosed, true)).toMatchObject({ costs: '-7.4', profit: '-67.5' });
  });

  test('a stop-limit order counts at its limit, and a market order being filled is not pending', () => {
    const order = { id: '1', symbol: 'EURUSD', time, volume: 1, currentVolume: 0.4, openPrice: 1.2 };
    expect(
      toPendingOrder({ ...order, type: 'ORDER_TYPE_BUY_STOP_LIMIT', stopLimitPrice: 1.19 }),
    ).toMatchObject({
      type: 'stop',
      price: '1.19',
      volume: '0.4',
    });
    expect(toPendingOrder({ ...order, type: 'ORDER_TYPE_BUY' })).toBeNull();
  });

  test('an account that may not trade is only monitored, and a price with no tick value is no quote', () => {
    const account = {
      platform: 'mt5',
      currency: 'USD',
      balance: 1,
      equity: 1,
      marginMode: 'ACCOUNT_MARGIN_MODE_EXCHANGE',
    };
    expect(toAccountState({ ...account, tradeAllowed: false })).toMatchObject({
      mode: 'monitor',
      isNetting: true,
    });
    expect(toQuote({ symbol: 'EURUSD', bid: 1, ask: 1, lossTickValue: 0, time: new Date(time) })).toBeNull();
  });
});

describe('deals', () => {
  const deal = { id: '77', type: 'DEAL_TYPE_SELL', time, brokerTime: '2027-01-12 12:00:00.000', profit: 1 };

  test.each([
    ['DEAL_TYPE_BALANCE', 'cash'],
    ['DEAL_TYPE_CREDIT', 'credit'],
    ['DEAL_TYPE_COMMISSION_DAILY', 'commission'],
    ['DEAL_TYPE_BUY_CANCELED', 'charge'],
  ])('%s is %s', (type, kind) => {
    expect(toDeal({ ...deal, type, entryType: 'DEAL_ENTRY_IN' }, false)).toMatchObject({
      kind,
      at: Date.parse(time),
    });
  });

  test('close-by is an exit, and in-out a reversal', () => {
    const entries = ['OUT_BY', 'INOUT'].map(
      (entry) => toDeal({ ...deal, entryType: `DEAL_ENTRY_${entry}` }, false).entry,
    );
    expect(entries).toEqual(['out', 'reverse']);
  });

  test.each([
    ['BALANCE', 'Dividend US30', 'charge'],
    ['BALANCE', 'Payout', 'cash'],
    ['BONUS', '', 'credit'],
    ['CORRECTION', '', 'adjustment'],
    ['INTEREST', '', 'charge'],
  ])('a %s deal that says "%s" is of the kind %s', (type, comment, kind) => {
    expect(toDeal({ ...deal, type: `DEAL_TYPE_${type}`, comment }, false).kind).toBe(kind);
  });

  test.each([
    [{ reason: 'DEAL_REASON_SL' }, 'stop'],
    [{ reason: 'DEAL_REASON_MOBILE' }, 'other'],
    [{ reason: 'DEAL_REASON_UNKNOWN' }, undefined],
    [{ reason: 'DEAL_REASON_CLIENT', brokerComment: 'RG_a_0[tp]' }, 'target'],
    [{ comment: 'so: 19.9%/99.1/497.2' }, 'stopOut'],
  ])('an exit with %j was closed by %s', (fields, closedBy) => {
    expect(toDeal({ ...deal, entryType: 'DEAL_ENTRY_OUT', ...fields }, true).closedBy).toBe(closedBy);
  });

  test("MT4's entry and exit get their own ids, and only its comments name an earlier ticket", () => {
    const remainder = { ...deal, entryType: 'DEAL_ENTRY_OUT', comment: 'from #76[sl]' };
    expect(toDeal(remainder, true)).toMatchObject({ id: '77-out', previousPositionId: '76' });
    expect(toDeal({ ...remainder, comment: 'to #78' }, true).previousPositionId).toBeNull();
    expect(toDeal(remainder, false)).toMatchObject({ id: '77', previousPositionId: null });
  });
});

describe('trades', () => {
  test("a client id survives the broker's stop-loss mark, and another program's is not ours", () => {
    const id = 'a1B2c3D4e5F6g7H8';
    expect(providerClientId(id).length).toBeLessThanOrEqual(26);
    expect(ourClientId(providerClientId(id).replace(/0$/, '[sl]'))).toBe(id);
    expect(ourClientId('TE_EURUSD_7hyINWqAl')).toBeNull();
  });

  test('a change names both stops', () => {
    const command = { type: 'modifyPosition', positionId: '1', sl: '1.09', tp: null };
    expect(toProviderTrade(command)).toMatchObject({ stopLoss: 1.09, takeProfit: 0 });
  });

  test.each([
    ['done', [0, 10008, 10009, 10010]],
    [
      'refused',
      [
        10004, 10006, 10013, 10019, 10022, 10024, 10026, 10027, 10029, 10030, -4, -6, -8, -9, 4753, 4754,
        10036,
      ],
    ],
    ['unknown', [1, 10025, -1, -7, 10011, 10012, 10028, 10031, 128, 99_999, undefined]],
  ])('codes that mean %s', (status, codes) => {
    for (const numericCode of codes) expect(toTradeOutcome({ numericCode }, 'close').status).toBe(status);
  });
});
