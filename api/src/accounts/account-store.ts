import { EventEmitter } from 'node:events';
import type { Queries } from '../db/database';
import { deleteAccountRecords } from '../db/slices';
import { nameAmong } from './account-name';
import { deleteRemoved, markRemoved, updateRow } from './account-queries';
import type { AccountRow } from './account-row';
import type { AccountAlert, AccountServices } from './ports';
import { Retries } from './retries';
import { type Chore, storeChore, type TerminalChores } from './terminal-chores';

/** What is stored in the same commit as a change to an account. */
export interface Effects {
  chore?: Chore;
  /** Mailed too: each says that protection is gone. */
  alert?: Pick<AccountAlert, 'kind' | 'title' | 'body'>;
  write?(queries: Queries): Promise<void>;
}

export type AccountEvents = EventEmitter<{ changed: [accountId: string]; removed: [accountId: string] }>;

const erasureKey = ({ id }: AccountRow): string => `erase ${id}`;

/** Every account's row, held in memory and written through. */
export class AccountStore {
  readonly events: AccountEvents = new EventEmitter();
  readonly #services: AccountServices;
  readonly #chores: TerminalChores;
  readonly #retries: Retries;
  readonly #byId = new Map<string, AccountRow>();
  readonly #byUser = new Map<string, AccountRow[]>();
  readonly #byClaim = new Map<string, AccountRow>();
  /** By account, the effects of the changes that the database has refused so far. */
  readonly #unwritten = new Map<string, Effects[]>();
  #isClosed = false;

  constructor(services: AccountServices, chores: TerminalChores) {
    this.#services = services;
    this.#chores = chores;
    this.#retries = new Retries(services.clock);
  }

  async load(): Promise<void> {
    const { read } = this.#services.db;
    const rows = await read
      .selectFrom('accounts')
      .selectAll()
      .orderBy('created_at')
      .orderBy('login')
      .execute();
    for (const row of rows) {
      if (row.phase === 'removed') this.#eraseLater(row);
      else this.#index(row);
    }
  }

  get(accountId: string): AccountRow | undefined {
    return this.#byId.get(accountId);
  }

  holds(row: AccountRow): boolean {
    return this.#byId.get(row.id) === row;
  }

  all(): AccountRow[] {
    return [...this.#byId.values()];
  }

  ofUser(userId: string): readonly AccountRow[] {
    return this.#byUser.get(userId) ?? [];
  }

  nameOf(row: AccountRow): string {
    const { guards } = this.#services;
    return nameAmong(row, this.ofUser(row.user_id), ({ id }) => guards.get(id)?.rules.presetId ?? null);
  }

  holderOf(claim: string): AccountRow | undefined {
    return this.#byClaim.get(claim);
  }

  async add(row: AccountRow): Promise<void> {
    await this.#services.db.write((queries) => queries.insertInto('accounts').values(row).execute());
    this.#index(row);
  }

  /** For what the trader asks: it happens only if it can be stored. */
  async request(row: AccountRow, changes: Partial<AccountRow>, effects: Effects): Promise<void> {
    await this.#services.db.write((queries) =>
      queries.updateTable('accounts').set(changes).where('id', '=', row.id).execute(),
    );
    // Written once more, in case an earlier state of the row was queued behind this one.
    if (this.holds(row)) this.note(row, changes, effects);
  }

  /** For what has happened: it counts at once, and is stored as soon as the database takes it. */
  note(row: AccountRow, changes: Partial<AccountRow>, effects: Effects = {}): void {
    if (row.claim !== null) this.#byClaim.delete(row.claim);
    Object.assign(row, changes);
    if (row.claim !== null) this.#byClaim.set(row.claim, row);
    void this.#write(row, effects);
    this.events.emit('changed', row.id);
  }

  /** Ends the accounts in one short commit, and has their terminals removed. Follow it with `erase`. */
  async remove(rows: readonly AccountRow[], alongside?: Effects['write']): Promise<void> {
    const stored = await this.#services.db.write(async (queries) => {
      const chores = rows.flatMap((row) => removalOf(row) ?? []);
      for (const chore of chores) await storeChore(queries, chore);
      for (const row of rows) await markRemoved(queries, row);
      await alongside?.(queries);
      return chores;
    });
    for (const chore of stored) this.#chores.begin(chore);
    for (const row of rows) {
      this.#unindex(row);
      const late = removalOf(row);
      if (late && !stored.some(({ terminal_id: id }) => id === late.terminal_id)) this.discard(late);
      this.events.emit('removed', row.id);
    }
  }

  /** Deletes a removed account's records a slice at a time. If that fails it is tried again, also after a restart. */
  async erase(row: AccountRow): Promise<void> {
    const { db, log } = this.#services;
    try {
      await deleteAccountRecords(db, row.id);
      await db.write((queries) => deleteRemoved(queries, row));
      this.#retries.forget(erasureKey(row));
    } catch (error) {
      if (this.#isClosed) return;
      log.error({ err: error, accountId: row.id }, 'A removed account’s records were not deleted yet');
      this.#eraseLater(row);
    }
  }

  /** For a terminal that no account uses. */
  discard(chore: Chore): void {
    this.#services.db
      .write((queries) => storeChore(queries, chore))
      .catch((error: unknown) => this.#services.log.error({ err: error, ...chore }, 'A chore was not stored'))
      .finally(() => this.#chores.begin(chore));
  }

  close(): void {
    this.#isClosed = true;
    this.#retries.close();
  }

  #eraseLater(row: AccountRow): void {
    this.#retries.later(erasureKey(row), () => void this.erase(row));
  }

  async #write(row: AccountRow, latest: Effects): Promise<void> {
    const { clock, db, log, outbox } = this.#services;
    const effects = [...(this.#unwritten.get(row.id) ?? []), latest];
    const alertBase = { userId: row.user_id, accountId: row.id, at: clock.now(), isUrgent: true };
    this.#unwritten.delete(row.id);
    try {
      await db.write(async (queries) => {
        const exists = await updateRow(queries, row);
        for (const { chore, alert, write } of effects) {
          if (chore) await storeChore(queries, chore);
          if (exists && alert) await outbox.addAlert(queries, { ...alertBase, ...alert });
          if (exists) await write?.(queries);
        }
      });
    } catch (error) {
      log.error({ err: error, accountId: row.id }, 'An account’s connection state was not stored');
      const worthKeeping = effects.filter((effect) => Object.keys(effect).length > 0);
      this.#unwritten.set(row.id, [...worthKeeping, ...(this.#unwritten.get(row.id) ?? [])]);
      this.#retries.later(row.id, () => void this.#write(row, {}));
      return;
    }
    if (!this.#unwritten.has(row.id)) this.#retries.forget(row.id);
    for (const { chore, alert } of effects) {
      if (chore) this.#beginUnlessOvertaken(row, chore);
      if (alert) outbox.wake();
    }
  }

  /** A renewal or a removal may have come while a stop was being stored. */
  #beginUnlessOvertaken(row: AccountRow, chore: Chore): void {
    if (chore.chore === 'remove' || (this.holds(row) && row.phase === 'suspended')) this.#chores.begin(chore);
  }

  #index(row: AccountRow): void {
    this.#byId.set(row.id, row);
    this.#byUser.set(row.user_id, [...this.ofUser(row.user_id), row]);
    if (row.claim !== null) this.#byClaim.set(row.claim, row);
  }

  #unindex(row: AccountRow): void {
    this.#byId.delete(row.id);
    if (row.claim !== null) this.#byClaim.delete(row.claim);
    const others = this.ofUser(row.user_id).filter((other) => other !== row);
    if (others.length > 0) this.#byUser.set(row.user_id, others);
    else this.#byUser.delete(row.user_id);
  }
}

/** Until the provider names a terminal, one may exist all the same, and the bridge finds it by its transaction. */
export function removalOf(row: AccountRow): Chore | undefined {
  const terminalId = row.terminal_id ?? row.transaction_id;
  return terminalId === null ? undefined : { terminal_id: terminalId, chore: 'remove' };
}
