import type { NotificationKind } from '@risk-guardian/core/wire';
import type { Generated } from 'kysely';

export interface UserTables {
  /** Only verified addresses, in lower case. */
  users: {
    id: string;
    email: string;
    password_hash: string;
    reset_timezone: string;
    notify_by_push: Generated<number>;
    notify_by_email: Generated<number>;
    created_at: number;
  };
  /** `id` is the hash of the token. */
  sessions: { id: string; user_id: string; expires_at: number };
  /** A request waiting for its mailed code. `password_hash` is that of the password that asked for it. */
  auth_attempts: {
    id: string;
    email: string;
    purpose: 'signUp' | 'signIn' | 'reset';
    code_hash: string;
    password_hash: string;
    reset_timezone: string | null;
    code_length: number;
    /** Wrong codes sent with the attempt's id, and without it. */
    tries: number;
    unnamed_tries: number;
    started_at: number;
    expires_at: number;
  };
  devices: { token: string; platform: string; session_id: string; user_id: string };
  notifications: {
    user_id: string;
    serial: number;
    account_id: string | null;
    kind: NotificationKind;
    title: string;
    body: string;
    at: number;
    is_urgent: number;
    is_seen: number;
  };
  /** Messages not yet delivered. `payload` is JSON; `user_id` is null for mail to an unverified address. */
  outbox: {
    id: number;
    user_id: string | null;
    channel: 'socket' | 'push' | 'mail';
    /** The address for mail, and else the user's id. */
    recipient: string;
    /** Ending this partnership drops the mail. */
    partner_id: string | null;
    payload: string;
    attempts: number;
    due_at: number;
    expires_at: number;
  };
}
