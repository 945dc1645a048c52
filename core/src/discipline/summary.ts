import { streaksOf } from './days';
import type { DayRecord, Discipline } from './records';
import { weeklyReports } from './weeks';

/** `traded` is oldest first. A day in `unwatched` counts only if it is known to be broken. */
export function disciplineOf(
  traded: readonly DayRecord[],
  today: string,
  unwatched: ReadonlySet<string> = new Set(),
): Discipline {
  const isUnknown = ({ date, clean }: DayRecord): boolean => clean && unwatched.has(date);
  const days = traded.filter((day) => !isUnknown(day));
  const unwatchedDays = traded.filter(isUnknown).map(({ date }) => date);
  const streaks = streaksOf(days);
  const reports = weeklyReports(days, today, unwatchedDays);
  const finished = days.filter(({ isOngoing }) => !isOngoing);
  const cleanDays = finished.filter(({ clean }) => clean).length;
  const certificate =
    finished[0] && cleanDays > 0
      ? {
          issuedOn: today,
          since: finished[0].date,
          ...streaks,
          cleanDays,
          tradingDays: finished.length,
          grade: reports.find(({ isOngoing }) => !isOngoing)?.grade ?? null,
        }
      : null;
  return { today, ...streaks, days, unwatchedDays, reports, certificate };
}
