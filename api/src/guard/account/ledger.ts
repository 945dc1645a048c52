import { isDeepStrictEqual } from 'node:util';
import { type Habits, withClosedTrades, withEntries } from '@risk-guardian/core/coach';
import {
  type Deal,
  type Entry,
  type TracedTrade,
  dealNet,
  tradeIdOf,
  tradesFromDeals,
} from '@risk-guardian/core/market';
import { type Big, HOUR_MS, type Instant, ZERO } from '@risk-guardian/core/values';
import type { Recorder } from '../storage/recorder';
import type { GuardState } from '../state/guard-state';

/** Longer than any trading day, so that the day can be rebuilt under any clock. */
const KEPT_MS = 26 * HOUR_MS;

function isSameDeal(known: Deal, deal: Deal): boolean {
  const isSameVolume = known.kind !== 'trade' || deal.kind !== 'trade' || known.volume === deal.volume;
  return (
    isSameVolume &&
    known.profit === deal.profit &&
    known.commission === deal.commission &&
    known.swap === deal.swap
  );
}

/** Deals of one instant may arrive in any order; the broker's rising deal numbers tell the true one. */
function byBooking(first: Deal, second: Deal): number {
  const byNumber = Number.parseInt(first.id, 10) - Number.parseInt(second.id, 10);
  // On MT4 a ticket's two deals share its number, and are told apart as "in" and "out".
  return first.at - second.at || (byNumber === 0 ? first.id.localeCompare(second.id) : byNumber) || 0;
}

/** The recent deals and the trades they make. Older ones live on in the journal's table and in the archive. */
export class Ledger {
  trades: readonly TracedTrade[] = [];
  readonly #deals = new Map<string, Deal>();
  #habits: Habits | null = null;

  constructor(
    private readonly state: GuardState,
    private readonly recorder: Recorder,
  ) {}

  get habits(): Habits {
    return (this.#habits ??= this.#habitsThrough(Infinity));
  }

  /** In order of closing. */
  closedTrades(): TracedTrade[] {
    return this.trades
      .filter(({ closeAt }) => closeAt !== null)
      .sort((a, b) => (a.closeAt ?? 0) - (b.closeAt ?? 0));
  }

  entriesSince(from: Instant): Entry[] {
    const byOrder = new Map<string, Entry>();
    for (const { entries } of this.trades)
      for (const entry of entries) if (!byOrder.has(entry.orderId)) byOrder.set(entry.orderId, entry);
    return [...byOrder.values()].filter(({ at }) => at >= from);
  }

  /** In the order they arrived. */
  dealsSince(from: Instant): Deal[] {
    return [...this.#deals.values()].filter(({ at }) => at >= from);
  }

  /** Returns the deals that were new or revised, and the money that they add. */
  absorb(deals: readonly Deal[]): { fresh: Deal[]; booked: Big } {
    const { through, carriedPositionIds } = this.state.archive.current;
    const fresh: Deal[] = [];
    let booked = ZERO;
    for (const deal of deals) {
      const isArchived =
        deal.at < through && !(deal.kind === 'trade' && carriedPositionIds.includes(deal.positionId));
      const known = this.#deals.get(deal.id);
      if (isArchived || (known && isSameDeal(known, deal))) continue;
      booked = booked.plus(dealNet(deal)).minus(known ? dealNet(known) : ZERO);
      this.#deals.set(deal.id, deal);
      fresh.push(deal);
    }
    if (fresh.some(({ kind }) => kind === 'trade')) this.#trace(fresh);
    return { fresh, booked };
  }

  /** Moves what is old enough at `now` into the archive. */
  retire(now: Instant): void {
    const through = Math.floor((now - KEPT_MS) / HOUR_MS) * HOUR_MS;
    if (through <= this.state.archive.current.through) return;
    const habits = this.#habitsThrough(through);
    const kept = new Set(
      this.trades
        .filter(({ closeAt }) => (closeAt ?? Infinity) >= through)
        .flatMap((trade) => trade.positionIds),
    );
    const carried = new Set<string>();
    let carriedFrom = through;
    for (const deal of this.#deals.values()) {
      if (deal.at >= through) continue;
      if (deal.kind === 'trade' && kept.has(deal.positionId)) {
        carried.add(deal.positionId);
        carriedFrom = Math.min(carriedFrom, deal.at);
      } else this.#deals.delete(deal.id);
    }
    this.trades = this.trades.filter(({ positionIds }) => positionIds.some((id) => kept.has(id)));
    this.state.archive.advance({ through, habits, carriedPositionIds: [...carried], carriedFrom });
  }

  #habitsThrough(until: Instant): Habits {
    const { through, habits } = this.state.archive.current;
    const isInRange = (at: Instant | null): boolean => at !== null && at >= through && at < until;
    const entryTimes = this.entriesSince(through).map(({ at }) => at);
    const closed = this.closedTrades().filter(({ closeAt }) => isInRange(closeAt));
    return withEntries(withClosedTrades(habits, closed), entryTimes.filter(isInRange));
  }

  /** While its first deal was missing, an add-on was stored as a trade of its own, perhaps before a restart. */
  #dropFalseStarts({ id, dealIds }: TracedTrade): void {
    for (const dealId of dealIds) {
      const deal = this.#deals.get(dealId);
      if (deal?.kind === 'trade' && deal.entry === 'in' && tradeIdOf(deal) !== id)
        this.recorder.saveTrade(tradeIdOf(deal), null);
    }
  }

  /** Works out again only the trades that the fresh deals can have changed. */
  #trace(fresh: readonly Deal[]): void {
    const tickets = new Set<string | null>();
    const symbolsReduced = new Set<string>();
    const openingTimes = new Set<Instant>();
    for (const deal of fresh) {
      if (deal.kind !== 'trade') continue;
      tickets.add(deal.positionId).add(deal.previousPositionId);
      // An MT4 remainder may come under a ticket that only its symbol or its opening time gives away.
      if (deal.entry === 'in') openingTimes.add(deal.at);
      else symbolsReduced.add(deal.symbol);
    }
    const isTouched = ({ positionIds }: TracedTrade): boolean => positionIds.some((id) => tickets.has(id));
    for (const trade of this.trades) {
      const mayGoOn =
        (trade.closeAt === null && symbolsReduced.has(trade.symbol)) || openingTimes.has(trade.openAt);
      if (mayGoOn || isTouched(trade)) for (const id of trade.positionIds) tickets.add(id);
    }

    const untouched = this.trades.filter((trade) => !isTouched(trade));
    const settled = new Set(untouched.flatMap(({ dealIds }) => dealIds));
    const unsettled = [...this.#deals.values()].filter(({ id }) => !settled.has(id));
    const traced = tradesFromDeals(unsettled.sort(byBooking));
    const before = new Map(this.trades.filter(isTouched).map((trade) => [trade.id, trade]));
    for (const trade of traced) {
      const known = before.get(trade.id);
      if (!known) this.#dropFalseStarts(trade);
      if (!isDeepStrictEqual(known, trade)) this.recorder.saveTrade(trade.id, trade);
      before.delete(trade.id);
    }
    for (const id of before.keys()) this.recorder.saveTrade(id, null);
    this.trades = [...untouched, ...traced].sort((a, b) => a.openAt - b.openAt);
    this.#habits = null;
  }
}
