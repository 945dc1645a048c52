import { type Decimal, type Instant, big } from '@risk-guardian/core/values';
import type { ProviderTime } from './provider-types';

export const WEEKDAYS = [
  'MONDAY',
  'TUESDAY',
  'WEDNESDAY',
  'THURSDAY',
  'FRIDAY',
  'SATURDAY',
  'SUNDAY',
] as const;
export const DAY_MINUTES = 24 * 60;

const TRUSTED_DIGITS = 15;
const PLACES = 10;

/** The decimal that a binary number stands for: 10234.559999999998 is 10234.56, and 1e-7 is 0.0000001. */
export function decimalOf(value: number): Decimal {
  if (!Number.isFinite(value)) throw new RangeError(`The provider sent ${value} in place of a number`);
  const text = String(value);
  if (text.length <= TRUSTED_DIGITS && !text.includes('e')) return text;
  const rounded = big(value).precision(TRUSTED_DIGITS).decimalPlaces(PLACES);
  return rounded.isZero() ? '0' : rounded.toFixed();
}

/** MetaTrader writes "no stop" as zero. */
export function stopOf(price: number | undefined): Decimal | null {
  return price ? decimalOf(price) : null;
}

export function instantOf(time: ProviderTime): Instant {
  return typeof time === 'string' ? Date.parse(time) : time.getTime();
}

/** The provider wants three parts within 26 characters, and may replace the third when a stop or target fills. */
export function providerClientId(clientId: string): string {
  return `RG_${clientId}_0`;
}

export function ourClientId(clientId: string | undefined): string | null {
  return clientId?.match(/^RG_([A-Za-z0-9]{16})(_|$)/)?.[1] ?? null;
}
