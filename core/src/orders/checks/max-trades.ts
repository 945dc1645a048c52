import { lockoutReason, activeLockouts } from '../../limits';
import type { TimingCheck } from './check';

export const checkMaxTrades: TimingCheck = ({
  rules,
  slotsUsed,
  slotsPending = 0,
  lockouts,
  now,
  resetsAt,
}) => {
  const most = rules.maxTradesPerDay;
  const lockout = activeLockouts(lockouts, now).find(({ cause }) => cause === 'maxTrades');
  if (most === null || slotsUsed < most)
    return lockout
      ? { reason: 'maxTrades', message: lockoutReason(lockout), lockout, until: lockout.until }
      : null;
  const trades = slotsUsed - slotsPending;
  if (lockout || trades >= most) {
    const cause = lockout?.causedBy ? ` ${lockoutReason(lockout)}` : '';
    const message = `You have made ${trades} of today’s ${most} trades.${cause}`;
    return { reason: 'maxTrades', message, lockout, until: lockout?.until ?? resetsAt };
  }
  // No countdown: cancelling frees the slot at once, and the reset may not.
  const holders = slotsPending === 1 ? 'a pending order holds' : 'pending orders hold';
  const message = `You have made ${trades} of today’s ${most} trades, and ${holders} the rest. Cancel one to place this order.`;
  return { reason: 'maxTrades', message };
};
