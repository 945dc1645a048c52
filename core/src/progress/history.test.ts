import { expect, test } from 'vitest';
import { big } from '../values';
import { curveThrough, profitOverStart } from '.';

const deposits = (...amounts) => amounts.map((amount) => ({ at: 0, kind: 'cash', amount }));

test.each([
  ['a later deposit is no profit', '10000', deposits('10000', '5000'), false, '600'],
  ['unless the start balance has it already', '15000', deposits('10000', '5000'), false, '600'],
  ['a start balance set under the first deposit stands', '15000', deposits('15400'), false, '600'],
  ['in a history cut short, every deposit is a later one', '10000', deposits('5000'), true, '600'],
])('%s', (_name, start, transfers, isCutShort, profit) => {
  expect(profitOverStart(big('15600'), big(start), transfers, isCutShort).toFixed()).toBe(profit);
});

test('a long curve is thinned, and keeps its ends, its peak and its dip', () => {
  const change = (at) => ({ 1234: '900', 1235: '-1800', 1236: '900' })[at] ?? (at % 2 ? '-1' : '1');
  const steps = Array.from({ length: 3000 }, (_, at) => ({ at, change: change(at) }));
  const points = curveThrough(steps, -1, { at: 3000, balance: '5000' });
  const balances = points.map(({ balance }) => Number(balance));
  expect(points.length).toBeLessThanOrEqual(400);
  expect([points[0].at, points.at(-1).at, Math.max(...balances) - Math.min(...balances)]).toEqual([
    -1, 3000, 1800,
  ]);
});
