import { z } from 'zod';
import { candle, symbolSpec, timeframe } from '../market';
import { type OrderRequest, order, orderContext, orderRequest, verdict } from '../orders';
import { instant, positiveDecimal } from '../values';
import { accountParams, endpoint, id } from './endpoint';

const positionParams = accountParams.extend({ positionId: id });
const orderParams = accountParams.extend({ orderId: id });
const stops = z.strictObject({ sl: positiveDecimal.nullish(), tp: positiveDecimal.nullish() });
const oneFormOfEachLevel = z.superRefine<OrderRequest>((request, { addIssue }) => {
  for (const level of ['sl', 'tp'] as const) {
    if (request[level] && request[`${level}Distance`])
      addIssue({
        code: 'custom',
        path: [`${level}Distance`],
        message: `cannot be given together with ${level}`,
      });
  }
});
const expiresAt = instant
  .optional()
  .describe(
    'An id first seen after this is refused `expired`, so that an order which never arrived is not sent late',
  );
const exit = z.strictObject({ id: id.optional() });

export const placeOrder = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/orders',
  summary: 'Judge an order and, if it passes, send it. An id sent again returns that order’s outcome',
  access: 'entitled',
  params: accountParams,
  body: orderRequest.extend({ id, expiresAt }).check(oneFormOfEachLevel),
  response: verdict,
});

export const previewOrder = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/orders/preview',
  summary: 'Judge an order without sending or logging it',
  access: 'entitled',
  params: accountParams,
  body: orderRequest.extend({ id: id.optional(), expiresAt }).check(oneFormOfEachLevel),
  response: verdict,
});

export const editOrder = endpoint({
  method: 'PATCH',
  path: '/accounts/:accountId/orders/:orderId',
  summary: 'Change a pending order, which is judged again. Null removes a stop or target',
  access: 'entitled',
  params: orderParams,
  body: stops.extend({ price: positiveDecimal.optional() }),
  response: verdict,
});

export const cancelOrder = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/orders/:orderId/cancel',
  summary: 'Cancel a pending order',
  access: 'user',
  isExit: true,
  params: orderParams,
  body: exit,
  response: verdict,
});

export const moveStops = endpoint({
  method: 'PATCH',
  path: '/accounts/:accountId/positions/:positionId',
  summary: 'Move a position’s stop or target. Null removes it; a wider stop is judged',
  access: 'user',
  isExit: true,
  params: positionParams,
  body: stops,
  response: verdict,
});

export const closePosition = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/positions/:positionId/close',
  summary: 'Close a position, or part of it',
  access: 'user',
  isExit: true,
  params: positionParams,
  body: exit.extend({ volume: positiveDecimal.nullish() }),
  response: verdict,
});

export const closeAll = endpoint({
  method: 'POST',
  path: '/accounts/:accountId/positions/close',
  summary: 'Close every position and, with `cancelOrders`, cancel every pending order',
  access: 'user',
  isExit: true,
  params: accountParams,
  body: exit.extend({ cancelOrders: z.boolean().optional() }),
  response: verdict,
});

export const previewClose = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/positions/close/preview',
  summary: 'The warnings that a close would carry now, without closing anything',
  access: 'user',
  params: accountParams,
  query: z.object({ positionId: id.optional().describe('Left out, it is for closing every position') }),
  response: verdict.pick({ warnings: true }),
});

export const listSymbols = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/symbols',
  summary: 'The broker’s symbols',
  access: 'entitled',
  params: accountParams,
  response: z.object({ symbols: z.array(symbolSpec.pick({ name: true, description: true, digits: true })) }),
});

export const getOrderContext = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/order-context',
  summary:
    'What a ticket needs to judge orders in one symbol. It also starts that symbol’s quotes on the socket',
  access: 'entitled',
  params: accountParams,
  query: z.object({
    symbol: order.shape.symbol,
    replacing: id.optional().describe('A pending order to leave out, so that a change to it can be judged'),
  }),
  response: orderContext,
});

export const listCandles = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/candles',
  summary: 'Candles, oldest first',
  access: 'entitled',
  params: accountParams,
  query: z.object({
    symbol: order.shape.symbol,
    timeframe,
    before: instant.optional(),
    limit: z.coerce.number().int().min(1).max(1000).optional(),
  }),
  response: z.object({ candles: z.array(candle) }),
});
