import { z } from 'zod';
import { baseline, limits, lockout } from '../limits';
import { accountMode, newsEvent, pendingOrder, position } from '../market';
import { warning } from '../orders';
import { ruleSet } from '../rules';
import { decimal, instant } from '../values';

/** The numbers that move with prices. Money is null until the broker has been read, and where a limit is off. */
export const figures = z.object({
  serverTime: instant,
  lastTickAt: instant.nullable(),
  balance: decimal.nullable(),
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

/** All that an account's guard knows. */
export const guardView = z.object({
  ...figures.shape,
  /** Whether the broker's stream is up and in sync. */
  isLive: z.boolean(),
  /** Whether a limit would be enforced right now, and if not, why. */
  protection: z.enum(['protected', 'noLimits', 'autoProtectOff', 'monitorOnly', 'unprotected']),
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
  warnings: z.array(warning),
});
export type GuardView = z.output<typeof guardView>;
