import type { Instant } from '@risk-guardian/core/values';
import type { Clock } from '../../../time/clock';
import { errorBodyOf, requestedWaitMs } from './answers';
import type { Answer } from './transport';

const EVERY_TERMINAL = '';
/** What closes have to themselves when a wait ends. */
const HEAD_START_MS = 250;

/**
 * The waits that 429s have asked for. A close is held back only after a close was itself turned away: a quota that
 * reads used up is no reason not to try one.
 */
export class RateLimits {
  readonly #exits = new Map<string, Instant>();
  readonly #others = new Map<string, Instant>();
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  note(terminalId: string, isExit: boolean, answer: Answer): void {
    const now = this.#clock.now();
    const until = now + requestedWaitMs(answer, now);
    const isShared = /PER_(USER|SERVER)/.test(errorBodyOf(answer).metadata?.type ?? '');
    const key = isShared ? EVERY_TERMINAL : terminalId;
    if (isExit) this.#exits.set(key, Math.max(until, this.#exits.get(key) ?? 0));
    this.#others.set(key, Math.max(until + HEAD_START_MS, this.#others.get(key) ?? 0));
  }

  waitMs(terminalId: string, isExit: boolean): number {
    const holds = isExit ? this.#exits : this.#others;
    if (holds.size === 0) return 0;
    return Math.max(this.#leftMs(holds, terminalId), this.#leftMs(holds, EVERY_TERMINAL));
  }

  #leftMs(holds: Map<string, Instant>, key: string): number {
    const leftMs = (holds.get(key) ?? 0) - this.#clock.now();
    if (leftMs <= 0) holds.delete(key);
    return Math.max(0, leftMs);
  }
}
