import { tz } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '@risk-guardian/core/values';
import type { AppStore, PlanId } from '@risk-guardian/core/wire';
import { addMonths } from 'date-fns/addMonths';
import type { Queries } from '../db/database';
import type { BillingTables } from '../db/tables/billing';
import { LOCAL_TRIAL_DAYS, PLANS } from './plans';
import type { StoreStanding } from './store';

export type Subscription = BillingTables['subscriptions'];

/** How long past its expiry a subscription counts while its store cannot be asked. */
const OUTAGE_GRACE_MS = 3 * DAY_MS;
const SOONEST_RECHECK_MS = 15 * MINUTE_MS;

export async function storeSubscription(queries: Queries, subscription: Subscription): Promise<void> {
  await queries
    .insertInto('subscriptions')
    .values(subscription)
    .onConflict((conflict) => conflict.columns(['source', 'reference']).doUpdateSet(subscription))
    .execute();
}

export function ended(subscription: Subscription): Subscription {
  return { ...subscription, is_active: 0, will_renew: 0, check_at: null };
}

/** Local billing takes no money, so each period follows the last. */
export function localPeriod(userId: string, planId: PlanId, from: Instant, isTrial: boolean): Subscription {
  const expiresAt = isTrial
    ? from + LOCAL_TRIAL_DAYS * DAY_MS
    : addMonths(from, PLANS[planId].months, { in: tz('UTC') }).getTime();
  return {
    source: 'local',
    reference: userId,
    user_id: userId,
    plan_id: planId,
    is_trial: isTrial ? 1 : 0,
    will_renew: 1,
    is_active: 1,
    expires_at: expiresAt,
    check_at: expiresAt,
  };
}

export function operatorGrant(userId: string, until: Instant | null): Subscription {
  return {
    source: 'operator',
    reference: userId,
    user_id: userId,
    plan_id: null,
    is_trial: 0,
    will_renew: 0,
    is_active: 1,
    expires_at: until,
    check_at: until,
  };
}

function nextCheck({ state, expiresAt }: StoreStanding, now: Instant): Instant | null {
  if (state === 'ended') return null;
  if (state === 'waiting') return now + HOUR_MS;
  // Daily as well as at expiry, since a refund can come at any time.
  return expiresAt !== null && expiresAt > now ? Math.min(expiresAt, now + DAY_MS) : now + SOONEST_RECHECK_MS;
}

export function fromStanding(
  store: AppStore,
  userId: string,
  standing: StoreStanding,
  now: Instant,
): Subscription {
  return {
    source: store,
    reference: standing.reference,
    user_id: userId,
    plan_id: standing.planId,
    is_trial: standing.isTrial ? 1 : 0,
    will_renew: standing.willRenew ? 1 : 0,
    is_active: standing.state === 'active' ? 1 : 0,
    expires_at: standing.expiresAt,
    check_at: nextCheck(standing, now),
  };
}

/** Its store gave no answer. That is not the trader's fault, so they keep the benefit of the doubt for a time. */
export function unanswered(subscription: Subscription, now: Instant): Subscription {
  const isDoubtful = now < (subscription.expires_at ?? 0) + OUTAGE_GRACE_MS;
  return isDoubtful
    ? { ...subscription, check_at: now + SOONEST_RECHECK_MS }
    : { ...subscription, is_active: 0, check_at: now + HOUR_MS };
}
