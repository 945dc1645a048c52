import { type Big, type Instant, SECOND_MS, big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { ownEquity } from '../account/equity';
import type { Feed } from '../account/feed';

const LONGEST_DOUBT_MS = SECOND_MS;

/** A fall that prices and known deals cannot explain may be a payout, so it is believed only after a fresh read, or a second. */
export class TrustedEquity {
  #doubt: { since: Instant; reads: number; cashMoves: number } | null = null;

  constructor(
    private readonly account: Account,
    private readonly feed: Feed,
  ) {}

  /** The equity to act on. `line` is the highest that would set anything off. */
  judge(broker: BrokerState, line: number, now: Instant): { equity: Big; recheckAt: Instant } {
    const { prices } = this.account;
    const reported = big(broker.equity);
    const believed = { equity: reported, recheckAt: Infinity };
    const own = Number(broker.equity) <= line ? ownEquity(prices, broker) : null;
    if (!own || own.equity.minus(reported).lte(own.tolerance)) {
      this.#doubt = null;
      return believed;
    }
    if (reported.isZero() || prices.hasZeroFor(broker.positions)) return { ...believed, equity: own.equity };

    const { reads, cashMoves } = this.feed;
    if (this.#doubt?.cashMoves !== cashMoves) {
      this.#doubt = { since: now, reads, cashMoves };
      this.feed.askForRead(true);
    }
    const endsAt = this.#doubt.since + LONGEST_DOUBT_MS;
    const isConfirmed = reads > this.#doubt.reads && this.feed.readAt >= this.#doubt.since;
    return isConfirmed || now >= endsAt ? believed : { equity: own.equity, recheckAt: endsAt };
  }

  /** A spike in a bad reading must not lift a trailing floor for good. */
  forPeak(broker: BrokerState): Big {
    const own = ownEquity(this.account.prices, broker);
    const reported = big(broker.equity);
    return reported.minus(own.equity).lte(own.tolerance) ? reported : own.equity;
  }
}
