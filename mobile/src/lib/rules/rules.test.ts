import { limitsOf } from '@risk-guardian/core/limits';
import { CATALOGUE } from '@risk-guardian/core/presets';
import { ruleField } from '@risk-guardian/core/rules';
import { big } from '@risk-guardian/core/values';
import { presetChoiceOf, presetFor } from '@risk-guardian/core/wire';

import { anAccount } from '@/testing/fixtures';

import { explainRule } from './describe';
import { readRuleNumber, ruleGroups } from './fields';
import { dayStartForFloor, peakForFloor } from './floor-correction';
import { presetChanges, presetDoubts, suggestedSize } from './preset-fit';

const account = anAccount();
const rulesWith = (changes) => ({ ...account.rules, ...changes });
const ftmo = (size) => presetChoiceOf(CATALOGUE, `ftmo:2-step:phase-1:${size}`);

test('every rule has a row, or is edited inside another’s', () => {
  const rules = rulesWith({ dailyLossBasis: 'percent', dailyLossLimit: '5', drawdownType: 'trailing' });
  const rows = ruleGroups(rules).flatMap(({ fields }) => fields);
  expect([...rows, 'dailyLossBasis', 'sessionTimezone'].sort()).toEqual([...ruleField.options].sort());
});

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
])('%s in %s typed as "%s"', (field, unit, text, patch, problem) => {
  expect(readRuleNumber(field, unit, text, account.rules)).toEqual({ patch, problem });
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
  expect(presetDoubts(ftmo(9000), account)).toEqual([expect.stringContaining('does not sell')]);
});

test('a preset lists what it changes, with the daily limit’s unit in the limit’s own line', () => {
  expect(presetChanges(presetFor(ftmo(10000)), account)).toEqual([
    { field: 'dailyLossLimit', from: '$500', to: '5%' },
    { field: 'dayStartBasis', from: 'Equity', to: 'Balance' },
    { field: 'resetTimezone', from: 'UTC', to: 'Europe/Prague' },
  ]);
});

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
  expect(peakForFloor('10100', '1000', rulesWith({ trailStopsAtStart: true }))).toBeNull();
});
