import type { AccountMode } from '@risk-guardian/core/market';
import {
  type AccountRow,
  type Failure,
  hasPasswordOnTrial,
  identityOf,
  isBeingConnected,
  yieldsClaim,
} from './account-row';
import { type AccountStore, type Effects, removalOf } from './account-store';
import { lockKeepsPassword } from './admission';
import { storeFailedAttempt } from './attempt-limits';
import { failureSentences } from './failure-text';
import { PasswordTrials } from './password-trials';
import type { PasswordVault } from './password-vault';
import type { AccountServices } from './ports';
import { Retries } from './retries';
import type { TerminalChores } from './terminal-chores';

/** While the provider is silent. An account that has connected before is tried for as long as it takes. */
const RETRIES_FOR_A_NEW_ACCOUNT = 4;

/** After these the terminal is of no use, and the next password makes a new one. */
const ENDS_TERMINAL = new Set<Failure['code']>([
  'deployFailed',
  'alreadyConnected',
  'displaced',
  'masterPasswordNeeded',
]);

/** Takes an account from a sealed password to a guarded terminal, from whichever phase its row is in. */
export class Connector {
  readonly #services: AccountServices;
  readonly #store: AccountStore;
  readonly #chores: TerminalChores;
  readonly #vault: PasswordVault;
  readonly #trials: PasswordTrials;
  readonly #retries: Retries;
  readonly #busy = new Set<string>();
  #isClosed = false;

  constructor(services: AccountServices, store: AccountStore, chores: TerminalChores, vault: PasswordVault) {
    this.#services = services;
    this.#store = store;
    this.#chores = chores;
    this.#vault = vault;
    this.#trials = new PasswordTrials(services, store, vault, (row) => this.start(row));
    this.#retries = new Retries(services.clock);

    services.guards.events.on('synced', (guard, mode) => {
      const row = this.#listening(guard.account.id);
      if (row) this.#accept(row, mode, guard.isLocked);
    });
    services.guards.events.on('lost', (guard, failure) => {
      const row = this.#listening(guard.account.id);
      if (row?.phase === 'running' && failure) this.#fail(row, failure);
    });
  }

  /** Whether a call to the provider is under way. */
  isBusy(row: AccountRow): boolean {
    return this.#busy.has(row.id) || hasPasswordOnTrial(row);
  }

  /** For an account whose guard has just been opened. A known terminal is guarded first, whatever else is pending. */
  resume(row: AccountRow): void {
    const hasRun = row.phase === 'running' || (row.connected_at !== null && row.phase !== 'suspended');
    if (hasRun) this.#attach(row);
    if (row.phase === 'suspended') this.#services.guards.get(row.id)?.detach('lapsed');
    this.start(row);
    // Which kind the trader meant is not stored, so a master password is not given up on a guess.
    if (hasPasswordOnTrial(row)) this.tryPassword(row, row.mode === 'trade');
  }

  /** For a running account whose row holds a sealed password. */
  tryPassword(row: AccountRow, needsMaster: boolean): void {
    void this.#trials.run(row, needsMaster);
  }

  start(row: AccountRow): void {
    this.stopRetrying(row);
    void this.#advance(row);
  }

  stopRetrying(row: AccountRow): void {
    this.#retries.forget(row.id);
  }

  close(): void {
    this.#isClosed = true;
    this.#trials.close();
    this.#retries.close();
  }

  #listening(accountId: string): AccountRow | undefined {
    const row = this.#store.get(accountId);
    return !this.#isClosed && (row?.phase === 'running' || row?.phase === 'failed') ? row : undefined;
  }

  #isPending(row: AccountRow): boolean {
    return !this.#isClosed && this.#store.holds(row) && isBeingConnected(row);
  }

  async #advance(row: AccountRow): Promise<void> {
    if (this.#busy.has(row.id)) return;
    this.#busy.add(row.id);
    let failure: Failure | null = null;
    try {
      while (!failure && this.#isPending(row)) {
        failure = await (row.phase === 'provisioning' ? this.#provision(row) : this.#deploy(row));
      }
    } catch (error) {
      this.#services.log.error({ err: error, accountId: row.id }, 'A step in connecting an account threw');
      failure = { code: 'providerUnavailable' };
    }
    this.#busy.delete(row.id);

    if (failure && this.#isPending(row)) {
      const mayRetry = row.connected_at !== null || this.#retries.count(row.id) < RETRIES_FOR_A_NEW_ACCOUNT;
      if (failure.code === 'providerUnavailable' && mayRetry) {
        this.#retries.later(row.id, () => void this.#advance(row));
        return;
      }
      this.#fail(row, failure);
    } else if (failure && !this.#isClosed && !this.#store.holds(row)) {
      // The provider may have made a terminal since the account's removal looked for one.
      const chore = removalOf(row);
      if (chore) this.#store.discard(chore);
      // Removing the account while it connects is no way round the limit on failures. Its user may be gone too.
      const { write } = this.#countFailure(row, failure);
      if (write) await this.#services.db.write(write).catch(() => undefined);
    }
    this.stopRetrying(row);
  }

  async #provision(row: AccountRow): Promise<Failure | null> {
    const { bridge } = this.#services;
    const { platform, server, login } = row;
    const password = this.#vault.unseal(row.id, row.sealed_password ?? '');
    // The encryption key was changed since the password was entered.
    if (password === null || row.transaction_id === null) return { code: 'deployFailed' };

    let terminalId = row.terminal_id;
    if (terminalId === null) {
      const answer = await bridge.provision(row.transaction_id, { platform, server, login, password });
      if ('failure' in answer) return answer.failure;
      terminalId = answer.terminalId;
    } else if (this.#isHeldByLock(row)) {
      const calledOff = { sealed_password: null, transaction_id: null, attempt_hash: null };
      this.#store.note(row, { ...calledOff, phase: 'running' });
      return null;
    } else {
      const failure = await bridge.changePassword(terminalId, password);
      if (failure) return failure;
    }

    if (this.#isPending(row)) {
      const used = { sealed_password: null, transaction_id: null };
      this.#store.note(row, { ...used, phase: 'deploying', terminal_id: terminalId });
    } else if (!this.#isClosed && terminalId !== row.terminal_id) {
      this.#store.discard({ terminal_id: terminalId, chore: 'remove' });
    }
    return null;
  }

  /** A change that had to wait for the provider must not outlive the start of a lock. */
  #isHeldByLock(row: AccountRow): boolean {
    const guard = this.#services.guards.get(row.id);
    return guard !== undefined && lockKeepsPassword(row, guard);
  }

  async #deploy(row: AccountRow): Promise<Failure | null> {
    const terminalId = row.terminal_id;
    if (terminalId === null) return { code: 'deployFailed' };
    await this.#chores.callOffUndeploy(terminalId);
    const failure = await this.#services.bridge.deploy(terminalId);
    if (row.phase === 'suspended' && !this.#isClosed && this.#store.holds(row)) {
      // Protection ended meanwhile, and this start may have undone that stop.
      this.#store.note(row, {}, { chore: { terminal_id: terminalId, chore: 'undeploy' } });
    }
    if (failure) return failure;
    if (this.#isPending(row)) {
      this.#store.note(row, { phase: 'running' });
      this.#attach(row);
    }
    return null;
  }

  #attach(row: AccountRow): void {
    // A new link syncs afresh, which is how the broker tells us what the password allows.
    if (row.terminal_id !== null) this.#services.guards.get(row.id)?.attach(row.terminal_id);
  }

  /** The broker has taken the password, so the account is claimed, unless the lock or a rival's claim forbids it. */
  #accept(row: AccountRow, mode: AccountMode, isLocked: boolean): void {
    const isNewPassword = row.attempt_hash !== null;
    if (isNewPassword && isLocked && row.mode === 'trade' && mode === 'monitor') {
      this.#fail(row, { code: 'masterPasswordNeeded' });
      return;
    }
    const claim = identityOf(row);
    const holder = this.#store.holderOf(claim);
    if (holder && holder !== row) {
      if (mode === 'monitor' || !yieldsClaim(holder)) {
        this.#fail(row, { code: 'alreadyConnected' });
        return;
      }
      this.#fail(holder, { code: 'displaced' });
    }
    if (holder === row && row.phase === 'running' && row.mode === mode && !isNewPassword) return;
    const hasLostMaster = isNewPassword && row.mode === 'trade' && mode === 'monitor';
    const title = `${this.#store.nameOf(row)} is now only monitored`;
    const connectedAt = row.connected_at ?? this.#services.clock.now();
    this.#store.note(
      row,
      { phase: 'running', failure: null, attempt_hash: null, claim, mode, connected_at: connectedAt },
      hasLostMaster
        ? { alert: { kind: 'unprotected', title, body: failureSentences('investorPassword') } }
        : {},
    );
  }

  #fail(row: AccountRow, failure: Failure): void {
    const { code } = failure;
    const guard = this.#services.guards.get(row.id);

    const dropsTerminal = ENDS_TERMINAL.has(code) || row.connected_at === null;
    const effects: Effects = {
      ...this.#countFailure(row, failure),
      chore: dropsTerminal ? removalOf(row) : undefined,
    };

    // When a running link fails, the guard is still on it, and raises the alarm itself.
    if (row.connected_at !== null && (dropsTerminal || row.phase === 'deploying')) {
      effects.alert = {
        kind: code === 'displaced' ? 'displaced' : 'unprotected',
        title: `${this.#store.nameOf(row)} is no longer connected`,
        body: failureSentences(code),
      };
    }
    this.#store.note(
      row,
      {
        phase: 'failed',
        failure: JSON.stringify(failure),
        sealed_password: null,
        transaction_id: null,
        ...(dropsTerminal && { terminal_id: null }),
        ...(code === 'displaced' && { claim: null }),
      },
      effects,
    );
    // This may run inside the guard's own event, which must finish before its link is taken away.
    if (dropsTerminal) queueMicrotask(() => guard?.detach());
  }

  #countFailure(row: AccountRow, { code }: Failure): Pick<Effects, 'write'> {
    if (row.attempt_hash === null || code === 'displaced') return {};
    const attempt = { userId: row.user_id, hash: row.attempt_hash, at: this.#services.clock.now() };
    return { write: (queries) => storeFailedAttempt(queries, attempt, code) };
  }
}
