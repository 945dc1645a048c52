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
  'refusedStop',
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
type Fault = (typeof FAULTS)[number];

/** A dropped update is made good by a sync within a minute, and a closed market is tried again as often. */
export const RECOVERY_MS = 75 * SECOND_MS;

/** Which faults can strike now. Each storm brings a few, so that no one kind hides the others. */
export class Weather {
  readonly struck = new Map<Fault, number>();
  readonly #dice: Dice;
  readonly #clock: Clock;
  readonly #trace: (line: string) => void;
  #possible = new Set<Fault>();
  #troubledUntil: Instant = -Infinity;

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
    this.lasting(0);
    this.struck.set(fault, (this.struck.get(fault) ?? 0) + 1);
    this.#trace(`fault: ${fault}`);
    return true;
  }

  /** Notes that a fault will go on for this long, and gives the time back. */
  lasting(lengthMs: number): number {
    this.#troubledUntil = Math.max(this.#troubledUntil, this.#clock.now() + lengthMs);
    return lengthMs;
  }

  get calmAt(): Instant {
    return this.#troubledUntil + RECOVERY_MS;
  }

  get isCalm(): boolean {
    return this.#clock.now() >= this.calmAt;
  }
}
