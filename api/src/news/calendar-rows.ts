import { parse } from 'csv-parse/sync';

/** A fault in a calendar file, in words for the operator. */
export class CalendarFileError extends Error {}

/** A fault of one row, which leaves the others readable. */
export class CalendarRowError extends CalendarFileError {}

/** The headings each field goes by, the most telling first. */
const HEADINGS = {
  title: ['event', 'title', 'eventname', 'name', 'description'],
  currency: ['currency', 'currencycode', 'cur', 'ccy', 'country'],
  impact: ['impact', 'importance', 'imp', 'volatility'],
  date: ['date', 'datetime', 'start', 'at', 'timestamp', 'combineddatetime', 'timeutc', 'timeserver', 'time'],
  time: ['time'],
  /** MetaTrader's: whether the time is exact. */
  timeMode: ['timemode'],
  /** Of one release. MetaTrader's `event_id` names the series, so it is not among these. */
  id: ['valueid', 'id'],
} as const;
type Field = keyof typeof HEADINGS;
const NEEDED: readonly Field[] = ['title', 'currency', 'impact', 'date'];
const NEEDED_TEXT = 'an event (or title), a currency (or country), an impact and a date';

export interface CalendarRow extends Record<Exclude<Field, 'time'>, string> {
  /** Null where the file has no column for it, and the date holds the time. */
  time: string | null;
  /** What the row's other date columns hold, for when its own cannot be read. */
  otherDates: string[];
  /** The zone that the file states for this row's time, such as UTC+03:00. */
  zone: string | null;
  /** The export is one that always writes the month first. */
  isMonthFirst: boolean;
  /** Such as "line 12". */
  place: string;
}

const FXSTREET_HEADINGS = ['id', 'start', 'name', 'impact', 'currency'];
const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 30;

const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const headingKey = (heading: string): string => heading.toLowerCase().replace(/\(.*\)|[^a-z]/g, '');

/** Null unless these are a calendar's headings. */
function rowReader(
  headings: readonly string[],
  fileZone: string | null = null,
): ((cells: readonly string[], place: string) => CalendarRow) | null {
  const keys = headings.map(headingKey);
  const columnOf = (field: Field): number =>
    HEADINGS[field].map((name) => keys.indexOf(name)).find((column) => column >= 0) ?? -1;
  if (NEEDED.some((field) => columnOf(field) < 0)) return null;
  const [title, currency, impact, date] = NEEDED.map(columnOf);
  const [time, timeMode, id] = (['time', 'timeMode', 'id'] as const).map(columnOf) as [
    number,
    number,
    number,
  ];
  const otherDates = HEADINGS.date
    .map((name) => keys.indexOf(name))
    .filter((column) => ![-1, date, time].includes(column));
  const isMonthFirst = FXSTREET_HEADINGS.every((heading) => keys.includes(heading));
  const zone = keys[date!] === 'timeutc' ? 'UTC' : fileZone;
  return (cells, place) => {
    const cell = (column = -1): string => tidy(cells[column] ?? '');
    return {
      place,
      title: cell(title),
      currency: cell(currency),
      impact: cell(impact),
      date: cell(date),
      time: time < 0 || time === date ? null : cell(time),
      timeMode: cell(timeMode),
      id: cell(id),
      otherDates: otherDates.map(cell),
      zone,
      isMonthFirst,
    };
  };
}

function csvRecords(text: string, delimiter: string, to?: number): { cells: string[]; line: number }[] {
  const records: { cells: string[]; line: number }[] = [];
  try {
    parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_records_with_empty_values: true,
      on_record: (cells: string[], { lines }) => {
        records.push({ cells, line: lines });
        return cells;
      },
    });
  } catch (error) {
    // While looking for the headings, a failure only means that this is not the delimiter.
    if (to === undefined)
      throw new CalendarFileError(`The file is not valid CSV. ${(error as Error).message}`);
  }
  return records;
}

/** MetaTrader's times are the broker's, whose offset its exporter writes on the first line. */
function statedZone(text: string): string | null {
  const minutes = /server_gmt_offset_minutes=(-?\d+)/.exec(text.slice(0, 2000))?.[1];
  if (minutes === undefined) return null;
  // It is the difference of two clocks, so it may be a minute short.
  const quarters = Math.round(Math.abs(Number(minutes)) / 15);
  return `UTC${Number(minutes) < 0 ? '-' : '+'}${Math.floor(quarters / 4)}:${String((quarters % 4) * 15).padStart(2, '0')}`;
}

function csvRows(text: string): CalendarRow[] {
  for (const delimiter of DELIMITERS) {
    for (const [index, { cells: headings }] of csvRecords(text, delimiter, MOST_TITLE_LINES).entries()) {
      const readRow = rowReader(headings, statedZone(text));
      if (!readRow) continue;
      return csvRecords(text, delimiter)
        .slice(index + 1)
        .filter(({ cells }) => cells.join() !== headings.join())
        .map(({ cells, line }) => readRow(cells, `line ${line}`));
    }
  }
  throw new CalendarFileError(
    `No row of headings was found. CSV needs columns for ${NEEDED_TEXT}, and JSON must begin with [ or {.`,
  );
}

function jsonRows(text: string): CalendarRow[] {
  let whole: object;
  try {
    whole = JSON.parse(text) as object;
  } catch (error) {
    throw new CalendarFileError(`The file is not valid JSON. ${(error as Error).message}`);
  }
  const lists: unknown[][] = Array.isArray(whole) ? [whole] : Object.values(whole).filter(Array.isArray);
  const [list] = lists;
  if (!list || lists.length > 1)
    throw new CalendarFileError('The JSON must hold exactly one list of events.');
  const entries = list.map((entry) => (entry ?? {}) as Record<string, unknown>);
  const names = [...new Set(entries.flatMap((entry) => Object.keys(entry)))];
  const readRow = rowReader(names);
  if (!readRow) throw new CalendarFileError(`Each entry of the JSON needs ${NEEDED_TEXT}.`);
  const asText = (value: unknown): string => (typeof value === 'string' ? value : JSON.stringify(value));
  return entries.map((entry, index) =>
    readRow(
      names.map((name) => asText(entry[name] ?? '')),
      `entry ${index + 1}`,
    ),
  );
}

export function calendarRows(text: string): CalendarRow[] {
  const start = text.trimStart();
  if (start === '') throw new CalendarFileError('The file is empty.');
  return /^[[{]/.test(start) ? jsonRows(start) : csvRows(text);
}
