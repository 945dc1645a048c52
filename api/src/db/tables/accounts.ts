import type { Platform } from '@risk-guardian/core/market';

export interface AccountTables {
  accounts: {
    id: string;
    user_id: string;
    platform: Platform;
    server: string;
    login: string;
    /** What the trader calls it; null for the default. */
    name: string | null;
    firm_id: string | null;
    /** When the trader acknowledged the firm's rule on hosted access. */
    acknowledged_at: number | null;
    /**
     * How far the connection has come. `provisioning`: a terminal is being made for the sealed password.
     * `deploying`: it is being started. `running`: the guard is attached. `suspended`: the subscription lapsed.
     * `removed`: its records are being deleted.
     */
    phase: 'provisioning' | 'deploying' | 'running' | 'failed' | 'suspended' | 'removed';
    /** JSON. In the running phase, it is why the last new password was not taken. */
    failure: string | null;
    terminal_id: string | null;
    /** Lets the provider tell a resumed request from a new one. */
    transaction_id: string | null;
    /** Encrypted, and only until the provider has it. In the running phase, it is on trial. */
    sealed_password: string | null;
    /** Keyed hash of the credentials being tried. */
    attempt_hash: string | null;
    /** Server and login, folded, once the broker has accepted the password. Unique. */
    claim: string | null;
    mode: 'trade' | 'monitor' | null;
    created_at: number;
    /** The first sync. */
    connected_at: number | null;
  };
  /** Recent failed connections, which the provider may bill. */
  connection_failures: { id: string; user_id: string; attempt_hash: string; code: string; at: number };
  /** Terminals to remove or stop, by their id or else their transaction. They name no user, and outlive them. */
  terminal_chores: { terminal_id: string; chore: 'remove' | 'undeploy' };
}
