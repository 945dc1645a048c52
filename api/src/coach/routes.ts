import {
  type CoachView,
  adoptSuggestion,
  createIfThenPlan,
  deleteIfThenPlan,
  editIfThenPlan,
  getCoach,
  listIfThenPlans,
  listInsights,
  listReviews,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import type { AccountGuard } from '../guard/account-guard';
import type { Guards } from '../guard/guards';
import { route } from '../http/route';
import { insightsOf } from './insights';
import { addPlan, changePlan, plansOf, removePlan } from './plans';
import { reviewsPage } from './reviews';

/** About three quarters of the way to a cool-off. Trading at one's usual pace scores 0.35. */
const ELEVATED_SCORE = 0.5;

function coachViewOf(guard: AccountGuard): CoachView {
  const habits = guard.coachState();
  const coolOff = guard.view().lockouts.find(({ cause }) => cause === 'coolOff') ?? null;
  const isElevated = habits.signals.some(({ score }) => score >= ELEVATED_SCORE);
  const state = coolOff ? 'coolingOff' : isElevated ? 'elevated' : 'calm';
  return { ...habits, state, coolOff, isArmed: guard.rules.armed };
}

export function registerCoachRoutes(
  app: FastifyInstance,
  { db, guards }: { db: Database; guards: Guards },
): void {
  route(app, getCoach, ({ userId, params }) => coachViewOf(guards.owned(userId, params.accountId)));

  route(app, listReviews, async ({ userId, params, query }) => {
    const guard = guards.owned(userId, params.accountId);
    await guard.flush();
    return reviewsPage(db, guard, query);
  });

  route(app, adoptSuggestion, async ({ userId, params, body }) => ({
    rules: await guards
      .owned(userId, params.accountId)
      .editRules(body.rule, { source: 'review', onlyTighten: true }),
  }));

  route(app, listInsights, ({ userId, params }) => insightsOf(db, guards.owned(userId, params.accountId)));

  route(app, listIfThenPlans, async ({ userId }) => ({ plans: await plansOf(db, userId) }));

  route(app, createIfThenPlan, async ({ userId, body }) => ({
    plan: await addPlan(db, userId, { ...body, active: body.active ?? true }),
  }));

  route(app, editIfThenPlan, async ({ userId, params, body }) => ({
    plan: await changePlan(db, userId, params.planId, body),
  }));

  route(app, deleteIfThenPlan, async ({ userId, params }) => {
    await removePlan(db, userId, params.planId);
    return {};
  });
}
