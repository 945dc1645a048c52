import { expect, test } from 'vitest';
import { big, percentOf, wholeSteps } from './decimal';

test.each([
  ['0.3', '0.1', '0.01', '300'],
  ['0.29999999999999999999999999', '0.1', '0.01', '299'],
  ['100', '7', '0.25', '57'],
  ['1', '300', '0.01', '0'],
])('%s / %s is, in whole steps of %s, %s', (dividend, divisor, step, steps) => {
  expect(wholeSteps(big(dividend), big(divisor), step).toFixed()).toBe(steps);
});

test('a percentage is exact', () => {
  expect(percentOf('0.07', '100000.01').toFixed()).toBe('70.000007');
});
