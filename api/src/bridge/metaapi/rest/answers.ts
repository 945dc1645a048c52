import { type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { Answer, NoAnswer } from './transport';

interface ErrorBody {
  error?: string;
  message?: string;
  details?: string | { code?: string; serversByBrokers?: Record<string, string[]> };
  metadata?: { type?: string; recommendedRetryTime?: string };
}

export function errorBodyOf(result: Answer | NoAnswer): ErrorBody {
  return (result.status !== null && (result.body as ErrorBody | null)) || {};
}

export function isSuccess(result: Answer | NoAnswer): result is Answer & { status: 200 | 201 | 204 } {
  return result.status === 200 || result.status === 201 || result.status === 204;
}

/** Safe to log: it leaves out the provider's message and details, which may quote a password. */
export function describe(result: Answer | NoAnswer): string {
  if (result.status === null) return `no answer (${result.reason})`;
  return `HTTP ${result.status} ${errorBodyOf(result).error ?? ''}`.trim();
}

export class ProviderError extends Error {
  override readonly name = 'ProviderError';
  readonly status: number | null;

  constructor(doing: string, result: Answer | NoAnswer) {
    super(`The bridge provider failed to ${doing}: ${describe(result)}`);
    this.status = result.status;
  }
}

export function bodyOf<Body>(doing: string, result: Answer | NoAnswer): Body {
  if (!isSuccess(result) || result.body === null) throw new ProviderError(doing, result);
  return result.body as Body;
}

const SHORTEST_WAIT_MS = 250;
const LONGEST_WAIT_MS = 60 * MINUTE_MS;

/** How long a 202 or 429 asks us to wait. Retry-After holds seconds or a date. */
export function requestedWaitMs(answer: Answer, now: Instant): number {
  const when = answer.retryAfter ?? errorBodyOf(answer).metadata?.recommendedRetryTime ?? '1';
  const waitMs = Number.isNaN(Number(when)) ? Date.parse(when) - now : Number(when) * SECOND_MS;
  return Number.isNaN(waitMs) ? SECOND_MS : Math.min(Math.max(waitMs, SHORTEST_WAIT_MS), LONGEST_WAIT_MS);
}
