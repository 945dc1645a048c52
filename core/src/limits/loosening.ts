import { type RuleField, type RuleSet, allowsMoreTime, changedFields } from '../rules';
import { type Decimal, big } from '../values';
import { type Baseline, type Limit, limitsOf } from './limits';
import { PEAKS_RISING } from './peaks';

type Amount = Decimal | number | null;

function raisedOrOff(before: Amount, after: Amount): boolean {
  return before !== null && (after === null || big(after).gt(before));
}

function loweredOrOff(before: Amount, after: Amount): boolean {
  return before !== null && (after === null || big(after).lt(before));
}

function isLower(before: Limit | null, after: Limit | null): boolean {
  return (
    before !== null &&
    (after === null || big(after.floor).lt(before.floor) || big(after.line).lt(before.line))
  );
}

/**
 * The changed fields that make the rules looser: what a lock refuses. Without a baseline nothing can be
 * compared in money, so only what is tighter whatever the figures counts as tighter.
 */
export function loosenedFields(before: RuleSet, after: RuleSet, baseline: Baseline | null): RuleField[] {
  const changed = changedFields(before, after);
  const [was, is] = baseline ? [limitsOf(before, baseline), limitsOf(after, baseline)] : [];
  const amountOf = (limit: Limit | null): Amount => limit && limit.amount;
  const isShareOfDayStart = after.dailyLossBasis === 'percent' && after.dailyPercentOf === 'dayStart';
  const isDailyLarger =
    was && is
      ? raisedOrOff(amountOf(was.dailyLoss), amountOf(is.dailyLoss))
      : raisedOrOff(before.dailyLossLimit, after.dailyLossLimit) ||
        (before.dailyLossLimit !== null &&
          (changed.includes('dailyLossBasis') ||
            changed.includes('dailyPercentOf') ||
            (changed.includes('dayStartBasis') && isShareOfDayStart)));
  const trails = (rules: RuleSet): boolean => rules.maxDrawdown !== null && rules.drawdownType === 'trailing';
  // A stricter-looking edit can still lower it: a corrected peak is left behind, or a stopped floor's buffer shrinks.
  const isDrawdownLower =
    was && is
      ? isLower(was.drawdown, is.drawdown)
      : trails(before) &&
        (changed.includes('trailOn') || (before.trailStopsAtStart && after.trailStopsAtStart));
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
        return raisedOrOff(before[field], after[field]) || isDrawdownLower;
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
        return (
          isDrawdownLower ||
          (!startsTrailing && PEAKS_RISING.indexOf(after.trailOn) < PEAKS_RISING.indexOf(before.trailOn))
        );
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
