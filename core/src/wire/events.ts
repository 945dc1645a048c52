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
]);
export type EventKind = z.output<typeof eventKind>;

/** Times are milliseconds after the reading that tripped the line. */
const closeStep = z.object({
  positionId: z.string(),
  symbol: z.string(),
  side,
  volume: decimal,
  attempts: z.number(),
  sentAfterMs: z.number(),
  /** Null while it is still open. */
  closedAfterMs: z.number().nullable(),
  price: decimal.nullable(),
  net: decimal.nullable(),
  /** The broker's last word on a close that failed. */
  problem: z.string().nullable(),
});
export type CloseStep = z.output<typeof closeStep>;

const receipt = z.object({
  line: decimal,
  floor: decimal,
  equity: decimal,
  closes: z.array(closeStep),
  cancelledOrders: z.number(),
  flatAfterMs: z.number().nullable(),
  balanceAfter: decimal.nullable(),
});
export type Receipt = z.output<typeof receipt>;

export const guardEvent = z.object({
  id: z.string(),
  kind: eventKind,
  /**
   * By kind: the rule's code (blocked, ruleBreak; `loosened` for a rule eased during a lockout), the lockout's cause
   * (lockout, orderCancelled; or `news`), the limit (autoClose, breach; or `resetRisk`, `outsideTrade`), the coach's
   * signal (coolOff), or how the change was made (ruleChange: `edit`, `preset`, `review`, `lock`, `correction`).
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
