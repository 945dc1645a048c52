import { type Cap, capsOf, isInIdea } from '../caps';
import { LINE_NAMES, type Limits, mostRiskUnder } from '../limits';
import { favourableMove, valuePerLot } from '../market';
import { type Big, type Decimal, ZERO, big, greatest, sum } from '../values';
import type { FitReason, StopContext, StopLeg } from './stop-context';

/** A position, with what the price's moving against it costs. */
export interface Exposed {
  leg: StopLeg;
  /** What it loses for each unit that the price moves against it. */
  slope: Big;
  /** How far its stop is from the price. Without a stop it counts as it stands, at zero. */
  distance: Big;
}

/** Something that all stops together must stay within: a limit, or a cap. */
export interface Bound {
  reason: FitReason;
  covers(leg: StopLeg): boolean;
  /** What a position takes of it at the present price. Negative for a gain that must be lost first. */
  takenNow(leg: StopLeg): Big;
  isCap: boolean;
  /** What the positions may take before its line, and before the floor or the cap itself. */
  toLine: Big;
  toEnd: Big;
}

export function exposed(leg: StopLeg): Exposed {
  const { side, sl, currentPrice, volume, tickSize, tickValue } = leg;
  const distance = sl === null ? ZERO : greatest(ZERO, favourableMove(side, sl, currentPrice));
  return { leg, slope: valuePerLot(big(volume), tickSize, tickValue), distance };
}

function isAtBreakEven({ side, sl, openPrice }: StopLeg): boolean {
  return sl !== null && favourableMove(side, openPrice, sl).gte(ZERO);
}

/** At the present price, with all its commission; negative for a gain. */
function lossFromOpening({ profit, commissionPaid, commissionDue }: StopLeg): Big {
  return sum([commissionPaid, commissionDue]).minus(profit);
}

function capBound(reason: FitReason, cap: Cap, spent: Decimal, covers: (leg: StopLeg) => boolean): Bound {
  return {
    reason,
    covers: (leg) => covers(leg) && !isAtBreakEven(leg),
    takenNow: lossFromOpening,
    isCap: true,
    toLine: big(cap.line).minus(spent),
    toEnd: big(cap.amount).minus(spent),
  };
}

/** The narrowest first, so that what an idea cannot use is left for the others. */
export function boundsOf({ rules, limits, equity, ideas }: StopContext): Bound[] {
  const caps = capsOf(rules);
  const { ideaLoss } = caps;
  const ofIdeas = ideaLoss
    ? ideas.map((idea) => capBound('ideaLoss', ideaLoss, idea.closedLoss, (leg) => isInIdea(idea, leg)))
    : [];
  const ofAll = (['floatingLoss', 'openRisk'] as const).flatMap((name) =>
    caps[name] ? [capBound(name, caps[name], '0', () => true)] : [],
  );
  const ofLimits = LINE_NAMES.flatMap((reason): Bound[] => {
    const limit = limits[reason];
    if (!limit) return [];
    const [toLine, toEnd] = [big(equity).minus(limit.line), big(equity).minus(limit.floor)];
    const takenNow = ({ commissionDue }: StopLeg): Big => big(commissionDue);
    return [{ reason, covers: () => true, takenNow, isCap: false, toLine, toEnd }];
  });
  return [...ofIdeas, ...ofAll, ...ofLimits];
}

/** What a position takes of a bound once its stop is hit. */
function takenAtStop(bound: Bound, { leg, slope, distance }: Exposed): Big {
  return bound.covers(leg) ? greatest(ZERO, bound.takenNow(leg).plus(slope.times(distance))) : ZERO;
}

export function takenAtStops(bound: Bound, positions: readonly Exposed[]): Big {
  return sum(positions.map((position) => takenAtStop(bound, position)));
}

/** Whether all stops together would leave less than half the buffer, or pass the cap on open risk. */
export function areStopsTooWide(context: StopContext): boolean {
  const positions = context.legs.map(exposed);
  return boundsOf(context).some((bound) =>
    takenAtStops(bound, positions).times(2).gt(bound.toLine.plus(bound.toEnd)),
  );
}

/** Whether fitting is called for, once it has been so for 30 seconds. */
export function needsFitting(context: StopContext): boolean {
  return (
    context.legs.some(({ sl, riskBudget }) => sl === null || riskBudget !== null) || areStopsTooWide(context)
  );
}

/** The day's profit lifts equity, but one trade may still risk no more than a daily limit. */
function risksMoreThanALimit(
  { leg, slope, distance }: Exposed,
  limits: Limits,
  keepsBuffer: boolean,
): boolean {
  const loss = slope.times(distance).plus(lossFromOpening(leg));
  return LINE_NAMES.some((name) => limits[name] && mostRiskUnder(name, limits[name], keepsBuffer)?.lt(loss));
}

/** Of stops that the trader has just set, taken in turn, those that the room and the caps would have let through. */
export function stopsWithinRoom(
  context: StopContext,
  ids: readonly string[],
  keepsBuffer: boolean,
): Set<string> {
  const positions = context.legs.map(exposed);
  const earlier = positions.filter(({ leg }) => !ids.includes(leg.id));
  const added = ids.flatMap((id) => positions.find(({ leg }) => leg.id === id) ?? []);
  const within = new Set(ids);
  for (const position of added)
    if (risksMoreThanALimit(position, context.limits, keepsBuffer)) within.delete(position.leg.id);
  for (const bound of boundsOf(context)) {
    let left = (keepsBuffer ? bound.toLine : bound.toEnd).minus(takenAtStops(bound, earlier));
    for (const position of added) {
      const taken = takenAtStop(bound, position);
      left = left.minus(taken);
      if (taken.gt(ZERO) && left.lt(ZERO)) within.delete(position.leg.id);
    }
  }
  return within;
}

/** How far the price may go against a position before its loss from the open price is `budget`. */
export function distanceToBudget({ leg, slope }: Exposed, budget: Big | Decimal): Big {
  return sum([budget])
    .dividedBy(slope)
    .plus(favourableMove(leg.side, leg.openPrice, leg.currentPrice));
}
