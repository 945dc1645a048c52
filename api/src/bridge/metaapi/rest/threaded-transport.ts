import { Worker } from 'node:worker_threads';
import type { Logger } from 'pino';
import type { Answer, Call, NoAnswer, Sender } from './transport';

export type ToThread = [id: number, call: Omit<Call, 'onLeft'>];
export type FromThread = [id: number, news: 'left' | Answer | NoAnswer];

interface Waiting {
  onLeft: Call['onLeft'];
  resolve(result: Answer | NoAnswer): void;
}

/**
 * Makes calls from a thread of their own. In a crash, the stream keeps the main thread busy for seconds at a time, and
 * a connection that had been answered would not take the next close until then.
 */
export class ThreadedTransport implements Sender {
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

  send({ onLeft, ...call }: Call): Promise<Answer | NoAnswer> {
    if (this.#isClosed) return Promise.resolve({ status: null, mayHaveArrived: false, reason: 'closed' });
    const id = (this.#lastId += 1);
    (this.#thread ??= this.#start()).postMessage([id, call] satisfies ToThread);
    return new Promise((resolve) => this.#waiting.set(id, { onLeft, resolve }));
  }

  close(): void {
    this.#isClosed = true;
    void this.#thread?.terminate();
  }

  #start(): Worker {
    return new Worker(this.program, { workerData: this.token })
      .on('message', (message: FromThread) => this.#hear(...message))
      .on('error', (error) => this.log.error({ err: error }, 'the thread that sends closes failed'))
      .on('exit', () => {
        this.#thread = null;
        for (const id of this.#waiting.keys())
          this.#hear(id, { status: null, mayHaveArrived: true, reason: 'its thread ended' });
      });
  }

  #hear(...[id, news]: FromThread): void {
    const waiting = this.#waiting.get(id);
    if (news === 'left') return waiting?.onLeft?.();
    this.#waiting.delete(id);
    waiting?.resolve(news);
  }
}
