import { type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { Clock } from './clock';

/** Two clocks this near each other agree: quotes take time to come, and MT4 stamps them to the second. */
export const CLOCK_SLACK_MS = 2 * SECOND_MS;
/** The system's clock is followed without question through a change this small. */
const DRIFT_MS = SECOND_MS;
/** How long a step of the system's clock must last to be followed, when the broker confirms it and when it is silent. */
const CONFIRMED_AFTER_MS = 5 * SECOND_MS;
const UNCONFIRMED_AFTER_MS = 5 * MINUTE_MS;
/** A step back of up to this is made up by running at half speed, so that no wait stands still. */
const LONGEST_SLEW_MS = 5 * MINUTE_MS;
/** The brokers' time is judged by the quote, of this window and the last, that is nearest to ours. */
const WINDOW_MS = MINUTE_MS;
const SILENT_AFTER_MS = 30 * SECOND_MS;

const steadyClocks = new WeakMap<Clock, SteadyClock>();

/**
 * The time as the guards count it. It runs on the stopwatch, so a step of the system's clock changes no age,
 * wait or lockout until brokers' quotes confirm it. Every offset here is a clock's reading less the stopwatch's.
 */
export class SteadyClock {
  readonly #clock: Clock;
  #stopwatchMs: number;
  #offset: number;
  #systemOffset: number;
  #steppedAtMs: number | null = null;
  #brokerOffset = -Infinity;
  #earlierBrokerOffset = -Infinity;
  #windowAtMs = -Infinity;
  #heardAtMs = -Infinity;

  /** All guards share one, so that an account without quotes has the benefit of the others'. */
  static of(clock: Clock): SteadyClock {
    const steady = steadyClocks.get(clock) ?? new SteadyClock(clock);
    steadyClocks.set(clock, steady);
    return steady;
  }

  private constructor(clock: Clock) {
    this.#clock = clock;
    this.#stopwatchMs = clock.stopwatchMs();
    this.#offset = this.#systemOffset = clock.now() - this.#stopwatchMs;
  }

  now(): Instant {
    const stopwatchMs = this.#clock.stopwatchMs();
    const systemTime = this.#clock.now();
    const elapsedMs = stopwatchMs - this.#stopwatchMs;
    const systemOffset = systemTime - stopwatchMs;
    this.#stopwatchMs = stopwatchMs;
    if (Math.abs(systemOffset - this.#offset) > DRIFT_MS) return this.#afterStep(systemOffset, elapsedMs);
    this.#offset = this.#systemOffset = systemOffset;
    this.#steppedAtMs = null;
    return systemTime;
  }

  /** Takes the stamp of a quote that has just come, after a call of `now`. */
  hearBroker(stampedAt: Instant): void {
    this.#heardAtMs = this.#stopwatchMs;
    if (this.#stopwatchMs - this.#windowAtMs >= WINDOW_MS) {
      this.#windowAtMs = this.#stopwatchMs;
      this.#earlierBrokerOffset = this.#brokerOffset;
      this.#brokerOffset = -Infinity;
    }
    this.#brokerOffset = this.#nearer(this.#brokerOffset, stampedAt - this.#stopwatchMs);
  }

  /** How far `now` is ahead of the broker's clock; 0 when they agree, or nothing is known. */
  get leadMs(): number {
    return this.#leadOf(this.#offset);
  }

  /** How far the system's clock is ahead of the broker's; null unless quotes are coming. */
  get systemSkewMs(): number | null {
    return this.#isHearing ? this.#leadOf(this.#systemOffset) : null;
  }

  /** What `now` will read when both we and a broker that is quoting have reached `at`. */
  whenBothReach(at: Instant): Instant {
    return this.#isHearing ? at + Math.max(0, this.leadMs) : at;
  }

  get #isHearing(): boolean {
    return this.#stopwatchMs - this.#heardAtMs < SILENT_AFTER_MS;
  }

  /** One broker that agrees with us shows that the others' quotes are late or wrongly stamped. */
  #nearer(first: number, second: number): number {
    return Math.abs(first - this.#offset) <= Math.abs(second - this.#offset) ? first : second;
  }

  #leadOf(offset: number): number {
    const leadMs = offset - this.#nearer(this.#brokerOffset, this.#earlierBrokerOffset);
    return Number.isFinite(leadMs) && Math.abs(leadMs) > CLOCK_SLACK_MS ? Math.round(leadMs) : 0;
  }

  #afterStep(systemOffset: number, elapsedMs: number): Instant {
    if (Math.abs(systemOffset - this.#systemOffset) > DRIFT_MS) this.#steppedAtMs = null;
    this.#systemOffset = systemOffset;
    if (this.#steppedAtMs === null) {
      // Only quotes from now on can tell which of the two is right.
      this.#steppedAtMs = this.#stopwatchMs;
      this.#brokerOffset = this.#earlierBrokerOffset = this.#heardAtMs = -Infinity;
    }
    const lastedMs = this.#stopwatchMs - this.#steppedAtMs;
    const isBelieved =
      this.#heardAtMs >= this.#steppedAtMs
        ? lastedMs >= CONFIRMED_AFTER_MS && Math.abs(this.#leadOf(systemOffset)) <= Math.abs(this.leadMs)
        : lastedMs >= UNCONFIRMED_AFTER_MS;
    const backMs = this.#offset - systemOffset;
    if (isBelieved) this.#offset -= backMs > LONGEST_SLEW_MS ? backMs : Math.min(backMs, elapsedMs / 2);
    return Math.round(this.#stopwatchMs + this.#offset);
  }
}
