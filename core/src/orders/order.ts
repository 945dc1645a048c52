import { z } from 'zod';
import { exposure } from '../caps';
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
  /** If only its size keeps the order from passing, it is placed at the largest size. */
  shrinkToFit: z.boolean().optional(),
});
export type Order = z.output<typeof order>;

/** An order as it is asked for. A stop or target may be a price distance from the entry, which follows the price until sent. */
export const orderRequest = order.extend({
  slDistance: positiveDecimal.nullish(),
  tpDistance: positiveDecimal.nullish(),
});
export type OrderRequest = z.output<typeof orderRequest>;

/** A pending order, or one in flight, that has a stop. A market order's price is the one it is expected to get. */
const nettedOrder = z.object({ side, type: orderType, volume: decimal, price: decimal, sl: decimal });
export type NettedOrder = z.output<typeof nettedOrder>;

/** An order of `minVolume` or more, sent from `from` to `until` inclusive, starts a cool-off. */
const coolOffTrigger = z.object({
  kind: z.enum(['tilt', 'revenge', 'overtrade']),
  from: instant,
  until: instant,
  minVolume: decimal,
  /** Given where it does not depend on the order's size. */
  score: z.number().optional(),
  message: z.string(),
});
export type CoolOffTrigger = z.output<typeof coolOffTrigger>;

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
  /** Less credit. */
  equity: decimal,
  /** Equity if every position, pending order and order in flight were stopped out. */
  equityAtStops: decimal,
  hasPositionWithoutStop: z.boolean(),
  /** What positions and market orders in flight tie up, less credit: free margin is `equity` less this. */
  usedMargin: decimal.optional(),
  /** Left out while no cap is on. */
  exposure: exposure.optional(),
  limits,
  lockouts: z.array(lockout),
  resetsAt: instant,
  /** Today's trades, pending orders and orders in flight. */
  slotsUsed: z.number(),
  /** How many of them are not trades yet, and so may be freed before the reset. */
  slotsPending: z.number().optional(),
  /** Null while trading is allowed. */
  sessionOpensAt: instant.nullable(),
  /** High-impact events around now, in the symbol's currencies. */
  news: z.array(newsEvent),
  isCalendarKnown: z.boolean(),
  coolOffTriggers: z.array(coolOffTrigger).optional(),
  /** Whether the challenge's phase has been passed. */
  hasPassed: z.boolean().optional(),
  /** While a phase's target is met but not yet secured, the balance below which it would be lost. */
  targetBalance: decimal.optional(),
  /** On a netting account, the position that this symbol's orders add to or reduce, less exits in flight. */
  netted: position.pick({ side: true, volume: true, openPrice: true, sl: true }).nullable(),
  /** On a netting account, the orders in this symbol that may yet fill. */
  nettedOrders: z.array(nettedOrder).optional(),
});
export type OrderContext = z.output<typeof orderContext>;
