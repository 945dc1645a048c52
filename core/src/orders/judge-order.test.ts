import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../values';
import { autoProtectPrice, closeWarnings, judgeOrder, judgeStops, volumeForRisk } from '.';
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

  test('a wider stop keeps the buffer, the own daily stop and the caps', () => {
    const exposure = { lots: '1', risk: '0', riskBySide: { buy: '0', sell: '0' }, ideas: [] };
    const reasons = (rules) =>
      ['1.241', '1.24099'].map(
        (sl) => move(sl, rules, { equity: '20500', equityAtStops: '20300', exposure }).reason,
      );
    expect(reasons({ dailyLossLimit: '500', autoProtectBufferPct: '20', keepBuffer: true })).toEqual([
      null,
      'drawdown',
    ]);
    expect(reasons({ ownDailyLimit: '400' })).toEqual([null, 'drawdown']);
    expect(reasons({ maxOpenRisk: '400' })).toEqual([null, 'cap']);
  });

  test('under a lock with a loss limit on, a stop cannot be removed', () => {
    const locked = { lockedUntil: NOW + 1 };
    const rules = [
      { dailyLossLimit: '900' },
      locked,
      { ...locked, dailyLossLimit: '900' },
      { lockDaily: true, ownDailyLimit: '900' },
    ];
    expect(rules.map((each) => move(null, each).reason)).toEqual([null, null, 'stopLoss', 'stopLoss']);
  });

  test('a first stop always passes, but is called within the rules only if it is', () => {
    const first = (sl, rules) =>
      judgeStops(
        { ...position, sl: null, profit: '500' },
        { sl, tp: null },
        sampleContext({ riskPerTradePct: '1', ...rules }),
      );
    expect(first('1.244')).toMatchObject({ message: 'Within your rules.', isWithinRules: true });
    expect(first('1.205')).toMatchObject({
      result: 'allowed',
      warnings: [{ code: 'stopOutsideRules', message: expect.stringContaining('$4,000.00') }],
    });
    expect(
      [first('1.205'), first('1.244', { armed: false })].map(({ isWithinRules }) => isWithinRules),
    ).toEqual([undefined, undefined]);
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

test('“Within your rules” is not said of an order with a warning, or while disarmed', () => {
  const verdicts = [judge({}), judge({ sl: null }), judge({}, { armed: false })];
  expect(verdicts.map(({ message }) => message.includes('Within'))).toEqual([true, false, false]);
});

test('there is a countdown to the reset only when trades, not pending orders, have used the day', () => {
  const refusal = (slotsPending) => judge({}, { maxTradesPerDay: 3 }, { slotsUsed: 3, slotsPending });
  expect(refusal(0).until).toBe(sampleContext().resetsAt);
  expect(refusal(1)).toMatchObject({ reason: 'maxTrades', message: expect.stringContaining('Cancel one') });
  expect(refusal(1).until).toBeUndefined();
});

test('being flat before news refuses a minute early, and before a break 15 minutes early', () => {
  const early = (flatBeforeNews) =>
    judge({}, { newsBlackoutMinutes: 2, flatBeforeNews }, { news: [release(3)] });
  expect([early(false).reason, early(true)]).toMatchObject([
    null,
    { reason: 'news', until: NOW + 5 * MINUTE_MS },
  ]);
  const at = (time) => judge({}, { flatBeforeBreaks: true }, { now: Date.parse(time) });
  expect([at('2027-02-05T21:44:59Z'), at('2027-02-05T21:45Z'), at('2027-02-07T22:00Z')]).toMatchObject([
    { reason: null },
    { reason: 'marketBreak', until: Date.parse('2027-02-07T22:00Z') },
    { reason: null },
  ]);
});

test('a passed phase refuses, and a met target warns of an order that could lose it', () => {
  expect(judge({}, { phaseTarget: '100' }, { hasPassed: true, lockouts: [lockout('green', 5)] }).reason).toBe(
    'passed',
  );
  const warnings = (order) => codes(judge(order, {}, { targetBalance: '19750' }));
  expect([{}, { volume: '1.01' }, { sl: null }].map(warnings)).toEqual([
    [],
    ['targetAtRisk'],
    ['targetAtRisk', 'noStop'],
  ]);
});

test('a preview gives the cool-off that sending would start, unless a longer lockout answers', () => {
  const coolOffTriggers = [
    { kind: 'revenge', from: NOW, until: NOW + 1, minVolume: '1', message: 'Sizing up.' },
  ];
  const coached = (order, rules, fields) => judge(order, rules, { coolOffTriggers, ...fields });
  expect(coached({})).toMatchObject({
    reason: 'lockout',
    startsCoolOff: true,
    lockout: { cause: 'coolOff' },
  });
  expect(coached({}, {}, { lockouts: [lockout('cooldown', 45)] }).lockout.cause).toBe('cooldown');
  const passes = [
    coached({ volume: '0.99' }),
    coached({}, { coolOffs: false }),
    coached({}, {}, { now: NOW + 2 }),
  ];
  expect(passes.map(({ reason }) => reason)).toEqual([null, null, null]);
});

test('a close warns inside a blackout, and not in the minute before it', () => {
  const rules = { newsBlackoutMinutes: 2, flatBeforeNews: true };
  const at = (minutes) =>
    codes({ warnings: closeWarnings(sampleContext(rules, { news: [release(minutes)] })) });
  expect([at(2), at(2.5)]).toEqual([['newsWindow'], []]);
});
