import { type Lockout, lockoutReason } from '@risk-guardian/core/limits';
import { MINUTE_MS } from '@risk-guardian/core/values';
import type { Account } from '../account/account';

/** Adds a lockout, or lengthens the one of its cause that it overlaps. Returns whether the trader should be told. */
export function imposeLockout(account: Account, lockout: Lockout): boolean {
  const running = account.state.lockouts.overlapping(lockout);
  account.state.lockouts.impose(lockout);
  const isNowTradings = running?.causedBy !== undefined && lockout.causedBy === undefined;
  const isLonger = lockout.until - (running?.until ?? -Infinity) >= MINUTE_MS;
  return lockout.until > account.now() && (isLonger || isNowTradings);
}

/** Imposes, logs and announces a lockout. */
export function startLockout(
  account: Account,
  lockout: Lockout,
  detail: string,
  reason = lockoutReason(lockout),
): void {
  if (!imposeLockout(account, lockout)) return;
  const message = `${reason} ${detail}`;
  account.log('lockout', lockout.cause, message, { until: lockout.until });
  // An auto-close has an alert of its own.
  if (account.state.liquidations.all.length > 0) return;
  if (account.rules.armed) account.alert('lockout', 'Trading is paused', message, lockout.cause);
  else {
    const body = `${message} The order guard is off, so orders still pass.`;
    account.alert('lockout', 'Your rules say to stop', body, lockout.cause);
  }
}

export function hasLockout(account: Account, ...causes: Lockout['cause'][]): boolean {
  return account.state.lockouts.activeAt(account.now()).some(({ cause }) => causes.includes(cause));
}

/** Whether a running lockout of these causes makes a new one needless. One from an edit does not cover one from trading. */
export function isCovered(
  account: Account,
  causedBy: Lockout['causedBy'],
  ...causes: Lockout['cause'][]
): boolean {
  return account.state.lockouts
    .activeAt(account.now())
    .some((running) => causes.includes(running.cause) && (causedBy !== undefined || !running.causedBy));
}
