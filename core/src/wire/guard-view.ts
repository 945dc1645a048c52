import { z } from 'zod';
import { idea } from '../caps';
import { baseline, limits, lockout } from '../limits';
import { accountMode, newsEvent, pendingOrder, position } from '../market';
import { warning } from '../orders';
import { challenge } from '../progress';
import { protection, protectionReason } from '../protection';
import { ruleSet } from '../rules';
import { blackout } from '../schedule';
import { decimal, instant } from '../values';

/** The numbers that move with prices. Money is null until the broker has been read, and where a limit is off. */
export const figures = z.object({
  serverTime: instant,
  lastTickAt: instant.nullable(),
  balance: decimal.nullable(),
  /** The trader's own: the broker's less any credit. */
  equity: decimal.nullable(),
  equityAtStops: decimal.nullable(),
  dayStart: decimal.nullable(),
  /** Equity less equity at the reset; deposits and payouts are not in it. */
  todayPnl: decimal.nullable(),
  closedToday: decimal.nullable(),
  dailyUsed: decimal.nullable(),
  dailyFloor: decimal.nullable(),
  drawdownFloor: decimal.nullable(),
  remainingDD: decimal.nullable(),
  limits,
  /** At the latest prices. */
  positions: z.array(position),
});
export type Figures = z.output<typeof figures>;

export const nextBlackout = z.object({ event: newsEvent, from: instant, until: instant });
export type NextBlackout = z.output<typeof nextBlackout>;

const stopStatus = z.object({
  positionId: z.string(),
  /** Null without a stop. */
  setBy: z.enum(['trader', 'guard']).nullable(),
  /** Without a stop, when its 30 seconds to get one end or ended. */
  graceEndsAt: instant.nullable(),
  /** Whether the guard will then set one. */
  willBeFitted: z.boolean(),
});
export type StopStatus = z.output<typeof stopStatus>;

/** The next time that the guard will close something by the clock. */
const nextClose = z.object({
  reason: z.enum(['news', 'marketBreak', 'resetRisk']),
  at: instant,
  /** The symbols held or ordered that it affects. */
  symbols: z.array(z.string()),
});
export type NextClose = z.output<typeof nextClose>;

/** All that an account's guard knows. Fields have defaults where a phone's saved view may lack them. */
export const guardView = z.object({
  ...figures.shape,
  /** Whether the broker's stream is up and in sync. */
  isLive: z.boolean(),
  /** Every screen and alert that speaks of protection takes it from here. */
  protection,
  /** Worst first. */
  protectionReasons: z.array(protectionReason).default([]),
  mode: accountMode.nullable(),
  currency: z.string().nullable(),
  isNetting: z.boolean(),
  rules: ruleSet,
  baseline: baseline.nullable(),
  tradesToday: z.number(),
  resetsAt: instant,
  orders: z.array(pendingOrder),
  lockouts: z.array(lockout),
  nextBlackout: nextBlackout.nullable(),
  /** The one under way, and those still to come today and tomorrow. Those that overlap are one. */
  blackouts: z.array(blackout).default([]),
  ideas: z.array(idea).default([]),
  /** Null without a phase target. */
  challenge: challenge.nullable().default(null),
  safePayout: decimal.nullable().default(null),
  /** How many of the firm's rules no guard can keep. */
  rulesLeftToTrader: z.number().default(0),
  nextPresetId: z.string().nullable().default(null),
  /** One for each position. */
  stops: z.array(stopStatus).default([]),
  nextClose: nextClose.nullable().default(null),
  /** Trade requests that the server has sent to the broker since the reset, refused ones too. */
  requestsToday: z.number().default(0),
  warnings: z.array(warning),
});
export type GuardView = z.output<typeof guardView>;
