import { type Habits, withClosedTrades, withEntries, withEntry } from '@risk-guardian/core/coach';
import type { Entry, TracedTrade } from '@risk-guardian/core/market';
import { HOUR_MS, type Instant, countWhile } from '@risk-guardian/core/values';
import type { ArchiveState } from '../state/archive';
import { byDealNumber } from './deal-log';
import { SortedList } from './sorted-list';

export interface TradeEntry extends Entry {
  trade: TracedTrade;
}

/** The newest closed trades are counted afresh each time, since a commission deal may yet revise them. */
const UNSETTLED_TRADES = 16;

const byOpening = (first: TracedTrade, second: TracedTrade): number =>
  first.openAt - second.openAt || byDealNumber(first.dealIds[0] ?? '', second.dealIds[0] ?? '');
const byClosing = (first: TracedTrade, second: TracedTrade): number =>
  (first.closeAt ?? 0) - (second.closeAt ?? 0) ||
  byDealNumber(first.dealIds.at(-1) ?? '', second.dealIds.at(-1) ?? '');
const byEntering = (first: Entry, second: Entry): number =>
  first.at - second.at || byDealNumber(first.dealId, second.dealId);

/** The recent trades in each order that the guard asks for, and the trader's habits. No change recounts the day. */
export class TradeIndex {
  readonly all = new SortedList(byOpening);
  readonly open = new SortedList(byOpening);
  readonly closed = new SortedList(byClosing);
  /** One for each order. */
  readonly entries = new SortedList<TradeEntry>(byEntering);
  /** An order filled in parts may have opened several trades; the first counts. */
  readonly #entriesByOrder = new Map<string, TradeEntry[]>();
  /** Counts every entry, and the closed trades before index `closedCount`. */
  #settled: { habits: Habits; closedCount: number } | null = null;

  constructor(private readonly archive: ArchiveState) {}

  get habits(): Habits {
    const closed = this.closed.items;
    const { habits, closedCount } = this.#settled ?? this.#archivedWithEntries(Infinity);
    const settledCount = Math.max(closedCount, closed.length - UNSETTLED_TRADES);
    const settled = withClosedTrades(habits, closed.slice(closedCount, settledCount));
    this.#settled = { habits: settled, closedCount: settledCount };
    return withClosedTrades(settled, closed.slice(settledCount));
  }

  habitsBefore(until: Instant): Habits {
    const { habits, closedCount } = this.#archivedWithEntries(until);
    return withClosedTrades(habits, this.closed.items.slice(closedCount, this.countClosedBefore(until)));
  }

  hasEntry(orderId: string): boolean {
    return this.#entriesByOrder.has(orderId);
  }

  countEntriesBefore(at: Instant): number {
    return countWhile(this.entries.items, (entry) => entry.at < at);
  }

  countClosedBefore(at: Instant): number {
    return countWhile(this.closed.items, ({ closeAt }) => (closeAt ?? 0) < at);
  }

  replace(before: readonly TracedTrade[], after: readonly TracedTrade[]): void {
    for (const trade of before) this.#list(trade, 'remove');
    for (const trade of after) this.#list(trade, 'add');
    const entries = after.flatMap((trade) =>
      trade.entries.map(({ orderId, clientId, at, dealId, volume }) => ({
        orderId,
        clientId,
        at,
        dealId,
        volume,
        trade,
      })),
    );
    const added = new Map<string, TradeEntry[]>();
    for (const trade of before) for (const { orderId } of trade.entries) added.set(orderId, []);
    for (const entry of entries) added.set(entry.orderId, [...(added.get(entry.orderId) ?? []), entry]);
    for (const [orderId, fresh] of added) {
      const others = this.#entriesByOrder.get(orderId)?.filter(({ trade }) => !before.includes(trade)) ?? [];
      this.#setEntries(orderId, others.concat(fresh).sort(byEntering));
    }
  }

  /** Call it once the archive has taken in the trades that go. */
  keep(isKept: (trade: TracedTrade) => boolean): void {
    this.#settled = null;
    const gone = this.all.items.filter((trade) => !isKept(trade));
    this.replace(gone, []);
  }

  #list(trade: TracedTrade, change: 'add' | 'remove'): void {
    this.all[change](trade);
    const index = (trade.closeAt === null ? this.open : this.closed)[change](trade);
    if (trade.closeAt === null || !this.#settled) return;
    if (index < this.#settled.closedCount || trade.closeAt < this.archive.current.through)
      this.#settled = null;
  }

  #setEntries(orderId: string, entries: TradeEntry[]): void {
    const [[listed], [first]] = [this.#entriesByOrder.get(orderId) ?? [], entries];
    if (listed && listed.at !== first?.at) this.#settled = null;
    if (!listed && first && this.#settled && first.at >= this.archive.current.through) {
      const hourAt = Math.floor(first.at / HOUR_MS) * HOUR_MS;
      const counted = this.countEntriesBefore(hourAt + HOUR_MS) - this.countEntriesBefore(hourAt);
      this.#settled.habits = withEntry(this.#settled.habits, counted);
    }
    if (listed) this.entries.remove(listed);
    if (first) this.entries.add(first);
    if (first) this.#entriesByOrder.set(orderId, entries);
    else this.#entriesByOrder.delete(orderId);
  }

  #archivedWithEntries(until: Instant): { habits: Habits; closedCount: number } {
    const { through, habits } = this.archive.current;
    const entries = this.entries.items.slice(
      this.countEntriesBefore(through),
      this.countEntriesBefore(until),
    );
    const times = entries.map(({ at }) => at);
    return { habits: withEntries(habits, times), closedCount: this.countClosedBefore(through) };
  }
}
