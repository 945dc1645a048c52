import { expect, test } from 'vitest';
import { swapDue } from './swap';
import type { SwapTerms, SymbolSpec } from './symbol';

const at = (time: string): number => Date.parse(`2027-01-${time}Z`);
const HELD = { side: 'buy', volume: '2', currentPrice: '1.25' } as const;

/** On a broker two hours ahead of UTC, whose Wednesday pays for the weekend. */
function pair(unit: SwapTerms['unit'], buy: string): SymbolSpec {
  return {
    name: 'GBPUSD',
    description: '',
    baseCurrency: 'GBP',
    profitCurrency: 'USD',
    digits: 5,
    tickSize: '0.00001',
    contractSize: '100000',
    minVolume: '0.01',
    maxVolume: '100',
    volumeStep: '0.01',
    minDistance: '0',
    tradingHours: null,
    swap: { unit, buy, sell: '1', mondayEndsAt: 22 * 60, nights: [1, 1, 3, 1, 1, 0, 0] },
  };
}

test.each([
  ['accountCurrency', '-6.5', '-13'],
  ['price', '-0.000065', '-10.4'],
  ['profitCurrency', '-6.5', '-10.4'],
  ['baseCurrency', '-6.5', '-13'],
  ['yearlyPercent', '-3.5', '-19.45'],
] as const)('a night given in %s, on an account in pounds', (unit, rate, due) => {
  expect(swapDue(HELD, pair(unit, rate), '0.8', at('11T12:00'), at('11T23:00')).toFixed()).toBe(due);
});

test.each([
  ['Monday, ending just before the rollover', '11T12:00', '11T21:59', '0'],
  ['Monday, ending at the rollover', '11T12:00', '11T22:00', '-2'],
  ['from a rollover already charged', '11T22:00', '12T21:00', '0'],
  ['Wednesday', '13T12:00', '13T23:00', '-6'],
  ['the weekend', '15T23:00', '18T12:00', '0'],
  ['a whole week', '11T12:00', '18T12:00', '-14'],
])('counts the nights: %s', (_, from, until, due) => {
  expect(swapDue(HELD, pair('accountCurrency', '-1'), '1', at(from), at(until)).toFixed()).toBe(due);
});

test('a sell has a rate of its own, and a symbol without terms has no swap', () => {
  const symbol = pair('accountCurrency', '-1');
  const day = [at('11T12:00'), at('12T12:00')] as const;
  expect(swapDue({ ...HELD, side: 'sell' }, symbol, '1', ...day).toFixed()).toBe('2');
  expect(swapDue(HELD, { ...symbol, swap: undefined }, '1', ...day).toFixed()).toBe('0');
});
