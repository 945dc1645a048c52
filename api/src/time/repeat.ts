import type { Clock } from './clock';

/** Runs `work` again `pauseMs` after each run ends. The function it returns stops that, and waits for a run under way. */
export function repeat(
  clock: Clock,
  pauseMs: number,
  work: (stopped: AbortSignal) => Promise<void>,
  onFailure: (error: unknown) => void,
): () => Promise<void> {
  const stop = new AbortController();
  let running = Promise.resolve();
  let cancel = clock.after(pauseMs, run);

  function run(): void {
    running = work(stop.signal)
      .catch(onFailure)
      .then(() => {
        if (!stop.signal.aborted) cancel = clock.after(pauseMs, run);
      });
  }

  return () => {
    stop.abort();
    cancel();
    return running;
  };
}
