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
import { type PriceTriggers, isTriggered, priceTriggersOf } from './price-triggers';
import { AccountSituation } from './situation';
import { trackStops } from './stop-tracker';
import { TrustedEquity } from './trusted-equity';

export interface ProtectorHooks {
  reconcile(): void;
  onClosesSent(afterMs: number): void;
  onError(error: unknown): void;
}

/** Asks the policies, has the executor act, and keeps the plain numbers that tell a tick whether to ask again. */
export class Protector {
  /** A tick needs a closer look when its equity is at or under `wakeBelow`, or over `wakeAbove`. */
  wakeBelow = -Infinity;
  wakeAbove = Infinity;
  #recoveryLevel = Infinity;
  #priceTriggers: PriceTriggers | null = null;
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
  }

  /** Whether this quote needs a closer look. It is on the tick's path. */
  takeQuote(quote: Quote, now: Instant): boolean {
    const isDue = this.#executorNeedsQuotes && this.#executor.takeQuote(quote, now);
    return isDue || (this.#priceTriggers !== null && isTriggered(this.#priceTriggers, quote));
  }

  /** Takes a tick's equity over `wakeAbove`, and returns whether that needs a closer look. */
  takeRise(broker: BrokerState): boolean {
    const { account } = this;
    const isTrailed = noteEquityPeak(account, broker);
    this.wakeAbove = Math.min(account.state.peaks.equityToBeat, this.#recoveryLevel);
    return isTrailed || Number(broker.equity) > this.#recoveryLevel;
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
    this.wakeAbove = Math.min(account.state.peaks.equityToBeat, this.#recoveryLevel);
    if (hasMoneyCap(account.rules)) reviewCaps(account, worstLosses(situation));
    return Math.min(recheckAt, askAt, trackAt);
  }

  /** Asks the other policies, and sends whatever is due, with the stream up or not. Returns when to look again. */
  enforce(broker: BrokerState, startedMs: number): Instant {
    const { account } = this;
    const situation = new AccountSituation(account, broker, account.isLive ? this.#equity : null);
    const askAt = this.#ask(RULE_POLICIES, situation, startedMs);
    this.#priceTriggers = priceTriggersOf(this.#askedAtPrices.splice(0));
    const followAt = this.#executor.follow(situation);
    this.#executorNeedsQuotes = this.#executor.needsQuotes;
    return Math.min(askAt, followAt);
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
