import { hash, timingSafeEqual } from 'node:crypto';
import { getServer, RequestError, type ServerMode } from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Registry } from 'prom-client';
import { bearerToken } from '../http/access';
import { route } from '../http/route';
import type { Clock } from '../time/clock';

export function registerStatusRoutes(
  app: FastifyInstance,
  server: { mode: ServerMode; version: string; clock: Clock },
): void {
  const { mode, version, clock } = server;
  route(app, getServer, () => ({ mode, version, serverTime: clock.now() }));
  // It asks nothing of the database: a supervisor must not restart a server that can still close positions.
  app.get('/healthz', () => ({ status: 'ok' }));
}

export function registerMetricsRoute(app: FastifyInstance, registry: Registry, token: string): void {
  const digest = (text: string): Buffer => hash('sha256', text, 'buffer');
  app.get('/metrics', async (request, reply) => {
    if (!timingSafeEqual(digest(bearerToken(request.headers.authorization) ?? ''), digest(token))) {
      throw new RequestError('unauthorized', 'Send TRG_METRICS_TOKEN as a bearer token.');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
