import BigNumber from 'bignumber.js';
import { z } from 'zod';

/** An exact decimal in plain notation, such as "1.0985". */
export type Decimal = string;
export type Big = BigNumber;

export const ZERO: Big = new BigNumber(0);
export const ONE: Big = new BigNumber(1);
/** The decimal places to which brokers round money. */
export const CENTS = 2;

/** Parsing costs more than the arithmetic, and the same few limits, steps and prices are parsed again and again. */
const parsed = new Map<Decimal, Big>();
const MOST_PARSED = 2048;

export function big(value: Decimal | number): Big {
  if (typeof value === 'number') return new BigNumber(value);
  let known = parsed.get(value);
  if (!known) {
    known = new BigNumber(value);
    if (parsed.size >= MOST_PARSED) parsed.clear();
    parsed.set(value, known);
  }
  return known;
}

/** Nearly every step is 1, 0.1, 0.01 or the like, which spares a long division. */
export const PLACES_OF_STEP: ReadonlyMap<Decimal, number> = new Map(
  Array.from({ length: 11 }, (_, places) => [new BigNumber(`1e-${places}`).toFixed(), places]),
);

/** How many whole steps `dividend / divisor` is. */
export function wholeSteps(dividend: Big, divisor: Big, step: Decimal): Big {
  return dividend.dividedToIntegerBy(divisor.times(big(step)));
}

export function sum(values: readonly (Big | Decimal)[]): Big {
  let total = ZERO;
  for (const value of values) {
    const term = typeof value === 'string' ? big(value) : value;
    if (!term.isZero()) total = total === ZERO ? term : total.plus(term);
  }
  return total;
}

export function least(first: Big, second: Big): Big {
  return second.lt(first) ? second : first;
}

export function greatest(first: Big, second: Big): Big {
  return second.gt(first) ? second : first;
}

export function percentOf(percent: Decimal, whole: Big | Decimal): Big {
  return big(`${percent}e-2`).times(typeof whole === 'string' ? big(whole) : whole);
}

export function floorToStep(value: Big, step: Decimal): Big {
  return value.dividedToIntegerBy(big(step)).times(big(step));
}

export function isOnStep(value: Big, step: Decimal): boolean {
  const places = PLACES_OF_STEP.get(step);
  return places === undefined ? value.modulo(big(step)).isZero() : (value.decimalPlaces() ?? 0) <= places;
}

const CURRENCY_SIGNS: Record<string, string> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥' };

interface MoneyStyle {
  /** Puts a plus before a gain. */
  signed?: boolean;
  /** Leaves out the cents. */
  whole?: boolean;
}

/** Money as screens and sentences write it: "$1,250.00", or "99.00 CZK" where the sign is not well known. */
export function moneyText(
  amount: Big | Decimal,
  currency: string,
  { signed, whole }: MoneyStyle = {},
): string {
  const places = whole || currency === 'JPY' ? 0 : 2;
  const value = new BigNumber(amount).decimalPlaces(places);
  const sign = value.lt(ZERO) ? '-' : signed && value.gt(ZERO) ? '+' : '';
  const digits = value.abs().toFormat(places);
  const currencySign = CURRENCY_SIGNS[currency];
  return currencySign ? `${sign}${currencySign}${digits}` : `${sign}${digits} ${currency}`;
}

/** A decimal that we worked out or the broker gave. */
export const decimal = z.string();

const PLAIN_DECIMAL = /^-?\d{1,15}(\.\d{1,10})?$/;
const NOT_A_DECIMAL =
  'must be a decimal in a string, such as "1.5", with at most 15 digits before the point and 10 after';

/** A decimal from outside. */
export const givenDecimal = z
  .string({ error: NOT_A_DECIMAL })
  .regex(PLAIN_DECIMAL, { error: NOT_A_DECIMAL, abort: true });

export const positiveDecimal = givenDecimal.refine((value) => Number(value) > 0, 'must be above 0');

export const percent = givenDecimal.refine(
  (value) => big(value).gte(0) && big(value).lte(100),
  'must be between 0 and 100',
);
