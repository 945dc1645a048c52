import { z } from 'zod';
import { idea } from '../caps';
import { limits } from '../limits';
import { position, symbolSpec } from '../market';
import { ruleSet } from '../rules';
import { SECOND_MS, decimal } from '../values';

/** The time it takes to add a stop in MetaTrader. */
export const STOP_GRACE_MS = 30 * SECOND_MS;

const stopLeg = z.object({
  ...position.pick({ id: true, symbol: true, side: true, volume: true, openPrice: true, sl: true }).shape,
  /** The price it would close at, and what that would add to the balance. */
  ...position.pick({ currentPrice: true, profit: true }).shape,
  ...symbolSpec.pick({ tickSize: true, minDistance: true }).shape,
  tickValue: decimal,
  /** Commission that the balance has paid for it, and that closing it will still cost. */
  commissionPaid: decimal,
  commissionDue: decimal,
  /**
   * `own`: the trader set its stop within the room. `shared`: its stop is missing, fitted, or one that the room would
   * have refused. `fixed`: its stop cannot be moved now, but counts.
   */
  standing: z.enum(['own', 'shared', 'fixed']),
  /** The most it may lose from its open price, where the risk rule binds its stop. */
  riskBudget: decimal.nullable(),
});
export type StopLeg = z.output<typeof stopLeg>;

/** Everything that fitting stops needs. The server builds it; the app runs the same function on it. */
export const stopContext = z.object({
  rules: ruleSet.pick({
    maxOpenRisk: true,
    maxFloatingLoss: true,
    maxIdeaLoss: true,
    maxOpenLots: true,
    autoProtectBufferPct: true,
  }),
  limits,
  equity: decimal,
  legs: z.array(stopLeg),
  ideas: z.array(idea.pick({ symbol: true, side: true, closedLoss: true })),
  /** What each pending order with a stop would lose at it. */
  pendingRisks: z.array(decimal),
});
export type StopContext = z.output<typeof stopContext>;

/** What a fitted stop was fitted to. `distance` is the furthest that one is ever set. */
export const fitReason = z.enum([
  'dailyLoss',
  'drawdown',
  'ownDaily',
  'ideaLoss',
  'floatingLoss',
  'openRisk',
  'risk',
  'distance',
]);
export type FitReason = z.output<typeof fitReason>;
