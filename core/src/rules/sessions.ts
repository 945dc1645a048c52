import {
  DAY_MS,
  type Instant,
  MINUTE_MS,
  isoWeekday,
  minutesOfDay,
  wallClock,
  wallTimeInstant,
} from '../values';
import type { RulePatch, RuleSet, Session } from './rule-set';

const DAY_MINUTES = 1440;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/** A session that ends when it starts lasts a whole day. */
function lengthMinutes({ start, end }: Session): number {
  return (minutesOfDay(end) - minutesOfDay(start) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
}

function allows(sessions: readonly Session[], minuteOfWeek: number): boolean {
  if (sessions.length === 0) return true;
  return sessions.some((session) =>
    session.days.some((day) => {
      const start = (day - 1) * DAY_MINUTES + minutesOfDay(session.start);
      return (minuteOfWeek - start + WEEK_MINUTES) % WEEK_MINUTES < lengthMinutes(session);
    }),
  );
}

export function allowsMoreTime(before: readonly Session[], after: readonly Session[]): boolean {
  // Allowed time can newly begin only where a new session starts or an old one ends.
  const edges = (sessions: readonly Session[], offset: (session: Session) => number): number[] =>
    sessions.flatMap((session) =>
      session.days.map(
        (day) => ((day - 1) * DAY_MINUTES + minutesOfDay(session.start) + offset(session)) % WEEK_MINUTES,
      ),
    );
  return [...edges(after, () => 0), ...edges(before, lengthMinutes)].some(
    (minute) => allows(after, minute) && !allows(before, minute),
  );
}

/** The zone that the sessions' hours are in. */
export function sessionZoneOf(rules: Pick<RuleSet, 'sessionTimezone' | 'resetTimezone'>): string {
  return rules.sessionTimezone ?? rules.resetTimezone;
}

/** An edit that moves the reset zone, made to leave behind the sessions that followed it, at the same real hours. */
export function keepingSessionHours(rules: RuleSet, patch: RulePatch): RulePatch {
  const { sessions, sessionTimezone, resetTimezone } = rules;
  const followsReset = sessions.length > 0 && sessionTimezone === null && patch.sessionTimezone === undefined;
  const movesReset = (patch.resetTimezone ?? resetTimezone) !== resetTimezone;
  return followsReset && movesReset ? { ...patch, sessionTimezone: resetTimezone } : patch;
}

function placeInWeek(wall: number): { today: number; minute: number; minuteOfWeek: number } {
  const today = Math.floor(wall / DAY_MS);
  const minute = Math.floor((wall % DAY_MS) / MINUTE_MS);
  return { today, minute, minuteOfWeek: (isoWeekday(today) - 1) * DAY_MINUTES + minute };
}

/** When trading is next allowed; null while it is. */
export function sessionOpensAt(now: Instant, rules: RuleSet): Instant | null {
  const { sessions } = rules;
  if (sessions.length === 0) return null;
  const zone = sessionZoneOf(rules);
  const { today, minute, minuteOfWeek } = placeInWeek(wallClock(now, zone));
  if (allows(sessions, minuteOfWeek)) return null;

  for (let day = today; ; day += 1) {
    const [start] = sessions
      .filter((session) => session.days.includes(isoWeekday(day)))
      .map((session) => session.start)
      .filter((time) => day > today || minutesOfDay(time) > minute)
      .sort();
    if (start) return Math.max(now, wallTimeInstant(day, start, zone));
  }
}

/** When trading is next not allowed: now, outside a session. Sessions that touch or overlap are one. */
export function sessionEndsAt(now: Instant, rules: RuleSet): Instant {
  const { sessions } = rules;
  if (sessions.length === 0) return Infinity;
  const zone = sessionZoneOf(rules);
  const wall = wallClock(now, zone);
  const { today, minute, minuteOfWeek } = placeInWeek(wall);
  if (!allows(sessions, minuteOfWeek)) return now;

  const ends = sessions.flatMap((session) =>
    session.days.map((day) => {
      const end =
        ((day - 1) * DAY_MINUTES + minutesOfDay(session.start) + lengthMinutes(session)) % WEEK_MINUTES;
      return { end, time: session.end, minutesAway: (end - minuteOfWeek + WEEK_MINUTES) % WEEK_MINUTES };
    }),
  );
  const [next] = ends
    .filter(({ end }) => !allows(sessions, end))
    .sort((one, other) => one.minutesAway - other.minutesAway);
  if (!next) return Infinity;
  const at = wallTimeInstant(today + Math.floor((minute + next.minutesAway) / DAY_MINUTES), next.time, zone);
  // In the hour that daylight saving repeats, the first occurrence of that time is already past.
  return at > now ? at : now - (wall % MINUTE_MS) + next.minutesAway * MINUTE_MS;
}
