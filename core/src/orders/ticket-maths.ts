import { firstLine } from '../limits';
import { type Position, closingPrice, favourableMove } from '../market';
import { type Decimal, big, floorToStep, percentOf, sum } from '../values';
import { entryPrice, lossPerLotOver, lotsWithin } from './measure';
import type { Order, OrderContext } from './order';

/** The size that loses `riskPct` of equity at the order's stop: "0" below the minimum lot, null when it cannot be told. */
export function volumeForRisk(
  order: Omit<Order, 'volume'>,
  riskPct: Decimal,
  context: OrderContext,
): Decimal | null {
  if (!order.sl || !context.quote) return null;
  const lossPerLot = lossPerLotOver(
    favourableMove(order.side, order.sl, entryPrice(order, context.quote)),
    context,
  );
  return lossPerLot.gt(0)
    ? lotsWithin(percentOf(riskPct, context.equity), lossPerLot, context).toFixed()
    : null;
}

/**
 * The price of this symbol at which auto-protect would fire, other symbols standing still, given the open positions and,
 * if there is one, the order being typed. Null when there is none.
 */
export function autoProtectPrice(
  positions: readonly Position[],
  draft: Order | null,
  context: OrderContext,
): Decimal | null {
  const { quote, symbol, rules } = context;
  const first = rules.autoProtect ? firstLine(context.limits) : null;
  if (!first || !quote) return null;
  const held = [
    ...positions.filter((position) => position.symbol === symbol.name),
    ...(draft ? [draft] : []),
  ];
  const netLots = sum(held.map(({ side, volume }) => (side === 'buy' ? big(volume) : big(volume).negated())));
  const valuePerPoint = lossPerLotOver(big(1), context).times(netLots);
  if (valuePerPoint.isZero()) return null;

  let cushion = big(context.equity).minus(first.line);
  if (draft) {
    const move = favourableMove(draft.side, entryPrice(draft, quote), closingPrice(draft.side, quote));
    cushion = cushion.plus(lossPerLotOver(move, context).minus(context.commissionPerLot).times(draft.volume));
  }
  const price = big(closingPrice(netLots.gt(0) ? 'buy' : 'sell', quote)).minus(
    cushion.dividedBy(valuePerPoint),
  );
  return price.gt(0) ? floorToStep(price, symbol.tickSize).toFixed(symbol.digits) : null;
}
