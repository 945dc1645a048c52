import type { Position, Quote } from '@risk-guardian/core/market';
import {
  type Action,
  type Close,
  type MoveStop,
  type Notify,
  type Situation,
} from '@risk-guardian/core/policies';
import type { Instant } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { lockOutAtLine } from '../limits/limit-review';
import { followCancellations, startCancelling } from './cancellations';
import { cancelJob, closeJob, stopJob } from './jobs';
import { beginLiquidation, followLiquidations, positionsBeingClosed, widenLiquidations } from './liquidation';
import { RetryQueue } from './retry-queue';
import { stopRequestsLeft } from './stop-situation';

export interface ExecutorHooks {
  /** The stream has not shown what was sent. */
  onUnconfirmed(): void;
  reconcile(): void;
  onClosesSent(afterMs: number): void;
}

/** Does what the policies decide: it sends, retries and writes the receipt. */
export class Executor {
  /** Two, so that no close waits for a stop's turn. Most accounts never need them, so they are made on first use. */
  #queues: { exits: RetryQueue; stops: RetryQueue } | null = null;
  #stopMoves: MoveStop[] = [];

  constructor(
    private readonly account: Account,
    private readonly hooks: ExecutorHooks,
  ) {}

  /** Whether something waits for a closed market, and so for its quotes. */
  get needsQuotes(): boolean {
    return this.#queues !== null && (this.#queues.exits.needsQuotes || this.#queues.stops.needsQuotes);
  }

  /** Closes leave before this returns, and before anything is recorded. `startedMs` is when the reading came. */
  take(action: Action, situation: Situation, startedMs: number): void {
    if (action.type === 'notify') return this.#notify(action, situation.now);
    if (!situation.canClose) return;
    if (action.type === 'moveStop') this.#stopMoves.push(action);
    else if (action.type === 'cancel') startCancelling(this.account, action);
    else this.#close(action, situation, startedMs);
  }

  /** Sends whatever is due, with the stream up or not, and brings the records up to date. Returns when to do so again. */
  follow(situation: Situation): Instant {
    const { account } = this;
    const { now, canClose } = situation;
    const { liquidations } = account.state;
    const running = liquidations.all.length;
    const isIdle = running + Object.keys(liquidations.cancelling).length + this.#stopMoves.length === 0;
    if (isIdle && !this.#queues) return Infinity;
    const queues = this.#openQueues();
    const orders = followCancellations(account, situation);
    const { positions, recheckAt } = followLiquidations(
      account,
      situation,
      queues.exits,
      this.hooks.onUnconfirmed,
    );
    // Stops are not fitted during an auto-close, so its end calls for another look.
    if (liquidations.all.length < running) this.hooks.reconcile();
    const exits = [
      ...this.#closeJobs(this.#closable(positions, situation)),
      ...orders.map((order) => cancelJob(account, order)),
    ];

    const stops = this.#stopMoves.splice(0).flatMap((move) => {
      const position = situation.positions.find(({ id }) => id === move.positionId);
      return position && !positions.includes(position) ? [stopJob(account, position, move)] : [];
    });
    return Math.min(
      recheckAt,
      queues.exits.run(canClose ? exits : [], now),
      queues.stops.run(stops.slice(0, stopRequestsLeft(account)), now),
    );
  }

  takeQuote(quote: Quote, now: Instant): boolean {
    const isExitDue = this.#queues?.exits.takeQuote(quote, now) ?? false;
    return this.#queues?.stops.takeQuote(quote, now) || isExitDue;
  }

  release(now: Instant): void {
    this.#queues?.exits.release(now);
    this.#queues?.stops.release(now);
  }

  #openQueues(): { exits: RetryQueue; stops: RetryQueue } {
    const open = (): RetryQueue =>
      new RetryQueue(this.account, this.hooks.onUnconfirmed, this.hooks.reconcile);
    return (this.#queues ??= { exits: open(), stops: open() });
  }

  /** Where the broker closes oldest first, asking for a position behind one that stays would only use up requests. */
  #closable(closing: readonly Position[], { positions }: Situation): readonly Position[] {
    if (!this.#queues?.exits.isOldestFirst) return closing;
    const staying = positions.filter((position) => !closing.includes(position));
    return closing.filter(
      ({ symbol, openAt }) => !staying.some((older) => older.symbol === symbol && older.openAt < openAt),
    );
  }

  /** The largest loser first, or the oldest where the broker demands it. */
  #closeJobs(positions: readonly Position[]): ReturnType<typeof closeJob>[] {
    const rankOf = ({ openAt, profit }: Position): number =>
      this.#queues?.exits.isOldestFirst ? openAt : Number(profit);
    return positions
      .toSorted((first, second) => rankOf(first) - rankOf(second))
      .map((position) => closeJob(this.account, position));
  }

  #close(close: Close, situation: Situation, startedMs: number): void {
    const { positions } = close;
    if (positions.length === 0) return;
    const { account } = this;
    const underWay = positionsBeingClosed(account, situation);
    const fresh = positions.filter(({ id }) => !underWay.has(id));
    if (fresh.length > 0) {
      this.#openQueues().exits.start(this.#closeJobs(fresh), situation.now);
      const afterMs = account.services.clock.stopwatchMs() - startedMs;
      beginLiquidation(account, close, fresh, situation, afterMs);
      this.hooks.onClosesSent(afterMs);
    } else widenLiquidations(account, close);
    if (close.endsDayAt && situation.equity) lockOutAtLine(account, close.endsDayAt, situation.equity);
  }

  #notify({ kind, title, body, topic, until }: Notify, now: Instant): void {
    const { notices } = this.account.state;
    if (notices.isMuted(topic, now)) return;
    notices.mute(topic, until, now);
    this.account.alert(kind, title, body);
  }
}
