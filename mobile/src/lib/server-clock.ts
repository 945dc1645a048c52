import { useSyncExternalStore } from 'react';

const TICK_MS = 1000;
/** Smaller differences are network delay, and following them would make countdowns stutter. */
const TOLERANCE_MS = 1500;

let offsetMs = 0;
let tickedAt = Date.now();
let timer: ReturnType<typeof setInterval> | undefined;
const listeners = new Set<() => void>();

/** Lockouts end on the server's clock, whatever the phone's says. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function noteServerTime(at: number): void {
  if (Math.abs(at - serverNow()) < TOLERANCE_MS) return;
  offsetMs = at - Date.now();
  tick();
}

function tick(): void {
  tickedAt = serverNow();
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    tickedAt = serverNow();
    timer = setInterval(tick, TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The server's time, renewed each second. */
export function useServerNow(): number {
  return useSyncExternalStore(subscribe, () => tickedAt);
}
