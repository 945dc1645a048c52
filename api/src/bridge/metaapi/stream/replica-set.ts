import type { Instant } from '@risk-guardian/core/values';
import type { HistoryStorage, SynchronizationListener } from 'metaapi.cloud-sdk';
import type { ProviderPrice } from '../translate/provider-types';
import { Replica } from './replica';
import type { SdkModule } from './sdk';

type SymbolCache = Omit<SynchronizationListener, 'onConnected'> & Pick<HistoryStorage, 'onConnected'>;

export interface ReplicaEvents {
  historyFrom(): Instant;
  now(): Instant;
  heard(): void;
  changed(replica: Replica): void;
  ticked(replica: Replica, prices: readonly ProviderPrice[]): void;
  /** One has begun a new sync, been dropped or lost its broker. */
  weakened(): void;
  symbolsChanged(): void;
  downgraded(symbol: string, isDropped: boolean): void;
  failed(error: unknown): void;
}

/** The replicas of one SDK connection, kept up from its events. */
export class ReplicaSet {
  readonly byName = new Map<string, Replica>();
  readonly #events: ReplicaEvents;
  #unsettled: Replica | null = null;
  #isClosed = false;

  constructor(events: ReplicaEvents) {
    this.#events = events;
  }

  close(): void {
    this.#isClosed = true;
  }

  /**
   * The SDK needs a history storage, and writes files unless given one. Being that storage also saves a listener, and
   * the SDK awaits each listener on each tick.
   *
   * Its own terminal state is told only what it needs to cache symbols, without which it refuses to subscribe. Having no
   * positions, it never offers the provider a hash of them, so each sync lists them in full.
   */
  listener(sdk: SdkModule, terminalState: () => SymbolCache): HistoryStorage {
    const events = this.#events;
    const handlers: Partial<HistoryStorage> = {
      lastDealTime: async () => new Date(this.#isClosed ? events.now() : events.historyFrom()),
      lastHistoryOrderTime: async () => new Date(events.now()),
      onHistoryOrderAdded: async () => {},
      onConnected: async (name) => {
        await terminalState().onConnected(name);
        this.#safely(() => this.#drop(name, true));
      },
      onDisconnected: (name) => terminalState().onDisconnected(name),
      onStreamClosed: async (name) => {
        await terminalState().onStreamClosed(name);
        this.#safely(() => this.#drop(name, false));
      },
      onBrokerConnectionStatusChanged: async (name, isAtBroker) => {
        await terminalState().onBrokerConnectionStatusChanged(name, isAtBroker);
        this.#safely(() => this.#setAtBroker(name, isAtBroker));
      },
      onSynchronizationStarted: async (name, symbolsHash, positionsHash, ordersHash, id) => {
        await terminalState().onSynchronizationStarted(name, symbolsHash, positionsHash, ordersHash, id);
        // Cached symbols are complete already; changes sent after them would otherwise be lost.
        if (symbolsHash) await terminalState().onPendingOrdersSynchronized(name, id);
        this.#safely(() => this.#begin(name));
      },
      onSymbolSpecificationsUpdated: async (name, symbols, removed) => {
        await terminalState().onSymbolSpecificationsUpdated(name, symbols, removed);
        this.#safely(() => this.#hear(name)?.isUsable && events.symbolsChanged());
      },
      onPendingOrdersSynchronized: async (name, id) => {
        await terminalState().onPendingOrdersSynchronized(name, id);
        this.#safely(() => events.symbolsChanged());
      },
      onAccountInformationUpdated: async (name, account) => {
        this.#safely(() => this.#settle());
        this.#apply(name, (replica) => replica.setAccount(account));
      },
      onPositionsReplaced: async (name, all) => this.#apply(name, (replica) => replica.listPositions(all)),
      onPendingOrdersReplaced: async (name, all) => this.#apply(name, (replica) => replica.listOrders(all)),
      onPositionsUpdated: async (name, positions, closedIds) =>
        this.#apply(name, (replica) => replica.updatePositions(positions, closedIds)),
      onPendingOrdersUpdated: async (name, orders, endedIds) =>
        this.#apply(name, (replica) => replica.updateOrders(orders, endedIds)),
      onDealAdded: async (name, deal) => this.#apply(name, (replica) => replica.addDeal(deal)),
      onDealsSynchronized: async (name) => this.#apply(name, (replica) => replica.finishHistory()),
      onSymbolPricesUpdated: async (name, prices, equity) =>
        this.#safely(() => this.#tick(name, prices, equity)),
      onSubscriptionDowngraded: async (_name, symbol, _slowed, dropped) =>
        this.#safely(() => events.downgraded(symbol, dropped?.length > 0)),
    };
    return Object.assign(new sdk.HistoryStorage(), handlers);
  }

  /** The SDK would swallow the error, and leave us with an account that lacks a position. */
  #safely(work: () => unknown): void {
    if (this.#isClosed) return;
    try {
      work();
    } catch (error) {
      this.#events.failed(error);
    }
  }

  #hear(name: string): Replica | undefined {
    this.#events.heard();
    const replica = this.byName.get(name);
    if (replica) {
      replica.quietRounds = 0;
      replica.isSilent = false;
    }
    return replica;
  }

  #tick(name: string, prices: readonly ProviderPrice[], equity: number | undefined): void {
    this.#settle();
    const replica = this.#hear(name);
    if (!replica) return;
    replica.setPrices(prices, equity);
    this.#events.ticked(replica, prices);
  }

  /**
   * The SDK splits a packet into many calls, a position's removal before its deal, with only promises between them. So
   * the packet is whole at the next packet's first call, or else once the promise queue has run dry.
   */
  #apply(name: string, change: (replica: Replica) => void): void {
    this.#safely(() => {
      const replica = this.#hear(name);
      if (!replica) return;
      if (this.#unsettled !== replica) {
        this.#settle();
        this.#unsettled = replica;
        process.nextTick(() => this.#safely(() => this.#settle()));
      }
      change(replica);
    });
  }

  #settle(): void {
    const replica = this.#unsettled;
    if (!replica) return;
    this.#unsettled = null;
    replica.settle();
    this.#events.changed(replica);
  }

  #begin(name: string): void {
    this.#drop(name, true);
    this.byName.set(name, new Replica(name));
  }

  #drop(name: string, isHeard: boolean): void {
    this.#settle();
    if (isHeard) this.#events.heard();
    const replica = this.byName.get(name);
    if (replica) replica.isDropped = true;
    this.byName.delete(name);
    if (replica) this.#events.weakened();
  }

  #setAtBroker(name: string, isAtBroker: boolean): void {
    const replica = this.#hear(name);
    if (!replica || replica.isAtBroker === isAtBroker) return;
    replica.isAtBroker = isAtBroker;
    if (isAtBroker) this.#apply(name, () => {});
    else this.#events.weakened();
  }
}
