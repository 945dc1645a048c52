import { z } from 'zod';
import { side } from '../market';
import { order } from '../orders';
import { decimal, instant } from '../values';
import { accountParams, endpoint, pageQuery } from './endpoint';

export const eventKind = z.enum([
  'blocked',
  'lockout',
  'autoClose',
  'coolOff',
  'breach',
  'ruleBreak',
  'ruleChange',
  'orderCancelled',
  'stopSet',
]);
export type EventKind = z.output<typeof eventKind>;

/** Times are milliseconds after the reading that tripped the line. */
export const closeStep = z.object({
  positionId: z.string(),
  symbol: z.string(),
  side,
  /** What the guard closed or, until then, what is open. */
  volume: decimal,
  attempts: z.number(),
  sentAfterMs: z.number(),
  /** Null while it is still open. */
  closedAfterMs: z.number().nullable(),
  price: decimal.nullable(),
  /** With its share of the entry's commission, as in the journal. */
  net: decimal.nullable(),
  /** The broker's last word on a close that failed. */
  problem: z.string().nullable(),
});
export type CloseStep = z.output<typeof closeStep>;

export const receipt = z.object({
  /** Levels of equity; null where the reason was not a level of equity. */
  line: decimal.nullable(),
  floor: decimal.nullable(),
  equity: decimal,
  closes: z.array(closeStep),
  cancelledOrders: z.number(),
  flatAfterMs: z.number().nullable(),
  /** Before these positions were paid for: with every close's `net`, it adds up to `balanceAfter`. */
  balanceBefore: decimal.nullable().default(null),
  balanceAfter: decimal.nullable(),
  /** When the guard stopped trying with something still open, as when auto-protect was switched off. */
  gaveUpAfterMs: z.number().nullable().default(null),
  /** The broker closed it, at a stop that the guard had set. */
  isFittedStop: z.boolean().default(false),
});
export type Receipt = z.output<typeof receipt>;

const stopChange = z.object({
  positionId: z.string(),
  symbol: z.string(),
  from: decimal.nullable(),
  to: decimal,
});

export const guardEvent = z.object({
  id: z.string(),
  kind: eventKind,
  /**
   * By kind: the rule's code (blocked, ruleBreak; `loosened` for a rule eased during a lockout), the lockout's cause
   * (lockout, orderCancelled; or `news`, `marketBreak`, `session`), the limit or cap (breach, autoClose: `dailyLoss`,
   * `drawdown`, `ownDaily`, `ideaLoss`, `floatingLoss`; or `resetRisk`, `risk`, `news`, `marketBreak`, `outsideTrade`),
   * the coach's signal (coolOff), what the stop was fitted to (stopSet: a limit, a cap, `openRisk`, `risk`, `distance`),
   * or how the change was made (ruleChange: `edit`, `preset`, `review`, `lock`, `correction`).
   */
  reason: z.string(),
  /** The event in plain words, with its numbers. */
  message: z.string(),
  at: instant,
  detail: z.object({
    order: z.object(order.shape).optional(),
    maxAllowedVolume: decimal.nullish(),
    until: instant.optional(),
    score: z.number().optional(),
    changes: z.array(z.object({ field: z.string(), from: z.unknown(), to: z.unknown() })).optional(),
    receipt: receipt.optional(),
    stop: stopChange.optional(),
  }),
});
export type GuardEvent = z.output<typeof guardEvent>;

export const listEvents = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/events',
  summary: 'The activity log, newest first',
  access: 'entitled',
  params: accountParams,
  query: pageQuery.extend({ kind: eventKind.optional() }),
  response: z.object({ events: z.array(guardEvent), nextCursor: z.string().nullable() }),
});
