import type { Measures } from '../measure';
import type { OrderContext } from '../order';
import type { Refusal } from '../verdict';

/** A check of whether the trader may enter at all just now, whatever the order's size and stops. */
export type TimingCheck = (context: TimingContext) => Refusal | null;
export type TimingContext = Pick<
  OrderContext,
  | 'now'
  | 'rules'
  | 'lockouts'
  | 'sessionOpensAt'
  | 'news'
  | 'slotsUsed'
  | 'slotsPending'
  | 'resetsAt'
  | 'hasPassed'
> & { symbol: Pick<OrderContext['symbol'], 'name' | 'tradingHours'> };

export type SizeCheck = (context: OrderContext, measures: Measures) => Refusal | null;
