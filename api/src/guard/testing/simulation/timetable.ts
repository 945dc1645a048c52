import { type ResetClock, type TradingDay, tradingDayAt } from '@risk-guardian/core/limits';
import type { NewsEvent } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import {
  DAY_MS,
  HOUR_MS,
  WEEK_MS,
  type Instant,
  MINUTE_MS,
  wallTimeInstant,
} from '@risk-guardian/core/values';
import type { Instrument } from '../../../bridge/simulated/instruments';
import type { Calendar } from '../../ports';
import type { Dice } from './dice';

const DAY_MINUTES = 1440;
const SYMBOL_WITH_BREAK = 'XAUUSD';
const BREAK_MINUTES = 3;
const BREAK_MS = BREAK_MINUTES * MINUTE_MS;
const WEEK_MINUTES = 7 * DAY_MINUTES;
/** In minutes from Monday, UTC: from Friday 20:55 to Sunday 21:05. */
const WEEKEND = { from: 4 * DAY_MINUTES + 1255, to: 6 * DAY_MINUTES + 1265 };
/** 1970-01-05. */
const FIRST_MONDAY = 4 * DAY_MS;

export interface Closure {
  from: Instant;
  until: Instant;
  isWeekend: boolean;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** The first runs past midnight and leaves out the weekend. */
const SESSIONS = [
  { days: [1, 2, 3, 4, 5], start: '09:30', end: '08:00' },
  { days: [1, 2, 3, 4, 5, 6, 7], start: '03:00', end: '23:15' },
];
const SESSION_ZONES = ['America/New_York', 'Asia/Kolkata'];

/** What the clock alone decides: the news, the trader's session, a daily break in one market, and the weekend. */
export class Timetable implements Calendar {
  readonly sessionRules: Pick<RuleSet, 'sessions'> & { sessionTimezone: string };
  readonly #events: NewsEvent[] = [];
  /** Into each UTC day; null where every market trades round the clock. */
  readonly #breakStartMs: number | null;
  readonly #hasWeekend: boolean;
  readonly #wallClock: Intl.DateTimeFormat;

  constructor(dice: Dice, start: Instant, resetClock: ResetClock) {
    this.sessionRules = {
      sessions: dice.chance(0.3) ? [dice.pick(SESSIONS)] : [],
      sessionTimezone: dice.pick(SESSION_ZONES),
    };
    this.#wallClock = new Intl.DateTimeFormat('en-GB', {
      timeZone: this.sessionRules.sessionTimezone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    });
    const overReset = (tradingDayAt(start, resetClock).resetsAt - BREAK_MS) % DAY_MS;
    this.#breakStartMs = dice.pick([null, null, null, overReset, 13 * HOUR_MS]);
    this.#hasWeekend = dice.chance(0.4);
  }

  withHours(instrument: Instrument): Instrument {
    const hasBreak = this.#breakStartMs !== null && instrument.spec.name === SYMBOL_WITH_BREAK;
    if (!hasBreak && !this.#hasWeekend) return instrument;
    const closes = (this.#breakStartMs ?? 0) / MINUTE_MS;
    const days = Array.from({ length: 8 }, (_, day) => ({
      from: Math.max(0, (day - 1) * DAY_MINUTES + closes + BREAK_MINUTES),
      to: Math.min(WEEK_MINUTES, day * DAY_MINUTES + closes),
    }));
    const tradingHours = (hasBreak ? days : [{ from: 0, to: WEEK_MINUTES }])
      .flatMap(({ from, to }) =>
        this.#hasWeekend
          ? [
              { from, to: Math.min(to, WEEKEND.from) },
              { from: Math.max(from, WEEKEND.to), to },
            ]
          : { from, to },
      )
      .filter(({ from, to }) => from < to);
    return { ...instrument, spec: { ...instrument.spec, tradingHours } };
  }

  /** The times at which some market is closed, of those that end after `from` and begin before `until`, in order. */
  closures(from: Instant, until: Instant): Closure[] {
    const every = (periodMs: number, first: Instant, lengthMs: number, isWeekend: boolean): Closure[] => {
      const found: Closure[] = [];
      const skipped = Math.floor((from - lengthMs - first) / periodMs) + 1;
      for (let at = first + skipped * periodMs; at < until; at += periodMs)
        found.push({ from: at, until: at + lengthMs, isWeekend });
      return found;
    };
    const weekendMs = (WEEKEND.to - WEEKEND.from) * MINUTE_MS;
    return [
      ...(this.#breakStartMs === null ? [] : every(DAY_MS, this.#breakStartMs, BREAK_MS, false)),
      ...(this.#hasWeekend ? every(WEEK_MS, FIRST_MONDAY + WEEKEND.from * MINUTE_MS, weekendMs, true) : []),
    ].sort((first, second) => first.from - second.from);
  }

  /** The reset, and each earlier instant at which a market stops trading until then. */
  lastMomentsBefore(resetsAt: Instant): Instant[] {
    return [resetsAt, ...this.closures(resetsAt - 1, resetsAt).map(({ from }) => from)];
  }

  /** When, in one trading day, a session or a market opens or closes. */
  edgesIn({ startsAt, resetsAt }: TradingDay): Instant[] {
    const { sessions, sessionTimezone } = this.sessionRules;
    const first = Math.floor(startsAt / DAY_MS);
    const edges = sessions
      .flatMap(({ start, end }) => [start, end])
      .flatMap((time) => [-1, 0, 1, 2].map((day) => wallTimeInstant(first + day, time, sessionTimezone)));
    const marketEdges = this.closures(startsAt, resetsAt).flatMap(({ from, until }) => [from, until]);
    return [...edges, ...marketEdges].filter((at) => startsAt < at && at <= resetsAt);
  }

  announce(event: NewsEvent): void {
    this.#events.push(event);
  }

  highImpactBetween(from: Instant, until: Instant): NewsEvent[] {
    return this.#events.filter(({ at }) => from <= at && at <= until);
  }

  isKnownAt(): boolean {
    return true;
  }

  // The auditor's own readings of the two rules follow. The simulated symbols are named after their currencies.

  isInBlackout(symbol: string, { newsBlackoutMinutes: minutes }: RuleSet, at: Instant): boolean {
    return (
      minutes !== null &&
      this.#events.some(
        (event) => symbol.includes(event.currency) && Math.abs(event.at - at) <= minutes * MINUTE_MS,
      )
    );
  }

  isOutOfSession({ sessions: [session] }: RuleSet, at: Instant): boolean {
    if (!session) return false;
    const [weekday = '', time = ''] = this.#wallClock.format(at).split(/,? /);
    const today = WEEKDAYS.indexOf(weekday) + 1;
    const { days, start, end } = session;
    if (start < end) return !(days.includes(today) && start <= time && time < end);
    return !(time >= start ? days.includes(today) : time < end && days.includes(today - 1 || 7));
  }
}
