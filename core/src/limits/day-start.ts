import type { RuleSet } from '../rules';
import { type Decimal, big, least } from '../values';
import type { Baseline } from './limits';

/** Sets today's start as these rules measure it. */
export function withDayStart({ dayStartBasis }: RuleSet, baseline: Baseline, dayStart: Decimal): Baseline {
  if (dayStartBasis === 'balance') return { ...baseline, dayBalance: dayStart };
  const dayBalance =
    dayStartBasis === 'higher'
      ? least(big(baseline.dayBalance), big(dayStart)).toFixed()
      : baseline.dayBalance;
  return { ...baseline, dayBalance, dayEquity: dayStart };
}
