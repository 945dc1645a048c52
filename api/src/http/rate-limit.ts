import { MINUTE_MS } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

export interface RateLimit {
  max: number;
  windowMs: number;
  /** What is counted. By default the user, or for a public route the caller's address. */
  by?: (request: FastifyRequest) => string;
}

export const DEFAULT_RATE_LIMIT: RateLimit = { max: 600, windowMs: MINUTE_MS };

/** Enough that a flood of other keys cannot push a counter out within its window. */
const KEYS_REMEMBERED = 100_000;

type RateCheck = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** The counter counts a request, and gives the seconds to wait once it is over the limit. */
export function rateCounter(
  app: FastifyInstance,
  { max, windowMs, by }: RateLimit,
): (request: FastifyRequest) => Promise<number | null> {
  if (!app.hasRateLimits) return () => Promise.resolve(null);
  const options = { max, timeWindow: windowMs, cache: KEYS_REMEMBERED, ...(by && { keyGenerator: by }) };
  const count = app.createRateLimit(options);
  return async (request) => {
    const state = await count(request);
    return state.isAllowed || !state.isExceeded ? null : state.ttlInSeconds;
  };
}

/** The check counts a request, and throws once it is over the limit. */
export function rateCheck(app: FastifyInstance, limit: RateLimit): RateCheck {
  const count = rateCounter(app, limit);
  return async (request, reply) => {
    const waitSeconds = await count(request);
    if (waitSeconds === null) return;
    reply.header('retry-after', waitSeconds);
    throw new RequestError('rateLimited', `Too many requests. Try again in ${waitText(waitSeconds)}.`);
  };
}

function waitText(seconds: number): string {
  if (seconds <= 90) return seconds === 1 ? '1 second' : `${seconds} seconds`;
  return seconds <= 5400 ? `${Math.ceil(seconds / 60)} minutes` : `${Math.ceil(seconds / 3600)} hours`;
}
