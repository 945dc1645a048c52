import { z } from 'zod';
import { plan, planFields } from '../coach';
import { lockout } from '../limits';
import { ruleSet, ruleValues } from '../rules';
import { decimal, instant } from '../values';
import { accountParams, emptyAnswer, endpoint, id, pageQuery } from './endpoint';

export const coachView = z.object({
  state: z.enum(['calm', 'elevated', 'coolingOff']),
  /** Scores run from 0 to 1; a cool-off starts at 0.7. */
  signals: z.array(z.object({ kind: z.enum(['tilt', 'revenge', 'overtrade']), score: z.number() })),
  tradesLastHour: z.number(),
  hourlyThreshold: z.number(),
  lossesInARow: z.number(),
  lastLossAt: instant.nullable(),
  coolOff: lockout.nullable(),
  /** The coach starts cool-offs only while the guard is armed. */
  isArmed: z.boolean(),
});
export type CoachView = z.output<typeof coachView>;

export const getCoach = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/coach',
  summary: 'The tilt state and any cooling-off period',
  access: 'entitled',
  params: accountParams,
  response: coachView,
});

const planParams = z.object({ planId: id });
const planAnswer = z.object({ plan });

export const listIfThenPlans = endpoint({
  method: 'GET',
  path: '/plans',
  summary: 'If-then plans, oldest first',
  access: 'entitled',
  response: z.object({ plans: z.array(plan) }),
});

export const createIfThenPlan = endpoint({
  method: 'POST',
  path: '/plans',
  summary: 'Add an if-then plan, active unless said otherwise',
  access: 'entitled',
  status: 201,
  body: planFields.partial({ active: true }),
  response: planAnswer,
});

export const editIfThenPlan = endpoint({
  method: 'PATCH',
  path: '/plans/:planId',
  summary: 'Change an if-then plan',
  access: 'entitled',
  params: planParams,
  body: planFields.partial(),
  response: planAnswer,
});

export const deleteIfThenPlan = endpoint({
  method: 'DELETE',
  path: '/plans/:planId',
  summary: 'Delete an if-then plan',
  access: 'entitled',
  params: planParams,
  response: emptyAnswer,
});

const suggestedRule = ruleValues
  .pick({ maxTradesPerDay: true, cooldownMinutes: true, requireSL: true })
  .partial();

export const sessionReview = z.object({
  /** A session is one trading day. */
  date: z.iso.date(),
  /** Today's review covers the day so far. */
  isOngoing: z.boolean(),
  trades: z.number(),
  net: decimal,
  highlights: z.array(z.string()),
  suggestion: z
    .object({
      /** Such as "Max 3 trades a day". */
      title: z.string(),
      why: z.string(),
      rule: suggestedRule,
      /** The account's rules are already this tight, so there is nothing to add. */
      isInForce: z.boolean(),
    })
    .nullable(),
});
export type SessionReview = z.output<typeof sessionReview>;

export const listReviews = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/reviews',
  summary: 'A review of each day on which a trade closed, newest first, 7 a page unless told',
  access: 'entitled',
  params: accountParams,
  query: pageQuery,
  response: z.object({ reviews: z.array(sessionReview), nextCursor: z.string().nullable() }),
});

export const adoptSuggestion = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/reviews/adopt',
  summary: 'Add a review’s suggested rule. It is refused if it would loosen anything',
  access: 'entitled',
  params: accountParams,
  body: z.strictObject({
    rule: suggestedRule.refine((rule) => Object.keys(rule).length > 0, 'must hold a rule'),
  }),
  response: z.object({ rules: ruleSet }),
});

export const insight = z.object({
  kind: z.enum(['byHour', 'afterLoss', 'byTradeNumber']),
  title: z.string(),
  /** What the history shows, in a sentence. */
  text: z.string(),
  /** The trades that the sentence rests on. */
  sampleSize: z.number(),
  /** Only groups with enough trades to mean something. */
  groups: z.array(
    z.object({ label: z.string(), trades: z.number(), winPct: z.number(), averageNet: decimal }),
  ),
});
export type Insight = z.output<typeof insight>;

export const listInsights = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/insights',
  summary: 'Patterns in the trader’s own history; none from too few trades',
  access: 'entitled',
  params: accountParams,
  response: z.object({ insights: z.array(insight), tradesRead: z.number(), tradesNeeded: z.number() }),
});
