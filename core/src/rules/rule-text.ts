import { moneyText } from '../values';
import type { RuleField, RuleSet } from './rule-set';
import { type NumberUnit, RULES, isChoiceField, isNumberField, unitOf } from './rule-table';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const counted =
  (noun: string) =>
  (count: string): string =>
    `${count} ${noun}${Number(count) === 1 ? '' : 's'}`;

const NUMBER_TEXTS: Record<NumberUnit, (value: string, currency: string) => string> = {
  money: moneyText,
  percent: (value) => `${value}%`,
  ratio: (value) => value,
  trades: (value) => value,
  lots: counted('lot'),
  days: counted('day'),
  minutes: (value) => `${value} min`,
};

/** "Mon–Fri" for three or more days in a row, else each day's name. */
function daysText(days: readonly number[]): string {
  const names = WEEKDAYS.filter((_, index) => days.includes(index + 1));
  const isRun = names.length > 2 && Math.max(...days) - Math.min(...days) === names.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(' ');
}

/** One rule's value as it reads in a sentence, such as "5%" or "30 min". */
export function ruleValueText(field: RuleField, rules: RuleSet, currency: string): string {
  const value = rules[field];
  if (Array.isArray(value)) {
    const spans = value.map(({ days, start, end }) => `${daysText(days)} ${start}–${end}`);
    return spans.join(', ') || 'any time';
  }
  if (value === null) return field === 'sessionTimezone' ? 'the reset zone' : 'off';
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  const text = String(value);
  if (isNumberField(field)) return NUMBER_TEXTS[unitOf(field, rules)](text, currency);
  const words: Record<string, string> = isChoiceField(field) ? RULES[field].choices : {};
  return words[text] ?? text;
}
