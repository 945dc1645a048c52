import { type Position, tradingSpanFrom } from '@risk-guardian/core/market';
import { type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { TradeCommand, TradeOutcome } from '../../bridge/bridge';
import type { Account } from '../account/account';
import type { Feed } from '../account/feed';

const RESEND_MS = SECOND_MS;
const AFTER_REFUSAL_MS = 250;
/** Quick retries are for requotes; a broker that keeps refusing is asked once a second. */
const QUICK_RETRIES = 8;
/** In case a market opens without a tick, or earlier than its hours say. */
const CLOSED_MARKET_RECHECK_MS = MINUTE_MS;

interface Attempt {
  symbol: string;
  count: number;
  sentAt: Instant;
  dueAt: Instant;
  /** Why the broker last refused. */
  problem: string | null;
  isMarketClosed: boolean;
}

interface Target {
  key: string;
  symbol: string;
  command: TradeCommand;
}

/** What is left after a partial fill is a new target, to be sent at once. */
const keyOf = ({ id, volume }: Position): string => `close ${id} ${volume}`;

/** Sends the guard's own closes and cancels, none waiting for another, until the broker shows them gone. */
export class Closer {
  #attempts = new Map<string, Attempt>();
  #isOldestFirst = false;

  constructor(
    private readonly account: Account,
    private readonly feed: Feed,
    private readonly onReply: () => void,
  ) {}

  attemptAt(position: Position): Attempt | undefined {
    return this.#attempts.get(keyOf(position));
  }

  /** Whether a tick in this symbol, a sign that its market has opened, makes a close due. */
  notesTick(symbol: string, now: Instant): boolean {
    if (this.#attempts.size === 0) return false;
    let isDue = false;
    for (const attempt of this.#attempts.values()) {
      if (!attempt.isMarketClosed || attempt.symbol !== symbol || this.#opensAt(symbol, now) > now) continue;
      attempt.dueAt = attempt.sentAt + RESEND_MS;
      attempt.isMarketClosed = false;
      isDue = true;
    }
    return isDue;
  }

  /** Sends what is due, the largest loser first, and returns when the next is. Closing twice does no harm. */
  sweep(positions: readonly Position[], now: Instant): Instant {
    const { broker, state } = this.account;
    const orders = broker?.orders.filter(({ id }) => state.liquidations.cancelling[id]) ?? [];
    if (positions.length + orders.length + this.#attempts.size === 0) return Infinity;
    const isAnyDue = positions.some((position) => (this.attemptAt(position)?.dueAt ?? now) <= now);
    const targets: Target[] = [
      ...(isAnyDue ? this.#inClosingOrder(positions) : positions).map((position): Target => ({
        key: keyOf(position),
        symbol: position.symbol,
        command: { type: 'close', positionId: position.id, volume: null },
      })),
      ...orders.map(({ id, symbol }): Target => ({
        key: `cancel ${id}`,
        symbol,
        command: { type: 'cancel', orderId: id },
      })),
    ];

    const earlier = this.#attempts;
    this.#attempts = new Map();
    let dueAt = Infinity;
    for (const { key, symbol, command } of targets) {
      const attempt = earlier.get(key) ?? {
        symbol,
        count: 0,
        sentAt: now,
        dueAt: now,
        problem: null,
        isMarketClosed: false,
      };
      this.#attempts.set(key, attempt);
      if (attempt.dueAt <= now) this.#send(command, attempt, now);
      dueAt = Math.min(dueAt, attempt.dueAt);
    }
    return dueAt;
  }

  #inClosingOrder(positions: readonly Position[]): Position[] {
    const rankOf = (position: Position): number =>
      this.#isOldestFirst ? position.openAt : this.account.prices.mark(position).profit.toNumber();
    return positions
      .map((position) => ({ position, rank: rankOf(position) }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ position }) => position);
  }

  #opensAt(symbol: string, now: Instant): Instant {
    const spec = this.account.prices.symbols.get(symbol);
    return (spec && tradingSpanFrom(now, spec)?.from) ?? now;
  }

  #send(command: TradeCommand, attempt: Attempt, now: Instant): void {
    // It may be gone already, with the stream failing to say so.
    if (attempt.count > 0 && attempt.problem === null) this.feed.askForRead();
    Object.assign(attempt, {
      count: attempt.count + 1,
      sentAt: now,
      dueAt: now + RESEND_MS,
      isMarketClosed: false,
    });
    void this.account.link?.send(command).then((outcome) => this.#note(attempt, outcome));
  }

  #note(attempt: Attempt, outcome: TradeOutcome): void {
    if (outcome.status !== 'refused' || outcome.cause === 'gone') {
      attempt.problem = null;
      return;
    }
    const now = this.account.now();
    const { problem, dueAt } = attempt;
    attempt.problem = outcome.message;
    this.#isOldestFirst ||= outcome.cause === 'oldestFirst';
    if (outcome.cause === 'marketClosed') {
      const opensAt = this.#opensAt(attempt.symbol, now);
      attempt.isMarketClosed = true;
      attempt.dueAt =
        opensAt > now
          ? Math.min(opensAt, now + 15 * CLOSED_MARKET_RECHECK_MS)
          : now + CLOSED_MARKET_RECHECK_MS;
    } else if (attempt.count <= QUICK_RETRIES)
      attempt.dueAt = Math.min(attempt.dueAt, now + AFTER_REFUSAL_MS);
    // Retries that waited together are refused together, and a review for each would deepen the jam.
    if (attempt.problem !== problem || attempt.dueAt !== dueAt) this.onReply();
  }
}
