import { limitsOf } from '@risk-guardian/core/limits';
import { CATALOGUE } from '@risk-guardian/core/presets';
import { big } from '@risk-guardian/core/values';
import { fieldsBehindPreset, presetChoiceOf } from '@risk-guardian/core/wire';

import { anAccount } from '@/testing/fixtures';

import { ruleChanges } from './describe';
import { consentsNeeded, estimateEffects } from './effects';
import { explainRule } from './explain';
import { readRuleNumber } from './fields';
import { dayStartForFloor, peakForFloor } from './floor-correction';
import { unaskedActions } from './guard-duties';
import { ownValuesToKeep, presetDoubts, rulesWithPreset, suggestedSize } from './preset-fit';

const account = anAccount();
const rulesWith = (changes) => ({ ...account.rules, ...changes });
const ftmo = (size) => presetChoiceOf(CATALOGUE, `ftmo:2-step:phase-1:${size}`);

test('a percentage is explained in money', () => {
  const explain = (field, changes) => explainRule(field, rulesWith(changes), account);
  expect(explain('dailyLossLimit', { dailyLossBasis: 'percent', dailyLossLimit: '4' })).toContain(
    '$400.00 a day',
  );
  expect(explain('riskPerTradePct', { riskPerTradePct: '0.5' })).toContain('$50.00');
  expect(explain('autoProtectBufferPct', {})).toContain('$9,550.00, which is $50.00 above');
  expect(explain('resetTime', { resetTime: '17:00', resetTimezone: 'America/New_York' })).toContain('23:00');
});

test.each([
  ['dailyLossLimit', 'percent', '4,5', { dailyLossLimit: '4.5', dailyLossBasis: 'percent' }, null],
  ['dailyLossLimit', 'percent', '500', null, 'A daily loss limit of 500% is over 100%.'],
  ['maxTradesPerDay', 'trades', '3', { maxTradesPerDay: 3 }, null],
  ['maxTradesPerDay', 'trades', '2,5', null, 'Enter a whole number.'],
  ['cooldownMinutes', 'minutes', '2000', null, 'The most you can set is 1440.'],
  ['riskPerTradePct', 'percent', '101', null, 'It must be between 0 and 100.'],
  ['autoProtectBufferPct', 'percent', '0', { autoProtectBufferPct: '0' }, null],
  ['maxDrawdown', 'money', '', null, null],
  ['maxDrawdown', 'money', '3%', { maxDrawdown: '300' }, null],
  ['dailyLossLimit', 'money', '3 %', { dailyLossLimit: '3', dailyLossBasis: 'percent' }, null],
  ['dailyLossLimit', 'percent', '$50', { dailyLossLimit: '50', dailyLossBasis: 'amount' }, null],
  ['riskPerTradePct', 'percent', '$50', null, 'This rule is not an amount of money.'],
  ['maxOpenLots', 'lots', '5%', null, 'This rule is not a percentage.'],
  ['autoProtectBufferPct', 'percent', '100', null, expect.stringContaining('under 100%')],
  ['maxDrawdown', 'money', '20000', null, expect.stringContaining('more than the start balance')],
])('%s in %s typed as "%s"', (field, unit, text, patch, problem) => {
  expect(readRuleNumber(field, unit, text, account)).toEqual({ patch, problem });
});

test.each([
  ['96400', '100000', '100000'],
  ['104210.5', '104210.5', '100000'],
  ['15000', '15000', '15000'],
  ['51000', '100000', '50000'],
  ['700', '5000', undefined],
])('a balance of %s that started at %s suggests %s', (balance, startBalance, size) => {
  expect(
    suggestedSize(ftmo(10000).programme, anAccount({ balance, rules: rulesWith({ startBalance }) })),
  ).toBe(size);
});

test('a size or currency that does not fit is questioned, and one that fits is not', () => {
  expect(presetDoubts(ftmo(10000), account)).toEqual([]);
  expect(presetDoubts(ftmo(25000), account)).toEqual([expect.stringContaining('stop at once')]);
  expect(presetDoubts(ftmo(10000), anAccount({ balance: '50000' }))).toEqual([
    expect.stringContaining('far above'),
  ]);
  expect(presetDoubts(ftmo(10000), anAccount({ currency: 'EUR' }))).toEqual([
    expect.stringContaining('in EUR'),
  ]);
  expect(presetDoubts(ftmo(9500), account)).toEqual([expect.stringContaining('does not sell')]);
  expect(presetDoubts(ftmo(10000), anAccount({ balance: '11000' }))).toEqual([
    expect.stringContaining('already meets'),
  ]);
});

test('a preset lists what it changes, with the daily limit’s unit in the limit’s own line', () => {
  expect(ruleChanges(account.rules, rulesWithPreset(account.rules, ftmo(10000)), 'USD').slice(0, 3)).toEqual([
    { field: 'dailyLossLimit', from: '$500', to: '5%' },
    { field: 'dayStartBasis', from: 'Equity', to: 'Balance' },
    { field: 'resetTimezone', from: 'UTC', to: 'Europe/Prague' },
  ]);
});

test('bringing a preset up to date keeps what the trader set tighter, and leaves nothing behind', () => {
  const choice = ftmo(10000);
  const own = {
    dailyLossLimit: '300',
    dailyLossBasis: 'amount',
    autoProtectBufferPct: '20',
    maxOpenLots: '2',
  };
  const old = {
    ...rulesWithPreset(account.rules, choice),
    ...own,
    protectiveStops: false,
    phaseTarget: null,
  };
  const updated = rulesWithPreset(old, choice, ownValuesToKeep(choice, old));
  expect(updated).toMatchObject({ ...own, protectiveStops: true, phaseTarget: '1000' });
  expect(fieldsBehindPreset(choice, updated)).toEqual([]);
});

test('what the guard will do unasked is said with its lines, not its caps', () => {
  const rules = rulesWith({ maxIdeaLoss: '200', newsBlackoutMinutes: 2, flatBeforeNews: true });
  expect(unaskedActions(rules, account.limits, 'USD')).toEqual([
    expect.stringContaining('$9,550.00'),
    expect.stringContaining('lost $180 together'),
    expect.stringContaining('3 minutes before big news'),
  ]);
  expect(unaskedActions({ ...rules, autoProtect: false }, account.limits, 'USD')).toEqual([]);
});

test.each([
  [{ minRR: '2' }, true, []],
  [{ dailyLossLimit: '450' }, true, []],
  [{ dailyLossLimit: '450' }, false, ['raisesFloor']],
  [{ dailyLossLimit: null }, true, ['lowersFloor']],
  [{ dailyLossLimit: '200' }, true, ['dailyLoss']],
  [{ maxTradesPerDay: 5 }, true, ['maxTrades']],
])(
  'after five trades and a loss of 200, %j (on screen: %s) needs consent to %j',
  (edit, isOnScreen, needed) => {
    const down = anAccount({ equity: '9800', tradesToday: 5 });
    expect(consentsNeeded(estimateEffects(down, rulesWith(edit)), isOnScreen)).toEqual(needed);
  },
);

test.each(['startBalance', 'dayStart'])(
  'a corrected floor comes out to the cent, on a percentage of %s',
  (of) => {
    const rules = rulesWith({ dailyLossBasis: 'percent', dailyLossLimit: '3', dailyPercentOf: of });
    for (let cents = 0; cents < 200; cents++) {
      const floor = big(970_000 + cents)
        .shiftedBy(-2)
        .toFixed(2);
      const dayEquity = dayStartForFloor(floor, '300', rules);
      expect(big(limitsOf(rules, { ...account.baseline, dayEquity }).dailyLoss.floor).toFixed(2)).toBe(floor);
    }
  },
);

test('a trailing floor that no peak can give is turned down', () => {
  expect(peakForFloor('9250', '1000', account.rules)).toBe('10250');
  expect(peakForFloor('8900', '1000', account.rules)).toBeNull();
  expect(peakForFloor('8900', '1000', rulesWith({ afterPayout: 'trailRestarts' }))).toBe('9900');
  expect(peakForFloor('10100', '1000', rulesWith({ trailStopsAtStart: true }))).toBeNull();
});
