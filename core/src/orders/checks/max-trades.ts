import { LOCKOUT_REASONS, activeLockouts } from '../../limits';
import type { TimingCheck } from './check';

export const checkMaxTrades: TimingCheck = ({
  rules: { maxTradesPerDay },
  slotsUsed,
  lockouts,
  now,
  resetsAt,
}) => {
  const lockout = activeLockouts(lockouts, now).find(({ cause }) => cause === 'maxTrades');
  if (maxTradesPerDay !== null && slotsUsed >= maxTradesPerDay) {
    const message = `You have used ${slotsUsed} of today’s ${maxTradesPerDay} trades${lockout ? '' : ', counting pending orders'}.`;
    return { reason: 'maxTrades', message, lockout, until: resetsAt };
  }
  return lockout
    ? { reason: 'maxTrades', message: LOCKOUT_REASONS.maxTrades, lockout, until: lockout.until }
    : null;
};
