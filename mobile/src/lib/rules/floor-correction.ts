import type { RuleSet } from '@risk-guardian/core/rules';
import { big, percentOf, type Decimal } from '@risk-guardian/core/values';

/** The day's start that gives this floor, to the cent. `amount` is the daily limit in money as it stands. */
export function dayStartForFloor(floor: Decimal, amount: Decimal, rules: RuleSet): Decimal | null {
  const { dailyLossLimit, dailyLossBasis, dailyPercentOf } = rules;
  if (dailyLossLimit === null || dailyLossBasis === 'amount' || dailyPercentOf === 'startBalance') {
    return big(floor).plus(amount).toFixed();
  }
  const keptShare = big(1).minus(percentOf(dailyLossLimit, '1'));
  return keptShare.gt(0) ? big(floor).dividedBy(keptShare).decimalPlaces(2).toFixed() : null;
}

/** The peak that gives this trailing floor; null for a floor that no peak can give. */
export function peakForFloor(
  floor: Decimal,
  amount: Decimal,
  { startBalance, trailStopsAtStart, afterPayout }: RuleSet,
): Decimal | null {
  const peak = big(floor).plus(amount);
  if (startBalance === null) return peak.toFixed();
  const isTooLow = afterPayout !== 'trailRestarts' && peak.lt(startBalance);
  return isTooLow || (trailStopsAtStart && big(floor).gt(startBalance)) ? null : peak.toFixed();
}
