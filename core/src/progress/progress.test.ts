import { expect, test } from 'vitest';
import { flatBaseline, sampleRules } from '../orders/testing/sample-context';
import { big, sum } from '../values';
import { challengeOf, meetsEveryTerm, safePayoutOf, tallyDays, targetMargin } from '.';

function challengeAfter(patch, nets) {
  const rules = sampleRules({ phaseTarget: '1000', ...patch });
  const days = nets.map((net) => ({ net: String(net), hasEntry: true }));
  return challengeOf(rules, sum(days.map(({ net }) => net)), tallyDays(rules, days), false);
}

test.each([
  [{}, [999.99], false],
  [{}, [1000], true],
  [{ bestDayPct: '50' }, [5000], false],
  [{ bestDayPct: '50' }, [5000, 3000, 2000], true],
  [{ bestDayPct: '40' }, [500, 550, -150, 600, 400], true],
  [{ bestDayPct: '40' }, [1100, 1500, 900, -400], false],
  [{ bestDayPct: '35' }, [2450, 2450, 2100], true],
  [{ bestDayPct: '35' }, [2450.01, 2449.99, 2100], false],
  [{ minTradingDays: 3 }, [1200, -1, 0], true],
  [{ minTradingDays: 3, minDayProfit: '500' }, [500, 500, 499.99], false],
  [{ minTradingDays: 3, minDayProfit: '500' }, [500, 500, 500], true],
])('under %j, days of %j meet every term: %s', (rules, nets, isMet) => {
  expect(meetsEveryTerm(challengeAfter(rules, nets))).toBe(isMet);
});

test('a position held over several days is one trading day', () => {
  const days = [
    { net: '0', hasEntry: true },
    { net: '700', hasEntry: false },
  ];
  expect(tallyDays(sampleRules(), days).tradingDays).toBe(1);
});

test('the best day has a share only of a profit, and there is no challenge without a target', () => {
  expect(challengeAfter({}, [520, 500, 500, 500, 500, 500, 480]).bestDayShare).toBe('14.86');
  expect(challengeAfter({}, [300, -400])).toMatchObject({ profit: '-100', bestDayShare: null });
  expect(challengeAfter({ phaseTarget: null }, [300])).toBeNull();
});

test('the target has a margin only while it is met and days are missing', () => {
  expect(targetMargin(challengeAfter({ minTradingDays: 2 }, [1250])).toFixed()).toBe('250');
  expect(targetMargin(challengeAfter({ minTradingDays: 2 }, [900]))).toBeNull();
  expect(targetMargin(challengeAfter({ minTradingDays: 1 }, [1250]))).toBeNull();
});

const trailing = { drawdownType: 'trailing' };

test.each([
  [{}, '23000.75', '23000.75', '3000'],
  [{ maxDrawdown: null }, '23000', '100', '3000'],
  [{}, '19500', '19500', '0'],
  [{}, '23000', '20000', '1799'],
  [{ afterPayout: 'floorToStart' }, '23000', '23000', '2799'],
  [{ afterPayout: 'floorToStart' }, '23000.01', '23000.01', '2800'],
  [{ afterPayout: 'floorToStart' }, '20150', '20150', '0'],
  [trailing, '23000', '23000', '1799'],
  [{ ...trailing, trailStopsAtStart: true }, '23000', '23000', '2799'],
  [{ ...trailing, afterPayout: 'trailRestarts' }, '23000', '21300', '3000'],
  [{ ...trailing, afterPayout: 'trailRestarts' }, '23000', '21200', '0'],
])('under %j, a balance of %s and equity of %s can pay out %s', (patch, balance, equity, payout) => {
  const rules = sampleRules({ maxDrawdown: '2000', autoProtectBufferPct: '10', ...patch });
  const money = { balance: big(balance), equity: big(equity), profit: big(balance).minus(20000) };
  expect(safePayoutOf(rules, flatBaseline(balance), money)).toBe(payout);
});
