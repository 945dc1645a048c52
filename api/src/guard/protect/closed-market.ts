import type { Quote } from '@risk-guardian/core/market';
import { type Decimal, type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';

/** The same price again after this long only keeps the feed alive. */
const HEARTBEAT_MS = 10 * SECOND_MS;
/** For this long after its quotes resume, a market is tried every second. */
const OPENING_MS = 10 * SECOND_MS;
/** Some brokers go on quoting a closed market. It is then tried at a tenth of the time that it has been closed. */
const PAUSE = { share: 0.1, shortestMs: 10 * SECOND_MS, longestMs: MINUTE_MS };

/** A market that has refused a request as closed. Its quotes tell when it is worth another. */
export class ClosedMarket {
  #lastQuote: { at: Instant; bid: Decimal | undefined };
  #lastActiveAt: Instant;
  #resumedAt: Instant;

  /** `since` is when it refused or, where its hours say that it is closed, when it should open. */
  constructor(
    private readonly since: Instant,
    bid: Decimal | undefined,
  ) {
    this.#lastQuote = { at: since, bid };
    this.#lastActiveAt = this.#resumedAt = since;
  }

  /** Returns how long after the last request this quote allows the next; Infinity if it shows no trading. */
  takeQuote({ bid }: Quote, now: Instant): number {
    if (now < this.since) return Infinity;
    const isHeartbeat = bid === this.#lastQuote.bid && now - this.#lastQuote.at >= HEARTBEAT_MS;
    this.#lastQuote = { at: now, bid };
    if (isHeartbeat) return Infinity;

    const pauseMs = Math.min(Math.max((now - this.since) * PAUSE.share, PAUSE.shortestMs), PAUSE.longestMs);
    if (now - this.#lastActiveAt >= pauseMs) this.#resumedAt = now;
    this.#lastActiveAt = now;
    return now - this.#resumedAt < OPENING_MS ? SECOND_MS : pauseMs;
  }
}
