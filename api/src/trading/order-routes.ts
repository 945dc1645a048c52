import { MINUTE_MS } from '@risk-guardian/core/values';
import {
  cancelOrder,
  closeAll,
  closePosition,
  editOrder,
  moveStops,
  placeOrder,
  previewClose,
  previewOrder,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Guards } from '../guard/guards';
import { route } from '../http/route';

/** Far above what a person taps, and low enough that a runaway program cannot flood the broker. */
const ORDER_RATE = { max: 120, windowMs: MINUTE_MS };

export function registerOrderRoutes(app: FastifyInstance, guards: Guards): void {
  route(
    app,
    placeOrder,
    ({ userId, params, body: { id, ...order } }) =>
      guards.owned(userId, params.accountId).placeOrder(id, order),
    {
      rateLimit: ORDER_RATE,
      isExit: ({ userId, params, body }) => guards.owned(userId, params.accountId).isExit(body),
    },
  );
  route(app, previewOrder, ({ userId, params, body: { id: _, ...order } }) =>
    guards.owned(userId, params.accountId).previewOrder(order),
  );
  route(
    app,
    editOrder,
    ({ userId, params, body }) => guards.owned(userId, params.accountId).editOrder(params.orderId, body),
    {
      rateLimit: ORDER_RATE,
    },
  );
  route(app, cancelOrder, ({ userId, params, body }) =>
    guards.owned(userId, params.accountId).cancelOrder(params.orderId, body.id),
  );
  route(app, moveStops, ({ userId, params, body }) =>
    guards.owned(userId, params.accountId).moveStops(params.positionId, body),
  );
  route(app, closePosition, ({ userId, params, body }) =>
    guards.owned(userId, params.accountId).closePosition(params.positionId, body.volume ?? null, body.id),
  );
  route(app, closeAll, ({ userId, params, body }) =>
    guards.owned(userId, params.accountId).closeAll(body.id, body.cancelOrders),
  );
  route(app, previewClose, ({ userId, params, query }) => ({
    warnings: guards.owned(userId, params.accountId).previewClose(query.positionId),
  }));
}
