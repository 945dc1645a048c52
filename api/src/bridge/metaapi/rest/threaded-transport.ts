import { Worker } from 'node:worker_threads';
import type { Logger } from 'pino';
import type { Exit, ExitSender } from './exit-queue';
import type { Answer, Call, NoAnswer } from './transport';

export type ToThread = { id: number; exit: Exit } | { warm: Call; connections: number };
export type FromThread = { id: number; throttled: Answer } | { id: number; result: Answer | NoAnswer };

interface Waiting {
  onThrottled(answer: Answer): void;
  resolve(result: Answer | NoAnswer): void;
}

/**
 * Runs an `ExitQueue` in a thread of its own. In a crash, the stream keeps the main thread busy for seconds at a time,
 * and a connection that had been answered would not take the next close until then.
 */
export class ThreadedTransport implements ExitSender {
  readonly #waiting = new Map<number, Waiting>();
  #thread: Worker | null;
  #lastId = 0;
  #isClosed = false;

  /** `program` is `transport-thread.ts`, bundled. */
  constructor(
    private readonly program: string,
    private readonly token: string,
    private readonly log: Logger,
  ) {
    this.#thread = this.#start();
  }

  send(exit: Exit, onThrottled: (answer: Answer) => void): Promise<Answer | NoAnswer> {
    if (this.#isClosed) return Promise.resolve({ status: null, mayHaveArrived: false, reason: 'closed' });
    const id = (this.#lastId += 1);
    this.#post({ id, exit });
    return new Promise((resolve) => this.#waiting.set(id, { onThrottled, resolve }));
  }

  warm(call: Call, connections: number): void {
    if (!this.#isClosed) this.#post({ warm: call, connections });
  }

  close(): void {
    this.#isClosed = true;
    void this.#thread?.terminate();
  }

  #post(message: ToThread): void {
    (this.#thread ??= this.#start()).postMessage(message);
  }

  #start(): Worker {
    return new Worker(this.program, { workerData: this.token })
      .on('message', (message: FromThread) => this.#hear(message))
      .on('error', (error) => this.log.error({ err: error }, 'the thread that sends closes failed'))
      .on('exit', () => {
        this.#thread = null;
        for (const id of this.#waiting.keys())
          this.#hear({ id, result: { status: null, mayHaveArrived: true, reason: 'its thread ended' } });
      });
  }

  #hear(message: FromThread): void {
    const waiting = this.#waiting.get(message.id);
    if ('throttled' in message) return waiting?.onThrottled(message.throttled);
    this.#waiting.delete(message.id);
    waiting?.resolve(message.result);
  }
}
