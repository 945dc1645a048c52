import { EventEmitter } from 'node:events';
import { DAY_MS, type Instant } from '@risk-guardian/core/values';
import type { Entitlement } from '@risk-guardian/core/wire';
import type { Database, Queries } from '../db/database';
import type { Clock } from '../time/clock';
import type { Subscription } from './subscription';

const PROTECTED_DAYS_AFTER_LAPSE = 7;

interface LapseAlert {
  userId: string;
  accountId: null;
  kind: 'entitlementLapsed';
  title: string;
  body: string;
  at: Instant;
  isUrgent: boolean;
}

export interface EntitlementServices {
  clock: Clock;
  db: Database;
  outbox: { addAlert(queries: Queries, alert: LapseAlert): Promise<void>; wake(): void };
}

interface Membership {
  subscriptions: Subscription[];
  lapsedAt: Instant | null;
}

function isActive({ subscriptions }: Membership): boolean {
  return subscriptions.some((subscription) => subscription.is_active === 1);
}

function isOnHold({ is_active: active, check_at: checkAt }: Subscription): boolean {
  return active === 0 && checkAt !== null;
}

/** An active one first, then one on hold, then the one that ends last. */
function byPrecedence(first: Subscription, second: Subscription): number {
  const end = ({ expires_at: expiresAt }: Subscription): number => expiresAt ?? Number.MAX_SAFE_INTEGER;
  return (
    second.is_active - first.is_active ||
    Number(isOnHold(second)) - Number(isOnHold(first)) ||
    end(second) - end(first)
  );
}

/** Who is entitled, answered from memory. Every change passes through here, so that no lapse goes untold. */
export class Entitlements {
  readonly events = new EventEmitter<{ changed: [userId: string] }>();
  readonly #services: EntitlementServices;
  readonly #memberships = new Map<string, Membership>();

  constructor(services: EntitlementServices) {
    this.#services = services;
  }

  async load(): Promise<void> {
    const { read } = this.#services.db;
    const lapses = await read.selectFrom('lapses').selectAll().execute();
    const lapseTimes = new Map(lapses.map(({ user_id: userId, at }) => [userId, at]));
    for (const subscription of await read.selectFrom('subscriptions').selectAll().execute()) {
      const userId = subscription.user_id;
      const subscriptions = [...this.subscriptionsOf(userId), subscription];
      this.#memberships.set(userId, { subscriptions, lapsedAt: lapseTimes.get(userId) ?? null });
    }
    // The operator may have granted or revoked while no server ran.
    const unsettled = [...this.#memberships].filter(
      ([, membership]) => isActive(membership) !== (membership.lapsedAt === null),
    );
    await Promise.all(unsettled.map(([userId]) => this.settle(userId)));
  }

  isEntitled(userId: string): boolean {
    const membership = this.#memberships.get(userId);
    return membership !== undefined && isActive(membership);
  }

  protectionEndsBy(userId: string): Instant | null {
    const lapsedAt = this.#memberships.get(userId)?.lapsedAt ?? null;
    return lapsedAt === null ? null : lapsedAt + PROTECTED_DAYS_AFTER_LAPSE * DAY_MS;
  }

  subscriptionsOf(userId: string): readonly Subscription[] {
    return this.#memberships.get(userId)?.subscriptions ?? [];
  }

  describe(userId: string): Entitlement {
    const [shown] = this.subscriptionsOf(userId).toSorted(byPrecedence);
    return {
      active: this.isEntitled(userId),
      source: shown?.source ?? null,
      planId: shown?.plan_id ?? null,
      isTrial: shown?.is_trial === 1,
      expiresAt: shown?.expires_at ?? null,
      willRenew: shown?.will_renew === 1,
      isOnHold: shown !== undefined && isOnHold(shown),
      protectionEndsBy: this.protectionEndsBy(userId),
    };
  }

  /** Runs `change` on a user's stored subscriptions, and in the same commit begins or ends their lapse. */
  async settle(userId: string, change?: (queries: Queries) => Promise<unknown>): Promise<void> {
    const { db, outbox } = this.#services;
    const membership = await db.write(async (queries) => {
      await change?.(queries);
      return this.#reconcile(queries, userId);
    });
    this.#memberships.set(userId, membership);
    if (membership.lapsedAt !== null) outbox.wake();
    this.events.emit('changed', userId);
  }

  /** For a user who has been deleted. */
  forget(userId: string): void {
    this.#memberships.delete(userId);
  }

  async #reconcile(queries: Queries, userId: string): Promise<Membership> {
    const subscriptions = await queries
      .selectFrom('subscriptions')
      .selectAll()
      .where('user_id', '=', userId)
      .execute();
    const lapse = await queries
      .selectFrom('lapses')
      .select('at')
      .where('user_id', '=', userId)
      .executeTakeFirst();
    const membership = { subscriptions, lapsedAt: lapse?.at ?? null };
    if (isActive(membership)) {
      if (lapse) await queries.deleteFrom('lapses').where('user_id', '=', userId).execute();
      return { subscriptions, lapsedAt: null };
    }
    if (lapse || subscriptions.length === 0) return membership;

    const at = this.#services.clock.now();
    const remedy = subscriptions.some(isOnHold) ? 'Fix the payment or resume it in the store' : 'Renew';
    await queries.insertInto('lapses').values({ user_id: userId, at }).execute();
    await this.#services.outbox.addAlert(queries, {
      userId,
      accountId: null,
      kind: 'entitlementLapsed',
      title: 'Your subscription has lapsed',
      body: `The guard leaves each account at its first daily reset with nothing open, and in ${PROTECTED_DAYS_AFTER_LAPSE} days at the latest. ${remedy} to keep the guard.`,
      at,
      isUrgent: true,
    });
    return { subscriptions, lapsedAt: at };
  }
}
