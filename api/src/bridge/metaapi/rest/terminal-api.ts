import type { Candle, Deal, Side, Timeframe } from '@risk-guardian/core/market';
import { DAY_MS, type Decimal, type Instant, SECOND_MS } from '@risk-guardian/core/values';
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
import { COSTS, type Charge } from './credits';
import { DealPages } from './deal-pages';
import type { Exit } from './exit-queue';
import { type ProviderApi, type RegionHosts, terminalPath } from './provider-api';
import type { Answer, Call, NoAnswer } from './transport';

/** Anything but a close that has not left within this is dropped: it was judged at prices that no longer hold. */
const START_WITHIN_MS = SECOND_MS;
const READ_DEADLINE_MS = 10 * SECOND_MS;
const CANDLES_A_PAGE = 1000;
const READ_ATTEMPTS = 3;

const ORDER: Charge = { purpose: 'order', credits: COSTS.trade };
const READ: Charge = { purpose: 'read', credits: COSTS.state };
const LOOK_UP: Charge = { purpose: 'lookUp', credits: COSTS.state };

const UNREACHABLE = refusal('The broker could not be reached, so nothing was sent.', 'unreachable');
const TOO_BUSY = refusal(
  'The broker connection is busy, so nothing was sent. Try again in a moment.',
  'rateLimited',
);

function exitTerms(
  command: Extract<TradeCommand, { type: 'close' | 'cancel' }>,
): Pick<Exit, 'urgency' | 'isRepeatable'> {
  if (command.type === 'cancel') return { urgency: 0, isRepeatable: true };
  return { urgency: command.urgency ?? 0, isRepeatable: command.volume === null };
}

function outcomeOf(result: Answer | NoAnswer, { type }: TradeCommand): TradeOutcome {
  if (result.status === null) return result.mayHaveArrived ? { status: 'unknown' } : UNREACHABLE;
  if (isSuccess(result)) return toTradeOutcome((result.body ?? {}) as Partial<MetatraderTradeResponse>, type);
  if (result.status === 429) return TOO_BUSY;
  if (![400, 401, 403, 404].includes(result.status)) return { status: 'unknown' };
  return refusal(
    `The broker connection did not accept it (${describe(result)}).`,
    result.status === 400 ? 'other' : 'unreachable',
  );
}

/** One terminal over REST, which works whatever state the stream is in. */
export class TerminalApi {
  readonly #api: ProviderApi;
  readonly #terminalId: string;
  readonly #path: string;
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

  /** `triggerPrice` is that of the order being changed, if it is a stop-limit order. */
  async send(command: TradeCommand, triggerPrice?: Decimal): Promise<TradeOutcome> {
    const { clock } = this.#api;
    const isExit = command.type === 'close' || command.type === 'cancel';
    let hosts = this.#hosts;
    let spentMs = 0;
    if (!hosts) {
      const askedAtMs = clock.stopwatchMs();
      const limitMs = isExit ? TRADE_DEADLINE_MS / 2 : START_WITHIN_MS / 2;
      hosts = await withDeadline(clock, limitMs, this.locate(), null).catch(() => null);
      if (!hosts) return UNREACHABLE;
      spentMs = clock.stopwatchMs() - askedAtMs;
    }
    const terminalId = this.#terminalId;
    const call = {
      origin: hosts.client,
      method: 'POST',
      path: `${this.#path}/trade`,
      body: toProviderTrade(command, triggerPrice),
      deadlineMs: TRADE_DEADLINE_MS - spentMs,
    } as const;
    const result = isExit
      ? this.#api.exit({ terminalId, ...exitTerms(command), ...call })
      : this.#api.terminal(
          terminalId,
          { lane: 'order', startWithinMs: START_WITHIN_MS - spentMs, ...call },
          ORDER,
        );
    return outcomeOf(await result, command);
  }

  /** The parts come from separate calls. They agree if no deal was made while they were read. */
  async read(dealsFrom: Instant): Promise<Omit<AccountReading, 'sequence'>> {
    const deals = new DealPages(dealsFrom, (...page) => this.#dealPage(...page));
    await deals.catchUp();
    for (let attempt = 0; attempt < READ_ATTEMPTS; attempt++) {
      const [account, positions, orders] = await Promise.all([
        this.account(),
        this.#get<ProviderPosition[]>('read the positions', 'positions', READ),
        this.#get<ProviderOrder[]>('read the orders', 'orders', READ),
      ]);
      if ((await deals.catchUp()) > 0) continue;
      const { balance, credit, equity, usedMargin, isMt4 } = toAccountState(account);
      return {
        balance,
        credit,
        equity,
        usedMargin,
        positions: positions.map((position) => toPosition(position, isMt4)),
        orders: orders.flatMap((order) => toPendingOrder(order) ?? []),
        deals: oldestFirst(deals.all().map((deal) => toDeal(deal, isMt4))),
      };
    }
    throw new Error('The account kept changing while it was being read');
  }

  async deals(from: Instant, isMt4: boolean): Promise<Deal[]> {
    const deals = new DealPages(from, (...page) => this.#dealPage(...page));
    await deals.catchUp();
    return deals.all().map((deal) => toDeal(deal, isMt4));
  }

  account(): Promise<ProviderAccount> {
    return this.#get('read the account', 'account-information', READ);
  }

  /** Undefined where the broker cannot work it out. */
  async margin(symbol: string, side: Side, volume: number, openPrice: number): Promise<number | undefined> {
    const body = { symbol, type: `ORDER_TYPE_${side.toUpperCase()}`, volume, openPrice };
    const call: Call = { ...(await this.#call('client', 'calculate-margin')), method: 'POST', body };
    const result = await this.#api.terminal(this.#terminalId, call, LOOK_UP);
    return bodyOf<{ margin?: number }>('work out a margin', result).margin;
  }

  /** The provider's own account of its quotas. */
  quotas(): Promise<Record<string, { period: string; total: number }[]>> {
    return this.#get('read the quotas', 'credits', LOOK_UP);
  }

  payForProbe(): boolean {
    return this.#api.payForProbe(this.#terminalId);
  }

  async hasPrice(symbol: string): Promise<boolean> {
    const path = `symbols/${encodeURIComponent(symbol)}/current-price`;
    return (await this.#get<{ bid: number }>('read a price', path, LOOK_UP)).bid > 0;
  }

  serverTime(): Promise<BrokerMoment> {
    return this.#get("read the broker's time", 'server-time', LOOK_UP);
  }

  async candles(symbol: string, timeframe: Timeframe, before: Instant, limit: number): Promise<Candle[]> {
    const path = `historical-market-data/symbols/${encodeURIComponent(symbol)}/timeframes/${timeframe}/candles`;
    let candles: Candle[] = [];
    while (candles.length < limit) {
      const until = candles[0]?.at ?? before;
      const size = Math.min(CANDLES_A_PAGE, limit - candles.length);
      const query = `startTime=${new Date(until - 1).toISOString()}&limit=${size}`;
      const call = await this.#call('marketData', `${path}?${query}`);
      const page = bodyOf<ProviderCandle[]>(
        'read candles',
        await this.#api.marketData(this.#terminalId, call),
      );
      const earlier = page.map(toCandle).filter(({ at }) => at < until);
      candles = [...earlier.sort((first, second) => first.at - second.at), ...candles];
      if (earlier.length < size) break;
    }
    return candles.slice(-limit);
  }

  async #dealPage(from: Instant, offset: number, limit: number): Promise<ProviderDeal[]> {
    // The end is exclusive, and the broker's clock may be ahead of ours.
    const range = [from, this.#api.clock.now() + DAY_MS].map((at) => new Date(at).toISOString()).join('/');
    const path = `history-deals/time/${range}?offset=${offset}&limit=${limit}`;
    const page = await this.#get<ProviderDeal[]>('read the history', path, {
      ...READ,
      credits: COSTS.dealPage,
    });
    this.#api.credits.spend(this.#terminalId, page.length * COSTS.eachDeal);
    return page;
  }

  async #get<Body>(doing: string, path: string, charge: Charge): Promise<Body> {
    return bodyOf(
      doing,
      await this.#api.terminal(this.#terminalId, await this.#call('client', path), charge),
    );
  }

  async #call(host: keyof RegionHosts, path: string): Promise<Call> {
    const origin = (await this.locate())[host];
    return { origin, method: 'GET', path: `${this.#path}/${path}`, deadlineMs: READ_DEADLINE_MS };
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
