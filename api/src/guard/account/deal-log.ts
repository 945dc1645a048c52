import { type Deal, dealNet, isPnl, isTransfer } from '@risk-guardian/core/market';
import { type Big, type Instant, ZERO, countWhile } from '@risk-guardian/core/values';
import { SortedList } from './sorted-list';

/** Deals of one instant may arrive in any order; the broker's rising deal numbers tell the true one. */
export function byDealNumber(first: string, second: string): number {
  const difference = Number.parseInt(first, 10) - Number.parseInt(second, 10);
  // On MT4 a ticket's two deals share its number, and are told apart as "in" and "out".
  return (difference === 0 ? Number(first > second) - Number(first < second) : difference) || 0;
}

export function byBooking(first: Deal, second: Deal): number {
  return first.at - second.at || byDealNumber(first.id, second.id);
}

/** Deals in the order they were booked, with a running total of their P&L. */
export class DealLog {
  readonly #byId = new Map<string, Deal>();
  readonly #deals = new SortedList(byBooking);
  /** The P&L of the first so many deals. It is cut back when a deal comes late, and filled when asked. */
  readonly #runningPnl: Big[] = [ZERO];
  #transfers: readonly Deal[] = [];

  /** Deposits, payouts and adjustments. */
  get transfers(): readonly Deal[] {
    return this.#transfers;
  }

  get latest(): Deal | undefined {
    return this.#deals.items.at(-1);
  }

  get(id: string): Deal | undefined {
    return this.#byId.get(id);
  }

  between(from: Instant, until: Instant): Deal[] {
    return this.#deals.items.slice(this.#countBefore(from), this.#countBefore(until));
  }

  firstFrom(from: Instant): Deal | undefined {
    return this.#deals.items[this.#countBefore(from)];
  }

  *newestFirstBefore(deal: Deal): Iterable<Deal> {
    for (let index = this.#deals.indexOf(deal) - 1; index >= 0; index -= 1)
      yield this.#deals.items[index] as Deal;
  }

  pnlBetween(from: Instant, until: Instant): Big {
    return this.#pnlOfFirst(this.#countBefore(until)).minus(this.#pnlOfFirst(this.#countBefore(from)));
  }

  /** Adds a deal, or replaces the one with its id. */
  put(deal: Deal): void {
    const known = this.#byId.get(deal.id);
    const changedFrom = Math.min(known ? this.#deals.remove(known) : Infinity, this.#deals.add(deal));
    this.#runningPnl.splice(changedFrom + 1);
    this.#byId.set(deal.id, deal);
    if (isTransfer(deal) || (known && isTransfer(known)))
      this.#transfers = this.#deals.items.filter(isTransfer);
  }

  keep(isKept: (deal: Deal) => boolean): void {
    for (const deal of this.#deals.items) if (!isKept(deal)) this.#byId.delete(deal.id);
    this.#deals.keep(({ id }) => this.#byId.has(id));
    this.#transfers = this.#transfers.filter(({ id }) => this.#byId.has(id));
    this.#runningPnl.splice(1);
  }

  #countBefore(at: Instant): number {
    return countWhile(this.#deals.items, (deal) => deal.at < at);
  }

  #pnlOfFirst(count: number): Big {
    const running = this.#runningPnl;
    for (const deal of this.#deals.items.slice(running.length - 1, count)) {
      const [total = ZERO, net] = [running.at(-1), isPnl(deal) ? dealNet(deal) : ZERO];
      running.push(net.isZero() ? total : total.plus(net));
    }
    return running[count] ?? ZERO;
  }
}
