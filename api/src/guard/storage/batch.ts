import type { TracedTrade } from '@risk-guardian/core/market';
import type { Instant } from '@risk-guardian/core/values';
import type { GuardEvent } from '@risk-guardian/core/wire';
import type { Queries } from '../../db/database';
import type { Alert } from '../ports';
import {
  type Gap,
  type OrderRecord,
  removeCloses,
  removeTrades,
  saveEvents,
  saveGaps,
  saveOrders,
  saveTrades,
} from './queries';

/** How many events, alerts and orders wait for a database that is down; the oldest give way. */
const MOST_WAITING = 1000;

/** The records that go into one write. */
export class Batch {
  events = new Map<string, GuardEvent>();
  orders = new Map<string, OrderRecord>();
  /** Null removes a trade that a later deal showed to be part of another. */
  trades = new Map<string, TracedTrade | null>();
  /** Trades that have fewer closing parts than were stored. */
  shrunkTradeIds: string[] = [];
  gaps: Gap[] = [];
  alerts: Alert[] = [];

  /** Takes back a batch that could not be written; what is newer wins. */
  putBack(older: Batch): void {
    this.events = new Map([...older.events, ...this.events].slice(-MOST_WAITING));
    this.orders = new Map([...older.orders, ...this.orders].slice(-MOST_WAITING));
    this.trades = new Map([...older.trades, ...this.trades]);
    this.shrunkTradeIds.unshift(...older.shrunkTradeIds);
    this.gaps = [...older.gaps, ...this.gaps].slice(-MOST_WAITING);
    this.alerts = [...older.alerts, ...this.alerts].slice(-MOST_WAITING);
  }

  /** Everything but the alerts, which are the outbox's to store. */
  async store(queries: Queries, accountId: string): Promise<void> {
    if (this.orders.size > 0) await saveOrders(queries, accountId, [...this.orders.values()]);
    if (this.events.size > 0) await saveEvents(queries, accountId, [...this.events.values()]);
    if (this.gaps.length > 0) {
      const latest = new Map<Instant, Gap>(this.gaps.map((gap) => [gap.from, gap]));
      await saveGaps(queries, accountId, [...latest.values()]);
    }
    if (this.trades.size === 0) return;
    const trades = [...this.trades];
    await removeTrades(
      queries,
      accountId,
      trades.flatMap(([id, trade]) => (trade ? [] : id)),
    );
    for (const id of this.shrunkTradeIds) await removeCloses(queries, accountId, id);
    await saveTrades(
      queries,
      accountId,
      trades.flatMap(([, trade]) => trade ?? []),
    );
  }
}
