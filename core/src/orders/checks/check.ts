import { type Big, lotsText } from '../../values';
import type { Measures } from '../measure';
import type { OrderContext } from '../order';
import type { Refusal } from '../verdict';

/** A check of whether the trader may enter at all just now, whatever the order's size and stops. */
export type TimingCheck = (context: TimingContext) => Refusal | null;
export type TimingContext = Pick<
  OrderContext,
  'now' | 'rules' | 'lockouts' | 'sessionOpensAt' | 'news' | 'slotsUsed' | 'resetsAt'
>;

export type SizeCheck = (context: OrderContext, measures: Measures) => Refusal | null;

function largestSizeSentence(largestSize: Big | null): string {
  if (!largestSize) return '';
  return largestSize.isZero()
    ? ' No size is allowed with this stop.'
    : ` The largest size allowed is ${lotsText(largestSize.toFixed())}.`;
}

/** What follows the numbers in a refusal of an order's size. */
export function sizeAdvice({ sharesStop, largestSize }: Measures): string {
  const why = sharesStop
    ? ' On a netting account, the last order to fill sets the stop of the whole position.'
    : '';
  return why + largestSizeSentence(largestSize);
}
