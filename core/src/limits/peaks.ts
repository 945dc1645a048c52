import { type Decimal, big } from '../values';
import type { Baseline } from './limits';

type Peaks = Baseline['peaks'];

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
