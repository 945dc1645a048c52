import BigNumber from 'bignumber.js';
import { z } from 'zod';

/** An exact decimal in plain notation, such as "1.0985". */
export type Decimal = string;
export type Big = BigNumber;

export const ZERO: Big = new BigNumber(0);
const ONE_HUNDREDTH = new BigNumber('0.01');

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

const RECIPROCALS = new Map<Decimal, Big>(
  Array.from({ length: 11 }, (_, places) => [
    new BigNumber(`1e-${places}`).toFixed(),
    new BigNumber(`1e${places}`),
  ]),
);

/** How many steps `value` is. Nearly every step is 1, 0.1, 0.01 or the like, which spares a long division. */
export function inSteps(value: Big, step: Decimal): Big {
  const reciprocal = RECIPROCALS.get(step);
  return reciprocal ? value.times(reciprocal) : value.dividedBy(big(step));
}

export function sum(values: readonly (Big | Decimal)[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), ZERO);
}

export function least(first: Big, second: Big): Big {
  return second.lt(first) ? second : first;
}

export function greatest(first: Big, second: Big): Big {
  return second.gt(first) ? second : first;
}

export function percentOf(percent: Decimal, whole: Big | Decimal): Big {
  return ONE_HUNDREDTH.times(big(percent)).times(typeof whole === 'string' ? big(whole) : whole);
}

export function floorToStep(value: Big, step: Decimal): Big {
  return value.dividedToIntegerBy(big(step)).times(big(step));
}

export function isOnStep(value: Big, step: Decimal): boolean {
  return RECIPROCALS.has(step)
    ? (value.decimalPlaces() ?? 0) <= Math.max(0, step.length - 2)
    : value.modulo(big(step)).isZero();
}

/** For sentences, such as "1,250.00 USD". */
export function moneyText(amount: Big | Decimal, currency: string): string {
  return `${new BigNumber(amount).toFormat(2)} ${currency}`;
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
