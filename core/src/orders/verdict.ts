import { z } from 'zod';
import { capName } from '../caps';
import { lockout } from '../limits';
import { decimal, instant } from '../values';

/** The trader's own rules, in the order they are checked. Only these count as blocks. */
export const blockReason = z.enum([
  'lockout',
  'session',
  'news',
  'marketBreak',
  'maxTrades',
  'green',
  'stopLoss',
  'rr',
  'risk',
  'drawdown',
  'cap',
]);
type BlockReason = z.output<typeof blockReason>;

const verdictReason = z.enum([
  ...blockReason.options,
  'monitorMode',
  'guardUnavailable',
  'invalid',
  'passed',
  'margin',
  'expired',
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
    'historyCutShort',
    'stillClosing',
    'limitNear',
    'newsWindow',
    'targetAtRisk',
    'stopOutsideRules',
  ]),
  message: z.string(),
});
export type Warning = z.output<typeof warning>;

/** What can set the largest size: the risk rule, a loss limit, a cap, free margin or the broker's largest order. */
const sizeLimit = z.enum([
  'risk',
  'dailyLoss',
  'ownDaily',
  'drawdown',
  ...capName.options,
  'margin',
  'broker',
]);
export type SizeLimit = z.output<typeof sizeLimit>;

export const verdict = z.object({
  /** `allowed` is a preview's pass; `error` is the broker's rejection or an outcome not yet known. */
  result: z.enum(['placed', 'allowed', 'refused', 'error']),
  reason: verdictReason.nullable(),
  message: z.string(),
  /** 0 when no size is allowed; null without a stop, or when nothing limits the size. */
  maxAllowedVolume: decimal.nullable(),
  /** What sets that size. */
  limitedBy: sizeLimit.optional(),
  /** The size that is sent, or would be: smaller than asked for only with `shrinkToFit`. */
  volume: decimal.optional(),
  /** Only where the guard is armed, every rule was checked and met, and there is no warning. */
  isWithinRules: z.literal(true).optional(),
  lockout: lockout.optional(),
  /** In a preview: that lockout is not running, but sending the order would start it. */
  startsCoolOff: z.literal(true).optional(),
  /** When the refusal ends, where it does by itself. */
  until: instant.optional(),
  /** The loss at the stop, in money and as a percentage of equity. */
  risk: z.object({ amount: decimal, pct: decimal }).optional(),
  rewardToRisk: decimal.optional(),
  margin: z.object({ needed: decimal, free: decimal }).optional(),
  warnings: z.array(warning),
});
export type Verdict = z.output<typeof verdict>;

export type Refusal = Pick<Verdict, 'message' | 'lockout' | 'until' | 'startsCoolOff'> & {
  reason: VerdictReason;
};

export function isBlock(reason: VerdictReason | null): reason is BlockReason {
  return (blockReason.options as readonly unknown[]).includes(reason);
}

/** Whether the order got as far as the trader's rules, as one that is invalid or cannot be checked does not. */
export function wasJudgedByRules({ reason }: Verdict): boolean {
  return reason === null || reason === 'passed' || reason === 'margin' || isBlock(reason);
}

/** Whether a smaller size could pass. */
export function isSizeRefusal(reason: VerdictReason | null): boolean {
  return reason === 'risk' || reason === 'drawdown' || reason === 'cap' || reason === 'margin';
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

const DISARMED = 'The guard is disarmed, so your rules were not applied.';

/** A pass, in words that claim only what was checked. */
export function allowed(isArmed: boolean, warnings: Warning[]): Verdict {
  const isWithinRules = isArmed && warnings.length === 0;
  const doubt = `No rule refuses this, but mind the ${warnings.length === 1 ? 'warning' : 'warnings'}.`;
  const message = isWithinRules ? 'Within your rules.' : isArmed ? doubt : DISARMED;
  const verdict: Verdict = { result: 'allowed', reason: null, message, maxAllowedVolume: null, warnings };
  if (isWithinRules) verdict.isWithinRules = true;
  return verdict;
}

export function refused(refusal: Refusal): Verdict {
  return { result: 'refused', maxAllowedVolume: null, warnings: [], ...refusal };
}
