import { z } from 'zod';
import { rulePatch, ruleSet } from '../rules';
import { positiveDecimal } from '../values';
import { accountParams, emptyAnswer, endpoint, id } from './endpoint';

/** Needed for a change that would close open positions at once. */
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
