import { isTrailing } from '@risk-guardian/core/rules';
import { big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from './account';
import { refreshLimits } from './day';
import { ownEquity } from './equity';

/** Notes a new high in equity; returns whether a floor trails it. */
export function noteEquityPeak(account: Account, broker: BrokerState): boolean {
  const { rules, state, prices } = account;
  // Without a price for each position, equity is our own guess from older quotes.
  if (Number(broker.equity) <= state.peaks.equityToBeat || prices.hasZeroFor(broker.positions)) return false;
  // A spike in a bad reading, or credit that we have not heard of, must not lift a peak for good.
  const own = ownEquity(prices, broker);
  const reported = big(broker.equity);
  const equity = reported.minus(own.equity).lte(own.tolerance) ? reported : own.equity;
  const isTrailed = isTrailing(rules) && rules.trailOn === 'equity';
  if (!isTrailed) state.peaks.noteEquityHigh(equity.toFixed());
  else {
    state.peaks.raise('equity', equity);
    refreshLimits(account);
  }
  return isTrailed;
}
