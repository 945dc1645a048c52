import { type Position, type Quote, type SymbolSpec, favourableMove, valuePerLot } from '../market';
import { type Big, type Decimal, ZERO, big, greatest, sum } from '../values';
import { type Idea, commissionsPaid } from './ideas';

type Marked = Pick<Position, 'id' | 'profit'>;

/** What a position is down, with swap and commission; nothing for a winner. */
function presentLoss({ profit }: Pick<Position, 'profit'>, commissionPaid: Decimal): Big {
  return greatest(ZERO, big(commissionPaid).minus(big(profit)));
}

/** The positions that are down, each with its loss. `positions` are at the latest prices. */
export function losingPositions<Held extends Marked>(
  ideas: readonly Idea[],
  positions: readonly Held[],
): { position: Held; loss: Big }[] {
  const paid = commissionsPaid(ideas);
  return positions
    .map((position) => ({ position, loss: presentLoss(position, paid.get(position.id) ?? '0') }))
    .filter(({ loss }) => loss.gt(ZERO));
}

/** What the losing positions are down together: the figure that `maxFloatingLoss` caps. */
export function floatingLoss(ideas: readonly Idea[], positions: readonly Marked[]): Big {
  return sum(losingPositions(ideas, positions).map(({ loss }) => loss));
}

export function positionsOf<Held extends Pick<Position, 'id'>>(
  { legs }: Idea,
  positions: readonly Held[],
): Held[] {
  const ids = new Set(legs.map(({ positionId }) => positionId));
  return positions.filter(({ id }) => ids.has(id));
}

/** An idea's closed losses plus its floating ones: the figure that `maxIdeaLoss` caps. */
export function ideaLoss(idea: Idea, positions: readonly Marked[]): Big {
  return floatingLoss([idea], positionsOf(idea, positions)).plus(big(idea.closedLoss));
}

/** What a price move in a symbol is worth. */
export type Pricing = Pick<SymbolSpec, 'tickSize'> & Pick<Quote, 'tickValue'>;

/**
 * What a position counts against the caps: its loss from the open price to the stop, with swap and `commission`. A stop
 * at or past break-even risks nothing, and a position without one counts at its present loss.
 */
export function riskAtStop(
  position: Pick<Position, 'side' | 'volume' | 'openPrice' | 'sl' | 'costs' | 'profit'>,
  { tickSize, tickValue }: Pricing,
  commission: Decimal,
): Big {
  const { side, volume, openPrice, sl, costs } = position;
  if (sl === null) return presentLoss(position, commission);
  const distance = favourableMove(side, sl, openPrice);
  if (distance.lte(ZERO)) return ZERO;
  const loss = valuePerLot(distance.times(big(volume)), tickSize, tickValue);
  return greatest(ZERO, sum([loss, commission]).minus(big(costs)));
}
