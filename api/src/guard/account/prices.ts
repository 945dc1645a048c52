import {
  type Position,
  type Quote,
  type Side,
  type SymbolSpec,
  type TickValue,
  type TradeDeal,
  closingPrice,
  conversionSymbol,
  favourableMove,
  trustedTickValue,
  valuePerLot,
} from '@risk-guardian/core/market';
import { type Big, type Decimal, type Instant, SECOND_MS, big, sum } from '@risk-guardian/core/values';
import { type SteadyClock, CLOCK_SLACK_MS } from '../../time/steady-clock';

export const STALE_AFTER_MS = 30 * SECOND_MS;

/** A feed that moves is live, however old its stamps look by our clock. */
function hasMoved(quote: Quote, earlier: Quote | undefined): boolean {
  return (
    earlier !== undefined && (quote.at > earlier.at || (quote.at === earlier.at && quote.bid !== earlier.bid))
  );
}

/** One account's symbols and their latest usable quotes. */
export class Prices {
  symbols: ReadonlyMap<string, SymbolSpec> = new Map();
  lastTickAt: Instant = -Infinity;
  #currency = '';
  readonly #quotes = new Map<string, Quote>();
  /** Symbols whose latest quote was zero. Most accounts never have one. */
  #zeroed: Set<string> | null = null;
  /** By quote, the positions that were opened or added to after it, though their stamps may not show that. */
  #filledSince: WeakMap<Quote, Set<string>> | null = null;
  #conversions = new Map<string, SymbolSpec | null>();

  constructor(private readonly clock: SteadyClock) {}

  describe(symbols: ReadonlyMap<string, SymbolSpec>, currency: string): void {
    this.symbols = symbols;
    this.#currency = currency;
    this.#conversions = new Map();
  }

  /** Whether equity worked out at these quotes can be believed: none is zero, and not all are stale. */
  take(quotes: readonly Quote[], now: Instant): boolean {
    let hasZero = false;
    let hasFresh = quotes.length === 0;
    for (const quote of quotes) {
      if (Number(quote.bid) > 0 && Number(quote.ask) > 0) {
        const isOnTime = Math.abs(now - quote.at) <= CLOCK_SLACK_MS;
        if (isOnTime || hasMoved(quote, this.#quotes.get(quote.symbol))) this.clock.hearBroker(quote.at);
        this.#quotes.set(quote.symbol, quote);
        this.#zeroed?.delete(quote.symbol);
        hasFresh ||= isOnTime || now - this.#madeAt(quote) < STALE_AFTER_MS;
      } else {
        (this.#zeroed ??= new Set()).add(quote.symbol);
        hasZero = true;
      }
    }
    if (hasFresh) this.lastTickAt = now;
    return hasFresh && !hasZero;
  }

  /** A fill can arrive before the tick that set it off, and MT4 stamps it only to the second. */
  noteFill({ symbol, positionId, at }: TradeDeal): void {
    const quote = this.#quotes.get(symbol);
    if (!quote || quote.at >= at + SECOND_MS) return;
    const filledSince = (this.#filledSince ??= new WeakMap());
    filledSince.set(quote, (filledSince.get(quote) ?? new Set()).add(positionId));
  }

  hasZeroFor(positions: readonly Position[]): boolean {
    return this.#zeroed !== null && positions.some(({ symbol }) => this.#zeroed?.has(symbol));
  }

  latest(symbol: string): Quote | undefined {
    return this.#quotes.get(symbol);
  }

  /** When the symbol's latest quote was made, by our clock; 0 without one. */
  quotedAt(symbol: string): Instant {
    const quote = this.#quotes.get(symbol);
    return quote ? this.#madeAt(quote) : 0;
  }

  live(symbol: string, now: Instant): Quote | null {
    const quote = this.#quotes.get(symbol);
    return quote && now - this.#madeAt(quote) < STALE_AFTER_MS && !this.#zeroed?.has(symbol) ? quote : null;
  }

  conversionFor(name: string): SymbolSpec | null {
    const symbol = this.symbols.get(name);
    if (!symbol || symbol.profitCurrency === this.#currency) return null;
    if (!this.#conversions.has(name))
      this.#conversions.set(name, conversionSymbol(symbol, this.#currency, this.symbols.values()));
    return this.#conversions.get(name) ?? null;
  }

  tickValue(symbol: SymbolSpec): TickValue {
    const via = this.conversionFor(symbol.name);
    const quote = via && this.#quotes.get(via.name);
    const reported = this.#quotes.get(symbol.name)?.tickValue ?? '0';
    return trustedTickValue(symbol, reported, this.#currency, via && quote ? { symbol: via, quote } : null);
  }

  /** What a holding gains between two prices; null when its symbol cannot be valued yet. */
  gain(
    { symbol, side, volume }: { symbol: string; side: Side; volume: Decimal },
    from: Decimal,
    to: Decimal,
  ): Big | null {
    const spec = this.symbols.get(symbol);
    const tickValue = spec && this.tickValue(spec).tickValue;
    if (!spec || !tickValue || Number(tickValue) <= 0) return null;
    return valuePerLot(favourableMove(side, from, to).times(big(volume)), spec.tickSize, tickValue);
  }

  /** The position at the latest quote, or as the broker last gave it. */
  mark(position: Position): { price: Decimal; profit: Big } {
    const quote = this.#quotes.get(position.symbol);
    // A quote from before the position opened would show a gain or loss that it never had.
    const isLater = quote && quote.at >= position.openAt && !this.#filledSince?.get(quote)?.has(position.id);
    const price = isLater ? closingPrice(position.side, quote) : null;
    const gain = price ? this.gain(position, position.openPrice, price) : null;
    return price && gain
      ? { price, profit: sum([gain, position.costs]) }
      : { price: position.currentPrice, profit: big(position.profit) };
  }

  #madeAt({ at }: Quote): Instant {
    return at + Math.max(0, this.clock.leadMs);
  }
}
