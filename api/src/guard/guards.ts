import { EventEmitter } from 'node:events';
import { defaultRules } from '@risk-guardian/core/rules';
import { RequestError } from '@risk-guardian/core/wire';
import { AccountGuard, type GuardEvents } from './account-guard';
import type { GuardServices, GuardedAccount } from './ports';
import { loadGuard } from './storage/queries';

type Events = { [Name in keyof GuardEvents]: [guard: AccountGuard, ...details: GuardEvents[Name]] };

/** Every account's guard, and what they announce. */
export class Guards {
  readonly events = new EventEmitter<Events>();
  readonly #byAccount = new Map<string, AccountGuard>();

  constructor(private readonly services: GuardServices) {}

  /** Loads an account's rules and state, or creates them with the reset in `resetTimezone`. Its row must exist. */
  async open(account: GuardedAccount, resetTimezone: string): Promise<AccountGuard> {
    const stored = await loadGuard(this.services.db, account.id, defaultRules(resetTimezone));
    const guard =
      this.#byAccount.get(account.id) ?? new AccountGuard(this.services, account, stored, this.#announce);
    this.#byAccount.set(account.id, guard);
    guard.reconcile();
    return guard;
  }

  /** How far the server's clock is ahead of the brokers', by the median account; 0 until one has said. */
  get clockSkewMs(): number {
    const skews = Array.from(this.all(), ({ clockSkewMs }) => clockSkewMs ?? [])
      .flat()
      .sort((first, second) => first - second);
    return skews[skews.length >> 1] ?? 0;
  }

  /** How many accounts' records are waiting for the database. */
  get unwrittenCount(): number {
    return Array.from(this.all()).filter(({ isBehind }) => isBehind).length;
  }

  get(accountId: string): AccountGuard | undefined {
    return this.#byAccount.get(accountId);
  }

  owned(userId: string, accountId: string): AccountGuard {
    const guard = this.#byAccount.get(accountId);
    if (guard?.account.userId !== userId) throw new RequestError('notFound', 'There is no such account.');
    return guard;
  }

  all(): Iterable<AccountGuard> {
    return this.#byAccount.values();
  }

  remove(accountId: string): void {
    void this.#byAccount.get(accountId)?.stop(false);
    this.#byAccount.delete(accountId);
  }

  calendarChanged(): void {
    for (const guard of this.all()) if (guard.rules.newsBlackoutMinutes !== null) guard.reconcile();
  }

  async flush(): Promise<void> {
    await Promise.all(Array.from(this.all(), (guard) => guard.flush()));
  }

  async close(): Promise<void> {
    await Promise.all(Array.from(this.all(), (guard) => guard.stop(true)));
    this.#byAccount.clear();
  }

  /** A listener's fault must not reach the guard that called it. */
  readonly #announce = (guard: AccountGuard, name: keyof GuardEvents, ...details: unknown[]): void => {
    try {
      (this.events as EventEmitter).emit(name, guard, ...details);
    } catch (error) {
      this.services.log.error(
        { err: error, accountId: guard.account.id, event: name },
        'a listener to the guard failed',
      );
    }
  };
}
