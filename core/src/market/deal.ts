import { type Big, type Decimal, type Instant, sum } from '../values';
import type { Side } from './position';

interface Booking {
  /** Unique within the account. A deal that arrives again under its id replaces the earlier one. */
  id: string;
  at: Instant;
  profit: Decimal;
  commission: Decimal;
  swap: Decimal;
}

export interface TradeDeal extends Booking {
  kind: 'trade';
  /** `reverse` closes a netted position and opens the opposite one; a close-by is two `out` deals. */
  entry: 'in' | 'out' | 'reverse';
  positionId: string;
  orderId: string;
  /** MT4 gives the remainder of a partial close a new ticket: this is the ticket it had before, where known. */
  previousPositionId: string | null;
  clientId: string | null;
  symbol: string;
  /** The deal's own direction: a buy position is closed by a sell. */
  side: Side;
  volume: Decimal;
  price: Decimal;
  sl: Decimal | null;
  tp: Decimal | null;
  /** What set off an exit, where the broker says. */
  closedBy?: 'stop' | 'target' | 'stopOut' | 'other';
}

/**
 * - `cash`: a deposit or payout.
 * - `adjustment`: a correction by the broker or firm. Like cash it is no P&L, but it is no payout either.
 * - `charge`: P&L that belongs to no trade, such as a dividend or a fee.
 * - `commission`: P&L that a trade paid.
 * - `credit`: moves the broker's equity but not the balance.
 */
export interface MoneyDeal extends Booking {
  kind: 'cash' | 'adjustment' | 'charge' | 'commission' | 'credit';
  /** The position that a commission was paid for, where the broker says. */
  positionId?: string;
}

export type Deal = TradeDeal | MoneyDeal;

export function dealNet(deal: Deal): Big {
  return sum([deal.profit, deal.commission, deal.swap]);
}

export function isPayout(deal: Deal): boolean {
  return deal.kind === 'cash' && dealNet(deal).lt(0);
}

/** Whether it moves the balance without being a gain or a loss. */
export function isTransfer({ kind }: Deal): boolean {
  return kind === 'cash' || kind === 'adjustment';
}

export function isPnl({ kind }: Deal): boolean {
  return kind === 'trade' || kind === 'charge' || kind === 'commission';
}

/** The first that matches decides. A word starts after anything but a letter, so "coffee" names no fee. */
const KINDS_BY_COMMENT = [
  ['cash', /(?<![a-z])(pay[\s_-]?out|withdr)/i],
  ['commission', /(?<![a-z])(commission|comm(?![a-z]))/i],
  ['charge', /(?<![a-z])(dividend|swap(?![\s_-]?free)|roll[\s_-]?over|(div|fees?)(?![a-z]))/i],
  ['adjustment', /(?<![a-z])(adjust|correction|corrected|remov|adj(?![a-z]))/i],
] as const;

/** What a deal of the broker's type "balance" is. Dividends and fees are booked that way too, and only the comment tells. */
export function balanceDealKind(comment: string): Exclude<MoneyDeal['kind'], 'credit'> {
  const words = comment.replace(/([a-z])([A-Z])/g, '$1 $2');
  return KINDS_BY_COMMENT.find(([, pattern]) => pattern.test(words))?.[0] ?? 'cash';
}
