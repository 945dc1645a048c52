import { type ResetClock, type TradingDay, tradingDayAt } from '@risk-guardian/core/limits';
import type { NewsEvent } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS, wallTimeInstant } from '@risk-guardian/core/values';
import type { Instrument } from '../../../bridge/simulated/instruments';
import type { Calendar } from '../../ports';
import type { Dice } from './dice';

const DAY_MINUTES = 1440;
const SYMBOL_WITH_BREAK = 'XAUUSD';
const BREAK_MINUTES = 3;
export const BREAK_MS = BREAK_MINUTES * MINUTE_MS;

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** The first runs past midnight and leaves out the weekend. */
const SESSIONS = [
  { days: [1, 2, 3, 4, 5], start: '09:30', end: '08:00' },
  { days: [1, 2, 3, 4, 5, 6, 7], start: '03:00', end: '23:15' },
];
const SESSION_ZONES = ['America/New_York', 'Asia/Kolkata'];

/** What the clock alone decides: the news, the trader's session, and a daily break in one market. */
export class Timetable implements Calendar {
  readonly sessionRules: Pick<RuleSet, 'sessions'> & { sessionTimezone: string };
  readonly #events: NewsEvent[] = [];
  /** Into each UTC day; null where every market trades round the clock. */
  readonly #breakStartMs: number | null;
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
  }

  get hasBreak(): boolean {
    return this.#breakStartMs !== null;
  }

  withHours(instrument: Instrument): Instrument {
    if (this.#breakStartMs === null || instrument.spec.name !== SYMBOL_WITH_BREAK) return instrument;
    const closes = this.#breakStartMs / MINUTE_MS;
    const tradingHours = Array.from({ length: 8 }, (_, day) => ({
      from: Math.max(0, (day - 1) * DAY_MINUTES + closes + BREAK_MINUTES),
      to: Math.min(7 * DAY_MINUTES, day * DAY_MINUTES + closes),
    })).filter(({ from, to }) => from < to);
    return { ...instrument, spec: { ...instrument.spec, tradingHours } };
  }

  /** The start of the first break after `at`. */
  breakAfter(at: Instant): Instant {
    const startMs = this.#breakStartMs;
    return startMs === null ? Infinity : (Math.floor((at - startMs) / DAY_MS) + 1) * DAY_MS + startMs;
  }

  /** When, in one trading day, a session or a market opens or closes. */
  edgesIn({ startsAt, resetsAt }: TradingDay): Instant[] {
    const { sessions, sessionTimezone } = this.sessionRules;
    const first = Math.floor(startsAt / DAY_MS);
    const edges = sessions
      .flatMap(({ start, end }) => [start, end])
      .flatMap((time) => [-1, 0, 1, 2].map((day) => wallTimeInstant(first + day, time, sessionTimezone)));
    const breakAt = this.breakAfter(startsAt);
    return [...edges, breakAt, breakAt + BREAK_MS].filter((at) => startsAt < at && at <= resetsAt);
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
