import { LINE_NAMES, type Limit, type Limits, type LineName } from '@risk-guardian/core/limits';
import type { Big } from '@risk-guardian/core/values';

export const LIMIT_WORDS: Record<LineName, string> = {
  dailyLoss: 'daily loss',
  drawdown: 'drawdown',
  ownDaily: 'own daily stop',
};

export type NamedLimit = Limit & { name: LineName };

export function namedLimits(limits: Limits): NamedLimit[] {
  return LINE_NAMES.flatMap((name) => {
    const limit = limits[name];
    return limit ? [{ name, ...limit }] : [];
  });
}

/** The limits whose auto-protect line equity has reached, the one it met first in front. */
export function linesReached(limits: Limits, equity: Big): NamedLimit[] {
  return namedLimits(limits)
    .filter(({ line }) => equity.lte(line))
    .sort((first, second) => Number(second.line) - Number(first.line));
}

/** The trader's own daily stop locks out as the firm's daily limit does. */
export function lockoutCauseOf(name: LineName): 'dailyLoss' | 'drawdown' {
  return name === 'drawdown' ? name : 'dailyLoss';
}
