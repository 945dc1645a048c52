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
  /** A user has one at most. */
  partners: {
    id: string;
    user_id: string;
    email: string;
    status: 'invited' | 'accepted' | 'declined' | 'undeliverable';
    invited_at: number;
    /** The Monday of the week that the next check-in reports on; set on accepting. */
    next_week: string | null;
    last_check_in_at: number | null;
  };
  /** Recent invitations and refusals. They outlive the user, so they hold hashes in place of addresses. */
  invitation_log: { sender_hash: string; recipient_hash: string; kind: 'invited' | 'declined'; at: number };
  /** Each mail carries a link of its own, of which only the hash is kept. */
  partner_links: { token_hash: string; partner_id: string };
}
