import { expect, test } from 'vitest';
import { conductOf, dayRecordOf, disciplineOf, mondayOf } from '.';

const TODAY = '2027-01-20';
const day = (date, ...kinds) =>
  dayRecordOf(date, TODAY, [{ net: '10.1' }, { net: '-0.2' }], conductOf(kinds.map((kind) => ({ kind }))));
const times = (count, kind) => Array(count).fill(kind);

test.each([
  [[], true],
  [['coolOff'], true],
  [['blocked'], false],
  [['ruleBreak'], false],
  [['autoClose'], false],
  [['breach'], false],
])('a day with %j: clean is %s', (kinds, clean) => {
  expect(day('2027-01-11', ...kinds)).toMatchObject({ clean, netPnl: '9.9', trades: 2 });
});

test.each([
  [[], 100, 'A'],
  [['blocked'], 90, 'A'],
  [['blocked', 'coolOff'], 85, 'B'],
  [times(2, 'blocked'), 80, 'B'],
  [['autoClose', 'autoClose', 'breach', 'breach'], 75, 'C'],
  [['ruleBreak', 'coolOff'], 70, 'C'],
  [times(4, 'blocked'), 60, 'D'],
  [['ruleBreak', 'breach'], 50, 'F'],
  [times(11, 'blocked'), 0, 'F'],
])('a week with %j scores %i, grade %s', (kinds, score, grade) => {
  expect(disciplineOf([day('2027-01-11', ...kinds)], TODAY).reports).toMatchObject([{ score, grade }]);
});

test.each([
  ['news', true],
  ['marketBreak', true],
  ['outsideTrade', true],
  ['dailyLoss', false],
])('a day with an auto-close for %s: clean is %s', (reason, clean) => {
  expect(dayRecordOf(TODAY, TODAY, [], conductOf([{ kind: 'autoClose', reason }]))).toMatchObject({ clean });
});

test('an unwatched day neither adds to a streak nor ends it, and a week of them is not graded', () => {
  const days = [day('2027-01-08'), day('2027-01-11'), day('2027-01-18')];
  const { streak, reports } = disciplineOf(days, TODAY, new Set(['2027-01-11']));
  expect([streak, reports.map(({ weekStart }) => weekStart)]).toEqual([2, ['2027-01-18', '2027-01-04']]);
});

test('each day with an auto-close is a breach, and a week without trading has no report', () => {
  const days = [
    day('2026-12-28', 'autoClose'),
    day('2026-12-29'),
    day('2027-01-03', 'breach', 'blocked'),
    day('2027-01-18'),
  ];
  expect(disciplineOf(days, TODAY).reports).toMatchObject([
    {
      weekStart: '2027-01-18',
      isOngoing: true,
      summary: '1 of 1 trading day clean. The guard recorded no broken rule.',
    },
    {
      weekStart: '2026-12-28',
      isOngoing: false,
      score: 40,
      summary: '1 of 3 trading days clean. 1 blocked order, 2 breaches.',
    },
  ]);
  expect(['2027-01-17', '2027-01-18'].map(mondayOf)).toEqual(['2027-01-11', '2027-01-18']);
});

test('a streak passes over days without trading, and today can end it but not yet lengthen it', () => {
  const days = [
    day('2027-01-04'),
    day('2027-01-05'),
    day('2027-01-06'),
    day('2027-01-07', 'blocked'),
    day('2027-01-08'),
    day('2027-01-15'),
  ];
  expect(disciplineOf([...days, day(TODAY)], TODAY)).toMatchObject({ streak: 2, bestStreak: 3 });
  expect(disciplineOf([...days, day(TODAY, 'blocked')], TODAY)).toMatchObject({ streak: 0, bestStreak: 3 });
});

test('the certificate needs a finished clean day, and holds only counts, dates and a grade', () => {
  expect(disciplineOf([day('2027-01-19', 'blocked'), day(TODAY)], TODAY).certificate).toBeNull();
  expect(
    disciplineOf([day('2027-01-14', 'ruleBreak'), day('2027-01-19'), day(TODAY)], TODAY).certificate,
  ).toEqual({
    issuedOn: TODAY,
    since: '2027-01-14',
    streak: 1,
    bestStreak: 1,
    cleanDays: 1,
    tradingDays: 2,
    grade: 'C',
  });
});
