import { type SymbolSpec, type TimeSpan, tradingSpansAround } from '../market';
import { DAY_MS, FIRST_MONDAY, HOUR_MS, type Instant, WEEK_MS, wallTimeInstant } from '../values';

const LONGEST_SHORT_BREAK_MS = 2 * HOUR_MS;

/** Time-zone work is slow, and every account asks about the same two weekends. */
let known: { week: number; weekends: TimeSpan[] } = { week: NaN, weekends: [] };

/** This week's and next week's, from Friday 17:00 to Sunday 17:00 in New York. */
function weekendsFrom(at: Instant): TimeSpan[] {
  // No weekend in New York reaches a Monday in UTC.
  const week = Math.floor((at - FIRST_MONDAY) / WEEK_MS);
  if (week !== known.week) {
    const closeOn = (day: number): Instant => wallTimeInstant(day, '17:00', 'America/New_York');
    const mondays = [week, week + 1].map((count) => (FIRST_MONDAY + count * WEEK_MS) / DAY_MS);
    known = { week, weekends: mondays.map((day) => ({ from: closeOn(day + 4), until: closeOn(day + 6) })) };
  }
  return known.weekends;
}

/**
 * The breaks of over two hours that have not ended by `at`, for about a week ahead. A symbol without any, such as
 * a coin that pauses for a few minutes a day, has the currency market's weekend.
 */
export function longBreaksFrom(at: Instant, { tradingHours }: Pick<SymbolSpec, 'tradingHours'>): TimeSpan[] {
  const spans = tradingHours ? tradingSpansAround(at, tradingHours) : [];
  const own = spans.flatMap(({ until: from }, index) => {
    const until = spans[index + 1]?.from;
    return until !== undefined && until - from > LONGEST_SHORT_BREAK_MS ? [{ from, until }] : [];
  });
  return (own.length > 0 ? own : weekendsFrom(at)).filter(({ until }) => until > at);
}
