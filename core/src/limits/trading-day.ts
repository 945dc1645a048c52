import { DAY_MS, type Instant, localDay, wallTimeInstant } from '../values';

export interface ResetClock {
  resetTimezone: string;
  resetTime: string;
}

export interface TradingDay {
  /** YYYY-MM-DD in the reset zone. A day that starts at 17:00 is named after the next date, as brokers do. */
  date: string;
  startsAt: Instant;
  resetsAt: Instant;
}

/** Time-zone work is slow: keep the result while `startsAt <= at < resetsAt`. */
export function tradingDayAt(at: Instant, { resetTimezone, resetTime }: ResetClock): TradingDay {
  const resetOn = (day: number): Instant => wallTimeInstant(day, resetTime, resetTimezone);
  let day = localDay(at, resetTimezone);
  while (resetOn(day) > at) day -= 1;
  while (resetOn(day + 1) <= at) day += 1;
  const namedDay = resetTime >= '12:00' ? day + 1 : day;
  return {
    date: new Date(namedDay * DAY_MS).toISOString().slice(0, 10),
    startsAt: resetOn(day),
    resetsAt: resetOn(day + 1),
  };
}
