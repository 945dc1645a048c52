import { z } from 'zod';
import { instant, percent, positiveDecimal, timeOfDay, timeZone } from '../values';

const MINUTES_A_DAY = 1440;

/** `days` are the ISO weekdays (Monday is 1) on which it starts. The end is exclusive and may be past midnight. */
const session = z.strictObject({
  days: z.array(z.int().min(1).max(7)).min(1, 'needs at least one day').max(7),
  start: timeOfDay,
  end: timeOfDay,
});
export type Session = z.output<typeof session>;

const minutes = z.int().min(0).max(MINUTES_A_DAY);

/** What a trader can set. A rule that is off is null. */
export const ruleValues = z.strictObject({
  armed: z.boolean(),
  startBalance: positiveDecimal,
  dailyLossLimit: positiveDecimal.nullable(),
  dailyLossBasis: z.enum(['amount', 'percent']),
  dailyPercentOf: z.enum(['startBalance', 'dayStart']),
  dayStartBasis: z.enum(['equity', 'balance', 'higher']),
  maxDrawdown: positiveDecimal.nullable(),
  drawdownType: z.enum(['static', 'trailing']),
  trailOn: z.enum(['closedBalance', 'endOfDayBalance', 'equity']),
  trailStopsAtStart: z.boolean(),
  resetTimezone: timeZone,
  resetTime: timeOfDay,
  autoProtect: z.boolean(),
  autoProtectBufferPct: percent,
  riskPerTradePct: percent.refine((value) => Number(value) > 0, 'must be above 0').nullable(),
  minRR: positiveDecimal.nullable(),
  requireSL: z.boolean(),
  sessions: z.array(session).max(21),
  sessionTimezone: timeZone.nullable(),
  maxTradesPerDay: z.int().min(1).max(10_000).nullable(),
  cooldownMinutes: minutes.nullable(),
  newsBlackoutMinutes: minutes.nullable(),
  profitTargetDaily: positiveDecimal.nullable(),
  closeOutsideTrades: z.boolean(),
});
type RuleValues = z.output<typeof ruleValues>;

export const ruleField = ruleValues.keyof();
export type RuleField = keyof RuleValues;

export const rulePatch = ruleValues.partial();
export type RulePatch = z.output<typeof rulePatch>;

export const ruleSet = z.object({
  ...ruleValues.shape,
  /** Null until the broker has first been read. */
  startBalance: positiveDecimal.nullable(),
  presetId: z.string().nullable(),
  lockedUntil: instant.nullable(),
});
export type RuleSet = z.output<typeof ruleSet>;

export function defaultRules(resetTimezone: string): RuleSet {
  return {
    armed: false,
    startBalance: null,
    dailyLossLimit: null,
    dailyLossBasis: 'amount',
    dailyPercentOf: 'startBalance',
    dayStartBasis: 'equity',
    maxDrawdown: null,
    drawdownType: 'static',
    trailOn: 'closedBalance',
    trailStopsAtStart: false,
    resetTimezone,
    resetTime: '00:00',
    autoProtect: true,
    autoProtectBufferPct: '5',
    riskPerTradePct: null,
    minRR: null,
    requireSL: false,
    sessions: [],
    sessionTimezone: null,
    maxTradesPerDay: null,
    cooldownMinutes: null,
    newsBlackoutMinutes: null,
    profitTargetDaily: null,
    closeOutsideTrades: false,
    presetId: null,
    lockedUntil: null,
  };
}
