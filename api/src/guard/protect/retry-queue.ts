import { type Quote, tradingSpanFrom } from '@risk-guardian/core/market';
import { HOUR_MS, type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { TradeOutcome } from '../../bridge/bridge';
import type { Account } from '../account/account';
import { ClosedMarket } from './closed-market';

const RESEND_MS = SECOND_MS;
/** The first retries are for requotes. */
const AFTER_REQUOTE_MS = 250;
const QUICK_RETRIES = 2;
/** Firms allow about 2,000 requests a day. After this, what is still refused takes turns. */
const EAGER_MS = 10 * SECOND_MS;
const TURN_MS = 10 * SECOND_MS;
const TURN_AFTER_AN_HOUR_MS = MINUTE_MS;
/** In case a market opens with no sign of it, or earlier than its hours say. */
const CLOSED_MARKET_RECHECK_MS = 15 * MINUTE_MS;

/** Something that the broker must be got to do. It is sent until it is no longer among the jobs. */
export interface Job {
  key: string;
  symbol: string;
  send(): Promise<TradeOutcome> | undefined;
}

export interface Attempt {
  symbol: string;
  count: number;
  firstAt: Instant;
  sentAt: Instant;
  /** Null while it waits for its turn. */
  dueAt: Instant | null;
  isAwaited: boolean;
  /** Why the broker last refused. */
  problem: string | null;
}

/** Sends jobs at once, none waiting for another, and retries them within the firms' limit on requests. */
export class RetryQueue {
  isOldestFirst = false;
  readonly #attempts = new Map<string, Attempt>();
  /** By symbol. The probe is the one attempt that is retried while the market is closed. */
  readonly #closed = new Map<string, { market: ClosedMarket; probe: Attempt }>();
  #lastSentAt: Instant = -Infinity;

  constructor(
    private readonly account: Account,
    private readonly onUnconfirmed: () => void,
    private readonly onReply: () => void,
  ) {}

  get needsQuotes(): boolean {
    return this.#closed.size > 0;
  }

  attemptFor(key: string): Readonly<Attempt> | undefined {
    return this.#attempts.get(key);
  }

  /** Sends those that have not been tried yet, in the order given. */
  start(jobs: readonly Job[], now: Instant): void {
    for (const job of jobs) {
      if (this.#attempts.has(job.key)) continue;
      const attempt = {
        symbol: job.symbol,
        count: 0,
        firstAt: now,
        sentAt: now,
        dueAt: now,
        isAwaited: false,
        problem: null,
      };
      this.#attempts.set(job.key, attempt);
      this.#send(job, attempt, now);
    }
  }

  /** Makes these the jobs, sends what is due, and returns when the next is. */
  run(jobs: readonly Job[], now: Instant): Instant {
    if (jobs.length + this.#attempts.size === 0) return Infinity;
    const keys = new Set(jobs.map(({ key }) => key));
    const finished = [...this.#attempts].filter(([key]) => !keys.has(key));
    for (const [key, { symbol }] of finished) {
      this.#attempts.delete(key);
      this.#endWaitForMarket(symbol, now);
    }
    if (finished.length > 0) this.release(now);
    this.start(jobs, now);

    const tried = jobs.map((job) => ({ job, attempt: this.#attempts.get(job.key) as Attempt }));
    for (const { job, attempt } of tried)
      if ((attempt.dueAt ?? Infinity) <= now) this.#send(job, attempt, now);
    const [next] = tried
      .filter(({ attempt }) => attempt.dueAt === null)
      .sort((first, second) => first.attempt.sentAt - second.attempt.sentAt);
    if (next && this.#turnAt(next.attempt, now) <= now) this.#send(next.job, next.attempt, now);
    return Math.min(...tried.map(({ attempt }) => attempt.dueAt ?? this.#turnAt(attempt, now)));
  }

  /** Something has gone through, or the link is back, so what waits for its turn goes now. */
  release(now: Instant): void {
    for (const attempt of this.#attempts.values()) if (!attempt.isAwaited) attempt.dueAt ??= now;
  }

  /** A quote may show that a closed market has opened. Returns whether that has brought a retry forward. */
  takeQuote(quote: Quote, now: Instant): boolean {
    const closed = this.#closed.get(quote.symbol);
    if (!closed) return false;
    const { market, probe } = closed;
    const dueAt = Math.max(now, probe.sentAt + market.takeQuote(quote, now));
    if (probe.isAwaited || dueAt >= (probe.dueAt ?? Infinity)) return false;
    probe.dueAt = dueAt;
    return true;
  }

  #turnAt({ firstAt }: Attempt, now: Instant): Instant {
    return this.#lastSentAt + (now - firstAt < HOUR_MS ? TURN_MS : TURN_AFTER_AN_HOUR_MS);
  }

  #send(job: Job, attempt: Attempt, now: Instant): void {
    // It may be done already, with the stream failing to say so.
    if (attempt.count > 0 && attempt.problem === null) this.onUnconfirmed();
    attempt.count += 1;
    attempt.isAwaited = true;
    attempt.sentAt = this.#lastSentAt = now;
    attempt.dueAt = now - attempt.firstAt < EAGER_MS ? now + RESEND_MS : null;
    void job.send()?.then((outcome) => {
      if (this.#attempts.get(job.key) === attempt) this.#takeReply(attempt, outcome);
    });
  }

  /** All of a symbol's jobs go when its hours say that it opens. Until then, and without hours, one of them tests it. */
  #waitForMarket(attempt: Attempt, now: Instant): void {
    const { prices } = this.account;
    const { symbol } = attempt;
    const spec = prices.symbols.get(symbol);
    const opensAt = Math.max(now, (spec && tradingSpanFrom(now, spec)?.from) ?? now);
    const known = this.#closed.get(symbol);
    const probe = known?.probe ?? attempt;
    if (!known || opensAt > now)
      this.#closed.set(symbol, { probe, market: new ClosedMarket(opensAt, prices.latest(symbol)?.bid) });
    const recheckAt = attempt === probe ? now + CLOSED_MARKET_RECHECK_MS : Infinity;
    attempt.dueAt = opensAt > now ? Math.min(opensAt, recheckAt) : recheckAt;
  }

  /** Starts the symbol's jobs afresh, and returns whether they had been waiting for its market. */
  #endWaitForMarket(symbol: string, now: Instant): boolean {
    if (!this.#closed.delete(symbol)) return false;
    for (const attempt of this.#attempts.values())
      if (attempt.symbol === symbol)
        Object.assign(attempt, { firstAt: now, dueAt: Math.max(now, attempt.sentAt + RESEND_MS) });
    return true;
  }

  #takeReply(attempt: Attempt, outcome: TradeOutcome): void {
    const now = this.account.now();
    const { problem, dueAt } = attempt;
    const refusal = outcome.status === 'refused' && outcome.cause !== 'gone' ? outcome : null;
    attempt.isAwaited = false;
    attempt.problem = refusal && refusal.message;
    this.isOldestFirst ||= refusal?.cause === 'oldestFirst';

    let hasOpened = false;
    if (refusal?.cause === 'marketClosed') this.#waitForMarket(attempt, now);
    else {
      hasOpened = this.#endWaitForMarket(attempt.symbol, now);
      if (refusal && attempt.count <= QUICK_RETRIES && attempt.dueAt !== null)
        attempt.dueAt = Math.min(attempt.dueAt, now + AFTER_REQUOTE_MS);
    }
    // A refusal that changes nothing needs no reconciling, and many of them may come at once.
    if (hasOpened || (refusal && (attempt.problem !== problem || attempt.dueAt !== dueAt))) this.onReply();
  }
}
