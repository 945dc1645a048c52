import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { bundledFile } from '../installation';
import type { Disk } from './group-commit';

/**
 * Flushes a SQLite file's write-ahead log, which is all that `synchronous = FULL` adds to a commit, and checkpoints it.
 * Both happen on another thread, so that a slow disk holds up no tick.
 */
export class SqliteDisk implements Disk {
  readonly #thread: Worker;
  readonly #ended: Promise<unknown>;
  failure: Error | null = null;

  constructor(path: string) {
    this.#thread = new Worker(bundledFile('disk-thread.js'), { workerData: path });
    this.#thread.on('error', (error: Error) => (this.failure = error));
    this.#ended = new Promise((resolve) => this.#thread.once('exit', resolve));
    // Only a flush under way, which listens for its answer, keeps the process alive.
    this.#thread.unref();
  }

  async flush(): Promise<void> {
    if (this.failure) throw this.failure;
    this.#thread.postMessage('flush');
    await once(this.#thread, 'message');
  }

  async close(): Promise<void> {
    this.#thread.ref();
    this.#thread.postMessage('close');
    await this.#ended;
  }
}
