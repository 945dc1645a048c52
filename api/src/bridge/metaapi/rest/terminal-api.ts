import type { Candle, Deal, Timeframe } from '@risk-guardian/core/market';
import { DAY_MS, type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { MetatraderTradeResponse } from 'metaapi.cloud-sdk';
import { withDeadline } from '../../../time/clock';
import { type AccountReading, TRADE_DEADLINE_MS, type TradeCommand, type TradeOutcome } from '../../bridge';
import { toAccountState, toPendingOrder, toPosition } from '../translate/account';
import { oldestFirst, toDeal } from '../translate/deals';
import type {
  ProviderAccount,
  ProviderCandle,
  ProviderDeal,
  ProviderOrder,
  ProviderPosition,
} from '../translate/provider-types';
import type { BrokerMoment } from '../translate/symbols';
import { refusal, toProviderTrade, toTradeOutcome } from '../translate/trades';
import { decimalOf, instantOf } from '../translate/values';
import { bodyOf, describe, isSuccess } from './answers';
import { type ProviderApi, type RegionHosts, terminalPath } from './provider-api';
import type { Answer, NoAnswer } from './transport';

/** Anything but a close that has not left within this is dropped: it was judged at prices that no longer hold. */
const START_WITHIN_MS = SECOND_MS;
const READ_DEADLINE_MS = 10 * SECOND_MS;
const PAGE_SIZE = 1000;
const READ_ATTEMPTS = 3;

const UNREACHABLE = refusal('The broker could not be reached, so nothing was sent.', 'unreachable');
const TOO_BUSY = refusal(
  'The broker connection is busy, so nothing was sent. Try again in a moment.',
  'rateLimited',
);

function outcomeOf(result: Answer | NoAnswer): TradeOutcome {
  if (result.status === null) return result.mayHaveArrived ? { status: 'unknown' } : UNREACHABLE;
  if (isSuccess(result)) return toTradeOutcome((result.body ?? {}) as Partial<MetatraderTradeResponse>);
  if (result.status === 429) return TOO_BUSY;
  if (![400, 401, 403, 404].includes(result.status)) return { status: 'unknown' };
  return refusal(`The broker connection did not accept it (${describe(result)}).`);
}

/** One terminal over REST, which works whatever state the stream is in. */
export class TerminalApi {
  readonly #api: ProviderApi;
  readonly #terminalId: string;
  readonly #path: string;
  readonly #waitingExits = new Map<string, Promise<TradeOutcome>>();
  #hosts: RegionHosts | null = null;
  #locating: Promise<RegionHosts> | null = null;

  constructor(api: ProviderApi, terminalId: string) {
    this.#api = api;
    this.#terminalId = terminalId;
    this.#path = terminalPath(terminalId);
  }

  get hosts(): RegionHosts | null {
    return this.#hosts;
  }

  /** Finds the terminal's hosts once, asking for its region unless the caller knows it. */
  locate(region?: string): Promise<RegionHosts> {
    this.#locating ??= (async () => {
      this.#hosts = await this.#api.hostsOf(region ?? (await this.#api.record(this.#terminalId)).region);
      return this.#hosts;
    })().catch((error: unknown) => {
      this.#locating = null;
      throw error;
    });
    return this.#locating;
  }

  /** A close repeated while the first still waits to leave joins it, so that retries cannot lengthen the queue. */
  send(command: TradeCommand): Promise<TradeOutcome> {
    const isRepeatable = command.type === 'cancel' || (command.type === 'close' && command.volume === null);
    if (!isRepeatable) return this.#send(command);
    const key = JSON.stringify(toProviderTrade(command));
    const forget = (): void => {
      if (this.#waitingExits.get(key) === outcome) this.#waitingExits.delete(key);
    };
    const outcome: Promise<TradeOutcome> =
      this.#waitingExits.get(key) ?? this.#send(command, forget).finally(forget);
    this.#waitingExits.set(key, outcome);
    return outcome;
  }

  async #send(command: TradeCommand, onLeft?: () => void): Promise<TradeOutcome> {
    const { clock } = this.#api;
    const isExit = command.type === 'close' || command.type === 'cancel';
    let hosts = this.#hosts;
    let spentMs = 0;
    if (!hosts) {
      const askedAt = clock.now();
      const limitMs = isExit ? TRADE_DEADLINE_MS / 2 : START_WITHIN_MS / 2;
      hosts = await withDeadline(clock, limitMs, this.locate(), null).catch(() => null);
      if (!hosts) return UNREACHABLE;
      spentMs = clock.now() - askedAt;
    }
    const result = await this.#api.terminal(this.#terminalId, {
      origin: hosts.client,
      method: 'POST',
      path: `${this.#path}/trade`,
      body: toProviderTrade(command),
      lane: isExit ? 'exit' : 'order',
      onLeft,
      deadlineMs: TRADE_DEADLINE_MS - spentMs,
      startWithinMs: isExit ? undefined : START_WITHIN_MS - spentMs,
    });
    return outcomeOf(result);
  }

  /** The parts come from separate calls. They agree if no deal was made while they were read. */
  async read(dealsFrom: Instant): Promise<Omit<AccountReading, 'sequence'>> {
    const deals = await this.#dealPages(dealsFrom, 0);
    for (let attempt = 0; attempt < READ_ATTEMPTS; attempt++) {
      const [account, positions, orders] = await Promise.all([
        this.#get<ProviderAccount>('read the account', 'account-information'),
        this.#get<ProviderPosition[]>('read the positions', 'positions'),
        this.#get<ProviderOrder[]>('read the orders', 'orders'),
      ]);
      const later = await this.#dealPages(dealsFrom, deals.length);
      for (const deal of later) deals.push(deal);
      if (later.length > 0) continue;
      const { balance, credit, equity, usedMargin, isMt4 } = toAccountState(account);
      return {
        balance,
        credit,
        equity,
        usedMargin,
        positions: positions.map((position) => toPosition(position, isMt4)),
        orders: orders.flatMap((order) => toPendingOrder(order) ?? []),
        deals: oldestFirst(deals.map((deal) => toDeal(deal, isMt4))),
      };
    }
    throw new Error('The account kept changing while it was being read');
  }

  async deals(from: Instant, isMt4: boolean): Promise<Deal[]> {
    return (await this.#dealPages(from, 0)).map((deal) => toDeal(deal, isMt4));
  }

  account(): Promise<ProviderAccount> {
    return this.#get('read the account', 'account-information');
  }

  async hasPrice(symbol: string): Promise<boolean> {
    const path = `symbols/${encodeURIComponent(symbol)}/current-price`;
    return (await this.#get<{ bid: number }>('read a price', path)).bid > 0;
  }

  serverTime(): Promise<BrokerMoment> {
    return this.#get("read the broker's time", 'server-time');
  }

  async candles(symbol: string, timeframe: Timeframe, before: Instant, limit: number): Promise<Candle[]> {
    const path = `historical-market-data/symbols/${encodeURIComponent(symbol)}/timeframes/${timeframe}/candles`;
    let candles: Candle[] = [];
    while (candles.length < limit) {
      const until = candles[0]?.at ?? before;
      const size = Math.min(PAGE_SIZE, limit - candles.length);
      const query = `startTime=${new Date(until - 1).toISOString()}&limit=${size}`;
      const page = await this.#get<ProviderCandle[]>('read candles', `${path}?${query}`, 'marketData');
      const earlier = page.map(toCandle).filter(({ at }) => at < until);
      candles = [...earlier.sort((first, second) => first.at - second.at), ...candles];
      if (earlier.length < size) break;
    }
    return candles.slice(-limit);
  }

  async #dealPages(from: Instant, skipped: number): Promise<ProviderDeal[]> {
    // The end is exclusive, and the broker's clock may be ahead of ours.
    const range = [from, this.#api.clock.now() + DAY_MS].map((at) => new Date(at).toISOString()).join('/');
    const deals: ProviderDeal[] = [];
    for (;;) {
      const path = `history-deals/time/${range}?offset=${skipped + deals.length}&limit=${PAGE_SIZE}`;
      const page = await this.#get<ProviderDeal[]>('read the history', path);
      deals.push(...page);
      if (page.length < PAGE_SIZE) return deals;
    }
  }

  async #get<Body>(doing: string, path: string, host: keyof RegionHosts = 'client'): Promise<Body> {
    const result = await this.#api.terminal(this.#terminalId, {
      origin: (await this.locate())[host],
      method: 'GET',
      path: `${this.#path}/${path}`,
      deadlineMs: READ_DEADLINE_MS,
    });
    return bodyOf(doing, result);
  }
}

function toCandle({ time, open, high, low, close }: ProviderCandle): Candle {
  return {
    at: instantOf(time),
    open: decimalOf(open),
    high: decimalOf(high),
    low: decimalOf(low),
    close: decimalOf(close),
  };
}
