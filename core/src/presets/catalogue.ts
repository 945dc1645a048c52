import { z } from 'zod';
import { ruleField, ruleValues } from '../rules';
import { percent, positiveDecimal, timeOfDay, timeZone } from '../values';
import { applies, conduct } from './conduct';

const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case words joined by hyphens');
const sentence = z.string().min(1);

function listWithIds<Item extends z.ZodType<{ id: string }>>(item: Item): z.ZodArray<Item> {
  return z
    .array(item)
    .min(1)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, 'has an id twice');
}

const notes = {
  /** Where sources conflict or are silent: which reading the preset took. */
  readings: z.array(sentence).default([]),
  /** The firm's rules that are left to the trader. `endsAccount` is set only where a source says so. */
  notEnforced: z
    .array(z.strictObject({ applies, endsAccount: z.boolean().default(false), text: sentence }))
    .default([]),
};

const phase = z.strictObject({
  id: slug,
  name: sentence,
  isFunded: z.boolean().default(false),
  /** The profit that passes the phase; null where there is none or it is unknown. */
  targetPct: percent.nullable().default(null),
});
export type Phase = z.output<typeof phase>;

const programme = z.strictObject({
  id: slug,
  name: sentence,
  /** The smallest and largest account sold, in US dollars; null where unknown. */
  sizeRange: z.strictObject({ min: positiveDecimal, max: positiveDecimal }).nullable(),
  daily: z
    .strictObject({
      pct: percent,
      of: ruleValues.shape.dailyPercentOf,
      startsFrom: ruleValues.shape.dayStartBasis,
      applies: applies.default('always'),
    })
    .nullable(),
  overall: z.strictObject({
    pct: percent,
    /** Another percentage for accounts above a size. */
    larger: z.strictObject({ above: positiveDecimal, pct: percent }).optional(),
    /** Null for a static floor. */
    trailOn: ruleValues.shape.trailOn.nullable().default(null),
    stopsAtStart: z.boolean().default(false),
  }),
  /** Minutes each side of a high-impact event. */
  news: z.strictObject({ minutes: z.int().positive(), applies }).nullable(),
  /** Each rule here replaces the firm's of the same name. */
  conduct: conduct.optional(),
  /** Limits that the buyer picks. The preset gives the strictest, and the trader may set what they bought. */
  traderSets: z.array(ruleField).optional(),
  /** In the order in which they are passed. */
  phases: listWithIds(phase),
  source: sentence,
  /** Null where the copy of the page carried no date. */
  readOn: z.iso.date().nullable(),
  confidence: z.enum(['firmPage', 'secondary', 'conflicting', 'generic']),
  ...notes,
});
export type Programme = z.output<typeof programme>;

const firm = z.strictObject({
  id: slug,
  name: sentence,
  /** Other names that a search should find it by. */
  aliases: z.array(sentence).default([]),
  /** Whether a server may hold the account's login. Null for the generic presets, which are no firm's. */
  hostedAccess: z
    .strictObject({ status: z.enum(['banned', 'restricted', 'unknown']), note: sentence })
    .nullable(),
  /** Null where no source gives the firm's clock: the account then keeps its own. */
  reset: z.strictObject({ time: timeOfDay, timezone: timeZone }).nullable(),
  conduct: conduct.optional(),
  ...notes,
  programmes: listWithIds(programme),
});
export type Firm = z.output<typeof firm>;

export const catalogue = z.strictObject({ compiledOn: z.iso.date(), firms: listWithIds(firm) });
export type Catalogue = z.output<typeof catalogue>;

export const CONFIDENCE_LABELS: Record<Programme['confidence'], string> = {
  firmPage: 'From the firm’s own page',
  secondary: 'From a secondary source',
  conflicting: 'Sources conflict',
  generic: 'A common pattern, not one firm’s rules',
};

/** Whether the trader must confirm that they have read the firm's rule on hosted access before connecting. */
export function needsAcknowledgement({ hostedAccess }: Firm): boolean {
  return hostedAccess?.status === 'banned' || hostedAccess?.status === 'restricted';
}
