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
export const limits = z.object({
  dailyLoss: limit.nullable(),
  drawdown: limit.nullable(),
  /** The trader's own daily stop. It has no buffer, so its line is its floor, and reaching it is no breach. */
  ownDaily: limit.nullable().default(null),
});
export type Limits = z.output<typeof limits>;
export const NO_LIMITS: Limits = { dailyLoss: null, drawdown: null, ownDaily: null };

/** The firm's limits: touching one of their floors is a breach. */
export const LIMIT_NAMES = ['dailyLoss', 'drawdown'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

/** Every limit at whose line auto-protect fires. */
export const LINE_NAMES = [...LIMIT_NAMES, 'ownDaily'] as const;
export type LineName = (typeof LINE_NAMES)[number];

/** The highest each has been. */
export const peaks = z.object({ closedBalance: decimal, endOfDayBalance: decimal, equity: decimal });
export type Peaks = z.output<typeof peaks>;

/** What floors are measured from. Equity is always the trader's own: the broker's less credit. */
export const baseline = z.object({
  /** At the last reset, shifted by the deposits, payouts and adjustments since. */
  dayBalance: decimal,
  dayEquity: decimal,
  peaks,
  /** Starting from the balance that the last payout left; null before the first. */
  peaksSincePayout: peaks.nullable().default(null),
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

/** Which of the baseline's peaks a trailing floor follows. */
export function trailedPeaksOf({ afterPayout }: RuleSet, from: Baseline): 'peaks' | 'peaksSincePayout' {
  return afterPayout === 'trailRestarts' && from.peaksSincePayout ? 'peaksSincePayout' : 'peaks';
}

/** The peak that a trailing floor follows, also once the floor has stopped at the start balance. */
export function trailingPeakOf(rules: RuleSet, from: Baseline): Decimal {
  const trailed = trailedPeaksOf(rules, from);
  const peak = (from[trailed] ?? from.peaks)[rules.trailOn];
  const start = rules.startBalance ?? from.dayBalance;
  // Only a payout can start a peak again from under the start balance.
  return trailed === 'peaks' && big(peak).lt(big(start)) ? start : peak;
}

function drawdownLimit(rules: RuleSet, from: Baseline): Limit | null {
  if (rules.maxDrawdown === null) return null;
  const amount = big(rules.maxDrawdown);
  const start = big(rules.startBalance ?? from.dayBalance);
  let top = rules.drawdownType === 'trailing' ? big(trailingPeakOf(rules, from)) : start;
  if (rules.trailStopsAtStart) top = least(top, start.plus(amount));
  if (rules.afterPayout === 'floorToStart' && from.peaksSincePayout) top = greatest(top, start.plus(amount));
  return limitBelow(top, amount, rules.autoProtectBufferPct);
}

function ownDailyLimit(rules: RuleSet, from: Baseline): Limit | null {
  if (rules.ownDailyLimit === null) return null;
  return limitBelow(big(dayStartOf(rules, from)), big(rules.ownDailyLimit), '0');
}

export function limitsOf(rules: RuleSet, from: Baseline): Limits {
  return {
    dailyLoss: dailyLossLimit(rules, from),
    drawdown: drawdownLimit(rules, from),
    ownDaily: ownDailyLimit(rules, from),
  };
}

/** What can still be lost under one limit. The day's profit does not enlarge a daily limit. */
export function remainingUnder(name: LineName, { floor, amount }: Limit, equity: Big): Big {
  const aboveFloor = greatest(ZERO, equity.minus(big(floor)));
  return name === 'drawdown' ? aboveFloor : least(aboveFloor, big(amount));
}

/** The most that one trade may risk under a limit, however far equity is above it; null where that has no end. */
export function mostRiskUnder(
  name: LineName,
  { amount, floor, line }: Limit,
  keepsBuffer: boolean,
): Big | null {
  if (name === 'drawdown') return null;
  return keepsBuffer ? big(amount).plus(big(floor)).minus(big(line)) : big(amount);
}

/** What can still be lost under the nearest limit; null when all are off. */
export function remainingDD(all: Partial<Limits>, equity: Big): Big | null {
  let nearest: Big | null = null;
  for (const name of LINE_NAMES) {
    const one = all[name];
    const remaining = one && remainingUnder(name, one, equity);
    if (remaining) nearest = nearest ? least(nearest, remaining) : remaining;
  }
  return nearest;
}
