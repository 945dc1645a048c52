import { useEffect, useState } from 'react';

/** Seconds left of a short wait, and the function that starts it again. It runs on while the app is in the background. */
export function useDeviceCountdown(seconds: number): [number, () => void] {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const left = Math.max(0, seconds - Math.max(0, Math.floor((now - startedAt) / 1000)));
  const isRunning = left > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, [isRunning]);

  return [left, () => setStartedAt(Date.now())];
}
