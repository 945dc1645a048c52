import { type AnswerOf, type Endpoint, type InputOf, RequestError } from '@risk-guardian/core/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type AccessControl, bearerToken, type Caller } from './access';
import { DEFAULT_RATE_LIMIT, rateCheck, type RateLimit } from './rate-limit';

declare module 'fastify' {
  interface FastifyInstance {
    access: AccessControl;
    hasRateLimits: boolean;
    /** Every endpoint served, in the order they were added. */
    endpoints: Endpoint[];
  }
  interface FastifyRequest {
    caller: Caller | undefined;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

type RouteInput<E extends Endpoint> = InputOf<E> & (E['access'] extends 'public' ? unknown : Caller);

interface RouteOptions<E extends Endpoint> {
  rateLimit?: RateLimit | readonly RateLimit[];
  /** True for a request that gets out of a trade, which needs no entitlement and meets no rate limit. */
  isExit?: (input: RouteInput<E>) => boolean;
  bodyLimitBytes?: number;
}

/** Serves an endpoint, enforcing its access and that `:accountId` is the caller's. Throw `RequestError` to refuse. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (input: RouteInput<E>, request: FastifyRequest) => AnswerOf<E> | Promise<AnswerOf<E>>,
  { rateLimit = DEFAULT_RATE_LIMIT, isExit, bodyLimitBytes }: RouteOptions<E> = {},
): void {
  const { access } = app;
  const status = endpoint.status ?? 200;
  const rateChecks = endpoint.isExit ? [] : [rateLimit].flat().map((limit) => rateCheck(app, limit));

  function requireEntitlement(caller: Caller | undefined): void {
    if (endpoint.access === 'entitled' && !(caller && access.isEntitled(caller.userId))) {
      throw new RequestError('entitlementRequired', 'This needs an active subscription.');
    }
  }

  function admit(request: FastifyRequest): void {
    const token = bearerToken(request.headers.authorization);
    const caller = token === undefined ? undefined : access.sessionOf(token);
    if (!caller) throw new RequestError('unauthorized', 'Sign in to continue.');
    request.caller = caller;
    // Only the body tells whether a request is an exit, and it has not been read yet.
    if (!isExit) requireEntitlement(caller);
    const { accountId } = request.params as { accountId?: string };
    if (accountId !== undefined && !access.ownsAccount(caller.userId, accountId)) {
      throw new RequestError('notFound', 'There is no such account.');
    }
  }

  app.endpoints.push(endpoint);
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { endpoint },
    ...(bodyLimitBytes && { bodyLimit: bodyLimitBytes }),
    schema: {
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: { [status]: endpoint.response },
    },
    onRequest(request, _reply, done) {
      if (endpoint.access !== 'public') admit(request);
      done();
    },
    async handler(request, reply) {
      const { params, query, body, caller } = request;
      const input = { params, query, body, ...caller } as unknown as RouteInput<E>;
      if (!isExit?.(input)) {
        if (isExit) requireEntitlement(caller);
        for (const check of rateChecks) await check(request, reply);
      }
      const answer = await handler(input, request);
      reply.code(status);
      return answer;
    },
  });
}
