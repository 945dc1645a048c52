import { type Big, type Decimal, big, wholeSteps } from '../../values';
import type { SizeCheck } from './check';

/** Rounded down, so that a ratio just short of the minimum never reads as the minimum. */
export function rewardToRisk(targetDistance: Big, stopDistance: Big): Decimal {
  return big('0.01')
    .times(wholeSteps(targetDistance, stopDistance, '0.01'))
    .toFixed();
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
