import { correctBaseline, editRules, lockRules } from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Guards } from '../guard/guards';
import { route } from '../http/route';

export function registerRuleRoutes(app: FastifyInstance, guards: Guards): void {
  route(app, editRules, async ({ userId, params, query, body }) => ({
    rules: await guards
      .owned(userId, params.accountId)
      .editRules(body, { onlyTighten: query.only === 'tighten' }),
  }));
  route(app, lockRules, async ({ userId, params }) => ({
    rules: await guards.owned(userId, params.accountId).lockRules(),
  }));
  route(app, correctBaseline, async ({ userId, params, body }) => {
    await guards.owned(userId, params.accountId).correctBaseline(body);
    return {};
  });
}
