import { getBalanceCurve } from '@risk-guardian/core/wire';
import { screen } from '@testing-library/react-native';

import { fakeServer } from '@/testing/fake-server';
import { anAccount, NOW } from '@/testing/fixtures';
import { renderApp, tap } from '@/testing/render-app';

import { curveShape } from './curve-shape';

const MINUTE = 60_000;
const { rules } = anAccount();
const open = (changes) => renderApp('/', { accounts: [anAccount(changes)] });

const challenge = {
  target: '1000',
  profit: '600',
  tradingDays: 2,
  bestDay: '450',
  bestDayShare: '75',
  isTargetMet: false,
  areDaysMet: false,
  isBestDayMet: false,
  isPassed: false,
};

test('the curve is read for the range chosen, with its floor and target', async () => {
  fakeServer.on(getBalanceCurve, ({ query }) => ({
    points: [
      { at: NOW - MINUTE, balance: query.range === 'today' ? '10080' : '9700' },
      { at: NOW, balance: '10000' },
    ],
    startBalance: '10000',
    floor: '9000',
    target: '11000',
    isEstimated: false,
  }));
  await open();
  expect(screen.getByText('+$300.00')).toBeTruthy();
  expect(screen.getByText('Target $11,000.00')).toBeTruthy();
  await tap('Today', 'radio');
  expect(screen.getByText('-$80.00')).toBeTruthy();
});

describe('the curve’s shape', () => {
  const frame = { width: 110, height: 120, inset: 10 };
  const points = [
    { at: 0, value: 100 },
    { at: 5, value: 105 },
    { at: 10, value: 95 },
  ];

  test('takes the floor and the target into its scale', () => {
    const { line, yOf } = curveShape(points, [90, 110], frame, 8);
    expect(line).toBe('M0 60H0L50 35H50L100 85H100');
    expect([90, 110].map(yOf)).toEqual([110, 10]);
  });

  test('stays level while nothing happens', () => {
    expect(curveShape(points, [], frame, 1).line).toBe('M0 60H40L50 10H90L100 110H100');
  });

  test('is a level line for a single point', () => {
    expect(curveShape([points[0]], [], frame, 0).line).toBe('M0 60H100');
  });
});

test('a challenge shows each term, and no payout', async () => {
  const terms = { phaseTarget: '1000', minTradingDays: 4, bestDayPct: '50' };
  await open({ challenge, safePayout: '600', rules: { ...rules, ...terms } });
  for (const words of ['$400.00 to go', '2 of 4', '75%, at most 50%'])
    expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByTestId('safe-payout')).toBeNull();
});

test('a passed phase offers the next, and leaves the last word to the firm', async () => {
  await open({ challenge: { ...challenge, isPassed: true }, nextPresetId: 'ftmo:2-step:phase-2:10000' });
  expect(screen.getByText(/^Your firm decides who has passed/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Start the next phase' })).toBeTruthy();
});

test('a funded account shows what can safely be paid out', async () => {
  await open({ safePayout: '699', rules: { ...rules, presetId: 'fxify:one-phase:funded:10000' } });
  expect(screen.getByTestId('safe-payout')).toHaveTextContent('$699.00');
});

test('what is coming: the next close, and each blackout that has not ended', async () => {
  const event = (title) => ({ id: title, currency: 'USD', title, impact: 'high', at: NOW });
  const blackout = (from, until, ...titles) => ({
    from: NOW + from * MINUTE,
    until: NOW + until * MINUTE,
    events: titles.map(event),
  });
  await open({
    rules: { ...rules, newsBlackoutMinutes: 15 },
    nextClose: { reason: 'news', at: NOW + 10 * MINUTE, symbols: ['EURUSD'] },
    blackouts: [blackout(-40, -10, 'Ended'), blackout(11, 66, 'CPI', 'Claims')],
  });
  expect(screen.getByText('The guard closes EURUSD')).toBeTruthy();
  expect(screen.getByText(/^(10:00|09:5\d)$/)).toBeTruthy();
  expect(screen.getByText('Wed 4 Mar, 11:11–12:06')).toBeTruthy();
  expect(screen.getAllByText(/^Blackout:/).map(({ children }) => children.join())).toEqual([
    'Blackout: CPI (USD) and Claims (USD)',
  ]);
});
