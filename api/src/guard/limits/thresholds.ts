import { type Limits, type LockoutCause, dayStartOf } from '@risk-guardian/core/limits';
import type { Terms } from '@risk-guardian/core/policies';
import { type Big, type Decimal, ZERO, big } from '@risk-guardian/core/values';
import type { Threshold } from '../state/excuses';

export type LimitTerms = Pick<Terms, 'rules' | 'baseline' | 'limits'>;

interface ThresholdFacts {
  /** Null while it is off. */
  level: (terms: LimitTerms) => Decimal | number | null | undefined;
  /** Equity falls to its thresholds; trades, profit and losses rise to theirs. */
  measure: 'dayEquity' | 'equity' | 'rising';
  /** The lockout that meeting it starts. */
  cause?: LockoutCause;
}

const lineOf =
  (name: keyof Limits): ThresholdFacts['level'] =>
  ({ rules, limits }) =>
    rules.autoProtect ? limits[name]?.line : null;

export const THRESHOLDS: Record<Threshold, ThresholdFacts> = {
  dailyLossLine: { level: lineOf('dailyLoss'), measure: 'dayEquity', cause: 'dailyLoss' },
  dailyLossFloor: { level: ({ limits }) => limits.dailyLoss?.floor, measure: 'dayEquity' },
  ownDailyLine: { level: lineOf('ownDaily'), measure: 'dayEquity', cause: 'dailyLoss' },
  drawdownLine: { level: lineOf('drawdown'), measure: 'equity', cause: 'drawdown' },
  drawdownFloor: { level: ({ limits }) => limits.drawdown?.floor, measure: 'equity' },
  maxTradesPerDay: { level: ({ rules }) => rules.maxTradesPerDay, measure: 'rising', cause: 'maxTrades' },
  profitTargetDaily: { level: ({ rules }) => rules.profitTargetDaily, measure: 'rising', cause: 'green' },
  maxIdeaLoss: { level: ({ rules }) => rules.maxIdeaLoss, measure: 'rising' },
  maxFloatingLoss: { level: ({ rules }) => rules.maxFloatingLoss, measure: 'rising' },
};

export function levelOf(name: Threshold, terms: LimitTerms): Big | null {
  const level = THRESHOLDS[name].level(terms) ?? null;
  return level === null ? null : big(level);
}

export function isOnEquity(name: Threshold): boolean {
  return THRESHOLDS[name].measure !== 'rising';
}

export function meets(name: Threshold, value: Big, level: Big | null): boolean {
  return level !== null && (isOnEquity(name) ? value.lte(level) : value.gte(level));
}

/** What a remembered level counts from, so that a daily one follows deposits, payouts and resets. */
export function originOf(name: Threshold, { rules, baseline }: LimitTerms): Big {
  return baseline && THRESHOLDS[name].measure === 'dayEquity' ? big(dayStartOf(rules, baseline)) : ZERO;
}
