import { z } from 'zod';
import { decimal, instant } from '../values';
import { accountParams, endpoint } from './endpoint';

export const curveRange = z.enum(['today', 'month', 'all']);
export type CurveRange = z.output<typeof curveRange>;

export const balanceCurve = z.object({
  /**
   * Oldest first and at most 400: the balance at the range's start, after each deal of today and at the end of each
   * earlier day on which it moved, and now. Empty until the broker has been read.
   */
  points: z.array(z.object({ at: instant, balance: decimal })),
  startBalance: decimal.nullable(),
  /** The overall floor as it stands now. */
  floor: decimal.nullable(),
  /** The balance at which the phase's target is met. */
  target: decimal.nullable(),
  /** The broker's history does not reach back to the start of the phase. */
  isEstimated: z.boolean(),
});
export type BalanceCurve = z.output<typeof balanceCurve>;

export const getBalanceCurve = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/balance-curve',
  summary: 'The balance today, over 30 days or since the phase began, with the overall floor and the target',
  access: 'entitled',
  params: accountParams,
  query: z.object({ range: curveRange.optional() }),
  response: balanceCurve,
});
