import { MINUTE_MS } from '@risk-guardian/core/values';
import {
  endLocalSubscription,
  getEntitlement,
  listPlans,
  recordPurchase,
  restorePurchases,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import type { Billing } from './billing';

/** Each may call a store, whose quota all traders share. */
const STORE_CALLS = { rateLimit: { max: 10, windowMs: MINUTE_MS } };

export function registerBillingRoutes(app: FastifyInstance, billing: Billing): void {
  route(app, listPlans, ({ userId }) => billing.offer(userId));
  route(app, getEntitlement, ({ userId }) => billing.entitlements.describe(userId));
  route(app, endLocalSubscription, ({ userId }) => billing.endLocal(userId));
  route(
    app,
    recordPurchase,
    ({ userId, body }) => billing.purchase(userId, body.planId, body.receipt),
    STORE_CALLS,
  );
  route(
    app,
    restorePurchases,
    ({ userId, body }) => billing.restore(userId, body.receipts ?? []),
    STORE_CALLS,
  );
}
