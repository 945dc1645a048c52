import { expect, test } from 'vitest';
import { parsePrices } from './price-file';

const PRICES = [
  { at: Date.parse('2013-02-01T09:00:00Z'), bid: '91.715', ask: '91.717' },
  { at: Date.parse('2013-02-01T09:01:00.5Z'), bid: '91.6', ask: '91.655' },
];

test.each([
  'time,bid,ask\n2013-02-01T09:00:00Z,91.715,91.717\n2013-02-01T09:01:00.500Z,91.6,91.655\n',
  '\uFEFFUSDJPY, February\r\n\r\nTime;Bid;Ask\r\n2013-02-01 9:00;91,715;91,717\r\n;;\r\n2013.02.01 09:01:00.5;91,6;91,655',
  'ASK\tVolume\tBID\tTimestamp\n91.655\t3\t91.6\t1359709260500\n91.717\t2\t9.1715E+01\t2013-02-01T10:00:00+01:00',
  'Time,Ask,Bid,AskVolume,BidVolume\r\n01.02.2013 09:00:00.000,91.717,91.715,2.3,1.5\r\n01.02.2013 09:01:00.500,91.655,91.600,1,1',
  'Local time,Ask Volume,Ask,Bid\n01.02.2013 11:00:00.000 GMT+0200,2,91.717,91.715\n01.02.2013 04:01:00.500 GMT-0500,1,91.655,91.6',
  'timestamp,askPrice,bidPrice\n1359709200000,91.717,91.715\n1359709260500,91.655,91.6',
])('reads %j', (text) => {
  expect(parsePrices(text)).toEqual(PRICES);
});

test.each(['utf8', 'utf16le'] as const)(
  'MetaTrader 5’s export in %s keeps the price that a row leaves out',
  (encoding) => {
    const rows = [
      ['<DATE>', '<TIME>', '<BID>', '<ASK>', '<LAST>', '<VOLUME>', '<FLAGS>'],
      ['2013.02.01', '08:59:59.000', '', '91.717', '', '', '4'],
      ['2013.02.01', '09:00:00.000', '91.715', '', '', '', '2'],
      ['2013.02.01', '09:00:30.000', '', '', '91.7', '3', '24'],
      ['2013.02.01', '09:01:00.500', '91.600', '91.655', '', '', '6'],
    ];
    const text = `\uFEFF${rows.map((cells) => cells.join('\t')).join('\r\n')}\r\n`;
    expect(parsePrices(Buffer.from(text, encoding))).toEqual(PRICES);
  },
);

test.each([
  ['time,bid,ask\n02.13.2013 09:00,1.1,1.2', 'line 2 has the time "02.13.2013 09:00"'],
  ['', 'empty'],
  ['time,bid\n2013-02-01 09:00,1.1', 'header'],
  ['time,bid,ask\n2013-02-01 09:00,"41,000","41,000.5"', 'line 2 has the price "41,000.5"'],
  ['time,bid,ask\n', 'no prices'],
  ['time,bid,ask\n01/02/2013 09:00,1.1,1.2', 'line 2 has the time "01/02/2013 09:00"'],
  ['time,bid,ask\n2013-02-30 09:00,1.1,1.2', 'line 2 has the time'],
  ['time,bid,ask\n2013-02-01 09:00,1,1,1,2', 'line 2 has more values'],
  ['time,bid,ask\n2013-02-01 09:00,1.1,', 'line 2 has the price ""'],
])('refuses %j', (text, message) => {
  expect(() => parsePrices(text)).toThrow(message);
});
