import type { BrokerLink } from '../../bridge/bridge';
import type { Prices } from './prices';

/** Providers limit subscriptions, so only the symbols looked at last stay quoted. */
const MOST_VIEWED = 6;

/** Keeps the link quoting the symbols that the trader looks at or has orders in, and their conversion pairs. */
export class Watchlist {
  #viewed: string[] = [];
  #watched = '';
  #quoted: Promise<void> | null = null;

  constructor(private readonly prices: Prices) {}

  view(symbol: string): void {
    this.#viewed = [...this.#viewed.filter((name) => name !== symbol), symbol].slice(-MOST_VIEWED);
  }

  /** For a new link, which knows nothing of what the last one watched. */
  forget(): void {
    this.#watched = '';
  }

  /** Returns something to wait for while first quotes are still to come. */
  update(
    link: BrokerLink,
    held: readonly { symbol: string }[],
    ordered: readonly { symbol: string }[],
  ): Promise<void> | null {
    const wanted = new Set([...this.#viewed, ...ordered.map(({ symbol }) => symbol)]);
    for (const symbol of [...wanted, ...held.map((position) => position.symbol)]) {
      const conversion = this.prices.conversionFor(symbol);
      if (conversion) wanted.add(conversion.name);
    }
    const symbols = [...wanted].sort();
    const watched = symbols.join('\n');
    if (watched === this.#watched) return this.#quoted;
    this.#watched = watched;
    const quoted = Promise.all([this.#quoted, link.watch(symbols)]).then(() => {
      if (this.#quoted === quoted) this.#quoted = null;
    });
    this.#quoted = quoted;
    return quoted;
  }
}
