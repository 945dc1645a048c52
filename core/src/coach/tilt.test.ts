import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../values';
import {
  NO_HABITS,
  hourlyThreshold,
  overtradeTrigger,
  revengeTrigger,
  tiltScore,
  withClosedTrades,
  withEntries,
  withEntry,
} from '.';

const closed = (volume, net, fields) => ({
  symbol: 'GBPUSD',
  volume,
  net,
  commission: '0',
  closeAt: 0,
  ...fields,
});
const AT = 10 * MINUTE_MS;
const triggerAfter = (trades, symbol = 'GBPUSD', at = AT) =>
  revengeTrigger(symbol, at, trades, withClosedTrades(NO_HABITS, trades));
const hours = (...counts) => counts.flatMap((count, hour) => Array(count).fill(hour * HOUR_MS));

test('with few trades, revenge is measured against the loser, in its symbol only', () => {
  const trades = [closed('0.2', '-30')];
  expect(triggerAfter(trades)).toMatchObject({ kind: 'revenge', minVolume: '0.3', until: AT });
  expect(triggerAfter(trades, 'US30')).toBeNull();
  expect(triggerAfter(trades, 'GBPUSD', AT + 1)).toBeNull();
});

test('with twenty, against their median, after a loss in any symbol; two losses make it tilt', () => {
  const usual = Array.from({ length: 25 }, (_, index) => closed(index % 2 ? '1' : '3', '5'));
  const trades = [...usual, closed('9', '-1', { symbol: 'US30' }), closed('9', '-1', { symbol: 'US30' })];
  expect(triggerAfter(trades)).toMatchObject({ kind: 'tilt', minVolume: '3' });
});

test('the hourly threshold is 6 until there are twenty trades, then twice the median hour, and never under 4', () => {
  expect(hourlyThreshold(withEntries(NO_HABITS, hours(1, 1, 17)))).toBe(6);
  expect(hourlyThreshold(withEntries(NO_HABITS, hours(1, 2, 3, 14)))).toBe(5);
  expect(hourlyThreshold(withEntries(NO_HABITS, hours(...Array(22).fill(1))))).toBe(4);
  expect([3, 6, 60].map((trades) => tiltScore(trades, 6))).toEqual([0.35, 0.7, 1]);
});

test('overtrading lasts until the hour holds too few trades, and one cool-off does not start the next', () => {
  const entries = [0, 5, 10, 15, 20, 25, 30].map((minute) => ({ at: minute * MINUTE_MS }));
  const trigger = (minute, lastCoolOffAt) =>
    overtradeTrigger(minute * MINUTE_MS, entries, NO_HABITS, lastCoolOffAt);
  expect(trigger(31)).toMatchObject({ kind: 'overtrade', minVolume: '0', until: 65 * MINUTE_MS - 1 });
  expect(trigger(65)).toBeNull();
  expect(trigger(61, 30 * MINUTE_MS)).toBeNull();
});

test('entries counted one at a time give the same hours', () => {
  const oneByOne = [0, 1, 2, 0, 0, 1].reduce(withEntry, NO_HABITS);
  expect(oneByOne).toEqual(withEntries(NO_HABITS, hours(3, 1, 2)));
});

test('habits come out the same whether history is counted at once or in parts', () => {
  const trades = [closed('1', '4'), closed('2', '-4'), closed('0.5', '-9', { commission: '-3.5' })];
  const whole = withClosedTrades(NO_HABITS, trades);
  expect(withClosedTrades(withClosedTrades(NO_HABITS, trades.slice(0, 2)), trades.slice(2))).toEqual(whole);
  expect(whole).toMatchObject({ lossesInARow: 2, bySymbol: { GBPUSD: { commissionPerLot: '7' } } });
});
