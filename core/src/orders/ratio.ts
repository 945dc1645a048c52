import type { Decimal } from '../values';

/** Well above a float's error, and well below what a tick or a cent changes. */
const EPSILON = 1e-7;

/**
 * A ratio rounded down to `places`, so that one just short of a minimum never reads as the minimum. It is only shown,
 * never judged, so it is spared an exact long division.
 */
export function shownRatio(part: number, whole: number, places: number): Decimal {
  const scale = 10 ** places;
  return String(Math.floor((part / whole) * scale + EPSILON) / scale);
}
