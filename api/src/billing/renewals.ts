import { type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { Mutex } from 'async-mutex';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { type Cancel, type Clock, withDeadline } from '../time/clock';
import type { Entitlements } from './entitlements';
import type { Stores, StoreStanding } from './store';
import { ended, fromStanding, localPeriod, type Subscription, unanswered } from './subscription';

const CHECKED_TOGETHER = 10;
const STORE_DEADLINE_MS = 15 * SECOND_MS;
const GRANT_POLL_MS = 2 * SECOND_MS;

export interface RenewalServices {
  clock: Clock;
  /** Runs also where `clock` stands still. */
  realClock: Clock;
  db: Database;
  log: Logger;
  stores: Stores;
}

/** Undefined when the store gives no answer in time. */
export async function askStore(
  { realClock, log }: RenewalServices,
  question: Promise<StoreStanding | null> | undefined,
): Promise<StoreStanding | null | undefined> {
  try {
    return question && (await withDeadline(realClock, STORE_DEADLINE_MS, question, undefined));
  } catch (error) {
    // The libraries' errors carry the request, with its tokens, so only the status is logged.
    const { name, status, httpStatusCode, code } = error as Record<string, unknown>;
    log.warn({ name, status: status ?? httpStatusCode, code }, 'A store could not be asked about a purchase');
    return undefined;
  }
}

/** Google refunds a purchase that is not acknowledged in three days. The daily recheck repeats a try that failed. */
export async function acknowledge(services: RenewalServices, standing: StoreStanding): Promise<void> {
  if (standing.state !== 'active') return;
  await askStore(
    services,
    standing.acknowledge?.().then(() => null),
  );
}

/** Looks at each subscription again when it is due, and notices what the operator's commands have stored. */
export class Renewals {
  readonly #services: RenewalServices;
  readonly #entitlements: Entitlements;
  #sweepAt: Instant = Infinity;
  #cancelSweep: Cancel | undefined;
  #cancelPoll: Cancel | undefined;
  readonly #sweeping = new Mutex();
  #isClosed = false;

  constructor(services: RenewalServices, entitlements: Entitlements) {
    this.#services = services;
    this.#entitlements = entitlements;
    entitlements.events.on('changed', (userId) => {
      for (const { check_at: checkAt } of entitlements.subscriptionsOf(userId)) this.#sweepBy(checkAt);
    });
  }

  start(): void {
    void this.#sweep();
    this.#pollLater();
  }

  close(): void {
    this.#isClosed = true;
    this.#cancelSweep?.();
    this.#cancelPoll?.();
  }

  /** Stores what has become of a subscription, unless it was changed in the meantime. */
  async recheck(before: Subscription): Promise<void> {
    const after = await this.#next(before);
    if (this.#isClosed) return;
    await this.#entitlements.settle(before.user_id, (queries) =>
      queries
        .updateTable('subscriptions')
        .set(after)
        .where('source', '=', before.source)
        .where('reference', '=', before.reference)
        .where('user_id', '=', before.user_id)
        .where('check_at', before.check_at === null ? 'is' : '=', before.check_at)
        .execute(),
    );
  }

  async #next(subscription: Subscription): Promise<Subscription> {
    const { clock, stores } = this.#services;
    const { source, user_id: userId, plan_id: planId, expires_at: expiresAt } = subscription;
    if (source === 'operator') return ended(subscription);
    if (source === 'local') return localPeriod(userId, planId ?? 'monthly', expiresAt ?? clock.now(), false);

    const standing = await askStore(this.#services, stores[source]?.recheck(subscription.reference));
    if (standing === undefined) return unanswered(subscription, clock.now());
    if (standing === null) return ended(subscription);
    await acknowledge(this.#services, standing);
    return fromStanding(source, userId, standing, clock.now());
  }

  #sweepBy(at: Instant | null): void {
    if (this.#isClosed || at === null || at >= this.#sweepAt) return;
    const { clock } = this.#services;
    this.#cancelSweep?.();
    this.#sweepAt = at;
    this.#cancelSweep = clock.after(Math.max(0, at - clock.now()), () => {
      this.#sweepAt = Infinity;
      void this.#sweep();
    });
  }

  #sweep(): Promise<void> {
    return this.#sweeping.runExclusive(() => this.#recheckDue());
  }

  async #recheckDue(): Promise<void> {
    const { clock, db, log } = this.#services;
    try {
      while (!this.#isClosed) {
        const soonest = await db.read
          .selectFrom('subscriptions')
          .selectAll()
          .where('check_at', 'is not', null)
          .orderBy('check_at')
          .limit(CHECKED_TOGETHER)
          .execute();
        const due = soonest.filter(({ check_at: checkAt }) => checkAt !== null && checkAt <= clock.now());
        if (due.length === 0) return this.#sweepBy(soonest[0]?.check_at ?? null);
        await Promise.all(due.map((subscription) => this.recheck(subscription)));
      }
    } catch (error) {
      log.error({ err: error }, 'Subscriptions were not rechecked');
      this.#sweepBy(clock.now() + MINUTE_MS);
    }
  }

  #pollLater(): void {
    if (this.#isClosed) return;
    this.#cancelPoll = this.#services.realClock.after(GRANT_POLL_MS, () => {
      this.#noticeGrants()
        .catch((error: unknown) => this.#services.log.error({ err: error }, 'Grants were not read'))
        .finally(() => this.#pollLater());
    });
  }

  async #noticeGrants(): Promise<void> {
    const { read } = this.#services.db;
    const grants = await read
      .selectFrom('subscriptions')
      .select(['user_id', 'is_active', 'expires_at'])
      .where('source', '=', 'operator')
      .execute();
    for (const grant of grants) {
      const known = this.#entitlements
        .subscriptionsOf(grant.user_id)
        .find(({ source }) => source === 'operator');
      const isKnown = known?.is_active === grant.is_active && known.expires_at === grant.expires_at;
      if (!isKnown && !this.#isClosed) await this.#entitlements.settle(grant.user_id);
    }
  }
}
