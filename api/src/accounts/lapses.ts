import type { Cancel } from '../time/clock';
import type { AccountRow } from './account-row';
import { type AccountStore, removalOf } from './account-store';
import type { Connector } from './connector';
import type { AccountServices } from './ports';

/** After a lapse, ends each account's protection at its first reset with nothing open, or at the deadline. */
export class Lapses {
  readonly #services: AccountServices;
  readonly #store: AccountStore;
  readonly #connector: Connector;
  readonly #deadlines = new Map<string, Cancel>();
  #isClosed = false;

  constructor(services: AccountServices, store: AccountStore, connector: Connector) {
    this.#services = services;
    this.#store = store;
    this.#connector = connector;

    services.subscribers.events.on('changed', (userId) => this.review(userId));
    services.guards.events.on('reset', (guard, isFlat) => {
      const { id, userId } = guard.account;
      const isLapsed = services.subscribers.protectionEndsBy(userId) !== null;
      if (isFlat && isLapsed && !this.#isClosed) this.#suspend(store.get(id), false);
    });
  }

  /** Brings a user's accounts in line with their entitlement. */
  review(userId: string): void {
    if (this.#isClosed) return;
    const { clock, subscribers } = this.#services;
    this.#deadlines.get(userId)?.();
    this.#deadlines.delete(userId);

    const rows = this.#store.ofUser(userId);
    const endsBy = subscribers.protectionEndsBy(userId);
    if (endsBy === null) {
      for (const row of rows) this.#revive(row);
    } else if (endsBy <= clock.now()) {
      for (const row of rows) this.#suspend(row, true);
    } else if (rows.length > 0) {
      const cancel = clock.after(endsBy - clock.now(), () => this.review(userId));
      this.#deadlines.set(userId, cancel);
    }
  }

  close(): void {
    this.#isClosed = true;
    for (const cancel of this.#deadlines.values()) cancel();
  }

  #suspend(row: AccountRow | undefined, isDeadline: boolean): void {
    if (!row || row.phase === 'suspended' || (row.phase === 'failed' && row.terminal_id === null)) return;
    this.#services.guards.get(row.id)?.detach('lapsed');
    const warning = isDeadline ? ' Any position still open is yours to watch in MetaTrader.' : '';
    this.#store.note(
      row,
      { phase: 'suspended', failure: null, sealed_password: null, transaction_id: null },
      {
        chore:
          row.terminal_id === null ? removalOf(row) : { terminal_id: row.terminal_id, chore: 'undeploy' },
        alert: {
          kind: 'protectionEnded',
          title: `Protection has ended for ${this.#store.nameOf(row)}`,
          body: `Your subscription has lapsed, so no limit is enforced on this account.${warning} Your rules and history are kept, and it reconnects when you renew.`,
        },
      },
    );
  }

  #revive(row: AccountRow): void {
    if (row.phase !== 'suspended') return;
    // From here on the link is merely down, also if its terminal will not start.
    this.#services.guards.get(row.id)?.detach();
    this.#store.note(row, { phase: 'deploying' });
    this.#connector.start(row);
  }
}
