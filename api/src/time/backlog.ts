/** How much of one turn of the event loop may go to work that could wait. */
const BUDGET_MS = 3;

/** Puts work off to later turns of the event loop once this one is used up, so that a burst holds up no tick. */
export class Backlog {
  readonly #waiting = new Set<() => void>();
  #spentMs = 0;
  #isTurnAwaited = false;

  get hasTime(): boolean {
    return this.#spentMs < BUDGET_MS;
  }

  /** Whether new work may run at once, overtaking nothing. */
  get isClear(): boolean {
    return this.hasTime && this.#waiting.size === 0;
  }

  /** Jobs report their own time, by the clock that they were given. */
  spend(tookMs: number): void {
    this.#spentMs += tookMs;
    if (tookMs > 0) this.#awaitTurn();
  }

  /** A job that is waiting already keeps its place. */
  add(job: () => void): void {
    this.#waiting.add(job);
    this.#awaitTurn();
  }

  #awaitTurn(): void {
    if (this.#isTurnAwaited) return;
    this.#isTurnAwaited = true;
    setImmediate(() => {
      [this.#isTurnAwaited, this.#spentMs] = [false, 0];
      for (const job of this.#waiting) {
        if (!this.hasTime) break;
        this.#waiting.delete(job);
        job();
      }
    });
  }
}
