import { moneyText } from '../values';
import type { RuleField, RuleSet } from './rule-set';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const CHOICES: Record<string, string> = {
  amount: 'money',
  startBalance: 'start balance',
  dayStart: 'day’s start',
  higher: 'the higher of balance and equity',
  closedBalance: 'closed balance',
  endOfDayBalance: 'end-of-day balance',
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
  switch (field) {
    case 'dailyLossLimit':
      return rules.dailyLossBasis === 'percent' ? `${text}%` : moneyText(text, currency);
    case 'startBalance':
    case 'maxDrawdown':
    case 'profitTargetDaily':
      return moneyText(text, currency);
    case 'autoProtectBufferPct':
    case 'riskPerTradePct':
      return `${text}%`;
    case 'cooldownMinutes':
    case 'newsBlackoutMinutes':
      return `${text} min`;
    default:
      return CHOICES[text] ?? text;
  }
}
