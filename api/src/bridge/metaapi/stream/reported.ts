import { isDeepStrictEqual } from 'node:util';
import type { Deal } from '@risk-guardian/core/market';
import { HOUR_MS, type Instant } from '@risk-guardian/core/values';

const REMEMBERED_IDS = 500;

/** The latest ids of positions or orders that are gone for good. */
export class GoneIds {
  readonly #ids = new Set<string>();

  has(id: string): boolean {
    return this.#ids.has(id);
  }

  add(id: string): void {
    this.#ids.add(id);
    if (this.#ids.size > REMEMBERED_IDS) this.#ids.delete(this.#ids.values().next().value ?? id);
  }

  /** Moves them here. */
  take(ids: Set<string>): void {
    for (const id of ids) this.add(id);
    ids.clear();
  }

  removeFrom(ids: Set<string>): void {
    for (const id of ids) if (this.#ids.has(id)) ids.delete(id);
  }
}

/** The deals reported in the hour up to the latest one: no replica lags further than that. */
export class RecentDeals {
  readonly #deals = new Map<string, Deal>();
  #latestAt: Instant = -Infinity;

  /** Deals before this may have been reported and forgotten. */
  get horizon(): Instant {
    return this.#latestAt - HOUR_MS;
  }

  all(): Iterable<Deal> {
    return this.#deals.values();
  }

  /** A terminal tells deals in order, so one that has such a deal has everything reported so far, and more. */
  isAhead(deal: Deal): boolean {
    return deal.at >= this.#latestAt && !this.#deals.has(deal.id);
  }

  /** Also true of a deal that the broker has amended. */
  isNews(deal: Deal): boolean {
    return !isDeepStrictEqual(this.#deals.get(deal.id), deal);
  }

  add(oldestFirst: readonly Deal[]): void {
    this.#latestAt = Math.max(this.#latestAt, oldestFirst.at(-1)?.at ?? -Infinity);
    const { horizon } = this;
    for (const deal of oldestFirst) if (deal.at >= horizon) this.#deals.set(deal.id, deal);
    for (const { id, at } of this.#deals.values()) if (at < horizon) this.#deals.delete(id);
  }
}
