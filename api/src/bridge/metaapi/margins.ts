import type { SymbolSpec } from '@risk-guardian/core/market';
import { type Decimal, MINUTE_MS, SECOND_MS, big } from '@risk-guardian/core/values';
import type { Clock } from '../../time/clock';
import type { TerminalApi } from './rest/terminal-api';
import type { ProviderPrice } from './translate/provider-types';
import { decimalOf } from './translate/values';

const LIFE_MS = 30 * MINUTE_MS;
const RETRY_MS = 30 * SECOND_MS;
const CENTS = 2;
const ROUND_UP = 0;

interface Market {
  symbols: ReadonlyMap<string, SymbolSpec>;
  priceOf(symbol: string): ProviderPrice | undefined;
}

interface Known {
  perLot: Decimal;
  /** What a lot was worth when the broker was asked. */
  worth: number;
}

/** In no particular unit: only its changes count. */
function worthOf({ ask, lossTickValue, profitTickValue }: ProviderPrice): number {
  return ask * (lossTickValue || profitTickValue || 1);
}

/** One account's margin per lot, asked of its broker and kept. Leverage differs between accounts, so none is shared. */
export class Margins {
  readonly #api: Pick<TerminalApi, 'margin'>;
  readonly #clock: Clock;
  readonly #learnt: (symbol: string) => void;
  readonly #known = new Map<string, Known>();
  readonly #wanted = new Set<string>();
  /** By the stopwatch; Infinity while it is being asked for. */
  readonly #dueAtMs = new Map<string, number>();

  constructor(api: Pick<TerminalApi, 'margin'>, clock: Clock, learnt: (symbol: string) => void) {
    this.#api = api;
    this.#clock = clock;
    this.#learnt = learnt;
  }

  /** Margin follows what a lot is worth. It is raised with that, and lowered only on the broker's word. */
  perLot(price: ProviderPrice): Decimal | undefined {
    const known = this.#known.get(price.symbol);
    if (!known) return undefined;
    const rise = worthOf(price) / known.worth;
    return rise > 1 ? String(Math.ceil(Number(known.perLot) * rise * 100) / 100) : known.perLot;
  }

  /** Does nothing while the last answer is fresh. */
  want(symbol: string): void {
    if (this.#clock.stopwatchMs() >= (this.#dueAtMs.get(symbol) ?? -Infinity)) this.#wanted.add(symbol);
  }

  /** Whether there is no figure to go by yet, and one is to come. */
  isAwaited(symbol: string): boolean {
    return !this.#known.has(symbol) && (this.#wanted.has(symbol) || this.#dueAtMs.get(symbol) === Infinity);
  }

  /** Those that have no price yet stay wanted. */
  askForWanted(market: Market): void {
    for (const name of this.#wanted) {
      const [symbol, price] = [market.symbols.get(name), market.priceOf(name)];
      if (!symbol || !price) continue;
      this.#wanted.delete(name);
      void this.#ask(symbol, price);
    }
  }

  /** For when the broker may have changed its leverage. */
  expire(symbol: string): void {
    if (this.#dueAtMs.get(symbol) !== Infinity) this.#dueAtMs.delete(symbol);
  }

  async #ask({ name, minVolume, maxVolume }: SymbolSpec, price: ProviderPrice): Promise<void> {
    this.#dueAtMs.set(name, Infinity);
    const volume = Math.min(Math.max(1, Number(minVolume)), Number(maxVolume));
    let lifeMs = LIFE_MS;
    try {
      const [buy = 0, sell = 0] = await Promise.all([
        this.#api.margin(name, 'buy', volume, price.ask),
        this.#api.margin(name, 'sell', volume, price.bid),
      ]);
      const perLot = big(decimalOf(Math.max(buy, sell)))
        .div(volume)
        .decimalPlaces(CENTS, ROUND_UP);
      if (perLot.gt(0)) this.#known.set(name, { perLot: perLot.toFixed(), worth: worthOf(price) });
      else this.#known.delete(name);
    } catch {
      lifeMs = RETRY_MS;
    }
    this.#dueAtMs.set(name, this.#clock.stopwatchMs() + lifeMs);
    this.#learnt(name);
  }
}
