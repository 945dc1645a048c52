import { type Big, big } from '../values';
import { LINE_NAMES, type Limit, type LimitName, type Limits, type LineName } from './limits';

export const LIMIT_WORDS: Record<LineName, string> = {
  dailyLoss: 'daily loss',
  drawdown: 'drawdown',
  ownDaily: 'own daily stop',
};

export type NamedLimit = Limit & { name: LineName };

export function namedLimits(limits: Partial<Limits>): NamedLimit[] {
  const named: NamedLimit[] = [];
  for (const name of LINE_NAMES) {
    const limit = limits[name];
    if (limit) named.push({ name, amount: limit.amount, floor: limit.floor, line: limit.line });
  }
  return named;
}

/** The auto-protect line that falling equity meets first. */
export function firstLine(limits: Partial<Limits>): NamedLimit | null {
  return namedLimits(limits).reduce<NamedLimit | null>(
    (first, limit) => (!first || big(limit.line).gt(big(first.line)) ? limit : first),
    null,
  );
}

/** The limits whose auto-protect line equity has reached, the one it met first in front. */
export function linesReached(limits: Limits, equity: Big): NamedLimit[] {
  return namedLimits(limits)
    .filter(({ line }) => equity.lte(big(line)))
    .sort((first, second) => Number(second.line) - Number(first.line));
}

/** The trader's own daily stop locks out as the firm's daily limit does. */
export function lockoutCauseOf(name: LineName): LimitName {
  return name === 'drawdown' ? name : 'dailyLoss';
}
