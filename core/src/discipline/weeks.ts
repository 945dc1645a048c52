import { DAY_MS, countText, isoWeekday } from '../values';
import type { DayRecord, Grade, WeeklyReport } from './records';

const FULL_SCORE = 100;
const PENALTIES = { block: 10, breach: 25, coolOff: 5 };
const LOWEST_SCORES: readonly (readonly [Grade, number])[] = [
  ['A', 90],
  ['B', 80],
  ['C', 70],
  ['D', 60],
];

export function daysAfter(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The Monday on or before a date. */
export function mondayOf(date: string): string {
  return daysAfter(date, 1 - isoWeekday(Date.parse(date) / DAY_MS));
}

export function unwatchedText(days: number): string {
  return `Not counted: ${countText(days, 'day')} of trading that the guard did not watch.`;
}

function weeklyReportOf(
  weekStart: string,
  days: readonly DayRecord[],
  unwatchedDays: number,
  today: string,
): WeeklyReport {
  const total = (field: 'blocks' | 'breaches' | 'coolOffs'): number =>
    days.reduce((count, day) => count + day[field], 0);
  const [blocks, breaches, coolOffs] = [total('blocks'), total('breaches'), total('coolOffs')];
  const penalty = PENALTIES.block * blocks + PENALTIES.breach * breaches + PENALTIES.coolOff * coolOffs;
  const score = Math.max(0, FULL_SCORE - penalty);
  const cleanDays = days.filter(({ clean }) => clean).length;
  const slips = [
    blocks > 0 && countText(blocks, 'blocked order'),
    breaches > 0 && countText(breaches, 'breach', 'breaches'),
    coolOffs > 0 && countText(coolOffs, 'cool-off'),
  ].filter((slip) => slip !== false);
  const sentences = [
    `${cleanDays} of ${countText(days.length, 'trading day')} clean.`,
    // Some rules are checked only while armed, so "no rule was broken" would claim too much.
    `${slips.join(', ') || 'The guard recorded no broken rule'}.`,
    ...(unwatchedDays > 0 ? [unwatchedText(unwatchedDays)] : []),
  ];
  return {
    weekStart,
    isOngoing: weekStart >= mondayOf(today),
    score,
    grade: LOWEST_SCORES.find(([, lowest]) => score >= lowest)?.[0] ?? 'F',
    summary: sentences.join(' '),
    tradingDays: days.length,
    cleanDays,
    unwatchedDays,
    blocks,
    breaches,
    coolOffs,
  };
}

/** Newest first, from days that are oldest first. A week without a counted day has no report. */
export function weeklyReports(
  days: readonly DayRecord[],
  today: string,
  unwatchedDays: readonly string[] = [],
): WeeklyReport[] {
  const unwatchedWeeks = unwatchedDays.map(mondayOf);
  const weeks = new Map<string, DayRecord[]>();
  for (const day of days) {
    const weekStart = mondayOf(day.date);
    weeks.set(weekStart, [...(weeks.get(weekStart) ?? []), day]);
  }
  return [...weeks]
    .map(([weekStart, week]) =>
      weeklyReportOf(weekStart, week, unwatchedWeeks.filter((monday) => monday === weekStart).length, today),
    )
    .reverse();
}
