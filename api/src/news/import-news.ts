import { type NewsEvent, newsEvent } from '@risk-guardian/core/market';
import { DAY_MS } from '@risk-guardian/core/values';
import type { Database } from '../db/database';
import type { ListedEvent } from './calendar-file';
import { type NewsChange, type StoredEvent, eventKey, storeNews, storedEvents } from './news-store';

/** A release put off for longer keeps its old blackout too. */
const LONGEST_MOVE_MS = 60 * DAY_MS;

export interface ImportOutcome {
  added: number;
  rescheduled: number;
  impactChanged: number;
  unchanged: number;
}

const rank = ({ impact }: NewsEvent): number => newsEvent.shape.impact.options.indexOf(impact);
const seriesOf = ({ currency, title }: NewsEvent): string => `${currency} ${title.toLowerCase()}`;

/** Oldest first. An event listed twice keeps its higher impact. */
export function distinctEvents(events: readonly ListedEvent[]): ListedEvent[] {
  const byRisingImpact = events.toSorted((first, second) => rank(first) - rank(second));
  const distinct = new Map(byRisingImpact.map((event) => [eventKey(event), event]));
  return [...distinct.values()].sort((first, second) => first.at - second.at);
}

/** Some files number their rows, or give every release of a series one id. Neither names a release. */
function withReleaseIdsOnly(events: readonly ListedEvent[]): readonly ListedEvent[] {
  const ids = events.flatMap(({ sourceId }) => sourceId ?? []);
  const areReleaseIds = new Set(ids).size === ids.length && !ids.includes('0') && !ids.includes('1');
  return areReleaseIds ? events : events.map(({ sourceId: _, ...event }) => event);
}

/** An event is moved only when the file gives its id a new time. Nothing else is removed: a needless blackout is the safe error. */
export async function importNews(db: Database, given: readonly ListedEvent[]): Promise<ImportOutcome> {
  const outcome = { added: 0, rescheduled: 0, impactChanged: 0, unchanged: 0 };
  const events = withReleaseIdsOnly(distinctEvents(given));
  const [first, last] = [events[0], events.at(-1)];
  if (!first || !last) return outcome;

  const stored = await storedEvents(db, first.at - LONGEST_MOVE_MS, last.at + LONGEST_MOVE_MS);
  const byKey = new Map(stored.map((event) => [eventKey(event), event]));
  const listed = new Set(events.map(eventKey));
  const unlistedById = new Map<string, StoredEvent>();
  for (const event of stored) {
    if (event.source_id !== null && !listed.has(eventKey(event)))
      unlistedById.set(`${event.source_id} ${seriesOf(event)}`, event);
  }

  const changes: NewsChange[] = [];
  for (const event of events) {
    const known = byKey.get(eventKey(event));
    const movedFrom =
      event.sourceId === undefined ? undefined : unlistedById.get(`${event.sourceId} ${seriesOf(event)}`);
    const change = movedFrom
      ? 'rescheduled'
      : !known
        ? 'added'
        : known.impact === event.impact
          ? 'unchanged'
          : 'impactChanged';
    outcome[change] += 1;
    const gainsId = event.sourceId !== undefined && known?.source_id !== event.sourceId;
    if (change !== 'unchanged' || gainsId) changes.push({ event, movedFrom });
  }
  await storeNews(db, changes);
  return outcome;
}
