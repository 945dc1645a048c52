import { randomUUID } from 'node:crypto';
import type { Instant } from '@risk-guardian/core/values';
import {
  type AccountChange,
  type AccountView,
  type ConnectionRequest,
  type PasswordChange,
  RequestError,
} from '@risk-guardian/core/wire';
import type { AccountGuard } from '../guard/account-guard';
import { type AccountRow, identityOf } from './account-row';
import { type AccountEvents, AccountStore, type Effects } from './account-store';
import { accountViewOf } from './account-view';
import { checkFirm, checkRemovable, checkUnclaimed } from './admission';
import { ConnectionAttempts } from './attempts';
import { Connector } from './connector';
import { GuardOpener } from './guard-opener';
import { KeyedMutex } from './keyed-mutex';
import { Lapses } from './lapses';
import { PasswordVault } from './password-vault';
import type { AccountServices } from './ports';
import { TerminalChores } from './terminal-chores';

const UNSET = {
  name: null,
  firm_id: null,
  acknowledged_at: null,
  terminal_id: null,
  claim: null,
  mode: null,
  connected_at: null,
};

function detailsOf(
  { name, firmId, acknowledgesHostedAccess }: AccountChange,
  now: Instant,
): Partial<AccountRow> {
  return {
    ...(name !== undefined && { name }),
    ...(firmId !== undefined && { firm_id: firmId, acknowledged_at: acknowledgesHostedAccess ? now : null }),
  };
}

/** Traders' broker accounts, from the first password to removal. */
export class Accounts {
  readonly events: AccountEvents;
  readonly #services: AccountServices;
  readonly #chores: TerminalChores;
  readonly #store: AccountStore;
  readonly #connector: Connector;
  readonly #attempts: ConnectionAttempts;
  readonly #opener: GuardOpener;
  readonly #lapses: Lapses;
  /** One user's changes run one at a time, so that a double tap makes one account and no limit is raced past. */
  readonly #turns = new KeyedMutex();

  constructor(services: AccountServices) {
    this.#services = services;
    const vault = new PasswordVault(services.encryptionKey);
    this.#chores = new TerminalChores(services);
    this.#store = new AccountStore(services, this.#chores);
    this.#connector = new Connector(services, this.#store, this.#chores, vault);
    this.#attempts = new ConnectionAttempts(services, this.#store, this.#connector, vault);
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
    return row && guard && accountViewOf(row, this.#store.nameOf(row), guard.view());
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
    return this.#turns.runExclusive(userId, async () => {
      checkFirm(request);
      const now = this.#services.clock.now();
      const { platform, server, login } = request;
      const details = detailsOf(request, now);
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
        await this.#attempts.retry(
          same,
          this.#guardOf(same),
          { password: request.password },
          { ...spelling, ...details },
        );
        if (replaced) await this.#delete([replaced]);
        return this.#viewOf(same);
      }

      this.#checkRoom(own.length - (replaced ? 1 : 0));
      const id = randomUUID();
      const attempt = await this.#attempts.first({ id, user_id: userId }, request);
      if (replaced) await this.#delete([replaced]);
      const row = {
        id,
        user_id: userId,
        platform,
        server,
        login,
        created_at: now,
        ...UNSET,
        ...details,
        ...attempt,
      };
      await this.#store.add(row);
      await this.#opener.open([row]);
      return this.#viewOf(row);
    });
  }

  update(userId: string, accountId: string, change: AccountChange): Promise<AccountView> {
    return this.#turns.runExclusive(userId, async () => {
      const row = this.#owned(userId, accountId);
      checkFirm(change);
      const details = detailsOf(change, this.#services.clock.now());
      if (Object.keys(details).length > 0) await this.#store.request(row, details, {});
      return this.#viewOf(row);
    });
  }

  changePassword(userId: string, accountId: string, change: PasswordChange): Promise<AccountView> {
    return this.#turns.runExclusive(userId, async () => {
      const row = this.#owned(userId, accountId);
      const isLapsed = this.#services.subscribers.protectionEndsBy(userId) !== null;
      if (isLapsed && (row.phase === 'suspended' || row.terminal_id === null)) {
        throw new RequestError(
          'entitlementRequired',
          'Renew your subscription to connect this account again.',
        );
      }
      checkUnclaimed(this.#store.holderOf(identityOf(row)), userId);
      await this.#attempts.retry(row, this.#guardOf(row), change, {});
      return this.#viewOf(row);
    });
  }

  remove(userId: string, accountId: string): Promise<void> {
    return this.#turns.runExclusive(userId, () => {
      const row = this.#owned(userId, accountId);
      checkRemovable(this.#services.guards.get(row.id));
      return this.#delete([row]);
    });
  }

  /** For deleting a user, which no lock prevents. `alongside` is part of the same commit. */
  removeAllOf(userId: string, alongside: Effects['write']): Promise<void> {
    return this.#turns.runExclusive(userId, () => this.#delete(this.#store.ofUser(userId), alongside));
  }

  /** The guards go after the commit: without the database one could not be opened again, were the removal to fail. */
  async #delete(rows: readonly AccountRow[], alongside?: Effects['write']): Promise<void> {
    await this.#store.remove(rows, alongside);
    for (const row of rows) this.#services.guards.remove(row.id);
    for (const row of rows) void this.#store.erase(row);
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
    return accountViewOf(row, this.#store.nameOf(row), this.#guardOf(row).view());
  }
}
