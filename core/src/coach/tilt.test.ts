import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../values';
import { NO_HABITS, hourlyThreshold, overtradeSignal, revengeSignal, withClosedTrades, withEntries } from '.';

const closed = (volume, net, fields) => ({
  symbol: 'GBPUSD',
  volume,
  net,
  commission: '0',
  closeAt: 0,
  ...fields,
});
const attempt = (volume, fields) => ({ symbol: 'GBPUSD', volume, at: 10 * MINUTE_MS, ...fields });
const signalAfter = (trades, order) => revengeSignal(order, trades, withClosedTrades(NO_HABITS, trades));

test('with few trades, revenge is measured against the loser, in its symbol only', () => {
  const trades = [closed('0.2', '-30')];
  expect(signalAfter(trades, attempt('0.3'))).toMatchObject({
    kind: 'revenge',
    score: 0.7,
    startsCoolOff: true,
  });
  expect(signalAfter(trades, attempt('0.29')).startsCoolOff).toBe(false);
  expect(signalAfter(trades, attempt('5', { symbol: 'US30' }))).toBeNull();
  expect(signalAfter(trades, attempt('5', { at: 10 * MINUTE_MS + 1 }))).toBeNull();
});

test('with twenty, against their median, after a loss in any symbol; two losses make it tilt', () => {
  const usual = Array.from({ length: 25 }, (_, index) => closed(index % 2 ? '1' : '3', '5'));
  const trades = [...usual, closed('9', '-1', { symbol: 'US30' }), closed('9', '-1', { symbol: 'US30' })];
  expect(signalAfter(trades, attempt('3'))).toMatchObject({ kind: 'tilt', startsCoolOff: true });
  expect(signalAfter(trades, attempt('2.99')).startsCoolOff).toBe(false);
});

test('the hourly threshold is 6 until there are twenty trades, then twice the median hour', () => {
  const hours = (...counts) => counts.flatMap((count, hour) => Array(count).fill(hour * HOUR_MS));
  expect(hourlyThreshold(withEntries(NO_HABITS, hours(1, 1, 17)))).toBe(6);
  expect(hourlyThreshold(withEntries(NO_HABITS, hours(1, 2, 3, 14)))).toBe(5);
  expect([3, 6, 60].map((trades) => overtradeSignal(trades, NO_HABITS).score)).toEqual([0.35, 0.7, 1]);
});

test('habits come out the same whether history is counted at once or in parts', () => {
  const trades = [closed('1', '4'), closed('2', '-4'), closed('0.5', '-9', { commission: '-3.5' })];
  const whole = withClosedTrades(NO_HABITS, trades);
  expect(withClosedTrades(withClosedTrades(NO_HABITS, trades.slice(0, 2)), trades.slice(2))).toEqual(whole);
  expect(whole).toMatchObject({ lossesInARow: 2, bySymbol: { GBPUSD: { commissionPerLot: '7' } } });
});
