import { type RuleField, type RuleSet, allowsMoreTime, changedFields } from '../rules';
import { type Decimal, big } from '../values';
import { type Baseline, type Limit, limitsOf } from './limits';

type Amount = Decimal | number | null;

function raisedOrOff(before: Amount, after: Amount): boolean {
  return before !== null && (after === null || big(after).gt(before));
}

function loweredOrOff(before: Amount, after: Amount): boolean {
  return before !== null && (after === null || big(after).lt(before));
}

const TRAIL_STRICTNESS = { endOfDayBalance: 0, closedBalance: 1, equity: 2 } as const;

/**
 * The changed fields that make the rules looser: what a lock refuses. Without a baseline the daily limit cannot be
 * compared in money, so only a lower number in the same unit counts as tighter.
 */
export function loosenedFields(before: RuleSet, after: RuleSet, baseline: Baseline | null): RuleField[] {
  const changed = changedFields(before, after);
  const [was, is] = baseline ? [limitsOf(before, baseline), limitsOf(after, baseline)] : [];
  const amountOf = (limit: Limit | null): Amount => limit && limit.amount;
  const isDailyLarger =
    was && is
      ? raisedOrOff(amountOf(was.dailyLoss), amountOf(is.dailyLoss))
      : raisedOrOff(before.dailyLossLimit, after.dailyLossLimit) ||
        (before.dailyLossLimit !== null &&
          (changed.includes('dailyLossBasis') || changed.includes('dailyPercentOf')));
  // Once a trailing floor has stopped, a smaller drawdown only shrinks the buffer above it.
  const isBufferThinner = Boolean(
    was?.drawdown && is?.drawdown && big(is.drawdown.line).lt(was.drawdown.line),
  );
  const trails = (rules: RuleSet): boolean => rules.maxDrawdown !== null && rules.drawdownType === 'trailing';
  const startsTrailing = !trails(before) && trails(after);
  const startsDailyLimit = before.dailyLossLimit === null && after.dailyLossLimit !== null;

  const isLooser = (field: RuleField): boolean => {
    switch (field) {
      case 'dailyLossLimit':
      case 'dailyLossBasis':
      case 'dailyPercentOf':
        return isDailyLarger;
      case 'dayStartBasis':
        return isDailyLarger || (after.dayStartBasis !== 'higher' && !startsDailyLimit);
      case 'maxDrawdown':
        return raisedOrOff(before[field], after[field]) || isBufferThinner;
      case 'riskPerTradePct':
      case 'maxTradesPerDay':
      case 'profitTargetDaily':
        return raisedOrOff(before[field], after[field]);
      case 'minRR':
      case 'cooldownMinutes':
      case 'newsBlackoutMinutes':
      case 'autoProtectBufferPct':
        return loweredOrOff(before[field], after[field]);
      case 'armed':
      case 'autoProtect':
      case 'requireSL':
      case 'closeOutsideTrades':
        return before[field];
      case 'sessions':
        return allowsMoreTime(before.sessions, after.sessions);
      case 'drawdownType':
        return after.drawdownType === 'static';
      case 'trailOn':
        return !startsTrailing && TRAIL_STRICTNESS[after.trailOn] < TRAIL_STRICTNESS[before.trailOn];
      case 'trailStopsAtStart':
        return !startsTrailing && after.trailStopsAtStart;
      case 'startBalance':
      case 'resetTimezone':
      case 'resetTime':
      case 'sessionTimezone':
        return true;
    }
  };
  return changed.filter(isLooser);
}
