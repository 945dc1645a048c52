import { setImmediate as nextTurn } from 'node:timers/promises';
import type { GuardedAccount } from '../guard/ports';
import type { AccountRow } from './account-row';
import type { AccountStore } from './account-store';
import type { Connector } from './connector';
import type { AccountServices } from './ports';
import { Retries } from './retries';

/** Enough to share commits, and few enough that the guards already open keep hearing ticks. */
const OPENED_TOGETHER = 25;

/** Gives each account its guard. One that will not open is tried again, and holds up no other. */
export class GuardOpener {
  readonly #services: AccountServices;
  readonly #store: AccountStore;
  readonly #connector: Connector;
  readonly #retries: Retries;

  constructor(services: AccountServices, store: AccountStore, connector: Connector) {
    this.#services = services;
    this.#store = store;
    this.#connector = connector;
    this.#retries = new Retries(services.clock);
  }

  async open(rows: readonly AccountRow[]): Promise<void> {
    for (let start = 0; start < rows.length; start += OPENED_TOGETHER) {
      if (start > 0) await nextTurn();
      await Promise.all(rows.slice(start, start + OPENED_TOGETHER).map((row) => this.#openOne(row)));
    }
  }

  close(): void {
    this.#retries.close();
  }

  async #openOne(row: AccountRow): Promise<void> {
    const { db, guards, log } = this.#services;
    try {
      if (this.#store.holds(row) && !guards.get(row.id)) {
        const user = await db.read
          .selectFrom('users')
          .select('reset_timezone')
          .where('id', '=', row.user_id)
          .executeTakeFirstOrThrow();
        await guards.open(this.#asGuarded(row), user.reset_timezone);
      }
      if (this.#store.holds(row)) this.#connector.resume(row);
      else guards.remove(row.id);
      this.#retries.forget(row.id);
    } catch (error) {
      log.error({ err: error, accountId: row.id }, 'An account’s guard did not start');
      if (this.#retries.count(row.id) === 0 && row.phase === 'running') this.#warn(row);
      this.#retries.later(row.id, () => void this.#openOne(row));
    }
  }

  /** The name is looked up each time, since it follows the preset and the trader may change it. */
  #asGuarded(row: AccountRow): GuardedAccount {
    const store = this.#store;
    return {
      id: row.id,
      userId: row.user_id,
      get label() {
        return store.nameOf(row);
      },
    };
  }

  #warn(row: AccountRow): void {
    const title = `${this.#store.nameOf(row)} is not protected`;
    const body =
      'Its guard did not start on the server, which keeps trying. Watch any open position in MetaTrader.';
    this.#store.note(row, {}, { alert: { kind: 'unprotected', title, body } });
  }
}
