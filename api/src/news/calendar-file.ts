import type { NewsEvent } from '@risk-guardian/core/market';
import { readFile, stat } from 'node:fs/promises';
import { CalendarFileError, type CalendarRow, CalendarRowError, calendarRows } from './calendar-rows';
import { type TimeOptions, timeReader } from './calendar-times';

const MOST_MEGABYTES = 20;
const LONGEST_TITLE = 200;

const IMPACT_WORDS: Record<NewsEvent['impact'], RegExp> = {
  high: /^(calendar_importance_)?(high|red)\b/i,
  medium: /^(calendar_importance_)?(medium|med|moderate|orange)\b/i,
  low: /^(calendar_importance_)?(low|yellow|gr[ae]y|holiday|non.?economic|none)\b/i,
};

export interface ListedEvent extends NewsEvent {
  /** The export's own id for this release, where it has one. */
  sourceId?: string | undefined;
}

export type LeftOutRow = Pick<CalendarRow, 'place' | 'currency' | 'title'> & { isHighImpact: boolean };

export interface CalendarFile {
  events: ListedEvent[];
  /** Rows such as "All Day" and "Tentative". They are never given a time, so they block nothing. */
  untimed: LeftOutRow[];
  unreadable: (LeftOutRow & { cause: string })[];
}

function eventFrom({ currency, title, impact: word, id }: CalendarRow, at: number): ListedEvent {
  if (!/^[a-z]{3}$/i.test(currency))
    throw new CalendarRowError(`"${currency}" is not a currency code such as USD.`);
  if (title === '') throw new CalendarRowError('The event has no title.');
  if (title.length > LONGEST_TITLE)
    throw new CalendarRowError(`The title is over ${LONGEST_TITLE} characters.`);
  const impact = (['high', 'medium', 'low'] as const).find((level) => IMPACT_WORDS[level].test(word));
  if (!impact) throw new CalendarRowError(`"${word}" is not an impact. Write High, Medium or Low.`);
  return { currency: currency.toUpperCase(), title, impact, at, ...(id !== '' && { sourceId: id }) };
}

/** An odd row is left out and named. A file that is mostly odd rows is not what it was taken for, and is refused. */
export function parseCalendar(text: string, options: TimeOptions): CalendarFile {
  const rows = calendarRows(text);
  const timeOf = timeReader(rows, options);
  const file: CalendarFile = { events: [], untimed: [], unreadable: [] };
  for (const row of rows) {
    const { place, currency, title, impact } = row;
    // Notes, totals and day headings.
    if (currency === '' && impact === '' && title === '') continue;
    const leftOut = { place, currency, title, isHighImpact: IMPACT_WORDS.high.test(impact) };
    try {
      const at = timeOf(row);
      if (at === null) file.untimed.push(leftOut);
      else file.events.push(eventFrom(row, at));
    } catch (error) {
      if (error instanceof CalendarRowError) file.unreadable.push({ ...leftOut, cause: error.message });
      else
        throw error instanceof CalendarFileError
          ? new CalendarFileError(`At ${place}: ${error.message}`)
          : error;
    }
  }
  const [first] = file.unreadable;
  if (first && file.unreadable.length > file.events.length)
    throw new CalendarFileError(`Most rows cannot be read. At ${first.place}: ${first.cause}`);
  if (file.events.length === 0)
    throw new CalendarFileError('The file holds no event with a date and a time.');
  return file;
}

export async function readCalendarFile(path: string, options: TimeOptions): Promise<CalendarFile> {
  const found = await stat(path).catch(() => null);
  if (!found || found.isDirectory()) throw new CalendarFileError(`There is no file at ${path}.`);
  if (found.size > MOST_MEGABYTES * 2 ** 20)
    throw new CalendarFileError(`The file is over ${MOST_MEGABYTES} MB.`);
  const text = new TextDecoder().decode(await readFile(path));
  if (text.includes('\0'))
    throw new CalendarFileError('The file is not UTF-8 text. Save it as CSV (UTF-8) or JSON.');
  return parseCalendar(text, options);
}
