import type { ClosedTrade, TradeDayResult } from '@risk-guardian/core/coach';
import { CONDUCT_KINDS, type ConductEvent, type ConductKind } from '@risk-guardian/core/discipline';
import type { ResetClock, TradingDay } from '@risk-guardian/core/limits';
import type { Trade } from '@risk-guardian/core/market';
import { type Instant, big } from '@risk-guardian/core/values';
import { type RawBuilder, sql } from 'kysely';
import { pacer } from '../time/pacer';
import { rememberedTradingDays } from '../time/trading-days';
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

/** Whole trades, newest first. */
export function closedTrades(db: Database, accountId: string): AsyncGenerator<ClosedTrade> {
  return inSlices<ClosedTrade & { id: string }>((last) =>
    db.read
      .selectFrom('trades')
      .select(['id', 'symbol', 'sl', 'net', 'open_at as openAt', 'close_at as closeAt'])
      .where('account_id', '=', accountId)
      .where(closedBefore(last?.closeAt ?? Number.MAX_SAFE_INTEGER, last?.id ?? ''))
      .orderBy('close_at', 'desc')
      .orderBy('id', 'desc')
      .limit(SLICE_ROWS)
      .$narrowType<{ closeAt: Instant }>()
      .execute(),
  );
}

/** A place in the order of the `trade_closes_by_time` index. */
export interface ClosePlace {
  at: Instant;
  tradeId: string;
  part: number;
}

/** One slice of the closing deals before a place, newest first. A long read costs by the column, so callers add their own. */
export function closesBefore(db: Database, accountId: string, { at, tradeId, part }: ClosePlace) {
  return db.read
    .selectFrom('trade_closes as closes')
    .innerJoin('trades', (join) =>
      join.onRef('trades.account_id', '=', 'closes.account_id').onRef('trades.id', '=', 'trade_id'),
    )
    .select(['at', 'trade_id as tradeId', 'part', 'closes.net', 'symbol', 'close_at as closeAt'])
    .where('closes.account_id', '=', accountId)
    .where(sql<boolean>`(at, trade_id, part) < (${at}, ${tradeId}, ${part})`)
    .orderBy('at', 'desc')
    .orderBy('trade_id', 'desc')
    .orderBy('part', 'desc')
    .limit(SLICE_ROWS);
}

export type StoredClose = ClosePlace & Pick<Trade, 'net' | 'symbol' | 'closeAt'>;

/** The days on which anything closed, newest first, each with one result a trade in order of closing. */
export async function* resultsByDay(
  db: Database,
  accountId: string,
  clock: ResetClock,
  { from = 0, until = Number.MAX_SAFE_INTEGER }: Span = {},
): AsyncGenerator<{ day: TradingDay; results: TradeDayResult[] }> {
  const closes = inSlices<StoredClose & Pick<Trade, 'sl' | 'openAt'>>((last) =>
    closesBefore(db, accountId, last ?? { at: until, tradeId: '', part: 0 })
      .select(['sl', 'open_at as openAt'])
      .where('at', '>=', from)
      .execute(),
  );
  const dayAt = rememberedTradingDays(clock);
  let day: TradingDay | undefined;
  let byTrade = new Map<string, TradeDayResult>();
  for await (const close of closes) {
    if (!day || close.at < day.startsAt) {
      if (day) yield { day, results: [...byTrade.values()].reverse() };
      day = dayAt(close.at);
      byTrade = new Map();
    }
    const { tradeId, symbol, sl, openAt, at, net } = close;
    const later = byTrade.get(tradeId);
    if (later) later.net = big(later.net).plus(net).toFixed();
    else byTrade.set(tradeId, { symbol, sl, openAt, closeAt: at, net, isPartial: isOpenAfter(close, day) });
  }
  if (day) yield { day, results: [...byTrade.values()].reverse() };
}

export function isOpenAfter({ closeAt }: Pick<Trade, 'closeAt'>, day: TradingDay): boolean {
  return closeAt === null || closeAt >= day.resetsAt;
}

/** The events that bear on discipline, by trading date. */
export async function conductEventsByDate(
  db: Database,
  accountId: string,
  clock: ResetClock,
  { from = 0, until = Number.MAX_SAFE_INTEGER }: Span,
): Promise<Map<string, ConductEvent[]>> {
  const events = inSlices<ConductEvent & { at: Instant; serial: number }>((last) =>
    db.read
      .selectFrom('guard_events')
      .select(['kind', 'reason', 'at', 'serial'])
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
  const dayAt = rememberedTradingDays(clock);
  const byDate = new Map<string, ConductEvent[]>();
  for await (const event of events) {
    const { date } = dayAt(event.at);
    if (!byDate.get(date)?.push(event)) byDate.set(date, [event]);
  }
  return byDate;
}
