import { isDeepStrictEqual } from 'node:util';
import {
  type Candle,
  type Quote,
  type SymbolSpec,
  type Timeframe,
  foldQuote,
  timeframe,
} from '@risk-guardian/core/market';
import { type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { type Clock, withDeadline } from '../../time/clock';
import type { ProviderSymbol } from './translate/provider-types';
import { type BrokerMoment, isTradable, toSymbolSpec, utcOffsetMinutes } from './translate/symbols';
import { instantOf } from './translate/values';

type Symbols = ReadonlyMap<string, SymbolSpec>;

const OFFSET_LIFE_MS = 10 * MINUTE_MS;
const OFFSET_RETRY_MS = 30 * SECOND_MS;
const OFFSET_WAIT_MS = 2 * SECOND_MS;
/** A server's accounts fall into a few groups, each with its own symbols. */
const KEPT_SYMBOL_SETS = 16;
const KEPT_CANDLES = 300;

interface Chart {
  last: Quote;
  candles: Map<Timeframe, Candle[]>;
}

/** What the accounts on one broker server have in common: its clock, its symbols and its prices. */
export class BrokerServer {
  readonly #clock: Clock;
  readonly #charts = new Map<string, Chart>();
  #offset: { minutes: number; seenAt: Instant } | null = null;
  #askAgainAt = -Infinity;
  #asking: Promise<void> = Promise.resolve();
  #converted = new WeakMap<ProviderSymbol, SymbolSpec>();
  #symbolSets: Symbols[] = [];

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  get offsetMinutes(): number | null {
    return this.#offset?.minutes ?? null;
  }

  /** Asks now and then, since daylight saving changes at weekends, when no quote would show it. Never rejects. */
  checkOffset(ask: () => Promise<BrokerMoment>): Promise<void> {
    const now = this.#clock.stopwatchMs();
    if (now < this.#askAgainAt) return this.#asking;
    this.#askAgainAt = now + OFFSET_RETRY_MS;
    const learnt = ask().then((moment) => {
      this.observe(moment);
      this.#askAgainAt = now + OFFSET_LIFE_MS;
    });
    this.#asking = withDeadline(this.#clock, OFFSET_WAIT_MS, learnt, undefined).catch(() => {});
    return this.#asking;
  }

  observe(moment: BrokerMoment): void {
    const seenAt = instantOf(moment.time);
    if (this.#offset && seenAt < this.#offset.seenAt) return;
    const minutes = utcOffsetMinutes(moment);
    if (Number.isNaN(minutes)) return;
    if (minutes !== this.offsetMinutes) this.#converted = new WeakMap();
    this.#offset = { minutes, seenAt };
  }

  /** The very same map for every account whose symbols are equal. */
  symbols(received: readonly ProviderSymbol[]): Symbols {
    const specs = received.filter(isTradable).map((symbol) => this.#convert(symbol));
    const isEqual = (known: Symbols): boolean =>
      known.size === specs.length && specs.every((spec) => isDeepStrictEqual(known.get(spec.name), spec));
    const symbols = this.#symbolSets.find(isEqual) ?? new Map(specs.map((spec) => [spec.name, spec]));
    const others = this.#symbolSets.filter((known) => known !== symbols);
    this.#symbolSets = [symbols, ...others].slice(0, KEPT_SYMBOL_SETS);
    return symbols;
  }

  /** Every account on the server reports the same tick; all but the first return early. */
  record(quote: Quote): void {
    let chart = this.#charts.get(quote.symbol);
    if (!chart) {
      chart = { last: quote, candles: new Map(timeframe.options.map((length) => [length, []])) };
      this.#charts.set(quote.symbol, chart);
    } else if (quote.at < chart.last.at || (quote.at === chart.last.at && quote.bid === chart.last.bid))
      return;
    chart.last = quote;
    for (const [length, candles] of chart.candles) foldQuote(candles, quote, length, KEPT_CANDLES);
  }

  hasBeenQuoted(symbol: string): boolean {
    return this.#charts.has(symbol);
  }

  builtCandles(symbol: string, length: Timeframe, before: Instant, limit: number): Candle[] {
    const candles = this.#charts.get(symbol)?.candles.get(length) ?? [];
    return candles.filter(({ at }) => at < before).slice(-limit);
  }

  #convert(symbol: ProviderSymbol): SymbolSpec {
    const spec = this.#converted.get(symbol) ?? toSymbolSpec(symbol, this.offsetMinutes);
    this.#converted.set(symbol, spec);
    return spec;
  }
}
