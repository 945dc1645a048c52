import type { Candle, PendingOrder, Timeframe } from '@risk-guardian/core/market';
import { HOUR_MS, type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import type { Logger } from 'pino';
import { type Cancel, type Clock, withDeadline } from '../../time/clock';
import type { AccountReading, BrokerLink, BrokerListener, TradeCommand, TradeOutcome } from '../bridge';
import type { BrokerServer } from './broker-server';
import { Margins } from './margins';
import { ProviderError } from './rest/answers';
import type { TerminalApi } from './rest/terminal-api';
import { AccountFeed } from './stream/account-feed';
import type { Lease, SdkPool } from './stream/sdk-pool';
import { StreamSession } from './stream/session';
import { refusal } from './translate/trades';

const REOPEN_DELAYS_MS = [0, 1000, 2000, 5000, 10_000, 20_000];
/** A stream that has been up this long starts its next failure afresh. */
const STEADY_ROUNDS = 60;
/** The provider names a time of day, which a wrong clock here could make a wait of hours. */
const LONGEST_REOPEN_WAIT_MS = 2 * MINUTE_MS;
const WATCH_WAIT_MS = 2 * SECOND_MS;
const NO_CANDLES_STATUSES = [400, 403, 404];

interface LinkServices {
  clock: Clock;
  log: Logger;
  pool: SdkPool;
  api: TerminalApi;
  serverNamed(name: string): BrokerServer;
  opened(): void;
  closed(): void;
}

interface SdkError extends Error {
  metadata?: { recommendedRetryTime?: string };
}

export class MetaApiLink implements BrokerLink {
  readonly #terminalId: string;
  readonly #services: LinkServices;
  readonly #feed: AccountFeed;
  readonly #margins: Margins;
  readonly #quoteWaits = new Set<() => void>();
  #watched: readonly string[] = [];
  /** A fresh read may know of an order that the stream does not. */
  #ordersRead: readonly PendingOrder[] = [];
  #session: StreamSession | null = null;
  #server: BrokerServer | null = null;
  #failures = 0;
  #liveRounds = 0;
  #cancelReopen: Cancel | null = null;
  #askForCandlesAt = -Infinity;
  #isClosed = false;

  constructor(terminalId: string, listener: BrokerListener, services: LinkServices) {
    this.#terminalId = terminalId;
    this.#services = services;
    this.#margins = new Margins(services.api, services.clock, (symbol) => {
      this.#feed.requote(symbol);
      this.#checkWaits();
    });
    this.#feed = new AccountFeed(listener, (price) => this.#margins.perLot(price));
    void this.#open();
  }

  async send(command: TradeCommand): Promise<TradeOutcome> {
    if (this.#isClosed) return refusal('The broker connection is closed.', 'unreachable');
    const changed = command.type === 'modifyOrder' ? this.#order(command.orderId) : undefined;
    const outcome = await this.#services.api.send(command, changed?.triggerPrice);
    const isRejected = outcome.status === 'refused' && outcome.cause === 'other';
    if (command.type === 'open' && isRejected) this.#margins.expire(command.symbol);
    return outcome;
  }

  async read(dealsFrom: Instant): Promise<AccountReading> {
    const sequence = this.#feed.nextSequence();
    const reading = await this.#services.api.read(dealsFrom);
    this.#ordersRead = reading.orders;
    return { ...reading, ...this.#feed.withoutGone(reading), sequence };
  }

  watch(symbols: readonly string[]): Promise<void> {
    const feed = this.#feed;
    this.#watched = symbols;
    this.#session?.subscribe();
    return this.#waitUntil(() => symbols.every((name) => feed.priceOf(name) || !feed.symbols.has(name)));
  }

  async loadMargin(symbol: string): Promise<void> {
    if (!this.#feed.symbols.has(symbol)) return;
    this.#margins.want(symbol);
    await this.#waitUntil(() => !this.#margins.isAwaited(symbol));
  }

  async candles(symbol: string, timeframe: Timeframe, before: Instant, limit: number): Promise<Candle[]> {
    const { api, clock } = this.#services;
    const server = this.#server;
    if (!server) throw new Error('The broker cannot be reached.');
    // Asking an MT5 terminal about a symbol that has no prices can hang it, and the guard with it.
    const isSafe =
      this.#feed.symbols.has(symbol) && (server.hasBeenQuoted(symbol) || (await this.#hasPrice(symbol)));
    if (isSafe && clock.stopwatchMs() >= this.#askForCandlesAt) {
      try {
        return await api.candles(symbol, timeframe, before, limit);
      } catch (error) {
        if (!(error instanceof ProviderError)) throw error;
        if (NO_CANDLES_STATUSES.includes(error.status ?? 0))
          this.#askForCandlesAt = clock.stopwatchMs() + HOUR_MS;
      }
    }
    return server.builtCandles(symbol, timeframe, before, limit);
  }

  close(): void {
    this.#isClosed = true;
    this.#cancelReopen?.();
    this.#feed.leader = null;
    this.#session?.stream.close();
    this.#session = null;
    this.#services.closed();
  }

  /** Called by the bridge every `ROUND_MS`. */
  round(): void {
    const session = this.#session;
    if (!session) return;
    this.#liveRounds = this.#feed.leader ? this.#liveRounds + 1 : 0;
    if (this.#liveRounds === STEADY_ROUNDS) this.#failures = 0;
    try {
      if (session.round()) return;
    } catch (error) {
      return this.#fail(error);
    }
    if (session.watchdog.isClientInDoubt) this.#services.pool.retire(session.stream.lease.client);
    this.#reopen('its stream stopped');
  }

  #order(orderId: string): PendingOrder | undefined {
    return [...this.#feed.openTrades.orders, ...this.#ordersRead].find(({ id }) => id === orderId);
  }

  /** For a short time at most, and not at all while the stream is down. */
  async #waitUntil(isReady: () => boolean): Promise<void> {
    this.#margins.askForWanted(this.#feed);
    if (!this.#feed.leader || isReady()) return;
    let check = (): void => {};
    const ready = new Promise<void>((resolve) => {
      check = () => isReady() && resolve();
    });
    this.#quoteWaits.add(check);
    await withDeadline(this.#services.clock, WATCH_WAIT_MS, ready, undefined);
    this.#quoteWaits.delete(check);
  }

  #checkWaits(): void {
    this.#margins.askForWanted(this.#feed);
    for (const check of this.#quoteWaits) check();
  }

  #hasPrice(symbol: string): Promise<boolean> {
    return this.#services.api.hasPrice(symbol).catch(() => false);
  }

  async #open(): Promise<void> {
    const { pool, api, clock, log } = this.#services;
    let lease: Lease | null = null;
    try {
      lease = await pool.lease(this.#terminalId, () => !this.#isClosed);
      if (!lease) return;
      const account = await lease.client.api.metatraderAccountApi.getAccount(this.#terminalId);
      if (account.state !== 'DEPLOYED' && account.state !== 'DEPLOYING') {
        const failure = account.state.endsWith('DEPLOY_FAILED') ? ({ code: 'deployFailed' } as const) : null;
        return this.#reopen(`it is ${account.state}`, failure);
      }
      if (account.connectionStatus !== 'CONNECTED') lease.endTurn();
      await api.locate(account.region);
      const server = (this.#server = this.#services.serverNamed(account.server));
      await server.checkOffset(() => api.serverTime());
      if (this.#isClosed) return;
      this.#session = new StreamSession(pool.sdk, lease, account, server, {
        clock,
        log,
        api,
        feed: this.#feed,
        watched: () => this.#watched,
        quotesArrived: () => this.#checkWaits(),
        failed: (error) => this.#fail(error),
      });
      lease = null;
      this.#services.opened();
    } catch (error) {
      this.#fail(error);
    } finally {
      lease?.release();
    }
  }

  /** Only the error's name and message are logged: the SDK's errors carry their requests. */
  #fail(error: unknown): void {
    const { name, message, metadata } = error as SdkError;
    const waitMs = Date.parse(metadata?.recommendedRetryTime ?? '') - this.#services.clock.now();
    this.#reopen(
      `${name}: ${message}`,
      name === 'NotFoundError' ? { code: 'deployFailed' } : null,
      Math.min(waitMs || 0, LONGEST_REOPEN_WAIT_MS),
    );
  }

  #reopen(why: string, failure: ConnectionFailure | null = null, leastWaitMs = 0): void {
    if (this.#isClosed) return;
    const { clock, log } = this.#services;
    this.#session?.stream.close();
    this.#session = null;
    const delayMs = REOPEN_DELAYS_MS[Math.min(this.#failures, REOPEN_DELAYS_MS.length - 1)] ?? 0;
    if (this.#failures < REOPEN_DELAYS_MS.length) log.warn(`Reconnecting to a terminal: ${why}`);
    this.#failures += 1;
    this.#cancelReopen?.();
    this.#cancelReopen = clock.after(Math.max(delayMs, leastWaitMs), () => void this.#open());
    this.#feed.lose(failure);
  }
}
