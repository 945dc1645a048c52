import { z } from 'zod';
import { insight, plan, planFields, sessionReview, suggestedRule } from '../coach';
import { lockout } from '../limits';
import { ruleSet } from '../rules';
import { instant } from '../values';
import { accountParams, emptyAnswer, endpoint, id, pageQuery } from './endpoint';

export type { Insight, SessionReview } from '../coach';

const coachView = z.object({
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

export const listReviews = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/reviews',
  summary:
    'A review of each day on which a trade closed in full or in part, newest first, 7 a page unless told',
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

export const listInsights = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/insights',
  summary: 'Patterns in the trader’s own history; none from too few trades',
  access: 'entitled',
  params: accountParams,
  response: z.object({ insights: z.array(insight), tradesRead: z.number(), tradesNeeded: z.number() }),
});
