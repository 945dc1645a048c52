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
}

/** `cash` is a deposit or payout, `credit` moves equity but not the balance, `charge` is any other booking. */
export interface MoneyDeal extends Booking {
  kind: 'cash' | 'credit' | 'charge';
}

export type Deal = TradeDeal | MoneyDeal;

export function dealNet(deal: Deal): Big {
  return sum([deal.profit, deal.commission, deal.swap]);
}
