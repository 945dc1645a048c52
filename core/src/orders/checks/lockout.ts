import { LOCKOUT_REASONS, blockingLockout } from '../../limits';
import type { TimingCheck } from './check';

export const checkLockout: TimingCheck = ({ lockouts, now }) => {
  const lockout = blockingLockout(lockouts, now);
  return lockout
    ? { reason: 'lockout', message: LOCKOUT_REASONS[lockout.cause], lockout, until: lockout.until }
    : null;
};
