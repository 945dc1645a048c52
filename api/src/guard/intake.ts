import type { AccountReading } from '../bridge/bridge';
import { Backlog } from '../time/backlog';
import type { Clock } from '../time/clock';

/** One for all accounts, since they share the event loop. */
const backlog = new Backlog();

interface IntakeHooks {
  take(reading: AccountReading): void;
  reconcile(): void;
}

/**
 * Lets one account's updates and replies wait for a later turn of the event loop when many come at once, and then
 * reconciles once for them all. To the rest of the guard that is no more than a stream a little late.
 */
export class Intake {
  readonly #unread: AccountReading[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly hooks: IntakeHooks,
  ) {}

  add(reading: AccountReading): void {
    this.#unread.push(reading);
  }

  takeAll(): void {
    while (this.#unread.length > 0) this.#takeNext();
  }

  discard(): void {
    this.#unread.length = 0;
  }

  /** At once if this turn has time left. */
  readonly reconcileSoon = (): void => {
    if (backlog.isClear) this.#work();
    else backlog.add(this.#work);
  };

  readonly #work = (): void => {
    while (this.#unread.length > 0 && backlog.hasTime) this.#timed(() => this.#takeNext());
    if (this.#unread.length > 0) backlog.add(this.#work);
    else this.#timed(this.hooks.reconcile);
  };

  #takeNext(): void {
    this.hooks.take(this.#unread.shift() as AccountReading);
  }

  #timed(step: () => void): void {
    const startedMs = this.clock.stopwatchMs();
    step();
    backlog.spend(this.clock.stopwatchMs() - startedMs);
  }
}
