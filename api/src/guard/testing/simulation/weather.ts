import { type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { Clock } from '../../../time/clock';
import type { Dice } from './dice';

const FAULTS = [
  'delay',
  'drop',
  'repeat',
  'reorder',
  'zeroQuote',
  'requote',
  'partFill',
  'lostReply',
  'lostComment',
  'failedRead',
  'outage',
  'halt',
  'slowWrite',
  'failedWrite',
  'crash',
] as const;
export type Fault = (typeof FAULTS)[number];

/** A dropped update is made good by a sync within a minute, and every other fault has ended by then. */
export const RECOVERY_MS = 75 * SECOND_MS;

/** Which faults can strike now. Each storm brings a few, so that no one kind hides the others. */
export class Weather {
  readonly struck = new Map<Fault, number>();
  readonly #dice: Dice;
  readonly #clock: Clock;
  readonly #trace: (line: string) => void;
  #possible = new Set<Fault>();
  #lastStruckAt: Instant = -Infinity;

  constructor(dice: Dice, clock: Clock, trace: (line: string) => void) {
    this.#dice = dice;
    this.#clock = clock;
    this.#trace = trace;
  }

  storm(): void {
    const share = this.#dice.pick([0.15, 0.3, 0.6]);
    this.#possible = new Set(FAULTS.filter(() => this.#dice.chance(share)));
  }

  clear(): void {
    this.#possible.clear();
  }

  strikes(fault: Fault, share: number): boolean {
    if (!this.#possible.has(fault) || !this.#dice.chance(share)) return false;
    this.#lastStruckAt = this.#clock.now();
    this.struck.set(fault, (this.struck.get(fault) ?? 0) + 1);
    this.#trace(`fault: ${fault}`);
    return true;
  }

  get isCalm(): boolean {
    return this.#clock.now() - this.#lastStruckAt >= RECOVERY_MS;
  }
}
