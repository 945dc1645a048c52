import { LIMIT_NAMES, type Limit, type LimitName, type Limits } from '@risk-guardian/core/limits';
import type { Big } from '@risk-guardian/core/values';

export const LIMIT_WORDS: Record<LimitName, string> = { dailyLoss: 'daily loss', drawdown: 'drawdown' };

export type NamedLimit = Limit & { name: LimitName };

/** The limits whose auto-protect line equity has reached, the one it met first in front. */
export function linesReached(limits: Limits, equity: Big): NamedLimit[] {
  return LIMIT_NAMES.flatMap((name) => {
    const limit = limits[name];
    return limit && equity.lte(limit.line) ? [{ name, ...limit }] : [];
  }).sort((first, second) => Number(second.line) - Number(first.line));
}
