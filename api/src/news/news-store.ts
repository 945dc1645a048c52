import type { NewsEvent } from '@risk-guardian/core/market';
import type { Instant } from '@risk-guardian/core/values';
import { sql } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import type { ListedEvent } from './calendar-file';

/** Small, since SQLite makes a running server's writes wait for each slice. */
const SLICE_ROWS = 200;

export type StoredEvent = Tables['news_events'];

/** An event to store, and the stored one that it was rescheduled from, if any. */
export interface NewsChange {
  event: ListedEvent;
  movedFrom?: NewsEvent | undefined;
}

export function eventKey({ at, currency, title }: NewsEvent): string {
  return `${at} ${currency} ${title}`;
}

export async function newsRevision(db: Database): Promise<number> {
  return (await db.read.selectFrom('news_revision').select('revision').executeTakeFirstOrThrow()).revision;
}

/** Oldest first, edges included. */
export async function storedEvents(
  db: Database,
  from: Instant,
  until = Number.MAX_SAFE_INTEGER,
): Promise<StoredEvent[]> {
  const events: StoredEvent[] = [];
  for (;;) {
    const last = events.at(-1);
    const slice = await db.read
      .selectFrom('news_events')
      .selectAll()
      .where(
        last
          ? sql<boolean>`(at, currency, title) > (${last.at}, ${last.currency}, ${last.title})`
          : sql<boolean>`at >= ${from}`,
      )
      .where('at', '<=', until)
      .orderBy('at')
      .orderBy('currency')
      .orderBy('title')
      .limit(SLICE_ROWS)
      .execute();
    events.push(...slice);
    if (slice.length < SLICE_ROWS) return events;
    await nextTurn();
  }
}

/** As the guard and the app see them. */
export async function storedNews(db: Database, from: Instant): Promise<NewsEvent[]> {
  return (await storedEvents(db, from)).map(({ currency, title, impact, at }) => ({
    currency,
    title,
    impact,
    at,
  }));
}

/** No event may be in `changes` twice. A move is never half done, so a run that was cut short can be repeated. */
export async function storeNews(db: Database, changes: readonly NewsChange[]): Promise<void> {
  for (let start = 0; start < changes.length; start += SLICE_ROWS) {
    const slice = changes.slice(start, start + SLICE_ROWS);
    await db.write(async (queries) => {
      await queries
        .insertInto('news_events')
        .values(slice.map(({ event: { sourceId = null, ...event } }) => ({ ...event, source_id: sourceId })))
        .onConflict((conflict) =>
          conflict.columns(['at', 'currency', 'title']).doUpdateSet((row) => ({
            impact: row.ref('excluded.impact'),
            source_id: row.fn.coalesce('excluded.source_id', 'news_events.source_id'),
          })),
        )
        .execute();
      for (const { movedFrom } of slice) {
        if (!movedFrom) continue;
        await queries
          .deleteFrom('news_events')
          .where('at', '=', movedFrom.at)
          .where('currency', '=', movedFrom.currency)
          .where('title', '=', movedFrom.title)
          .execute();
      }
      await queries
        .updateTable('news_revision')
        .set((row) => ({ revision: row('revision', '+', 1) }))
        .execute();
    });
  }
}
