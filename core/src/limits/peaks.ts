import type { RuleSet } from '../rules';
import { type Decimal, big, greatest } from '../values';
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

/** The baseline of a day that opens on this balance and equity. */
export function tomorrowsBaseline(baseline: Baseline, balance: Decimal, equity = balance): Baseline {
  const raised = (peaks: Peaks): Peaks => ({
    ...peaks,
    endOfDayBalance: greatest(big(peaks.endOfDayBalance), big(balance)).toFixed(),
  });
  return {
    dayBalance: balance,
    dayEquity: equity,
    peaks: raised(baseline.peaks),
    peaksSincePayout: baseline.peaksSincePayout && raised(baseline.peaksSincePayout),
  };
}
