import { type Decimal, type Instant, big } from '../values';
import type { RuleField, RulePatch, RuleSet } from './rule-set';
import { RULE_FIELDS, isNumberField } from './rule-table';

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

interface RuleConflict {
  field: RuleField;
  message: string;
}

/**
 * What is wrong with an edit whose fields are each valid alone. Only what it changes is checked, so that a value from
 * an earlier release stands in the way of no other edit. `balance` is null until the broker has been read.
 */
export function ruleConflict(before: RuleSet, after: RuleSet, balance: Decimal | null): RuleConflict | null {
  const changed = changedFields(before, after);
  const touches = (...fields: RuleField[]): boolean => fields.some((field) => changed.includes(field));
  const { startBalance, maxDrawdown, dailyLossLimit, autoProtectBufferPct } = after;

  if (touches('autoProtectBufferPct') && big(autoProtectBufferPct).gte(100)) {
    const message = 'The buffer must be under 100%, or auto-protect would fire before any loss.';
    return { field: 'autoProtectBufferPct', message };
  }
  if (
    touches('maxDrawdown', 'startBalance') &&
    maxDrawdown &&
    startBalance &&
    big(maxDrawdown).gt(startBalance)
  ) {
    const message = `A maximum drawdown of ${big(maxDrawdown).toFormat()} is more than the start balance of ${big(startBalance).toFormat()}.`;
    return { field: touches('maxDrawdown') ? 'maxDrawdown' : 'startBalance', message };
  }
  if (!touches('dailyLossLimit', 'dailyLossBasis') || dailyLossLimit === null) return null;
  const limit = big(dailyLossLimit);
  if (after.dailyLossBasis === 'percent') {
    const message = `A daily loss limit of ${dailyLossLimit}% is over 100%.`;
    return limit.gt(100) ? { field: 'dailyLossLimit', message } : null;
  }
  const message = `A daily loss limit of ${limit.toFormat()} is more than the account holds.`;
  return balance && limit.gt(balance) && limit.gt(startBalance ?? 0)
    ? { field: 'dailyLossLimit', message }
    : null;
}

export function hasSameClock(first: RuleSet, second: RuleSet): boolean {
  return first.resetTimezone === second.resetTimezone && first.resetTime === second.resetTime;
}
