import { tradingSpanFrom } from '@risk-guardian/core/market';
import { HOUR_MS, type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { TradeOutcome } from '../../bridge/bridge';
import type { Account } from '../account/account';

const RESEND_MS = SECOND_MS;
/** The first retries are for requotes. */
const AFTER_REQUOTE_MS = 250;
const QUICK_RETRIES = 2;
/** Firms allow about 2,000 requests a day. After this, what is still refused takes turns. */
const EAGER_MS = 10 * SECOND_MS;
const TURN_MS = 10 * SECOND_MS;
const TURN_AFTER_AN_HOUR_MS = MINUTE_MS;
/** A tick after this long without one says that a market has opened. */
const SILENCE_MS = 10 * SECOND_MS;
/** In case a market opens earlier than its hours say. */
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
  /** While its market is closed: when that last ticked. */
  closedTickAt: Instant | null;
}

/** Sends jobs at once, none waiting for another, and retries them within the firms' limit on requests. */
export class RetryQueue {
  isOldestFirst = false;
  readonly #attempts = new Map<string, Attempt>();
  #lastSentAt: Instant = -Infinity;

  constructor(
    private readonly account: Account,
    private readonly onUnconfirmed: () => void,
    private readonly onReply: () => void,
  ) {}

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
        closedTickAt: null,
      };
      this.#attempts.set(job.key, attempt);
      this.#send(job, attempt, now);
    }
  }

  /** Makes these the jobs, sends what is due, and returns when the next is. */
  run(jobs: readonly Job[], now: Instant): Instant {
    if (jobs.length + this.#attempts.size === 0) return Infinity;
    const keys = new Set(jobs.map(({ key }) => key));
    const finished = [...this.#attempts.keys()].filter((key) => !keys.has(key));
    for (const key of finished) this.#attempts.delete(key);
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

  /** A tick may show that a closed market has opened. Returns whether that has made something due. */
  takeTick(symbol: string, now: Instant): boolean {
    if (this.#attempts.size === 0) return false;
    let isDue = false;
    for (const attempt of this.#attempts.values()) {
      if (attempt.closedTickAt === null || attempt.symbol !== symbol) continue;
      const wasSilent = now - attempt.closedTickAt >= SILENCE_MS;
      attempt.closedTickAt = now;
      if (wasSilent) attempt.firstAt = now;
      if (now - attempt.firstAt >= EAGER_MS || attempt.isAwaited || this.#opensAt(symbol, now) > now)
        continue;
      attempt.dueAt = Math.max(now, attempt.sentAt + RESEND_MS);
      isDue = true;
    }
    return isDue;
  }

  #turnAt({ firstAt }: Attempt, now: Instant): Instant {
    return this.#lastSentAt + (now - firstAt < HOUR_MS ? TURN_MS : TURN_AFTER_AN_HOUR_MS);
  }

  #opensAt(symbol: string, now: Instant): Instant {
    const spec = this.account.prices.symbols.get(symbol);
    return (spec && tradingSpanFrom(now, spec)?.from) ?? now;
  }

  #send(job: Job, attempt: Attempt, now: Instant): void {
    // It may be done already, with the stream failing to say so.
    if (attempt.count > 0 && attempt.problem === null) this.onUnconfirmed();
    attempt.count += 1;
    attempt.isAwaited = true;
    attempt.sentAt = this.#lastSentAt = now;
    attempt.dueAt = now - attempt.firstAt < EAGER_MS ? now + RESEND_MS : null;
    void job.send()?.then((outcome) => this.#takeReply(attempt, outcome));
  }

  /** Where its hours do not say when it opens, it is tried in turn, and when it ticks. */
  #waitForMarket(attempt: Attempt, now: Instant): void {
    const opensAt = this.#opensAt(attempt.symbol, now);
    attempt.dueAt = opensAt > now ? Math.min(opensAt, now + CLOSED_MARKET_RECHECK_MS) : null;
    if (opensAt > now) attempt.firstAt = opensAt;
  }

  #takeReply(attempt: Attempt, outcome: TradeOutcome): void {
    const now = this.account.now();
    const { problem, dueAt } = attempt;
    attempt.isAwaited = false;
    if (outcome.status !== 'refused' || outcome.cause === 'gone') {
      Object.assign(attempt, { problem: null, closedTickAt: null });
      return;
    }
    attempt.problem = outcome.message;
    attempt.closedTickAt = outcome.cause === 'marketClosed' ? (attempt.closedTickAt ?? now) : null;
    this.isOldestFirst ||= outcome.cause === 'oldestFirst';
    if (outcome.cause === 'marketClosed') this.#waitForMarket(attempt, now);
    else if (attempt.count <= QUICK_RETRIES && dueAt !== null)
      attempt.dueAt = Math.min(dueAt, now + AFTER_REQUOTE_MS);
    // Retries that waited together are refused together, and a pass for each would deepen the jam.
    if (attempt.problem !== problem || attempt.dueAt !== dueAt) this.onReply();
  }
}
