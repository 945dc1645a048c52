import { FIRST_MONDAY, type Instant, MINUTE_MS, WEEK_MS } from '../values';
import type { SymbolSpec } from './symbol';

/** `until` is the first instant after it. */
export interface TimeSpan {
  from: Instant;
  until: Instant;
}

/** Last week's, this week's and next week's, with those that touch joined. */
export function tradingSpansAround(at: Instant, hours: NonNullable<SymbolSpec['tradingHours']>): TimeSpan[] {
  const monday = at - ((at - FIRST_MONDAY) % WEEK_MS);
  const spans: TimeSpan[] = [];
  for (const week of [monday - WEEK_MS, monday, monday + WEEK_MS]) {
    for (const { from, to } of hours) {
      const span = { from: week + from * MINUTE_MS, until: week + to * MINUTE_MS };
      const last = spans.at(-1);
      if (last && last.until >= span.from) last.until = span.until;
      else spans.push(span);
    }
  }
  return spans;
}

/** The stretch of trading that is under way or comes next; null for a symbol that never trades. */
export function tradingSpanFrom(at: Instant, { tradingHours }: SymbolSpec): TimeSpan | null {
  if (!tradingHours) return { from: -Infinity, until: Infinity };
  return tradingSpansAround(at, tradingHours).find(({ until }) => until > at) ?? null;
}

/** When the symbol last trades before `at`: `at` itself if its market is open then. */
export function lastTradingMoment(at: Instant, { tradingHours }: SymbolSpec): Instant {
  if (!tradingHours) return at;
  const span = tradingSpansAround(at, tradingHours).findLast(({ from }) => from < at);
  return span ? Math.min(at, span.until) : -Infinity;
}
