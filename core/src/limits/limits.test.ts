import { expect, test } from 'vitest';
import { flatBaseline, sampleRules } from '../orders/testing/sample-context';
import { big } from '../values';
import { BalanceWalk, firstLine, limitsOf, remainingDD } from '.';

const baseline = {
  dayBalance: '21000',
  dayEquity: '20400',
  peaks: { closedBalance: '21600', endOfDayBalance: '21000', equity: '22500' },
};
const percent = { dailyLossLimit: '4', dailyLossBasis: 'percent' };
const trailing = { maxDrawdown: '1200', drawdownType: 'trailing' };

test.each([
  [{ dailyLossLimit: '500' }, '19900'],
  [{ ...percent, dayStartBasis: 'balance' }, '20200'],
  [{ ...percent, dayStartBasis: 'higher', dailyPercentOf: 'dayStart' }, '20160'],
  [{ ...percent, dailyPercentOf: 'dayStart' }, '19584'],
])('the daily floor under %j is %s', (rules, floor) => {
  expect(limitsOf(sampleRules(rules), baseline).dailyLoss.floor).toBe(floor);
});

test.each([
  [{ maxDrawdown: '1200', trailStopsAtStart: true }, '18800'],
  [trailing, '20400'],
  [{ ...trailing, trailOn: 'endOfDayBalance' }, '19800'],
  [{ ...trailing, trailOn: 'equity' }, '21300'],
  [{ ...trailing, trailOn: 'equity', trailStopsAtStart: true }, '20000'],
  [{ ...trailing, startBalance: '25000' }, '23800'],
])('the drawdown floor under %j is %s', (rules, floor) => {
  expect(limitsOf(sampleRules(rules), baseline).drawdown.floor).toBe(floor);
});

test('room is under the nearer limit, never negative, and not enlarged by the day’s profit', () => {
  const limits = limitsOf(sampleRules({ dailyLossLimit: '700', maxDrawdown: '1000' }), flatBaseline('19500'));
  expect(['21000', '19400', '18000'].map((equity) => remainingDD(limits, big(equity)).toFixed())).toEqual([
    '700',
    '400',
    '0',
  ]);
  expect(firstLine(limits)).toMatchObject({ name: 'drawdown', line: '19050' });
  expect(remainingDD(limitsOf(sampleRules(), flatBaseline()), big(1))).toBeNull();
});

test('a walk tells the highest balance from the highest at a reset', () => {
  const booked = (kind, profit, at) => ({ kind, profit, commission: '0', swap: '0', at: Date.parse(at) });
  const walk = new BalanceWalk(big(0), { resetTimezone: 'America/New_York', resetTime: '17:00' });
  walk.pass([
    booked('cash', '1000', '2027-02-01T10:00:00Z'),
    booked('charge', '300', '2027-02-01T21:59:00Z'),
    booked('charge', '200', '2027-02-01T22:00:00Z'),
    booked('credit', '900', '2027-02-02T08:00:00Z'),
    booked('charge', '-400', '2027-02-02T09:00:00Z'),
  ]);
  walk.reach(Date.parse('2027-02-09T00:00:00Z'));
  expect([walk.highest.toFixed(), walk.highestAtReset.toFixed()]).toEqual(['1500', '1300']);
});

const paidOut = { peaksSincePayout: { closedBalance: '20300', endOfDayBalance: '20100', equity: '20700' } };

test.each([
  [{ maxDrawdown: '1200' }, '18800'],
  [{ maxDrawdown: '1200', afterPayout: 'floorToStart' }, '20000'],
  [{ maxDrawdown: '1200', afterPayout: 'trailRestarts' }, '18800'],
  [trailing, '20400'],
  [{ ...trailing, afterPayout: 'floorToStart' }, '20400'],
  [{ ...trailing, afterPayout: 'floorToStart', trailOn: 'endOfDayBalance' }, '20000'],
  [{ ...trailing, afterPayout: 'trailRestarts' }, '19100'],
  [{ ...trailing, afterPayout: 'trailRestarts', startBalance: '21000' }, '19100'],
  [{ ...trailing, afterPayout: 'trailRestarts', trailOn: 'equity' }, '19500'],
])('after a payout, the drawdown floor under %j is %s', (rules, floor) => {
  expect(limitsOf(sampleRules(rules), { ...baseline, ...paidOut }).drawdown.floor).toBe(floor);
});

test('the trader’s own daily stop has no buffer, and counts towards the room and the first line', () => {
  const limits = limitsOf(sampleRules({ dailyLossLimit: '1000', ownDailyLimit: '400' }), flatBaseline());
  expect(firstLine(limits)).toEqual({ name: 'ownDaily', amount: '400', floor: '19600', line: '19600' });
  expect(['19900', '25000'].map((equity) => remainingDD(limits, big(equity)).toFixed())).toEqual([
    '300',
    '400',
  ]);
});
