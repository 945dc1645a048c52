import type { Instant } from '@risk-guardian/core/values';
import type { ProviderDeal } from '../translate/provider-types';
import { instantOf } from '../translate/values';

/** Small enough that one page leaves credits for a close in the same second. */
const PAGE_SIZE = 500;

type ReadPage = (from: Instant, offset: number, limit: number) => Promise<ProviderDeal[]>;

/** Reads deals by time. An offset would skip one whenever a new deal pushes the oldest out of the provider's history. */
export class DealPages {
  readonly #deals = new Map<string, ProviderDeal>();
  readonly #readPage: ReadPage;
  #from: Instant;

  constructor(from: Instant, readPage: ReadPage) {
    this.#from = from;
    this.#readPage = readPage;
  }

  all(): ProviderDeal[] {
    return [...this.#deals.values()];
  }

  /** Reads on to the latest deal, and gives the number that were new. */
  async catchUp(): Promise<number> {
    const known = this.#deals.size;
    let page: ProviderDeal[];
    let offset = 0;
    do {
      page = await this.#readPage(this.#from, offset, PAGE_SIZE);
      for (const deal of page) this.#deals.set(`${deal.id} ${deal.entryType}`, deal);
      const latest = Math.max(this.#from, ...page.map(({ time }) => instantOf(time)));
      // A whole page of one instant is the only thing that time cannot get past.
      offset = latest === this.#from ? offset + page.length : 0;
      this.#from = latest;
    } while (page.length === PAGE_SIZE);
    return this.#deals.size - known;
  }
}
