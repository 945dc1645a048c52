import { type Big, ZERO } from '../values';

/** A cost that grows by `slope` for each unit of level between `from` and `to`. */
export interface Ramp {
  from: Big;
  to: Big;
  slope: Big;
}

/** The highest level at which the ramps together cost no more than `budget`; null if they fit whole. */
export function commonLevel(ramps: readonly Ramp[], budget: Big): Big | null {
  const bends = ramps
    .filter(({ from, to }) => to.gt(from))
    .flatMap(({ from, to, slope }) => [
      { at: from, change: slope },
      { at: to, change: slope.negated() },
    ])
    .sort((first, second) => first.at.comparedTo(second.at) ?? 0);
  if (budget.lt(ZERO)) return bends.length > 0 ? ZERO : null;

  let [level, slope, left] = [ZERO, ZERO, budget];
  for (const { at, change } of bends) {
    const cost = slope.times(at.minus(level));
    if (cost.gt(left)) return level.plus(left.dividedBy(slope));
    [level, slope, left] = [at, slope.plus(change), left.minus(cost)];
  }
  return null;
}
