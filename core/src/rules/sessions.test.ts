import { expect, test } from 'vitest';
import { sampleRules } from '../orders/testing/sample-context';
import { applyPatch, keepingSessionHours, ruleValueText, sessionEndsAt, sessionOpensAt } from '.';

const rules = sampleRules({
  sessionTimezone: 'Asia/Tokyo',
  sessions: [{ days: [3, 7], start: '21:00', end: '03:00' }],
});

test.each([
  ['2027-02-03T11:59:59Z', '2027-02-03T12:00:00Z'],
  ['2027-02-03T12:00:00Z', null],
  ['2027-02-03T17:59:59Z', null],
  ['2027-02-03T18:00:00Z', '2027-02-07T12:00:00Z'],
  ['2027-02-07T16:00:00Z', null],
])('at %s the session opens at %s', (now, opensAt) => {
  expect(sessionOpensAt(Date.parse(now), rules)).toBe(opensAt && Date.parse(opensAt));
});

test('sessions follow the reset zone unless they have their own', () => {
  const inResetZone = { ...rules, sessionTimezone: null, resetTimezone: 'Europe/London' };
  expect(sessionOpensAt(Date.parse('2027-07-07T12:00:00Z'), inResetZone)).toBe(
    Date.parse('2027-07-07T20:00:00Z'),
  );
});

test('sessions read as words', () => {
  expect(ruleValueText('sessions', rules, 'USD')).toBe('Wed Sun 21:00–03:00');
  const sessions = [
    [5, 1, 2, 3, 4],
    [1, 2, 4],
  ].map((days) => ({ days, start: '08:00', end: '12:00' }));
  expect(ruleValueText('sessions', { ...rules, sessions }, 'USD')).toBe(
    'Mon–Fri 08:00–12:00, Mon Tue Thu 08:00–12:00',
  );
  expect(ruleValueText('sessions', sampleRules(), 'USD')).toBe('any time');
});

test('sessions that followed the reset zone keep their real hours when it moves, summer and winter', () => {
  const before = { ...rules, sessionTimezone: null, resetTimezone: 'Asia/Tokyo' };
  const after = applyPatch(before, keepingSessionHours(before, { resetTimezone: 'Europe/Prague' }));
  for (const now of ['2027-02-03T09:00Z', '2027-07-07T13:00Z', '2027-07-07T19:30Z'].map(Date.parse)) {
    expect(sessionOpensAt(now, after)).toBe(sessionOpensAt(now, before));
  }
  expect(after).toMatchObject({ resetTimezone: 'Europe/Prague', sessionTimezone: 'Asia/Tokyo' });
});

test.each([
  ['there are none', { sessions: [] }, { resetTimezone: 'Europe/Prague' }],
  ['they have their own', { sessionTimezone: 'Asia/Dubai' }, { resetTimezone: 'Europe/Prague' }],
  ['the zone stays', {}, { resetTimezone: 'UTC', resetTime: '21:00' }],
  ['the edit has no clock', {}, { maxDrawdown: '100' }],
  ['the edit names their zone', {}, { resetTimezone: 'Europe/Prague', sessionTimezone: null }],
])('sessions are given no zone when %s', (_, changes, patch) => {
  const before = { ...rules, sessionTimezone: null, resetTimezone: 'UTC', ...changes };
  expect(keepingSessionHours(before, patch)).toEqual(patch);
});

const everyDay = [1, 2, 3, 4, 5, 6, 7];

test.each([
  ['outside a session', '2027-02-03T11:00:00Z', rules.sessions, '2027-02-03T11:00:00Z'],
  ['past midnight', '2027-02-03T12:00:30Z', rules.sessions, '2027-02-03T18:00:00Z'],
  ['past the end of the week', '2027-02-07T12:00:00Z', rules.sessions, '2027-02-07T18:00:00Z'],
  [
    'back to back',
    '2027-02-03T12:00:00Z',
    [...rules.sessions, { days: [4], start: '03:00', end: '05:00' }],
    '2027-02-03T20:00:00Z',
  ],
  ['round the clock', '2027-02-03T12:00:00Z', [{ days: everyDay, start: '09:00', end: '09:00' }], null],
])('a session %s, at %s', (_, now, sessions, endsAt) => {
  expect(sessionEndsAt(Date.parse(now), { ...rules, sessions })).toBe(endsAt ? Date.parse(endsAt) : Infinity);
});

test('a session that ends in the repeated hour ends in the future', () => {
  const sessions = [{ days: everyDay, start: '20:00', end: '02:30' }];
  const inPrague = { ...rules, sessions, sessionTimezone: 'Europe/Prague' };
  expect(sessionEndsAt(Date.parse('2027-10-31T01:10:00Z'), inPrague)).toBe(
    Date.parse('2027-10-31T01:30:00Z'),
  );
});
