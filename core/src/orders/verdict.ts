import { z } from 'zod';
import { lockout } from '../limits';
import { decimal, instant } from '../values';

/** The trader's own rules, in the order they are checked. Only these count as blocks. */
export const blockReason = z.enum([
  'lockout',
  'session',
  'news',
  'maxTrades',
  'green',
  'stopLoss',
  'rr',
  'risk',
  'drawdown',
]);
type BlockReason = z.output<typeof blockReason>;

const verdictReason = z.enum([
  ...blockReason.options,
  'monitorMode',
  'guardUnavailable',
  'invalid',
  'brokerRejected',
  'unconfirmed',
]);
export type VerdictReason = z.output<typeof verdictReason>;

export const warning = z.object({
  code: z.enum([
    'tickValueMismatch',
    'positionWithoutStop',
    'noStop',
    'autoProtectFirst',
    'newsUnknown',
    'resetRisk',
    'unprotected',
    'dayStartEstimated',
    'stillClosing',
    'limitNear',
  ]),
  message: z.string(),
});
export type Warning = z.output<typeof warning>;

export const verdict = z.object({
  /** `allowed` is a preview's pass; `error` is the broker's rejection or an outcome not yet known. */
  result: z.enum(['placed', 'allowed', 'refused', 'error']),
  reason: verdictReason.nullable(),
  message: z.string(),
  /** 0 when no size is allowed; null without a stop, or when nothing limits the size. */
  maxAllowedVolume: decimal.nullable(),
  lockout: lockout.optional(),
  /** When the refusal ends, where it does by itself. */
  until: instant.optional(),
  /** The loss at the stop, in money and as a percentage of equity. */
  risk: z.object({ amount: decimal, pct: decimal }).optional(),
  rewardToRisk: decimal.optional(),
  warnings: z.array(warning),
});
export type Verdict = z.output<typeof verdict>;

export type Refusal = Pick<Verdict, 'message' | 'lockout' | 'until'> & { reason: VerdictReason };

export function isBlock(reason: VerdictReason | null): reason is BlockReason {
  return blockReason.safeParse(reason).success;
}

export function plainVerdict(
  result: Verdict['result'],
  reason: VerdictReason | null,
  message: string,
): Verdict {
  return { result, reason, message, maxAllowedVolume: null, warnings: [] };
}

export function invalid(problem: string): Verdict {
  return plainVerdict('refused', 'invalid', problem);
}

export function guardUnavailable(cause: string): Verdict {
  return plainVerdict('refused', 'guardUnavailable', `Guard unavailable: ${cause}`);
}

export function noLivePrice(symbol: string): Verdict {
  return guardUnavailable(`there is no live price for ${symbol}. Its market may be closed.`);
}

export const MONITOR_ONLY: Verdict = plainVerdict(
  'refused',
  'monitorMode',
  'This account is connected with an investor password, which can only watch.',
);
