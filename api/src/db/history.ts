import type { ClosedTrade } from '@risk-guardian/core/coach';
import { CONDUCT_KINDS, type ConductKind } from '@risk-guardian/core/discipline';
import { type ResetClock, type TradingDay, tradingDayAt, tradingDayFinder } from '@risk-guardian/core/limits';
import type { Instant } from '@risk-guardian/core/values';
import { type RawBuilder, sql } from 'kysely';
import { pacer } from '../time/pacer';
import type { Database } from './database';

export const SLICE_ROWS = 200;

/** The start is included and the end is not. */
interface Span {
  from?: Instant;
  until?: Instant;
}

/** Reads by key in small slices, and lets ticks through while the caller works on the rows. */
export async function* inSlices<Row>(
  readAfter: (last: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row> {
  const pause = pacer();
  let slice: Row[] = [];
  do {
    slice = await readAfter(slice.at(-1));
    for (const row of slice) {
      await pause();
      yield row;
    }
  } while (slice.length === SLICE_ROWS);
}

/** Trades that come after this one in the order of the `trades_by_close` index, read backwards. */
export function closedBefore(closeAt: Instant, id: string): RawBuilder<boolean> {
  return sql`(trades.close_at, trades.id) < (${closeAt}, ${id})`;
}

/** Newest first. */
export function closedTrades(
  db: Database,
  accountId: string,
  { from = 0, until = Number.MAX_SAFE_INTEGER }: Span = {},
): AsyncGenerator<ClosedTrade> {
  return inSlices<ClosedTrade & { id: string }>((last) =>
    db.read
      .selectFrom('trades')
      .select(['id', 'symbol', 'sl', 'net', 'open_at as openAt', 'close_at as closeAt'])
      .where('account_id', '=', accountId)
      .where('close_at', '>=', from)
      .where(last ? closedBefore(last.closeAt, last.id) : closedBefore(until, ''))
      .orderBy('close_at', 'desc')
      .orderBy('id', 'desc')
      .limit(SLICE_ROWS)
      .$narrowType<{ closeAt: Instant }>()
      .execute(),
  );
}

/** The days on which a trade closed, newest first, each with its trades in order of closing. */
export async function* closedByDay(
  db: Database,
  accountId: string,
  clock: ResetClock,
  span?: Span,
): AsyncGenerator<{ day: TradingDay; trades: ClosedTrade[] }> {
  let day: TradingDay | undefined;
  let trades: ClosedTrade[] = [];
  for await (const trade of closedTrades(db, accountId, span)) {
    if (!day || trade.closeAt < day.startsAt) {
      if (day) yield { day, trades: trades.reverse() };
      day = tradingDayAt(trade.closeAt, clock);
      trades = [];
    }
    trades.push(trade);
  }
  if (day) yield { day, trades: trades.reverse() };
}

/** The events that bear on discipline, by trading date. */
export async function conductEventsByDate(
  db: Database,
  accountId: string,
  clock: ResetClock,
  { from = 0, until = Number.MAX_SAFE_INTEGER }: Span,
): Promise<Map<string, { kind: ConductKind }[]>> {
  const events = inSlices<{ kind: ConductKind; at: Instant; serial: number }>((last) =>
    db.read
      .selectFrom('guard_events')
      .select(['kind', 'at', 'serial'])
      .where('account_id', '=', accountId)
      .where('at', '>=', last?.at ?? from)
      .where('at', '<', until)
      .where((row) => row('at', '>', last?.at ?? -1).or('serial', '>', last?.serial ?? 0))
      .where('kind', 'in', CONDUCT_KINDS)
      .orderBy('at')
      .orderBy('serial')
      .limit(SLICE_ROWS)
      .$narrowType<{ kind: ConductKind }>()
      .execute(),
  );
  const dayAt = tradingDayFinder(clock);
  const byDate = new Map<string, { kind: ConductKind }[]>();
  for await (const event of events) {
    const { date } = dayAt(event.at);
    if (!byDate.get(date)?.push(event)) byDate.set(date, [event]);
  }
  return byDate;
}
