import { editTradeNotes, getTrade, listTrades } from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import type { Guards } from '../guard/guards';
import { route } from '../http/route';
import { journalPage, searchPage } from './journal';
import { journalTrade } from './journal-trades';
import { saveNotes } from './notes';

export function registerJournalRoutes(
  app: FastifyInstance,
  { db, guards }: { db: Database; guards: Guards },
): void {
  route(app, listTrades, async ({ userId, params: { accountId }, query }) => {
    const guard = guards.owned(userId, accountId);
    await guard.flush();
    return query.search
      ? searchPage(db, accountId, guard.rules, query.search, query)
      : journalPage(db, accountId, guard.rules, query);
  });

  route(app, getTrade, async ({ userId, params: { accountId, tradeId } }) => ({
    trade: await journalTrade(db.read, accountId, guards.owned(userId, accountId).rules, tradeId),
  }));

  route(app, editTradeNotes, async ({ userId, params: { accountId, tradeId }, body }) => ({
    trade: await saveNotes(db, accountId, guards.owned(userId, accountId).rules, tradeId, body),
  }));
}
