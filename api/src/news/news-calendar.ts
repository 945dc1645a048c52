import type { NewsEvent } from '@risk-guardian/core/market';
import { DAY_MS, type Instant, SECOND_MS, WEEK_MS, countWhile } from '@risk-guardian/core/values';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Calendar } from '../guard/ports';
import type { Clock } from '../time/clock';
import { type Repeating, repeat } from '../time/repeat';
import { distinctEvents } from './import-news';
import { madeUpNews } from './made-up-news';
import { newsRevision, storeNews, storedNews } from './news-store';

const KEPT_PAST_MS = 2 * DAY_MS;
const LOOK_FOR_IMPORTS_MS = 2 * SECOND_MS;

interface NewsCalendarOptions {
  db: Database;
  clock: Clock;
  log: Logger;
  /** A sandbox makes events up until a real calendar is imported. No other process can reach a scripted database. */
  mode: 'live' | 'sandbox' | 'scripted';
}

const countBefore = (events: readonly NewsEvent[], instant: Instant): number =>
  countWhile(events, ({ at }) => at < instant);

/** The calendar table, from two days ago on, held in memory. */
export class NewsCalendar implements Calendar {
  readonly events = new EventEmitter<{ changed: [] }>();
  readonly #options: NewsCalendarOptions;
  #stored: readonly NewsEvent[] = [];
  #revision = -1;
  #watch: Repeating | undefined;

  private constructor(options: NewsCalendarOptions) {
    this.#options = options;
  }

  static async open(options: NewsCalendarOptions): Promise<NewsCalendar> {
    const calendar = new NewsCalendar(options);
    await calendar.#refresh();
    if (options.mode !== 'scripted') {
      calendar.#watch = repeat(
        options.clock,
        LOOK_FOR_IMPORTS_MS,
        () => calendar.#refresh(),
        (error) => options.log.warn({ err: error }, 'Could not re-read the news calendar'),
      );
    }
    return calendar;
  }

  highImpactBetween(from: Instant, until: Instant): readonly NewsEvent[] {
    if (this.#isMadeUp()) return madeUpNews(from, until);
    return this.#stored
      .slice(countBefore(this.#stored, from), countBefore(this.#stored, until + 1))
      .filter(({ impact }) => impact === 'high');
  }

  isKnownAt(now: Instant): boolean {
    const next = this.#stored[countBefore(this.#stored, now)];
    return this.#isMadeUp() || (next !== undefined && next.at <= now + WEEK_MS);
  }

  /** Stores events as they are, rescheduling none. */
  async add(events: readonly NewsEvent[]): Promise<void> {
    await storeNews(
      this.#options.db,
      distinctEvents(events).map((event) => ({ event })),
    );
    await this.#refresh();
  }

  async close(): Promise<void> {
    await this.#watch?.close();
  }

  #isMadeUp(): boolean {
    const { mode, clock } = this.#options;
    return mode === 'sandbox' && (this.#stored.at(-1)?.at ?? -Infinity) < clock.now() - KEPT_PAST_MS;
  }

  async #refresh(): Promise<void> {
    const { db, clock } = this.#options;
    const revision = await newsRevision(db);
    if (revision === this.#revision) return;
    const stored = await storedNews(db, clock.now() - KEPT_PAST_MS);
    // A refresh that started later may have finished first.
    if (revision < this.#revision) return;
    this.#stored = stored;
    this.#revision = revision;
    this.events.emit('changed');
  }
}
