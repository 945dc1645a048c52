import { TZDate } from '@date-fns/tz';
import { t } from '@lingui/core/macro';
import { timeZone } from '@risk-guardian/core/values';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

export { moneyText as formatMoney } from '@risk-guardian/core/values';

/** Finds what `formatMoney` wrote, here or in the server's sentences. Only these codes count, since "1.00 DAX" is a size. */
export function amountPattern(currencies: readonly string[]): RegExp {
  const digits = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
  const codes = currencies.filter((code) => /^\w+$/.test(code));
  const forms = [`[$€£¥]${digits}`, ...codes.map((code) => String.raw`\d+(?:,\d{3})*\.\d\d ${code}\b`)];
  return new RegExp(`[+-]?(?:${forms.join('|')})`, 'g');
}

export function hideAmounts(text: string, pattern: RegExp): string {
  return text.replace(pattern, '••••');
}

let knownZone: string | undefined;
AppState.addEventListener('change', () => (knownZone = undefined));

/** For a phone set to a bare offset, or to a zone newer than our data. These names have their sign reversed. */
function zoneOfOffset(): string {
  const hoursBehind = Math.round(new Date().getTimezoneOffset() / 60);
  return hoursBehind === 0 ? 'UTC' : `Etc/GMT${hoursBehind > 0 ? '+' : ''}${hoursBehind}`;
}

/** Asking the system is slow, so it is asked again only when the app has been away. */
export function deviceTimezone(): string {
  knownZone ??= timeZone.safeParse(getCalendars()[0].timeZone).data ?? zoneOfOffset();
  return knownZone;
}

/** America/New York */
export function zoneLabel(zone: string): string {
  return zone.replaceAll('_', ' ');
}

/** An instant in a date-fns pattern. Times are shown in the phone's zone unless another is named. */
export function formatInstant(at: number, pattern: string, zone = deviceTimezone()): string {
  return format(new TZDate(at, zone), pattern);
}

/** A calendar date (YYYY-MM-DD), which belongs to no zone, in a date-fns pattern. */
export function formatDate(date: string, pattern = 'EEE d MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** 14:05 */
export function formatTime(at: number, zone?: string): string {
  return formatInstant(at, 'HH:mm', zone);
}

/** Tue 5 Jan */
export function formatDay(at: number, zone?: string): string {
  return formatInstant(at, 'EEE d MMM', zone);
}

/** Tue 5 Jan, 14:05 */
export function formatDateTime(at: number, zone?: string): string {
  return formatInstant(at, 'EEE d MMM, HH:mm', zone);
}

/** 29:59, or 3:04:05 from an hour up. */
export function formatCountdown(leftMs: number): string {
  const seconds = Math.max(0, Math.ceil(leftMs / 1000));
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) => String(part).padStart(2, '0'));
  return (hours > 0 ? [hours, ...rest] : rest).join(':');
}

/** A length of time in its two largest units: 45 s, 12 min, 3 h 5 min, 2 d 4 h. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  const minutes = Math.floor(seconds / 60) % 60;
  const hours = Math.floor(seconds / 3600) % 24;
  const days = Math.floor(seconds / 86_400);
  if (days > 0) return hours > 0 ? t`${days} d ${hours} h` : t`${days} d`;
  if (hours > 0) return minutes > 0 ? t`${hours} h ${minutes} min` : t`${hours} h`;
  return minutes > 0 ? t`${minutes} min` : t`${seconds} s`;
}
