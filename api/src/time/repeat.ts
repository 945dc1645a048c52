import type { Clock } from './clock';

export interface Repeating {
  /** Waits for a run under way. */
  idle(): Promise<void>;
  close(): Promise<void>;
}

/** Runs `work` at once, and again `pauseMs` after each run ends. */
export function repeat(
  clock: Clock,
  pauseMs: number,
  work: (stopped: AbortSignal) => Promise<void>,
  onFailure: (error: unknown) => void,
): Repeating {
  const stop = new AbortController();
  let running = Promise.resolve();
  let cancel = clock.after(0, run);

  function run(): void {
    running = work(stop.signal)
      .catch(onFailure)
      .then(() => {
        if (!stop.signal.aborted) cancel = clock.after(pauseMs, run);
      });
  }

  return {
    idle: () => running,
    close() {
      stop.abort();
      cancel();
      return running;
    },
  };
}
