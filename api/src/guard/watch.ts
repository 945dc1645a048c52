import type { AccountMode, Quote } from '@risk-guardian/core/market';
import { type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import type { AccountReading, BrokerListener, Snapshot, Tick } from '../bridge/bridge';
import type { Cancel } from '../time/clock';
import type { Account } from './account/account';
import { passReset } from './account/day';
import { Feed } from './account/feed';
import { checkLinkHealth } from './account/link-health';
import { reviewPendingOrders } from './conduct/pending-orders';
import { excuseHistory, reviewTrades } from './conduct/trade-review';
import { quoteSymbol } from './orders/context';
import { settleIntents } from './orders/intents';
import { Protector } from './protect/protector';

export interface WatchEvents {
  ticked: [quotes: readonly Quote[]];
  changed: [];
  synced: [mode: AccountMode];
  lost: [failure: ConnectionFailure | null];
  reset: [isFlat: boolean];
  closesSent: [afterMs: number];
}

type Announce = <Name extends keyof WatchEvents>(name: Name, ...details: WatchEvents[Name]) => void;

const NO_SYMBOLS: readonly string[] = [];

/** The guard's loop. Whatever happens, be it a reading, a reply or a timer, it takes stock of the whole account and sets one timer. */
export class Watch implements BrokerListener {
  readonly #feed: Feed;
  readonly #protector: Protector;
  #silentSymbols = NO_SYMBOLS;
  #reviewAt: Instant = Infinity;
  #wakeAt: Instant = Infinity;
  #cancelWake: Cancel | null = null;
  #isReviewing = false;
  #isReviewDue = false;
  #isStopped = false;

  constructor(
    private readonly account: Account,
    private readonly announce: Announce,
  ) {
    this.#feed = new Feed(account, this.review);
    this.#protector = new Protector(account, this.#feed, this.review, (afterMs) =>
      announce('closesSent', afterMs),
    );
  }

  attach(terminalId: string): void {
    const { account } = this;
    this.#drop();
    account.linkChangedAt = account.now();
    account.link = account.services.bridge.connect(terminalId, this);
    this.review();
  }

  detach(): void {
    this.#drop();
    this.review();
  }

  stop(): void {
    this.#isStopped = true;
    this.#cancelWake?.();
    this.#drop();
  }

  historyFrom(): Instant {
    return this.#feed.historyFrom();
  }

  synced(snapshot: Snapshot): void {
    const { account } = this;
    const isFirst = account.state.day === null;
    this.#passReset();
    const onSynced = (): void => {
      if (isFirst) excuseHistory(account);
      this.review();
      this.announce('synced', snapshot.mode);
    };
    this.#feed.sync(snapshot, onSynced).catch((error: unknown) => this.#fail(error));
  }

  updated(reading: AccountReading): void {
    const startedMs = this.account.services.clock.stopwatchMs();
    this.#attempt(() => {
      this.#passReset();
      this.#feed.update(reading);
    });
    this.#reviewSince(startedMs);
  }

  /**
   * The hot path: no decimals, no time zones and no database, unless a line is reached. With thousands of accounts its
   * cost is the number of objects that it touches.
   */
  ticked(tick: Tick): void {
    const { account } = this;
    const { wakeBelow, peak } = this.#protector;
    const now = account.now();
    let needsReview = now >= account.today.resetsAt && this.#passReset();
    if (this.#feed.tick(tick, now) && account.holdings) {
      const equity = Number(account.holdings.equity);
      if (equity <= wakeBelow) needsReview = true;
      else if (equity > peak && this.#protector.notePeak(account.holdings)) needsReview = true;
    }
    for (const { symbol } of tick.quotes) {
      if (this.#protector.closer.notesTick(symbol, now) || this.#silentSymbols.includes(symbol))
        needsReview = true;
    }
    if (needsReview) this.review();
    this.announce('ticked', tick.quotes);
  }

  lost(failure: ConnectionFailure | null): void {
    this.#passReset();
    this.#feed.lose();
    this.review();
    this.announce('lost', failure);
  }

  readonly review = (): void => this.#reviewSince(this.account.services.clock.stopwatchMs());

  /** A bridge may answer from inside a call of ours, so a review asked for during one runs after it. */
  #reviewSince(startedMs: number): void {
    this.#isReviewDue = true;
    if (this.#isReviewing || this.#isStopped) return;
    this.#isReviewing = true;
    while (this.#isReviewDue && !this.#isStopped) {
      this.#isReviewDue = false;
      this.#reviewAt = this.#takeStock(startedMs);
    }
    this.#isReviewing = false;
    this.#checkHealth();
    this.announce('changed');
  }

  /** Returns when to do so again. */
  #takeStock(startedMs: number): Instant {
    const { account } = this;
    const moments = [this.#attempt(() => void this.#passReset())];
    const now = account.now();
    const { holdings, isLive } = account;
    if (holdings && account.link) {
      const steps = [
        isLive && (() => this.#protector.judge(holdings, now, startedMs)),
        () => settleIntents(account, holdings, this.#feed, now),
        isLive && (() => reviewTrades(account, now)),
        () => reviewPendingOrders(account, holdings, now),
        () => this.#protector.sweep(holdings, now),
        () => this.#feed.readIfDue(now),
        () => void quoteSymbol(account, null),
      ];
      for (const step of steps) if (step) moments.push(this.#attempt(step));
    }
    const lockoutEnds = account.state.lockouts.map(({ until }) => until).filter((until) => until > now);
    return Math.min(account.today.resetsAt, ...moments, ...lockoutEnds);
  }

  /** A step returns when it wants to run again. One that throws must keep no other, least of all a close, from running. */
  #attempt(step: () => Instant | void): Instant {
    try {
      return step() ?? Infinity;
    } catch (error) {
      this.#fail(error);
      return this.account.now() + SECOND_MS;
    }
  }

  #checkHealth(): void {
    const { silentSymbols, recheckAt } = checkLinkHealth(this.account, this.account.now());
    this.#silentSymbols = silentSymbols.length > 0 ? silentSymbols : NO_SYMBOLS;
    this.#wakeUpAt(Math.min(recheckAt, this.#reviewAt));
  }

  #wake(): void {
    const { state } = this.account;
    const wasUnprotected = state.isUnprotected;
    this.#wakeAt = Infinity;
    // Most wakings only find that prices are still coming.
    if (this.account.now() < this.#reviewAt) this.#checkHealth();
    if (this.#wakeAt === Infinity || state.isUnprotected !== wasUnprotected) this.review();
  }

  #passReset(): boolean {
    const { account } = this;
    if (!passReset(account)) return false;
    const { holdings, isLive } = account;
    const isFlat = isLive && holdings?.positions.length === 0 && holdings.orders.length === 0;
    // Listeners may detach the guard, which must not happen halfway through a reading.
    queueMicrotask(() => this.announce('reset', isFlat));
    return true;
  }

  #wakeUpAt(at: Instant): void {
    // A timer that comes early only wakes once more, which is cheaper than moving it each time.
    if (this.#isStopped || at >= this.#wakeAt) return;
    this.#cancelWake?.();
    this.#wakeAt = at;
    this.#cancelWake = this.account.services.clock.after(Math.max(1, at - this.account.now()), () =>
      this.#wake(),
    );
  }

  #drop(): void {
    const { account } = this;
    account.link?.close();
    account.link = null;
    account.subscriptions.forget();
    this.#feed.restart();
  }

  #fail(error: unknown): void {
    const { services, identity } = this.account;
    services.log.error({ err: error, accountId: identity.id }, 'the guard failed to take in a change');
    this.#feed.askForRead();
  }
}
