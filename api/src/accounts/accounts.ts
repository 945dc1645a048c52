import { randomBytes, randomUUID } from 'node:crypto';
import { type AccountView, type ConnectionRequest, RequestError } from '@risk-guardian/core/wire';
import type { Credentials } from '../bridge/bridge';
import type { AccountGuard } from '../guard/account-guard';
import { type AccountRow, identityOf } from './account-row';
import { type AccountEvents, AccountStore, type Effects, removalOf } from './account-store';
import { accountViewOf } from './account-view';
import { checkFirm, checkPasswordMayChange, checkRemovable, checkUnclaimed } from './admission';
import { checkAttemptAllowed } from './attempt-limits';
import { Connector } from './connector';
import { GuardOpener } from './guard-opener';
import { Lapses } from './lapses';
import { PasswordVault } from './password-vault';
import type { AccountServices } from './ports';
import { TerminalChores } from './terminal-chores';

type NewAttempt = Pick<
  AccountRow,
  'phase' | 'failure' | 'sealed_password' | 'attempt_hash' | 'transaction_id'
>;

/** Traders' broker accounts, from the first password to removal. */
export class Accounts {
  readonly events: AccountEvents;
  readonly #services: AccountServices;
  readonly #vault: PasswordVault;
  readonly #chores: TerminalChores;
  readonly #store: AccountStore;
  readonly #connector: Connector;
  readonly #opener: GuardOpener;
  readonly #lapses: Lapses;
  /** By user, the last of their changes. */
  readonly #turns = new Map<string, Promise<unknown>>();

  constructor(services: AccountServices) {
    this.#services = services;
    this.#vault = new PasswordVault(services.encryptionKey);
    this.#chores = new TerminalChores(services);
    this.#store = new AccountStore(services, this.#chores);
    this.#connector = new Connector(services, this.#store, this.#chores, this.#vault);
    this.#opener = new GuardOpener(services, this.#store, this.#connector);
    this.#lapses = new Lapses(services, this.#store, this.#connector);
    this.events = this.#store.events;
  }

  /** Guards every stored account again, and takes up whatever a restart interrupted. */
  async start(): Promise<void> {
    await this.#store.load();
    await this.#chores.resume();
    const rows = this.#store.all();
    await this.#opener.open(rows);
    for (const userId of new Set(rows.map((row) => row.user_id))) this.#lapses.review(userId);
  }

  close(): void {
    for (const part of [this.#lapses, this.#opener, this.#connector, this.#store, this.#chores]) part.close();
  }

  ownerOf(accountId: string): string | undefined {
    return this.#store.get(accountId)?.user_id;
  }

  /** How each account stands. One that should be running and has no guard is unprotected. */
  standings(): { isLive: boolean; isUnprotected: boolean }[] {
    const { guards } = this.#services;
    return this.#store
      .all()
      .map(({ id, phase }) => guards.get(id) ?? { isLive: false, isUnprotected: phase === 'running' });
  }

  /** From memory. Undefined also for an account whose guard has not started. */
  view(accountId: string): AccountView | undefined {
    const row = this.#store.get(accountId);
    const guard = this.#services.guards.get(accountId);
    return row && guard && accountViewOf(row, guard.view());
  }

  async list(userId: string): Promise<AccountView[]> {
    const ids = this.#store.ofUser(userId).map((row) => row.id);
    await Promise.all(ids.map((id) => this.#services.guards.get(id)?.flush()));
    return ids.flatMap((id) => this.view(id) ?? []);
  }

  async read(userId: string, accountId: string): Promise<AccountView> {
    const row = this.#owned(userId, accountId);
    await this.#guardOf(row).flush();
    return this.#viewOf(this.#owned(userId, accountId));
  }

  connect(userId: string, request: ConnectionRequest): Promise<AccountView> {
    return this.#inTurn(userId, async () => {
      checkFirm(request);
      const now = this.#services.clock.now();
      const { platform, server, login } = request;
      const firm = {
        firm_id: request.firmId ?? null,
        acknowledged_at: request.acknowledgesHostedAccess ? now : null,
      };
      const own = this.#store.ofUser(userId);
      const same = own.find((row) => identityOf(row) === identityOf(request));
      if (same && same.phase !== 'failed') {
        throw new RequestError('alreadyConnected', 'You have already connected this account.');
      }
      checkUnclaimed(this.#store.holderOf(identityOf(request)), userId);
      const replaced = own.find((row) => row.id === request.replaces && row !== same);
      if (replaced) this.#checkReplaceable(replaced);

      if (same) {
        // An account with history keeps its platform and spelling, which the broker has accepted before.
        const spelling = same.connected_at === null && { platform, server, login };
        await this.#retry(same, request.password, { ...spelling, ...(request.firmId !== undefined && firm) });
        if (replaced) await this.#delete([replaced]);
        return this.#viewOf(same);
      }

      this.#checkRoom(own.length - (replaced ? 1 : 0));
      const id = randomUUID();
      const attempt = await this.#beginAttempt({ id, user_id: userId }, request);
      if (replaced) await this.#delete([replaced]);
      const unconnected = { terminal_id: null, claim: null, mode: null, connected_at: null };
      const row = {
        id,
        user_id: userId,
        platform,
        server,
        login,
        created_at: now,
        ...firm,
        ...attempt,
        ...unconnected,
      };
      await this.#store.add(row);
      await this.#opener.open([row]);
      return this.#viewOf(row);
    });
  }

  changePassword(userId: string, accountId: string, password: string): Promise<AccountView> {
    return this.#inTurn(userId, async () => {
      const row = this.#owned(userId, accountId);
      const isLapsed = this.#services.subscribers.protectionEndsBy(userId) !== null;
      if (isLapsed && (row.phase === 'suspended' || row.terminal_id === null)) {
        throw new RequestError(
          'entitlementRequired',
          'Renew your subscription to connect this account again.',
        );
      }
      checkUnclaimed(this.#store.holderOf(identityOf(row)), userId);
      await this.#retry(row, password, {});
      return this.#viewOf(row);
    });
  }

  remove(userId: string, accountId: string): Promise<void> {
    return this.#inTurn(userId, () => {
      const row = this.#owned(userId, accountId);
      checkRemovable(this.#services.guards.get(row.id));
      return this.#delete([row]);
    });
  }

  /** For deleting a user, which no lock prevents. `alongside` runs in the same commit. */
  removeAllOf(userId: string, alongside?: Effects['write']): Promise<void> {
    return this.#inTurn(userId, () => this.#delete(this.#store.ofUser(userId), alongside));
  }

  /** One user's changes run one at a time, so that a double tap makes one account and no limit is raced past. */
  #inTurn<T>(userId: string, change: () => Promise<T>): Promise<T> {
    const result = Promise.resolve(this.#turns.get(userId)).then(change);
    const turn = Promise.allSettled([result]).then(() => {
      if (this.#turns.get(userId) === turn) this.#turns.delete(userId);
    });
    this.#turns.set(userId, turn);
    return result;
  }

  async #retry(row: AccountRow, password: string, changes: Partial<AccountRow>): Promise<void> {
    const attempt = await this.#beginAttempt(row, { ...row, ...changes, password });
    checkPasswordMayChange(row, this.#guardOf(row));
    if (this.#connector.isBusy(row)) {
      throw new RequestError(
        'conflict',
        'This account is being connected. Wait for the result, then try again.',
      );
    }
    const abandoned = row.terminal_id === null ? removalOf(row) : undefined;
    this.#connector.stopRetrying(row);
    try {
      await this.#store.request(row, { ...changes, ...attempt }, { chore: abandoned });
    } finally {
      this.#connector.start(row);
    }
  }

  async #beginAttempt(
    row: Pick<AccountRow, 'id' | 'user_id'>,
    credentials: Credentials,
  ): Promise<NewAttempt> {
    const { clock, db } = this.#services;
    const hash = this.#vault.fingerprint(credentials);
    // Asked as a write, so that it comes after any failure that is still being stored.
    await db.write((queries) => checkAttemptAllowed(queries, { userId: row.user_id, hash, at: clock.now() }));
    return {
      phase: 'provisioning',
      failure: null,
      sealed_password: this.#vault.seal(row.id, credentials.password),
      attempt_hash: hash,
      transaction_id: randomBytes(16).toString('hex'),
    };
  }

  /** The guards go last: without the database one could not be opened again, were the removal to fail. */
  async #delete(rows: readonly AccountRow[], alongside?: Effects['write']): Promise<void> {
    await this.#store.remove(rows, alongside);
    for (const row of rows) this.#services.guards.remove(row.id);
  }

  #checkReplaceable(row: AccountRow): void {
    if (row.phase !== 'failed' || row.connected_at !== null) {
      throw new RequestError('conflict', 'Only a failed account that never connected can be replaced.', [
        'replaces',
      ]);
    }
  }

  #checkRoom(count: number): void {
    const limit = this.#services.accountsPerUser;
    if (count < limit) return;
    throw new RequestError(
      'conflict',
      `You can have ${limit} accounts at most. Remove one to connect another.`,
    );
  }

  #owned(userId: string, accountId: string): AccountRow {
    const row = this.#store.get(accountId);
    if (row?.user_id !== userId) throw new RequestError('notFound', 'There is no such account.');
    return row;
  }

  #guardOf(row: AccountRow): AccountGuard {
    const guard = this.#services.guards.get(row.id);
    if (guard) return guard;
    throw new RequestError('unavailable', 'This account’s guard has not started. The server keeps trying.');
  }

  #viewOf(row: AccountRow): AccountView {
    return accountViewOf(row, this.#guardOf(row).view());
  }
}
