import { z } from 'zod';
import { ruleValues } from '../rules';
import { type Decimal, big, percent, positiveDecimal } from '../values';

/** The phases in which a firm's rule holds. */
export const applies = z.enum(['always', 'challenge', 'funded']);
export type Applies = z.output<typeof applies>;

/** A figure that depends on the account's size. The last tier that the size reaches holds; below all, none does. */
const bySize = z
  .array(
    z.strictObject({
      from: positiveDecimal.optional(),
      above: positiveDecimal.optional(),
      value: positiveDecimal,
    }),
  )
  .min(1);

/** A firm's rules beyond its two floors. Percentages are of the start balance, but for `bestDayPct`. */
export const conduct = z
  .strictObject({
    ideaLoss: z.strictObject({ applies, scope: ruleValues.shape.ideaScope, pct: bySize }),
    floatingLoss: z.strictObject({ applies, pct: percent }),
    openRisk: z.strictObject({ applies, pct: percent }),
    openLots: z.strictObject({ applies, lots: bySize }),
    /** Only where a fill in the news window can end the account. */
    flatBeforeNews: applies,
    flatBeforeBreaks: applies,
    afterPayout: ruleValues.shape.afterPayout,
    /** Days needed to pass a phase. With `profitPct` a day must close that much; 0 is any profit. */
    minDays: z.strictObject({ count: z.int().positive(), profitPct: percent.optional() }),
    /** The largest share of the profit that one day may be, to pass a phase. */
    bestDayPct: percent,
  })
  .partial();
export type Conduct = z.output<typeof conduct>;

export function tierFor(tiers: z.output<typeof bySize>, size: Decimal): Decimal | null {
  const reached = tiers.filter(({ from = '0', above = '0' }) => big(size).gte(from) && big(size).gt(above));
  return reached.at(-1)?.value ?? null;
}
