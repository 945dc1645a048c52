import { z } from 'zod';
import { type Decimal, type Instant, decimal, instant } from '../values';
import { side } from './position';

/** One position from its first entry until it is flat or reversed, whatever tickets it had. */
export const trade = z.object({
  /** The same at every resync, and safe in a URL. */
  id: z.string(),
  ticket: z.string(),
  symbol: z.string(),
  side,
  /** Everything entered. */
  volume: decimal,
  openAt: instant,
  closeAt: instant.nullable(),
  /** Prices are averages weighted by volume. */
  openPrice: decimal,
  closePrice: decimal.nullable(),
  sl: decimal.nullable(),
  tp: decimal.nullable(),
  profit: decimal,
  commission: decimal,
  swap: decimal,
  net: decimal,
});
export type Trade = z.output<typeof trade>;

/** One closing deal of a trade. Its P&L belongs to the day of `at`, and a closed trade's parts add up to its net. */
export const tradeClose = z.object({
  at: instant,
  volume: decimal,
  price: decimal,
  /** With this volume's share of what the entries cost. */
  net: decimal,
});
export type TradeClose = z.output<typeof tradeClose>;

/** One entry order filled, in however many parts: what counts against the day's maximum. */
export interface Entry {
  orderId: string;
  clientId: string | null;
  /** The first fill. */
  at: Instant;
  dealId: string;
  volume: Decimal;
}

export interface TracedTrade extends Trade {
  entries: Entry[];
  /** In order, those of a trade that is still partly open too. */
  closes: TradeClose[];
  /** Every ticket it has had, oldest first. */
  positionIds: string[];
  /** In order; a closed trade's last deal closed it. A reversal's deal belongs to both its trades. */
  dealIds: string[];
}
