import { z } from 'zod';

/** Milliseconds since 1970, UTC. */
export type Instant = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;
/** 1970-01-05, from which weeks are counted. */
export const FIRST_MONDAY: Instant = 4 * DAY_MS;

/** ISO 8601 on the wire, milliseconds in code. */
export const instant = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (at) => new Date(at).toISOString(),
});

const knownZones = new Set<string>();

function isTimeZone(name: string): boolean {
  if (knownZones.has(name)) return true;
  try {
    // Only canonical spellings are remembered, which keeps the set small.
    knownZones.add(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZone = z
  .string()
  .max(64, { abort: true })
  .refine(isTimeZone, 'must be an IANA time zone, such as Europe/Prague');

export const timeOfDay = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time as HH:mm, such as 17:00');

export function minutesOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
