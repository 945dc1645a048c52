import { type Instant, big } from '../values';
import type { RuleField, RulePatch, RuleSet } from './rule-set';
import { RULES, RULE_FIELDS, isNumberField } from './rule-table';

export const RULE_LABELS = Object.fromEntries(
  RULE_FIELDS.map((field) => [field, RULES[field].label]),
) as Record<RuleField, string>;

/** A daily lock holds whatever `lockedUntil` says, so that a missed reset leaves no gap. */
export function isLocked({ lockDaily, lockedUntil }: RuleSet, now: Instant): boolean {
  return lockDaily || (lockedUntil !== null && now < lockedUntil);
}

export function applyPatch(rules: RuleSet, patch: RulePatch): RuleSet {
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...rules, ...Object.fromEntries(given) };
}

export function changedFields(before: RuleSet, after: RuleSet): RuleField[] {
  return RULE_FIELDS.filter((field) => {
    const [was, is] = [before[field], after[field]];
    return isNumberField(field) && typeof was === 'string' && typeof is === 'string'
      ? !big(was).eq(is)
      : JSON.stringify(was) !== JSON.stringify(is);
  });
}

/** What is wrong with fields that are each valid alone. */
export function ruleConflict(rules: RuleSet): { field: RuleField; message: string } | null {
  if (
    rules.dailyLossBasis === 'percent' &&
    rules.dailyLossLimit !== null &&
    big(rules.dailyLossLimit).gt(100)
  ) {
    return {
      field: 'dailyLossLimit',
      message: `A daily loss limit of ${rules.dailyLossLimit}% is over 100%.`,
    };
  }
  return null;
}
