import { z } from 'zod';
import type { RuleSet } from '../rules';
import { type Big, type Decimal, ZERO, big, decimal, greatest, least, percentOf } from '../values';

const limit = z.object({
  /** How much may be lost, in money. */
  amount: decimal,
  /** Equity touching this is a breach. */
  floor: decimal,
  /** Equity touching this sets off auto-protect: the floor plus the buffer. */
  line: decimal,
});
export type Limit = z.output<typeof limit>;

/** A limit that is off is null. */
export const limits = z.object({ dailyLoss: limit.nullable(), drawdown: limit.nullable() });
export type Limits = z.output<typeof limits>;
export type LimitName = keyof Limits;
export const LIMIT_NAMES: readonly LimitName[] = ['dailyLoss', 'drawdown'];

/** What floors are measured from. */
export const baseline = z.object({
  /** At the last reset, shifted by the deposits and payouts since. */
  dayBalance: decimal,
  dayEquity: decimal,
  /** The highest each has been. */
  peaks: z.object({ closedBalance: decimal, endOfDayBalance: decimal, equity: decimal }),
});
export type Baseline = z.output<typeof baseline>;

export function dayStartOf({ dayStartBasis }: RuleSet, { dayBalance, dayEquity }: Baseline): Decimal {
  if (dayStartBasis === 'higher') return big(dayBalance).gt(dayEquity) ? dayBalance : dayEquity;
  return dayStartBasis === 'balance' ? dayBalance : dayEquity;
}

function limitBelow(top: Big, amount: Big, bufferPct: Decimal): Limit {
  const floor = top.minus(amount);
  return {
    amount: amount.toFixed(),
    floor: floor.toFixed(),
    line: floor.plus(percentOf(bufferPct, amount)).toFixed(),
  };
}

function dailyLossLimit(rules: RuleSet, from: Baseline): Limit | null {
  if (rules.dailyLossLimit === null) return null;
  const dayStart = dayStartOf(rules, from);
  const whole = rules.dailyPercentOf === 'dayStart' ? dayStart : (rules.startBalance ?? dayStart);
  const amount =
    rules.dailyLossBasis === 'percent' ? percentOf(rules.dailyLossLimit, whole) : big(rules.dailyLossLimit);
  return limitBelow(big(dayStart), amount, rules.autoProtectBufferPct);
}

function drawdownLimit(rules: RuleSet, from: Baseline): Limit | null {
  if (rules.maxDrawdown === null) return null;
  const amount = big(rules.maxDrawdown);
  const start = big(rules.startBalance ?? from.dayBalance);
  let top = rules.drawdownType === 'trailing' ? greatest(start, big(from.peaks[rules.trailOn])) : start;
  if (rules.trailStopsAtStart) top = least(top, start.plus(amount));
  return limitBelow(top, amount, rules.autoProtectBufferPct);
}

export function limitsOf(rules: RuleSet, from: Baseline): Limits {
  return { dailyLoss: dailyLossLimit(rules, from), drawdown: drawdownLimit(rules, from) };
}

/** What can still be lost under one limit. The day's profit does not enlarge the day's limit. */
export function remainingUnder(name: LimitName, { floor, amount }: Limit, equity: Big): Big {
  const aboveFloor = greatest(ZERO, equity.minus(big(floor)));
  return name === 'dailyLoss' ? least(aboveFloor, big(amount)) : aboveFloor;
}

/** What can still be lost under the nearer limit; null when both are off. */
export function remainingDD({ dailyLoss, drawdown }: Limits, equity: Big): Big | null {
  const today = dailyLoss && remainingUnder('dailyLoss', dailyLoss, equity);
  const overall = drawdown && remainingUnder('drawdown', drawdown, equity);
  return today && overall ? least(today, overall) : (today ?? overall);
}

/** The auto-protect line that falling equity meets first. */
export function firstLine({ dailyLoss, drawdown }: Limits): (Limit & { name: LimitName }) | null {
  if (dailyLoss && (!drawdown || big(dailyLoss.line).gte(big(drawdown.line))))
    return { name: 'dailyLoss', ...dailyLoss };
  return drawdown && { name: 'drawdown', ...drawdown };
}
