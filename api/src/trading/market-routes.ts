import { getOrderContext, listCandles, listSymbols } from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Guards } from '../guard/guards';
import { route } from '../http/route';

const USUAL_CANDLES = 500;

export function registerMarketRoutes(app: FastifyInstance, guards: Guards): void {
  route(app, listSymbols, ({ userId, params }) => ({
    symbols: guards.owned(userId, params.accountId).symbols(),
  }));
  route(app, getOrderContext, ({ userId, params, query }) =>
    guards.owned(userId, params.accountId).orderContext(query.symbol, query.replacing),
  );
  route(
    app,
    listCandles,
    async ({ userId, params, query: { symbol, timeframe, before, limit = USUAL_CANDLES } }) => ({
      candles: await guards.owned(userId, params.accountId).candles(symbol, timeframe, before, limit),
    }),
  );
}
