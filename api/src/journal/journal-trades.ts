import { type ResetClock, tradingDayFinder } from '@risk-guardian/core/limits';
import { sum } from '@risk-guardian/core/values';
import { type JournalTrade, RequestError } from '@risk-guardian/core/wire';
import type { Queries } from '../db/database';
import { tradeFromRow } from '../guard/stored-trades';

export function notedTrades(queries: Queries, accountId: string) {
  return queries
    .selectFrom('trades')
    .leftJoin('trade_notes', (join) =>
      join.onRef('trade_notes.account_id', '=', 'trades.account_id').onRef('trade_id', '=', 'trades.id'),
    )
    .where('trades.account_id', '=', accountId);
}

export function tagsOf(stored: string | null): string[] {
  return stored === null ? [] : (JSON.parse(stored) as string[]);
}

/** The trades with their closes, notes and tags, in the order of `ids`. One that does not exist is left out. */
export async function journalTrades(
  queries: Queries,
  accountId: string,
  clock: ResetClock,
  ids: readonly string[],
): Promise<JournalTrade[]> {
  if (ids.length === 0) return [];
  const rows = await notedTrades(queries, accountId)
    .selectAll('trades')
    .select(['note', 'tags'])
    .where('trades.id', 'in', ids)
    .execute();
  const allCloses = await queries
    .selectFrom('trade_closes')
    .select(['trade_id', 'at', 'volume', 'price', 'net'])
    .where('account_id', '=', accountId)
    .where('trade_id', 'in', ids)
    .orderBy('trade_id')
    .orderBy('part')
    .execute();
  const dayAt = tradingDayFinder(clock);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = byId.get(id);
    if (!row) return [];
    const { date } = dayAt(row.close_at ?? row.open_at);
    const closes = allCloses
      .filter((close) => close.trade_id === id)
      .map(({ at, volume, price, net }) => ({ at, date: dayAt(at).date, volume, price, net }));
    const thatDay = closes.filter((close) => close.date === date);
    const isSplit = row.close_at !== null && thatDay.length < closes.length;
    return {
      ...tradeFromRow(row),
      date,
      ...(isSplit && { dayNet: sum(thatDay.map(({ net }) => net)).toFixed() }),
      closes,
      note: row.note ?? '',
      tags: tagsOf(row.tags),
    };
  });
}

export async function journalTrade(
  queries: Queries,
  accountId: string,
  clock: ResetClock,
  id: string,
): Promise<JournalTrade> {
  const [trade] = await journalTrades(queries, accountId, clock, [id]);
  if (!trade) throw new RequestError('notFound', 'There is no such trade.');
  return trade;
}
