import type { RuleSet } from '../rules';
import { type Decimal, big } from '../values';
import { type Baseline, type Peaks, trailedPeaksOf } from './limits';

export function peaksAt(balance: Decimal): Peaks {
  return { closedBalance: balance, endOfDayBalance: balance, equity: balance };
}

/** Each is at least the one before it: a day's last balance was a balance, and a balance was once equity. */
export const PEAKS_RISING: readonly (keyof Peaks)[] = ['endOfDayBalance', 'closedBalance', 'equity'];

/** Sets one peak, and moves the others as far as it takes to keep them in order. */
export function withPeak(peaks: Peaks, name: keyof Peaks, value: Decimal): Peaks {
  const moved = PEAKS_RISING.filter((other, rank) =>
    rank < PEAKS_RISING.indexOf(name)
      ? big(peaks[other]).gt(value)
      : other === name || big(peaks[other]).lt(value),
  );
  return { ...peaks, ...Object.fromEntries(moved.map((other) => [other, value])) };
}

/** Sets the peak that a trailing floor follows under these rules. */
export function withTrailingPeak(rules: RuleSet, baseline: Baseline, value: Decimal): Baseline {
  const trailed = trailedPeaksOf(rules, baseline);
  return { ...baseline, [trailed]: withPeak(baseline[trailed] ?? baseline.peaks, rules.trailOn, value) };
}
