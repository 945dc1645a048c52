import { isDeepStrictEqual } from 'node:util';
import type { Habits } from '@risk-guardian/core/coach';
import {
  type Deal,
  type TracedTrade,
  type TradeDeal,
  commissionShares,
  dealNet,
  tradeIdOf,
} from '@risk-guardian/core/market';
import { transfersOf } from '@risk-guardian/core/progress';
import { type Big, HOUR_MS, type Instant, ZERO, sum } from '@risk-guardian/core/values';
import type { GuardState } from '../state/guard-state';
import type { Recorder } from '../storage/recorder';
import { DealLog } from './deal-log';
import { ticketsToKeep } from './retention';
import { type TradeEntry, TradeIndex } from './trade-index';
import { type Retraced, TradeTracer } from './trade-tracer';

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

/** The recent deals and the trades they make. Older ones live on in the journal's tables and in the archive. */
export class Ledger {
  readonly #log = new DealLog();
  readonly #tracer = new TradeTracer();
  readonly #index: TradeIndex;
  readonly #changed = new Map<string, TracedTrade>();
  #habits: Habits | null = null;

  constructor(
    private readonly state: GuardState,
    private readonly recorder: Recorder,
  ) {
    this.#index = new TradeIndex(state.archive);
    this.#tracer.addCommission(state.archive.current.carriedCommissions);
  }

  /** In order of opening. */
  get trades(): readonly TracedTrade[] {
    return this.#index.all.items;
  }

  get openTrades(): readonly TracedTrade[] {
    return this.#index.open.items;
  }

  /** One for each order, oldest first. */
  get entries(): readonly TradeEntry[] {
    return this.#index.entries.items;
  }

  get habits(): Habits {
    return (this.#habits ??= this.#index.habits);
  }

  get latestDeal(): Deal | undefined {
    return this.#log.latest;
  }

  /** The sum of every payout in the account's history, as a positive amount. */
  get paidOut(): Big {
    const transfers = [...(this.state.archive.history?.transfers ?? []), ...transfersOf(this.#log.transfers)];
    const payouts = transfers.filter(({ kind, amount }) => kind === 'cash' && Number(amount) < 0);
    return sum(payouts.map(({ amount }) => amount)).abs();
  }

  /** In order of closing. */
  closedTrades(): readonly TracedTrade[] {
    return this.#index.closed.items;
  }

  closedSince(from: Instant): TracedTrade[] {
    return this.closedTrades().slice(this.#index.countClosedBefore(from));
  }

  /** Under any of the tickets that it has had. */
  tradeOf(positionId: string): TracedTrade | undefined {
    return this.#tracer.tradeOf(positionId);
  }

  hasEntry(orderId: string): boolean {
    return this.#index.hasEntry(orderId);
  }

  countEntries(from: Instant, until = Infinity): number {
    return this.#index.countEntriesBefore(until) - this.#index.countEntriesBefore(from);
  }

  deal(id: string): Deal | undefined {
    return this.#log.get(id);
  }

  dealsOf({ dealIds }: TracedTrade): TradeDeal[] {
    return dealIds.map((id) => this.deal(id)).filter((deal) => deal?.kind === 'trade');
  }

  /** In the order they were booked. */
  dealsSince(from: Instant, until = Infinity): Deal[] {
    return this.#log.between(from, until);
  }

  firstDealFrom(from: Instant): Deal | undefined {
    return this.#log.firstFrom(from);
  }

  /** Deposits, payouts and adjustments. */
  transfersSince(from: Instant, until = Infinity): Deal[] {
    return this.#log.transfers.filter(({ at }) => from <= at && at < until);
  }

  /** What trades, commissions, dividends and fees added to the balance. */
  closedPnl(from: Instant, until = Infinity): Big {
    return this.#log.pnlBetween(from, until);
  }

  balanceChange(from: Instant, until = Infinity): Big {
    return sum([this.closedPnl(from, until), ...this.transfersSince(from, until).map(dealNet)]);
  }

  /** Whether any trade was open at the end of this instant. */
  wasHoldingAt(at: Instant): boolean {
    return [...this.openTrades, ...this.closedSince(at + 1)].some(({ openAt }) => openAt <= at);
  }

  /** The trades made or changed since the last call; after a start, all of them. */
  takeChangedTrades(): TracedTrade[] {
    const changed = [...this.#changed.values()];
    this.#changed.clear();
    return changed;
  }

  /** Returns the deals that were new or revised, and what they add to the balance. */
  absorb(deals: readonly Deal[]): { fresh: Deal[]; booked: Big } {
    const fresh: Deal[] = [];
    let booked = ZERO;
    for (const deal of deals) {
      const known = this.#log.get(deal.id);
      if (known ? isSameDeal(known, deal) : this.state.archive.holds(deal)) continue;
      if (deal.kind !== 'credit') booked = booked.plus(dealNet(deal)).minus(known ? dealNet(known) : ZERO);
      this.#log.put(deal);
      fresh.push(deal);
      if (deal.kind === 'trade') this.#tracer.addFill(deal, known?.kind === 'trade' ? known : undefined);
      if (deal.kind === 'commission')
        this.#tracer.addCommission(commissionShares(deal, this.#log.newestFirstBefore(deal)));
    }
    for (const retraced of this.#tracer.retrace()) this.#record(retraced);
    return { fresh, booked };
  }

  /** Moves what is old enough at `now` into the archive. */
  retire(now: Instant): void {
    const { archive } = this.state;
    const through = Math.floor((now - KEPT_MS) / HOUR_MS) * HOUR_MS;
    if (through <= archive.current.through) return;
    const { commissions } = this.#tracer;
    const isRecent = (dealId: string): boolean => (this.deal(dealId)?.at ?? 0) >= through;
    const kept = ticketsToKeep(
      this,
      this.state,
      through,
      commissions.filter(({ dealId }) => isRecent(dealId)),
    );
    const isCarried = (deal: Deal): deal is TradeDeal => deal.kind === 'trade' && kept.has(deal.positionId);
    const carried = this.dealsSince(0, through).filter(isCarried);
    const retired = this.dealsSince(archive.current.through, through);
    archive.advance(retired, {
      through,
      habits: this.#index.habitsBefore(through),
      carriedPositionIds: [...new Set(carried.map(({ positionId }) => positionId))],
      carriedCommissions: commissions.filter(
        (share) => kept.has(share.positionId) && !isRecent(share.dealId),
      ),
      carriedFrom: carried[0]?.at ?? through,
    });

    const isKept = ({ positionIds }: TracedTrade): boolean => positionIds.some((id) => kept.has(id));
    this.#log.keep((deal) => deal.at >= through || isCarried(deal));
    this.#tracer.keep(kept);
    this.#index.keep(isKept);
    for (const [id, trade] of this.#changed) if (!isKept(trade)) this.#changed.delete(id);
  }

  #record({ before, after }: Retraced): void {
    this.#index.replace(before, after);
    this.#habits = null;
    const gone = new Map(before.map((trade) => [trade.id, trade]));
    for (const trade of after) {
      const known = gone.get(trade.id);
      gone.delete(trade.id);
      const isSame = known?.dealIds.length === trade.dealIds.length && isDeepStrictEqual(known, trade);
      if (!isSame || this.#changed.has(trade.id)) this.#changed.set(trade.id, trade);
      if (isSame) continue;
      if (!known) this.#dropFalseStarts(trade);
      this.recorder.saveTrade(trade, trade.closes.length < (known?.closes.length ?? 0));
    }
    for (const id of gone.keys()) {
      this.#changed.delete(id);
      this.recorder.removeTrade(id);
    }
  }

  /** While its first deal was missing, an add-on was stored as a trade of its own, perhaps before a restart. */
  #dropFalseStarts(trade: TracedTrade): void {
    for (const deal of this.dealsOf(trade))
      if (deal.entry === 'in' && tradeIdOf(deal) !== trade.id) this.recorder.removeTrade(tradeIdOf(deal));
  }
}
