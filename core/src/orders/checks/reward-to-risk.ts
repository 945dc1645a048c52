import { type Big, type Decimal, big } from '../../values';
import { shownRatio } from '../ratio';
import type { SizeCheck } from './check';

export function rewardToRisk(targetDistance: Big, stopDistance: Big): Decimal {
  return shownRatio(targetDistance.toNumber(), stopDistance.toNumber(), 2);
}

export const checkRewardToRisk: SizeCheck = ({ rules: { minRR } }, { stopDistance, targetDistance }) => {
  if (minRR === null || !stopDistance) return null;
  if (!targetDistance)
    return {
      reason: 'rr',
      message: `A take-profit is needed to meet your minimum reward-to-risk of ${minRR}.`,
    };
  if (targetDistance.gte(stopDistance.times(big(minRR)))) return null;
  return {
    reason: 'rr',
    message: `Reward-to-risk is ${rewardToRisk(targetDistance, stopDistance)}; your minimum is ${minRR}.`,
  };
};
