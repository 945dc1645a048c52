import { expect, test } from 'vitest';
import { HOUR_MS } from '../values';
import { foldQuote } from './candles';

function fold(quotes, timeframe = '1m', candles = [], limit = 10) {
  for (const [at, bid] of quotes) foldQuote(candles, { at, bid }, timeframe, limit);
  return candles;
}

test('quotes make candles, and a gap makes none', () => {
  expect(
    fold([
      [1, '9.5'],
      [2, '10.5'],
      [3, '9.1'],
      [59_999, '9.9'],
      [180_000, '11'],
    ]),
  ).toEqual([
    { at: 0, open: '9.5', high: '10.5', low: '9.1', close: '9.9' },
    { at: 180_000, open: '11', high: '11', low: '11', close: '11' },
  ]);
});

test('zero and late quotes change nothing', () => {
  expect(
    fold([
      [60_000, '2'],
      [60_001, '0'],
      [5, '1'],
    ]),
  ).toEqual(fold([[60_000, '2']]));
});

test('daily candles stay on the broker’s clock, and old ones are dropped', () => {
  const fromBroker = [{ at: 22 * HOUR_MS, open: '1', high: '1', low: '1', close: '1' }];
  const candles = fold(
    [
      [25 * HOUR_MS, '2'],
      [47 * HOUR_MS, '3'],
      [71 * HOUR_MS, '4'],
    ],
    '1d',
    fromBroker,
    2,
  );
  expect(candles.map(({ at }) => at / HOUR_MS)).toEqual([46, 70]);
});
