import type { Instant } from '@risk-guardian/core/values';
import type { CalendarFile, LeftOutRow } from './calendar-file';
import type { ImportOutcome } from './import-news';

const MOST_ROWS_NAMED = 10;

const utc = (at: Instant): string => `${new Date(at).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

function rowNames(rows: readonly (LeftOutRow & { cause?: string })[]): string[] {
  const highFirst = rows.toSorted(
    (first, second) => Number(second.isHighImpact) - Number(first.isHighImpact),
  );
  const names = highFirst
    .slice(0, MOST_ROWS_NAMED)
    .map(
      ({ place, currency, title, cause }) => `  ${place}: ${currency} ${title}${cause ? `: ${cause}` : ''}`,
    );
  return rows.length > MOST_ROWS_NAMED ? [...names, `  and ${rows.length - MOST_ROWS_NAMED} more`] : names;
}

/** What the operator is told after an import. */
export function importReport(
  { events, untimed, unreadable }: CalendarFile,
  outcome: ImportOutcome,
  isKnown: boolean,
): string {
  const { added, rescheduled, impactChanged, unchanged } = outcome;
  const times = events.map(({ at }) => at).sort((first, second) => first - second);
  const high = events.filter(({ impact }) => impact === 'high').length;
  const repeats = events.length - added - rescheduled - impactChanged - unchanged;
  const lines = [
    `Events read: ${events.length} (${high} of high impact), from ${utc(times[0] ?? 0)} to ${utc(times.at(-1) ?? 0)}.`,
    `Added ${added}, rescheduled ${rescheduled}, impact changed ${impactChanged}, unchanged ${unchanged}, listed twice ${repeats}.`,
  ];
  if (untimed.length > 0) {
    const missed = untimed.filter(({ isHighImpact }) => isHighImpact);
    lines.push(
      `Rows left out for having no time: ${untimed.length} (${missed.length} of high impact, which will block nothing).`,
      ...rowNames(missed),
    );
  }
  if (unreadable.length > 0) {
    lines.push(
      `Rows left out as unreadable, which will block nothing: ${unreadable.length}.`,
      ...rowNames(unreadable),
    );
  }
  if (!isKnown)
    lines.push('The calendar holds no event in the next 7 days, so the news blackout is unknown.');
  return lines.join('\n');
}
