import { t } from '@lingui/core/macro';
import {
  applyPatch,
  ruleConflict,
  rulePatch,
  type RuleField,
  type RulePatch,
  type RuleSet,
} from '@risk-guardian/core/rules';

import { parseTyped } from '../typed-decimal';

export const NUMBER_UNITS = {
  dailyLossLimit: 'money',
  maxDrawdown: 'money',
  startBalance: 'money',
  profitTargetDaily: 'money',
  autoProtectBufferPct: 'percent',
  riskPerTradePct: 'percent',
  minRR: 'ratio',
  maxTradesPerDay: 'trades',
  cooldownMinutes: 'minutes',
  newsBlackoutMinutes: 'minutes',
} as const;
export type NumberField = keyof typeof NUMBER_UNITS;
export type Unit = (typeof NUMBER_UNITS)[NumberField];

const CHOICE_FIELDS = ['dailyPercentOf', 'dayStartBasis', 'drawdownType', 'trailOn'] as const;
type ChoiceField = (typeof CHOICE_FIELDS)[number];

export function isChoiceField(field: RuleField): field is ChoiceField {
  return CHOICE_FIELDS.some((choice) => choice === field);
}

export function isNumberField(field: RuleField): field is NumberField {
  return field in NUMBER_UNITS;
}

export function choicesFor(field: ChoiceField): { value: string; label: string; description: string }[] {
  switch (field) {
    case 'dailyPercentOf':
      return [
        { value: 'startBalance', label: t`Start balance`, description: t`The same amount every day.` },
        { value: 'dayStart', label: t`Day’s start`, description: t`Worked out again at each reset.` },
      ];
    case 'dayStartBasis':
      return [
        { value: 'balance', label: t`Balance`, description: t`Trades open at the reset are left out.` },
        { value: 'equity', label: t`Equity`, description: t`Trades open at the reset are counted in.` },
        { value: 'higher', label: t`The higher of the two`, description: t`The strictest.` },
      ];
    case 'drawdownType':
      return [
        { value: 'static', label: t`Static`, description: t`A fixed floor below the start balance.` },
        { value: 'trailing', label: t`Trailing`, description: t`A floor that rises with the account.` },
      ];
    case 'trailOn':
      return [
        { value: 'endOfDayBalance', label: t`End-of-day balance`, description: t`Rises only at the reset.` },
        { value: 'closedBalance', label: t`Closed balance`, description: t`Rises as trades close.` },
        { value: 'equity', label: t`Equity`, description: t`Rises with open profit too. The strictest.` },
      ];
  }
}

export function canBeOff(field: NumberField): boolean {
  return rulePatch.safeParse({ [field]: null }).success;
}

/** What was typed for a rule as an edit, held to the server's own schema. Empty text has neither edit nor problem. */
export function readRuleNumber(
  field: NumberField,
  unit: Unit,
  text: string,
  rules: RuleSet,
): { patch: RulePatch | null; problem: string | null } {
  const { value, problem } = parseTyped(text, {
    isMoney: unit === 'money',
    allowZero: field === 'autoProtectBufferPct',
  });
  if (value === null) return { patch: null, problem };

  const isCount = unit === 'trades' || unit === 'minutes';
  const basis = field === 'dailyLossLimit' && { dailyLossBasis: unit === 'money' ? 'amount' : 'percent' };
  const { data: patch, error } = rulePatch.safeParse({ [field]: isCount ? Number(value) : value, ...basis });
  if (patch) {
    const conflict = ruleConflict(rules, applyPatch(rules, patch), null);
    return conflict ? { patch: null, problem: conflict.message } : { patch, problem: null };
  }
  const [issue] = error.issues;
  if (issue?.code === 'too_big') {
    const most = String(issue.maximum);
    return { patch: null, problem: t`The most you can set is ${most}.` };
  }
  const fault = issue?.message ?? '';
  return {
    patch: null,
    problem: issue?.code === 'invalid_type' ? t`Enter a whole number.` : t`It ${fault}.`,
  };
}

export interface RuleGroup {
  label?: string;
  footnote?: string;
  fields: RuleField[];
}

/** The rows of the Rules screen. A field that has no effect under the other rules is left out. */
export function ruleGroups(rules: RuleSet): RuleGroup[] {
  const when = (applies: boolean, ...fields: RuleField[]): RuleField[] => (applies ? fields : []);
  const hasDailyLimit = rules.dailyLossLimit !== null;
  const hasDrawdown = rules.maxDrawdown !== null;
  return [
    { fields: ['armed'] },
    {
      label: t`The day`,
      fields: [
        'dailyLossLimit',
        ...when(hasDailyLimit && rules.dailyLossBasis === 'percent', 'dailyPercentOf'),
        ...when(hasDailyLimit, 'dayStartBasis'),
        'resetTime',
        'resetTimezone',
      ],
    },
    {
      label: t`The account`,
      fields: [
        'maxDrawdown',
        ...when(hasDrawdown, 'drawdownType'),
        ...when(hasDrawdown && rules.drawdownType === 'trailing', 'trailOn', 'trailStopsAtStart'),
        'startBalance',
      ],
    },
    {
      label: t`Before a breach`,
      footnote: t`In a fast market or a gap, a close can fill beyond the buffer.`,
      fields: ['autoProtect', 'autoProtectBufferPct'],
    },
    { label: t`Each order`, fields: ['riskPerTradePct', 'minRR', 'requireSL'] },
    {
      label: t`When you trade`,
      fields: ['sessions', 'maxTradesPerDay', 'cooldownMinutes', 'newsBlackoutMinutes', 'profitTargetDaily'],
    },
    {
      label: t`Trades made in MetaTrader`,
      footnote: t`The guard cannot refuse an order placed in MetaTrader. It counts that trade, logs it if it breaks a rule, and covers it with auto-protect.`,
      fields: ['closeOutsideTrades'],
    },
  ];
}
