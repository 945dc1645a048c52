import { LIMIT_NAMES, balanceChange, netOfKind } from '@risk-guardian/core/limits';
import { type Instant, sum } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { breachTopic, logBreach } from './breach';
import { hasLockout, startLockout } from './lockouts';

/** Starts the day's lockout if the trades closed through `at` reach the profit target. */
export function noteProfitTarget(account: Account, at: Instant): void {
  const { rules, ledger, today } = account;
  if (rules.profitTargetDaily === null || hasLockout(account, 'green')) return;
  const closed = netOfKind(
    'trade',
    ledger.dealsSince(today.startsAt).filter((deal) => deal.at <= at),
  );
  if (closed.lt(rules.profitTargetDaily)) return;
  const lockout = { cause: 'green', since: Math.min(at, account.now()), until: today.resetsAt } as const;
  startLockout(account, lockout, `Closed today: ${account.money(closed)}.`);
}

/** History gives equity only where nothing was open, and no trailing floor as it stood then. */
function noteFloors(account: Account, { balance, credit }: BrokerState, at: Instant): void {
  const { rules, ledger, limits } = account;
  if (ledger.trades.some(({ openAt, closeAt }) => openAt <= at && (closeAt ?? Infinity) > at)) return;
  const later = ledger.dealsSince(at + 1);
  // A deposit or payout since has moved the floors too.
  if (later.some(({ kind }) => kind === 'cash' || kind === 'credit')) return;
  const equity = sum([balance, credit]).minus(balanceChange(later));
  for (const name of LIMIT_NAMES) {
    const limit = name === 'drawdown' && rules.drawdownType === 'trailing' ? null : limits[name];
    if (!limit || equity.gt(limit.floor) || account.wasToldToday(breachTopic(name))) continue;
    account.markToldToday(breachTopic(name));
    logBreach(account, name, limit, equity);
  }
}

/** A target or floor may have been reached, and given back, while the guard was not looking. `at` is when a trade closed. */
export function lookBackAt(account: Account, at: Instant): void {
  const { broker, state, today } = account;
  if (!broker?.unexplained.isZero() || at < today.startsAt || at <= state.ruleChanges.lastAt) return;
  noteProfitTarget(account, at);
  noteFloors(account, broker, at);
}
