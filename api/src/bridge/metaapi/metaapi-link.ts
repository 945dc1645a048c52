import type { Candle, Timeframe } from '@risk-guardian/core/market';
import { HOUR_MS, type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import type { Logger } from 'pino';
import { type Cancel, type Clock, withDeadline } from '../../time/clock';
import type { AccountReading, BrokerLink, BrokerListener, TradeCommand, TradeOutcome } from '../bridge';
import type { BrokerServer } from './broker-server';
import { ProviderError } from './rest/answers';
import type { TerminalApi } from './rest/terminal-api';
import { AccountFeed } from './stream/account-feed';
import type { Lease, SdkPool } from './stream/sdk-pool';
import { Session } from './stream/session';
import { refusal } from './translate/trades';

const REOPEN_DELAYS_MS = [0, 1000, 2000, 5000, 10_000, 20_000];
/** A stream that has been up this long starts its next failure afresh. */
const STEADY_ROUNDS = 60;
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
  readonly #quoteWaits = new Set<() => void>();
  #watched: readonly string[] = [];
  #session: Session | null = null;
  #server: BrokerServer | null = null;
  #failures = 0;
  #liveRounds = 0;
  #cancelReopen: Cancel | null = null;
  #askForCandlesAt: Instant = -Infinity;
  #isClosed = false;

  constructor(terminalId: string, listener: BrokerListener, services: LinkServices) {
    this.#terminalId = terminalId;
    this.#services = services;
    this.#feed = new AccountFeed(listener);
    void this.#open();
  }

  send(command: TradeCommand): Promise<TradeOutcome> {
    if (this.#isClosed) return Promise.resolve(refusal('The broker connection is closed.', 'unreachable'));
    return this.#services.api.send(command);
  }

  async read(dealsFrom: Instant): Promise<AccountReading> {
    const sequence = this.#feed.nextSequence();
    const reading = await this.#services.api.read(dealsFrom);
    return { ...reading, ...this.#feed.withoutGone(reading), sequence };
  }

  async watch(symbols: readonly string[]): Promise<void> {
    const feed = this.#feed;
    this.#watched = symbols;
    this.#session?.subscribe();
    const areQuoted = (): boolean => symbols.every((name) => feed.hasQuote(name) || !feed.symbols.has(name));
    if (!feed.leader || areQuoted()) return;
    let check = (): void => {};
    const quoted = new Promise<void>((resolve) => {
      check = () => areQuoted() && resolve();
    });
    this.#quoteWaits.add(check);
    await withDeadline(this.#services.clock, WATCH_WAIT_MS, quoted, undefined);
    this.#quoteWaits.delete(check);
  }

  async candles(symbol: string, timeframe: Timeframe, before: Instant, limit: number): Promise<Candle[]> {
    const { api, clock } = this.#services;
    const server = this.#server;
    if (!server) throw new Error('The broker cannot be reached.');
    // Asking an MT5 terminal about a symbol that has no prices can hang it, and the guard with it.
    const isSafe =
      this.#feed.symbols.has(symbol) && (server.hasBeenQuoted(symbol) || (await this.#hasPrice(symbol)));
    if (isSafe && clock.now() >= this.#askForCandlesAt) {
      try {
        return await api.candles(symbol, timeframe, before, limit);
      } catch (error) {
        if (!(error instanceof ProviderError)) throw error;
        if (NO_CANDLES_STATUSES.includes(error.status ?? 0)) this.#askForCandlesAt = clock.now() + HOUR_MS;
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
      this.#session = new Session(pool.sdk, lease, account, server, {
        clock,
        log,
        api,
        feed: this.#feed,
        watched: () => this.#watched,
        quotesArrived: () => {
          for (const check of this.#quoteWaits) check();
        },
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
      waitMs || 0,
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
