import { z } from 'zod';
import { ruleValues } from '../rules';
import { decimal } from '../values';

export const suggestedRule = ruleValues
  .pick({ maxTradesPerDay: true, cooldownMinutes: true, requireSL: true })
  .partial();

export const sessionReview = z.object({
  /** A session is one trading day. */
  date: z.iso.date(),
  /** Today's review covers the day so far. */
  isOngoing: z.boolean(),
  /** Closed in full. `net` counts the day's partial closes too. */
  trades: z.number(),
  net: decimal,
  highlights: z.array(z.string()),
  suggestion: z
    .object({
      /** Such as "Max 3 trades a day". */
      title: z.string(),
      why: z.string(),
      rule: suggestedRule,
      /** The account's rules are already this tight, so there is nothing to add. */
      isInForce: z.boolean(),
    })
    .nullable(),
});
export type SessionReview = z.output<typeof sessionReview>;

export const insight = z.object({
  kind: z.enum(['byHour', 'afterLoss', 'byTradeNumber']),
  title: z.string(),
  /** What the history shows, in a sentence. */
  text: z.string(),
  /** The trades that the sentence rests on. */
  sampleSize: z.number(),
  /** Only groups with enough trades to mean something. */
  groups: z.array(
    z.object({ label: z.string(), trades: z.number(), winPct: z.number(), averageNet: decimal }),
  ),
});
export type Insight = z.output<typeof insight>;
