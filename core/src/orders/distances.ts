import type { Quote } from '../market';
import { type Decimal, big } from '../values';
import { entryPrice } from './measure';
import type { Order, OrderRequest } from './order';
import { placeOf } from './validity';

/** Turns distances into prices at the quote that judges the order. Without a quote they are left out. */
export function orderAt({ slDistance, tpDistance, ...order }: OrderRequest, quote: Quote | null): Order {
  if (!quote || (!slDistance && !tpDistance)) return order;
  const entry = big(entryPrice(order, quote));
  const priceAt = (distance: Decimal, where: 'above' | 'below'): Decimal =>
    (where === 'above' ? entry.plus(distance) : entry.minus(distance)).toFixed();
  return {
    ...order,
    sl: slDistance ? priceAt(slDistance, placeOf('stop-loss', order.side)) : order.sl,
    tp: tpDistance ? priceAt(tpDistance, placeOf('take-profit', order.side)) : order.tp,
  };
}
