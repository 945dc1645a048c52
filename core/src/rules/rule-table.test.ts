import { expect, test } from 'vitest';
import { applyPatch, changedFields, defaultRules, ruleValueText, storedRules } from '.';

const STORED_BY_0_2_0 = {
  armed: true,
  startBalance: '100000',
  dailyLossLimit: '5',
  dailyLossBasis: 'percent',
  dailyPercentOf: 'startBalance',
  dayStartBasis: 'balance',
  maxDrawdown: '10000',
  drawdownType: 'static',
  trailOn: 'closedBalance',
  trailStopsAtStart: false,
  resetTimezone: 'Europe/Prague',
  resetTime: '00:00',
  autoProtect: true,
  autoProtectBufferPct: '100',
  riskPerTradePct: null,
  minRR: null,
  requireSL: false,
  sessions: [],
  sessionTimezone: null,
  maxTradesPerDay: 3,
  cooldownMinutes: null,
  newsBlackoutMinutes: 2,
  profitTargetDaily: null,
  closeOutsideTrades: false,
  presetId: 'ftmo:2-step:funded:100000',
  lockedUntil: 1_800_000_000_000,
};

test('rules stored by 0.2.0 keep their values, and every newer rule is off but the cool-offs', () => {
  const rules = storedRules.parse(STORED_BY_0_2_0);
  expect(rules).toMatchObject(STORED_BY_0_2_0);
  const added = Object.entries(rules).filter(([field, value]) => !(field in STORED_BY_0_2_0) && value);
  expect(Object.fromEntries(added)).toEqual({ coolOffs: true, ideaScope: 'side', afterPayout: 'floorStays' });
});

test('damaged rules are refused, not replaced by defaults', () => {
  expect(storedRules.safeParse(null).success).toBe(false);
  expect(storedRules.safeParse({ ...STORED_BY_0_2_0, maxDrawdown: 'lots' }).success).toBe(false);
});

test('numbers are compared by value', () => {
  const rules = { ...defaultRules('UTC'), maxOpenLots: '20', maxIdeaLoss: '1000' };
  expect(changedFields(rules, applyPatch(rules, { maxOpenLots: '20.0', maxIdeaLoss: '999' }))).toEqual([
    'maxIdeaLoss',
  ]);
});

test.each([
  ['maxOpenLots', '1', '1 lot'],
  ['maxOpenLots', '2.5', '2.5 lots'],
  ['minTradingDays', 1, '1 day'],
  ['ownDailyLimit', '2000', '$2,000.00'],
  ['bestDayPct', '50', '50%'],
  ['afterPayout', 'trailRestarts', 'trailing restarts'],
  ['resetTimezone', 'Asia/Tokyo', 'Asia/Tokyo'],
])('%s of %s reads "%s"', (field, value, text) => {
  expect(ruleValueText(field, { ...defaultRules('UTC'), [field]: value }, 'USD')).toBe(text);
});
