import { LOCKOUT_REASONS, type Lockout } from '@risk-guardian/core/limits';
import { MINUTE_MS } from '@risk-guardian/core/values';
import type { Account } from '../account/account';

/** Adds a lockout, or lengthens the one of its cause that it overlaps. Returns whether that is news to the trader. */
export function imposeLockout(account: Account, lockout: Lockout): boolean {
  const running = account.state.lockouts.overlapping(lockout);
  account.state.lockouts.impose(lockout);
  return lockout.until > account.now() && lockout.until - (running?.until ?? -Infinity) >= MINUTE_MS;
}

/** Imposes, logs and announces a lockout. */
export function startLockout(account: Account, lockout: Lockout, detail: string): void {
  if (!imposeLockout(account, lockout)) return;
  const message = `${LOCKOUT_REASONS[lockout.cause]} ${detail}`;
  account.log('lockout', lockout.cause, message, { until: lockout.until });
  // An auto-close has an alert of its own.
  if (!account.state.liquidations.current) account.alert('lockout', 'Trading is paused', message);
}

export function hasLockout(account: Account, ...causes: Lockout['cause'][]): boolean {
  return account.state.lockouts.activeAt(account.now()).some(({ cause }) => causes.includes(cause));
}
