import { hasMoneyCap } from '../../caps';
import { type RuleSet, isLocked } from '../../rules';
import type { OrderContext } from '../order';
import type { Refusal } from '../verdict';
import type { SizeCheck } from './check';

function ruleThatNeedsAStop(rules: RuleSet): string | null {
  if (rules.riskPerTradePct !== null) return 'risk per trade rule';
  if (rules.minRR !== null) return 'reward-to-risk rule';
  return hasMoneyCap(rules) ? 'cap on losses' : null;
}

export function refusalWithoutStop(rules: RuleSet): Refusal | null {
  if (rules.requireSL) return { reason: 'stopLoss', message: 'Stop-loss required' };
  const rule = ruleThatNeedsAStop(rules);
  return rule
    ? { reason: 'stopLoss', message: `Stop-loss required: without one, your ${rule} cannot be met.` }
    : null;
}

/** Under a lock, removing a stop would be a way round the room that a wider one is held to. */
export function refusalToRemoveStop({
  rules,
  limits,
  now,
}: Pick<OrderContext, 'rules' | 'limits' | 'now'>): Refusal | null {
  const hasLossLimit = Object.values(limits).some(Boolean);
  return (
    refusalWithoutStop(rules) ??
    (hasLossLimit && isLocked(rules, now)
      ? {
          reason: 'stopLoss',
          message: 'Stop-loss required: while your rules are locked, a stop cannot be removed.',
        }
      : null)
  );
}

export const checkStopLoss: SizeCheck = ({ rules }, { stopDistance }) =>
  stopDistance ? null : refusalWithoutStop(rules);
