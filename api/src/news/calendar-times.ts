import {
  DAY_MS,
  type Instant,
  MINUTE_MS,
  SECOND_MS,
  timeZone,
  wallTimeInstant,
} from '@risk-guardian/core/values';
import { CalendarFileError, type CalendarRow, CalendarRowError } from './calendar-rows';

type DateOrder = 'dmy' | 'mdy';

export interface TimeOptions {
  /** For times that state none, in place of an offset on the file's first line: an IANA zone, or an offset such as UTC+8. */
  zone?: string | undefined;
  /** For dates such as 03/04/2027, where no other date in the file settles it. */
  dateOrder?: DateOrder | undefined;
}

const OFFSET = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)$/i;
/** The date (or nothing), the hour, minute and second, am or pm, and whatever follows. */
const CLOCK_TIME =
  /^(?:(.*?)[T, ]+)??(\d{1,2})(?::(\d\d)(?::(\d\d)(?:[.,]\d+)?)?|(?= ?[ap]\.?m\b)) ?(?:([ap])\.?m\b\.?)? ?(.*)$/i;
const EPOCH = /^\d{10}(\d{3})?$/;
/** What calendars write where an event has no time, such as "All Day", "Tentative", "Day 2" or "Sep Data". */
const NO_TIME = /^(\D*|day \d+|\d+(st|nd|rd|th)\b.*|.* data)$/i;
/** MetaTrader's modes for an event that takes all day, or whose time is not published. A tentative time is kept. */
const INEXACT_MODE = /^(calendar_timemode_)?(date|notime)$|^[12]$/i;
const MIDNIGHT = /[T ]0?0:00(:00)?(?![\d:])|12:00(:00)? ?am/i;
/** No date has this many digits, so the rest is a time. */
const DATE_AND_TIME = /(\d\D*){9}/;
const YEAR_FIRST = /^(\d{4})[-/.]?(\d\d?)[-/.]?(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

function offsetMs(text: string): number | null {
  const match = OFFSET.exec(text);
  if (!match) return null;
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** Abbreviations are refused: EST is often written for New York time, which is not EST in summer. */
function checkZone(zone: string): void {
  if (offsetMs(zone) !== null || (zone.includes('/') && timeZone.safeParse(zone).success)) return;
  throw new CalendarFileError(
    `"${zone}" is not a time zone. Give one such as America/New_York, UTC or UTC+8.`,
  );
}

function datePart({ date }: CalendarRow): string {
  return CLOCK_TIME.exec(date)?.[1] ?? date;
}

/** The order that the file's own dates prove, if any. */
function provenOrder(rows: readonly CalendarRow[]): DateOrder | undefined {
  for (const row of rows) {
    const [, first, second] = YEAR_LAST.exec(datePart(row)) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) return 'dmy';
    if (Number(second) > 12 && Number(first) <= 12) return 'mdy';
  }
  return undefined;
}

function dateFields(text: string, order: DateOrder | undefined): (string | number | undefined)[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1);
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    if (!order && Number(first) !== Number(second)) {
      throw new CalendarFileError(
        `"${text}" could be day first or month first. Give --date-order dmy or mdy.`,
      );
    }
    return order === 'dmy' ? [year, second, first] : [year, first, second];
  }
  const words = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const month = MONTHS.findIndex((name) => words.some((word) => word.startsWith(name))) + 1;
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length !== 2) return [];
  return numbers[0].length === 4 ? [numbers[0], month, numbers[1]] : [numbers[1], month, numbers[0]];
}

/** Days since 1970. */
function dayOf(text: string, order: DateOrder | undefined): number {
  const [year = NaN, month = NaN, day = NaN] = dateFields(text, order).map(Number);
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  if (date.getUTCMonth() === month - 1 && date.getUTCDate() === day) return date.getTime() / DAY_MS;
  throw new CalendarRowError(`"${text}" is not a date. Write it as 2027-01-31.`);
}

/** Gives a row's instant, or null for a row without a time. It throws for a row that cannot be read for certain. */
export function timeReader(
  rows: readonly CalendarRow[],
  { zone, dateOrder }: TimeOptions,
): (row: CalendarRow) => Instant | null {
  if (zone !== undefined) checkZone(zone);
  const order = dateOrder ?? provenOrder(rows) ?? (rows[0]?.isMonthFirst ? 'mdy' : undefined);

  function read(row: CalendarRow): Instant | null {
    if (EPOCH.test(row.date)) return Number(row.date.padEnd(13, '0'));
    if (row.date === '') return null;
    const text = row.time ?? row.date;
    const match = CLOCK_TIME.exec(text.replace(/^(\d\d?)[.h](\d\d)(?![.\d])/, '$1:$2'));
    if (
      !match &&
      (row.time === null ? !DATE_AND_TIME.test(text.replace(/day \d+$/i, '')) : NO_TIME.test(text))
    )
      return null;
    const [, , givenHour, minute = '00', second = 0, half, statedZone = ''] = match ?? [];
    const hour = half ? (Number(givenHour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(givenHour);
    if (!(hour < 24 && Number(givenHour) <= (half ? 12 : 23) && Number(minute) < 60)) {
      throw new CalendarRowError(`"${text}" holds no time that can be read. Write it as 14:30 or 2:30pm.`);
    }
    if (statedZone && offsetMs(statedZone) === null) {
      throw new CalendarRowError(`"${text}" ends in a zone that is not certain. Remove it and give --zone.`);
    }
    const inZone = statedZone || (row.zone === 'UTC' ? row.zone : (zone ?? row.zone));
    if (!inZone) {
      throw new CalendarFileError(
        `"${text}" has no time zone. Give the zone that the calendar was exported in, as in --zone America/New_York or --zone UTC+8.`,
      );
    }
    const day = dayOf(datePart(row), order);
    const time = `${String(hour).padStart(2, '0')}:${minute}`;
    const offset = offsetMs(inZone);
    const at =
      offset === null ? wallTimeInstant(day, time, inZone) : wallTimeInstant(day, time, 'UTC') - offset;
    return at + Number(second) * SECOND_MS;
  }

  /** Scrapers write midnight there for a row without a time, so that is not believed. */
  function fromOtherColumn(row: CalendarRow): Instant | null {
    for (const date of row.otherDates.filter((text) => !MIDNIGHT.test(text))) {
      try {
        const at = read({ ...row, date, time: null });
        if (at !== null) return at;
      } catch (error) {
        if (!(error instanceof CalendarRowError)) throw error;
      }
    }
    return null;
  }

  return (row) => {
    if (INEXACT_MODE.test(row.timeMode)) return null;
    try {
      return read(row) ?? fromOtherColumn(row);
    } catch (error) {
      const at = error instanceof CalendarRowError ? fromOtherColumn(row) : null;
      if (at === null) throw error;
      return at;
    }
  };
}
