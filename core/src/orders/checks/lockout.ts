import { lockoutReason, blockingLockout } from '../../limits';
import type { TimingCheck } from './check';

export const checkLockout: TimingCheck = ({ lockouts, now }) => {
  const lockout = blockingLockout(lockouts, now);
  return lockout
    ? { reason: 'lockout', message: lockoutReason(lockout), lockout, until: lockout.until }
    : null;
};
