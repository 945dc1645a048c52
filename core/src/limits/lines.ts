import { type Big, big } from '../values';
import { LINE_NAMES, type Limit, type LimitName, type Limits, type LineName } from './limits';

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

/** The auto-protect line that falling equity meets first. */
export function firstLine(limits: Partial<Limits>): NamedLimit | null {
  let first: NamedLimit | null = null;
  for (const name of LINE_NAMES) {
    const limit = limits[name];
    if (limit && (!first || big(limit.line).gt(big(first.line)))) first = { name, ...limit };
  }
  return first;
}

/** The limits whose auto-protect line equity has reached, the one it met first in front. */
export function linesReached(limits: Limits, equity: Big): NamedLimit[] {
  return namedLimits(limits)
    .filter(({ line }) => equity.lte(line))
    .sort((first, second) => Number(second.line) - Number(first.line));
}

/** The trader's own daily stop locks out as the firm's daily limit does. */
export function lockoutCauseOf(name: LineName): LimitName {
  return name === 'drawdown' ? name : 'dailyLoss';
}
