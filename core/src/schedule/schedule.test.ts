import { describe, expect, test } from 'vitest';
import { GBPUSD, sampleRules } from '../orders/testing/sample-context';
import { blackoutAt, eventsText, flatWindows, longBreaksFrom, upcomingBlackouts } from '.';

const at = (text: string) => Date.parse(`2027-${text}Z`);
const event = (time: string, currency = 'USD', title = 'CPI') => ({
  currency,
  title,
  impact: 'high',
  at: at(time),
});
const span = (from: string, until: string) => ({ from: at(from), until: at(until) });

describe('blackouts', () => {
  const events = [
    event('02-03T13:30'),
    event('02-03T13:30', 'CAD'),
    event('02-03T13:55'),
    event('02-04T07:00'),
    event('02-05T07:00'),
  ];

  test('those that overlap are one, and one that has ended is left out', () => {
    const upcoming = (now: string) => upcomingBlackouts(events, 15, at(now), at('02-05T00:00'));
    expect(upcoming('02-03T13:50')).toMatchObject([
      { ...span('02-03T13:15', '02-03T14:10'), events: { length: 3 } },
      span('02-04T06:45', '02-04T07:15'),
    ]);
    expect(upcoming('02-03T14:10:00.001')).toHaveLength(1);
  });

  test('both edges are inside, also with no minutes either side', () => {
    const isOn = (minutes: number | null, now: string) => blackoutAt(events, minutes, at(now)) !== null;
    expect([isOn(15, '02-03T13:15'), isOn(15, '02-03T14:10'), isOn(0, '02-03T13:30')]).toEqual([
      true,
      true,
      true,
    ]);
    expect([isOn(15, '02-03T13:14:59.999'), isOn(null, '02-03T13:30')]).toEqual([false, false]);
  });

  test('a long list of events is cut short', () => {
    expect(eventsText(events)).toBe('CPI (USD), CPI (CAD) and 3 more');
  });
});

describe('long breaks', () => {
  const daily = (opens: number, closes: number, days: number) => ({
    tradingHours: Array.from({ length: days }, (_, day) => ({
      from: day * 1440 + opens,
      to: day * 1440 + closes,
    })),
  });

  test('two hours is not long; a minute more is', () => {
    expect(longBreaksFrom(at('02-02T12:00'), daily(60, 1380, 5))[0]).toEqual(
      span('02-05T23:00', '02-08T01:00'),
    );
    expect(longBreaksFrom(at('02-02T12:00'), daily(61, 1380, 5))[0]).toEqual(
      span('02-02T23:00', '02-03T01:01'),
    );
  });

  test('a symbol that never stops, or only for minutes, has New York’s weekend, through a change of clocks', () => {
    for (const symbol of [{ tradingHours: null }, daily(5, 1440, 7)]) {
      expect(longBreaksFrom(at('03-13T12:00'), symbol)).toEqual([
        span('03-12T22:00', '03-14T21:00'),
        span('03-19T21:00', '03-21T21:00'),
      ]);
      expect(longBreaksFrom(at('03-14T21:00'), symbol)[0]).toEqual(span('03-19T21:00', '03-21T21:00'));
    }
  });
});

describe('being flat', () => {
  const rules = sampleRules({ flatBeforeNews: true, flatBeforeBreaks: true, newsBlackoutMinutes: 2 });
  const first = (events: unknown[], now: string) => flatWindows(rules, GBPUSD, events, at(now))[0];

  test('a window starts a minute before its blackout, and two that then overlap are one', () => {
    const events = [event('02-03T13:30'), event('02-03T13:34:30'), event('02-03T13:38', 'JPY')];
    expect(first(events, '02-03T09:00')).toMatchObject({
      reason: 'news',
      noticeAt: at('02-03T13:12'),
      ...span('02-03T13:27', '02-03T13:36:30.001'),
    });
  });

  test('news that runs into a break is one window with it, told of at the earlier notice', () => {
    expect(first([event('02-05T21:44', 'ALL')], '02-05T09:00')).toMatchObject({
      reason: 'news',
      noticeAt: at('02-05T21:00'),
      ...span('02-05T21:41', '02-07T22:00'),
    });
  });

  test('there is no window while the rules are off, or without a blackout', () => {
    const windows = (patch: object) =>
      flatWindows(sampleRules(patch), GBPUSD, [event('02-03T13:30')], at('02-03T09:00'));
    expect([windows({ newsBlackoutMinutes: 2 }), windows({ flatBeforeNews: true })]).toEqual([[], []]);
  });
});
