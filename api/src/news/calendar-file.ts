import type { NewsEvent } from '@risk-guardian/core/market';
import { readFile, stat } from 'node:fs/promises';
import { CalendarFileError, type CalendarRow, calendarRows } from './calendar-rows';
import { type TimeOptions, timeReader } from './calendar-times';

const MOST_MEGABYTES = 20;
const LONGEST_TITLE = 200;

const IMPACT_WORDS: Record<NewsEvent['impact'], RegExp> = {
  high: /^(high|red)\b/i,
  medium: /^(medium|med|moderate|orange)\b/i,
  low: /^(low|yellow|gr[ae]y|holiday|non.?economic|none)\b/i,
};

export interface CalendarFile {
  events: NewsEvent[];
  /** Rows such as "All Day" and "Tentative". They are never given a time, so they block nothing. */
  untimed: (Pick<CalendarRow, 'place' | 'currency' | 'title'> & { isHighImpact: boolean })[];
}

function eventFrom({ currency, title, impact: word }: CalendarRow, at: number): NewsEvent {
  if (!/^[a-z]{3}$/i.test(currency))
    throw new CalendarFileError(`"${currency}" is not a currency code such as USD.`);
  if (title === '') throw new CalendarFileError('The event has no title.');
  if (title.length > LONGEST_TITLE)
    throw new CalendarFileError(`The title is over ${LONGEST_TITLE} characters.`);
  const impact = (['high', 'medium', 'low'] as const).find((level) => IMPACT_WORDS[level].test(word));
  if (!impact) throw new CalendarFileError(`"${word}" is not an impact. Write High, Medium or Low.`);
  return { currency: currency.toUpperCase(), title, impact, at };
}

/** One row that cannot be read refuses the whole file: a calendar with a hole in it would look complete. */
export function parseCalendar(text: string, options: TimeOptions): CalendarFile {
  const rows = calendarRows(text);
  const timeOf = timeReader(rows, options);
  const file: CalendarFile = { events: [], untimed: [] };
  for (const row of rows) {
    const { place, currency, title, impact } = row;
    // Notes, totals and day headings.
    if (currency === '' && impact === '' && title === '') continue;
    try {
      const at = timeOf(row);
      if (at === null)
        file.untimed.push({ place, currency, title, isHighImpact: IMPACT_WORDS.high.test(impact) });
      else file.events.push(eventFrom(row, at));
    } catch (error) {
      throw error instanceof CalendarFileError
        ? new CalendarFileError(`At ${place}: ${error.message}`)
        : error;
    }
  }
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
