import type { AccountMode, Quote } from '@risk-guardian/core/market';
import { type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import type { AccountReading, BrokerListener, Snapshot, Tick } from '../bridge/bridge';
import type { Cancel } from '../time/clock';
import type { Account } from './account/account';
import { nextResetAt, passReset } from './account/day';
import { Feed } from './account/feed';
import { followPhase, reviewPassing } from './account/passing';
import { PastDays } from './account/past-days';
import { recordOpenGap } from './account/unwatched';
import { Intake } from './intake';
import { missedDaysReader } from './limits/missed-days';
import { checkLinkHealth } from './protect/link-health';
import { meteredLink } from './protect/metered-link';
import { tellOfOutage } from './protect/outage';
import { excuseHistory, reviewTrades } from './conduct/trade-review';
import { quoteSymbol } from './orders/context';
import { settleIntents } from './orders/intents';
import { Protector } from './protect/protector';
import { isOutsideDay } from './protect/tick-levels';

export interface ReconcilerEvents {
  ticked: [quotes: readonly Quote[]];
  changed: [];
  synced: [mode: AccountMode];
  lost: [failure: ConnectionFailure | null];
  reset: [isFlat: boolean];
  closesSent: [afterMs: number];
}

type Announce = <Name extends keyof ReconcilerEvents>(name: Name, ...details: ReconcilerEvents[Name]) => void;

const NO_SYMBOLS: readonly string[] = [];

/** The guard's loop. Whatever happens, be it a reading, a reply or a timer, it reconciles the whole account and sets one timer. */
export class Reconciler implements BrokerListener {
  readonly #intake: Intake;
  readonly #feed: Feed;
  readonly #protector: Protector;
  readonly #pastDays: PastDays;
  #silentSymbols = NO_SYMBOLS;
  #reconcileAt: Instant = Infinity;
  #wakeAt: Instant = Infinity;
  #cancelWake: Cancel | null = null;
  #isReconciling = false;
  #isReconcileDue = false;
  #isStopped = false;

  constructor(
    private readonly account: Account,
    private readonly announce: Announce,
  ) {
    this.#intake = new Intake(account.services.clock, {
      take: (reading) => void this.#attempt(() => this.#take(reading)),
      reconcile: this.reconcile,
    });
    const { reconcileSoon } = this.#intake;
    this.#feed = new Feed(account, reconcileSoon);
    this.#pastDays = new PastDays(account, reconcileSoon);
    this.#protector = new Protector(account, this.#feed, {
      reconcile: reconcileSoon,
      onClosesSent: (afterMs) => announce('closesSent', afterMs),
      onError: (error) => this.#fail(error),
    });
  }

  attach(terminalId: string): void {
    const { account } = this;
    this.#drop();
    account.linkChangedAt = account.now();
    account.link = meteredLink(account, account.services.bridge.connect(terminalId, this), this.reconcile);
    this.reconcile();
  }

  detach(): void {
    this.#drop();
    this.reconcile();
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
    this.#intake.takeAll();
    const wasLive = account.isLive;
    const isFirst = account.state.day.opening === null;
    this.#passReset();
    const onSynced = (): void => {
      if (isFirst) excuseHistory(account);
      else if (!wasLive) this.#attempt(() => tellOfOutage(account));
      this.#protector.resume();
      this.reconcile();
      this.announce('synced', snapshot.mode);
    };
    this.#feed
      .sync(snapshot, missedDaysReader(account), onSynced)
      .catch((error: unknown) => this.#fail(error));
  }

  updated(reading: AccountReading): void {
    this.#intake.add(reading);
    if (Number(reading.equity) - Number(reading.credit) <= this.#protector.wakeBelow) this.reconcile();
    else this.#intake.reconcileSoon();
  }

  /**
   * The hot path: no decimals, no time zones and no database, unless a line is reached. With thousands of accounts its
   * cost is the number of objects that it touches.
   */
  ticked(tick: Tick): void {
    const { account } = this;
    const now = account.now();
    let needsReconcile = isOutsideDay(this.#protector.tickLevels, now) && this.#passReset();
    if (this.#feed.tick(tick, now) && account.broker && this.#protector.takeEquity(account.broker))
      needsReconcile = true;
    for (const quote of tick.quotes) {
      if (this.#protector.takeQuote(quote, now) || this.#silentSymbols.includes(quote.symbol))
        needsReconcile = true;
    }
    if (needsReconcile) this.reconcile();
    this.announce('ticked', tick.quotes);
  }

  lost(failure: ConnectionFailure | null): void {
    this.#intake.takeAll();
    this.#passReset();
    this.#feed.lose();
    this.reconcile();
    this.announce('lost', failure);
  }

  /** A bridge may answer from inside a call of ours, so a pass asked for during another runs after it. */
  readonly reconcile = (): void => {
    const startedMs = this.account.services.clock.stopwatchMs();
    this.#isReconcileDue = true;
    if (this.#isReconciling || this.#isStopped) return;
    this.#isReconciling = true;
    while (this.#isReconcileDue && !this.#isStopped) {
      this.#isReconcileDue = false;
      this.#intake.takeAll();
      this.#reconcileAt = this.#runSteps(startedMs);
      this.#protector.refreshTickLevels();
    }
    this.#isReconciling = false;
    this.#checkHealth();
    this.announce('changed');
  };

  /** Returns when to do so again. */
  #runSteps(startedMs: number): Instant {
    const { account } = this;
    const moments = [this.#attempt(() => void this.#passReset())];
    const now = account.now();
    const { broker, isLive } = account;
    if (broker && account.link) {
      const steps = [
        isLive && (() => followPhase(account, broker, now)),
        isLive && (() => this.#protector.judge(broker, now, startedMs)),
        () => settleIntents(account, broker, this.#feed, now),
        isLive && (() => reviewTrades(account, now)),
        () => this.#protector.enforce(broker, startedMs),
        isLive && (() => this.#pastDays.review(now)),
        isLive && (() => reviewPassing(account, broker)),
        () => this.#feed.readIfDue(now),
        () => void quoteSymbol(account, null),
      ];
      for (const step of steps) if (step) moments.push(this.#attempt(step));
    }
    const lockoutEnds = account.state.lockouts.all.map(({ until }) => until).filter((until) => until > now);
    return Math.min(nextResetAt(account), recordOpenGap(account, now), ...moments, ...lockoutEnds);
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
    this.#wakeUpAt(Math.min(recheckAt, this.#reconcileAt));
  }

  #wake(): void {
    const { state } = this.account;
    const wasUnprotected = state.protection.isUnprotected;
    this.#wakeAt = Infinity;
    // Most wakings only find that prices are still coming.
    if (this.account.now() < this.#reconcileAt) this.#checkHealth();
    if (this.#wakeAt === Infinity || state.protection.isUnprotected !== wasUnprotected)
      this.#intake.reconcileSoon();
  }

  #take(reading: AccountReading): void {
    this.#passReset();
    this.#feed.update(reading);
  }

  #passReset(): boolean {
    const { account } = this;
    if (!passReset(account)) return false;
    const { broker, isLive } = account;
    const isFlat = isLive && broker?.positions.length === 0 && broker.orders.length === 0;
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
    this.#intake.discard();
    account.link?.close();
    account.link = null;
    account.watchlist.forget();
    this.#feed.restart();
  }

  #fail(error: unknown): void {
    const { services, identity } = this.account;
    services.log.error({ err: error, accountId: identity.id }, 'the guard failed to take in a change');
    this.#feed.askForRead();
  }
}
