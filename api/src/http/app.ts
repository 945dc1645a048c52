import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { AccessControl } from './access';
import { serveDocs } from './docs';
import { sendError } from './errors';
import { standingHeaders } from './headers';
import { validateRequests } from './validation';
import { serveWebApp } from './web-app';

export const BODY_LIMIT_BYTES = 64 * 1024;

interface HttpOptions {
  access: AccessControl;
  log: FastifyBaseLogger;
  version: string;
  hasRateLimits: boolean;
  /** Whether an error means that the database is down, which is answered 503 and not 500. */
  isOutage(error: Error): boolean;
  /** The addresses or ranges of proxies whose X-Forwarded-For is believed. */
  trustedProxies: readonly string[];
  /** Other origins whose pages may call the API. */
  corsOrigins: readonly (string | RegExp)[];
  webFolder: string | undefined;
}

/** A Fastify instance with all that routes share, ready for `route()`. */
export async function createHttpApp(options: HttpOptions): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: options.log,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    routerOptions: { maxParamLength: 400 },
    trustProxy: options.trustedProxies.length > 0 && [...options.trustedProxies],
    frameworkErrors: sendError,
  });
  app.decorate('access', options.access);
  app.decorate('hasRateLimits', options.hasRateLimits);
  app.decorate('isOutage', options.isOutage);
  app.decorate('endpoints', []);
  app.decorateRequest('caller', undefined);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);

  const headers = standingHeaders();
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  if (options.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: [...options.corsOrigins],
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 3600,
    });
  }
  await app.register(rateLimit, {
    global: false,
    keyGenerator: (request) => request.caller?.userId ?? normalizeIP(request.ip),
  });
  validateRequests(app);
  await serveDocs(app, options.version);
  await serveWebApp(app, options.webFolder);
  return app;
}
