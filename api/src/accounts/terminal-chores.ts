import type { Queries } from '../db/database';
import type { AccountTables } from '../db/tables/accounts';
import { KeyedMutex } from './keyed-mutex';
import type { AccountServices } from './ports';
import { Retries } from './retries';

export type Chore = AccountTables['terminal_chores'];

export async function storeChore(queries: Queries, chore: Chore): Promise<void> {
  await queries
    .insertInto('terminal_chores')
    .values(chore)
    .onConflict((conflict) => conflict.column('terminal_id').doUpdateSet({ chore: chore.chore }))
    .execute();
}

/** Removes and stops terminals, which the provider bills while they run, and tries until it confirms. */
export class TerminalChores {
  readonly #services: Pick<AccountServices, 'db' | 'bridge' | 'log'>;
  readonly #retries: Retries;
  readonly #wanted = new Map<string, Chore>();
  /** One terminal's calls never overlap. */
  readonly #calls = new KeyedMutex();

  constructor(services: Pick<AccountServices, 'clock' | 'db' | 'bridge' | 'log'>) {
    this.#services = services;
    this.#retries = new Retries(services.clock);
  }

  async resume(): Promise<void> {
    const chores = await this.#services.db.read.selectFrom('terminal_chores').selectAll().execute();
    for (const chore of chores) this.begin(chore);
  }

  /** For a chore that has been stored. */
  begin(chore: Chore): void {
    this.#retries.forget(chore.terminal_id);
    this.#wanted.set(chore.terminal_id, chore);
    this.#queue(chore);
  }

  /** Resolves once no stop is waiting or under way that could undo a start. */
  async callOffUndeploy(terminalId: string): Promise<void> {
    if (this.#wanted.get(terminalId)?.chore !== 'undeploy') return;
    this.#drop(terminalId);
    await this.#calls.runExclusive(terminalId, () => {});
  }

  close(): void {
    this.#retries.close();
    this.#wanted.clear();
  }

  #queue(chore: Chore): void {
    void this.#calls.runExclusive(chore.terminal_id, () => this.#attempt(chore));
  }

  async #attempt(chore: Chore): Promise<void> {
    const { bridge, log } = this.#services;
    const isWanted = (): boolean => this.#wanted.get(chore.terminal_id) === chore;
    if (!isWanted()) return;
    try {
      await bridge[chore.chore](chore.terminal_id);
      if (isWanted()) await this.#erase(chore);
    } catch (error) {
      if (!isWanted()) return;
      log.warn({ err: error, ...chore }, 'The provider has not confirmed a terminal’s removal or stop');
      this.#retries.later(chore.terminal_id, () => this.#queue(chore));
    }
  }

  async #erase({ terminal_id: terminalId, chore }: Chore): Promise<void> {
    await this.#services.db.write((queries) =>
      queries
        .deleteFrom('terminal_chores')
        .where('terminal_id', '=', terminalId)
        .where('chore', '=', chore)
        .execute(),
    );
    if (this.#wanted.get(terminalId)?.chore === chore) this.#drop(terminalId);
  }

  #drop(terminalId: string): void {
    this.#wanted.delete(terminalId);
    this.#retries.forget(terminalId);
  }
}
