import { randomBytes } from 'node:crypto';
import type { AccountMode } from '@risk-guardian/core/market';
import { MINUTE_MS } from '@risk-guardian/core/values';
import type { Credentials } from '../bridge/bridge';
import { withDeadline } from '../time/clock';
import type { AccountRow, Failure } from './account-row';
import type { AccountStore } from './account-store';
import { storeFailedAttempt } from './attempt-limits';
import type { PasswordVault } from './password-vault';
import type { AccountServices } from './ports';

const LONGEST_SYNC_MS = 2 * MINUTE_MS;
const NO_ANSWER: Failure = { code: 'providerUnavailable' };

/** The provider wants 32 characters. */
export function newTransactionId(): string {
  return randomBytes(16).toString('hex');
}

/** Tries a working account's new password on a terminal of its own, so that a typo never stops the one that guards. */
export class PasswordTrials {
  readonly #services: AccountServices;
  readonly #store: AccountStore;
  readonly #vault: PasswordVault;
  readonly #reconnect: (row: AccountRow) => void;
  #isClosed = false;

  constructor(
    services: AccountServices,
    store: AccountStore,
    vault: PasswordVault,
    reconnect: (row: AccountRow) => void,
  ) {
    this.#services = services;
    this.#store = store;
    this.#vault = vault;
    this.#reconnect = reconnect;
  }

  async run(row: AccountRow, needsMaster: boolean): Promise<void> {
    const { sealed_password: sealed, transaction_id: transactionId, platform, server, login } = row;
    const password = this.#vault.unseal(row.id, sealed ?? '');
    // The encryption key was changed since the password was entered.
    if (password === null || transactionId === null) return this.#refuse(row, { code: 'deployFailed' }, null);

    const credentials = { platform, server, login, password };
    const result = await this.#logIn(transactionId, credentials);
    // A failure, a lapse or a removal meanwhile has dropped the password.
    if (this.#isClosed || !this.#store.holds(row) || row.sealed_password !== sealed) return;
    const hash = this.#vault.fingerprint(credentials);
    if (typeof result !== 'string') return this.#refuse(row, result, hash);
    if (result === 'monitor' && needsMaster) return this.#refuse(row, { code: 'investorPassword' }, null);
    this.#store.note(row, { phase: 'provisioning', attempt_hash: hash, transaction_id: newTransactionId() });
    this.#reconnect(row);
  }

  close(): void {
    this.#isClosed = true;
  }

  async #logIn(transactionId: string, credentials: Credentials): Promise<AccountMode | Failure> {
    const { bridge, log } = this.#services;
    let terminalId = transactionId;
    try {
      const answer = await bridge.provision(transactionId, credentials);
      if ('failure' in answer) return answer.failure;
      terminalId = answer.terminalId;
      return (await bridge.deploy(terminalId)) ?? (await this.#modeOf(terminalId));
    } catch (error) {
      log.error({ err: error }, 'A step in trying a new password threw');
      return NO_ANSWER;
    } finally {
      // After a restart the trial goes on with the same terminal.
      if (!this.#isClosed) this.#store.discard({ terminal_id: terminalId, chore: 'remove' });
    }
  }

  async #modeOf(terminalId: string): Promise<AccountMode | Failure> {
    const { bridge, clock } = this.#services;
    let tell: (result: AccountMode | Failure) => void;
    const told = new Promise<AccountMode | Failure>((resolve) => (tell = resolve));
    const link = bridge.connect(terminalId, {
      historyFrom: () => clock.now(),
      synced: ({ mode }) => tell(mode),
      lost: (failure) => failure && tell(failure),
      updated() {},
      ticked() {},
    });
    const result = await withDeadline(clock, LONGEST_SYNC_MS, told, NO_ANSWER);
    link.close();
    return result;
  }

  /** With a `hash`, it counts towards the limit on failed attempts. */
  #refuse(row: AccountRow, failure: Failure, hash: string | null): void {
    const attempt = hash !== null && { userId: row.user_id, hash, at: this.#services.clock.now() };
    this.#store.note(
      row,
      { failure: JSON.stringify(failure), sealed_password: null, transaction_id: null },
      attempt ? { write: (queries) => storeFailedAttempt(queries, attempt, failure.code) } : {},
    );
  }
}
