import { t } from '@lingui/core/macro';
import { big, givenDecimal, type Decimal } from '@risk-guardian/core/values';

/** An empty field has neither a value nor a problem. */
export interface Typed {
  value: Decimal | null;
  problem: string | null;
}

interface Reading {
  /** A price that the number should be close to, which tells 150,250 yen from 150,250 bitcoin dollars. */
  near?: Decimal | null;
  /** Money has no third decimal, so "10.000" may be ten thousand. */
  isMoney?: boolean;
  allowZero?: boolean;
}

const PLAIN = /^(\d*)[.,]?(\d*)$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNITS = /^[$€£¥]\s*|\s*[$€£¥%]$/g;

const failed = (problem: string): Typed => ({ value: null, problem });

/** Arabic and Persian keypads type digits and a decimal mark of their own. */
function inLatinDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');
}

function isNear(value: Decimal, price: Decimal): boolean {
  return big(value).times(10).gt(price) && big(value).lt(big(price).times(10));
}

function checked(digits: string, { allowZero }: Reading): Typed {
  const value = big(digits).toFixed();
  if (!givenDecimal.safeParse(value).success) return failed(t`That number has too many digits.`);
  return value === '0' && !allowZero ? failed(t`Enter a number above 0.`) : { value, problem: null };
}

/** Reads a number as people type it. A comma is never dropped on a guess: "1,5" is 1.5, and "1,000" is asked about. */
export function parseTyped(typed: string, reading: Reading = {}): Typed {
  if (typed.trim() === '') return { value: null, problem: null };
  const withUnit = inLatinDigits(typed).trim();
  if (reading.isMoney && withUnit.endsWith('%')) return failed(t`Enter an amount, not a percentage.`);
  const text = withUnit.replace(UNITS, '');
  const plain = /\d/.test(text) ? PLAIN.exec(text) : null;
  const grouped = GROUPED.exec(text);
  const asPlain = plain && `${plain[1] || 0}.${plain[2] || 0}`;
  const asGrouped = grouped && `${grouped[1]?.replace(/\D/g, '')}.${grouped[3] || 0}`;

  if (asPlain && asGrouped) {
    const { near, isMoney } = reading;
    const likely = near && [asPlain, asGrouped].find((value) => isNear(value, near));
    if (likely) return checked(likely, reading);
    if (text.includes(',') || isMoney) {
      const large = big(asGrouped).toFixed();
      const small = text.endsWith('0') ? text.replace(/[.,]?0+$/, '') : `${text}0`;
      return failed(t`“${text}” can be read two ways. Type ${large} or ${small}.`);
    }
  }
  const digits = asPlain ?? asGrouped;
  return digits ? checked(digits, reading) : failed(t`Enter a number, such as 1.5.`);
}
