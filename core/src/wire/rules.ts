import { z } from 'zod';
import { limits, lockout } from '../limits';
import { position } from '../market';
import { rulePatch, ruleSet } from '../rules';
import { decimal, instant, positiveDecimal, timeZone } from '../values';
import { accountParams, emptyAnswer, endpoint, id } from './endpoint';

/** Needed for a change that would close a position at once, or move a stop. */
const confirmClose = z.boolean().optional();

const ruleEdit = rulePatch.extend({ presetId: id.nullish(), confirmClose });
export type RuleEdit = z.output<typeof ruleEdit>;

const rulesAnswer = z.object({ rules: ruleSet });

export const editRules = endpoint({
  method: 'PATCH',
  path: '/accounts/:accountId/rules',
  summary: 'Change rules. A preset is applied first, then the other fields',
  access: 'entitled',
  params: accountParams,
  query: z.object({
    /** For an edit made offline: refuse it if, on arrival, it would loosen anything. */
    only: z.literal('tighten').optional(),
  }),
  body: ruleEdit,
  response: rulesAnswer,
});

export const lockRules = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/rules/lock',
  summary: 'Allow only tightening until the next reset',
  access: 'entitled',
  params: accountParams,
  response: rulesAnswer,
});

const baselineCorrection = z.strictObject({
  dayStart: positiveDecimal.optional(),
  peak: positiveDecimal.optional(),
  confirmClose,
});
export type BaselineCorrection = z.output<typeof baselineCorrection>;

export const correctBaseline = endpoint({
  method: 'PATCH',
  path: '/accounts/:accountId/baseline',
  summary: 'Correct today’s start or the trailing peak to match the firm’s dashboard',
  access: 'entitled',
  params: accountParams,
  body: baselineCorrection,
  response: emptyAnswer,
});

const dayStanding = z.object({ limits, dailyUsed: decimal, tradesToday: z.number(), resetsAt: instant });
export type DayStanding = z.output<typeof dayStanding>;

const heldPosition = position.pick({ id: true, symbol: true, side: true, volume: true, sl: true });

/** What an edit would do if it were saved now. */
const editEffects = z.object({
  /** As they would then be. */
  rules: ruleSet,
  /** Null until the broker has been read. While the link is down they rest on the last reading. */
  figures: z
    .object({ equity: decimal, isLive: z.boolean(), before: dayStanding, after: dayStanding })
    .nullable(),
  startsLockouts: z.array(lockout.shape.cause),
  /** Only a lockout that an edit or a payout caused can be ended. */
  endsLockouts: z.array(lockout.shape.cause),
  closes: z.array(heldPosition),
  /** How many pending orders would be cancelled. */
  cancels: z.number(),
  /** The stops that the guard would set, each beside the position's present one. */
  stops: z.array(heldPosition.extend({ newSl: decimal })),
  /** Whether the trader's correction of today's start would be lost to a new clock. */
  dropsCorrection: z.boolean(),
  /** Whether it would be logged as a `ruleBreak`. */
  isRuleBreak: z.boolean(),
});
export type EditEffects = z.output<typeof editEffects>;

export const previewRules = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/rules/preview',
  summary:
    'What a change of rules would do to floors, today’s loss, lockouts, positions and stops. It changes nothing',
  access: 'entitled',
  params: accountParams,
  body: ruleEdit,
  response: editEffects,
});

export const previewCorrection = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/baseline/preview',
  summary: 'What a correction would do. It changes nothing',
  access: 'entitled',
  params: accountParams,
  body: baselineCorrection,
  response: editEffects,
});

export const previewResetZone = endpoint({
  method: 'POST',
  path: '/me/reset-zone/preview',
  summary:
    'What a new time zone in Settings would do to each account that it moves at once. It changes nothing',
  access: 'user',
  body: z.strictObject({ resetTimezone: timeZone }),
  response: z.object({ accounts: z.array(z.object({ accountId: z.string(), effects: editEffects })) }),
});
