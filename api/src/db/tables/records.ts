import type { PlanTrigger } from '@risk-guardian/core/coach';

export interface RecordTables {
  /** Not tied to `trades`, whose rows a resync may rewrite. `tags` is JSON. */
  trade_notes: { account_id: string; trade_id: string; note: string; tags: string };
  /** `position` orders one user's plans. */
  plans: {
    id: string;
    user_id: string;
    position: number;
    trigger: PlanTrigger;
    action: string;
    is_active: number;
  };
  /** Removed partners stay for a while, since invitations are counted and a refusal is respected. */
  partners: {
    id: string;
    user_id: string;
    email: string;
    status: 'invited' | 'accepted' | 'declined' | 'removed';
    invited_at: number;
    declined_at: number | null;
    /** The Monday of the week that the next check-in reports on; set on accepting. */
    next_week: string | null;
    last_check_in_at: number | null;
  };
  /** Each mail carries a link of its own, of which only the hash is kept. */
  partner_links: { token_hash: string; partner_id: string };
}
