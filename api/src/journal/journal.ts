import { type ResetClock, tradingDayAt, tradingDayFinder } from '@risk-guardian/core/limits';
import { type Instant, sum } from '@risk-guardian/core/values';
import {
  type AnswerOf,
  type JournalDay,
  PAGE_SIZE,
  type PartialClose,
  RequestError,
  type listTrades,
} from '@risk-guardian/core/wire';
import type { Database } from '../db/database';
import {
  type ClosePlace,
  SLICE_ROWS,
  type StoredClose,
  closedBefore,
  closesBefore,
  inSlices,
  isOpenAfter,
  resultsByDay,
} from '../db/history';
import { journalTrades, notedTrades, tagsOf } from './journal-trades';

type JournalPage = AnswerOf<typeof listTrades>;

interface PageQuery {
  cursor?: string | undefined;
  limit?: number | undefined;
}

function placeOf(cursor: string | undefined): ClosePlace {
  if (cursor === undefined) return { at: Number.MAX_SAFE_INTEGER, tradeId: '', part: 0 };
  const [, at, tradeId, part = 0] = /^(\d{1,15})_([\w~-]+)(?:\.(\d{1,9}))?$/.exec(cursor) ?? [];
  if (!tradeId)
    throw new RequestError('invalid', 'cursor must be the nextCursor of an earlier page', ['cursor']);
  return { at: Number(at), tradeId, part: Number(part) };
}

const cursorOf = ({ at, tradeId, part }: ClosePlace): string => `${at}_${tradeId}.${part}`;

async function dayTotals(
  db: Database,
  accountId: string,
  clock: ResetClock,
  oldest: Instant,
  newest: Instant,
): Promise<JournalDay[]> {
  const span = { from: tradingDayAt(oldest, clock).startsAt, until: tradingDayAt(newest, clock).resetsAt };
  const days: JournalDay[] = [];
  for await (const { day, results } of resultsByDay(db, accountId, clock, span)) {
    const trades = results.filter(({ isPartial }) => !isPartial).length;
    days.push({ date: day.date, net: sum(results.map(({ net }) => net)).toFixed(), trades });
  }
  return days;
}

/** A trade is listed at its last close, which stands for all its closes of that day. Earlier days list theirs apart. */
export async function journalPage(
  db: Database,
  accountId: string,
  clock: ResetClock,
  { cursor, limit = PAGE_SIZE }: PageQuery,
): Promise<JournalPage> {
  const closes = inSlices<StoredClose & Pick<PartialClose, 'side' | 'volume' | 'price'>>((last) =>
    closesBefore(db, accountId, last ?? placeOf(cursor))
      .select(['side', 'closes.volume', 'price'])
      .execute(),
  );
  const dayAt = tradingDayFinder(clock);
  const tradeIds: string[] = [];
  const partialCloses: PartialClose[] = [];
  const listed: ClosePlace[] = [];
  let hasMore = false;
  for await (const close of closes) {
    const { tradeId, symbol, side, at, volume, price, net } = close;
    const isPartial = isOpenAfter(close, dayAt(at));
    if (!isPartial && (at !== close.closeAt || tradeIds.at(-1) === tradeId)) continue;
    hasMore = listed.length === limit;
    if (hasMore) break;
    if (isPartial)
      partialCloses.push({ tradeId, symbol, side, at, date: dayAt(at).date, volume, price, net });
    else tradeIds.push(tradeId);
    // The next page starts past every close that a trade's row stands for at this instant.
    listed.push({ at, tradeId, part: isPartial ? close.part : 0 });
  }
  const [newest, oldest] = [listed[0], listed.at(-1)];
  if (!newest || !oldest) return { trades: [], partialCloses: [], days: [], nextCursor: null };
  return {
    trades: await journalTrades(db.read, accountId, clock, tradeIds),
    partialCloses,
    days: await dayTotals(db, accountId, clock, oldest.at, newest.at),
    nextCursor: hasMore ? cursorOf(oldest) : null,
  };
}

/** Matched here and not in SQL, where the two databases fold case differently and a long scan would hold up ticks. */
export async function searchPage(
  db: Database,
  accountId: string,
  clock: ResetClock,
  search: string,
  { cursor, limit = PAGE_SIZE }: PageQuery,
): Promise<JournalPage> {
  const fold = (text: string): string => text.normalize('NFKC').toLowerCase();
  const words = fold(search).split(/\s+/);
  const start = placeOf(cursor);
  const rows = inSlices<{
    at: Instant;
    tradeId: string;
    symbol: string;
    note: string | null;
    tags: string | null;
  }>((last) =>
    notedTrades(db.read, accountId)
      .select(['close_at as at', 'id as tradeId', 'symbol', 'note', 'tags'])
      .where(closedBefore((last ?? start).at, (last ?? start).tradeId))
      .orderBy('close_at', 'desc')
      .orderBy('id', 'desc')
      .limit(SLICE_ROWS)
      .$narrowType<{ at: Instant }>()
      .execute(),
  );
  const found: ClosePlace[] = [];
  for await (const { at, tradeId, symbol, note, tags } of rows) {
    const text = fold([symbol, note ?? '', ...tagsOf(tags)].join(' '));
    if (words.every((word) => text.includes(word)) && found.push({ at, tradeId, part: 0 }) > limit) break;
  }
  const page = found.slice(0, limit);
  return {
    trades: await journalTrades(
      db.read,
      accountId,
      clock,
      page.map(({ tradeId }) => tradeId),
    ),
    partialCloses: [],
    days: [],
    nextCursor: found.length > limit ? cursorOf(page.at(-1)!) : null,
  };
}
