import type { Instant } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { STALE_AFTER_MS } from '../account/prices';
import { type Health, feedHealth } from './feed-health';
import { alertRestored } from './status';

function setUnprotected(account: Account, cause: string | null): void {
  const { protection } = account.state;
  if (protection.isUnprotected === (cause !== null)) return;
  protection.setUnprotected(cause !== null);
  if (cause === null)
    alertRestored(account, 'The guard can see your account again and has checked your limits.');
  else
    account.alert(
      'unprotected',
      'Your account is unprotected',
      `${cause} Until that ends, watch your positions in MetaTrader.`,
    );
}

/** Tells the trader when the guard has been blind for 30 seconds, and when it sees again. */
export function checkLinkHealth(account: Account, now: Instant): Health {
  const healthy = { silentSymbols: [], recheckAt: Infinity };
  // An account that has never been read has had no protection to lose.
  if (!account.link || !account.state.day.opening) return healthy;
  if (!account.isLive) {
    const lostAt = account.linkChangedAt + STALE_AFTER_MS;
    if (now < lostAt) return { ...healthy, recheckAt: lostAt };
    setUnprotected(account, 'The link to your broker has been down for 30 seconds.');
    return healthy;
  }
  const health = feedHealth(account, now);
  const silent = health.silentSymbols.join(', ');
  setUnprotected(account, silent ? `No prices have come for ${silent} for 30 seconds.` : null);
  return health;
}
