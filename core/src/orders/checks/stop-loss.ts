import type { RuleSet } from '../../rules';
import type { Refusal } from '../verdict';
import type { SizeCheck } from './check';

export function refusalWithoutStop({ requireSL, riskPerTradePct, minRR }: RuleSet): Refusal | null {
  if (requireSL) return { reason: 'stopLoss', message: 'Stop-loss required' };
  if (riskPerTradePct === null && minRR === null) return null;
  const rule = riskPerTradePct === null ? 'reward-to-risk' : 'risk per trade';
  return { reason: 'stopLoss', message: `Stop-loss required: without one, your ${rule} rule cannot be met.` };
}

export const checkStopLoss: SizeCheck = ({ rules }, { stopDistance }) =>
  stopDistance ? null : refusalWithoutStop(rules);
