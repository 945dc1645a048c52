import { hasMoneyCap } from '@risk-guardian/core/caps';
import { firstLine } from '@risk-guardian/core/limits';
import type { Quote } from '@risk-guardian/core/market';
import {
  LINE_POLICIES,
  type Policy,
  type PriceTrigger,
  RULE_POLICIES,
  type Situation,
  atNextTick,
  sparingBlackouts,
  worstLosses,
} from '@risk-guardian/core/policies';
import { type Big, type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { noteEquityPeak } from '../account/equity-peak';
import type { Feed } from '../account/feed';
import { reviewCaps } from '../limits/cap-review';
import { recoveryLevel, reviewLimits, watchedLevels } from '../limits/limit-review';
import { Executor } from './executor';
import { AccountSituation } from './situation';
import { trackStops } from './stop-tracker';
import {
  type TickLevels,
  hasFallenTo,
  hasRisenPast,
  reachesPrice,
  tickLevelsOf,
  withEquityAbove,
} from './tick-levels';
import { TrustedEquity } from './trusted-equity';

export interface ProtectorHooks {
  reconcile(): void;
  onClosesSent(afterMs: number): void;
  onError(error: unknown): void;
}

/** Asks the policies, has the executor act, and keeps the plain numbers that tell a tick whether to ask again. */
export class Protector {
  /** A reading needs a closer look when its equity is at or under this. */
  wakeBelow = -Infinity;
  tickLevels: TickLevels;
  #recoveryLevel = Infinity;
  /** A copy of the executor's, so that most ticks touch no object but this one. */
  #executorNeedsQuotes = false;
  #askedAtPrices: PriceTrigger[] = [];
  #equity: Big | null = null;
  readonly #executor: Executor;
  readonly #trusted: TrustedEquity;

  constructor(
    private readonly account: Account,
    feed: Feed,
    private readonly hooks: ProtectorHooks,
  ) {
    this.#executor = new Executor(account, {
      onUnconfirmed: () => feed.askForRead(),
      reconcile: hooks.reconcile,
      onClosesSent: hooks.onClosesSent,
    });
    this.#trusted = new TrustedEquity(account, feed);
    this.tickLevels = tickLevelsOf(account.today, -Infinity, Infinity, []);
  }

  /** Whether this quote needs a closer look. It is on the tick's path. */
  takeQuote(quote: Quote, now: Instant): boolean {
    const isDue = this.#executorNeedsQuotes && this.#executor.takeQuote(quote, now);
    return isDue || reachesPrice(this.tickLevels, quote);
  }

  /** Whether the equity that a tick has given needs a closer look. */
  takeEquity(broker: BrokerState): boolean {
    const equity = Number(broker.equity);
    if (hasFallenTo(this.tickLevels, equity)) return true;
    if (!hasRisenPast(this.tickLevels, equity)) return false;
    const isTrailed = noteEquityPeak(this.account, broker);
    this.tickLevels = withEquityAbove(this.tickLevels, this.#wakeAbove);
    return isTrailed || equity > this.#recoveryLevel;
  }

  /** Call it once the policies have been asked. */
  refreshTickLevels(): void {
    const triggers = this.#askedAtPrices;
    this.#askedAtPrices = [];
    this.tickLevels = tickLevelsOf(this.account.today, this.wakeBelow, this.#wakeAbove, triggers);
  }

  /** After a sync, nothing need wait for its turn. */
  resume(): void {
    this.#executor.release(this.account.now());
  }

  /** Compares a live reading with every line and acts, closes first. `startedMs` is when it came. Returns when to look again. */
  judge(broker: BrokerState, now: Instant, startedMs: number): Instant {
    const { account } = this;
    noteEquityPeak(account, broker);
    const levels = watchedLevels(account);
    const line = Number(firstLine(account.limits)?.line ?? -Infinity);
    const { equity, recheckAt } = this.#trusted.judge(broker, Math.max(this.wakeBelow, ...levels), line, now);
    const situation = new AccountSituation(account, broker, account.baseline && equity);
    this.#equity = situation.equity;
    // While equity is in doubt, every tick is looked at.
    const present = situation.equity?.toNumber();
    this.wakeBelow =
      present === undefined ? Infinity : Math.max(...levels.filter((level) => level < present));
    this.#askedAtPrices = broker.positions
      .filter(({ symbol }) => !account.prices.latest(symbol))
      .map(atNextTick);

    const askAt = this.#ask(LINE_POLICIES, situation, startedMs);
    if (!situation.equity) return recheckAt;
    const trackAt = this.#attempt(() => trackStops(account, situation));
    reviewLimits(account, broker, situation.equity);
    this.#recoveryLevel = recoveryLevel(account);
    if (hasMoneyCap(account.rules)) reviewCaps(account, worstLosses(situation));
    return Math.min(recheckAt, askAt, trackAt);
  }

  /** Asks the other policies, and sends whatever is due, with the stream up or not. Returns when to look again. */
  enforce(broker: BrokerState, startedMs: number): Instant {
    const { account } = this;
    const situation = new AccountSituation(account, broker, account.isLive ? this.#equity : null);
    const askAt = this.#ask(RULE_POLICIES, situation, startedMs);
    const followAt = this.#executor.follow(situation);
    this.#executorNeedsQuotes = this.#executor.needsQuotes;
    return Math.min(askAt, followAt);
  }

  get #wakeAbove(): number {
    return Math.min(this.account.state.peaks.equityToBeat, this.#recoveryLevel);
  }

  #ask(policies: readonly Policy[], situation: Situation, startedMs: number): Instant {
    const moments = policies.map((policy) =>
      this.#attempt(() => {
        const {
          actions = [],
          askAt = Infinity,
          askAtEquity = -Infinity,
          askAtPrices = [],
        } = policy(situation);
        for (const action of actions)
          this.#executor.take(sparingBlackouts(situation, action), situation, startedMs);
        this.wakeBelow = Math.max(this.wakeBelow, askAtEquity);
        this.#askedAtPrices.push(...askAtPrices);
        return askAt;
      }),
    );
    return Math.min(...moments);
  }

  /** One policy's fault must keep no other from closing. */
  #attempt(step: () => Instant): Instant {
    try {
      return step();
    } catch (error) {
      this.hooks.onError(error);
      return this.account.now() + SECOND_MS;
    }
  }
}
