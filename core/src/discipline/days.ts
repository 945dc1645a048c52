import { type Decimal, sum } from '../values';
import { type Conduct, breachesIn } from './conduct';
import type { DayRecord } from './records';

/** A day whose worst loss reached the limit has a breach event, so the events alone say whether it was clean. */
export function dayRecordOf(
  date: string,
  today: string,
  results: readonly { net: Decimal; isPartial: boolean }[],
  conduct: Conduct,
): DayRecord {
  const { blocks, coolOffs } = conduct;
  const breaches = breachesIn(conduct);
  return {
    date,
    clean: blocks + breaches === 0,
    isOngoing: date >= today,
    trades: results.filter(({ isPartial }) => !isPartial).length,
    netPnl: sum(results.map(({ net }) => net)).toFixed(),
    blocks,
    breaches,
    coolOffs,
  };
}

/** `days` is oldest first. Today ends the streak as soon as a rule is broken, but adds to it only once it is over. */
export function streaksOf(days: readonly DayRecord[]): { streak: number; bestStreak: number } {
  let [streak, bestStreak] = [0, 0];
  for (const { clean, isOngoing } of days) {
    if (!clean) streak = 0;
    else if (!isOngoing) streak += 1;
    bestStreak = Math.max(bestStreak, streak);
  }
  return { streak, bestStreak };
}
