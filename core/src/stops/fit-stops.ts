import { favourableMove } from '../market';
import {
  type Big,
  type Decimal,
  ONE,
  ZERO,
  big,
  floorToStep,
  greatest,
  least,
  percentOf,
  sum,
} from '../values';
import { type Ramp, commonLevel } from './common-level';
import { type Bound, type Exposed, boundsOf, distanceToBudget, exposed, takenAtStops } from './outlook';
import type { FitReason, StopContext, StopLeg } from './stop-context';

const FURTHEST_PCT = '20';
/** Distances are rounded to this first, so that a division's error cannot cost a whole tick. */
const DISTANCE_PLACES = 12;

export interface FittedStop {
  positionId: string;
  from: Decimal | null;
  to: Decimal;
  reason: FitReason;
}

export interface FitResult {
  stops: FittedStop[];
  /** Positions whose loss is already past the risk rule, so that no stop can keep to it. */
  pastRisk: string[];
}

/** `reason` is set once something has drawn the stop in. */
interface Draft extends Exposed {
  isMovable: boolean;
  reason: FitReason | null;
}

function drawIn(draft: Draft, distance: Big, reason: FitReason): void {
  if (distance.lt(draft.distance)) Object.assign(draft, { distance, reason });
}

function furthest({ currentPrice }: StopLeg): Big {
  return percentOf(FURTHEST_PCT, currentPrice);
}

/** Symbols held on both sides get no stops, since a whipsaw would hit both. */
export function hedgedSymbols(held: readonly Pick<StopLeg, 'symbol' | 'side'>[]): Set<string> {
  const bought = new Set(held.filter(({ side }) => side === 'buy').map(({ symbol }) => symbol));
  return new Set(
    held.filter(({ side, symbol }) => side === 'sell' && bought.has(symbol)).map(({ symbol }) => symbol),
  );
}

function bySymbol(drafts: readonly Draft[]): Draft[][] {
  const groups = new Map<string, Draft[]>();
  for (const draft of drafts) groups.set(draft.leg.symbol, [...(groups.get(draft.leg.symbol) ?? []), draft]);
  return [...groups.values()];
}

function rampOf(bound: Bound, { leg, slope, distance }: Draft): Ramp {
  return { from: greatest(ZERO, bound.takenNow(leg).negated().dividedBy(slope)), to: distance, slope };
}

function atPresentPrice(drafts: readonly Draft[]): Exposed[] {
  return drafts.map((draft) => ({ ...draft, distance: ZERO }));
}

/** Cuts the largest risks among `sharing` to a common level, at which they take no more than `budget`. */
function share(bound: Bound, sharing: readonly Draft[], budget: Big): void {
  const groups = bySymbol(sharing).map((drafts) => {
    const now = takenAtStops(bound, atPresentPrice(drafts));
    return { drafts, now, risk: takenAtStops(bound, drafts).minus(now) };
  });
  const level = commonLevel(
    groups.map(({ risk }) => ({ from: ZERO, to: risk, slope: ONE })),
    budget.minus(sum(groups.map(({ now }) => now))),
  );
  if (!level) return;
  for (const { drafts } of groups) {
    const distance = commonLevel(
      drafts.map((draft) => rampOf(bound, draft)),
      level,
    );
    if (distance) for (const draft of drafts) drawIn(draft, distance, bound.reason);
  }
}

/** Pending orders keep their part of the room, those that fit in it. */
function lessPendingOrders(room: Big, risks: readonly Decimal[]): Big {
  return risks.reduce((left, risk) => (left.gt(risk) ? left.minus(risk) : left), room);
}

function fitWithin(bound: Bound, drafts: readonly Draft[], pendingRisks: readonly Decimal[]): void {
  const covered = drafts.filter(({ leg }) => bound.covers(leg));
  const fixed = covered.filter(({ isMovable }) => !isMovable);
  const movable = covered.filter(({ isMovable }) => isMovable);
  const own = movable.filter(({ leg }) => leg.standing === 'own');
  const rest = movable.filter(({ leg }) => leg.standing !== 'own');
  // If the stops that cannot be moved pass the line by themselves, cutting the others to nothing would not help.
  const isHopeless = takenAtStops(bound, fixed).gt(bound.toLine);
  const room = bound.toLine.minus(takenAtStops(bound, isHopeless ? atPresentPrice(fixed) : fixed));
  const left = room.minus(takenAtStops(bound, own));
  if (left.lt(takenAtStops(bound, atPresentPrice(rest)))) share(bound, movable, room);
  else share(bound, rest, bound.isCap ? left : lessPendingOrders(left, pendingRisks));
}

/** Rounded towards the market, and no nearer than the broker allows. Null where that would not tighten the stop. */
function stopOf({ leg, distance, reason }: Draft): FittedStop | null {
  if (!reason) return null;
  const { id, side, sl, currentPrice, tickSize, minDistance } = leg;
  const sign = side === 'buy' ? -1 : 1;
  const priceAt = (away: Big): Big => away.times(sign).plus(currentPrice);
  const down = (price: Big): Big => floorToStep(price, tickSize);
  const up = (price: Big): Big => (down(price).eq(price) ? price : down(price).plus(tickSize));
  const wanted = priceAt(least(distance, furthest(leg)).decimalPlaces(DISTANCE_PLACES));
  const nearest = priceAt(greatest(big(minDistance), big(tickSize)));
  const to = (
    side === 'buy' ? least(up(wanted), down(nearest)) : greatest(down(wanted), up(nearest))
  ).toFixed();
  const isTighter = sl === null || favourableMove(side, sl, to).gt(ZERO);
  return isTighter && Number(to) > 0 ? { positionId: id, from: sl, to, reason } : null;
}

/** The stops to add or tighten so that, with every stop hit, equity is on the first line and each cap on its own. */
export function fitStops(context: StopContext): FitResult {
  const hedged = hedgedSymbols(context.legs);
  const pastRisk: string[] = [];
  const drafts = context.legs.map((leg): Draft => {
    const isMovable = leg.standing !== 'fixed' && !hedged.has(leg.symbol);
    const draft: Draft = { isMovable, reason: null, ...exposed(leg) };
    if (!isMovable) return draft;
    if (leg.sl === null) Object.assign(draft, { distance: furthest(leg), reason: 'distance' });
    const toBudget = leg.riskBudget === null ? null : distanceToBudget(draft, leg.riskBudget);
    if (toBudget?.lte(ZERO)) {
      pastRisk.push(leg.id);
      return { ...draft, isMovable: false, distance: ZERO, reason: null };
    }
    if (toBudget) drawIn(draft, toBudget, 'risk');
    return draft;
  });
  for (const bound of boundsOf(context)) fitWithin(bound, drafts, context.pendingRisks);
  return { stops: drafts.flatMap((draft) => stopOf(draft) ?? []), pastRisk };
}

/** What a stop was fitted to, as the end of "…so that". */
export const FIT_WORDS: Record<FitReason, string> = {
  dailyLoss: 'it closes before your daily loss limit',
  drawdown: 'it closes before your maximum drawdown',
  ownDaily: 'it closes at your own daily stop',
  ideaLoss: 'it closes before the cap on one idea',
  floatingLoss: 'it closes before the cap on floating loss',
  openRisk: 'your stops stay within the cap on open risk',
  risk: 'it keeps to your risk per trade',
  distance: 'it has a stop at the broker',
};
