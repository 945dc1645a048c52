import { type Big, type Decimal, type Instant, big } from '../values';

export interface BalanceStep {
  at: Instant;
  change: Big | Decimal;
}

export interface CurvePoint {
  at: Instant;
  balance: Decimal;
}

const MOST_POINTS = 400;

/** Keeps both ends, and the highest and lowest point of each stretch, so that no peak or dip is lost. */
function thinned(points: CurvePoint[]): CurvePoint[] {
  if (points.length <= MOST_POINTS) return points;
  const inner = points.slice(1, -1);
  const size = Math.ceil(inner.length / (MOST_POINTS / 2 - 1));
  const kept = new Set([points[0], points.at(-1)]);
  for (let from = 0; from < inner.length; from += size) {
    const stretch = inner.slice(from, from + size).sort((a, b) => Number(a.balance) - Number(b.balance));
    kept.add(stretch[0]).add(stretch.at(-1));
  }
  return points.filter((point) => kept.has(point));
}

/** Works back from the balance now through `steps`, which are oldest first and none before `from`. */
export function curveThrough(steps: readonly BalanceStep[], from: Instant, now: CurvePoint): CurvePoint[] {
  const points = [now];
  let balance = big(now.balance);
  for (const { at, change } of [...steps].reverse()) {
    const before = balance.minus(change);
    if (!before.eq(balance)) points.push({ at: Math.min(at, now.at), balance: balance.toFixed() });
    balance = before;
  }
  // Before its first deposit the account did not exist.
  if (!balance.isZero() || points.length === 1)
    points.push({ at: Math.min(from, now.at), balance: balance.toFixed() });
  return thinned(points.reverse());
}
