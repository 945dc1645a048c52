import { favourableMove, valuePerLot } from '../market';
import { type Big, type Decimal, ZERO, greatest } from '../values';
import type { NettedOrder, OrderContext } from './order';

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

/** What a wider stop for the whole position takes of the risk budget, of the room and of the caps. */
export interface Widening {
  budget: Big;
  room: Big;
  caps: Big;
}

/** On a netting account an added order's stop becomes the whole position's. Null where that widens no stop. */
export function wideningBy(added: NettedOrder, context: OrderContext): Widening | null {
  const { netted, nettedOrders: orders = [], symbol, tickValue } = context;
  const held = netted?.sl
    ? [{ ...netted, type: 'market' as const, price: netted.openPrice, sl: netted.sl }]
    : [];
  const total = { budget: ZERO, room: ZERO, caps: ZERO };
  for (const part of [...held, ...orders]) {
    const before = furthestStop(part, part.sl, orders);
    const after = furthestStop(part, part.sl, [...orders, added]);
    if (favourableMove(part.side, after, before).lte(0)) continue;
    const lossBetween = (price: Decimal, stop: Decimal): Big =>
      greatest(
        ZERO,
        valuePerLot(favourableMove(part.side, stop, price), symbol.tickSize, tickValue).times(part.volume),
      );
    const risk = lossBetween(part.price, after);
    total.budget = total.budget.plus(risk);
    total.room = total.room.plus(lossBetween(before, after));
    total.caps = total.caps.plus(risk).minus(lossBetween(part.price, before));
  }
  return total.room.isZero() ? null : total;
}
