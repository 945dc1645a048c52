import type { Lockout } from '@risk-guardian/core/limits';
import { type Big, type Instant, big } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { causeOfMeeting, settleExcuse } from './excuses';
import { isCovered, startLockout } from './lockouts';
import { levelOf, meets } from './thresholds';

/** The lockout that this value calls for, unless one is running. */
function lockoutDue(
  account: Account,
  name: 'maxTradesPerDay' | 'profitTargetDaily',
  value: Big,
  since: Instant,
): Lockout | null {
  if (!meets(name, value, levelOf(name, account))) return null;
  const cause = name === 'maxTradesPerDay' ? 'maxTrades' : 'green';
  const causedBy = causeOfMeeting(account, name, value);
  if (isCovered(account, causedBy, cause)) return null;
  return { cause, since, until: account.today.resetsAt, ...(causedBy && { causedBy }) };
}

/** Starts the day's lockout if what had closed by `at` reaches the profit target. */
export function lockOutAtTarget(account: Account, closed: Big, at: Instant): void {
  const lockout = lockoutDue(account, 'profitTargetDaily', closed, Math.min(at, account.now()));
  if (lockout) startLockout(account, lockout, `Closed today: ${account.money(closed)}.`);
}

/** Starts, or ends after an edit, the lockouts of the trade maximum and the profit target. */
export function reviewDayLockouts(account: Account, tradesToday: number): void {
  const { rules, ledger, today } = account;
  const now = account.now();
  settleExcuse(account, 'maxTradesPerDay', big(tradesToday));
  const lockout = lockoutDue(account, 'maxTradesPerDay', big(tradesToday), now);
  if (lockout) startLockout(account, lockout, `That is ${tradesToday} of ${rules.maxTradesPerDay}.`);

  const closed = ledger.closedPnl(today.startsAt);
  settleExcuse(account, 'profitTargetDaily', closed);
  lockOutAtTarget(account, closed, now);
}
