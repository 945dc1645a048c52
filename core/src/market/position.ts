import { z } from 'zod';
import { decimal, instant } from '../values';

export const platform = z.enum(['MT4', 'MT5']);
export type Platform = z.output<typeof platform>;

/** An investor password can only monitor. */
export const accountMode = z.enum(['trade', 'monitor']);
export type AccountMode = z.output<typeof accountMode>;

export const side = z.enum(['buy', 'sell']);
export type Side = z.output<typeof side>;

export const orderType = z.enum(['market', 'limit', 'stop']);
export type OrderType = z.output<typeof orderType>;

const holding = {
  id: z.string(),
  symbol: z.string(),
  side,
  sl: decimal.nullable(),
  tp: decimal.nullable(),
  /** The id we sent with the order, unless it was made elsewhere or the broker overwrote it. */
  clientId: z.string().nullable(),
};

export const position = z.object({
  ...holding,
  volume: decimal,
  openPrice: decimal,
  openAt: instant,
  currentPrice: decimal,
  /** Swap and commission that have not reached the balance yet; negative for a cost. */
  costs: decimal,
  /** What closing at `currentPrice` would add to the balance, `costs` included. */
  profit: decimal,
});
export type Position = z.output<typeof position>;

export const pendingOrder = z.object({
  ...holding,
  type: z.enum(['limit', 'stop']),
  /** The part not yet filled. */
  volume: decimal,
  price: decimal,
  /** Only on a stop-limit order: when the market reaches this, it becomes a limit order at `price`. */
  triggerPrice: decimal.optional(),
  placedAt: instant,
});
export type PendingOrder = z.output<typeof pendingOrder>;
