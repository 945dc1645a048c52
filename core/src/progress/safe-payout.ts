import { type Baseline, limitsOf, peaksAt } from '../limits';
import type { RuleSet } from '../rules';
import { type Big, type Decimal, greatest } from '../values';

interface Money {
  balance: Big;
  equity: Big;
  /** Closed, over the start balance. */
  profit: Big;
}

function staysAboveLine(
  rules: RuleSet,
  baseline: Baseline,
  { balance, equity }: Money,
  payout: number,
): boolean {
  const [balanceLeft, equityLeft] = [balance.minus(payout), equity.minus(payout)];
  const peaksSincePayout = {
    ...peaksAt(balanceLeft.toFixed()),
    equity: greatest(balanceLeft, equityLeft).toFixed(),
  };
  const { drawdown } = limitsOf(rules, { ...baseline, peaksSincePayout });
  return !drawdown || equityLeft.gt(drawdown.line);
}

/** The most profit, in whole units, that can be taken out now with equity staying above the overall line that would then apply. */
export function safePayoutOf(rules: RuleSet, baseline: Baseline, money: Money): Decimal {
  let [safe, most] = [0, Math.max(0, money.profit.dividedToIntegerBy(1).toNumber())];
  if (most === 0 || staysAboveLine(rules, baseline, money, most)) return String(most);
  // A larger payout never leaves more room, so halving finds the edge.
  while (safe < most) {
    const middle = Math.ceil((safe + most) / 2);
    if (staysAboveLine(rules, baseline, money, middle)) safe = middle;
    else most = middle - 1;
  }
  return String(safe);
}
