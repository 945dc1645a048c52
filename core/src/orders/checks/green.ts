import { lockoutReason, activeLockouts } from '../../limits';
import type { TimingCheck } from './check';

export const checkGreen: TimingCheck = ({ lockouts, now }) => {
  const lockout = activeLockouts(lockouts, now).find(({ cause }) => cause === 'green');
  return lockout ? { reason: 'green', message: lockoutReason(lockout), lockout, until: lockout.until } : null;
};
