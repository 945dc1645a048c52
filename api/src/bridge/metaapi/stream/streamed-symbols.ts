import type { MarketDataSubscription } from 'metaapi.cloud-sdk';

const QUOTES: MarketDataSubscription = { type: 'quotes' };
const RETRY_ROUNDS = 10;
const DOWNGRADE_ROUNDS = 60;

interface QuoteSource {
  /** The SDK's typings lack the last parameter, which its source documents. */
  subscribeToMarketData(
    symbol: string,
    subscriptions: MarketDataSubscription[],
    timeoutInSeconds: undefined,
    waitForQuote: boolean,
  ): Promise<unknown>;
  unsubscribeFromMarketData(symbol: string, subscriptions: MarketDataSubscription[]): Promise<unknown>;
}

/** The symbols that one connection streams. The SDK repeats them after each sync. */
export class StreamedSymbols {
  readonly #source: QuoteSource;
  /** Rounds until it is asked for again; Infinity once it has been. */
  readonly #wanted = new Map<string, number>();

  constructor(source: QuoteSource) {
    this.#source = source;
  }

  symbols(): Iterable<string> {
    return this.#wanted.keys();
  }

  /** Returns the symbols let go. */
  set(symbols: ReadonlySet<string>): string[] {
    for (const symbol of symbols) if (!this.#wanted.has(symbol)) this.#subscribe(symbol);
    const unwanted = [...this.#wanted.keys()].filter((symbol) => !symbols.has(symbol));
    for (const symbol of unwanted) {
      this.#wanted.delete(symbol);
      // If this fails, the SDK's next refresh leaves the symbol out anyway.
      this.#source.unsubscribeFromMarketData(symbol, [QUOTES]).catch(() => {});
    }
    return unwanted;
  }

  /** The provider slowed or dropped it for being over quota, so asking again at once would not help. */
  downgraded(symbol: string): void {
    this.#retry(symbol, DOWNGRADE_ROUNDS);
  }

  round(): void {
    for (const [symbol, rounds] of this.#wanted) {
      if (rounds <= 1) this.#subscribe(symbol);
      else if (rounds !== Infinity) this.#wanted.set(symbol, rounds - 1);
    }
  }

  #subscribe(symbol: string): void {
    this.#wanted.set(symbol, Infinity);
    this.#source
      .subscribeToMarketData(symbol, [QUOTES], undefined, false)
      .catch(() => this.#retry(symbol, RETRY_ROUNDS));
  }

  #retry(symbol: string, rounds: number): void {
    if (this.#wanted.has(symbol)) this.#wanted.set(symbol, rounds);
  }
}
