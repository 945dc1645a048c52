import { aContext, aPosition } from '@/testing/market-fixtures';

import { candleLabel } from './candle-label';
import {
  candlePaths,
  candlesInView,
  candlesSince,
  furthestBack,
  gridPrices,
  priceRange,
  placeTags,
  yOf,
} from './geometry';
import { priceLines } from './lines';

const candle = (at, open = '100', close = '101') => ({ at, open, close, high: '102', low: '99' });
const history = Array.from({ length: 500 }, (_, at) => candle(at));
const times = (inView) => [inView[0].candle.at, inView.at(-1).candle.at];

test('only the candles in view are placed, from the newest back to the very first', () => {
  expect(times(candlesInView(history, { pitch: 10, back: 0 }, 210))).toEqual([479, 499]);
  const oldest = candlesInView(history, { pitch: 10, back: furthestBack(500, 10, 210) }, 210);
  expect(oldest[0]).toMatchObject({ candle: { at: 0 }, x: 10 });
  expect(furthestBack(5, 10, 210)).toBe(0);
});

test('the range takes in a near line, leaves out a far one, and is never flat', () => {
  const inView = [{ candle: candle(0), x: 0 }];
  expect(priceRange(inView, [96], 0.01).low).toBeLessThan(96);
  expect(priceRange(inView, [50], 0.01).low).toBeGreaterThan(98);
  const flat = [{ candle: { at: 0, open: '1', close: '1', high: '1', low: '1' }, x: 0 }];
  expect(yOf(1, priceRange(flat, [], 0.01), 200)).toBeCloseTo(100);
});

test('the grid falls on round prices', () => {
  expect(gridPrices({ low: 1.09812, high: 1.10034 }, 5).map((price) => price.toFixed(4))).toEqual([
    '1.0985',
    '1.0990',
    '1.0995',
    '1.1000',
  ]);
});

test('a candle is a wick and a body in the path of its direction', () => {
  const paths = candlePaths([{ candle: candle(0, '101', '100'), x: 50 }], { low: 98, high: 103 }, 10, 100);
  expect(paths).toEqual({ rising: '', falling: 'M49.5 20h1v60h-1zM46.6 40h6.8v20h-6.8z' });
});

test('a tag stays on its line: it moves aside, then shortens, then gives way', () => {
  const tags = [50, 52, 55, 51, 80, -30].map((y) => ({ y, widths: [80, 20] }));
  expect(placeTags(tags, 10, { width: 250, height: 100 })).toEqual([
    { x: 0, centreY: 50, wording: 0 },
    { x: 82, centreY: 52, wording: 0 },
    { x: 164, centreY: 55, wording: 1 },
    null,
    { x: 0, centreY: 80, wording: 0 },
    { x: 0, centreY: 5, wording: 0 },
  ]);
});

test('candles that begin are counted even while the oldest drop out', () => {
  expect(candlesSince([...history.slice(3), candle(500), candle(501), candle(502)], 499)).toBe(3);
});

test.each(['2026-03-03T22:00Z', '2026-03-04T00:00Z', '2026-03-04T05:00Z'])(
  'a daily candle from %s is the broker’s 4 March, in any zone',
  (start) => {
    for (const zone of ['America/New_York', 'Asia/Tokyo'])
      expect(candleLabel(Date.parse(start), '1d', zone)).toBe('4 Mar');
  },
);

test('lines are drawn for this symbol’s positions and for where auto-protect would fire', () => {
  const positions = [aPosition(), aPosition({ id: 'other', symbol: 'GBPUSD' })];
  const lines = priceLines({ positions, orders: [] }, null, aContext());
  expect(lines.map(({ label, price }) => `${label} ${price}`)).toEqual([
    'Buy 1.00 @ 1.1',
    'SL 1.098',
    'Auto-protect 1.09550',
  ]);
});

test('positions opened at one price share a line that gives their volume together', () => {
  const positions = [aPosition(), aPosition({ id: 'b' }), aPosition({ id: 'c', volume: '0.5' })];
  const entries = priceLines({ positions, orders: [] }, null, aContext()).filter(
    ({ kind }) => kind === 'entry',
  );
  expect(entries.map(({ label }) => label)).toEqual(['Buy 2.50 @']);
});

test.each([
  ['a cap closes sooner', { rules: { ...aContext().rules, maxFloatingLoss: '100' } }, false],
  ['a cap closes later', { rules: { ...aContext().rules, maxIdeaLoss: '1000' } }, true],
  ['the account is only watched', { mode: 'monitor' }, false],
])('the auto-protect line is drawn only where it would fire: %s', (_, changes, isDrawn) => {
  const lines = priceLines({ positions: [aPosition()], orders: [] }, null, aContext(changes));
  expect(lines.some(({ kind }) => kind === 'autoProtect')).toBe(isDrawn);
});
