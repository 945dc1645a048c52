import { LOCKOUT_REASONS, type LimitName, type Lockout, activeLockouts, remainingDD } from '../limits';
import type { Action, Close, Situation } from './policy';

/** The lockout that a line has started. */
export function lineLockout({
  lockouts,
  now,
}: Situation): (Lockout & { cause: 'dailyLoss' | 'drawdown' }) | null {
  for (const { cause, ...rest } of activeLockouts(lockouts, now))
    if (cause === 'dailyLoss' || cause === 'drawdown') return { cause, ...rest };
  return null;
}

/** The spread on a few trades opened in a lockout, or inside the drawdown buffer, can use up what is left. */
function leftToFloorText(situation: Situation, cause: LimitName): string {
  const { limits, equity } = situation;
  const isAtRisk = cause === 'drawdown' || lineLockout(situation) !== null;
  const left = equity && isAtRisk && remainingDD({ ...limits, ownDaily: null }, equity);
  return left
    ? ` ${situation.money(left)} is left to your firm’s floor, and each new trade’s spread takes from it.`
    : '';
}

/** Closes and cancels everything, and ends trading until the reset. */
export function endDay(situation: Situation, close: Pick<Close, 'reason' | 'why' | 'endsDayAt'>): Action[] {
  const { positions, orders } = situation;
  const cause = (close.endsDayAt?.name ?? close.reason) === 'drawdown' ? 'drawdown' : 'dailyLoss';
  const isAtLine = close.endsDayAt !== undefined;
  return [
    {
      ...close,
      type: 'close',
      positions,
      isAtLine,
      endsDay: cause,
      why: close.why + leftToFloorText(situation, cause),
    },
    { type: 'cancel', orders, reason: cause, why: LOCKOUT_REASONS[cause], isAtLine },
  ];
}
