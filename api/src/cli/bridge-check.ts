import { randomBytes } from 'node:crypto';
import { type Position, type SymbolSpec, tradesFromDeals, tradingSpanFrom } from '@risk-guardian/core/market';
import { MINUTE_MS, SECOND_MS, countText, moneyText } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import type { BrokerLink, BrokerListener, Credentials, Snapshot, TradeCommand } from '../bridge/bridge';
import type { MetaApiBridge } from '../bridge/metaapi/metaapi-bridge';
import { ProviderError } from '../bridge/metaapi/rest/answers';
import { type Clock, sleep } from '../time/clock';

/** Reading more would use up a lone terminal's credits. */
const DEALS_COMPARED = 100;
const SYNC_LIMIT_MS = 5 * MINUTE_MS;
const STREAM_LIMIT_MS = 15 * SECOND_MS;
/** Unless the request for every tick took effect, quotes come 2.5 s apart. */
const THROTTLED_GAP_MS = 2000;

interface CheckRequest {
  credentials: Credentials;
  symbol?: string | undefined;
  quoteWindowMs: number;
  shouldTrade: boolean;
}

export interface StepResult {
  name: string;
  hasPassed: boolean;
  tookMs: number;
  detail: string;
}

function failed({ code, suggestions }: ConnectionFailure): Error {
  return new Error(suggestions?.length ? `${code}; similar servers: ${suggestions.join(', ')}` : code);
}

/** Takes one account through the adapter, step by step. */
export class BridgeCheck {
  readonly #bridge: MetaApiBridge;
  readonly #clock: Clock;
  readonly #request: CheckRequest;
  readonly #report: (result: StepResult) => void;
  readonly #transactionId = randomBytes(16).toString('hex');
  #terminalId = '';
  #link: BrokerLink | null = null;
  #snapshot: Snapshot | null = null;
  #positions: readonly Position[] = [];
  readonly #margins = new Map<string, string | undefined>();
  #ticks: { symbol: string; at: number; heardAtMs: number }[] = [];

  constructor(
    bridge: MetaApiBridge,
    clock: Clock,
    request: CheckRequest,
    report: (result: StepResult) => void,
  ) {
    this.#bridge = bridge;
    this.#clock = clock;
    this.#request = request;
    this.#report = report;
  }

  /** Follow it with `remove`, however it ends. */
  async run(): Promise<void> {
    const isSynced =
      (await this.#step('provision', () => this.#provision())) &&
      (await this.#step('deploy', () => this.#deploy())) &&
      (await this.#step('sync', () => this.#sync()));
    const [link, snapshot] = [this.#link, this.#snapshot];
    if (!isSynced || !link || !snapshot) return;
    const isQuoted = await this.#step('quotes', () => this.#quotes(link, this.#symbolOf(snapshot)));
    await this.#step('history', () => this.#history(link, snapshot));
    if (isQuoted) await this.#step('candles', () => this.#candles(link, this.#symbolOf(snapshot)));
    if (isQuoted) await this.#step('margin', () => this.#margin(link, snapshot));
    await this.#step('quotas', () => this.#quotas());
    if (!this.#request.shouldTrade) return;
    const isOpen = await this.#step('open', () => this.#open(link, this.#symbolOf(snapshot)));
    if (isOpen) await this.#step('close', () => this.#close(link, this.#symbolOf(snapshot)));
  }

  async remove(): Promise<void> {
    this.#link?.close();
    await this.#step('remove', async () => {
      await this.#bridge.remove(this.#terminalId || this.#transactionId).catch((error: Error) => {
        throw new Error(
          `${error.message}. Look at the provider for a terminal named after ${this.#transactionId}`,
        );
      });
      if (this.#terminalId) return 'nothing is left at the provider';
      return `none is left; one that the provider is still making would be named after ${this.#transactionId}`;
    });
  }

  async #step(name: string, work: () => Promise<string>): Promise<boolean> {
    const startedMs = this.#clock.stopwatchMs();
    const result = { name, hasPassed: true, detail: '' };
    try {
      result.detail = await work();
    } catch (error) {
      Object.assign(result, { hasPassed: false, detail: (error as Error).message });
    }
    this.#report({ ...result, tookMs: this.#clock.stopwatchMs() - startedMs });
    return result.hasPassed;
  }

  async #until<T>(what: string, limitMs: number, read: () => T): Promise<NonNullable<T>> {
    for (
      const endsAt = this.#clock.stopwatchMs() + limitMs;
      this.#clock.stopwatchMs() < endsAt;
      await sleep(this.#clock, 5)
    ) {
      const found = read();
      if (found) return found;
    }
    throw new Error(`${what} within ${limitMs / SECOND_MS} s`);
  }

  #symbolOf({ symbols }: Snapshot): SymbolSpec {
    const { symbol: name } = this.#request;
    const symbol = name
      ? symbols.get(name)
      : [...symbols.values()].find((one) => one.name.includes('EURUSD'));
    if (symbol) return symbol;
    const some = [...symbols.keys()].slice(0, 5).join(', ');
    throw new Error(`the broker has no ${name ?? 'EURUSD'}; give --symbol, such as ${some}`);
  }

  #heldIn({ name }: SymbolSpec): Position | undefined {
    return this.#positions.find(({ symbol }) => symbol === name);
  }

  async #provision(): Promise<string> {
    const result = await this.#bridge.provision(this.#transactionId, this.#request.credentials);
    if ('failure' in result) throw failed(result.failure);
    this.#terminalId = result.terminalId;
    return `terminal ${result.terminalId}`;
  }

  async #deploy(): Promise<string> {
    const failure = await this.#bridge.deploy(this.#terminalId);
    if (failure) throw failed(failure);
    return 'the broker accepted the login';
  }

  async #sync(): Promise<string> {
    const listener: BrokerListener = {
      historyFrom: () => 0,
      synced: (snapshot) => {
        this.#snapshot = snapshot;
        this.#positions = snapshot.positions;
      },
      updated: ({ positions }) => (this.#positions = positions),
      ticked: ({ quotes }) => {
        for (const { symbol, at, marginPerLot } of quotes) {
          // A quote is told again when its margin arrives, and that is no tick.
          if (this.#ticks.at(-1)?.at !== at)
            this.#ticks.push({ symbol, at, heardAtMs: this.#clock.stopwatchMs() });
          this.#margins.set(symbol, marginPerLot);
        }
      },
      lost: () => {},
    };
    this.#link = this.#bridge.connect(this.#terminalId, listener);
    const { mode, balance, currency, isNetting, symbols, positions } = await this.#until(
      'no sync',
      SYNC_LIMIT_MS,
      () => this.#snapshot,
    );
    const access = mode === 'trade' ? 'can trade' : 'monitor only';
    const counts = `${countText(symbols.size, 'symbol')}, ${countText(positions.length, 'position')}`;
    return `${access}, ${isNetting ? 'netting' : 'hedging'}, ${moneyText(balance, currency)}, ${counts}`;
  }

  async #quotes(link: BrokerLink, symbol: SymbolSpec): Promise<string> {
    const { quoteWindowMs } = this.#request;
    await link.watch([symbol.name]);
    this.#ticks = [];
    await sleep(this.#clock, quoteWindowMs);
    const times = this.#ticks.filter((tick) => tick.symbol === symbol.name).map(({ heardAtMs }) => heardAtMs);
    const shortestGapMs = Math.min(...times.slice(1).map((at, index) => at - (times[index] ?? 0)));
    const count = `${countText(times.length, 'tick')} of ${symbol.name} in ${quoteWindowMs / SECOND_MS} s`;
    if (shortestGapMs < THROTTLED_GAP_MS) return `${count}, at best ${Math.round(shortestGapMs)} ms apart`;
    const now = this.#clock.now();
    const isOpen = (tradingSpanFrom(now, symbol)?.from ?? Infinity) <= now;
    throw new Error(
      `${count}: ${isOpen ? 'quotes may be throttled, or the market quiet' : 'its market is closed'}`,
    );
  }

  async #history(link: BrokerLink, snapshot: Snapshot): Promise<string> {
    const latest = snapshot.deals.slice(-DEALS_COMPARED);
    const read = new Set((await link.read(latest[0]?.at ?? 0)).deals.map(({ id }) => id));
    const missing = latest.filter(({ id }) => !read.has(id)).length;
    if (missing > 0)
      throw new Error(`${countText(missing, 'deal')} of the stream's could not be read over REST`);
    const trades = countText(tradesFromDeals(snapshot.deals).length, 'trade');
    const cut = snapshot.isHistoryCutShort ? ', which is all that the provider keeps' : '';
    return `${countText(snapshot.deals.length, 'deal')} making ${trades}${cut}; REST has them too`;
  }

  async #margin(link: BrokerLink, snapshot: Snapshot): Promise<string> {
    const { name } = this.#symbolOf(snapshot);
    await link.loadMargin?.(name);
    const perLot = await this.#until('no margin was given', STREAM_LIMIT_MS, () => this.#margins.get(name));
    return `a lot of ${name} needs ${moneyText(perLot, snapshot.currency)}`;
  }

  async #quotas(): Promise<string> {
    const quotas = Object.entries(await this.#bridge.terminal(this.#terminalId).quotas());
    const lines = quotas.map(
      ([name, all]) => `${name} ${all.map(({ total, period }) => `${total}/${period}`).join(', ')}`,
    );
    return lines.join('; ');
  }

  async #candles(link: BrokerLink, { name }: SymbolSpec): Promise<string> {
    const wanted = [name, '1m', this.#clock.now() + 1, 100] as const;
    try {
      const candles = await this.#bridge.terminal(this.#terminalId).candles(...wanted);
      if (candles.length === 0) throw new Error('the provider has none');
      return `${candles.length} from the provider`;
    } catch (error) {
      const built = error instanceof ProviderError ? await link.candles(...wanted) : [];
      if (built.length === 0) throw error;
      return `${built.length} built from quotes. ${(error as Error).message}`;
    }
  }

  async #open(link: BrokerLink, symbol: SymbolSpec): Promise<string> {
    const { type } = await this.#bridge.terminal(this.#terminalId).account();
    if (type !== 'ACCOUNT_TRADE_MODE_DEMO') throw new Error('not sent: this is not a demo account');
    if (this.#heldIn(symbol)) {
      throw new Error(`not sent: the account already holds ${symbol.name}; give another --symbol`);
    }
    const clientId = randomBytes(8).toString('hex');
    const order = {
      clientId,
      symbol: symbol.name,
      volume: symbol.minVolume,
      price: null,
      sl: null,
      tp: null,
    };
    const answer = await this.#send(link, { type: 'open', side: 'buy', orderType: 'market', ...order });
    const held = await this.#until('the stream showed no position; look in MetaTrader', STREAM_LIMIT_MS, () =>
      this.#heldIn(symbol),
    );
    const kept = held.clientId === clientId ? 'kept' : 'overwrote';
    return `bought ${held.volume} ${symbol.name}, ${answer}; the broker ${kept} our client id`;
  }

  async #close(link: BrokerLink, symbol: SymbolSpec): Promise<string> {
    const answer = await this.#send(link, {
      type: 'close',
      positionId: this.#heldIn(symbol)?.id ?? '',
      volume: null,
    });
    await this.#until('still open; close it in MetaTrader', STREAM_LIMIT_MS, () => !this.#heldIn(symbol));
    return answer;
  }

  async #send(link: BrokerLink, command: TradeCommand): Promise<string> {
    const startedMs = this.#clock.stopwatchMs();
    const outcome = await link.send(command);
    if (outcome.status === 'refused') throw new Error(outcome.message);
    const tookMs = Math.round(this.#clock.stopwatchMs() - startedMs);
    return outcome.status === 'done' ? `answered in ${tookMs} ms` : 'with no clear answer';
  }
}
