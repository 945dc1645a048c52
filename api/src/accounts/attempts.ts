import { type PasswordChange, RequestError } from '@risk-guardian/core/wire';
import type { Credentials } from '../bridge/bridge';
import type { AccountGuard } from '../guard/account-guard';
import type { AccountRow } from './account-row';
import { type AccountStore, removalOf } from './account-store';
import { checkPasswordMayChange, passwordMayStillWork } from './admission';
import { checkAttemptAllowed } from './attempt-limits';
import type { Connector } from './connector';
import { newTransactionId } from './password-trials';
import type { PasswordVault } from './password-vault';
import type { AccountServices } from './ports';

type Owned = Pick<AccountRow, 'id' | 'user_id'>;
type NewAttempt = Pick<
  AccountRow,
  'phase' | 'failure' | 'sealed_password' | 'attempt_hash' | 'transaction_id'
>;

/** Decides whether a password may be tried, and hands it to the connector. */
export class ConnectionAttempts {
  readonly #services: AccountServices;
  readonly #store: AccountStore;
  readonly #connector: Connector;
  readonly #vault: PasswordVault;

  constructor(services: AccountServices, store: AccountStore, connector: Connector, vault: PasswordVault) {
    this.#services = services;
    this.#store = store;
    this.#connector = connector;
    this.#vault = vault;
  }

  /** The columns with which a new account starts connecting. */
  async first(row: Owned, credentials: Credentials): Promise<NewAttempt> {
    await this.#checkLimits(row, credentials);
    return this.#attempt(row, credentials);
  }

  async retry(
    row: AccountRow,
    guard: AccountGuard,
    { password, kind }: PasswordChange,
    changes: Partial<AccountRow>,
  ): Promise<void> {
    const credentials = { ...row, ...changes, password };
    const isWorking = (): boolean => row.connected_at !== null && passwordMayStillWork(row, guard);
    // Nothing stands between a trader and the protection that they have lost.
    if (row.connected_at === null || isWorking()) await this.#checkLimits(row, credentials);
    checkPasswordMayChange(row, guard);
    if (this.#connector.isBusy(row)) {
      throw new RequestError(
        'conflict',
        'This account is being connected. Wait for the result, then try again.',
      );
    }
    const attempt = this.#attempt(row, credentials);
    if (isWorking()) await this.#putOnTrial(row, attempt, kind === 'master');
    else await this.#replace(row, { ...changes, ...attempt });
  }

  async #putOnTrial(row: AccountRow, attempt: NewAttempt, needsMaster: boolean): Promise<void> {
    const onTrial = { ...attempt, phase: 'running', attempt_hash: null } as const;
    await this.#withRetriesPaused(row, () => this.#store.request(row, onTrial, {}));
    this.#connector.tryPassword(row, needsMaster);
  }

  #replace(row: AccountRow, changes: Partial<AccountRow>): Promise<void> {
    const abandoned = row.terminal_id === null ? removalOf(row) : undefined;
    return this.#withRetriesPaused(row, () => this.#store.request(row, changes, { chore: abandoned }));
  }

  async #withRetriesPaused(row: AccountRow, store: () => Promise<void>): Promise<void> {
    this.#connector.stopRetrying(row);
    try {
      await store();
    } finally {
      this.#connector.start(row);
    }
  }

  #checkLimits(row: Owned, credentials: Credentials): Promise<void> {
    const { clock, db } = this.#services;
    const hash = this.#vault.fingerprint(credentials);
    // Asked as a write, so that it comes after any failure that is still being stored.
    return db.write((queries) =>
      checkAttemptAllowed(queries, { userId: row.user_id, hash, at: clock.now() }),
    );
  }

  #attempt(row: Owned, credentials: Credentials): NewAttempt {
    return {
      phase: 'provisioning',
      failure: null,
      sealed_password: this.#vault.seal(row.id, credentials.password),
      attempt_hash: this.#vault.fingerprint(credentials),
      transaction_id: newTransactionId(),
    };
  }
}
