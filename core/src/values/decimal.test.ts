import fc from 'fast-check';
import { expect, test } from 'vitest';
import { big, percentOf, wholeSteps } from './decimal';

const amount = fc
  .tuple(fc.bigInt({ min: 1n, max: 10n ** 25n }), fc.integer({ min: 0, max: 22 }))
  .map(([digits, places]) => big(`${digits}e-${places}`));
const step = fc.constantFrom('1', '0.1', '0.01', '0.00001', '0.25', '5');

test('whole steps are those of a long division, also on a boundary and a hair to either side of it', () => {
  const hair = fc.constantFrom('0', '1e-40', '-1e-40', '1e-13', '-1e-13', '1e-9', '-1e-9', '0.37', '-2');
  fc.assert(
    fc.property(amount, step, fc.nat(1e9), hair, (divisor, size, count, offset) => {
      const unit = divisor.times(size);
      const dividend = unit.times(count).times(big(offset).plus(1));
      expect(String(wholeSteps(dividend, divisor, size))).toBe(String(dividend.idiv(unit)));
    }),
    { seed: 7, numRuns: 3000 },
  );
});

test('whole steps are exact between any two amounts', () => {
  fc.assert(
    fc.property(amount, amount, step, (dividend, divisor, size) =>
      dividend.idiv(divisor.times(size)).eq(wholeSteps(dividend, divisor, size)),
    ),
    { seed: 8, numRuns: 3000 },
  );
});

test('a percentage is exact', () => {
  expect(percentOf('0.07', '100000.01').toFixed()).toBe('70.000007');
});
