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
const positivePercent = percent.refine((value) => Number(value) > 0, 'must be above 0');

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
  riskPerTradePct: positivePercent.nullable(),
  minRR: positiveDecimal.nullable(),
  requireSL: z.boolean(),
  sessions: z.array(session).max(21),
  sessionTimezone: timeZone.nullable(),
  maxTradesPerDay: z.int().min(1).max(10_000).nullable(),
  cooldownMinutes: minutes.nullable(),
  newsBlackoutMinutes: minutes.nullable(),
  profitTargetDaily: positiveDecimal.nullable(),
  closeOutsideTrades: z.boolean(),
  keepBuffer: z.boolean(),
  protectiveStops: z.boolean(),
  ownDailyLimit: positiveDecimal.nullable(),
  lockDaily: z.boolean(),
  coolOffs: z.boolean(),
  maxOpenRisk: positiveDecimal.nullable(),
  maxFloatingLoss: positiveDecimal.nullable(),
  maxIdeaLoss: positiveDecimal.nullable(),
  ideaScope: z.enum(['side', 'symbol']),
  maxOpenLots: positiveDecimal.nullable(),
  flatBeforeNews: z.boolean(),
  flatBeforeBreaks: z.boolean(),
  afterPayout: z.enum(['floorStays', 'floorToStart', 'trailRestarts']),
  phaseTarget: positiveDecimal.nullable(),
  minTradingDays: z.int().min(1).max(365).nullable(),
  minDayProfit: positiveDecimal.nullable(),
  bestDayPct: positivePercent.nullable(),
});
export type RuleValues = z.output<typeof ruleValues>;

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
    keepBuffer: false,
    protectiveStops: false,
    ownDailyLimit: null,
    lockDaily: false,
    coolOffs: true,
    maxOpenRisk: null,
    maxFloatingLoss: null,
    maxIdeaLoss: null,
    ideaScope: 'side',
    maxOpenLots: null,
    flatBeforeNews: false,
    flatBeforeBreaks: false,
    afterPayout: 'floorStays',
    phaseTarget: null,
    minTradingDays: null,
    minDayProfit: null,
    bestDayPct: null,
    presetId: null,
    lockedUntil: null,
  };
}

/** Rules as any release has stored them, with instants as numbers. A rule that they lack takes its default. */
export const storedRules = z.preprocess(
  (stored) =>
    typeof stored === 'object' && stored !== null ? { ...defaultRules('UTC'), ...stored } : stored,
  ruleSet.extend({ lockedUntil: z.number().nullable() }),
);
