import type { FastifyInstance } from 'fastify';
import { registerAccountRoutes } from '../accounts/routes';
import { registerAuthRoutes } from '../auth/routes';
import { isPassword } from '../auth/secrets';
import { registerBillingRoutes } from '../billing/routes';
import { isDatabaseOutage } from '../db/database';
import { createHttpApp } from '../http/app';
import { registerNotificationRoutes } from '../notify/routes';
import { collectMetrics } from '../ops/metrics';
import { registerMetricsRoute, registerStatusRoutes } from '../ops/routes';
import { registerPresetRoutes } from '../presets/routes';
import { registerSocket } from '../realtime/socket-server';
import { systemClock } from '../time/clock';
import { registerActivityRoutes } from '../trading/activity-routes';
import { registerMarketRoutes } from '../trading/market-routes';
import { registerOrderRoutes } from '../trading/order-routes';
import { registerRuleRoutes } from '../trading/rule-routes';
import { registerUserRoutes } from '../users/routes';
import type { Services } from './assemble-services';
import { VERSION } from '../installation';
import type { Dependencies } from './dependencies';
import type { Teardown } from './teardown';

/** Expo's development server serves the app from a port of its own. */
const THIS_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export async function assembleHttp(
  dependencies: Dependencies,
  services: Services,
  teardown: Teardown,
): Promise<FastifyInstance> {
  const { mode, settings, log, clock, db, hasRateLimits } = dependencies;
  const { outbox, sessions, guards, billing, accounts } = services;

  const corsOrigins = [...settings.TRG_CORS_ORIGINS, ...(mode === 'live' ? [] : [THIS_MACHINE])];
  const app = await createHttpApp({
    log,
    version: VERSION,
    hasRateLimits,
    isOutage: isDatabaseOutage,
    corsOrigins,
    trustedProxies: settings.TRG_TRUSTED_PROXIES,
    webFolder: settings.TRG_WEB_DIR,
    access: {
      sessionOf: (token) => sessions.sessionOf(token),
      isEntitled: (userId) => billing.entitlements.isEntitled(userId),
      ownsAccount: (userId, accountId) => accounts.ownerOf(accountId) === userId,
    },
  });
  teardown.closes(app);

  registerStatusRoutes(app, { mode, version: VERSION, clock });
  if (settings.TRG_METRICS_TOKEN)
    registerMetricsRoute(app, collectMetrics({ db, clock, ...services }), settings.TRG_METRICS_TOKEN);
  registerAuthRoutes(app, {
    db,
    clock,
    outbox,
    sessions,
    onSignedUp: (user) => outbox.contacts.setUser(user),
  });
  registerUserRoutes(app, {
    db,
    isPassword,
    guardsOf: (userId) => [...guards.all()].filter((guard) => guard.account.userId === userId),
    removeAccounts: (userId, alongside) => accounts.removeAllOf(userId, alongside),
    onEdited: (user) => outbox.contacts.setUser(user),
    forget(userId) {
      outbox.contacts.forgetUser(userId);
      sessions.forgetUser(userId);
      billing.entitlements.forget(userId);
    },
  });
  registerNotificationRoutes(app, db, outbox.contacts);
  registerBillingRoutes(app, billing);
  registerPresetRoutes(app);
  registerAccountRoutes(app, accounts);
  registerRuleRoutes(app, guards);
  registerOrderRoutes(app, guards);
  registerMarketRoutes(app, guards);
  registerActivityRoutes(app, guards, db);
  registerSocket(app, { realClock: systemClock, log, guards, accounts, sessions, outbox, corsOrigins });
  return app;
}
