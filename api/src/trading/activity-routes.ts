import {
  PAGE_SIZE,
  RequestError,
  dismissBreach,
  getBalanceCurve,
  getStopContext,
  listEvents,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import type { Guards } from '../guard/guards';
import { eventFromRow } from '../guard/stored-events';
import { route } from '../http/route';

/** What the guard has done and would do: its log, the balance curve, a past breach, and the stops that it would set. */
export function registerActivityRoutes(app: FastifyInstance, guards: Guards, db: Database): void {
  route(
    app,
    listEvents,
    async ({ userId, params: { accountId }, query: { kind, cursor, limit = PAGE_SIZE } }) => {
      if (cursor !== undefined && !/^\d{1,15}$/.test(cursor)) {
        throw new RequestError('invalid', 'cursor must be the nextCursor of an earlier page.', ['cursor']);
      }
      await guards.owned(userId, accountId).flush();
      let query = db.read.selectFrom('guard_events').selectAll().where('account_id', '=', accountId);
      if (kind) query = query.where('kind', '=', kind);
      if (cursor) query = query.where('serial', '<', Number(cursor));
      const rows = await query
        .orderBy('serial', 'desc')
        .limit(limit + 1)
        .execute();
      const events = rows.slice(0, limit).map(eventFromRow);
      return { events, nextCursor: rows.length > limit ? (events.at(-1)?.id ?? null) : null };
    },
  );

  route(app, getBalanceCurve, ({ userId, params, query }) =>
    guards.owned(userId, params.accountId).balanceCurve(query.range ?? 'all'),
  );

  route(app, dismissBreach, async ({ userId, params }) => {
    await guards.owned(userId, params.accountId).dismissBreach();
    return {};
  });

  route(app, getStopContext, ({ userId, params }) => guards.owned(userId, params.accountId).stopContext());
}
