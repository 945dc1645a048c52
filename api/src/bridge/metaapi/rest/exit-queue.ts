import { SECOND_MS } from '@risk-guardian/core/values';
import type { Cancel, Clock } from '../../../time/clock';
import { isDoneInFull } from '../translate/trades';
import { heldBack, quotaScopeOf } from './answers';
import { CLIENT_IDS, clientIdOf } from './client-ids';
import { EVERY_TERMINAL, Holds } from './rate-limits';
import { type Answer, type Call, EXIT_CONNECTIONS, type NoAnswer, type Sender } from './transport';

/** A longer wait holds no close back untried, since the quota may have been raised or miscounted. */
const LONGEST_HOLD_MS = 2 * SECOND_MS;
/** During a longer wait, the closes that it turned away are tried this often. */
const RETRY_EVERY_MS = SECOND_MS;
/** A close is not sent with less time than this for its answer. */
const LEAST_ANSWER_MS = SECOND_MS;
/** A close that waits for a handshake is overtaken by less urgent ones, which matters once the quota is short. */
const CONNECTING_WHILE_THROTTLED = 16;
/** The guard repeats a close until the stream shows it, which in a crash can lag this far behind the answer. */
const DONE_REMEMBERED_MS = 10 * SECOND_MS;

export interface Exit extends Omit<Call, 'onLeft' | 'headers' | 'lane' | 'startWithinMs'> {
  terminalId: string;
  /** The highest goes first. */
  urgency: number;
  /** Whether sending it twice does no more than sending it once. */
  isRepeatable: boolean;
}

/** Carries closes and cancels. Each settles within its deadline, and never rejects. */
export interface ExitSender {
  /** `onThrottled` hears of each 429, also of one that is waited out. */
  send(exit: Exit, onThrottled: (answer: Answer) => void): Promise<Answer | NoAnswer>;
  /** Opens connections, or keeps them open. */
  warm(call: Call, connections: number): void;
  close(): void;
}

interface Queued {
  exit: Exit;
  /** Null for one that must not be joined. */
  key: string | null;
  wasTurnedAway: boolean;
  /** By the stopwatch. */
  endsAtMs: number;
  result: Promise<Answer | NoAnswer>;
  settle(result: Answer | NoAnswer): void;
  onThrottled(answer: Answer): void;
  cancelExpiry: Cancel | null;
}

const requestOf = ({ path, body }: Exit): string => path + JSON.stringify(body);

function unlist(byKey: Map<string, Queued>, queued: Queued): void {
  if (queued.key !== null && byKey.get(queued.key) === queued) byKey.delete(queued.key);
}

/** Sends closes at once while it can. When connections or the provider's quota run short, the most urgent go first. */
export class ExitQueue implements ExitSender {
  readonly #transport: Sender;
  readonly #clock: Clock;
  /** The next to go is last. */
  readonly #waiting: Queued[] = [];
  /** The repeatable ones that have not left yet. */
  readonly #unsent = new Map<string, Queued>();
  /** The repeatable ones that are in flight, or were lately done. */
  readonly #sent = new Map<string, Queued>();
  /** By terminal or client id: short waits, which are sat out. */
  readonly #holds: Holds;
  /** By client id: front servers whose quota is used up for longer. */
  readonly #spent: Holds;
  /** By request: the closes that a longer wait has turned away. */
  readonly #turnedAway: Holds;
  #retryAtMs = -Infinity;
  /** Those in flight that have no connection yet. */
  readonly #connecting = new Set<Queued>();
  #inFlight = 0;
  #throttledUntilMs = -Infinity;
  #cancelWake: Cancel | null = null;

  constructor(transport: Sender, clock: Clock) {
    this.#transport = transport;
    this.#clock = clock;
    this.#holds = new Holds(clock);
    this.#spent = new Holds(clock);
    this.#turnedAway = new Holds(clock);
  }

  /**
   * A repeat joins the first while that has yet to leave, so that retries cannot lengthen the queue. While the quota is
   * short it also joins one that has left, so that retries cannot use up other accounts' closes.
   */
  send(exit: Exit, onThrottled: (answer: Answer) => void): Promise<Answer | NoAnswer> {
    const key = exit.isRepeatable ? requestOf(exit) : null;
    const same = key !== null && (this.#unsent.get(key) ?? (this.#isThrottled() && this.#sent.get(key)));
    if (same) return same.result;
    let settle!: Queued['settle'];
    const result = new Promise<Answer | NoAnswer>((resolve) => (settle = resolve));
    const endsAtMs = this.#clock.stopwatchMs() + exit.deadlineMs;
    const wasTurnedAway = this.#turnedAway.leftMs(requestOf(exit)) > 0;
    this.#enqueue({ exit, key, wasTurnedAway, endsAtMs, result, settle, onThrottled, cancelExpiry: null });
    this.#pump();
    return result;
  }

  warm(call: Call, connections: number): void {
    // Closes under way keep the connections open, and must not wait for these.
    if (this.#inFlight > 0 || this.#waiting.length > 0) return;
    for (let count = 0; count < connections; count++) void this.#transport.send({ ...call, lane: 'exit' });
  }

  close(): void {
    this.#cancelWake?.();
    this.#transport.close();
    for (const queued of this.#waiting.splice(0)) this.#finish(queued, heldBack(0));
  }

  #enqueue(queued: Queued): void {
    const { exit, key, endsAtMs } = queued;
    if (key !== null) this.#unsent.set(key, queued);
    const place = this.#waiting.findIndex((other) => other.exit.urgency >= exit.urgency);
    this.#waiting.splice(place < 0 ? this.#waiting.length : place, 0, queued);
    queued.cancelExpiry = this.#clock.after(endsAtMs - LEAST_ANSWER_MS - this.#clock.stopwatchMs(), () =>
      this.#withdraw(queued, heldBack(0)),
    );
  }

  #pump(): void {
    const retryInMs = this.#retryAtMs - this.#clock.stopwatchMs();
    let wakeInMs = retryInMs > 0 ? retryInMs : Infinity;
    for (let index = this.#waiting.length - 1; index >= 0 && this.#hasRoom(); index--) {
      const queued = this.#waiting[index]!;
      if (queued.wasTurnedAway && retryInMs > 0) continue;
      const clientId = this.#bestClientId(queued.exit);
      const sharedMs = Math.max(this.#holds.leftMs(EVERY_TERMINAL), this.#holds.leftMs(clientId));
      const heldMs = Math.max(sharedMs, this.#holds.leftMs(queued.exit.terminalId));
      if (heldMs > 0) wakeInMs = Math.min(wakeInMs, heldMs);
      if (sharedMs > 0) break;
      if (heldMs > 0) continue;
      this.#waiting.splice(index, 1);
      void this.#attempt(queued, clientId);
    }
    this.#cancelWake?.();
    this.#cancelWake = wakeInMs === Infinity ? null : this.#clock.after(wakeInMs, () => this.#pump());
  }

  #isThrottled(): boolean {
    return this.#clock.stopwatchMs() < this.#throttledUntilMs;
  }

  #hasRoom(): boolean {
    return (
      this.#inFlight < EXIT_CONNECTIONS &&
      !(this.#isThrottled() && this.#connecting.size >= CONNECTING_WHILE_THROTTLED)
    );
  }

  /** The terminal's own if it is free, or else the one that will be soonest. */
  #bestClientId({ terminalId }: Exit): string {
    const waitMs = (id: string): number => Math.max(this.#holds.leftMs(id), this.#spent.leftMs(id));
    const own = clientIdOf(terminalId);
    return waitMs(own) === 0
      ? own
      : CLIENT_IDS.reduce((best, id) => (waitMs(id) < waitMs(best) ? id : best), own);
  }

  async #attempt(queued: Queued, clientId: string): Promise<void> {
    const { origin, method, path, body } = queued.exit;
    queued.cancelExpiry?.();
    this.#inFlight += 1;
    this.#connecting.add(queued);
    const result = await this.#transport.send({
      origin,
      method,
      path,
      body,
      lane: 'exit',
      headers: { 'client-id': clientId },
      deadlineMs: queued.endsAtMs - this.#clock.stopwatchMs(),
      onLeft: () => {
        this.#connecting.delete(queued);
        unlist(this.#unsent, queued);
        if (queued.key !== null) this.#sent.set(queued.key, queued);
        this.#pump();
      },
    });
    this.#inFlight -= 1;
    this.#connecting.delete(queued);
    if (result.status === 429) this.#throttled(queued, clientId, result);
    else this.#answered(queued, result);
    this.#pump();
  }

  /** A repeat that is still waiting gets the same answer, so that a short quota is not spent on it. */
  #answered(queued: Queued, result: Answer | NoAnswer): void {
    this.#finish(queued, result);
    const repeat = queued.key !== null && this.#unsent.get(queued.key);
    if (repeat && result.status === 200 && !this.#connecting.has(repeat)) this.#withdraw(repeat, result);
  }

  #withdraw(queued: Queued, result: Answer | NoAnswer): void {
    this.#waiting.splice(this.#waiting.indexOf(queued), 1);
    this.#finish(queued, result);
  }

  #throttled(queued: Queued, clientId: string, answer: Answer): void {
    const { exit, key, endsAtMs } = queued;
    const scope = quotaScopeOf(answer);
    const isShort = answer.waitMs <= LONGEST_HOLD_MS;
    const held = { account: exit.terminalId, server: clientId, user: EVERY_TERMINAL }[scope];
    if (isShort) this.#holds.add(held, answer.waitMs);
    else if (scope === 'server') this.#spent.add(clientId, answer.waitMs);
    this.#throttledUntilMs = this.#clock.stopwatchMs() + 2 * LONGEST_HOLD_MS;
    queued.onThrottled(answer);

    const hasOtherServer = scope === 'server' && CLIENT_IDS.some((id) => this.#spent.leftMs(id) === 0);
    const hasTime = endsAtMs - this.#clock.stopwatchMs() > LEAST_ANSWER_MS;
    const isRepeated = key !== null && this.#unsent.has(key);
    if ((isShort || hasOtherServer) && hasTime && !isRepeated) return this.#enqueue(queued);
    if (!isShort) {
      this.#turnedAway.add(requestOf(exit), answer.waitMs);
      // Not put off again by each refusal, or a steady stream of them would hold every retry back.
      const nowMs = this.#clock.stopwatchMs();
      if (nowMs >= this.#retryAtMs) this.#retryAtMs = nowMs + RETRY_EVERY_MS;
    }
    this.#finish(queued, answer);
  }

  #finish(queued: Queued, result: Answer | NoAnswer): void {
    queued.cancelExpiry?.();
    unlist(this.#unsent, queued);
    if (result.status === 200 && isDoneInFull(result.body))
      this.#clock.after(DONE_REMEMBERED_MS, () => unlist(this.#sent, queued));
    else unlist(this.#sent, queued);
    queued.settle(result);
  }
}
