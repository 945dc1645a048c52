import { type Instant, big } from '../values';
import { type RuleField, type RulePatch, type RuleSet, ruleField } from './rule-set';

export const RULE_LABELS: Record<RuleField, string> = {
  armed: 'Order guard',
  startBalance: 'Start balance',
  dailyLossLimit: 'Daily loss limit',
  dailyLossBasis: 'Daily limit unit',
  dailyPercentOf: 'Daily percentage of',
  dayStartBasis: 'Day starts from',
  maxDrawdown: 'Maximum drawdown',
  drawdownType: 'Drawdown type',
  trailOn: 'Drawdown trails',
  trailStopsAtStart: 'Trailing stops at the start balance',
  resetTimezone: 'Reset time zone',
  resetTime: 'Reset time',
  autoProtect: 'Auto-protect',
  autoProtectBufferPct: 'Auto-protect buffer',
  riskPerTradePct: 'Risk per trade',
  minRR: 'Minimum reward-to-risk',
  requireSL: 'Stop-loss required',
  sessions: 'Trading sessions',
  sessionTimezone: 'Session time zone',
  maxTradesPerDay: 'Trades per day',
  cooldownMinutes: 'Cooldown after a loss',
  newsBlackoutMinutes: 'News blackout',
  profitTargetDaily: 'Daily profit target',
  closeOutsideTrades: 'Close trades made elsewhere',
};

const DECIMAL_FIELDS: ReadonlySet<RuleField> = new Set([
  'startBalance',
  'dailyLossLimit',
  'maxDrawdown',
  'autoProtectBufferPct',
  'riskPerTradePct',
  'minRR',
  'profitTargetDaily',
]);

export function isLocked({ lockedUntil }: RuleSet, now: Instant): boolean {
  return lockedUntil !== null && now < lockedUntil;
}

export function applyPatch(rules: RuleSet, patch: RulePatch): RuleSet {
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...rules, ...Object.fromEntries(given) };
}

export function changedFields(before: RuleSet, after: RuleSet): RuleField[] {
  return ruleField.options.filter((field) => {
    const [was, is] = [before[field], after[field]];
    return DECIMAL_FIELDS.has(field) && typeof was === 'string' && typeof is === 'string'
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
