import { endDay, lineLockout } from './end-of-day';
import { NOTHING, type Policy } from './policy';

/** While a line's lockout lasts and the guard is armed, nothing may be open. */
export const lockedOut: Policy = (situation) => {
  const { rules, equity } = situation;
  const lockout = rules.autoProtect && rules.armed && equity ? lineLockout(situation) : null;
  if (!lockout) return NOTHING;
  const why = 'A position was open during the auto-protect lockout.';
  return { actions: endDay(situation, { reason: lockout.cause, why }) };
};
