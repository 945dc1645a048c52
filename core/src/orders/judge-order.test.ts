import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS, big } from '../values';
import { autoProtectPrice, judgeOrder, judgeStops, volumeForRisk } from '.';
import { GBPUSD, NOW, sampleContext, sampleOrder } from './testing/sample-context';

const judge = (order, rules, fields) => judgeOrder(sampleOrder(order), sampleContext(rules, fields));
const lockout = (cause, minutes) => ({ cause, since: NOW, until: NOW + minutes * MINUTE_MS });
const release = (minutes) => ({
  currency: 'GBP',
  title: 'CPI',
  impact: 'high',
  at: NOW + minutes * MINUTE_MS,
});
const codes = ({ warnings }) => warnings.map(({ code }) => code);

test('the checks answer in order', () => {
  const rules = {
    newsBlackoutMinutes: 5,
    maxTradesPerDay: 2,
    requireSL: true,
    minRR: '3',
    riskPerTradePct: '1',
    dailyLossLimit: '120',
  };
  const fields = {
    lockouts: [lockout('cooldown', 5), lockout('green', 60)],
    sessionOpensAt: NOW + 1,
    news: [release(5)],
    slotsUsed: 2,
  };
  const order = { sl: null };
  const mends = [
    () => fields.lockouts.shift(),
    () => (fields.sessionOpensAt = null),
    () => (fields.news = []),
    () => (fields.slotsUsed = 1),
    () => fields.lockouts.shift(),
    () => (order.sl = '1.2475'),
    () => (order.tp = '1.2575'),
    () => (order.volume = '0.8'),
    () => (order.volume = '0.48'),
  ];
  const reasons = mends.map((mend) => {
    const { reason } = judge(order, rules, fields);
    mend();
    return reason;
  });
  expect(reasons).toEqual([
    'lockout',
    'session',
    'news',
    'maxTrades',
    'green',
    'stopLoss',
    'rr',
    'risk',
    'drawdown',
  ]);
  expect(judge(order, rules, fields)).toMatchObject({
    result: 'allowed',
    maxAllowedVolume: '0.48',
    rewardToRisk: '3',
    risk: { amount: '120', pct: '0.6' },
  });
});

test('a refusal gives its numbers and the largest size', () => {
  expect(judge({}, { dailyLossLimit: '600' }, { equity: '19530', commissionPerLot: '6' }).message).toBe(
    'This order risks $256.00 with commission; you have $130.00 of room left. The largest size allowed is 0.5 lots.',
  );
});

test('the lockout that ends last answers', () => {
  const verdict = judge(
    {},
    {},
    { lockouts: [lockout('cooldown', 5), lockout('coolOff', 30), lockout('maxTrades', 90)] },
  );
  expect(verdict).toMatchObject({ lockout: { cause: 'coolOff' }, until: NOW + 30 * MINUTE_MS });
});

test('blackouts that overlap end together', () => {
  expect(
    judge({}, { newsBlackoutMinutes: 10 }, { news: [release(-3), release(15), release(50)] }).until,
  ).toBe(NOW + 25 * MINUTE_MS);
});

test('a ratio just short of the minimum does not read as the minimum', () => {
  expect(judge({ tp: '1.25499' }, { minRR: '2' }).message).toContain('is 1.99;');
  expect(judge({ tp: '1.255' }, { minRR: '2' }).result).toBe('allowed');
});

test('a disarmed guard passes the order and still gives the largest size', () => {
  expect(judge({ volume: '9' }, { armed: false, riskPerTradePct: '1' })).toMatchObject({
    result: 'allowed',
    maxAllowedVolume: '0.8',
  });
});

test('an order without a stop passes with a warning, unless a rule needs one or no room is left', () => {
  expect(codes(judge({ sl: null }, { dailyLossLimit: '500' }))).toEqual(['noStop']);
  expect(judge({ sl: null }, { minRR: '1' }).reason).toBe('stopLoss');
  expect(judge({ sl: null }, { dailyLossLimit: '500' }, { equityAtStops: '19500' })).toMatchObject({
    reason: 'drawdown',
    maxAllowedVolume: null,
  });
});

test('a stop beyond the auto-protect line warns', () => {
  expect(codes(judge({}, { dailyLossLimit: '260' }))).toEqual(['autoProtectFirst']);
  expect(codes(judge({}, { dailyLossLimit: '260', autoProtect: false }))).toEqual([]);
});

test('inside the drawdown buffer there is no room', () => {
  const verdict = judge({ volume: '0.01' }, { maxDrawdown: '2000' }, { equity: '18100' });
  expect(verdict).toMatchObject({
    reason: 'drawdown',
    maxAllowedVolume: '0',
    message: expect.stringContaining('smaller buffer'),
  });
});

test.each([
  [{ volume: '0.005' }, 'smallest size'],
  [{ volume: '50.01' }, 'largest size'],
  [{ volume: '1.234' }, 'steps of 0.01'],
  [{ sl: '1.25' }, 'below the entry'],
  [{ side: 'sell' }, 'above the entry'],
  [{ tp: '1.249' }, 'above the entry'],
  [{ sl: '1.247555' }, 'not a price'],
  [{ sl: '1.2499' }, 'at least 0.0002 below'],
  [{ type: 'limit' }, 'needs a price'],
  [{ type: 'limit', price: '1.26' }, 'below the market price'],
  [{ type: 'stop', price: '1.2501' }, 'at least 0.0002 above'],
])('%j is invalid', (order, words) => {
  const verdict = judge(order, { armed: false }, { symbol: { ...GBPUSD, minDistance: '0.0002' } });
  expect(verdict).toMatchObject({ reason: 'invalid', message: expect.stringContaining(words) });
});

test('no live price or tick value refuses, armed or not', () => {
  expect(judge({}, { armed: false }, { quote: null }).reason).toBe('guardUnavailable');
  expect(judge({}, { armed: false }, { tickValue: '0' }).reason).toBe('guardUnavailable');
});

describe('on a netting account', () => {
  const netted = { side: 'buy', volume: '2', openPrice: '1.25', sl: '1.249' };

  test('getting out needs no price and ignores a lockout', () => {
    const fields = { netted, quote: null, lockouts: [lockout('dailyLoss', 60)] };
    expect(judge({ side: 'sell', volume: '2', sl: null }, { requireSL: true }, fields).result).toBe(
      'allowed',
    );
  });

  test('a small addition cannot carry a wide stop onto the whole position', () => {
    const addition = { volume: '0.01', sl: '1.24' };
    expect(judge(addition, { riskPerTradePct: '2' }, { netted })).toMatchObject({
      reason: 'risk',
      maxAllowedVolume: '0',
    });
    expect(judge(addition, { dailyLossLimit: '1000' }, { netted, equityAtStops: '19800' }).reason).toBe(
      'drawdown',
    );
    expect(judge({ ...addition, sl: '1.249' }, { riskPerTradePct: '2' }, { netted }).result).toBe('allowed');
  });
});

describe('moving a stop', () => {
  const position = { side: 'buy', volume: '1', openPrice: '1.245', sl: '1.248', tp: null };
  const move = (sl, rules, fields) => judgeStops(position, { sl, tp: null }, sampleContext(rules, fields));

  test('risk is measured from the open price', () => {
    expect(move('1.243', { riskPerTradePct: '1' }).result).toBe('allowed');
    expect(move('1.24299', { riskPerTradePct: '1' }).reason).toBe('risk');
  });

  test('giving back locked profit is not held to the day’s limit, only to its floor', () => {
    const fields = { equity: '20500', equityAtStops: '20300' };
    expect(move('1.241', { dailyLossLimit: '400' }, fields).result).toBe('allowed');
    expect(move('1.24099', { dailyLossLimit: '400' }, fields).reason).toBe('drawdown');
  });

  test('only a tighter stop passes in a lockout or without a price', () => {
    expect(
      ['1.249', '1.247', null].map((sl) => move(sl, {}, { lockouts: [lockout('cooldown', 1)] }).reason),
    ).toEqual([null, 'lockout', 'lockout']);
    expect(['1.249', '1.247'].map((sl) => move(sl, {}, { quote: null }).reason)).toEqual([
      null,
      'guardUnavailable',
    ]);
  });
});

test('the ticket sizes from risk and places the auto-protect price', () => {
  const context = sampleContext({ dailyLossLimit: '1000', autoProtectBufferPct: '10' });
  expect(volumeForRisk(sampleOrder(), '0.5', context)).toBe('0.4');
  expect(autoProtectPrice([], sampleOrder({ volume: '2' }), context)).toBe('1.24550');
  expect(autoProtectPrice([{ symbol: 'GBPUSD', side: 'sell', volume: '3' }], null, context)).toBe('1.25300');
  expect(autoProtectPrice([], null, context)).toBeNull();
});

test('the largest size passes, and one step more is refused', () => {
  const scaled = (min, max, unit) =>
    fc.integer({ min, max }).map((units) => big(units).times(unit).toFixed());
  const cases = fc.record({
    side: fc.constantFrom('buy', 'sell'),
    tickSize: fc.constantFrom('0.00001', '0.001', '0.01', '0.25'),
    volumeStep: fc.constantFrom('0.01', '0.1', '0.05', '1'),
    tickValue: scaled(1, 3_000_000, '0.000001'),
    stopTicks: fc.integer({ min: 1, max: 4000 }),
    commissionPerLot: scaled(0, 900, '0.01'),
    riskPerTradePct: fc.option(scaled(1, 500, '0.01')),
    dailyLossLimit: scaled(1, 300_000, '0.01'),
    equity: scaled(1_900_000, 2_100_000, '0.01'),
  });
  fc.assert(
    fc.property(
      cases,
      ({ side, tickSize, volumeStep, stopTicks, riskPerTradePct, dailyLossLimit, ...fields }) => {
        const price = big(tickSize).times(50_000);
        const sl = price.minus(big(tickSize).times(side === 'buy' ? stopTicks : -stopTicks)).toFixed();
        const symbol = { ...GBPUSD, tickSize, volumeStep, minVolume: volumeStep };
        const quote = { bid: price.toFixed(), ask: price.toFixed() };
        const sized = (volume) =>
          judge({ side, sl, volume }, { riskPerTradePct, dailyLossLimit }, { ...fields, symbol, quote });
        const largest = sized(volumeStep).maxAllowedVolume;
        expect(largest === '0' || sized(largest).result === 'allowed').toBe(true);
        expect(sized(big(largest).plus(volumeStep).toFixed()).result).toBe('refused');
      },
    ),
    { seed: 41, numRuns: 2000 },
  );
});
