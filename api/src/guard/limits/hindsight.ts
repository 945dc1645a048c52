import { LIMIT_NAMES } from '@risk-guardian/core/limits';
import { type Instant, big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { breachTopic, logFloorBreach } from './breach';
import { lockOutAtTarget } from './day-lockouts';
import { levelMetByTrading } from './excuses';

/** History gives equity only where nothing was open, and no trailing floor as it stood then. */
function noteFloors(account: Account, { balance }: BrokerState, at: Instant): void {
  const { rules, ledger } = account;
  // A deposit or payout since has moved the floors too.
  if (ledger.wasHoldingAt(at) || ledger.transfersSince(at + 1).length > 0) return;
  const equity = big(balance).minus(ledger.closedPnl(at + 1));
  for (const name of LIMIT_NAMES) {
    if (name === 'drawdown' && rules.drawdownType === 'trailing') continue;
    const floor = levelMetByTrading(account, `${name}Floor`, equity);
    if (!floor || account.wasToldToday(breachTopic(name))) continue;
    account.markToldToday(breachTopic(name));
    logFloorBreach(account, name, floor, equity);
  }
}

/** A target or floor may have been reached, and given back, while the guard was not looking. `at` is when a trade closed. */
export function lookBackAt(account: Account, at: Instant): void {
  const { broker, ledger, state, today } = account;
  if (!broker?.unexplained.isZero() || at < today.startsAt || at <= state.ruleChanges.lastAt) return;
  lockOutAtTarget(account, ledger.closedPnl(today.startsAt, at + 1), at);
  noteFloors(account, broker, at);
}
