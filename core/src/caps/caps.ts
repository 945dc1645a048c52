import { z } from 'zod';
import type { RuleSet } from '../rules';
import { type Decimal, big, decimal, percentOf } from '../values';

export const capName = z.enum(['ideaLoss', 'floatingLoss', 'openRisk', 'openLots']);
export type CapName = z.output<typeof capName>;

export const cap = z.object({
  /** The firm's figure, in money or, for `openLots`, in lots. A loss touching it is a breach. */
  amount: decimal,
  /** Where auto-protect fires: the amount less the buffer. Open risk and open lots have no buffer. */
  line: decimal,
});
export type Cap = z.output<typeof cap>;

/** A cap that is off is null. */
export type Caps = Record<CapName, Cap | null>;

export type CapRules = Pick<
  RuleSet,
  'maxIdeaLoss' | 'maxFloatingLoss' | 'maxOpenRisk' | 'maxOpenLots' | 'autoProtectBufferPct'
>;

export function capsOf(rules: CapRules): Caps {
  const buffered = (amount: Decimal | null): Cap | null =>
    amount === null
      ? null
      : { amount, line: big(amount).minus(percentOf(rules.autoProtectBufferPct, amount)).toFixed() };
  const plain = (amount: Decimal | null): Cap | null => (amount === null ? null : { amount, line: amount });
  return {
    ideaLoss: buffered(rules.maxIdeaLoss),
    floatingLoss: buffered(rules.maxFloatingLoss),
    openRisk: plain(rules.maxOpenRisk),
    openLots: plain(rules.maxOpenLots),
  };
}

/** Whether a cap on loss or risk is on, which no order without a stop can be held to. */
export function hasMoneyCap({ maxIdeaLoss, maxFloatingLoss, maxOpenRisk }: CapRules): boolean {
  return maxIdeaLoss !== null || maxFloatingLoss !== null || maxOpenRisk !== null;
}

export function hasCap(rules: CapRules): boolean {
  return hasMoneyCap(rules) || rules.maxOpenLots !== null;
}
