import { expect, test } from 'vitest';
import { GBPUSD } from '../orders/testing/sample-context';
import { big } from '../values';
import { conversionSymbol, lastTradingMoment, tradingSpanFrom, trustedTickValue, valuePerLot } from '.';

const pair = (name, fields) => ({
  ...GBPUSD,
  name,
  baseCurrency: name.slice(0, 3),
  profitCurrency: name.slice(3, 6),
  ...fields,
});
const [EURGBP, USDJPY, GBPJPY] = [
  pair('EURGBP'),
  pair('USDJPY.m', { tickSize: '0.001' }),
  pair('GBPJPY', { tickSize: '0.001' }),
];
const GOLD = pair('USDUSD', { name: 'XAUUSD', tickSize: '0.01', contractSize: '100' });
const UK100 = pair('GBPGBP', { name: 'UK100', tickSize: '0.01', contractSize: '1' });
const quoted = (symbol, price) => ({ symbol, quote: { bid: price, ask: price } });

test('profit is converted through the pair that holds both currencies, whatever its name', () => {
  const nikkei = pair('USDJPY', { name: 'JP225', contractSize: '100' });
  const offered = [nikkei, GBPUSD, EURGBP, USDJPY, GBPJPY];
  expect([GBPUSD, EURGBP, USDJPY, GBPJPY].map((symbol) => conversionSymbol(symbol, 'USD', offered))).toEqual([
    null,
    GBPUSD,
    USDJPY,
    USDJPY,
  ]);
});

test('an index is converted through a currency pair, and never through its own price', () => {
  const nikkei = pair('USDJPY', { name: 'JP225', contractSize: '100' });
  expect(conversionSymbol(UK100, 'USD', [UK100, GBPUSD])).toBe(GBPUSD);
  expect(conversionSymbol(nikkei, 'USD', [nikkei, USDJPY])).toBe(USDJPY);
  expect(conversionSymbol(nikkei, 'USD', [nikkei])).toBeNull();
});

test('a dollar index on a yen account is valued in yen', () => {
  const dow = pair('USDUSD', { name: 'US30', tickSize: '0.01', contractSize: '1' });
  expect(trustedTickValue(dow, '0.01', 'JPY', quoted(USDJPY, '160')).tickValue).toBe('1.6');
});

test.each([
  [EURGBP, '1.1875', quoted(GBPUSD, '1.25'), '1.1875'],
  [EURGBP, '1.18', quoted(GBPUSD, '1.25'), '1.25'],
  [EURGBP, '0.1', null, '0.1'],
  [GBPJPY, '0.06', quoted(USDJPY, '150'), '0.6666666667'],
  [GBPUSD, '0.1', null, '1'],
  [GOLD, '0.1', null, '1'],
  [UK100, '0.01', quoted(GBPUSD, '1.25'), '0.0125'],
  [UK100, '0.01', null, '0.01'],
])(
  'a tick value over 5% too small gives way to ours (case %#)',
  (symbol, reported, conversion, tickValue) => {
    expect(trustedTickValue(symbol, reported, 'USD', conversion)).toEqual({
      tickValue,
      isTickValueDerived: tickValue !== reported,
    });
  },
);

test('a market that runs from Sunday to Friday is one stretch', () => {
  const symbol = {
    ...GBPUSD,
    tradingHours: [
      { from: 0, to: 7080 },
      { from: 9960, to: 10_080 },
    ],
  };
  const [friday, sunday] = [Date.parse('2027-02-05T22:00Z'), Date.parse('2027-02-07T22:00Z')];
  expect(tradingSpanFrom(friday, symbol)).toEqual({ from: sunday, until: Date.parse('2027-02-12T22:00Z') });
  expect([friday - 5, sunday - 5, sunday + 5].map((at) => lastTradingMoment(at, symbol))).toEqual([
    friday - 5,
    friday,
    sunday + 5,
  ]);
});

test('a move is valued exactly, whatever the tick size', () => {
  expect(valuePerLot(big('0.5'), '0.001', '0.67341').toFixed()).toBe('336.705');
  expect(valuePerLot(big('0.09'), '0.03', '1').toFixed()).toBe('3');
});
