import { type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { Account } from './account';

/** A shorter break is not recorded. */
const SHORTEST_GAP_MS = 30 * SECOND_MS;

/** Notes that the stream is up and in sync, or is not. A stretch without it is stored for the discipline record. */
export function setLive(account: Account, isLive: boolean): void {
  if (account.isLive === isLive) return;
  const { unwatched } = account.state;
  const [from, now] = [unwatched.since, account.now()];
  account.isLive = isLive;
  account.linkChangedAt = now;
  if (!isLive) return unwatched.begin(now);

  account.lastGap = from !== null && now - from >= SHORTEST_GAP_MS ? { from, until: now } : null;
  if (account.lastGap) account.recorder.saveUnwatched(account.lastGap);
  if (from !== null) unwatched.end();
}

/** Stores a stretch that is still going on, as after a lapse, once it is long enough. Returns when to look again. */
export function recordOpenGap(account: Account, now: Instant): Instant {
  const from = account.state.unwatched.since;
  if (from === null || account.lastGap?.from === from) return Infinity;
  if (now < from + SHORTEST_GAP_MS) return from + SHORTEST_GAP_MS;
  account.lastGap = { from, until: null };
  account.recorder.saveUnwatched(account.lastGap);
  return Infinity;
}
