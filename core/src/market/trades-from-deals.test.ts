import { describe, expect, test } from 'vitest';
import { tradesFromDeals } from './trades-from-deals';

/** Each row is "entry side volume price positionId", with other fields beside it. */
function deals(...rows) {
  return rows.map((row, index) => {
    const [text, fields] = [row].flat();
    const [entry, side, volume, price, positionId] = text.split(' ');
    return {
      kind: 'trade',
      id: `d${index}`,
      at: index,
      orderId: `o${index}`,
      symbol: 'EURUSD',
      entry,
      side,
      volume,
      price,
      positionId,
      previousPositionId: null,
      clientId: null,
      sl: null,
      tp: null,
      profit: '0',
      commission: '0',
      swap: '0',
      ...fields,
    };
  });
}
const trades = (...rows) => tradesFromDeals(deals(...rows));

test('partial closes make one trade, open until the last', () => {
  const rows = [
    ['in buy 0.3 1.1 7', { commission: '-2.1', sl: '1.09' }],
    ['out sell 0.1 1.101 7', { profit: '10' }],
    ['out sell 0.2 1.104 7', { profit: '80', swap: '-0.7' }],
  ];
  expect(trades(...rows.slice(0, 2))).toMatchObject([{ closeAt: null, closePrice: null, net: '7.9' }]);
  expect(trades(...rows)).toMatchObject([
    {
      ticket: '7',
      volume: '0.3',
      closeAt: 2,
      closePrice: '1.103',
      sl: '1.09',
      net: '87.2',
      dealIds: ['d0', 'd1', 'd2'],
    },
  ]);
});

test('an order filled in parts is one entry, and an add-on is another', () => {
  const [trade] = trades(
    ['in buy 1 1.1 7', { orderId: 'a' }],
    ['in buy 1 1.2 7', { orderId: 'a' }],
    'in buy 2 1.3 7',
  );
  expect(trade).toMatchObject({ volume: '4', openPrice: '1.225' });
  expect(trade.entries).toMatchObject([
    { orderId: 'a', at: 0, volume: '2' },
    { orderId: 'o2', volume: '2' },
  ]);
});

test('a reversal closes one trade and opens another, sharing its commission', () => {
  expect(
    trades(
      ['in buy 1 1.1 7', { commission: '-3' }],
      ['reverse sell 3 1.09 7', { profit: '-1000', commission: '-10', swap: '-1', sl: '1.2' }],
      ['out buy 2 1.08 7', { profit: '2000' }],
    ),
  ).toMatchObject([
    {
      side: 'buy',
      volume: '1',
      closeAt: 1,
      sl: null,
      commission: '-6.33',
      net: '-1007.33',
      dealIds: ['d0', 'd1'],
    },
    {
      side: 'sell',
      volume: '2',
      openAt: 1,
      sl: '1.2',
      net: '1993.33',
      entries: [{ volume: '2' }],
      dealIds: ['d1', 'd2'],
    },
  ]);
});

test('a close-by closes the smaller position and part of the larger', () => {
  const at = { at: 5, orderId: 'by' };
  expect(
    trades(
      'in buy 2 1.1 7',
      'in sell 1 1.2 8',
      ['out sell 1 1.2 7', { ...at, profit: '9' }],
      ['out buy 1 1.1 8', at],
    ),
  ).toMatchObject([
    { closeAt: null, profit: '9' },
    { closeAt: 5, net: '0' },
  ]);
});

describe('an MT4 trade closed in three parts', () => {
  const [from1, from2] = [{ previousPositionId: '1' }, { previousPositionId: '2' }];
  const outs = [
    ['out sell 0.01 1.2 1', { at: 10, profit: '1' }],
    ['out sell 0.02 1.2 2', { at: 20, profit: '2', ...from1 }],
    ['out sell 0.03 1.2 3', { at: 30, profit: '3', ...from2 }],
  ];
  test.each(
    Object.entries({
      'remainders without deals': [['in buy 0.06 1.1 1', { at: 0 }], ...outs],
      'remainders booked at each close': [
        ['in buy 0.06 1.1 1', { at: 0 }],
        outs[0],
        ['in buy 0.05 1.1 2', { at: 10, ...from1 }],
        outs[1],
        ['in buy 0.03 1.1 3', { at: 20, ...from2 }],
        outs[2],
      ],
      'entries cut down and backdated': [
        ['in buy 0.03 1.1 3', { at: 0, ...from2 }],
        ['in buy 0.01 1.1 1', { at: 0 }],
        ['in buy 0.02 1.1 2', { at: 0, ...from1 }],
        ...outs,
      ],
    }),
  )('%s', (_, rows) => {
    const whole = { ticket: '1', volume: '0.06', openAt: 0, entries: [{ volume: '0.06' }] };
    expect(trades(...rows.slice(0, -1))).toMatchObject([{ ...whole, closeAt: null }]);
    expect(trades(...rows)).toMatchObject([
      { ...whole, closeAt: 30, net: '6', positionIds: ['1', '2', '3'] },
    ]);
  });
});

test('what was opened before the window makes no trade and harms none', () => {
  expect(
    trades(
      'in buy 1 1.1 7',
      'out sell 1 1.1 3',
      ['in buy 1 1.1 9', { previousPositionId: '3' }],
      'out sell 1 1.1 9',
    ),
  ).toMatchObject([{ ticket: '7', closeAt: null }]);
});

test('twins of one instant stay apart and in order, and cash is no trade', () => {
  const at = { at: 0 };
  const twins = deals(
    ['in buy 1 1.1 9', at],
    ['in buy 1 1.1 8', at],
    ['out sell 1 1.1 8', at],
    ['out sell 1 1.1 9', at],
  );
  const cash = { kind: 'cash', id: 'c', at: 0, profit: '500', commission: '0', swap: '0' };
  expect(tradesFromDeals([cash, ...twins])).toMatchObject([
    { ticket: '9', closeAt: 0 },
    { ticket: '8', closeAt: 0 },
  ]);
});

test('a deal that comes again replaces itself, and ids suit a URL', () => {
  expect(
    trades(['in buy 1 1.1 7', { id: '7/in' }], ['in buy 1 1.1 7', { id: '7/in', commission: '-7' }]),
  ).toMatchObject([{ id: '7~2f~in', volume: '1', net: '-7' }]);
});

test('tickets that name each other do not hang it', () => {
  expect(
    trades(
      ['in buy 1 1.1 1', { previousPositionId: '2' }],
      ['out sell 1 1.1 2', { previousPositionId: '1' }],
    ),
  ).toMatchObject([{ closeAt: 1 }]);
});

test('each closing part has its own time, and its share of the entry’s commission', () => {
  const rows = [
    ['in buy 0.3 1.1 7', { commission: '-1' }],
    ['out sell 0.1 1.14 7', { profit: '400' }],
    ['out sell 0.1 1.1 7', { commission: '-0.5' }],
    ['out sell 0.1 1.0901 7', { profit: '-99', swap: '-2' }],
  ];
  expect(trades(...rows.slice(0, 2))[0].closes).toEqual([
    { at: 1, volume: '0.1', price: '1.14', net: '399.67' },
  ]);
  const [{ closes, net }] = trades(...rows);
  expect([closes.map((part) => part.net), net]).toEqual([['399.67', '-0.84', '-101.33'], '297.5']);
});

test('the closing parts of a reversal’s two trades add up to their nets', () => {
  const both = trades(
    ['in buy 1 1.1 7', { commission: '-3' }],
    ['reverse sell 3 1.09 7', { profit: '-1000', commission: '-9' }],
    ['out buy 2 1.08 7', { profit: '2000' }],
  );
  expect(both.map(({ closes }) => closes.map(({ net }) => net))).toEqual([['-1006'], ['1994']]);
});

test.each([
  ['1.1', '1.10001', '1.10001'],
  ['1.1', '1.11', '1.10667'],
  ['2001', '2002', '2001.67'],
  ['64000.25', '64001', '64000.75'],
  ['0.00001234', '0.00001236', '0.00001235'],
])('fills at %s and twice as much at %s average %s', (first, second, average) => {
  expect(trades(`in buy 1 ${first} 7`, `in buy 2 ${second} 7`)[0].openPrice).toBe(average);
});
