import { tzOffset } from '@date-fns/tz';
import { DAY_MS, type Instant, MINUTE_MS, minutesOfDay } from './time';

/** Asking Intl costs as much as a whole order check, and offsets change only on the minute. */
const offsets = { minute: NaN, byZone: new Map<string, number>() };

function offsetMs(at: Instant, zone: string): number {
  const minute = Math.floor(at / MINUTE_MS);
  if (minute !== offsets.minute) offsets.byZone.clear();
  offsets.minute = minute;
  const offset = offsets.byZone.get(zone) ?? tzOffset(zone, new Date(at)) * MINUTE_MS;
  offsets.byZone.set(zone, offset);
  return offset;
}

/** What clocks in `zone` show, counted as if it were UTC. */
export function wallClock(at: Instant, zone: string): number {
  return at + offsetMs(at, zone);
}

/** The calendar date in `zone`, as days since 1970-01-01. */
export function localDay(at: Instant, zone: string): number {
  return Math.floor(wallClock(at, zone) / DAY_MS);
}

/** Monday is 1; 1970-01-01 was a Thursday. */
export function isoWeekday(day: number): number {
  return ((((day + 3) % 7) + 7) % 7) + 1;
}

/** A time that comes twice means its first occurrence; one that daylight saving skips moves on by the gap. */
export function wallTimeInstant(day: number, time: string, zone: string): Instant {
  const wall = day * DAY_MS + minutesOfDay(time) * MINUTE_MS;
  const byEarlierOffset = wall - offsetMs(wall - DAY_MS, zone);
  const byLaterOffset = wall - offsetMs(wall + DAY_MS, zone);
  const shows = (at: Instant): boolean => wallClock(at, zone) === wall;
  return byEarlierOffset === byLaterOffset || shows(byEarlierOffset) || !shows(byLaterOffset)
    ? byEarlierOffset
    : byLaterOffset;
}
