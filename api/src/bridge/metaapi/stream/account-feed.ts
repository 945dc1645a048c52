import type { Deal, Quote, SymbolSpec } from '@risk-guardian/core/market';
import type { Decimal, Instant } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import type { AccountReading, BrokerListener } from '../../bridge';
import { type AccountState, isPriced, toQuote } from '../translate/account';
import { isCutShort, oldestFirst } from '../translate/deals';
import type { ProviderPrice } from '../translate/provider-types';
import type { Replica } from './replica';
import { GoneIds, RecentDeals } from './reported';

interface Quoted {
  at: Instant;
  source: Replica;
  price: ProviderPrice;
  quote: Quote | null;
}

type MarginPerLot = (price: ProviderPrice) => Decimal | undefined;
type PositionsAndOrders = Pick<AccountReading, 'positions' | 'orders'>;

/** Everything about the open trades that a price cannot change. */
function termsOf({ positions, orders }: PositionsAndOrders): string {
  const held = positions.map(({ id, volume, openPrice, sl, tp, costs }) => [
    id,
    volume,
    openPrice,
    sl,
    tp,
    costs,
  ]);
  const pending = orders.map(({ id, volume, price, triggerPrice, sl, tp }) => [
    id,
    volume,
    price,
    triggerPrice,
    sl,
    tp,
  ]);
  return `${held.sort().join(';')} ${pending.sort().join(';')}`;
}

/**
 * Makes one account of two replicas. The leader's word is reported; a replica that shows a new deal first becomes the
 * leader; and a tick is taken from whichever has it first, if that one holds what was last reported.
 */
export class AccountFeed {
  leader: Replica | null = null;
  symbols: ReadonlyMap<string, SymbolSpec> = new Map();
  openTrades: PositionsAndOrders = { positions: [], orders: [] };
  /** As of the last snapshot. */
  announced: Pick<AccountState, 'mode'> & { symbols: unknown } = { mode: 'monitor', symbols: null };

  readonly #listener: BrokerListener;
  readonly #marginPerLot: MarginPerLot;
  readonly #quoted = new Map<string, Quoted>();
  readonly #recent = new RecentDeals();
  readonly #closedPositions = new GoneIds();
  readonly #endedOrders = new GoneIds();
  #sequence = 0;
  #historyFrom: Instant = 0;
  #footing = '';
  #terms = '';
  #equity = '';
  /** What the listener was last told about being lost; null while it takes the link to be up or starting. */
  #lostAs: string | null = null;

  constructor(listener: BrokerListener, marginPerLot: MarginPerLot) {
    this.#listener = listener;
    this.#marginPerLot = marginPerLot;
  }

  /** Each replica asks before its sync, and the listener takes a snapshot to start at its latest answer. */
  historyFrom(): Instant {
    return (this.#historyFrom = this.#listener.historyFrom());
  }

  nextSequence(): number {
    return (this.#sequence += 1);
  }

  priceOf(symbol: string): ProviderPrice | undefined {
    return this.#quoted.get(symbol)?.price;
  }

  /** Reports a symbol's last quote again if its margin has changed since. */
  requote(symbol: string): void {
    const quoted = this.#quoted.get(symbol);
    const quote = quoted && toQuote(quoted.price, this.#marginPerLot(quoted.price));
    if (!this.leader || !quoted || !quote || quote.marginPerLot === quoted.quote?.marginPerLot) return;
    quoted.quote = quote;
    this.#listener.ticked({ sequence: this.nextSequence(), quotes: [quote], equity: this.#equity });
  }

  forgetQuote(symbol: string): void {
    this.#quoted.delete(symbol);
  }

  withoutGone({ positions, orders }: PositionsAndOrders): PositionsAndOrders {
    return {
      positions: positions.filter(({ id }) => !this.#closedPositions.has(id)),
      orders: orders.filter(({ id }) => !this.#endedOrders.has(id)),
    };
  }

  /** A replica has taken in a whole packet. */
  changed(replica: Replica): void {
    if (!replica.isUsable) return;
    if (!this.leader) {
      if (replica.hasHistory) this.#start(replica);
      return;
    }
    if (replica !== this.leader && !this.#overtakes(replica)) return;
    this.#follow(replica);
  }

  /** The hot path. Returns the quotes that were new. */
  ticked(replica: Replica, prices: readonly ProviderPrice[]): readonly Quote[] | null {
    if (!this.leader || !this.#isInStep(replica)) return null;
    let quotes: Quote[] | null = null;
    for (const price of prices) {
      const quoted = this.#take(replica, price);
      if (!quoted) continue;
      quotes ??= [];
      if (quoted.quote) quotes.push(quoted.quote);
    }
    if (!quotes) return null;
    this.#equity = replica.equity(this.symbols);
    this.#listener.ticked({ sequence: this.nextSequence(), quotes, equity: this.#equity });
    return quotes;
  }

  /** Hands over to a replica that agrees with what was reported. With none, only a fresh sync can be trusted. */
  replaceLeader(replicas: Iterable<Replica>): void {
    for (const replica of replicas) if (this.#isInStep(replica)) return this.#follow(replica);
    this.lose(null);
  }

  /** For a change with no deal, such as a moved stop, that a quiet leader has missed. */
  preferIfNewer(replica: Replica): void {
    if (this.#isInStep(replica) && termsOf(this.#openTradesOf(replica)) !== this.#terms)
      this.#follow(replica);
  }

  lose(failure: ConnectionFailure | null): void {
    this.leader = null;
    const lostAs = failure?.code ?? 'down';
    if (lostAs === this.#lostAs) return;
    this.#lostAs = lostAs;
    this.#listener.lost(failure);
  }

  /** Reports a snapshot again, given the deals as REST has them, which may be ahead of the stream. */
  restate(history: readonly Deal[]): void {
    if (!this.leader) return;
    const older = history.filter(({ at }) => at < this.#recent.horizon);
    this.#announce(this.leader, oldestFirst([...older, ...this.#recent.all()]));
  }

  #isInStep(replica: Replica): boolean {
    return replica.footing === this.#footing && replica.isUsable;
  }

  /** Replicas repeat each other's prices, while one replica may send several with the same time. */
  #take(source: Replica, price: ProviderPrice): Quoted | null {
    const at = price.time.getTime();
    const last = this.#quoted.get(price.symbol);
    if (last && at <= last.at) {
      if (at < last.at || (last.source !== source && this.#isInStep(last.source))) return null;
    }
    if (!isPriced(price)) return null;
    const quoted = { at, source, price, quote: toQuote(price, this.#marginPerLot(price)) };
    this.#quoted.set(price.symbol, quoted);
    return quoted;
  }

  #overtakes(follower: Replica): boolean {
    this.#closedPositions.removeFrom(follower.closedPositionIds);
    this.#endedOrders.removeFrom(follower.endedOrderIds);
    if (follower.hasHistory) {
      follower.hasHistory = false;
      for (const deal of follower.deals.values())
        if (!this.#recent.isAhead(deal)) follower.deals.delete(deal.id);
    }
    for (const deal of follower.deals.values()) if (this.#recent.isAhead(deal)) return true;
    follower.deals.clear();
    return false;
  }

  #start(replica: Replica): void {
    replica.hasHistory = false;
    this.leader = replica;
    this.#lostAs = null;
    this.#quoted.clear();
    for (const price of replica.prices.values()) this.#take(replica, price);
    this.#announce(replica, this.#takeDeals(replica, [...replica.deals.values()]));
  }

  #announce(replica: Replica, deals: readonly Deal[]): void {
    if (!replica.account) return;
    const { mode, currency, isNetting, isMt4 } = replica.account;
    const { symbols } = this;
    const quotes = [...this.#quoted.values()].flatMap(({ quote }) => quote ?? []);
    this.announced = { mode, symbols };
    const asked = deals.filter(({ at }) => at >= this.#historyFrom);
    const reading = { ...this.#read(replica, asked), sequence: this.nextSequence() };
    const isHistoryCutShort = isCutShort(deals.length, isMt4);
    this.#listener.synced({ ...reading, mode, currency, isNetting, isHistoryCutShort, symbols, quotes });
  }

  #follow(replica: Replica): void {
    this.leader = replica;
    const before = `${this.#footing} ${this.#terms} ${this.#equity}`;
    const news = [...replica.deals.values()].filter((deal) => this.#recent.isNews(deal));
    const reading = this.#read(replica, this.#takeDeals(replica, news));
    if (news.length === 0 && before === `${this.#footing} ${this.#terms} ${this.#equity}`) return;
    // If it lags on prices, its copy of the latest tick puts equity right again.
    for (const quoted of this.#quoted.values()) quoted.source = replica;
    this.#listener.updated({ sequence: this.nextSequence(), ...reading });
  }

  #takeDeals(replica: Replica, news: readonly Deal[]): Deal[] {
    const deals = oldestFirst(news);
    replica.deals.clear();
    this.#recent.add(deals);
    return deals;
  }

  #openTradesOf(replica: Replica): PositionsAndOrders {
    return this.withoutGone({ positions: replica.positions(this.symbols), orders: replica.orders() });
  }

  #read(replica: Replica, deals: readonly Deal[]): Omit<AccountReading, 'sequence'> {
    this.#closedPositions.take(replica.closedPositionIds);
    this.#endedOrders.take(replica.endedOrderIds);
    const openTrades = this.#openTradesOf(replica);
    // A position that closed while the stream was down is only missing from the list, but has its deal.
    for (const { id } of this.openTrades.positions) {
      const isExit = (deal: Deal): boolean =>
        deal.kind === 'trade' && deal.entry === 'out' && deal.positionId === id;
      if (!openTrades.positions.some((held) => held.id === id) && deals.some(isExit))
        this.#closedPositions.add(id);
    }
    this.openTrades = openTrades;
    this.#footing = replica.footing;
    this.#terms = termsOf(openTrades);
    this.#equity = replica.equity(this.symbols);
    const { balance = '0', credit = '0', usedMargin } = replica.account ?? {};
    return { balance, credit, equity: this.#equity, usedMargin, ...openTrades, deals };
  }
}
