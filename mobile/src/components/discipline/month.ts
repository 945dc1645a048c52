import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Months are YYYY-MM, and dates YYYY-MM-DD. */
export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, by: number): string {
  return lightFormat(addMonths(parseISO(month), by), 'yyyy-MM');
}

/** Every week, Monday first, that has a day in the month. */
export function weeksOf(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfISOWeek(monday) }).map((day) =>
      lightFormat(day, 'yyyy-MM-dd'),
    ),
  );
}
