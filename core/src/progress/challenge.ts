import { z } from 'zod';
import type { RuleSet } from '../rules';
import { type Big, type Decimal, ZERO, big, decimal, greatest, percentOf } from '../values';

/** How far a phase is from being passed, by our count. The firm decides who has passed. */
export const challenge = z.object({
  /** The closed profit that passing takes. */
  target: decimal,
  /** Closed, over the start balance; negative when behind. */
  profit: decimal,
  /** The days that count so far. */
  tradingDays: z.number(),
  /** The most that one day closed; 0 without a winning day. */
  bestDay: decimal,
  /** The best day as a percentage of the profit; null without a profit. */
  bestDayShare: decimal.nullable(),
  /** Each is true where the phase has no such rule. */
  isTargetMet: z.boolean(),
  areDaysMet: z.boolean(),
  isBestDayMet: z.boolean(),
  /** All three were met with nothing open. It stays so until the phase or its terms change. */
  isPassed: z.boolean(),
});
export type Challenge = z.output<typeof challenge>;

export interface DayResult {
  /** Closed P&L. */
  net: Decimal;
  /** Whether a position was opened. */
  hasEntry: boolean;
}

export interface DayTally {
  tradingDays: number;
  bestDay: Big;
}

const NO_DAYS: DayTally = { tradingDays: 0, bestDay: ZERO };

/** Adds `days` to a tally, so that past days need be counted only once. */
export function tallyDays(
  { minDayProfit }: RuleSet,
  days: readonly DayResult[],
  earlier = NO_DAYS,
): DayTally {
  const counted = days.filter(({ net, hasEntry }) =>
    minDayProfit === null ? hasEntry : big(net).gte(minDayProfit),
  );
  return {
    tradingDays: earlier.tradingDays + counted.length,
    bestDay: days.reduce((best, { net }) => greatest(best, big(net)), earlier.bestDay),
  };
}

/** Null without a phase target. */
export function challengeOf(
  { phaseTarget, minTradingDays, bestDayPct }: RuleSet,
  profit: Big,
  { tradingDays, bestDay }: DayTally,
  isPassed: boolean,
): Challenge | null {
  if (phaseTarget === null) return null;
  return {
    target: phaseTarget,
    profit: profit.toFixed(),
    tradingDays,
    bestDay: bestDay.toFixed(),
    bestDayShare: profit.gt(0) ? bestDay.times(100).div(profit).decimalPlaces(2).toFixed() : null,
    isTargetMet: profit.gte(phaseTarget),
    areDaysMet: tradingDays >= (minTradingDays ?? 0),
    isBestDayMet: bestDayPct === null || bestDay.lte(percentOf(bestDayPct, greatest(ZERO, profit))),
    isPassed,
  };
}

export function meetsEveryTerm({ isTargetMet, areDaysMet, isBestDayMet }: Challenge): boolean {
  return isTargetMet && areDaysMet && isBestDayMet;
}

/** With the target met and days missing: what may still be lost from the balance with the target kept. Otherwise null. */
export function targetMargin(progress: Challenge | null): Big | null {
  if (!progress?.isTargetMet || progress.areDaysMet) return null;
  return big(progress.profit).minus(progress.target);
}
