import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 1;

/** Awaited often in a long job, it lets ticks through every millisecond. It times real work, so it takes no clock. */
export function pacer(): () => Promise<void> {
  let deadline = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() < deadline) return;
    await nextTurn();
    deadline = performance.now() + SLICE_MS;
  };
}
