import {
  type Baseline,
  LIMIT_NAMES,
  type LimitName,
  type Limits,
  type TradingDay,
  firstLine,
  limitsOf,
} from '@risk-guardian/core/limits';
import { lastTradingMoment } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Big, HOUR_MS, type Instant, MINUTE_MS, big, greatest } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { hasLockout } from '../limits/lockouts';
import { type NamedLimit, linesReached } from '../limits/lines';

const WARN_BEFORE_MS = HOUR_MS;
const CLOSE_BEFORE_MS = 5 * MINUTE_MS;

/** The rules to judge by: those in force, or those about to be. */
export interface Terms {
  rules: RuleSet;
  baseline: Baseline;
  limits: Limits;
  today: TradingDay;
}

export interface ResetRisk {
  /** Tomorrow's first line, from an hour before the held symbols last trade. */
  tomorrow: NamedLimit | null;
  /** Whether they are in their last five minutes of trading before the reset. */
  isLastChance: boolean;
  recheckAt: Instant;
}

/** A day that starts from the balance can open below its own floor, when a floating loss is carried into it. */
export function resetRisk(
  { prices }: Account,
  broker: BrokerState,
  { rules, baseline, today }: Terms,
  now: Instant,
): ResetRisk {
  const risk: ResetRisk = { tomorrow: null, isLastChance: false, recheckAt: Infinity };
  let isNear = false;
  for (const name of new Set(broker.positions.map(({ symbol }) => symbol))) {
    const symbol = prices.symbols.get(name);
    const end = symbol ? lastTradingMoment(today.resetsAt, symbol) : today.resetsAt;
    isNear ||= now >= Math.min(today.resetsAt, now < end ? end : Infinity) - WARN_BEFORE_MS;
    risk.isLastChance ||= now >= end - CLOSE_BEFORE_MS && now < end;
    const moments = [end - WARN_BEFORE_MS, end - CLOSE_BEFORE_MS, end, today.resetsAt - WARN_BEFORE_MS];
    risk.recheckAt = Math.min(risk.recheckAt, ...moments.filter((at) => at > now));
  }
  if (!isNear) return risk;
  const { balance } = broker;
  const endOfDayBalance = greatest(big(balance), big(baseline.peaks.endOfDayBalance)).toFixed();
  const { dailyLoss, drawdown } = limitsOf(rules, {
    dayBalance: balance,
    dayEquity: balance,
    peaks: { ...baseline.peaks, endOfDayBalance },
  });
  return {
    ...risk,
    tomorrow: firstLine({ dailyLoss: rules.dayStartBasis === 'equity' ? null : dailyLoss, drawdown }),
  };
}

export interface Trip {
  cause: LimitName | 'resetRisk';
  limit: NamedLimit;
  /** Equity is above the line again, but its lockout still stands. */
  isLockoutOnly: boolean;
}

/** Why everything open must be closed now, if it must. */
export function tripOf(
  account: Account,
  { rules, limits }: Terms,
  risk: ResetRisk,
  equity: Big,
): Trip | null {
  if (!rules.autoProtect) return null;
  const [reached] = linesReached(limits, equity);
  if (reached) return { cause: reached.name, limit: reached, isLockoutOnly: false };
  if (risk.isLastChance && risk.tomorrow && equity.lte(risk.tomorrow.line)) {
    return { cause: 'resetRisk', limit: risk.tomorrow, isLockoutOnly: false };
  }
  const name = rules.armed ? LIMIT_NAMES.find((cause) => hasLockout(account, cause)) : undefined;
  if (!name) return null;
  const unset = { amount: '0', floor: '0', line: '0' };
  return { cause: name, limit: { name, ...(limits[name] ?? unset) }, isLockoutOnly: true };
}
