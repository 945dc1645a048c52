import { type Big, type Instant, SECOND_MS, big, greatest } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { ownEquity } from '../account/equity';
import type { Feed } from '../account/feed';
import { STALE_AFTER_MS } from '../account/prices';

const LONGEST_DOUBT_MS = SECOND_MS;

interface Belief {
  /** Null while there is nothing to believe. */
  equity: Big | null;
  recheckAt: Instant;
}

/** Decides which equity to act on, when a reading has fallen to a level that would set something off. */
export class TrustedEquity {
  #doubt: { since: Instant; reads: number; cashMoves: number } | null = null;
  /** How far under our own figure the last reading was, if that was in doubt and above the line. */
  #lastGap: Big | null = null;

  constructor(
    private readonly account: Account,
    private readonly feed: Feed,
  ) {}

  /** `level` is the highest that would set anything off, and `line` the highest that would close. */
  judge(broker: BrokerState, level: number, line: number, now: Instant): Belief {
    const { prices } = this.account;
    const reported = big(broker.equity);
    const believed = { equity: reported, recheckAt: Infinity };
    const own = Number(broker.equity) <= level ? ownEquity(prices, broker) : null;
    const hasZero = prices.hasZeroFor(broker.positions);
    const lastGap = this.#lastGap;
    this.#lastGap = null;
    if (own && hasZero && own.equity.lte(line)) return this.#withoutAPrice(own.equity, now);
    if (!own || own.equity.minus(reported).lte(own.tolerance)) {
      this.#doubt = null;
      return believed;
    }
    if (reported.isZero() || hasZero) return { ...believed, equity: own.equity };

    // A fall that prices and known deals cannot explain may be a payout, also on top of a gap that the broker has confirmed.
    if (reported.gt(line)) this.#lastGap = own.equity.minus(reported);
    else if (lastGap && own.equity.minus(lastGap).gt(line)) this.#doubt = null;
    const { isAnswered, since } = this.#askAfresh(now);
    const endsAt = since + LONGEST_DOUBT_MS;
    return isAnswered || now >= endsAt ? believed : { equity: own.equity, recheckAt: endsAt };
  }

  /** A symbol quoted at zero may have moved in our favour, so a guess from its last price needs the broker's word too. */
  #withoutAPrice(guess: Big, now: Instant): Belief {
    const { isAnswered, since } = this.#askAfresh(now);
    const read = isAnswered ? this.feed.lastRead : null;
    const endsAt = since + STALE_AFTER_MS;
    if (now >= endsAt) return { equity: guess, recheckAt: Infinity };
    if (!read || now - read.askedAt > LONGEST_DOUBT_MS) this.feed.askForRead();
    return {
      equity: read && greatest(guess, big(read.equity)),
      recheckAt: Math.min(endsAt, now + LONGEST_DOUBT_MS),
    };
  }

  #askAfresh(now: Instant): { isAnswered: boolean; since: Instant } {
    const { reads, cashMoves } = this.feed;
    if (this.#doubt?.cashMoves !== cashMoves) {
      this.#doubt = { since: now, reads, cashMoves };
      this.feed.askForRead(true);
    }
    const { since } = this.#doubt;
    return { since, isAnswered: reads > this.#doubt.reads && this.feed.readAt >= since };
  }
}
