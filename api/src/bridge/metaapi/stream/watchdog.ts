import type { AccountFeed } from './account-feed';
import type { Replica } from './replica';
import type { Stream } from './stream';

export const ROUND_MS = 500;

/** Time is counted in rounds, so that a stall of our own is not taken for the provider's silence. */
const ROUNDS = {
  /** Before a quiet leader's missing change is taken from the other replica. */
  leaderLag: 2,
  probeWhileTrading: 8,
  probeWhileIdle: 40,
  probeAnswer: 4,
  /** A replica sends its status more often than this, or it has stopped although its socket answers. */
  anyEvent: 120,
  anyEventBeforeSync: 40,
};

/** Notices a stream that has stopped without saying so, which the SDK does only after a minute, or never. */
export class Watchdog {
  readonly #stream: Stream;
  readonly #feed: AccountFeed;
  readonly #payForProbe: () => boolean;
  #quietRounds = 0;
  #roundsSinceAnswer = 0;
  #probe: { replica: Replica; rounds: number; hasFailed: boolean } | null = null;
  #clientEventsThen: number;

  /** A probe that is not paid for is not sent, and the stream's own status is then all there is to go by. */
  constructor(stream: Stream, feed: AccountFeed, payForProbe: () => boolean) {
    this.#payForProbe = payForProbe;
    this.#stream = stream;
    this.#feed = feed;
    this.#clientEventsThen = stream.lease.client.eventsHeard;
  }

  /** Whether the SDK client has shut down, or none of its accounts has been heard during this stream's silence. */
  get isClientInDoubt(): boolean {
    if (this.#stream.isForgotten) return true;
    return this.#quietRounds > 1 && this.#stream.lease.client.eventsHeard === this.#clientEventsThen;
  }

  heard(): void {
    this.#quietRounds = 0;
    this.#stream.lease.client.eventsHeard += 1;
  }

  /** Returns false when only a new stream will help. */
  round(expectsTicks: () => boolean): boolean {
    if (this.#stream.isForgotten) return false;
    if ((this.#quietRounds += 1) <= 2) this.#clientEventsThen = this.#stream.lease.client.eventsHeard;
    const replicas = [...this.#stream.replicas()];
    for (const replica of replicas) {
      replica.quietRounds += 1;
      replica.roundsSinceUpdate += 1;
    }
    if (this.#feed.leader) this.#watchLeader(this.#feed.leader, replicas, expectsTicks);
    if (this.#feed.leader) return true;

    // One that is up but has spent its history will never sync again unasked.
    if (replicas.some(({ isUsable, isSilent }) => isUsable || isSilent)) return false;
    const limit = replicas.length > 0 ? ROUNDS.anyEvent : ROUNDS.anyEventBeforeSync;
    return this.#quietRounds < limit;
  }

  #watchLeader(leader: Replica, replicas: readonly Replica[], expectsTicks: () => boolean): void {
    if (leader.quietRounds >= ROUNDS.anyEvent || this.#hasIgnoredProbe(leader)) {
      leader.isSilent = true;
      this.#feed.replaceLeader(replicas);
      return;
    }
    const quietRounds = Math.min(leader.quietRounds, (this.#roundsSinceAnswer += 1));
    const isDue =
      quietRounds >= ROUNDS.probeWhileIdle || (quietRounds >= ROUNDS.probeWhileTrading && expectsTicks());
    if (isDue && !this.#probe && this.#payForProbe()) this.#ask(leader);
    for (const other of replicas) {
      const isAhead = other.roundsSinceUpdate === ROUNDS.leaderLag && leader.quietRounds >= ROUNDS.leaderLag;
      if (other !== leader && isAhead) this.#feed.preferIfNewer(other);
    }
  }

  #ask(replica: Replica): void {
    const probe = { replica, rounds: 0, hasFailed: false };
    this.#probe = probe;
    void this.#stream.answers(replica).then((hasAnswered) => {
      probe.hasFailed = !hasAnswered;
      if (!hasAnswered || this.#probe !== probe) return;
      this.#probe = null;
      this.#roundsSinceAnswer = 0;
    });
  }

  #hasIgnoredProbe(leader: Replica): boolean {
    const probe = this.#probe;
    if (!probe) return false;
    probe.rounds += 1;
    const isMoot = probe.replica !== leader || leader.quietRounds <= probe.rounds;
    const isIgnored = !isMoot && (probe.hasFailed || probe.rounds >= ROUNDS.probeAnswer);
    if (isMoot || isIgnored) this.#probe = null;
    return isIgnored;
  }
}
