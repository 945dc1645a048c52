import {
  correctBaseline,
  editRules,
  lockRules,
  previewCorrection,
  previewRules,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Guards } from '../guard/guards';
import type { RuleEditor } from '../guard/rules/rule-editor';
import { route } from '../http/route';

export function registerRuleRoutes(app: FastifyInstance, guards: Guards): void {
  const editorOf = (userId: string, { accountId }: { accountId: string }): RuleEditor =>
    guards.owned(userId, accountId).ruleEditor;

  route(app, editRules, async ({ userId, params, query, body }) => ({
    rules: await editorOf(userId, params).edit(body, { onlyTighten: query.only === 'tighten' }),
  }));
  route(app, previewRules, ({ userId, params, body }) => editorOf(userId, params).preview(body));
  route(app, lockRules, async ({ userId, params }) => ({ rules: await editorOf(userId, params).lock() }));
  route(app, correctBaseline, async ({ userId, params, body }) => {
    await editorOf(userId, params).correct(body);
    return {};
  });
  route(app, previewCorrection, async ({ userId, params, body }) =>
    editorOf(userId, params).previewCorrection(body),
  );
}
