import { expect, test } from 'vitest';
import { toSwapTerms } from './swap';

const PAIR = {
  baseCurrency: 'EUR',
  profitCurrency: 'USD',
  marginCurrency: 'EUR',
  swapLong: -6.5,
  swapShort: 2,
};
const terms = (mode, fields = {}) =>
  toSwapTerms({ ...PAIR, swapMode: `SYMBOL_SWAP_MODE_${mode}`, ...fields }, '0.00001', 180);

test.each([
  ['POINTS', {}, { unit: 'price', buy: '-0.000065', sell: '0.00002', mondayEndsAt: 21 * 60 }],
  ['INTEREST_OPEN', {}, { unit: 'yearlyPercent', buy: '-6.5' }],
  ['CURRENCY_SYMBOL', {}, { unit: 'baseCurrency' }],
  ['CURRENCY_SYMBOL', { baseCurrency: 'USD' }, { unit: 'profitCurrency' }],
  ['CURRENCY_MARGIN', { marginCurrency: 'USD' }, { unit: 'profitCurrency' }],
])('%s with %j', (mode, fields, expected) => expect(terms(mode, fields)).toMatchObject(expected));

test.each([
  [{ swapRollover3Days: 'THURDAY' }, [1, 1, 1, 3, 1, 0, 0]],
  [{ swapRollover3Days: 'NONE' }, [1, 1, 1, 1, 1, 0, 0]],
  [{ swapRollover3Days: 'NONE', tradeSessions: { SATURDAY: [{}] } }, [1, 1, 1, 1, 1, 1, 1]],
  [{ swapRollover3Days: 'WEDNESDAY', swapRates: [2, 1, 1, 1, 1, 1, 0] }, [1, 1, 1, 1, 1, 0, 2]],
])('the nights charged with %j', (fields, nights) => expect(terms('POINTS', fields)?.nights).toEqual(nights));

test('a swap-free symbol has no terms', () => {
  expect([terms('DISABLED'), terms('POINTS', { swapLong: 0, swapShort: 0 })]).toEqual([undefined, undefined]);
});
