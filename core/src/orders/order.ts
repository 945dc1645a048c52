import { z } from 'zod';
import { limits, lockout } from '../limits';
import { accountMode, newsEvent, orderType, position, quote, side, symbolSpec } from '../market';
import { ruleSet } from '../rules';
import { decimal, instant, positiveDecimal } from '../values';

export const order = z.strictObject({
  symbol: z.string().min(1).max(64),
  side,
  type: orderType,
  volume: positiveDecimal,
  price: positiveDecimal.nullish(),
  sl: positiveDecimal.nullish(),
  tp: positiveDecimal.nullish(),
});
export type Order = z.output<typeof order>;

/** A pending order, or one in flight, that has a stop. A market order's price is the one it is expected to get. */
const nettedOrder = z.object({ side, type: orderType, volume: decimal, price: decimal, sl: decimal });
export type NettedOrder = z.output<typeof nettedOrder>;

/** Everything needed to judge an order in one symbol. The server builds it; the ticket runs the same checks on it. */
export const orderContext = z.object({
  now: instant,
  rules: ruleSet,
  mode: accountMode,
  currency: z.string(),
  symbol: symbolSpec,
  /** Null without a live price. */
  quote: quote.nullable(),
  /** What one lot loses on one tick: the broker's figure, or ours where theirs is too small. */
  tickValue: decimal,
  isTickValueDerived: z.boolean(),
  commissionPerLot: decimal,
  equity: decimal,
  /** Equity if every position, pending order and order in flight were stopped out. */
  equityAtStops: decimal,
  hasPositionWithoutStop: z.boolean(),
  limits,
  lockouts: z.array(lockout),
  resetsAt: instant,
  /** Today's trades, pending orders and orders in flight. */
  slotsUsed: z.number(),
  /** Null while trading is allowed. */
  sessionOpensAt: instant.nullable(),
  /** High-impact events around now, in the symbol's currencies. */
  news: z.array(newsEvent),
  isCalendarKnown: z.boolean(),
  /** On a netting account, the position that this symbol's orders add to or reduce, less exits in flight. */
  netted: position.pick({ side: true, volume: true, openPrice: true, sl: true }).nullable(),
  /** On a netting account, the orders in this symbol that may yet fill. */
  nettedOrders: z.array(nettedOrder).optional(),
});
export type OrderContext = z.output<typeof orderContext>;
