import { expect, test } from 'vitest';
import { GuardState, storedState } from './guard-state';

const stateOf = (json) => new GuardState(storedState.parse(json), { saveState() {}, touchState() {} });

test('an auto-close and a cancellation that format 6 stored half done go on', () => {
  const step = { positionId: '7', symbol: 'EURUSD', side: 'buy', volume: '1', attempts: 3, sentAfterMs: 0 };
  const closes = [{ ...step, closedAfterMs: null, price: null, net: null, problem: 'Requote.' }];
  const levels = { line: '9700', floor: '9600', equity: '9690' };
  const receipt = { ...levels, closes, cancelledOrders: 0, flatAfterMs: null, balanceAfter: null };
  const episode = {
    serial: 4,
    cause: 'dailyLoss',
    message: 'Why.',
    trippedAt: 1,
    until: 2,
    hasToldOfFailure: true,
    receipt,
  };
  const { liquidations } = stateOf({ episode, cancelling: { 9: { reason: 'news', message: 'Why.' } } });
  expect(liquidations.all).toMatchObject([{ ...episode, isAtLine: true }]);
  expect(Object.keys(liquidations.cancelling)).toEqual(['9']);
  expect(stateOf({ episode: null }).liquidations.all).toEqual([]);
});

test('two accounts share none of their defaults', () => {
  const [first, second] = [stateOf({}), stateOf({})];
  first.conduct.markJudged('in:1', 5);
  first.requests.count(0, 'trades');
  expect([second.conduct.isJudged('in:1'), second.requests.countOn(0, 'trades')]).toEqual([false, 0]);
});
