import { z } from 'zod';
import type { LockoutCause } from '../limits';
import { type VerdictReason, blockReason } from '../orders';

const PLAN_MAX_LENGTH = 280;

/** A refusal's code or a lockout's cause. `lockout` stands for a lockout of any cause. */
const planTrigger = z.enum([...blockReason.options, 'cooldown', 'dailyLoss', 'coolOff']);
export type PlanTrigger = z.output<typeof planTrigger>;

/** Each completes "If …". */
export const PLAN_TRIGGER_LABELS: Record<PlanTrigger, string> = {
  coolOff: 'the coach starts a cooling-off period',
  cooldown: 'I am in a cooldown after a loss',
  dailyLoss: 'I am stopped near my daily loss limit',
  drawdown: 'I have too little room left to lose',
  maxTrades: 'I have used all of today’s trades',
  green: 'I have reached today’s profit target',
  news: 'a news blackout stops me',
  marketBreak: 'a weekend or long break stops me',
  cap: 'my order would pass a cap',
  session: 'I am outside my trading hours',
  stopLoss: 'my order has no stop-loss',
  rr: 'my reward-to-risk is too low',
  risk: 'my order risks too much',
  lockout: 'any lockout stops me',
};

export const planFields = z.strictObject({
  trigger: planTrigger,
  action: z
    .string()
    .trim()
    .min(1, 'must say what you will do')
    .max(PLAN_MAX_LENGTH, `must be at most ${PLAN_MAX_LENGTH} characters`),
  active: z.boolean(),
});
export type PlanFields = z.output<typeof planFields>;

export const plan = z.object({ id: z.string(), ...planFields.shape });
export type Plan = z.output<typeof plan>;

/** The active plans for what stopped the trader: a verdict, or `{ reason: 'lockout', lockout }` for a lockout alone. */
export function plansFor(
  plans: readonly Plan[],
  stop: { reason: VerdictReason | null; lockout?: { cause: LockoutCause } | undefined },
): Plan[] {
  return plans.filter(
    ({ active, trigger }) => active && (trigger === stop.reason || trigger === stop.lockout?.cause),
  );
}
