import type { Entitlement, PlanId } from '@risk-guardian/core/wire';

export interface BillingTables {
  subscriptions: {
    source: NonNullable<Entitlement['source']>;
    /** Apple's original transaction id, Google's purchase token, or else the user's id. Unique in its source. */
    reference: string;
    user_id: string;
    plan_id: PlanId | null;
    is_trial: 0 | 1;
    will_renew: 0 | 1;
    /** Whether it entitles, as last decided. */
    is_active: 0 | 1;
    expires_at: number | null;
    /** When to look at it again; null for never. */
    check_at: number | null;
  };
  /** Traders who had an entitlement and have none now. */
  lapses: { user_id: string; at: number };
}
