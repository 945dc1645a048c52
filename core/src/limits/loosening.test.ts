import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeOrder } from '../orders';
import { NOW, flatBaseline, sampleContext, sampleOrder, sampleRules } from '../orders/testing/sample-context';
import { applyPatch, ruleConflict, sessionOpensAt } from '../rules';
import { MINUTE_MS } from '../values';
import { limitsOf, loosenedFields, withPeak } from '.';

const weekdays = (start, end) => [{ days: [1, 2, 3, 4, 5], start, end }];
const STRICT = sampleRules({
  dailyLossLimit: '800',
  dayStartBasis: 'balance',
  maxDrawdown: '2000',
  drawdownType: 'trailing',
  riskPerTradePct: '1',
  minRR: '2',
  sessions: weekdays('22:00', '06:00'),
  cooldownMinutes: 20,
  closeOutsideTrades: true,
  ownDailyLimit: '500',
  maxIdeaLoss: '300',
  ideaScope: 'symbol',
  maxOpenLots: '5',
  protectiveStops: true,
  lockDaily: true,
});
const loosened = (patch, rules = STRICT, baseline = flatBaseline()) =>
  loosenedFields(rules, applyPatch(rules, patch), baseline);

test.each([
  { dailyLossLimit: '800.01' },
  { dailyLossLimit: null },
  { dailyLossLimit: '4.1', dailyLossBasis: 'percent' },
  { dayStartBasis: 'equity' },
  { trailOn: 'endOfDayBalance' },
  { trailStopsAtStart: true },
  { drawdownType: 'static' },
  { minRR: null },
  { cooldownMinutes: 19 },
  { closeOutsideTrades: false },
  { sessions: weekdays('22:00', '06:01') },
  { sessions: [{ days: [6], start: '05:00', end: '07:00' }] },
  { resetTime: '01:00' },
  { ownDailyLimit: '501' },
  { maxIdeaLoss: null },
  { ideaScope: 'side' },
  { maxOpenLots: '5.5' },
  { protectiveStops: false },
  { coolOffs: false },
  { afterPayout: 'floorToStart' },
  { phaseTarget: '1000' },
  { sessionTimezone: 'Asia/Tokyo' },
])('%j is looser', (patch) => {
  expect(loosened(patch)).toEqual(Object.keys(patch));
});

test.each([
  { dailyLossLimit: '4', dailyLossBasis: 'percent' },
  { startBalance: '20000.00', maxDrawdown: '2000.0' },
  { dayStartBasis: 'higher', trailOn: 'equity' },
  { sessions: [{ days: [6], start: '00:00', end: '06:00' }] },
  { maxTradesPerDay: 9, newsBlackoutMinutes: 0, profitTargetDaily: '5000', requireSL: true },
  { lockDaily: false, keepBuffer: true, flatBeforeBreaks: true, maxOpenRisk: '9000', ownDailyLimit: '499' },
])('%j is not looser', (patch) => {
  expect(loosened(patch)).toEqual([]);
});

test('any kind of trailing is tighter than a static floor', () => {
  const patch = { drawdownType: 'trailing', trailOn: 'endOfDayBalance', trailStopsAtStart: true };
  expect(loosened(patch, { ...STRICT, drawdownType: 'static' })).toEqual([]);
});

test('without the day’s figures, a change of unit cannot be shown to be tighter', () => {
  expect(loosened({ dailyLossLimit: '700' }, STRICT, null)).toEqual([]);
  expect(loosened({ dailyLossLimit: '1', dailyLossBasis: 'percent' }, STRICT, null)).toContain(
    'dailyLossBasis',
  );
  const share = { ...STRICT, dailyLossLimit: '4', dailyLossBasis: 'percent', dailyPercentOf: 'dayStart' };
  expect(loosened({ dayStartBasis: 'higher' }, share, null)).toEqual(['dayStartBasis']);
});

test('without the figures, neither can a change of peak, nor a smaller drawdown that may have stopped trailing', () => {
  expect(loosened({ maxDrawdown: '1500' }, STRICT, null)).toEqual([]);
  expect(loosened({ trailOn: 'equity' }, STRICT, null)).toEqual(['trailOn']);
  expect(loosened({ maxDrawdown: '1500' }, { ...STRICT, trailStopsAtStart: true }, null)).toEqual([
    'maxDrawdown',
  ]);
});

test('a corrected peak takes the others along only as far as their order demands', () => {
  const peaks = { endOfDayBalance: '100', closedBalance: '110', equity: '130' };
  expect(withPeak(peaks, 'endOfDayBalance', '120')).toEqual({
    endOfDayBalance: '120',
    closedBalance: '120',
    equity: '130',
  });
  expect(withPeak(peaks, 'equity', '105')).toEqual({
    endOfDayBalance: '100',
    closedBalance: '105',
    equity: '105',
  });
});

test('no run of edits accepted under a lock lowers a floor or line, or lets through an order that was refused', () => {
  const oneOf = (...values) => fc.constantFrom(...values);
  const fields = {
    armed: oneOf(true, true, true, false),
    dailyLossLimit: oneOf(null, '2', '5', '90', '400', '900'),
    dailyLossBasis: oneOf('amount', 'percent'),
    dailyPercentOf: oneOf('startBalance', 'dayStart'),
    dayStartBasis: oneOf('equity', 'balance', 'higher'),
    maxDrawdown: oneOf(null, '500', '1000', '2000'),
    drawdownType: oneOf('static', 'trailing'),
    trailOn: oneOf('closedBalance', 'endOfDayBalance', 'equity'),
    trailStopsAtStart: fc.boolean(),
    autoProtect: fc.boolean(),
    autoProtectBufferPct: oneOf('0', '10', '50'),
    riskPerTradePct: oneOf(null, null, '1', '3'),
    minRR: oneOf(null, null, '1', '2.5'),
    requireSL: fc.boolean(),
    keepBuffer: fc.boolean(),
    ownDailyLimit: oneOf(null, null, '300', '700'),
    maxOpenRisk: oneOf(null, null, '300', '900'),
    maxOpenLots: oneOf(null, null, '1', '4'),
    sessions: oneOf(
      [],
      [],
      weekdays('08:00', '17:00'),
      weekdays('10:00', '12:00'),
      weekdays('22:00', '09:45'),
    ),
    maxTradesPerDay: oneOf(null, 2, 5),
    newsBlackoutMinutes: oneOf(null, 5, 30),
    startBalance: oneOf('20000', '20000', '19000'),
  };
  const edit = fc
    .subarray(Object.keys(fields), { minLength: 1, maxLength: 3 })
    .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, fields[name]]))));
  const money = oneOf('19400', '20000', '20300', '21500');
  // In any order, as corrections made before they were kept in order left them.
  const peak = oneOf('20000', '20500', '21500', '23000');
  const peaks = fc.record({ endOfDayBalance: peak, closedBalance: peak, equity: peak });
  const world = fc.record({
    equity: money,
    slotsUsed: fc.nat(3),
    baseline: fc.record({ dayBalance: money, dayEquity: money, peaks }),
  });
  const orders = ['0.1', '1', '1.7', '3.9', '4.1'].flatMap((volume) =>
    [{ volume }, { volume, sl: null }, { volume, tp: '1.255' }].map(sampleOrder),
  );
  const news = [{ currency: 'GBP', title: 'GDP', impact: 'high', at: NOW + 20 * MINUTE_MS }];

  fc.assert(
    fc.property(
      fc.record(fields),
      fc.array(edit, { minLength: 10, maxLength: 20 }),
      world,
      (first, edits, figures) => {
        const refusedUnder = (rules) => {
          const context = sampleContext(rules, {
            ...figures,
            news,
            sessionOpensAt: sessionOpensAt(NOW, rules),
          });
          return orders.filter((order) => judgeOrder(order, context).result === 'refused');
        };
        const levelsUnder = (rules) =>
          Object.values(limitsOf(rules, figures.baseline)).flatMap((limit) =>
            [limit?.floor, limit?.line].map((level) => Number(level ?? -Infinity)),
          );
        let rules = sampleRules(first);
        fc.pre(!ruleConflict(sampleRules(), rules, null));
        let refused = refusedUnder(rules);
        for (const patch of edits) {
          if (ruleConflict(rules, applyPatch(rules, patch), null)) continue;
          // Either judgement may be the one that the server makes.
          if ([figures.baseline, null].every((known) => loosened(patch, rules, known).length > 0)) continue;
          const levels = levelsUnder(rules);
          rules = applyPatch(rules, patch);
          expect(levelsUnder(rules).filter((level, index) => level < levels[index])).toEqual([]);
          const refusedNow = refusedUnder(rules);
          expect(refused.filter((order) => !refusedNow.includes(order))).toEqual([]);
          refused = refusedNow;
        }
      },
    ),
    { seed: 47, numRuns: 600 },
  );
});
