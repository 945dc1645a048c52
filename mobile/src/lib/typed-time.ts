import { timeOfDay } from '@risk-guardian/core/values';

const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2}))?\s*([ap]m)?$/;

/** "9", "930", "9.30" and "9:30 pm" as HH:mm; null for what is no time. "24:00" is the next midnight. */
export function parseTime(typed: string): string | null {
  const [, typedHours, minutes = '00', half] = TYPED_TIME.exec(typed.trim().toLowerCase()) ?? [];
  if (!typedHours) return null;
  let hours = Number(typedHours);
  if (half) {
    if (hours < 1 || hours > 12) return null;
    hours = (hours % 12) + (half === 'pm' ? 12 : 0);
  }
  if (hours === 24 && minutes === '00') hours = 0;
  return timeOfDay.safeParse(`${String(hours).padStart(2, '0')}:${minutes}`).data ?? null;
}
