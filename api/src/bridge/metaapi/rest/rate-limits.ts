import type { Clock } from '../../../time/clock';
import { quotaScopeOf } from './answers';
import type { Answer } from './transport';

/** The key of a hold that applies to all terminals. */
export const EVERY_TERMINAL = '';
/** What closes have to themselves when a wait ends. */
const HEAD_START_MS = 250;

/** Waits by key, timed by the stopwatch. */
export class Holds {
  readonly #endsAt = new Map<string, number>();
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  /** A hold is never shortened. */
  add(key: string, waitMs: number): void {
    if (waitMs <= this.leftMs(key)) return;
    this.#endsAt.delete(key);
    this.#endsAt.set(key, this.#clock.stopwatchMs() + waitMs);
    for (const oldest of this.#endsAt.keys()) {
      if (this.leftMs(oldest) > 0) break;
      this.#endsAt.delete(oldest);
    }
  }

  leftMs(key: string): number {
    const endsAt = this.#endsAt.get(key);
    return endsAt === undefined ? 0 : Math.max(0, endsAt - this.#clock.stopwatchMs());
  }
}

/** The waits that 429s have asked for. They hold for every call but a close, which `ExitQueue` sees to. */
export class RateLimits {
  readonly #holds: Holds;

  constructor(clock: Clock) {
    this.#holds = new Holds(clock);
  }

  note(terminalId: string, answer: Answer): void {
    this.#holds.add(
      quotaScopeOf(answer) === 'account' ? terminalId : EVERY_TERMINAL,
      answer.waitMs + HEAD_START_MS,
    );
  }

  waitMs(terminalId: string): number {
    return Math.max(this.#holds.leftMs(terminalId), this.#holds.leftMs(EVERY_TERMINAL));
  }
}
