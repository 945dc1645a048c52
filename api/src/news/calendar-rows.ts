import { parse } from 'csv-parse/sync';

/** A fault in a calendar file, in words for the operator. */
export class CalendarFileError extends Error {}

/** The headings each field goes by, the most telling first. */
const HEADINGS = {
  title: ['event', 'title', 'eventname', 'name', 'description'],
  currency: ['currency', 'currencycode', 'cur', 'ccy', 'country'],
  impact: ['impact', 'importance', 'imp', 'volatility'],
  date: ['date', 'datetime', 'start', 'at', 'timestamp', 'combineddatetime', 'time'],
  time: ['time'],
} as const;
type Field = keyof typeof HEADINGS;
const NEEDED: readonly Field[] = ['title', 'currency', 'impact', 'date'];
const NEEDED_TEXT = 'an event (or title), a currency (or country), an impact and a date';

export interface CalendarRow extends Record<Exclude<Field, 'time'>, string> {
  /** Null where the file has no column for it, and the date holds the time. */
  time: string | null;
  /** Such as "line 12". */
  place: string;
}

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
): ((cells: readonly string[], place: string) => CalendarRow) | null {
  const keys = headings.map(headingKey);
  const columnOf = (field: Field): number =>
    HEADINGS[field].map((name) => keys.indexOf(name)).find((column) => column >= 0) ?? -1;
  if (NEEDED.some((field) => columnOf(field) < 0)) return null;
  const [title, currency, impact, date] = NEEDED.map(columnOf);
  const time = columnOf('time');
  return (cells, place) => {
    const cell = (column = -1): string => tidy(cells[column] ?? '');
    return {
      place,
      title: cell(title),
      currency: cell(currency),
      impact: cell(impact),
      date: cell(date),
      time: time < 0 || time === date ? null : cell(time),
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

function csvRows(text: string): CalendarRow[] {
  for (const delimiter of DELIMITERS) {
    for (const [index, { cells: headings }] of csvRecords(text, delimiter, MOST_TITLE_LINES).entries()) {
      const readRow = rowReader(headings);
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
