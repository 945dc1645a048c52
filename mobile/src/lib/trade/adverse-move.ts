import { capsOf, floatingLoss, isInIdea } from '@risk-guardian/core/caps';
import { firstLine } from '@risk-guardian/core/limits';
import { favourableMove, valuePerLot, type Position } from '@risk-guardian/core/market';
import { big, floorToStep, least, percentOf, sum, type Big, type Decimal } from '@risk-guardian/core/values';
import type { AccountView, Simulation } from '@risk-guardian/core/wire';

import type { Pricing } from './units';

/** A move lands this far past its mark, so that rounding cannot leave it short. */
const OVERSHOOT = '1.005';
const USUAL_LOSS_PCT = '1';

export interface PriceMove {
  /** A signed price distance. */
  by: Decimal;
  loss: Decimal;
}

export interface AdverseMoves {
  partWay: PriceMove;
  /** To the nearest stop, or to where auto-protect fires. Null when nothing lies ahead. */
  allTheWay: (PriceMove & { reaches: 'stop' | 'guard' }) | null;
}

type Watched = Pick<AccountView, 'rules' | 'limits' | 'ideas'>;

/** What may still be lost in one symbol before each of auto-protect's lines. */
function lossesToLines(
  { rules, limits, ideas }: Watched,
  { equity, positions }: Simulation,
  { symbol, side }: Pick<Position, 'symbol' | 'side'>,
): Big[] {
  if (!rules.autoProtect) return [];
  const caps = capsOf(rules);
  const line = firstLine(limits)?.line;
  // The guard may not have heard of the newest position yet, so the idea's open part is the broker's.
  const held = positions.filter((position) => position.symbol === symbol);
  const closedLosses = ideas
    .filter((idea) => isInIdea(idea, { symbol, side }))
    .map(({ closedLoss }) => closedLoss);
  const ideaLoss = sum([floatingLoss(ideas, held), ...closedLosses]);
  return [
    line && big(equity).minus(line),
    caps.floatingLoss && big(caps.floatingLoss.line).minus(floatingLoss(ideas, positions)),
    caps.ideaLoss && big(caps.ideaLoss.line).minus(ideaLoss),
  ].flatMap((loss) => loss || []);
}

/**
 * Moves of a simulated price against what is held in a symbol. The longer one ends where something first acts, since
 * a jump beyond that is a gap, which no guard can stop. Null when the positions cancel out.
 */
export function adverseMoves(
  account: Watched,
  simulation: Simulation,
  { symbol, tickValue }: Pricing,
): AdverseMoves | null {
  const held = simulation.positions.filter((position) => position.symbol === symbol.name);
  const netLots = sum(held.map(({ side, volume }) => big(volume).times(side === 'buy' ? 1 : -1)));
  const lossPerPoint = valuePerLot(netLots.abs(), symbol.tickSize, tickValue);
  if (!lossPerPoint.gt(0)) return null;
  const side = netLots.gt(0) ? 'buy' : 'sell';
  const moveOf = (distance: Big): PriceMove => {
    const by = floorToStep(distance, symbol.tickSize).plus(symbol.tickSize);
    return { by: (side === 'buy' ? by.negated() : by).toFixed(), loss: by.times(lossPerPoint).toFixed() };
  };

  const toStops = held.flatMap(({ side: own, sl, currentPrice }) =>
    own === side && sl ? favourableMove(side, sl, currentPrice) : [],
  );
  const toLines = lossesToLines(account, simulation, { symbol: symbol.name, side }).map((loss) =>
    loss.dividedBy(lossPerPoint),
  );
  const ahead = [...toStops, ...toLines].filter((distance) => distance.gt(0));
  if (ahead.length === 0) {
    return {
      partWay: moveOf(percentOf(USUAL_LOSS_PCT, simulation.equity).dividedBy(lossPerPoint)),
      allTheWay: null,
    };
  }
  const nearest = ahead.reduce(least);
  const reaches = toStops.includes(nearest) ? 'stop' : 'guard';
  return {
    partWay: moveOf(nearest.dividedBy(2)),
    allTheWay: { ...moveOf(nearest.times(OVERSHOOT)), reaches },
  };
}
