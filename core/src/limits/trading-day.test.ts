import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../values';
import { tradingDayAt } from '.';

const iso = (at) => new Date(at).toISOString().slice(0, 16);

test.each([
  ['2027-03-14T12:00Z', 'America/New_York', '17:00', ['2027-03-14', '2027-03-13T22:00', '2027-03-14T21:00']],
  ['2027-10-31T12:00Z', 'Europe/Prague', '00:00', ['2027-10-31', '2027-10-30T22:00', '2027-10-31T23:00']],
  // 02:30 is skipped on that day, and comes twice on this one.
  ['2027-03-28T12:00Z', 'Europe/Prague', '02:30', ['2027-03-28', '2027-03-28T01:30', '2027-03-29T00:30']],
  ['2027-10-31T01:00Z', 'Europe/Prague', '02:30', ['2027-10-31', '2027-10-31T00:30', '2027-11-01T01:30']],
  ['2027-06-01T18:15Z', 'Asia/Kathmandu', '00:00', ['2027-06-02', '2027-06-01T18:15', '2027-06-02T18:15']],
])('%s in %s with a reset at %s', (at, resetTimezone, resetTime, expected) => {
  const { date, startsAt, resetsAt } = tradingDayAt(Date.parse(at), { resetTimezone, resetTime });
  expect([date, iso(startsAt), iso(resetsAt)]).toEqual(expected);
});

test.each(Intl.supportedValuesOf('timeZone').filter((_, index) => index % 40 === 0))(
  'a year of days in %s has no gap or repeat',
  (resetTimezone) => {
    const clock = { resetTimezone, resetTime: '00:00' };
    const dates = new Set();
    let day = tradingDayAt(Date.parse('2027-01-01T12:00Z'), clock);
    while (dates.size < 365 && !dates.has(day.date)) {
      dates.add(day.date);
      const next = tradingDayAt(day.resetsAt, clock);
      expect(next.startsAt).toBe(day.resetsAt);
      day = next;
    }
    expect(dates.size).toBe(365);
  },
);

test('in any zone, the reset is the first instant at which clocks show its time, or have jumped over it', () => {
  const changeWeekends = [
    '2027-03-13',
    '2027-03-27',
    '2027-04-03',
    '2027-09-04',
    '2027-10-02',
    '2027-10-30',
    '2027-11-06',
  ];
  const cases = fc.record({
    resetTimezone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    resetTime: fc.constantFrom('00:00', '00:30', '01:00', '02:00', '02:30', '03:00', '17:00', '23:30'),
    weekend: fc.constantFrom(...changeWeekends),
    minutes: fc.integer({ min: -1440, max: 2880 }),
  });
  fc.assert(
    fc.property(cases, ({ weekend, minutes, ...clock }) => {
      const at = Date.parse(weekend) + minutes * 60_000;
      const { startsAt, resetsAt } = tradingDayAt(at, clock);
      const format = new Intl.DateTimeFormat('sv-SE', {
        timeZone: clock.resetTimezone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      const shown = (instant) => format.format(instant).slice(-5);
      const offset = (instant) => Date.parse(`${format.format(instant).replace(' ', 'T')}Z`) - instant;
      const hasJumped = offset(resetsAt) > offset(resetsAt - 2 * HOUR_MS);
      expect(startsAt <= at && at < resetsAt).toBe(true);
      expect(shown(resetsAt) === clock.resetTime || hasJumped).toBe(true);
      expect(shown(resetsAt - HOUR_MS)).not.toBe(clock.resetTime);
      expect(Math.abs(resetsAt - startsAt - 24 * HOUR_MS)).toBeLessThanOrEqual(2 * HOUR_MS);
    }),
    { seed: 43, numRuns: 3000 },
  );
});
