import { tradingSpanFrom } from '@risk-guardian/core/market';
import type { MetatraderAccount } from 'metaapi.cloud-sdk';
import type { Logger } from 'pino';
import type { Clock } from '../../../time/clock';
import type { BrokerServer } from '../broker-server';
import type { TerminalApi } from '../rest/terminal-api';
import type { ProviderPrice } from '../translate/provider-types';
import type { AccountFeed } from './account-feed';
import type { Replica } from './replica';
import type { ReplicaEvents } from './replica-set';
import type { SdkModule } from './sdk';
import type { Lease } from './sdk-pool';
import { Stream } from './stream';
import { Watchdog } from './watchdog';

const CLOCK_CHECK_ROUNDS = 20;

/** What outlives a session. */
interface SessionOwner {
  clock: Clock;
  log: Logger;
  feed: AccountFeed;
  api: TerminalApi;
  watched(): Iterable<string>;
  quotesArrived(): void;
  failed(error: unknown): void;
}

/** Runs one stream for a link: feeds its events through, and keeps its subscriptions and symbols current. */
export class StreamSession {
  readonly stream: Stream;
  readonly watchdog: Watchdog;
  readonly #owner: SessionOwner;
  readonly #server: BrokerServer;
  #rounds = 0;
  #symbolsOffset: number | null = null;
  #isRestating = false;

  constructor(
    sdk: SdkModule,
    lease: Lease,
    account: MetatraderAccount,
    server: BrokerServer,
    owner: SessionOwner,
  ) {
    this.#owner = owner;
    this.#server = server;
    this.stream = new Stream(sdk, lease, account, this.#events());
    this.watchdog = new Watchdog(this.stream, owner.feed, () => owner.api.payForProbe());
  }

  /** Returns false when the stream should be replaced. */
  round(): boolean {
    const { feed, api } = this.#owner;
    if (!this.watchdog.round(() => this.#expectsTicks())) return false;
    if (!feed.leader) return true;
    this.stream.streamed.round();
    if ((this.#rounds += 1) % CLOCK_CHECK_ROUNDS === 0) {
      for (const price of feed.leader.prices.values()) this.#server.observe(price);
      void this.#server.checkOffset(() => api.serverTime());
      this.#restateIfChanged();
    }
    if (this.#symbolsOffset !== this.#server.offsetMinutes) this.#readSymbols();
    return true;
  }

  subscribe(): void {
    const { feed } = this.#owner;
    if (!feed.leader) return;
    const held = [...feed.openTrades.positions, ...feed.openTrades.orders].map(({ symbol }) => symbol);
    const wanted = [...held, ...this.#owner.watched()].filter((symbol) => feed.symbols.has(symbol));
    for (const symbol of this.stream.streamed.set(new Set(wanted))) feed.forgetQuote(symbol);
  }

  #events(): ReplicaEvents {
    const { feed, clock, log, failed } = this.#owner;
    return {
      historyFrom: () => feed.historyFrom(),
      now: () => clock.now(),
      heard: () => this.watchdog.heard(),
      ticked: (replica, prices) => this.#ticked(replica, prices),
      changed: (replica) => {
        feed.changed(replica);
        if (replica !== feed.leader) return;
        this.stream.lease.endTurn();
        this.subscribe();
        this.#restateIfChanged();
      },
      weakened: () => {
        if (!feed.leader?.isUsable) feed.replaceLeader(feed.leader ? this.stream.replicas() : []);
      },
      symbolsChanged: () => this.#readSymbols(),
      downgraded: (symbol, isDropped) => {
        log.warn(
          { symbol },
          `The bridge provider ${isDropped ? 'stopped' : 'slowed'} quotes: over its quota`,
        );
        this.stream.streamed.downgraded(symbol);
      },
      failed,
    };
  }

  #ticked(replica: Replica, prices: readonly ProviderPrice[]): void {
    const quotes = this.#owner.feed.ticked(replica, prices);
    if (!quotes) return;
    for (const quote of quotes) this.#server.record(quote);
    this.#owner.quotesArrived();
  }

  #expectsTicks(): boolean {
    const { feed, clock } = this.#owner;
    const now = clock.now();
    return [...this.stream.streamed.symbols()].some((name) => {
      const symbol = feed.symbols.get(name);
      return symbol && (tradingSpanFrom(now, symbol)?.from ?? Infinity) <= now;
    });
  }

  #readSymbols(): void {
    this.#symbolsOffset = this.#server.offsetMinutes;
    this.#owner.feed.symbols = this.#server.symbols(this.stream.symbols());
    this.subscribe();
    this.#restateIfChanged();
  }

  /** New symbols or a new mode take a snapshot, and that takes history. The stream goes on meanwhile. */
  #restateIfChanged(): void {
    const { feed, api, log } = this.#owner;
    const account = feed.leader?.account;
    const isChanged = (): boolean =>
      feed.announced.symbols !== feed.symbols || feed.announced.mode !== feed.leader?.account?.mode;
    if (!account || this.#isRestating || !isChanged()) return;
    this.#isRestating = true;
    api
      .deals(feed.historyFrom(), account.isMt4)
      .then((history) => {
        if (isChanged()) feed.restate(history);
      })
      .catch((error: Error) =>
        log.warn(`Changed symbols or mode could not be reported yet: ${error.message}`),
      )
      .finally(() => (this.#isRestating = false));
  }
}
