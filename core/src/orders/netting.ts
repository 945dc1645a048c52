import { favourableMove } from '../market';
import type { Decimal } from '../values';
import type { NettedOrder } from './order';

type Part = Pick<NettedOrder, 'side' | 'type' | 'price'>;

/** Of two limit orders, or two stop orders, the one nearer the market fills first. */
function fillsBefore(order: Part, { side, type, price }: Part): boolean {
  if (type === 'market' || order.type !== type) return false;
  const ahead = favourableMove(side, price, order.price);
  return type === 'limit' ? ahead.gt(0) : ahead.lt(0);
}

/**
 * On a netting account each order that fills gives its stop to the whole position. This is the furthest that `orders`
 * can move the stop of one part of it, an open position counting as a market order.
 */
export function furthestStop(part: Part, stop: Decimal, orders: readonly NettedOrder[] | undefined): Decimal {
  const { side } = part;
  const wider = orders?.find(
    (order) =>
      order.side === side &&
      favourableMove(side, order.sl, stop).gt(0) &&
      !fillsBefore(order, part) &&
      // The stop would be hit on the way to a limit order beyond it.
      (order.type !== 'limit' || favourableMove(side, stop, order.price).gte(0)),
  );
  return wider ? furthestStop(part, wider.sl, orders) : stop;
}
