import { type Big, type Decimal, ZERO, big } from '@risk-guardian/core/values';
import type { BrokerState } from './account';
import type { Prices } from './prices';

/** Brokers round, and convert currencies at rates a little different from ours. */
const TOLERATED_SHARE = '0.01';
const TOLERATED_AMOUNT = 1;

/** Credit is not the trader's money. A reading of zero stays zero, since it says only that the broker has no price. */
export function lessCredit(equity: Decimal, credit: Decimal): Decimal {
  return credit === '0' || Number(equity) === 0 ? equity : big(equity).minus(credit).toFixed();
}

/** Equity as prices and known deals explain it, and how far the broker's may differ from that for no reason. */
export function ownEquity(
  prices: Prices,
  { balance, unexplained, positions }: BrokerState,
): { equity: Big; tolerance: Big } {
  let equity = big(balance).minus(unexplained);
  let floating = ZERO;
  for (const position of positions) {
    const { profit } = prices.mark(position);
    equity = equity.plus(profit);
    floating = floating.plus(profit.abs());
  }
  return { equity, tolerance: floating.times(TOLERATED_SHARE).plus(TOLERATED_AMOUNT) };
}
