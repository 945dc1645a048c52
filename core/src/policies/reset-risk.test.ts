import { expect, test } from 'vitest';
import { limitsOf, peaksAt, tradingDayAt } from '../limits';
import { defaultRules } from '../rules';
import { big, moneyText } from '../values';
import { resetRisk } from './reset-risk';

const at = (time) => Date.parse(`2027-01-12T${time}Z`);
/** 30 a night on a lot, charged at midnight UTC. */
const SWAP = {
  unit: 'accountCurrency',
  buy: '-30',
  sell: '0',
  mondayEndsAt: 1440,
  nights: [1, 1, 3, 1, 1, 0, 0],
};

/** One lot held on a day that opened at 10,000, with a floor at 9,500 and its line at 9,550. */
function decide(time, equity, { balance = '10000', symbol = {}, ...changed } = {}) {
  const rules = { ...defaultRules('UTC'), dailyLossLimit: '500', autoProtectBufferPct: '10', ...changed };
  const baseline = {
    dayBalance: '10000',
    dayEquity: '10000',
    peaks: peaksAt('10000'),
    peaksSincePayout: null,
  };
  const decision = resetRisk({
    rules,
    baseline,
    balance,
    now: at(time),
    canClose: true,
    equity: big(equity),
    limits: limitsOf(rules, baseline),
    today: tradingDayAt(at(time), rules),
    lockouts: [],
    positions: [{ id: '1', symbol: 'US30', side: 'buy', volume: '1', currentPrice: '40000' }],
    orders: [],
    symbol: () => ({ tradingHours: null, tickSize: '1', ...symbol }),
    tickValue: () => '1',
    money: (amount) => moneyText(amount, 'USD'),
  });
  return { ...decision, does: decision.actions?.[0].type };
}

test('a carried loss is told at any hour, and closed in the last five minutes', () => {
  const won = { balance: '10400', dayStartBasis: 'balance' };
  expect(decide('09:00', '9950.01', won)).toMatchObject({ does: undefined, askAtEquity: 9950 });
  expect(decide('09:00', '9950', won)).toMatchObject({ does: 'notify', askAt: at('23:55') });
  expect(decide('23:55', '9950', won).does).toBe('close');
  expect(decide('23:55', '9950', { ...won, autoProtect: false }).does).toBe('notify');
});

test('a market that shuts early is closed in its own last five minutes', () => {
  const tuesdayUntilNine = [{ from: 1440, to: 1440 + 21 * 60 }];
  const early = { balance: '10400', dayStartBasis: 'higher', symbol: { tradingHours: tuesdayUntilNine } };
  expect(['20:54', '20:55', '21:00'].map((time) => decide(time, '9900', early).does)).toEqual([
    'notify',
    'close',
    'notify',
  ]);
});

test('swap still to be charged counts, also on a day that starts from equity', () => {
  expect(decide('23:56', '9580').does).toBeUndefined();
  expect(decide('23:56', '9580.01', { symbol: { swap: SWAP } }).does).toBeUndefined();
  expect(decide('23:56', '9580', { symbol: { swap: SWAP } }).actions[0]).toMatchObject({
    type: 'close',
    why: expect.stringContaining('less $30.00 of swap'),
    endsDayAt: { line: '9580', floor: '9500' },
  });
});
