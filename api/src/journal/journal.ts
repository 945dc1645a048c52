import { type ResetClock, type TradingDay, tradingDayAt, tradingDayFinder } from '@risk-guardian/core/limits';
import { type Instant, sum } from '@risk-guardian/core/values';
import {
  type AnswerOf,
  type JournalDay,
  type JournalTrade,
  MAX_TAGS,
  PAGE_SIZE,
  RequestError,
  type TradeNotes,
  type listTrades,
} from '@risk-guardian/core/wire';
import type { Database, Queries } from '../db/database';
import { closedBefore, closedByDay } from '../db/history';
import type { Tables } from '../db/tables';
import { tradeFromRow } from '../guard/stored-trades';

type NotedRow = Tables['trades'] & { note: string | null; tags: string | null };

function notedTrades(queries: Queries, accountId: string) {
  return queries
    .selectFrom('trades')
    .leftJoin('trade_notes', (join) =>
      join.onRef('trade_notes.account_id', '=', 'trades.account_id').onRef('trade_id', '=', 'trades.id'),
    )
    .selectAll('trades')
    .select(['note', 'tags'])
    .where('trades.account_id', '=', accountId);
}

function journalTradeOf(row: NotedRow, dayAt: (at: Instant) => TradingDay): JournalTrade {
  return {
    ...tradeFromRow(row),
    date: dayAt(row.close_at ?? row.open_at).date,
    closes: [],
    note: row.note ?? '',
    tags: row.tags === null ? [] : (JSON.parse(row.tags) as string[]),
  };
}

function placeOf(cursor: string | undefined): [closeAt: Instant, id: string] {
  if (cursor === undefined) return [Number.MAX_SAFE_INTEGER, ''];
  const [, closeAt, id] = /^(\d{1,15})_(.+)$/.exec(cursor) ?? [];
  if (!id) throw new RequestError('invalid', 'cursor must be the nextCursor of an earlier page', ['cursor']);
  return [Number(closeAt), id];
}

/** The first spelling of each tag, whatever its case. */
function distinctTags(tags: readonly string[]): string[] {
  return tags.filter(
    (tag, index) => tags.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) === index,
  );
}

export async function journalPage(
  db: Database,
  accountId: string,
  clock: ResetClock,
  { cursor, limit = PAGE_SIZE }: { cursor?: string | undefined; limit?: number | undefined },
): Promise<AnswerOf<typeof listTrades>> {
  const rows = await notedTrades(db.read, accountId)
    .where(closedBefore(...placeOf(cursor)))
    .orderBy('close_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .$narrowType<{ close_at: Instant }>()
    .execute();
  const page = rows.slice(0, limit);
  const [newest, oldest] = [page[0], page.at(-1)];
  if (!newest || !oldest) return { trades: [], partialCloses: [], days: [], nextCursor: null };

  const span = {
    from: tradingDayAt(oldest.close_at, clock).startsAt,
    until: tradingDayAt(newest.close_at, clock).resetsAt,
  };
  const days: JournalDay[] = [];
  for await (const { day, trades } of closedByDay(db, accountId, clock, span)) {
    days.push({ date: day.date, net: sum(trades.map(({ net }) => net)).toFixed(), trades: trades.length });
  }
  const dayAt = tradingDayFinder(clock);
  return {
    trades: page.map((row) => journalTradeOf(row, dayAt)),
    partialCloses: [],
    days,
    nextCursor: rows.length > limit ? `${oldest.close_at}_${oldest.id}` : null,
  };
}

export async function journalEntry(
  queries: Queries,
  accountId: string,
  clock: ResetClock,
  tradeId: string,
): Promise<JournalTrade> {
  const row = await notedTrades(queries, accountId).where('trades.id', '=', tradeId).executeTakeFirst();
  if (!row) throw new RequestError('notFound', 'There is no such trade.');
  return journalTradeOf(row, tradingDayFinder(clock));
}

export function saveNotes(
  db: Database,
  accountId: string,
  clock: ResetClock,
  tradeId: string,
  edit: TradeNotes,
): Promise<JournalTrade> {
  return db.write(async (queries) => {
    const trade = await journalEntry(queries, accountId, clock, tradeId);
    const note = edit.note ?? trade.note;
    const removed = new Set(edit.removeTags?.map((tag) => tag.toLowerCase()));
    const kept = (edit.tags ?? trade.tags).filter((tag) => !removed.has(tag.toLowerCase()));
    const tags = distinctTags([...kept, ...(edit.addTags ?? [])]);
    if (tags.length > MAX_TAGS)
      throw new RequestError('invalid', `A trade can have ${MAX_TAGS} tags at most.`, ['addTags']);
    const columns = { note, tags: JSON.stringify(tags) };
    await queries
      .insertInto('trade_notes')
      .values({ account_id: accountId, trade_id: tradeId, ...columns })
      .onConflict((conflict) => conflict.columns(['account_id', 'trade_id']).doUpdateSet(columns))
      .execute();
    return { ...trade, note, tags };
  });
}
