import { describe, expect, test } from 'vitest';
import { parseCalendar } from './calendar-file';

const JOBS = { currency: 'USD', title: 'Jobs report', impact: 'high', at: Date.parse('2027-07-16T12:30Z') };
const NEW_YORK = { zone: 'America/New_York' };
const csv = (...rows) => ['Date,Time,Currency,Event,Impact', ...rows].join('\n');
const timed = (date, time) => csv(`"${date}",${time},USD,Jobs report,High`);
const inOneColumn = (...dates) =>
  ['Date,Currency,Event,Impact', ...dates.map((date) => `${date},USD,Jobs report,High`)].join('\n');

describe('reads', () => {
  test.each([
    ['2027-07-16', '8:30am'],
    ['07-16-2027', '8:30 AM'],
    ['16/07/2027', '08:30:00'],
    ['16.07.27', '8.30'],
    ['Fri Jul 16, 2027', '8:30 a.m.'],
    ['16 July 2027', '8h30'],
    ['2027-07-16 00:00:00', '8:30'],
    ['2027.07.16', '12:30pm UTC'],
    ['20270716', '14:30 GMT+2'],
  ])('the date %s with the time %s', (date, time) => {
    expect(parseCalendar(timed(date, time), NEW_YORK).events).toEqual([JOBS]);
  });

  test.each([
    [
      'a title, semicolons and empty rows',
      'Calendar\r\n\r\nTITLE;Country;date;Time (local);Impact\r\n;;;;\r\n Jobs  report ;usd;2027-07-16;8:30am;High Impact Expected\r\n',
    ],
    [
      'tabs and one column for both',
      'Start\tName\tImpact\tCurrency\n07/16/2027 08:30:00\tJobs report\tHIGH\tUSD',
    ],
    [
      'JSON with offsets',
      '[{"title":"Jobs report","country":"USD","date":"2027-07-16T20:30:00+08:00","impact":"High"}]',
    ],
    [
      'wrapped JSON in epoch seconds',
      `{"events":[{"event":"Jobs report","currency":"USD","timestamp":${JOBS.at / 1000},"impact":"red"}]}`,
    ],
  ])('%s', (_name, text) => expect(parseCalendar(text, NEW_YORK).events).toEqual([JOBS]));

  test('midnight, noon and a fixed offset', () => {
    const { events } = parseCalendar(csv('2027-07-16,12:00am,USD,A,Low', '2027-07-16,12pm,USD,B,Holiday'), {
      zone: 'UTC+5:30',
    });
    expect(events.map(({ at }) => new Date(at).toISOString())).toEqual([
      '2027-07-15T18:30:00.000Z',
      '2027-07-16T06:30:00.000Z',
    ]);
  });

  test('an ambiguous date by another row or by the option', () => {
    const monthOf = (text, options) =>
      new Date(parseCalendar(text, { zone: 'UTC', ...options }).events[0].at).getUTCMonth() + 1;
    expect(monthOf(csv('03/04/2027,9:00,USD,A,Low', '13/04/2027,9:00,USD,B,Low'))).toBe(4);
    expect(monthOf(timed('03/04/2027', '9:00'), { dateOrder: 'mdy' })).toBe(3);
    expect(monthOf('Id,Start,Name,Impact,Currency\na7,03/04/2027 09:00:00,A,LOW,USD')).toBe(3);
    expect(monthOf('Start,Currency,Name,Impact,Id,Note,\n03/04/2027 09:00,USD,A,LOW,a7,Mine,')).toBe(3);
  });
});

test('rows without a time are reported, and never take a placeholder from another column', () => {
  const rows = ['8:30am', 'All Day', 'Day 1', 'Sep Data', 'Tentative', ''].map(
    (time) => `2027-07-16,${time},USD,Jobs report,High,2027-07-16 00:00:00`,
  );
  const { events, untimed } = parseCalendar(
    ['Date,Time,Currency,Event,Impact,Combined DateTime', ...rows].join('\n'),
    NEW_YORK,
  );
  expect(events).toEqual([JOBS]);
  expect(untimed.map(({ place }) => place)).toEqual(['line 3', 'line 4', 'line 5', 'line 6', 'line 7']);
});

test('an odd row takes its time from another column, or else is left out and named', () => {
  const rows = [
    '2027-07-16,8:30am,USD,Jobs report,High,2027-07-16 08:30:00',
    '2027-07-16,0.354166,USD,Jobs report,High,2027-07-16 08:30:00',
    '2027-07-16,Jul 3rd,USD,Oil stocks,High,2027-07-16 00:00:00',
    '2027-07-16,9:00am,Dollar,Sales,Low,2027-07-16 09:00:00',
  ];
  const text = ['Date,Time,Currency,Event,Impact,Combined DateTime', ...rows].join('\n');
  expect(parseCalendar(text, NEW_YORK)).toMatchObject({
    events: [JOBS, JOBS],
    unreadable: [
      {
        place: 'line 4',
        title: 'Oil stocks',
        isHighImpact: true,
        cause: expect.stringContaining('"Jul 3rd"'),
      },
      { place: 'line 5', cause: expect.stringContaining('"Dollar"') },
    ],
  });
});

test('MetaTrader’s export is read by its stated offset unless a zone is given, with the id of each release', () => {
  const text = (offset) =>
    [
      `# calendar server=Demo server_gmt_offset_minutes=${offset}`,
      'value_id,time_server,event_id,time_mode,currency,country,importance,name',
      '501,2027.07.16 15:30:00,840,exact,USD,United States,high,Jobs report',
      '502,2027.07.16 00:00:00,999,date,EUR,European Union,high,Summit',
    ].join('\n');
  for (const [offset, options] of [
    [180, {}],
    [179, {}],
    [120, { zone: 'Europe/Athens' }],
  ]) {
    expect(parseCalendar(text(offset), options)).toMatchObject({
      events: [{ ...JOBS, sourceId: '501' }],
      untimed: [{ title: 'Summit' }],
    });
  }
});

test('a date alone is reported as having no time', () => {
  const text = inOneColumn('2027-07-16 8:30', '2027-07-16', '16 July 2027 All Day', '2027-07-16 Day 2');
  expect(parseCalendar(text, NEW_YORK)).toMatchObject({ events: [JOBS], untimed: { length: 3 } });
});

test.each([
  [timed('2027-07-16', '8:30am'), {}, /line 2.*no time zone.*--zone/],
  [timed('2027-07-16', '8:30am'), { zone: 'EST' }, /"EST" is not a time zone/],
  [timed('2027-07-16', '8:30am EST'), NEW_YORK, /zone that is not certain/],
  [timed('03/04/2027', '8:30'), NEW_YORK, /--date-order/],
  [timed('2027-02-30', '8:30'), NEW_YORK, /"2027-02-30" is not a date/],
  [timed('Fri Jul 16', '8:30'), NEW_YORK, /is not a date/],
  [timed('2027-07-16', '25:00'), NEW_YORK, /"25:00" holds no time/],
  [timed('2027-07-16', '0.354166'), NEW_YORK, /holds no time/],
  [inOneColumn('2027-07-16 14h30'), NEW_YORK, /line 2: "2027-07-16 14h30" holds no time/],
  [csv('2027-07-16,8:30,USD,,High'), NEW_YORK, /line 2: The event has no title/],
  ['// This week\n[]', NEW_YORK, /JSON must begin with/],
  [csv('2027-07-16,8:30,US,Jobs,High'), NEW_YORK, /"US" is not a currency/],
  [csv('2027-07-16,8:30,USD,Jobs,3'), NEW_YORK, /"3" is not an impact/],
  [csv(), NEW_YORK, /no event/],
  ['time,bid,ask\n1,2,3', NEW_YORK, /No row of headings/],
  ['[{"title":', NEW_YORK, /not valid JSON/],
])('refuses %j', (text, options, message) => expect(() => parseCalendar(text, options)).toThrow(message));
