import { type Deal, dealNet } from '../market';
import { type Big, type Instant, ZERO, greatest } from '../values';
import { type ResetClock, tradingDayAt } from './trading-day';

/** Credit moves equity alone. */
export function balanceChange(deals: readonly Deal[]): Big {
  return deals.reduce((total, deal) => (deal.kind === 'credit' ? total : total.plus(dealNet(deal))), ZERO);
}

export function netOfKind(kind: Deal['kind'], deals: readonly Deal[]): Big {
  return deals.reduce((total, deal) => (deal.kind === kind ? total.plus(dealNet(deal)) : total), ZERO);
}

export function dealsSince(from: Instant, deals: readonly Deal[]): Deal[] {
  return deals.filter(({ at }) => at >= from);
}

/** Follows the balance through history, which may be fed in slices, and notes its highest points. */
export class BalanceWalk {
  highest: Big;
  /** The highest at any reset passed so far; null before the first. */
  highestAtReset: Big | null = null;
  #balance: Big;
  #resetsAt: Instant | null = null;
  readonly #clock: ResetClock | null;

  /** Without a clock, resets are not looked for, which is much quicker. */
  constructor(openingBalance: Big, clock: ResetClock | null) {
    this.#balance = openingBalance;
    this.highest = openingBalance;
    this.#clock = clock;
  }

  pass(deals: readonly Deal[]): void {
    for (const deal of deals) {
      this.reach(deal.at);
      if (deal.kind !== 'credit') this.#balance = this.#balance.plus(dealNet(deal));
      this.highest = greatest(this.highest, this.#balance);
    }
  }

  reach(at: Instant): void {
    if (!this.#clock || (this.#resetsAt !== null && at < this.#resetsAt)) return;
    if (this.#resetsAt !== null)
      this.highestAtReset = greatest(this.highestAtReset ?? this.#balance, this.#balance);
    this.#resetsAt = tradingDayAt(at, this.#clock).resetsAt;
  }
}
