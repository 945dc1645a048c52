import { LIMIT_NAMES, balanceChange } from '@risk-guardian/core/limits';
import { type Instant, sum } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { breachTopic, logFloorBreach } from './breach';
import { closedSince, lockOutAtTarget } from './day-lockouts';
import { levelMetByTrading } from './excuses';

export function noteProfitTarget(account: Account, at: Instant): void {
  if (account.rules.profitTargetDaily !== null)
    lockOutAtTarget(account, closedSince(account, account.today.startsAt, at), at);
}

/** History gives equity only where nothing was open, and no trailing floor as it stood then. */
function noteFloors(account: Account, { balance, credit }: BrokerState, at: Instant): void {
  const { rules, ledger } = account;
  if (ledger.trades.some(({ openAt, closeAt }) => openAt <= at && (closeAt ?? Infinity) > at)) return;
  const later = ledger.dealsSince(at + 1);
  // A deposit or payout since has moved the floors too.
  if (later.some(({ kind }) => kind === 'cash' || kind === 'credit')) return;
  const equity = sum([balance, credit]).minus(balanceChange(later));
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
  const { broker, state, today } = account;
  if (!broker?.unexplained.isZero() || at < today.startsAt || at <= state.ruleChanges.lastAt) return;
  noteProfitTarget(account, at);
  noteFloors(account, broker, at);
}
