import { z } from 'zod';
import type { RuleSet } from '../rules';
import { type Decimal, type Instant, big, instant } from '../values';
import type { Limit, Limits } from './limits';

const lockoutCause = z.enum(['cooldown', 'dailyLoss', 'drawdown', 'coolOff', 'maxTrades', 'green']);
export type LockoutCause = z.output<typeof lockoutCause>;

export const lockout = z.object({
  cause: lockoutCause,
  since: instant,
  until: instant,
  /** Left out when trading caused it. Otherwise an edit can end it. */
  causedBy: z.enum(['edit', 'payout']).optional(),
});
export type Lockout = z.output<typeof lockout>;

export const LOCKOUT_REASONS: Record<LockoutCause, string> = {
  cooldown: 'You are in a cooldown after a losing trade.',
  dailyLoss: 'Auto-protect stopped trading for today, near your daily loss limit.',
  drawdown: 'Auto-protect stopped trading for today, near your maximum drawdown.',
  coolOff: 'The coach has started a cooling-off period.',
  maxTrades: 'You have used all of today’s trades.',
  green: 'You have reached today’s profit target.',
};

const LEVELS_MET: Partial<Record<LockoutCause, string>> = {
  dailyLoss: 'put your daily line at or above your equity',
  drawdown: 'put your drawdown line at or above your equity',
  maxTrades: 'left you no more trades for today',
  green: 'set a profit target that today has already met',
};

/** Why new orders are refused, as a sentence. */
export function lockoutReason({ cause, causedBy }: Pick<Lockout, 'cause' | 'causedBy'>): string {
  if (causedBy === 'payout') return 'A payout took your equity to your drawdown line.';
  const met = causedBy && LEVELS_MET[cause];
  return met ? `A change to your rules ${met}. Taking it back ends this lockout.` : LOCKOUT_REASONS[cause];
}

export function activeLockouts(lockouts: readonly Lockout[], now: Instant): Lockout[] {
  return lockouts.filter(({ since, until }) => since <= now && now < until);
}

/** The lockout that refuses an order first: the one that ends last. The other two causes have checks of their own. */
export function blockingLockout(lockouts: readonly Lockout[], now: Instant): Lockout | undefined {
  return activeLockouts(lockouts, now)
    .filter(({ cause }) => cause !== 'maxTrades' && cause !== 'green')
    .sort((first, second) => second.until - first.until)[0];
}

interface DayFigures {
  equity: Decimal;
  tradesToday: number;
  closedToday: Decimal;
  /** False with an investor password, where a line only warns. */
  canClose: boolean;
}

/** The lockouts until the reset that these figures call for under these rules. */
export function lockoutsMet(rules: RuleSet, limits: Limits, day: DayFigures): LockoutCause[] {
  const { autoProtect, maxTradesPerDay, profitTargetDaily } = rules;
  const isAt = (limit: Limit | null): boolean =>
    autoProtect && day.canClose && limit !== null && big(day.equity).lte(limit.line);
  const isMet: [LockoutCause, boolean][] = [
    ['dailyLoss', isAt(limits.dailyLoss) || isAt(limits.ownDaily)],
    ['drawdown', isAt(limits.drawdown)],
    ['maxTrades', maxTradesPerDay !== null && day.tradesToday >= maxTradesPerDay],
    ['green', profitTargetDaily !== null && big(day.closedToday).gte(profitTargetDaily)],
  ];
  return isMet.flatMap(([cause, met]) => (met ? [cause] : []));
}
