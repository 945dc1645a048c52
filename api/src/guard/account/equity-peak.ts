import { isTrailing } from '@risk-guardian/core/rules';
import { type Decimal, big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from './account';
import { refreshLimits } from './day';
import { ownEquity } from './equity';
import type { Prices } from './prices';

/** A peak that is not trailed may rise by this share on the broker's word, which keeps decimals off most ticks. */
const UNCHECKED_RISE = 0.005;

/** A spike in a bad reading, or credit that we have not heard of, must not lift a peak for good. */
function checkedEquity(prices: Prices, broker: BrokerState): Decimal {
  const own = ownEquity(prices, broker);
  return big(broker.equity).minus(own.equity).lte(own.tolerance) ? broker.equity : own.equity.toFixed();
}

/** Notes a new high in equity; returns whether a floor trails it. */
export function noteEquityPeak(account: Account, broker: BrokerState): boolean {
  const { rules, state, prices } = account;
  // Without a price for each position, equity is our own guess from older quotes.
  if (Number(broker.equity) <= state.peaks.equityToBeat || prices.hasZeroFor(broker.positions)) return false;
  const isTrailed = isTrailing(rules) && rules.trailOn === 'equity';
  const isSmall = Number(broker.equity) < state.peaks.equityToBeat * (1 + UNCHECKED_RISE);
  const equity = isSmall && rules.trailOn !== 'equity' ? broker.equity : checkedEquity(prices, broker);
  if (isTrailed) {
    state.peaks.raise('equity', equity);
    refreshLimits(account);
  } else state.peaks.noteEquityHigh(equity);
  return isTrailed;
}
