import { type NewsEvent, newsEvent } from '@risk-guardian/core/market';
import { DAY_MS, HOUR_MS } from '@risk-guardian/core/values';
import type { Database } from '../db/database';
import { type NewsChange, eventKey, storeNews, storedNews } from './news-store';

/** Under the gap between two weekly releases, even in a holiday week. */
const LONGEST_MOVE_MS = 5 * DAY_MS;
/** The same speaker may well speak on the day before a file starts, which is no rescheduling. */
const REPEATS_ANY_DAY = /speak|speech|testif|meeting|conference|hearing/i;
const LONGEST_TALK_MOVE_MS = 3 * HOUR_MS;

export interface ImportOutcome {
  added: number;
  rescheduled: number;
  impactChanged: number;
  unchanged: number;
}

const rank = ({ impact }: NewsEvent): number => newsEvent.shape.impact.options.indexOf(impact);
const seriesOf = ({ currency, title }: NewsEvent): string => `${currency} ${title.toLowerCase()}`;

/** Oldest first. An event listed twice keeps its higher impact. */
export function distinctEvents(events: readonly NewsEvent[]): NewsEvent[] {
  const byRisingImpact = events.toSorted((first, second) => rank(first) - rank(second));
  const distinct = new Map(byRisingImpact.map((event) => [eventKey(event), event]));
  return [...distinct.values()].sort((first, second) => first.at - second.at);
}

/**
 * Files give events no id. So a new event is taken as rescheduled from the nearest stored one of the same currency and
 * title that the file no longer lists. Each replaces one at most, and nothing else is ever removed.
 */
export async function importNews(db: Database, given: readonly NewsEvent[]): Promise<ImportOutcome> {
  const outcome = { added: 0, rescheduled: 0, impactChanged: 0, unchanged: 0 };
  const events = distinctEvents(given);
  const [first, last] = [events[0], events.at(-1)];
  if (!first || !last) return outcome;

  const stored = await storedNews(db, first.at - LONGEST_MOVE_MS, last.at + LONGEST_MOVE_MS);
  const storedByKey = new Map(stored.map((event) => [eventKey(event), event]));
  const listed = new Set(events.map(eventKey));
  const unlisted = new Map<string, Set<NewsEvent>>();
  for (const event of stored) {
    if (listed.has(eventKey(event))) continue;
    unlisted.set(seriesOf(event), (unlisted.get(seriesOf(event)) ?? new Set<NewsEvent>()).add(event));
  }

  const takeEarlierTiming = (event: NewsEvent): NewsEvent | undefined => {
    const series = unlisted.get(seriesOf(event)) ?? new Set<NewsEvent>();
    const distance = ({ at }: NewsEvent): number => Math.abs(at - event.at);
    const reach = ({ at }: NewsEvent): number =>
      REPEATS_ANY_DAY.test(event.title) && (at < first.at || at > last.at)
        ? LONGEST_TALK_MOVE_MS
        : LONGEST_MOVE_MS;
    const [nearest] = [...series]
      .filter((old) => distance(old) < reach(old))
      .sort((one, other) => distance(one) - distance(other));
    if (nearest) series.delete(nearest);
    return nearest;
  };

  const changes: NewsChange[] = [];
  for (const event of events) {
    const known = storedByKey.get(eventKey(event));
    if (known?.impact === event.impact) {
      outcome.unchanged += 1;
      continue;
    }
    const movedFrom = known ? undefined : takeEarlierTiming(event);
    outcome[known ? 'impactChanged' : movedFrom ? 'rescheduled' : 'added'] += 1;
    changes.push({ event, movedFrom });
  }
  await storeNews(db, changes);
  return outcome;
}
