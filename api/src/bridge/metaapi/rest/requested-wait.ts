import type { IncomingHttpHeaders } from 'node:http';
import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';

const SHORTEST_WAIT_MS = 250;
const LONGEST_WAIT_MS = 60 * MINUTE_MS;

/** Retry-After holds seconds or a date. A date is measured from the answer's own, since our clock may be wrong. */
export function requestedWaitMs(headers: IncomingHttpHeaders, body: unknown): number {
  const { metadata } = (body ?? {}) as { metadata?: { recommendedRetryTime?: string } };
  const when = headers['retry-after'] ?? metadata?.recommendedRetryTime;
  if (when === undefined) return SECOND_MS;
  const seconds = Number(when);
  const waitMs = Number.isNaN(seconds)
    ? Date.parse(when) - Date.parse(headers.date ?? '')
    : seconds * SECOND_MS;
  return Number.isNaN(waitMs) ? SECOND_MS : Math.min(Math.max(waitMs, SHORTEST_WAIT_MS), LONGEST_WAIT_MS);
}
