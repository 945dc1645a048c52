import { t } from '@lingui/core/macro';
import { limitsOf, NO_LIMITS, type Limits } from '@risk-guardian/core/limits';
import {
  applyPatch,
  changedFields,
  ruleMatters,
  RULES,
  ruleValueText,
  unitOf,
  type RuleField,
  type RulePatch,
  type RuleSet,
} from '@risk-guardian/core/rules';
import { big, type Decimal } from '@risk-guardian/core/values';
import type { AccountView } from '@risk-guardian/core/wire';

import { formatMoney } from '../format';

/** An amount that a rule holds, without cents when it has none. */
export function ruleMoney(amount: Decimal, currency: string): string {
  return formatMoney(amount, currency, { whole: big(amount).isInteger() });
}

/** A rule's value as a row shows it. */
export function ruleValue(field: RuleField, rules: RuleSet, currency: string): string {
  const value = rules[field];
  if (unitOf(field, rules) === 'money' && typeof value === 'string') return ruleMoney(value, currency);
  if (field === 'dayStartBasis' && value === 'higher') return t`The higher`;
  if (field === 'afterPayout' && value === 'floorToStart') return t`Floor to start`;
  const text = ruleValueText(field, rules, currency).replaceAll('_', ' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export interface RuleChange {
  field: RuleField;
  from: string;
  to: string;
}

/** What differs between two rule sets and has an effect. The daily limit's unit shows in the limit's own line. */
export function ruleChanges(before: RuleSet, after: RuleSet, currency: string): RuleChange[] {
  const fields = changedFields(before, after).map((field) =>
    field === 'dailyLossBasis' ? 'dailyLossLimit' : field,
  );
  return [...new Set(fields)]
    .filter((field) => ruleMatters(field, after))
    .map((field) => ({
      field,
      from: ruleValue(field, before, currency),
      to: ruleValue(field, after, currency),
    }))
    .filter(({ from, to }) => from !== to);
}

/** "Daily loss limit: $300", for each rule that an edit changes. */
export function patchText(patch: RulePatch, rules: RuleSet, currency: string): string {
  return ruleChanges(rules, applyPatch(rules, patch), currency)
    .map(({ field, to }) => `${RULES[field].label}: ${to}`)
    .join(', ');
}

export function limitsUnder(rules: RuleSet, { baseline }: Pick<AccountView, 'baseline'>): Limits {
  return baseline ? limitsOf(rules, baseline) : NO_LIMITS;
}
