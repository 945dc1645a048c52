import { describe, expect, test } from 'vitest';
import { conductOf } from '../discipline';
import { defaultRules } from '../rules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../values';
import { PatternFinder, openedSoonAfterLoss, plansFor, reviewSession } from '.';

const MORNING = Date.parse('2027-01-04T08:00Z');
const trade = (openAt, net, fields) => ({
  symbol: 'EURUSD',
  sl: '1',
  openAt,
  closeAt: openAt + MINUTE_MS,
  net: String(net),
  ...fields,
});
const hourly = (...nets) => nets.map((net, index) => trade(MORNING + index * HOUR_MS, net));

describe('a session review', () => {
  const review = (trades, rules = {}, kinds = []) =>
    reviewSession(
      {
        date: '2027-01-04',
        isOngoing: false,
        startsAt: MORNING - 8 * HOUR_MS,
        results: trades,
        conduct: conductOf(kinds.map((kind) => ({ kind }))),
      },
      { ...defaultRules('UTC'), ...rules },
      'USD',
    );

  test('says what happened, and caps trades where the day turned', () => {
    expect(review(hourly(100, 50.5, 20, -80, -1200), {}, ['blocked', 'blocked', 'autoClose'])).toMatchObject({
      net: '-1109.5',
      highlights: [
        '5 trades closed, 2 at a loss, for -$1,109.50 after costs.',
        'You were up $170.50 after trade 3, then lost $1,280.00.',
        'The largest loss was $1,200.00, on EURUSD.',
        'Auto-protect closed positions.',
        'The guard refused 2 orders.',
      ],
      suggestion: {
        rule: { maxTradesPerDay: 3 },
        why: 'The 2 trades after your first 3 lost $1,280.00.',
        isInForce: false,
      },
    });
    expect(review(hourly(-5, -5, 9, 9, -1)).suggestion.rule).toEqual({ maxTradesPerDay: 4 });
    expect(review(hourly(-5, -5, -5, -5)).suggestion.rule).toEqual({ maxTradesPerDay: 3 });
  });

  test('caps only trades that were opened that day', () => {
    const closedTogether = [1, 1, 1, -9].map((net, index) =>
      trade(MORNING - (3 - index) * DAY_MS, net, { closeAt: MORNING + HOUR_MS }),
    );
    expect(review(closedTogether).suggestion).toBeNull();
  });

  test('never offers a rule that is no tighter than the trader’s own', () => {
    const inForce = [2, 3, 4].map(
      (maxTradesPerDay) => review(hourly(1, 1, 1, -9), { maxTradesPerDay }).suggestion.isInForce,
    );
    expect(inForce).toEqual([true, true, false]);
  });

  test('suggests a cooldown after rushed losses, a stop after a loss without one, and else nothing', () => {
    expect(review([trade(MORNING, -10), trade(MORNING + 5 * MINUTE_MS, -30)]).suggestion.rule).toEqual({
      cooldownMinutes: 30,
    });
    expect(review([trade(MORNING, -10, { sl: null })]).suggestion.rule).toEqual({ requireSL: true });
    expect(review(hourly(-10, 5, -5, 40)).suggestion).toBeNull();
  });
});

test('"soon after a loss" is ten minutes, and a trade is not after its own loss', () => {
  const trades = [
    trade(MORNING, -1, { closeAt: MORNING }),
    trade(MORNING + 10 * MINUTE_MS, 1),
    trade(MORNING + 10 * MINUTE_MS + 1, 1),
  ];
  expect(trades.map(openedSoonAfterLoss(trades))).toEqual([false, true, false]);
});

describe('insights', () => {
  function insightsOf(days) {
    const trades = Array.from({ length: days }, (_, day) => MORNING + day * DAY_MS).flatMap((start) => [
      trade(start, 30),
      trade(start + HOUR_MS, -10),
      trade(start + HOUR_MS + 5 * MINUTE_MS, -45),
    ]);
    const finder = new PatternFinder(trades, { ...defaultRules('UTC'), sessionTimezone: 'Asia/Kolkata' });
    for (const one of finder.inOrderOfEntry) finder.count(one);
    return finder.insights('USD');
  }

  test('an average that rounds to nothing has no sign', () => {
    const trades = Array.from({ length: 30 }, (_, index) =>
      trade(MORNING + (index >> 1) * DAY_MS + (index % 2) * HOUR_MS, index === 0 ? -0.01 : index % 2),
    );
    const finder = new PatternFinder(trades, defaultRules('UTC'));
    for (const one of finder.inOrderOfEntry) finder.count(one);
    expect(finder.insights('USD')[0].groups.map(({ averageNet }) => averageNet)).toEqual(['0.00', '1.00']);
  });

  test('none come from too few trades', () => expect(insightsOf(9)).toEqual([]));

  test('each compares groups and states their sizes, with hours in the trader’s zone', () => {
    expect(insightsOf(10).map(({ text, sampleSize }) => [text, sampleSize])).toEqual([
      [
        'Entries within 10 minutes of a loss averaged -$45.00 over 10 trades. Other entries averaged $10.00 over 20 trades.',
        30,
      ],
      ['Trade 3 averaged -$45.00 over 10 trades. Trade 1 averaged $30.00 over 10 trades.', 30],
      ['14:00–15:00 averaged -$27.50 over 20 trades. 13:00–14:00 averaged $30.00 over 10 trades.', 30],
    ]);
  });
});

test('a stop shows the active plans for its reason and its lockout’s cause', () => {
  const plans = ['lockout', 'coolOff', 'cooldown', 'news'].map((trigger) => ({
    trigger,
    active: trigger !== 'news',
  }));
  const shown = (stop) => plansFor(plans, stop).map(({ trigger }) => trigger);
  expect(shown({ reason: 'lockout', lockout: { cause: 'coolOff' } })).toEqual(['lockout', 'coolOff']);
  expect(shown({ reason: 'news' })).toEqual([]);
});
