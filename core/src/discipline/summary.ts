import { streaksOf } from './days';
import type { DayRecord, Discipline } from './records';
import { weeklyReports } from './weeks';

/** `days` is oldest first. */
export function disciplineOf(days: DayRecord[], today: string): Discipline {
  const streaks = streaksOf(days);
  const reports = weeklyReports(days, today);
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
  return { today, ...streaks, days, reports, certificate };
}
